// Tells a closing totals row from a last item.
import type { Job } from '@/utils/job';

import { fold } from '../finding/folding';
import { readAmount } from './amounts';
import { isFilled, isPlaceholder, type Cell } from './cells';
import { inTurns } from './inTurns';

const LABEL =
  /^(?:(?:grand |sub-?)?total[se]?(?: (?:paid|value|cost|price|spent|items))?|sum|summe|gesamt(?:summe)?|insgesamt|totaal|suma|somme|合計) ?:?$/;
const COUNT = /^\d+ \p{L}+$/u;
const HALF_A_CENT = 0.005;

async function amountsIn(rows: Cell[][], column: number, job: Job) {
  const amounts = { count: 0, sum: 0, largest: -Infinity };
  await inTurns(rows, job, (row) => {
    const amount = readAmount(row[column] ?? '', '.');
    if (!amount) return;
    amounts.count++;
    amounts.sum += amount;
    amounts.largest = Math.max(amounts.largest, amount);
  });
  return amounts;
}

export async function isTotalsRow(row: Cell[], above: Cell[][], job: Job): Promise<boolean> {
  const isWord = (cell: Cell) =>
    isFilled(cell) && !isPlaceholder(cell) && readAmount(cell, '.') === null;
  const [label, ...otherWords] = row.filter(isWord).map(String);
  if (!otherWords.every((words) => COUNT.test(words))) return false;
  const isLabelled = label !== undefined && LABEL.test(fold(label));
  // Without a label it must stand out by having no words at all.
  if (!isLabelled && (label !== undefined || !above.at(-1)?.some(isWord))) return false;

  for (const [column, cell] of row.entries()) {
    const total = readAmount(cell, '.');
    if (total === null) continue;
    const { count, sum, largest } = await amountsIn(above, column, job);
    const isSum = count > (isLabelled ? 0 : 1) && Math.abs(total - sum) < HALF_A_CENT;
    // A total may be out of date, or count the rows.
    const isLikeSum = total >= largest || total === above.length;
    if (isSum || (isLabelled && isLikeSum)) return true;
  }
  return false;
}
