// What the editor can tell from the items already stored.
import { sortBy } from 'es-toolkit';

import { fold } from '@/catalog/finding/folding';
import { derivedFromList, startsOf } from '@/catalog/index/keyList';
import { Sieve } from '@/catalog/index/sieve';
import type { FieldDef } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readLastSeq, readValues } from '@/db/items';
import { applyContains, readKeys } from '@/db/matches';
import { cleanText } from '@/utils/words';

const MOST_SUGGESTIONS = 6;
/** Rarer combinations of options cannot change which few are used most. */
const MOST_COMBINATIONS = 200;

/** For each distinct value one row that holds it and how many do, the most used value first. */
const rowsByUse = derivedFromList((list) => {
  const starts = startsOf(list);
  return list.sizes
    .map((_, at) => at)
    .sort((one, other) => list.sizes[other]! - list.sizes[one]!)
    .map((at) => ({ row: list.rows[starts[at]!]!, uses: list.sizes[at]! }));
});

/** The field's most used values that contain what has been typed. */
export function suggestValues(field: FieldDef, typed: string): Promise<string[]> {
  return withSql(async (sql) => {
    const sieve = new Sieve(await readLastSeq(sql), Infinity);
    if (typed.trim()) await applyContains(sql, field, typed, sieve);
    const rows: number[] = [];
    for (const { row } of rowsByUse(await readKeys(sql, field))) {
      if (sieve.awaits(row) && rows.push(row) === MOST_SUGGESTIONS) break;
    }
    const startsRight = (value: string) => Number(fold(value).startsWith(fold(typed.trim())));
    return (await readValues(sql, field, rows))
      .filter((value) => typeof value === 'string')
      .filter((value) => value !== cleanText(typed))
      .sort((one, other) => startsRight(other) - startsRight(one));
  });
}

/** The options that items have, the most used first. */
export function rankOptions(field: FieldDef): Promise<string[]> {
  return withSql(async (sql) => {
    const combinations = rowsByUse(await readKeys(sql, field)).slice(0, MOST_COMBINATIONS);
    const rows = combinations.map(({ row }) => row);
    const counts = new Map<string, number>();
    for (const [at, chosen = []] of (await readValues(sql, field, rows)).entries()) {
      for (const option of chosen as string[])
        counts.set(option, (counts.get(option) ?? 0) + combinations[at]!.uses);
    }
    return sortBy([...counts], [([, count]) => -count]).map(([option]) => option);
  });
}
