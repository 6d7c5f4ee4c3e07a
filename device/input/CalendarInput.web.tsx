import { useEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';

import type { CalendarInputProps } from './CalendarInput';

/** A half-typed date reads as empty. Passing this on makes Save refuse it instead of dropping it. */
const INCOMPLETE = 'incomplete';

export function CalendarInput({
  mode,
  label,
  value,
  style,
  onChange,
}: CalendarInputProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const { paddingHorizontal, ...box } = style;

  useEffect(() => {
    const element = input.current;
    if (element && value !== INCOMPLETE && (element.value !== value || !value))
      element.value = value;
  }, [value]);

  const report = ({ currentTarget }: SyntheticEvent<HTMLInputElement>) => {
    const read = currentTarget.validity.badInput ? INCOMPLETE : currentTarget.value;
    if (read !== value) onChange(read);
  };

  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={report}
      onBlur={report}
      style={{
        ...(box as object),
        flex: 1,
        boxSizing: 'border-box',
        borderStyle: 'solid',
        paddingInline: Number(paddingHorizontal),
      }}
    />
  );
}
