// What a formula's text says about its row. No formula is ever run.
import { placeOf } from './xml';

/** It gathers other rows: those of its own column, as a total does, or of another. */
export type Gathering = 'ownColumn' | 'otherColumn';

const LOOKS_ELSEWHERE = /!|LOOKUP|MATCH|INDEX|RANK|ROW|@/i;
const REFERENCE = /\b([A-Z]{1,3}\d+)(?::([A-Z]{1,3}\d+))?\b|\b[A-Z]{1,3}:[A-Z]{1,3}\b/g;

export function gatheringOf(formula: string, row: number, col: number): Gathering | undefined {
  if (LOOKS_ELSEWHERE.test(formula)) return undefined;
  // A table's totals row names its column: SUBTOTAL(109,Figures[Paid]).
  if (/^SUBTOTAL\(.*\[/i.test(formula)) return 'ownColumn';
  let [ownCells, otherRanges] = [0, 0];
  for (const [, first, last] of formula.replaceAll('$', '').matchAll(REFERENCE)) {
    if (!first) {
      otherRanges++;
      continue;
    }
    const [from, to] = [placeOf(first), placeOf(last ?? first)];
    // A line total, a running total and a share of the whole all use their own row.
    if (from.row <= row && row <= to.row) return undefined;
    if (from.col <= col && col <= to.col) ownCells += last ? 2 : 1;
    else if (last) otherRanges++;
  }
  if (ownCells > 1) return 'ownColumn';
  return otherRanges ? 'otherColumn' : undefined;
}

/** Null for a link whose address is itself calculated. */
export function addressIn(formula: string): string | null | undefined {
  if (!/HYPERLINK\(/i.test(formula)) return undefined;
  return /^HYPERLINK\(\s*"([^"]+)"\s*[,;)]/i.exec(formula)?.[1] ?? null;
}
