// A collection's full order and its groups, kept between keystrokes until the data or the sort changes.
import { displayValue, rulesOf } from '@/catalog/fields';
import { bandsOf, emptiesLabel, type Group } from '@/catalog/order/groups';
import { MEMBER_INDEX, orderIndex, sortIndex } from '@/catalog/index/entries';
import { rekeyed, startsOf, type KeyList } from '@/catalog/index/keyList';
import { orderBy, withEmptiesLast, type RankedLevel } from '@/catalog/index/ranking';
import { sortLevels, type SortLevel } from '@/catalog/order/sorting';
import type { FieldDef, Template } from '@/catalog/types';
import type { Order } from '@/catalog/order/views';
import { deviceLocale } from '@/device/system/locale';

import type { Sql } from './connection';
import { LATEST_ORDER, recall, remember } from './index/cache';
import { readExtent, readIndex, readIndexRows, readMemberRuns } from './index/read';
import { readValues } from './items';

export interface AskedOrder extends Order {
  /** Asks for the widest groups, such as years for dates. */
  isBroad?: boolean;
}

export interface Ordered {
  seqs: Int32Array;
  lastSeq: number;
  /** They cover `seqs` in order. With groups off there is at most the one of the empties. */
  groups: Group[];
}

/** The keys that a field sorts by at this moment, which are the ones that its groups name. */
export async function readSortKeys(
  sql: Sql,
  field: FieldDef,
  { ignoresArticles }: { ignoresArticles?: boolean },
): Promise<KeyList> {
  const list = await readIndex(sql, field.collectionId, sortIndex(field, ignoresArticles));
  const [{ movingKeys }, now] = [rulesOf(field), Date.now()];
  return movingKeys ? rekeyed(list, movingKeys.prefix, (key) => movingKeys.asOf(key, now)) : list;
}

const indexOf = ({ id, field }: SortLevel, { ignoresArticles }: Order) =>
  field ? sortIndex(field, ignoresArticles) : orderIndex(id);
const followsClock = ({ field }: SortLevel) => Boolean(field && rulesOf(field).movingKeys);
const isYesOrNo = ({ field }: SortLevel) => Boolean(field && rulesOf(field).isYesOrNo);
const emptiesLead = (level: SortLevel) => isYesOrNo(level) && level.direction === 'asc';

/** From the lowest key up, and not yet placed. */
async function readValueGroups(
  sql: Sql,
  level: SortLevel,
  list: KeyList,
  order: AskedOrder,
): Promise<Group[]> {
  const { field } = level;
  const { keys, rows } = list;
  const { ignoresArticles, isBroad = false } = order;
  const [starts, locale, isTick] = [startsOf(list), deviceLocale(), isYesOrNo(level)];
  const { edges, labels } = bandsOf(level, list, { locale, isBroad });
  const isByValue = field && labels.includes(undefined);
  const values = isByValue
    ? await readValues(
        sql,
        field,
        labels.map((_, at) => rows[starts[edges[at]!]!]!),
      )
    : [];
  return labels.map((named, at) => {
    const from = edges[at]!;
    const below = edges[at + 1]!;
    const label = named ?? displayValue(field!, values[at], locale);
    return {
      label,
      start: 0,
      count: starts[below]! - starts[from]!,
      isOneValue: named === undefined || isTick,
      isEmpties: false,
      filter: {
        kind: 'groups',
        groups: [{ label, from: keys[from]!, to: keys[below - 1]! }],
        ignoresArticles,
      },
    };
  });
}

export async function readGroups(
  sql: Sql,
  level: SortLevel,
  list: KeyList,
  total: number,
  order: AskedOrder,
): Promise<Group[]> {
  const holders = list.rows.length;
  const unset: Group = {
    label: emptiesLabel(level),
    start: holders,
    count: total - holders,
    isOneValue: true,
    isEmpties: !isYesOrNo(level),
    filter: isYesOrNo(level)
      ? { kind: 'checkbox', ticked: false }
      : { kind: 'presence', hasValue: false },
  };
  if (!order.isGrouped) return unset.isEmpties && unset.count ? [unset] : [];
  const groups = await readValueGroups(sql, level, list, order);
  if (level.direction === 'desc') groups.reverse();
  if (unset.count) groups.splice(emptiesLead(level) ? 0 : groups.length, 0, unset);
  let start = 0;
  for (const group of groups) {
    group.start = start;
    start += group.count;
  }
  return groups;
}

async function readRanked(
  sql: Sql,
  collectionId: string,
  level: SortLevel,
  order: Order,
): Promise<RankedLevel> {
  const list = await (level.field
    ? readSortKeys(sql, level.field, order)
    : readIndex(sql, collectionId, indexOf(level, order)));
  return { list, direction: level.direction, emptiesFirst: emptiesLead(level) };
}

/** Its stored rows are already in its order. */
const isAsStored = (level: SortLevel) =>
  level.direction === 'asc' && !emptiesLead(level) && !followsClock(level);

export async function readOrder(
  sql: Sql,
  { collection: { id }, fields }: Template,
  order: AskedOrder,
): Promise<Ordered> {
  const levels = sortLevels(fields, order.sort);
  const question = JSON.stringify([levels, order.isGrouped, order.isBroad, order.ignoresArticles]);
  const known = recall<Ordered & { question: string }>(id, LATEST_ORDER);
  if (known?.question === question) return known;

  const [total, lastSeq] = await readExtent(sql, id);
  const first = await readRanked(sql, id, levels[0], order);
  // From the last level to the first, each keeping the order of its ties.
  const waiting = first.list.keys.length === total ? levels.slice(0, 1) : [...levels];
  const startsSorted = isAsStored(waiting[waiting.length - 1]!);
  const start = await readIndexRows(
    sql,
    id,
    startsSorted ? indexOf(waiting.pop()!, order) : MEMBER_INDEX,
  );
  let seqs: Int32Array =
    start.length === total
      ? new Int32Array(start)
      : withEmptiesLast(start, await readMemberRuns(sql, id), total, lastSeq);
  for (const level of waiting.reverse()) {
    seqs = orderBy(
      seqs,
      level === levels[0] ? first : await readRanked(sql, id, level, order),
      lastSeq,
    );
  }
  const ordered = {
    seqs,
    lastSeq,
    groups: await readGroups(sql, levels[0], first.list, total, order),
  };
  if (!levels.some(followsClock)) remember(id, LATEST_ORDER, { ...ordered, question }, total);
  return ordered;
}
