import type { ReactNode } from 'react';

import { RADIUS, SWATCHES } from '@/constants/theme';

import { Column, Touchable } from './themed';

export function ColorDot({ color, size = 30 }: { color: string; size?: number }): ReactNode {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={RADIUS.round}
      borderWidth={1}
      borderColor="neutralPressed"
      backgroundColor={color}
    />
  );
}

export function Swatches({
  selected,
  onSelect,
}: {
  selected: string | undefined;
  onSelect(color: string): void;
}): ReactNode {
  return Object.entries(SWATCHES).map(([name, color]) => (
    <Touchable
      key={name}
      role="radio"
      aria-label={name}
      aria-checked={color === selected}
      tone={color === selected ? 'confirm' : 'clear'}
      centered
      borderRadius={RADIUS.chip}
      onPress={() => onSelect(color)}
    >
      <ColorDot color={color} />
    </Touchable>
  ));
}
