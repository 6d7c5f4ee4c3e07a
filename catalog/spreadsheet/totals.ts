// Tells a row of sums or averages from a figure, by its amounts and the rows above it.
import type { Job } from '@/utils/job';

import { fold, wordsIn } from '../finding/folding';
import { readAmount } from './amounts';
import { isFilled, isPlaceholder, type Cell } from './cells';
import { inTurns } from './inTurns';
import { isWords, type Layout } from './layout';
import { readTick } from './readCell';

const SUMMING = String.raw`(?:sub ?)?total[se]?|sum|(?:gesamt|zwischen)?summe|(?:ins)?gesamt|totaal|suma|somme|average|avg|mean|durchschnitt|moyenne|promedio|[合小]計|平均`;
const SUMMED = String.raw`grand|sous|amount|paid|value|worth|cost|price|spent|items?|figures?|pops?|count|of|all|per|so|far|\d+`;
const HAS_SUMMING_WORD = new RegExp(SUMMING, 'i');
/** A label only settles a doubt: Total Eclipse is a figure, and Marvel total is not. */
const LABEL = new RegExp(
  `^(?:(?:${SUMMED}) )*(?:${SUMMING})(?: (?:${SUMMED}))*$|sub ?total| total$`,
);
const COUNT = /^\d+ \p{L}+$/u;
/** Longer than any tick or sign for nothing. */
const LONG_WORD = /^[a-z ]{7}/i;
const CENT = 0.011;

function isLabel(cell: Cell): boolean {
  if (!cell || typeof cell !== 'string' || !HAS_SUMMING_WORD.test(cell)) return false;
  return LABEL.test(wordsIn(fold(cell.replace(/\(.*\)/, ''))).join(' '));
}

class Tally {
  count = 0;
  sum = 0;
  least = Infinity;
  most = -Infinity;

  add(amount: number): void {
    this.count++;
    this.sum += amount;
    this.least = Math.min(this.least, amount);
    this.most = Math.max(this.most, amount);
  }

  /** Each amount may have been rounded for show. */
  addsUpTo(total: number, fewest: number): boolean {
    return (
      this.count >= fewest && Math.abs(total - this.sum) < Math.min((this.count * CENT) / 2, 1)
    );
  }

  averages(amount: number): boolean {
    return Math.abs(amount - this.sum / this.count) < CENT;
  }
}

/** Is shown the rows in order. */
export class TotalsFinder {
  private readonly sectionStarts = new Set<number>();
  /** Brought up to date only when a row is in doubt, since most rows never are. */
  private readonly tallies = new Map<number, { next: number; all: Tally; section: Tally }>();

  constructor(
    private readonly layout: Layout,
    private readonly job: Job,
    private readonly figures: Cell[][] = [],
  ) {}

  addFigure(row: Cell[]): void {
    this.figures.push(row);
  }

  endSection(): void {
    this.sectionStarts.add(this.figures.length);
  }

  /** It leaves empty a column that most figures fill. */
  isSparse(row: Cell[]): boolean {
    return this.layout.usual.some((at) => !isFilled(row[at]));
  }

  /** Quick, and true of every totals row that does not stand at the edge of a section. */
  isInDoubt(row: Cell[]): boolean {
    return this.isSparse(row) || isLabel(row[this.layout.title ?? 0] ?? '');
  }

  /** Quick, and true of most figures: they have a box number or several texts, and no label. */
  isSurelyFigure(row: Cell[]): boolean {
    const { title = -1, codes } = this.layout;
    let signs = isFilled(row[title]) ? 1 : 0;
    for (let at = 0; signs && at < row.length; at++) {
      const cell = row[at]!;
      if (cell !== '' && at !== title && (codes.has(at) || LONG_WORD.test(String(cell)))) signs++;
    }
    return signs > 1 && !row.some(isLabel);
  }

  async isTotals(
    row: Cell[],
    place: { endsSection: boolean; followsTotals: boolean },
  ): Promise<boolean> {
    const { title, codes, counters } = this.layout;
    const [words, amounts] = [[] as string[], [] as [at: number, amount: number][]];
    for (const [at, cell] of row.entries()) {
      if (!isFilled(cell) || isPlaceholder(cell)) continue;
      if (at === title) {
        words.push(String(cell));
        continue;
      }
      if (readTick(cell) === false || COUNT.test(String(cell))) continue;
      const isWorded = isWords(cell);
      const amount = isWorded ? 0 : readAmount(cell, '.');
      if (amount) amounts.push([at, amount]);
      if (isWorded) words.push(cell);
      // A date or a tick belongs to a figure.
      if (amount === null || words.length > 2) return false;
    }
    const [isLabelled, isSparse] = [words.some(isLabel), this.isSparse(row)];
    if (words.length > (isLabelled ? 2 : 1)) return false;
    if (isLabelled && isSparse) return true;
    const isNumbered = amounts.some(
      ([at, amount]) =>
        (codes.has(at) || counters.has(at)) && (words.length || amount !== this.figures.length),
    );
    if (!amounts.length || (isNumbered && !isLabelled)) return false;

    // Two prices add up to a third by chance too often to go by that alone.
    const fewest = !words.length || (isSparse && place.endsSection) ? 2 : 3;
    const verdicts: boolean[] = [];
    for (const [at, amount] of amounts) {
      const tallies = await this.talliesOf(at);
      const holds = (test: (tally: Tally) => boolean) =>
        tallies.some((tally) => tally.count && test(tally));
      const isCount = amount === this.figures.length;
      verdicts.push(
        holds((tally) => tally.addsUpTo(amount, fewest)) ||
          ((isLabelled || place.followsTotals) && holds((tally) => tally.averages(amount))) ||
          // A labelled total may be out of date.
          (isLabelled && (isCount || holds(({ most }) => amount >= most))) ||
          (place.followsTotals &&
            isSparse &&
            (isCount || holds(({ least, most }) => amount === least || amount === most))),
      );
    }
    if (isLabelled || !words.length) return verdicts.includes(true);
    return !verdicts.includes(false) && (isSparse || place.endsSection || place.followsTotals);
  }

  private async talliesOf(column: number): Promise<Tally[]> {
    const own = this.tallies.get(column) ?? { next: 0, all: new Tally(), section: new Tally() };
    this.tallies.set(column, own);
    await inTurns(this.figures.slice(own.next), this.job, (row) => {
      if (this.sectionStarts.has(own.next++)) own.section = new Tally();
      const amount = readAmount(row[column] ?? '', '.');
      if (!amount) return;
      own.all.add(amount);
      own.section.add(amount);
    });
    return [own.all, own.section];
  }
}
