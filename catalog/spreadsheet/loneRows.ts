// A row of one text is a heading, a footnote, or a figure with nothing but a name. It stays a
// figure unless its column, its style or the rows around it say otherwise.
import type { Cell, Sheet } from './cells';
import { isWords, type Layout } from './layout';
import { readTick } from './readCell';
import type { RowKind } from './rowKinds';

const REMARK = /^(?:[*†]+[^*]+$|(?:notes?|nb|source) ?:|(?:last )?updated\b)/i;
const SENTENCE = /^\S+ \S+ \S/;
const MOST_FOOTNOTES = 3;
const BREAKS: RowKind[] = ['empty', 'signsOnly', 'totals'];
const PASSED_OVER: RowKind[] = ['empty', 'signsOnly', 'repeatedHeader'];

/** The column of a row's only text. Formulas and empty tick boxes may be filled down past it. */
export function loneColumnOf(row: Cell[], { calculatedColumns }: Sheet): number | undefined {
  let found: number | undefined;
  for (let at = 0; at < row.length; at++) {
    if (row[at] === '' || calculatedColumns?.has(at) || readTick(row[at]!) === false) continue;
    if (found !== undefined) return undefined;
    found = at;
  }
  return isWords(row[found ?? -1]) ? found : undefined;
}

/** The sheet's rows by their indexes. */
interface Rows {
  kinds: RowKind[];
  /** With the column of each one's text. */
  lone: Map<number, number>;
  /** The figures that have more. */
  full: number[];
}

function neighbourOf(at: number, step: number, kinds: RowKind[]): number {
  let next = at + step;
  while (PASSED_OVER.includes(kinds[next]!)) next += step;
  return next;
}

/** By the surest sign that the sheet gives. */
function headingsAmong(
  { kinds, lone, full }: Rows,
  { standingOut }: Sheet,
  layout: Layout,
): number[] {
  const { title = 0, series, usual } = layout;
  const opensTable = (at = -1) => kinds[neighbourOf(at, -1, kinds)] === 'header';
  const isSpaced = (at: number) => BREAKS.includes(kinds[at - 1]!);
  const leading = [...lone].flatMap(([at, col]) =>
    (col <= title || col === series) && kinds[neighbourOf(at, 1, kinds)] === 'figure' ? [at] : [],
  );

  const aside = leading.filter(
    (at) => lone.get(at) !== title || kinds[at + 1] === 'repeatedHeader',
  );
  const figures = full.length ? full : [...lone.keys()];
  const styleTells = figures.filter((at) => standingOut?.has(at)).length < figures.length / 2;
  const styled = leading.filter((at) => styleTells && standingOut?.has(at));
  // Colour that starts among the figures more likely marks favourites.
  const marked = [...aside, ...(opensTable(styled[0]) ? styled : styled.filter(isSpaced))];
  if (marked.length || full.length < lone.size) return marked;

  const overFull = leading.filter((at) => !lone.has(neighbourOf(at, 1, kinds)));
  const spaced = overFull.filter((at) => opensTable(at) || isSpaced(at));
  if (spaced.length > 1) return spaced;
  const isPattern = series === undefined && (usual.length > 2 || overFull.length > 1);
  return isPattern && opensTable(overFull[0]) && full.length > overFull.length ? overFull : [];
}

/** Changes the kinds of those that are no figures. */
export function settleLoneRows(
  lone: Rows['lone'],
  kinds: RowKind[],
  sheet: Sheet,
  layout: Layout,
): void {
  const full = [...kinds.keys()].filter((at) => kinds[at] === 'figure' && !lone.has(at));
  const headings = headingsAmong({ kinds, lone, full }, sheet, layout);
  for (const at of headings) kinds[at] = 'heading';
  // Where each section repeats the header, the first one's heading stands above it.
  const first = kinds.indexOf('header') - 1;
  const repeatsHeader = headings.some((at) => kinds[at + 1] === 'repeatedHeader');
  if (repeatsHeader && loneColumnOf(sheet.rows[first] ?? [], sheet) !== undefined)
    kinds[first] = 'heading';

  const lastFull = full.at(-1);
  if (lastFull === undefined) return;
  const areFew =
    [...lone.keys()].filter((at) => at > lastFull).length <= Math.min(MOST_FOOTNOTES, full.length);
  for (const [at, col] of lone) {
    const text = String(sheet.rows[at]![col]);
    const before = kinds[neighbourOf(at, -1, kinds)];
    const standsApart =
      areFew && BREAKS.includes(kinds[at - 1]!) && (SENTENCE.test(text) || col !== layout.title);
    const closes = at > lastFull && (before === 'totals' || before === 'footnote' || standsApart);
    if (REMARK.test(text) || (closes && kinds[at] !== 'heading')) kinds[at] = 'footnote';
  }
}
