// Decides which rows are figures. The preview shows every other row, and can overrule any.
import { giveWay, type Job } from '@/utils/job';

import { isFilled, isPlaceholder, rowText, type Cell, type Sheet } from './cells';
import { STRIDE, inTurns } from './inTurns';
import { filledIn, isWords, type Layout } from './layout';
import { loneColumnOf, settleLoneRows } from './loneRows';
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
/** This many untitled rows that say the same are a formula filled down. */
const FILLED_DOWN = 3;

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
  // A workbook's unticked box reads as No.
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
    if (!alike.has(words)) alike.set(words, []);
    alike.get(words)!.push(at);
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
  const lone = new Map<number, number>();
  let followsTotals = false;
  for (let at = 0; at < rows.length; at++) {
    if (at % STRIDE === 0) await giveWay(job);
    const [row, next = []] = [rows[at]!, rows[at + 1]];
    let kind: RowKind | undefined = plainKindOf(row, at, headerAt, header);
    if (!kind && sheet.summaries?.has(at)) kind = 'totals';
    if (!kind && !totals.isSurelyFigure(row)) {
      const endsSection = filledIn(next) < 2 || totals.isInDoubt(next);
      const isInDoubt = endsSection || followsTotals || totals.isInDoubt(row);
      if (isInDoubt && (await totals.isTotals(row, { endsSection, followsTotals })))
        kind = 'totals';
    }
    kind ??= namesAFigure(row, layout, sheet) ? 'figure' : 'nameless';
    const loneColumn =
      kind === 'figure' || kind === 'nameless' ? loneColumnOf(row, sheet) : undefined;
    if (loneColumn !== undefined) lone.set(at, loneColumn);
    if (kind === 'figure' && !lone.has(at)) totals.addFigure(row);
    else totals.endSection();
    if (kind !== 'empty') followsTotals = kind === 'totals';
    kinds.push(kind);
  }
  const figures = [...kinds.keys()].filter((at) => kinds[at] === 'figure');
  const figureRows = figures.map((at) => rows[at]!);
  if (await opensWithTotals(figureRows, layout, job)) kinds[figures[0]!] = 'totals';
  await settleUntitledRows(figures, kinds, rows, layout, job);
  if (lone.size) settleLoneRows(lone, kinds, sheet, layout);
  return kinds;
}
