// The crop frame as it is drawn: shade outside it, thirds inside it, and a handle at each corner.
import type { ReactNode } from 'react';

import type { Crop, Size } from '@/catalog/media/photoEdit';
import { BACKDROP, PAPER, RADIUS } from '@/constants/theme';

import { Column } from '../themed';

const HANDLE = 22;
const OUT = -HANDLE / 2;
const CORNERS = [
  { top: OUT, left: OUT },
  { top: OUT, right: OUT },
  { bottom: OUT, left: OUT },
  { bottom: OUT, right: OUT },
];
const THIRD = '33.3%';
const LINES = { covers: true, borderColor: PAPER, opacity: 0.5 } as const;

export function CropFrame({ crop, size }: { crop: Crop; size: Size }): ReactNode {
  const [left, right] = [crop.left * size.width, (1 - crop.right) * size.width];
  const [top, bottom] = [crop.top * size.height, (1 - crop.bottom) * size.height];
  const shades = [
    { top: 0, left: 0, right: 0, height: top },
    { bottom: 0, left: 0, right: 0, height: bottom },
    { top, bottom, left: 0, width: left },
    { top, bottom, right: 0, width: right },
  ];
  return (
    <Column covers pointerEvents="none">
      {shades.map((place, index) => (
        <Column key={index} position="absolute" backgroundColor={BACKDROP} {...place} />
      ))}
      <Column testID="crop-frame" position="absolute" {...{ top, left, right, bottom }}>
        <Column {...LINES} left={THIRD} right={THIRD} borderLeftWidth={1} borderRightWidth={1} />
        <Column {...LINES} top={THIRD} bottom={THIRD} borderTopWidth={1} borderBottomWidth={1} />
        <Column covers borderWidth={2} borderColor="progress" />
        {CORNERS.map((place, index) => (
          <Column
            key={index}
            position="absolute"
            width={HANDLE}
            height={HANDLE}
            borderRadius={RADIUS.round}
            borderWidth={3}
            borderColor="progress"
            backgroundColor={PAPER}
            {...place}
          />
        ))}
      </Column>
    </Column>
  );
}
