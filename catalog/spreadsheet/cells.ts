// What every kind of file is reduced to.
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { thousands } from '@/utils/words';

import { plainNumber } from '../values/numbers';

/** Trimmed text, or a number that a workbook stores as one. An empty cell is ''. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** In the places they have in the file, each without its trailing empty cells. */
  rows: Cell[][];
}

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';

export function cellText(cell: Cell): string {
  const text = String(cell);
  return typeof cell === 'number' && text.includes('e') ? plainNumber(cell) : text;
}

export const rowText = (row: Cell[]): string => row.filter(isFilled).map(cellText).join(', ');

const PLACEHOLDER = /^(?:#?n\/a|n\.a\.?|na|nan|null|[$€£]? *[-–—]+ *€?|0000-00-00(?: 00:00:00)?)$/i;

/** Stands for "nothing" in a column of numbers or dates. */
export const isPlaceholder = (cell: Cell): boolean =>
  typeof cell === 'string' && PLACEHOLDER.test(cell);

/** Of a cell, counted from 0. */
interface Place {
  row: number;
  col: number;
}

export const isWithinLimits = ({ row, col }: Place): boolean =>
  row < LIMITS.sheetRows && col < LIMITS.sheetColumns;

/** For a cell that holds something. */
export function checkPlace(place: Place): void {
  if (isWithinLimits(place)) return;
  throw new Refusal(
    place.row < LIMITS.sheetRows
      ? `A spreadsheet can have up to ${LIMITS.sheetColumns} columns, and row ${thousands(place.row + 1)} has more. Delete the columns you do not need.`
      : `A spreadsheet can have up to ${thousands(LIMITS.sheetRows)} rows, and this one has more. Split it into smaller files.`,
  );
}

export function addRow({ rows }: Sheet, row: Cell[]): void {
  while (row.length && !isFilled(row[row.length - 1])) row.pop();
  if (row.length) checkPlace({ row: rows.length, col: row.length - 1 });
  rows.push(row);
}
