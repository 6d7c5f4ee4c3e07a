// What a sheet's columns are for, as far as it takes to tell figures from other rows.
import { maxBy, minBy, range } from 'es-toolkit';

import { sameName } from '../template/naming';
import type { FieldDef, Role } from '../types';
import { readAmount } from './amounts';
import { cellText, isFilled, isPlaceholder, type Cell, type Sheet } from './cells';
import { countsRows } from './counting';
import { isDateEitherWay } from './dates';
import { meaningOf, namesCodes, namesStatus, namesTitles } from './meanings';
import { readTick } from './readCell';

export interface Layout {
  title?: number;
  series?: number;
  /** Those that number the rows. */
  counters: Set<number>;
  /** Those that hold box numbers or barcodes. */
  codes: Set<number>;
  /** Those whose cells could be any figure's, such as prices and conditions. */
  generic: Set<number>;
  /** Those that most figures fill. */
  usual: number[];
}

const SAMPLE = 200;
const USUAL_SHARE = 0.6;
const CODE_ROLES: (Role | null | undefined)[] = ['boxNumber', 'boxCode', 'barcode'];

export const filledIn = (row: Cell[]): number =>
  row.reduce((count: number, cell) => (cell === '' ? count : count + 1), 0);

/** Not an amount, a date, a tick or a sign for nothing. */
export function isWords(cell: Cell | undefined): cell is string {
  if (typeof cell !== 'string' || !/\p{L}/u.test(cell)) return false;
  if (isPlaceholder(cell) || readTick(cell) !== null) return false;
  return !/\d/.test(cell) || (readAmount(cell, '.') === null && !isDateEitherWay(cell));
}

export function layoutOf(sheet: Sheet, headerAt: number | null, fields: FieldDef[]): Layout {
  const header = (sheet.rows[headerAt ?? -1] ?? []).map(cellText);
  const body = sheet.rows.slice((headerAt ?? -1) + 1, (headerAt ?? -1) + 1 + SAMPLE);
  const columns = range(Math.max(header.length, ...body.map(({ length }) => length))).map((at) => {
    const heading = header[at] ?? '';
    const meaning = meaningOf(heading);
    const field = fields.find(({ name }) => sameName(name, heading));
    const cells = body.map((row) => row[at]).filter(isFilled);
    const remoteness = field?.role ? -1 : (meaning?.remoteness ?? 0);
    return {
      at,
      heading,
      cells,
      meaning,
      field,
      remoteness,
      role: field?.role ?? meaning?.usual.role,
    };
  });
  const withRole = (wanted: Role) =>
    minBy(
      columns.filter(({ role }) => role === wanted),
      ({ remoteness }) => remoteness,
    );
  const where = (test: (column: (typeof columns)[number]) => unknown) =>
    new Set(columns.filter(test).map(({ at }) => at));

  const worded = columns.filter(({ meaning, cells }) => !meaning && cells.some(isWords));
  const title =
    withRole('title') ??
    worded.find(({ heading }) => namesTitles(heading)) ??
    maxBy(worded, ({ cells }) => new Set(cells.filter(isWords)).size);
  const counters = where(({ heading, cells, field }) => !field && countsRows(heading, cells));
  const codes = where(
    ({ at, role, heading }) =>
      !counters.has(at) && (CODE_ROLES.includes(role) || namesCodes(heading)),
  );
  const generic = where(
    ({ at, role, heading }) =>
      sheet.calculatedColumns?.has(at) || (!codes.has(at) && (role || namesStatus(heading))),
  );
  // The fullest third, since subtotals and prepared rows can outnumber the figures.
  const named = body.filter((row) => filledIn(row) > 1 && (!title || isFilled(row[title.at])));
  const typical =
    named.map(filledIn).sort((one, other) => other - one)[Math.floor(named.length / 3)] ?? 0;
  const full = named.filter((row) => filledIn(row) >= typical);
  const usual = where(
    ({ at }) => full.filter((row) => isFilled(row[at])).length > full.length * USUAL_SHARE,
  );
  return {
    title: title?.at,
    series: withRole('series')?.at,
    counters,
    codes,
    generic,
    usual: [...usual],
  };
}
