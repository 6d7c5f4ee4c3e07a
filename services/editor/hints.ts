// What the editor can tell from the items already stored.
import { uniq } from 'es-toolkit';

import { fold } from '@/catalog/finding/folding';
import { derivedFromList, rowsIn, startsOf } from '@/catalog/index/keyList';
import { Sieve } from '@/catalog/index/sieve';
import {
  isSameFigure,
  likenessOf,
  squashKeys,
  squashed,
  type Likeness,
} from '@/catalog/finding/likeness';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef, Template } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readLastSeq, readRows, readValues, type ItemRow } from '@/db/items';
import { applyContains, readKeys, readNumbered } from '@/db/matches';
import { readSortKeys } from '@/db/order';
import { cleanText } from '@/utils/words';

const MOST_SUGGESTIONS = 6;
const MOST_COMPARED = 500;

/** For each distinct value one row that holds it, the most used value first. */
const rowsByUse = derivedFromList((list) => {
  const starts = startsOf(list);
  return list.sizes
    .map((_, at) => at)
    .sort((one, other) => list.sizes[other]! - list.sizes[one]!)
    .map((at) => list.rows[starts[at]!]!);
});

/** The field's most used values that contain what has been typed. */
export function suggestValues(field: FieldDef, typed: string): Promise<string[]> {
  return withSql(async (sql) => {
    const sieve = new Sieve(await readLastSeq(sql), Infinity);
    if (typed.trim()) await applyContains(sql, field, typed, sieve);
    const rows: number[] = [];
    for (const row of rowsByUse(await readKeys(sql, field))) {
      if (sieve.awaits(row) && rows.push(row) === MOST_SUGGESTIONS) break;
    }
    const startsRight = (value: string) => Number(fold(value).startsWith(fold(typed.trim())));
    return (await readValues(sql, field, rows))
      .filter((value) => typeof value === 'string')
      .filter((value) => value !== cleanText(typed))
      .sort((one, other) => startsRight(other) - startsRight(one));
  });
}

export interface SameFigure {
  template: Template;
  item: ItemRow;
}

const squashedKeys = derivedFromList(({ keys }) => squashKeys(keys.join('\n')).split('\n'));

async function readNamesakes(sql: Sql, titleField: FieldDef, title: string): Promise<number[]> {
  const list = await readSortKeys(sql, titleField, { ignoresArticles: true });
  const [keys, wanted] = [squashedKeys(list), squashed(title)];
  let rows: number[] = [];
  for (let at = keys.indexOf(wanted); at >= 0; at = keys.indexOf(wanted, at + 1)) {
    rows = rows.concat(rowsIn(list, [at, at + 1]));
  }
  return rows;
}

/** The other items that are the same figure, in the order of the collections given. */
export function findSameFigures(
  templates: Template[],
  likeness: Likeness,
  itemId: string,
): Promise<SameFigure[]> {
  return withSql(async (sql) => {
    let candidates: number[] = [];
    for (const { fields } of squashed(likeness.title) ? templates : []) {
      const titleField = fieldWithRole('title', fields);
      if (!titleField) continue;
      const numbered = likeness.number ? await readNumbered(sql, fields, likeness.number) : [];
      const seqs = uniq(numbered.concat(await readNamesakes(sql, titleField, likeness.title)));
      candidates = candidates.concat(seqs.slice(0, MOST_COMPARED));
    }
    return (candidates.length ? await readRows(sql, candidates) : []).flatMap((item) => {
      const template = templates.find(({ collection }) => collection.id === item?.collectionId);
      const isOwned =
        item &&
        template &&
        item.id !== itemId &&
        isSameFigure(likeness, likenessOf(item.values, template.fields));
      return isOwned ? [{ template, item }] : [];
    });
  });
}
