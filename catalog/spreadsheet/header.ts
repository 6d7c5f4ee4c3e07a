// Finds the row that names the columns.
import { maxBy } from 'es-toolkit';

import { readAmount } from './amounts';
import { isFilled, type Cell, type Sheet } from './cells';
import { isDateEitherWay } from './dates';
import { meaningOf, headingKey } from './meanings';

const ROWS_SEARCHED = 30;
/** A title fills less than this share of the widest row. */
const SHARE_OF_WIDTH = 0.6;

function isLabel(cell: Cell): cell is string {
  return typeof cell === 'string' && readAmount(cell, '.') === null && !isDateEitherWay(cell);
}

/** The indexes of the first rows that hold anything. */
export function possibleHeaders(rows: Cell[][]): number[] {
  const found: number[] = [];
  for (let at = 0; at < rows.length && found.length < ROWS_SEARCHED; at++) {
    if (rows[at]!.length) found.push(at);
  }
  return found;
}

/** Null where the file starts straight in with its items. */
export function findHeader({ rows, isOwn }: Sheet, fieldNames: string[]): number | null {
  if (isOwn) return 0;
  const fieldKeys = new Set(fieldNames.map(headingKey));
  const isKnown = (cell: Cell) =>
    meaningOf(String(cell)) ?? fieldKeys.has(headingKey(String(cell)));
  const candidates = possibleHeaders(rows).map((at) => {
    const cells = rows[at]!.filter(isFilled);
    return { at, cells, known: cells.filter(isKnown).length, isLabels: cells.every(isLabel) };
  });
  const widest = Math.max(...candidates.map(({ cells }) => cells.length));
  const first = candidates.find(({ cells }) => cells.length >= widest * SHARE_OF_WIDTH);
  if (!first) return null;

  // Group names or export details can be as wide, but hold fewer of the names we know.
  const rivals = candidates.filter(
    ({ cells, known, isLabels }) => known > 1 || (isLabels && cells.length > first.cells.length),
  );
  const best = maxBy([first, ...rivals], ({ known }) => known) ?? first;
  return best.known || best.isLabels ? best.at : null;
}
