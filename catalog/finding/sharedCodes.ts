// Mystery boxes hold different figures under one barcode. So a code that one collection has under
// several names tells no figure from another.
import { groupBy } from 'es-toolkit';

import { rowsIn, spanStarting, type KeyList } from '../index/keyList';
import { ranksOf } from '../index/ranking';
import { GAP, type Lead } from './figureIndex';
import type { Keyed } from './namesakes';

/** Takes the title keys of those in one collection that have the code. */
export const isSharedCode = (titles: string[], mostNames = 1): boolean =>
  new Set(titles.filter(Boolean)).size > mostNames;

/** A collection's two indexes of figures. */
export type FigureLists = Record<Lead, KeyList> & { lastSeq: number };

/** With the gap that ends it. Empty where the row is not in the list. */
function leadOfRow(list: KeyList, row: number, lastSeq: number): string {
  const key = list.keys[ranksOf(list, lastSeq)[row]! - 1] as string | undefined;
  return key ? key.slice(0, key.indexOf(GAP) + 1) : '';
}

/** Of the first collection's rows, those whose code is shared in none of the collections. */
export function withoutSharedCodes(rows: number[], all: FigureLists[], mostNames = 1): number[] {
  const verdicts = new Map<string, boolean>();
  const isSharedIn = (code: string, { barcode, title, lastSeq }: FigureLists) => {
    const holders = rowsIn(barcode, spanStarting(barcode, code));
    const titleOf = (row: number) => leadOfRow(title, row, lastSeq);
    return holders.length > mostNames && isSharedCode(holders.map(titleOf), mostNames);
  };
  return rows.filter((row) => {
    const code = leadOfRow(all[0]!.barcode, row, all[0]!.lastSeq);
    if (!verdicts.has(code))
      verdicts.set(
        code,
        all.some((lists) => isSharedIn(code, lists)),
      );
    return !verdicts.get(code);
  });
}

/** For entries that are not indexed, a list for each collection or file. It takes such codes out of their keys. */
export function dropSharedCodes(...lists: Keyed[][]): void {
  const shared = new Set<string>();
  for (const entries of lists) {
    const coded = entries.filter(({ keys }) => keys.barcode);
    for (const [code, holders] of Object.entries(groupBy(coded, ({ keys }) => keys.barcode)))
      if (holders.length > 1 && isSharedCode(holders.map(({ keys }) => keys.title)))
        shared.add(code);
  }
  for (const { keys } of shared.size ? lists.flat() : [])
    if (shared.has(keys.barcode)) keys.barcode = '';
}
