import Papa from 'papaparse';

import { rulesOf } from '../fields';
import { filesWithId, type MediaFiles } from '../item/items';
import type { FieldDef, Values } from '../types';

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would run, except a negative number or a pair of coordinates. Text that
// merely looks guarded is guarded too, so that taking one apostrophe off is always right.
const FORMULA = /^(?!-\d+(?:\.\d+)?(?:,-?\d+(?:\.\d+)?)?$)'*[=+\-@\t\r]/;

export function withoutFormulaGuard(cell: string): string {
  return cell[0] === "'" ? cell.replace(/^'(?='*[=+\-@\t\r])/, '') : cell;
}

function lines(rows: string[][]): string {
  // A lone empty cell needs quotes, or its row reads as a blank line.
  const quotes = rows[0]?.length === 1;
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes })}\r\n`;
}

export function csvHeader(fields: FieldDef[]): string {
  return BYTE_ORDER_MARK + lines([fields.map((field) => field.name)]);
}

export function csvRows(
  items: { values: Values; files: MediaFiles }[],
  fields: FieldDef[],
): string {
  return lines(
    items.map(({ values, files }) =>
      fields.map((field) => {
        const value = values[field.id];
        if (value === undefined) return '';
        return rulesOf(field).exportText(
          value,
          field,
          (id) => filesWithId(id, files).localUri ?? '',
        );
      }),
    ),
  );
}
