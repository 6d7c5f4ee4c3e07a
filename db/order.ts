// A collection's full order, kept between keystrokes until the data or the sort changes.
import { rulesOf } from '@/catalog/fields';
import { orderIndex } from '@/catalog/indexing';
import { hasTies, orderBy, toRanking, type Ranking } from '@/catalog/ranking';
import { sortLevels, type SortLevel } from '@/catalog/sorting';
import type { Template } from '@/catalog/types';
import type { SortChoice } from '@/catalog/views';

import type { Sql } from './connection';
import { INDEX_ID, indexRevision } from './indexes';

import { readKeys, readMembers } from './matches';

export interface Order {
  seqs: Int32Array;
  lastSeq: number;
  /** Of the first key: it tells which rows are empty. */
  ranking: Ranking;
}

interface Kept {
  /** Names the collection and the state of its items. */
  source: string;
  oldestFirst: number[];
  /** By sortable id. The next sort often shares one: a flipped direction, or the tie-breaker. */
  rankings: Map<string, Ranking>;
  /** Null when the order changes with the clock. */
  sort: string | null;
  order: Order;
}

let kept: Kept | undefined;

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

export async function readOrder(
  sql: Sql,
  template: Template,
  chosen: SortChoice[],
): Promise<Order> {
  const collectionId = template.collection.id;
  const [first, second] = sortLevels(template.fields, chosen);
  const source = [indexRevision(), collectionId].join();
  const sort = [first.id, first.direction, second?.id, second?.direction].join();
  const known = kept?.source === source ? kept : undefined;
  if (known?.sort === sort) return known.order;

  const oldestFirst = known?.oldestFirst ?? (await readMembers(sql, collectionId));
  const lastSeq = oldestFirst[oldestFirst.length - 1] ?? 0;
  const rankings = new Map<string, Ranking>();
  let followsClock = false;
  const rank = async (level: SortLevel) => {
    const rankingOf = (runs: number[]) =>
      toRanking(runs, lastSeq, level.field && rulesOf(level.field).isYesOrNo);
    const timed = await readRunsAsOfNow(sql, level);
    if (timed) {
      followsClock = true;
      return rankingOf(timed);
    }
    const ranking =
      known?.rankings.get(level.id) ?? rankingOf(await readRuns(sql, collectionId, level));
    rankings.set(level.id, ranking);
    return ranking;
  };

  const ranking = await rank(first);
  const tiesBroken =
    second && hasTies(ranking, oldestFirst.length)
      ? orderBy(oldestFirst, await rank(second), second.direction)
      : oldestFirst;
  const order = { seqs: orderBy(tiesBroken, ranking, first.direction), lastSeq, ranking };
  kept = { source, oldestFirst, rankings, sort: followsClock ? null : sort, order };
  return order;
}
