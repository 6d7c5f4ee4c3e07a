import type { ReactNode } from 'react';

import { Chip, Row } from '@/components/themed';

interface RadioChipsProps<T> {
  label: string;
  options: T[];
  selected: T;
  onChange(option: NoInfer<T>): void;
}

export function RadioChips<T extends string>({
  label,
  options,
  selected,
  onChange,
}: RadioChipsProps<T>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          grow
          label={option}
          selected={option === selected}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
