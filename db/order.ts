// A collection's full order and its groups, kept between keystrokes until the data or the sort changes.
import { displayValue, rulesOf } from '@/catalog/fields';
import { ARTICLES, NO_ARTICLE } from '@/catalog/folding';
import { bandsOf, emptiesLabel, type Group } from '@/catalog/groups';
import { orderIndex } from '@/catalog/index/entries';
import { derivedFromList, rekeyed, startsOf, type KeyList } from '@/catalog/index/keyList';
import { orderRows } from '@/catalog/index/ranking';
import { DATE_ADDED, sortLevels, type SortLevel } from '@/catalog/sorting';
import type { FieldDef, Template } from '@/catalog/types';
import type { Order } from '@/catalog/views';
import { deviceLocale } from '@/device/locale';

import type { Sql } from './connection';
import { LATEST_ORDER, recall, remember } from './index/cache';
import { readIndexes } from './index/read';
import { readLastSeq, readValues } from './items';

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

const withoutArticles = derivedFromList((list) =>
  rekeyed(list, ARTICLES, (key) =>
    key.endsWith(NO_ARTICLE) ? key : key.slice(key.indexOf(' ') + 1),
  ),
);

/** The keys that a field sorts by at this moment, which are the ones that its groups name. */
export function asSorted(
  list: KeyList,
  field: FieldDef | undefined,
  { ignoresArticles }: Order,
): KeyList {
  const { movingKeys, hasArticles } = field
    ? rulesOf(field)
    : ({} as Partial<ReturnType<typeof rulesOf>>);
  const now = Date.now();
  if (movingKeys) return rekeyed(list, [movingKeys.prefix], (key) => movingKeys.asOf(key, now));
  return hasArticles && ignoresArticles ? withoutArticles(list) : list;
}

const isYesOrNo = ({ field }: SortLevel) => Boolean(field && rulesOf(field).isYesOrNo);
const emptiesLead = (level: SortLevel) => isYesOrNo(level) && level.direction === 'asc';

/** From the lowest key up, and not yet placed. */
async function readValueGroups(
  sql: Sql,
  level: SortLevel,
  list: KeyList,
  isBroad: boolean,
): Promise<Group[]> {
  const [{ field }, starts, locale] = [level, startsOf(list), deviceLocale()];
  const bands = bandsOf(level, list, { locale, isBroad });
  const isByValue = field && bands.some(({ label }) => label === undefined);
  const values = isByValue
    ? await readValues(
        sql,
        field,
        bands.map(({ span }) => list.rows[starts[span[0]]!]!),
      )
    : [];
  return bands.map(({ span, label: named }, at) => {
    const label = named ?? displayValue(field!, values[at], locale);
    return {
      label,
      start: 0,
      count: starts[span[1]]! - starts[span[0]]!,
      isOneValue: named === undefined || isYesOrNo(level),
      isEmpties: false,
      filter: {
        kind: 'groups',
        groups: [{ label, from: list.keys[span[0]]!, to: list.keys[span[1] - 1]! }],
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
  const groups = await readValueGroups(sql, level, list, order.isBroad ?? false);
  if (level.direction === 'desc') groups.reverse();
  if (unset.count) groups.splice(emptiesLead(level) ? 0 : groups.length, 0, unset);
  let start = 0;
  for (const group of groups) {
    group.start = start;
    start += group.count;
  }
  return groups;
}

/** `alsoNeeded` names indexes to fetch in the same read. */
export async function readOrder(
  sql: Sql,
  { collection: { id }, fields }: Template,
  order: AskedOrder,
  alsoNeeded: string[] = [],
): Promise<Ordered> {
  const levels = sortLevels(fields, order.sort);
  const question = JSON.stringify([levels, order.isGrouped, order.isBroad, order.ignoresArticles]);
  const known = recall<Ordered & { question: string }>(id, LATEST_ORDER);
  if (known?.question === question) return known;

  const names = levels.map((level) => orderIndex(level.id));
  const [byAge, ...stored] = await readIndexes(sql, id, [
    orderIndex(DATE_ADDED),
    ...names,
    ...alsoNeeded,
  ]);
  const ranked = levels.map((level, at) => ({
    list: asSorted(stored[at]!, level.field, order),
    direction: level.direction,
    emptiesFirst: emptiesLead(level),
  }));
  const lastSeq = await readLastSeq(sql);
  const seqs = orderRows(byAge, ranked, lastSeq);
  const ordered = {
    seqs,
    lastSeq,
    groups: await readGroups(sql, levels[0], ranked[0]!.list, seqs.length, order),
  };
  const followsClock = levels.some(({ field }) => field && rulesOf(field).movingKeys);
  if (!followsClock) remember(id, LATEST_ORDER, { ...ordered, question }, seqs.length);
  return ordered;
}
