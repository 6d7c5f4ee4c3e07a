import type { ReactNode } from 'react';

import type { TintName } from '@/constants/tints';

import { Chip, Row } from './themed';

interface RadioChipsProps<T> {
  label: string;
  options: readonly T[];
  nameOf?(option: T): string;
  colorOf?(option: T): TintName | null;
  /** The chips share the whole width. */
  grow?: boolean;
  selected: T | undefined;
  onChange(option: NoInfer<T>): void;
}

export function RadioChips<const T>({
  label,
  options,
  nameOf = String,
  colorOf,
  grow,
  selected,
  onChange,
}: RadioChipsProps<T>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={nameOf(option)}
          role="radio"
          grow={grow}
          label={nameOf(option)}
          tint={colorOf?.(option) ?? undefined}
          selected={option === selected}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
