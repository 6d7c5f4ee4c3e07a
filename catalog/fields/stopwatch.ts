import { clockTime } from '@/utils/time';

import { isInstant } from '../calendar';
import type { Stopwatch } from '../types';
import { isNumber, same, type RulesOf } from './rules';

export function elapsedAt({ elapsedMs, runningSince }: Stopwatch, now: number): number {
  return elapsedMs + (runningSince ? Math.max(0, now - Date.parse(runningSince)) : 0);
}

const isReset = (value: Stopwatch) => !value.elapsedMs && !value.runningSince;
const reading = (value: Stopwatch) => clockTime(elapsedAt(value, Date.now()));

export const stopwatch: RulesOf<'stopwatch'> = {
  label: 'Stopwatch',
  icon: 'stopwatch',
  blank: { elapsedMs: 0, runningSince: null },
  toInput: same,
  parse: (input) => ({ value: isReset(input) ? undefined : input }),
  isValue(value): value is Stopwatch {
    const { elapsedMs, runningSince } = (value ?? {}) as Partial<Stopwatch>;
    return (
      isNumber(elapsedMs) && elapsedMs >= 0 && (runningSince === null || isInstant(runningSince))
    );
  },
  isEmpty: isReset,
  sortKey: (value) =>
    value.runningSince ? JSON.stringify([value.elapsedMs, value.runningSince]) : value.elapsedMs,
  keyAsOf(key, now) {
    const [elapsedMs, runningSince] = JSON.parse(key) as [number, string];
    return elapsedAt({ elapsedMs, runningSince }, now);
  },
  directions: () => ['Shortest first', 'Longest first'],
  display: (value) => (value.runningSince ? `${reading(value)}, running` : reading(value)),
  // Always with hours: a spreadsheet reads 12:40 as twelve hours.
  exportText: (value) =>
    reading(value).replace(
      /^(\d+):(\d\d)$/,
      (_, minutes: string, seconds: string) => `0:${minutes.padStart(2, '0')}:${seconds}`,
    ),
};
