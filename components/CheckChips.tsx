import { memo, type ReactNode } from 'react';

import type { TintName } from '@/constants/tints';
import { useStableCallback } from '@/hooks/useStableCallback';
import { toggled } from '@/utils/lists';

import { Chip, Row } from './themed';
import type { ChipProps } from './themed/Chip';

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

type CheckChipProps = ChipProps & { option: string; onToggle(option: string): void };

/** A tick redraws only its own chip. */
const CheckChip = memo(function CheckChip({
  option,
  onToggle,
  ...look
}: CheckChipProps): ReactNode {
  return <Chip role="checkbox" flexShrink={1} {...look} onPress={() => onToggle(option)} />;
});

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
  const toggle = useStableCallback((option: string) =>
    onChange(withToggled(selected, option, { options, chooseOne })),
  );
  const chips = options.map((option) => (
    <CheckChip
      key={option}
      option={option}
      label={nameOf(option)}
      tint={colorOf?.(option) ?? undefined}
      selected={selected.includes(option)}
      onToggle={toggle}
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
