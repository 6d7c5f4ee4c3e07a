// Cuts the table out of a sheet, and keeps account of what that leaves out.
import { range } from 'es-toolkit';
import { colToLetter } from 'hucre/xlsx';

import type { Job } from '@/utils/job';

import { clippedName, freeName } from '../template/naming';
import { cellText, isFilled, rowText, type Cell } from './cells';
import { inTurns } from './inTurns';
import { isTotalsRow } from './totals';

export interface Column {
  /** Its place in the sheet, from 0. */
  index: number;
  /** Fit for a field: not empty, not too long, and unlike the other columns' names. */
  name: string;
  /** As the header has it. */
  heading: string;
  /** The different filled cells, in the order they first appear. */
  distinct: Cell[];
  filled: number;
}

export interface LeftOutRow {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  reason: 'empty' | 'separatorHint' | 'aboveHeader' | 'repeatedHeader' | 'signsOnly' | 'totals';
  text: string;
}

export interface Table {
  headerAt: number | null;
  columns: Column[];
  rows: Cell[][];
  rowNumbers: number[];
  leftOut: LeftOutRow[];
  emptyColumns: string[];
}

export interface Cut {
  headerAt: number | null;
  keepsTotals?: boolean;
}

/** Units under the header, or a rule drawn with dashes. */
const SIGNS = /^[-–—=`$€£¥%]*$/;

function reasonToLeaveOut(row: Cell[], header: Cell[]): LeftOutRow['reason'] | undefined {
  if (row.every((cell) => typeof cell === 'string' && SIGNS.test(cell))) return 'signsOnly';
  const isHeader = header.length > 1 && header.every((heading, at) => row[at] === heading);
  return isHeader ? 'repeatedHeader' : undefined;
}

async function columnsOf(rows: Cell[][], header: Cell[], job: Job) {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), header.length);
  const [columns, emptyColumns] = [[] as Column[], [] as string[]];
  for (const index of range(width)) {
    const distinct = new Set<Cell>();
    let filled = 0;
    await inTurns(rows, job, ({ [index]: cell }) => {
      if (!isFilled(cell)) return;
      distinct.add(cell);
      filled++;
    });
    const heading = cellText(header[index] ?? '').replace(/\s+/g, ' ');
    const wanted = clippedName(heading).trim() || `Column ${colToLetter(index)}`;
    if (filled) {
      const taken = columns.map(({ name }) => name);
      columns.push({
        index,
        name: freeName(wanted, taken),
        heading,
        distinct: [...distinct],
        filled,
      });
    } else emptyColumns.push(wanted);
  }
  return { columns, emptyColumns };
}

export async function tableOf(
  sheetRows: Cell[][],
  { headerAt, keepsTotals }: Cut,
  job: Job = {},
): Promise<Table> {
  const header = sheetRows[headerAt ?? -1] ?? [];
  const lastFilled = sheetRows.findLastIndex((row) => row.length > 0);
  const [rows, rowNumbers, leftOut] = [[] as Cell[][], [] as number[], [] as LeftOutRow[]];
  const reasonAt = (row: Cell[], at: number) => {
    if (!row.length) return 'empty';
    if (!at && /^sep=.?$/i.test(rowText(row))) return 'separatorHint';
    return at < (headerAt ?? 0) ? 'aboveHeader' : reasonToLeaveOut(row, header);
  };
  await inTurns(sheetRows.slice(0, lastFilled + 1), job, (row, at) => {
    if (at === headerAt) return;
    const reason = reasonAt(row, at);
    if (reason) return void leftOut.push({ row: at + 1, reason, text: rowText(row) });
    rows.push(row);
    rowNumbers.push(at + 1);
  });

  if (
    !keepsTotals &&
    rows.length > 1 &&
    (await isTotalsRow(rows.at(-1)!, rows.slice(0, -1), job))
  ) {
    leftOut.push({ row: rowNumbers.pop()!, reason: 'totals', text: rowText(rows.pop()!) });
  }
  return { headerAt, rows, rowNumbers, leftOut, ...(await columnsOf(rows, header, job)) };
}
