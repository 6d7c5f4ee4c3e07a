import type { ReactNode } from 'react';

import type { Media } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';

import { Icon, Row, Text } from '../themed';
import { lengthOf } from './slides';

export function VideoBadge({ media }: { media: Media }): ReactNode {
  return (
    <Row
      position="absolute"
      left={SPACE.tight}
      top={SPACE.tight}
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
