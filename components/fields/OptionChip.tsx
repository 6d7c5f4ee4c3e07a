import type { ReactNode } from 'react';

import { colorOfOption } from '@/catalog/fields/choices';

import { withToggled } from '../CheckChips';
import { Chip } from '../themed';
import type { InputProps } from './types';

export function OptionChip({
  field,
  option,
  value,
  onChange,
}: Pick<InputProps<'choices'>, 'field' | 'value' | 'onChange'> & { option: string }): ReactNode {
  return (
    <Chip
      role="checkbox"
      label={option}
      tint={colorOfOption(option, field) ?? undefined}
      selected={value.includes(option)}
      flexShrink={1}
      onPress={() => onChange(withToggled(value, option, field))}
    />
  );
}
