import Papa from 'papaparse';

import type { FieldDef } from '../types';
import { exportedText, type ExportedItem } from './exportedText';

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would run, except a negative number or a pair of coordinates. Text that
// merely looks guarded is guarded too, so that taking one apostrophe off is always right.
const FORMULA = /^(?!-\d+(?:\.\d+)?(?:,-?\d+(?:\.\d+)?)?$)'*[=+\-@\t\r]/;

// Import reads &amp; as &. An invisible word joiner keeps an item's own "&amp;" as it is.
const ESCAPE_LIKE = /&(?=\u2060*#?\w+;)/g;
const JOINED_ESCAPE = /&\u2060(?=\u2060*#?\w+;)/g;

export function withoutGuards(cell: string): string {
  const text = cell.includes('\u2060') ? cell.replace(JOINED_ESCAPE, '&') : cell;
  return text[0] === "'" ? text.replace(/^'(?='*[=+\-@\t\r])/, '') : text;
}

function lines(rows: string[][]): string {
  // A lone empty cell needs quotes, or its row reads as a blank line.
  const quotes = rows[0]?.length === 1;
  const text = Papa.unparse(rows, { escapeFormulae: FORMULA, quotes });
  return `${text.replace(ESCAPE_LIKE, '&\u2060')}\r\n`;
}

export function csvHeader(fields: FieldDef[]): string {
  return BYTE_ORDER_MARK + lines([fields.map((field) => field.name)]);
}

export function csvRows(items: ExportedItem[], fields: FieldDef[]): string {
  return lines(
    items.map(({ values, files }) =>
      fields.map((field) => {
        const value = values[field.id];
        return value === undefined ? '' : exportedText(value, field, files);
      }),
    ),
  );
}
