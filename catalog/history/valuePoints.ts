// Value over time, from the recorded changes of the Value field.
import dayjs from 'dayjs';

import { DATE_FORMAT } from '@/utils/time';

export interface ValuePoint {
  day: string;
  value: number;
}

export type ValueChange = [
  at: number,
  before: number | null,
  after: number | null,
  reverts: number | null,
];

/** What an item was worth from one day on. Null while it had no value. */
export interface ValueStep {
  day: string;
  value: number | null;
}

/** No time zone's midnight falls inside one. */
export const QUARTER_HOUR_MS = 900_000;

export type DayOf = (instant: number) => string;

/** It remembers, since many changes share a moment and working out a day is slow. */
export function localDays(): DayOf {
  const days = new Map<number, string>();
  return (instant) => {
    const quarter = Math.floor(instant / QUARTER_HOUR_MS);
    let day = days.get(quarter);
    if (!day) days.set(quarter, (day = dayjs(instant).format(DATE_FORMAT)));
    return day;
  };
}

/**
 * Takes one item's changes, oldest first. A value that was reverted, or lasted less than its day, is
 * left out. It runs over a whole history without a JIT, so it indexes its arrays.
 */
export function valueSteps(addedAt: number, changes: ValueChange[], dayOf: DayOf): ValueStep[] {
  const times = [addedAt];
  const values = [changes[0]![1]];
  for (let at = 0; at < changes.length; at++) {
    const change = changes[at]!;
    const reverted = change[3] === null ? -1 : times.indexOf(change[3], 1);
    if (reverted > 0) for (const held of [times, values]) held.splice(reverted, 1);
    if (values[values.length - 1] === change[2]) continue;
    times.push(change[0]);
    values.push(change[2]);
  }
  const steps: ValueStep[] = [];
  for (let at = 0; at < times.length; at++) {
    let day = dayOf(times[at]!);
    const value = values[at] as number | null;
    // The clock may have been behind.
    if (steps.length && day <= steps[steps.length - 1]!.day) day = steps.pop()!.day;
    if ((steps.length ? steps[steps.length - 1]!.value : null) !== value)
      steps.push({ day, value });
  }
  return steps;
}

export const pointsOf = (steps: ValueStep[]): ValuePoint[] =>
  steps.filter((step): step is ValuePoint => step.value !== null);

/** Adds up items' values by day, in the smallest unit so that the sums are exact. */
export class ValueSums {
  private readonly gains = new Map<string, number>();
  private readonly scale: number;

  constructor(decimals: number) {
    this.scale = 10 ** decimals;
  }

  add(steps: ValueStep[], copies: number): void {
    let earlier = 0;
    for (const { day, value } of steps) {
      const units = Math.round((value ?? 0) * this.scale) * copies;
      this.gains.set(day, (this.gains.get(day) ?? 0) + units - earlier);
      earlier = units;
    }
  }

  get points(): ValuePoint[] {
    let units = 0;
    return [...this.gains.keys()].sort().map((day) => {
      units += this.gains.get(day)!;
      return { day, value: Math.round(units) / this.scale };
    });
  }
}
