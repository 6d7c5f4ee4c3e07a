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
  /** Follows the last option, and never has a line to itself. */
  children?: ReactNode;
}

export function withToggled(
  selected: string[],
  option: string,
  { options, chooseOne }: Pick<CheckChipsProps, 'options' | 'chooseOne'>,
): string[] {
  const next = chooseOne && !selected.includes(option) ? [option] : toggled(selected, option);
  return options.filter((other) => next.includes(other));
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
  const chips = options.map((option) => (
    <Chip
      key={option}
      role="checkbox"
      label={nameOf(option)}
      tint={colorOf?.(option) ?? undefined}
      selected={selected.includes(option)}
      flexShrink={1}
      onPress={() => onChange(withToggled(selected, option, { options, chooseOne }))}
    />
  ));
  return (
    <Row wrap role="group" aria-label={label}>
      {children ? chips.slice(0, -1) : chips}
      {children && (
        <Row maxWidth="100%">
          {chips.at(-1)}
          {children}
        </Row>
      )}
    </Row>
  );
}
