import type { ReactNode } from 'react';

import type { Media } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';
import { clockTime } from '@/utils/time';

import { Icon, Row, Text } from '../themed';

const lengthOf = ({ durationMs }: Media) => (durationMs ? clockTime(durationMs) : 'Video');

/** "Photos 2 of 5". A video's name ends with what its badge shows. */
export function tileLabel(name: string, media: Media[], index: number): string {
  const shown = media[index];
  return `${name} ${index + 1} of ${media.length}${shown?.kind === 'video' ? `, ${lengthOf(shown)}` : ''}`;
}

export function VideoBadge({ media }: { media: Media }): ReactNode {
  if (media.kind !== 'video') return null;
  return (
    <Row
      position="absolute"
      left={SPACE.tight}
      bottom={SPACE.tight}
      gap={SPACE.hair}
      paddingHorizontal={SPACE.tight}
      paddingVertical={SPACE.hair}
      borderRadius={RADIUS.chip}
      backgroundColor="header"
    >
      <Icon name="play" size={14} />
      <Text small>{lengthOf(media)}</Text>
    </Row>
  );
}
