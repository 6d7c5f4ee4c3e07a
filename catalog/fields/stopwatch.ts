import { clockTime } from '@/utils/time';

import { isInstant } from '../values/calendar';
import type { Stopwatch } from '../types';
import { EMPTY, isNumber, same, type RulesOf, type SortKey } from './rules';

export function elapsedAt({ elapsedMs, runningSince }: Stopwatch, now: number): number {
  return elapsedMs + (runningSince ? Math.max(0, now - Date.parse(runningSince)) : 0);
}

const isReset = (value: Stopwatch) => !value.elapsedMs && !value.runningSince;
const reading = (value: Stopwatch) => clockTime(elapsedAt(value, Date.now()));
// Text, since a running one's key is, and the keys of a field must compare with each other.
const keyOf = (elapsedMs: number) => elapsedMs.toFixed(0).padStart(16, '0');

const SPANS: [belowMinutes: number, name: string][] = [
  [1, 'Under a minute'],
  [10, '1 to 10 minutes'],
  [60, '10 minutes to an hour'],
  [24 * 60, 'An hour to a day'],
];
const spanOf = (key: SortKey) =>
  SPANS.find(([belowMinutes]) => Number(key) < belowMinutes * 60_000)?.[1] ?? 'A day or more';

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
    value.runningSince
      ? JSON.stringify([value.elapsedMs, value.runningSince])
      : keyOf(value.elapsedMs),
  movingKeys: {
    prefix: '[',
    asOf(key, now) {
      const [elapsedMs, runningSince] = JSON.parse(key) as [number, string];
      return keyOf(elapsedAt({ elapsedMs, runningSince }, now));
    },
  },
  grouping: () => ({ bandOf: spanOf, label: spanOf }),
  directions: () => ['Shortest first', 'Longest first'],
  display: (value) => (value.runningSince ? `${reading(value)}, running` : reading(value)),
  // Always with hours: a spreadsheet reads 12:40 as twelve hours.
  exportText: (value) =>
    reading(value).replace(
      /^(\d+):(\d\d)$/,
      (_, minutes: string, seconds: string) => `0:${minutes.padStart(2, '0')}:${seconds}`,
    ),
  readExported(text) {
    if (!text.trim()) return EMPTY;
    const parts = /^(?:(\d{1,7}):)?([0-5]?\d):([0-5]\d)$/.exec(text.trim());
    if (!parts) return { error: 'Enter hours, minutes and seconds, like 0:12:40.' };
    const seconds = parts.slice(1).reduce((sum, part) => sum * 60 + Number(part ?? 0), 0);
    return seconds ? { value: { elapsedMs: seconds * 1000, runningSince: null } } : EMPTY;
  },
};
