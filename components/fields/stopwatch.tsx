import type { ReactNode } from 'react';

import { elapsedAt, stopwatch as rules } from '@/catalog/fields/stopwatch';
import type { Stopwatch } from '@/catalog/types';
import { useNow } from '@/hooks/useNow';
import { clockTime, nowIso } from '@/utils/time';

import { Button, Row, Text } from '../themed';
import type { FieldViews, InputProps } from './types';

function Reading({ value }: { value: Stopwatch }): ReactNode {
  const now = useNow(value.runningSince !== null);
  return (
    <Text large role="timer" flexGrow={1} fontVariant={['tabular-nums']}>
      {clockTime(elapsedAt(value, now))}
    </Text>
  );
}

function StopwatchInput({ field, value, onChange }: InputProps<'stopwatch'>): ReactNode {
  const isRunning = value.runningSince !== null;
  const action = isRunning ? 'Stop' : 'Start';
  const toggle = () =>
    onChange({
      elapsedMs: elapsedAt(value, Date.now()),
      runningSince: isRunning ? null : nowIso(),
    });
  return (
    <Row wrap>
      <Reading value={value} />
      <Button
        small
        label={action}
        aria-label={`${action} ${field.name}`}
        icon={isRunning ? 'pause' : 'play'}
        onPress={toggle}
      />
      <Button
        small
        label="Reset"
        aria-label={`Reset ${field.name}`}
        icon="refresh"
        tone="neutral"
        disabled={rules.isEmpty?.(value)}
        onPress={() => onChange(rules.blank)}
      />
    </Row>
  );
}

export const stopwatch: FieldViews<'stopwatch'> = { Input: StopwatchInput, Display: Reading };
