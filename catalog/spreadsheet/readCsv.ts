import { streamCsvRows } from 'hucre/csv';

import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { cleanText, thousands } from '@/utils/words';

import { withoutFormulaGuard } from '../export/csv';
import { addRow, type Sheet } from './cells';
import { inTurns } from './inTurns';

const NOT_UTF_8 =
  'This file is not UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8” or as an Excel file (.xlsx) without a password.';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Refusal(NOT_UTF_8, { cause: error });
  }
}

function cellOf(written: unknown): string {
  const text = cleanText(String(written));
  // Exports write ="007" so that Excel keeps the zeros.
  if (text[0] === '=') return text.replace(/^="([^"]*)"$/, '$1');
  return withoutFormulaGuard(text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);
}

/** Reads CSV and TSV. */
export async function readCsv(bytes: Uint8Array, job: Job = {}): Promise<Sheet> {
  const text = decode(bytes);
  const sheet: Sheet = { name: '', rows: [] };
  const delimiter = /^"?sep=(.)/i.exec(text)?.[1];
  let lastCell = '';
  await inTurns(streamCsvRows(text, { delimiter }), job, (row) => {
    lastCell = String(row[row.length - 1]);
    addRow(sheet, row.map(cellOf));
  });
  // The rows after an open quotation mark would all end up in its cell.
  if (/[\r\n]./.test(lastCell) && !text.trimEnd().endsWith('"')) {
    throw new Refusal(
      `A cell in row ${thousands(sheet.rows.length)} opens a quotation mark (") that is never closed. Close or remove it.`,
    );
  }
  return sheet;
}
