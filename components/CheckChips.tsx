import type { ReactNode } from 'react';

import { toggled } from '@/utils/lists';

import { Chip, Row } from './themed';

interface CheckChipsProps {
  label: string;
  options: string[];
  /** For options that are ids. */
  nameOf?(option: string): string;
  selected: string[];
  /** In the order of `options`, so that ticking and unticking again is no change. */
  onChange(selected: string[]): void;
  children?: ReactNode;
}

export function CheckChips({
  label,
  options,
  nameOf = String,
  selected,
  onChange,
  children,
}: CheckChipsProps): ReactNode {
  const toggle = (option: string) => {
    const next = toggled(selected, option);
    onChange(options.filter((other) => next.includes(other)));
  };
  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={nameOf(option)}
          selected={selected.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
      {children}
    </Row>
  );
}
