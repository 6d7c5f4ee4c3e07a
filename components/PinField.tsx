import type { ReactNode } from 'react';

import { clockTime } from '@/utils/time';

import { Labelled, TextField, type TextFieldProps } from './themed';

interface PinFieldProps extends TextFieldProps {
  error?: string;
  /** While above zero, the field is shut and counts down. */
  waitSeconds?: number;
}

const LONGEST_PIN = 6;

export function PinField({ error, waitSeconds = 0, ...box }: PinFieldProps): ReactNode {
  const wait = waitSeconds > 60 ? clockTime(waitSeconds * 1000) : `${waitSeconds} s`;
  return (
    <Labelled
      label={box.label}
      error={waitSeconds ? `Too many wrong tries. Try again in ${wait}.` : error}
    >
      <TextField
        secureTextEntry
        keyboardType="number-pad"
        autoComplete="off"
        maxLength={LONGEST_PIN}
        editable={!waitSeconds}
        aria-disabled={waitSeconds > 0}
        invalid={Boolean(error)}
        {...box}
      />
    </Labelled>
  );
}
