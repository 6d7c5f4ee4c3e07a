import type { ReactNode } from 'react';

import { colorOfOption } from '@/catalog/fields/choices';
import type { FieldDef } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';

import { Text, useTint } from '../themed';

interface OptionLabelProps {
  field: FieldDef;
  option: string;
  /** One short line, for a row of a list. */
  small?: boolean;
}

/** A chosen option on its colour, or on grey if it has none. */
export function OptionLabel({ field, option, small }: OptionLabelProps): ReactNode {
  const color = colorOfOption(option, field);
  const { fill } = useTint(color ?? 'green');
  return (
    <Text
      small={small}
      numberOfLines={small ? 1 : undefined}
      flexShrink={1}
      overflow="hidden"
      backgroundColor={color ? fill : 'neutral'}
      borderRadius={small ? RADIUS.tile : RADIUS.chip}
      paddingHorizontal={small ? SPACE.tight : SPACE.gap}
      paddingVertical={small ? 1 : SPACE.hair}
    >
      {option}
    </Text>
  );
}
