import { uniq } from 'es-toolkit';

import type { KeyList } from '@/catalog/index/keyList';
import { joinPages } from '@/catalog/index/pages';
import type { Join } from '@/catalog/index/wordMatching';

import type { Sql } from '../connection';
import { recall, remember } from './cache';
import { phraseId } from './tables';

const PAGES_BY_NAME = `
  SELECT '{' || group_concat(json_quote(wanted.value) || ':[' || coalesce((
    SELECT group_concat(body) FROM indexes JOIN indexPages ON indexId = indexes.id
    WHERE collectionId = ? AND name = wanted.value), '') || ']') || '}'
  FROM json_each(?) AS wanted`;

/** One list for each name, in one read. The lists are shared, and must not be changed. */
export async function readIndexes<N extends string[]>(
  sql: Sql,
  collectionId: string,
  names: [...N],
): Promise<{ [I in keyof N]: KeyList }> {
  const lists = new Map(names.map((name) => [name, recall<KeyList>(collectionId, name)]));
  const missing = uniq(names).filter((name) => !lists.get(name));
  if (missing.length) {
    const pages = await sql.json<Record<string, KeyList[]>>(PAGES_BY_NAME, [
      collectionId,
      JSON.stringify(missing),
    ]);
    for (const name of missing) {
      const list = joinPages(pages[name]!);
      lists.set(name, list);
      remember(collectionId, name, list, list.rows.length);
    }
  }
  return names.map((name) => lists.get(name)) as { [I in keyof N]: KeyList };
}

/** The rows whose phrase really has the words of its join side by side. */
export function readJoined(
  sql: Sql,
  collectionId: string,
  joins: (Join & { index: string })[],
): Promise<number[]> {
  // instr, unlike LIKE, has no wildcards to escape.
  return sql.json(
    `WITH asked AS MATERIALIZED (
       SELECT indexes.id AS indexId, value ->> 'needle' AS needle, value -> 'rows' AS candidates
       FROM json_each(?) CROSS JOIN indexes ON collectionId = ? AND name = value ->> 'index')
     SELECT json_group_array(candidate.value)
     FROM asked CROSS JOIN json_each(candidates) AS candidate
     CROSS JOIN phrases ON phrases.id = ${phraseId('indexId', 'candidate.value')}
     WHERE instr(text, needle)`,
    [JSON.stringify(joins), collectionId],
  );
}
