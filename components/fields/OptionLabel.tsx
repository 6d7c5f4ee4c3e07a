import type { ReactNode } from 'react';

import { colorOfOption } from '@/catalog/fields/choices';
import type { FieldDef } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';

import { Text, useTint } from '../themed';

interface OptionLabelProps {
  field: FieldDef;
  option: string;
}

/** A chosen option on its colour, or on grey if it has none. */
export function OptionLabel({ field, option }: OptionLabelProps): ReactNode {
  const color = colorOfOption(option, field);
  const { fill } = useTint(color ?? 'green');
  return (
    <Text
      flexShrink={1}
      overflow="hidden"
      backgroundColor={color ? fill : 'neutral'}
      borderRadius={RADIUS.chip}
      paddingHorizontal={SPACE.gap}
      paddingVertical={SPACE.hair}
    >
      {option}
    </Text>
  );
}
