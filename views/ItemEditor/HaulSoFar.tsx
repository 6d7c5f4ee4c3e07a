import type { ReactNode } from 'react';

import type { Values } from '@/catalog/types';
import { Column, Icon, Row, Text } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';

/** What "Save and add another" has saved so far. */
export interface Haul {
  count: number;
  last: Values;
  message: string;
}

export function HaulSoFar({ haul, hasPins }: { haul: Haul; hasPins: boolean }): ReactNode {
  return (
    <Row
      role="status"
      backgroundColor="confirm"
      borderRadius={RADIUS.control}
      paddingHorizontal={SPACE.gap}
      paddingVertical={SPACE.tight}
      marginBottom={SPACE.gap}
    >
      <Icon name="checkmark-circle" size={18} />
      <Column flex={1}>
        <Text small numberOfLines={2}>
          {haul.message}
        </Text>
        {haul.count === 1 && !hasPins && <Text small>Pin a field to reuse what you entered.</Text>}
      </Column>
      {haul.count > 1 && <Text small>{`${haul.count} added`}</Text>}
    </Row>
  );
}
