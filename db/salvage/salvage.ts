// Fills a new database with all that a damaged one still gives, and says what it did not.
import { sumBy } from 'es-toolkit';

import { RECOVERED_COLLECTION, RECOVERED_FIELD } from '@/catalog/backup/recovered';
import type { Job } from '@/utils/job';
import { counted } from '@/utils/words';

import type { Sql } from '../connection';
import { rebuildDerivedTables } from '../index/rebuild';
import { upgradeSchema } from '../migrations';
import { readAllTemplates } from '../templates';
import { copyReadableRows, countItemsByIndex } from './copyRows';
import { mendReferences } from './mendReferences';

type Count = (noun: string) => string;

/** By table. */
const LOSS_WORDS: Record<string, (count: Count) => string> = {
  items: (count) => count('item'),
  media: (count) => `${count('media file')}, now under Settings › Set aside`,
  collections: (count) => `The name of ${count('collection')}: see “${RECOVERED_COLLECTION}”`,
  fields: (count) =>
    `The name and settings of ${count('field')}. Any values are under “${RECOVERED_FIELD}”`,
  drafts: (count) => count('draft'),
  history: (count) => `${count('change')} in History`,
  views: (count) => `The sort, layout and saved views of ${count('collection')}`,
  settings: () => 'Some settings, such as the theme',
};

/** Null unless the damaged file can still count them. */
async function itemsLostByCollection(from: Sql, to: Sql): Promise<[string, number][] | null> {
  const [before, after] = [await countItemsByIndex(from), await countItemsByIndex(to)];
  if (!before || !after) return null;
  return (await readAllTemplates(to))
    .map(({ collection: { id, name } }): [string, number] => [
      name,
      (before[id] ?? 0) - (after[id] ?? 0),
    ])
    .filter(([, count]) => count > 0);
}

/** `to` is empty and in a transaction. Resolves with what was lost, in the collector's words. */
export async function salvage(from: Sql, to: Sql, job: Job): Promise<string[]> {
  const lost = await copyReadableRows(from, to);
  await upgradeSchema(to, await from.json<number>('PRAGMA user_version'));
  await mendReferences(to);
  await rebuildDerivedTables(to, job);

  const byCollection = await itemsLostByCollection(from, to);
  return Object.entries(LOSS_WORDS).flatMap(([table, words]) => {
    const rows = lost[table];
    if (rows === undefined) return [];
    if (table === 'items' && byCollection && sumBy(byCollection, ([, count]) => count) === rows)
      return byCollection.map(([name, count]) => `${counted(count, 'item')} of ${name}`);
    return words((noun) => (rows === null ? `an unknown number of ${noun}s` : counted(rows, noun)));
  });
}
