import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type TouchableProps } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';

/** A quiet line that leads to the items it counts. */
export function OpeningRow({ label, ...rest }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      row
      gap={SPACE.tight}
      paddingHorizontal={SPACE.gap}
      borderRadius={RADIUS.chip}
      {...rest}
    >
      <Text small quiet flex={1}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="quiet" />
    </Touchable>
  );
}
