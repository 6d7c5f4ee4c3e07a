// A collection's full order and its groups, kept between keystrokes until the data or the sort changes.
import { displayValue, rulesOf } from '@/catalog/fields';
import { MEMBER_INDEX, orderIndex, sortIndex } from '@/catalog/index/entries';
import { rekeyed, startsOf, type KeyList } from '@/catalog/index/keyList';
import { orderBy, withEmptiesLast, type RankedLevel } from '@/catalog/index/ranking';
import { bandsOf, emptiesLabel, groupsOfBands, type Group } from '@/catalog/order/groups';
import { rulingField, sortLevels, type SortLevel } from '@/catalog/order/sorting';
import type { Order } from '@/catalog/order/views';
import type { FieldDef, Template } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';

import type { Sql } from './connection';
import { recall, remember } from './index/cache';
import {
  EXTENT,
  MEMBER_RUNS,
  listOf,
  readExtent,
  readIndex,
  readIndexRows,
  readMemberRuns,
  readParts,
  rowsOf,
  type Wanted,
} from './index/read';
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

const BYTES_PER_ROW = 16;

/** The keys that a field sorts by at this moment, which are the ones that its groups name. */
export async function readSortKeys(
  sql: Sql,
  field: FieldDef,
  { ignoresArticles }: { ignoresArticles?: boolean },
): Promise<KeyList> {
  const [{ collectionId }, index] = [field, sortIndex(field, ignoresArticles)];
  const list = await readIndex(sql, collectionId, index);
  const [rules, now] = [rulesOf(field), Date.now()];
  const { movingKeys } = rules;
  if (movingKeys) return rekeyed(list, movingKeys.prefix, (key) => movingKeys.asOf(key, now));
  const resorted = rules.resorting?.(field, deviceLocale());
  if (!resorted) return list;
  const place = { collectionId, index, part: `sorted among ${field.options.join('\n')}` };
  return (
    recall(place) ?? remember(place, rekeyed(list, '', resorted), list.rows.length * BYTES_PER_ROW)
  );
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
  { ignoresArticles, isBroad = false }: Pick<AskedOrder, 'ignoresArticles' | 'isBroad'>,
): Promise<Group[]> {
  const [{ field }, locale] = [level, deviceLocale()];
  const bands = bandsOf(rulingField(level), list, { locale, isBroad });
  const { grouping, spans } = bands;
  let shown: string[] = [];
  if (field && spans.some(([from]) => grouping.label?.(list.keys[from]!) === undefined)) {
    const firstRows = spans.map(([from]) => list.rows[startsOf(list)[from]!]!);
    const values = await readValues(sql, field, firstRows);
    shown = values.map((value) => displayValue(field, value, locale));
  }
  return groupsOfBands(bands, list, shown, ignoresArticles);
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
    hasValues: false,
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
  level.direction === 'asc' &&
  !emptiesLead(level) &&
  !followsClock(level) &&
  !level.field?.sortsAlphabetically;

/** All that the sort may read. Of a last level that is stored in order, its rows are enough. */
function partsFor(levels: SortLevel[], order: Order): Wanted[] {
  const lists = levels.map((level) => listOf(indexOf(level, order)));
  if (!isAsStored(levels.at(-1)!)) return [EXTENT, ...lists, rowsOf(MEMBER_INDEX)];
  if (levels.length > 1) lists.push(rowsOf(lists.pop()!.index));
  return [EXTENT, MEMBER_RUNS, ...lists];
}

/** Whole indexes follow a small write in the cache, so the sort after it then reads nothing. */
export async function readSortedIndexes(
  sql: Sql,
  { collection, fields }: Template,
  order: Order,
): Promise<void> {
  const lists = sortLevels(fields, order.sort).map((level) => listOf(indexOf(level, order)));
  await readParts(sql, collection.id, lists);
}

/** `alsoWanted` is read in the same trip. */
export async function readOrder(
  sql: Sql,
  { collection: { id }, fields }: Template,
  order: AskedOrder,
  alsoWanted: Wanted[] = [],
): Promise<Ordered> {
  const levels = sortLevels(fields, order.sort);
  const question = JSON.stringify([levels, order.isGrouped, order.isBroad, order.ignoresArticles]);
  const latest = { collectionId: id, part: 'latest order' };
  const known = recall<Ordered & { question: string }>(latest);
  const isKnown = known?.question === question;
  await readParts(sql, id, isKnown ? alsoWanted : [...partsFor(levels, order), ...alsoWanted]);
  if (isKnown) return known;

  const [total, lastSeq] = await readExtent(sql, id);
  const first = await readRanked(sql, id, levels[0], order);
  const isTieless = first.list.keys.length === total;
  // From the last level to the first, each keeping the order of its ties.
  const waiting = isTieless ? levels.slice(0, 1) : [...levels];
  const startsSorted = isAsStored(waiting.at(-1)!);
  const startIndex = startsSorted ? indexOf(waiting.pop()!, order) : MEMBER_INDEX;
  const start = isTieless ? first.list.rows : await readIndexRows(sql, id, startIndex);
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
  if (!levels.some(followsClock)) remember(latest, { ...ordered, question }, seqs.byteLength);
  return ordered;
}
