// Decides which rows are figures. The preview shows every other row, and can overrule any.
import { giveWay, type Job } from '@/utils/job';

import { isFilled, isPlaceholder, rowText, type Cell, type Sheet } from './cells';
import { inTurns } from './inTurns';
import { filledIn, isWords, type Layout } from './layout';
import { readTick } from './readCell';
import { TotalsFinder } from './totals';

export type RowKind =
  | 'figure'
  | 'header'
  | 'empty'
  | 'separatorHint'
  | 'aboveHeader'
  | 'repeatedHeader'
  | 'signsOnly'
  | 'totals'
  | 'heading'
  | 'footnote'
  | 'nameless'
  | 'takenOut';

/** Units under the header, or a rule drawn with dashes. */
const SIGNS = /^[-–—=`$€£¥%]*$/;
const REMARK = /^(?:[*†]+[^*]+$|(?:notes?|nb|source|(?:last )?updated)\b.*[: ])/i;
const SENTENCE = /^\S+ \S+ \S/;
const MOST_FOOTNOTES = 3;
const FILLED_DOWN = 3;
const STRIDE = 256;

function plainKindOf(row: Cell[], at: number, headerAt: number | null, header: Cell[]) {
  if (at === headerAt) return 'header';
  if (!row.length) return 'empty';
  if (!at && /^sep=.?$/i.test(rowText(row))) return 'separatorHint';
  if (at < (headerAt ?? 0)) return 'aboveHeader';
  if (row.every((cell) => typeof cell === 'string' && SIGNS.test(cell))) return 'signsOnly';
  const isHeader = header.length > 1 && header.every((heading, col) => row[col] === heading);
  return isHeader ? 'repeatedHeader' : undefined;
}

/** A title, or something typed that could tell which figure it is. */
function namesAFigure(row: Cell[], { title, codes, generic, counters }: Layout, sheet: Sheet) {
  if (title === undefined)
    return row.some((cell, at) => isFilled(cell) && cell !== 'No' && !counters.has(at));
  const name = row[title];
  const isTyped = !sheet.calculatedColumns?.has(title);
  if (isTyped ? isFilled(name) && !isPlaceholder(name) : isWords(name)) return true;
  return row.some(
    (cell, at) =>
      !generic.has(at) && (codes.has(at) ? cell && !isPlaceholder(cell) : isWords(cell)),
  );
}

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

/**
 * A row of one text is a heading, a footnote, or a figure with nothing but a name. It stays a
 * figure unless its column, its style or the rows around it say otherwise.
 */
function settleLoneRows(lone: number[], kinds: RowKind[], sheet: Sheet, layout: Layout): void {
  const { rows, standingOut } = sheet;
  const isLone = new Set(lone);
  const full = [...kinds.keys()].filter((at) => kinds[at] === 'figure' && !isLone.has(at));
  const lastFull = full.at(-1) ?? -1;
  const isMostlyFull = full.length >= lone.length;
  const isPlain = (at: number) => !standingOut?.has(at);
  const styleTells =
    (full.length ? full : lone).filter(isPlain).length > (full.length || lone.length) / 2;
  const columnOf = (at: number) => loneColumnOf(rows[at]!, sheet)!;
  const isBreak = (at: number) => /^(?:empty|totals|signsOnly)$/.test(kinds[at] ?? '');
  const neighbour = (at: number, step: number) => {
    let next = at + step;
    while (/^(?:empty|signsOnly|repeatedHeader)$/.test(kinds[next] ?? '')) next += step;
    return next;
  };
  const leads = (at: number) => kinds[neighbour(at, 1)] === 'figure';
  const leadsFullRows = (at: number) => leads(at) && !isLone.has(neighbour(at, 1));

  const placed = lone.filter(
    (at) => columnOf(at) <= (layout.title ?? 0) || columnOf(at) === layout.series,
  );
  const aside = placed.filter((at) => columnOf(at) !== layout.title && leads(at));
  const styled = placed.filter((at) => styleTells && !isPlain(at) && leads(at));
  const candidates = placed.filter(leadsFullRows);
  const [first = -1] = candidates;
  const opensTable = kinds[neighbour(first, -1)] === 'header';
  const spaced = candidates.filter((at) => isBreak(at - 1) || kinds[at + 1] === 'repeatedHeader');
  // With nothing else to go by: the table opens with one, its rows are fuller, and it has no series.
  const isPattern =
    opensTable &&
    layout.series === undefined &&
    isMostlyFull &&
    (layout.usual.length > 2 || candidates.length > 1) &&
    full.length > candidates.length;
  const marked = [...aside, ...styled];
  const byPlace =
    spaced.length && isMostlyFull
      ? [...(opensTable ? [first] : []), ...spaced]
      : isPattern
        ? candidates
        : [];
  for (const at of marked.length ? marked : byPlace) kinds[at] = 'heading';

  const closing = lone.filter((at) => at > lastFull).length;
  for (const at of lone) {
    const text = String(rows[at]![columnOf(at)]);
    const before = kinds[neighbour(at, -1)];
    const isAfterEnd =
      at > lastFull &&
      isMostlyFull &&
      (before === 'totals' ||
        before === 'footnote' ||
        (isBreak(at - 1) &&
          closing <= MOST_FOOTNOTES &&
          (SENTENCE.test(text) || columnOf(at) !== layout.title)));
    if (REMARK.test(text) && isMostlyFull) kinds[at] = 'footnote';
    else if (kinds[at] !== 'heading' && isAfterEnd) kinds[at] = 'footnote';
  }
}

/** Some keep their totals under the header, where they stay in sight. */
async function opensWithTotals([first, ...others]: Cell[][], layout: Layout, job: Job) {
  const totals = new TotalsFinder(layout, job, others);
  const place = { endsSection: false, followsTotals: false };
  return Boolean(first && totals.isSparse(first) && (await totals.isTotals(first, place)));
}

/** A text file has no formulas, but one that was filled down says the same in row after row. */
async function settleUntitledRows(
  figures: number[],
  kinds: RowKind[],
  rows: Cell[][],
  { title, codes }: Layout,
  job: Job,
) {
  if (title === undefined) return;
  const alike = new Map<string, number[]>();
  await inTurns(figures, job, (at) => {
    const row = rows[at]!;
    if (isFilled(row[title]) || [...codes].some((col) => row[col])) return;
    const words = row.filter(isWords).join();
    alike
      .set(words, alike.get(words) ?? [])
      .get(words)!
      .push(at);
  });
  for (const run of alike.values()) {
    if (run.length >= FILLED_DOWN) run.forEach((at) => (kinds[at] = 'nameless'));
  }
}

export async function rowKindsOf(
  sheet: Sheet,
  headerAt: number | null,
  layout: Layout,
  job: Job,
): Promise<RowKind[]> {
  const { rows } = sheet;
  const header = rows[headerAt ?? -1] ?? [];
  const kinds: RowKind[] = [];
  if (sheet.isOwn && headerAt === 0) {
    await inTurns(
      rows,
      job,
      (row, at) => void kinds.push(!at ? 'header' : row.length ? 'figure' : 'empty'),
    );
    return kinds;
  }

  const totals = new TotalsFinder(layout, job);
  const lone: number[] = [];
  let followsTotals = false;
  for (let at = 0; at < rows.length; at++) {
    if (at % STRIDE === 0) await giveWay(job);
    const [row, next = []] = [rows[at]!, rows[at + 1]];
    let kind: RowKind | undefined = plainKindOf(row, at, headerAt, header);
    if (!kind && sheet.summaries?.has(at)) kind = 'totals';
    if (!kind) {
      const endsSection = filledIn(next) < 2 || totals.isInDoubt(next);
      const isInDoubt = endsSection || followsTotals || totals.isInDoubt(row);
      if (isInDoubt && (await totals.isTotals(row, { endsSection, followsTotals })))
        kind = 'totals';
    }
    kind ??= namesAFigure(row, layout, sheet) ? 'figure' : 'nameless';
    const isLone =
      (kind === 'figure' || kind === 'nameless') && loneColumnOf(row, sheet) !== undefined;
    if (isLone) lone.push(at);
    if (kind === 'figure' && !isLone) totals.addFigure(row);
    else totals.endSection();
    if (kind !== 'empty') followsTotals = kind === 'totals';
    kinds.push(kind);
  }
  const figures = [...kinds.keys()].filter((at) => kinds[at] === 'figure');
  if (
    await opensWithTotals(
      figures.map((at) => rows[at]!),
      layout,
      job,
    )
  )
    kinds[figures[0]!] = 'totals';
  await settleUntitledRows(figures, kinds, rows, layout, job);
  if (lone.length) settleLoneRows(lone, kinds, sheet, layout);
  return kinds;
}
