import { readAmount } from './amounts';
import type { Cell } from './cells';

/** Under "Number" or "Pop #", a run of 1, 2, 3 is more likely a whole series. */
const COUNTING_HEADING = /^(?:#|n[or°º]?\.?|num\.?|№|lfd\.? ?nr\.?|row|)$/i;
/** One step in this many may be off, where a row was added or deleted. */
const STEPS_PER_SLIP = 4;

/** Whether a column numbers the rows, straight through or section by section. */
export function countsRows(heading: string, cells: Cell[]): boolean {
  if (!COUNTING_HEADING.test(heading)) return false;
  const numbers = cells.flatMap((cell) => readAmount(cell, '.') ?? []);
  const slips = numbers.filter(
    (number, at) => number !== (numbers[at - 1] ?? 0) + 1 && number !== 1,
  );
  return numbers[0] === 1 && numbers.includes(2) && slips.length <= numbers.length / STEPS_PER_SLIP;
}
