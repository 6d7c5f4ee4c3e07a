// A collection's full order, kept between keystrokes until the data or the sort changes.
import { rulesOf } from '@/catalog/fields';
import { orderIndex } from '@/catalog/indexing';
import { hasTies, orderBy, toRanking, type Ranking } from '@/catalog/ranking';
import { sortLevels, type SortLevel } from '@/catalog/sorting';
import type { Template } from '@/catalog/types';

import type { Sql } from './connection';
import { INDEX_ID, indexRevision } from './indexes';
import { readSeqs } from './items';
import { readKeys } from './matches';

export interface Order {
  seqs: Int32Array;
  lastSeq: number;
  /** Of the first key: it tells which rows are empty. */
  ranking: Ranking;
}

let cached: { signature: string; order: Order } | undefined;

/** The table is stored in key order and has no other index, so its rows arrive sorted. */
function readRuns(sql: Sql, collectionId: string, level: SortLevel): Promise<number[]> {
  return sql.json(
    `SELECT coalesce('[0' || group_concat(seqs, ',0') || ']', '[]')
     FROM sortKeys WHERE indexId = ${INDEX_ID}`,
    [collectionId, orderIndex(level.id)],
  );
}

/** Null unless some value changes with the clock, as a running stopwatch does. */
async function readRunsAsOfNow(sql: Sql, { field }: SortLevel): Promise<number[] | null> {
  const keyAsOf = field && rulesOf(field).keyAsOf;
  if (!keyAsOf) return null;
  const isRunning = await sql.json<number>(
    `SELECT EXISTS (SELECT 1 FROM sortKeys WHERE indexId = ${INDEX_ID} AND key >= '')`,
    [field.collectionId, orderIndex(field.id)],
  );
  if (!isRunning) return null;
  const now = Date.now();
  return (await readKeys(sql, field))
    .map(([key, ...seqs]) => ({ at: typeof key === 'string' ? keyAsOf(key, now) : key, seqs }))
    .sort((one, other) => one.at - other.at)
    .flatMap(({ at, seqs }, index, all) => (all[index - 1]?.at === at ? seqs : [0, ...seqs]));
}

export async function readOrder(sql: Sql, template: Template): Promise<Order> {
  const collectionId = template.collection.id;
  const [first, second] = sortLevels(template);
  const signature = [
    indexRevision(),
    collectionId,
    first.id,
    first.direction,
    second?.id,
    second?.direction,
  ].join();
  if (cached?.signature === signature) return cached.order;

  const oldestFirst = await readSeqs(sql, collectionId);
  const lastSeq = oldestFirst[oldestFirst.length - 1] ?? 0;
  let followsClock = false;
  const rank = async (level: SortLevel) => {
    const timed = await readRunsAsOfNow(sql, level);
    followsClock ||= timed !== null;
    const runs = timed ?? (await readRuns(sql, collectionId, level));
    return toRanking(runs, lastSeq, level.field && rulesOf(level.field).unsetIsLowest);
  };

  const ranking = await rank(first);
  const tiesBroken =
    second && hasTies(ranking, oldestFirst.length)
      ? orderBy(oldestFirst, await rank(second), second.direction)
      : oldestFirst;
  const order = { seqs: orderBy(tiesBroken, ranking, first.direction), lastSeq, ranking };
  cached = followsClock ? undefined : { signature, order };
  return order;
}
