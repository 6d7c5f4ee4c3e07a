import { readXlsx, type CellValue, type Sheet as Worksheet } from 'hucre/xlsx';

import { LIMITS } from '@/constants/limits';
import { Refusal, messageOf } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { cleanText } from '@/utils/words';

import { addRow, isFilled, type Cell, type Sheet } from './cells';
import { DAY_MS, LONGEST_DURATION_MS, durationText } from './clock';
import { inTurns } from './inTurns';

/** Enough past the limit to see that a sheet goes on. */
const ROWS_READ = LIMITS.sheetRows + 1_000;
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 31), 1904: Date.UTC(1904, 0, 1) };

function numberCell(stored: number, format: string): Cell {
  if (Number.isInteger(stored)) {
    if (stored >= 0 && /^00+$/.test(format)) return String(stored).padStart(format.length, '0');
    if (!format.endsWith('%')) return stored;
  }
  // Arithmetic leaves noise after the digits that a spreadsheet shows.
  const shown = (value: number) => Number(value.toPrecision(LIMITS.numberDigits));
  return format.endsWith('%') ? `${shown(stored * 100)}%` : shown(stored);
}

function dateCell(stored: Date, format: string, dayZero: number): Cell {
  const sinceDayZero = stored.getTime() - dayZero;
  if (isNaN(sinceDayZero)) return '#VALUE!';
  if (sinceDayZero >= 0 && sinceDayZero < LONGEST_DURATION_MS) return durationText(sinceDayZero);
  const instant = stored.toISOString();
  if (stored.getTime() % DAY_MS) return `${instant.slice(0, 10)} ${instant.slice(11, 19)}`;
  // Typing "Dec 2025" stores the first of the month under a format that hides the day.
  const hasNoDay = stored.getUTCDate() === 1 && /^[^d]*y[^d]*$/i.test(format);
  return instant.slice(0, hasNoDay ? 7 : 10);
}

async function sheetOf(worksheet: Worksheet, dayZero: number, job: Job): Promise<Sheet> {
  const cellOf = (stored: CellValue, row: number, column: number): Cell => {
    if (stored === null) return '';
    if (typeof stored === 'string') return cleanText(stored);
    if (typeof stored === 'boolean') return stored ? 'Yes' : 'No';
    const format = worksheet.cells?.get(`${row},${column}`)?.style?.numFmt ?? '';
    return typeof stored === 'number'
      ? numberCell(stored, format)
      : dateCell(stored, format, dayZero);
  };
  const sheet: Sheet = { name: worksheet.name, rows: [] };
  // A cell merged down several rows, as a series often is, speaks for each of them.
  await inTurns(worksheet.merges ?? [], job, ({ startRow, endRow, startCol }) => {
    const merged = worksheet.rows[startRow]?.[startCol] ?? null;
    for (const row of worksheet.rows.slice(startRow + 1, endRow + 1)) {
      if (row.some((stored) => stored !== null)) row[startCol] = merged;
    }
  });
  await inTurns(worksheet.rows, job, (stored, row) =>
    addRow(
      sheet,
      stored.map((value, column) => cellOf(value, row, column)),
    ),
  );
  return sheet;
}

/** The visible sheets that hold anything. */
export async function readWorkbook(bytes: Uint8Array, job: Job = {}): Promise<Sheet[]> {
  const workbook = await readXlsx(bytes, {
    readStyles: true,
    maxRows: ROWS_READ,
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
  }).catch((error: unknown) => {
    throw new Refusal(`This Excel file could not be read. ${messageOf(error)}.`, { cause: error });
  });
  const sheets: Sheet[] = [];
  for (const worksheet of workbook.sheets) {
    sheets.push(await sheetOf(worksheet, DAY_ZERO[workbook.dateSystem ?? 1900], job));
  }
  return sheets.filter(({ rows }) => rows.some((row) => row.some(isFilled)));
}
