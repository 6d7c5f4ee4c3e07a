import { giveWay, type Job } from '@/utils/job';

/** How many entries pass between two looks at the clock. */
export const STRIDE = 256;

/** Visits every entry of a long list, and lets the screen draw on the way. */
export async function inTurns<T>(
  entries: Iterable<T>,
  job: Job,
  visit: (entry: T, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const entry of entries) {
    if (index % STRIDE === 0) await giveWay(job);
    visit(entry, index++);
  }
}

export async function everyInTurns<T>(
  entries: T[],
  job: Job,
  test: (entry: T) => boolean,
): Promise<boolean> {
  for (let start = 0; start < entries.length; start += STRIDE) {
    await giveWay(job);
    if (!entries.slice(start, start + STRIDE).every(test)) return false;
  }
  return true;
}
