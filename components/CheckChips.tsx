import type { ReactNode } from 'react';

import type { TintName } from '@/constants/tints';
import { toggled } from '@/utils/lists';

import { Chip, Row } from './themed';

interface CheckChipsProps {
  label: string;
  options: string[];
  /** For options that are ids. */
  nameOf?(option: string): string;
  colorOf?(option: string): TintName | null;
  /** Ticking one unticks the others. */
  chooseOne?: boolean;
  selected: string[];
  /** In the order of `options`, so that ticking and unticking again is no change. */
  onChange(selected: string[]): void;
  children?: ReactNode;
}

export function CheckChips({
  label,
  options,
  nameOf = String,
  colorOf,
  chooseOne,
  selected,
  onChange,
  children,
}: CheckChipsProps): ReactNode {
  const toggle = (option: string) => {
    const next = chooseOne && !selected.includes(option) ? [option] : toggled(selected, option);
    onChange(options.filter((other) => next.includes(other)));
  };
  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={nameOf(option)}
          tint={colorOf?.(option) ?? undefined}
          selected={selected.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
      {children}
    </Row>
  );
}
