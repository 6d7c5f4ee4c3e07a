// A CSV or TSV file.
import { detectDelimiter, streamCsvRows } from 'hucre/csv';

import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { thousands } from '@/utils/words';

import { withoutGuards } from '../export/csv';
import { SheetRoom, checkPlace, typedCell, type Sheet, type Spreadsheet } from './cells';
import { inTurns } from './inTurns';

export const SEPARATORS: Record<string, string> = {
  ',': 'Comma',
  ';': 'Semicolon',
  '\t': 'Tab',
  '|': 'Bar',
};

const NOT_UTF_8 =
  'This file is not UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8” or as an Excel file (.xlsx).';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Refusal(NOT_UTF_8, { cause: error });
  }
}

function cellOf(written: unknown): string {
  if (written === '') return '';
  const text = typedCell(String(written));
  // Exports write ="007" so that Excel keeps the zeros.
  return text[0] === '=' ? text.replace(/^="([^"]*)"$/, '$1') : withoutGuards(text);
}

async function readRows(text: string, delimiter: string, job: Job): Promise<Sheet> {
  const { rows }: Sheet = { rows: [] };
  const room = new SheetRoom();
  let lastCell = '';
  await inTurns(streamCsvRows(text, { delimiter }), job, (written, row) => {
    lastCell = String(written[written.length - 1]);
    const cells = written.map(cellOf);
    while (cells.length && !cells[cells.length - 1]) cells.pop();
    if (!cells.length) return;
    checkPlace({ row, col: cells.length - 1 });
    room.take(cells.length, 0);
    while (rows.length < row) rows.push([]);
    rows.push(cells);
  });
  // The rows after an open quotation mark would all end up in its cell.
  if (/[\r\n]./.test(lastCell) && !text.trimEnd().endsWith('"')) {
    throw new Refusal(
      `A cell in row ${thousands(rows.length)} opens a quotation mark (") that is never closed. Close or remove it.`,
    );
  }
  return { rows };
}

export function openCsv(bytes: Uint8Array): Spreadsheet {
  const text = decode(bytes);
  const found = /^"?sep=(.)/i.exec(text)?.[1] ?? detectDelimiter(text);
  return {
    sheetNames: [''],
    separator: found,
    read: ({ separator = found }, job) => readRows(text, separator, job),
  };
}
