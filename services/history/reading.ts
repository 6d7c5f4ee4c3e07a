// An item's History, a collection's Recent changes, and value over time.
import type { HistoryEntry } from '@/catalog/history/entries';
import {
  ValueSums,
  localDays,
  pointsOf,
  valueSteps,
  type ValuePoint,
} from '@/catalog/history/valuePoints';
import { describeAction, namedEntry, type NamedEntry } from '@/catalog/history/wording';
import { titleOf } from '@/catalog/item/items';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef, Template } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import {
  hasHistory,
  readActionEntries,
  readActions,
  readItemEntries,
  readSteadyValues,
  readValueChanges,
  type NumberedEntry,
} from '@/db/historyQueries';
import { BATCH_SIZE, readItem, readValues, type Seqs, type StoredItem } from '@/db/items';
import { runQuery, type ItemQuery } from '@/db/query';
import { readAllTemplates, readTemplate } from '@/db/templates';
import { Refusal } from '@/utils/errors';
import { giveWay } from '@/utils/job';

import { ITEM_IS_GONE } from '../items';

export interface ItemHistory {
  item: StoredItem;
  title: string;
  /** Newest first. */
  entries: NamedEntry[];
}

export interface TitledEntry extends NamedEntry {
  seq: number;
  title: string;
}

export interface Action {
  summary: string;
  itemCount: number;
  /** One of its entries. */
  entry: TitledEntry;
}

/** The collection's own first. The others are needed only once an item has moved. */
async function templatesFor(sql: Sql, collectionId: string, entries: HistoryEntry[]) {
  const own = await readTemplate(sql, collectionId);
  const ids = new Set(own.fields.map(({ id }) => id));
  const namesOthers = ({ movedFrom, values }: HistoryEntry) =>
    movedFrom || Object.keys(values).some((id) => !ids.has(id));
  const all = entries.some(namesOthers) ? await readAllTemplates(sql) : [];
  const others = all.filter(({ collection }) => collection.id !== collectionId);
  return [own, ...others] as [Template, ...Template[]];
}

export function loadItemHistory(itemId: string): Promise<ItemHistory> {
  return withSql(async (sql) => {
    const item = await readItem(sql, itemId);
    if (!item) throw new Refusal(ITEM_IS_GONE);
    const entries = await readItemEntries(sql, item.seq);
    const templates = await templatesFor(sql, item.collectionId, entries);
    return {
      item,
      title: titleOf(item.values, templates[0]),
      entries: entries.map((entry) => namedEntry(entry, templates)),
    };
  });
}

async function titled(sql: Sql, collectionId: string, entries: NumberedEntry[]) {
  const templates = await templatesFor(sql, collectionId, entries);
  const field = fieldWithRole('title', templates[0].fields);
  const seqs = entries.map(({ seq }) => seq);
  const titles = field ? await readValues(sql, field, seqs) : [];
  return entries.map((entry, at): TitledEntry => ({
    ...namedEntry(entry, templates),
    seq: entry.seq,
    title: titleOf(field ? { [field.id]: titles[at] ?? '' } : {}, templates[0]),
  }));
}

/** Newest first. An action counts the items that are in the collection now. */
export function listActions(collectionId: string, most: number): Promise<Action[]> {
  return withSql(async (sql) => {
    const actions = await readActions(sql, collectionId, most);
    const entries = await titled(
      sql,
      collectionId,
      actions.map(([, entry]) => entry),
    );
    return entries.map((entry, at) => {
      const itemCount = actions[at]![0];
      return { summary: describeAction(entry, itemCount, entry.title), itemCount, entry };
    });
  });
}

export function listActionEntries(
  collectionId: string,
  at: number,
  most: number,
): Promise<TitledEntry[]> {
  return withSql(async (sql) =>
    titled(sql, collectionId, await readActionEntries(sql, collectionId, at, most)),
  );
}

/** For one copy. */
export async function loadItemValues(value: FieldDef, seq: number): Promise<ValuePoint[]> {
  const [changed] = await withSql((sql) => readValueChanges(sql, value, undefined, [seq]));
  return changed ? pointsOf(valueSteps(changed[0], changed[2], localDays())) : [];
}

/** Other queries and the screen get a turn between the parts. */
async function inTurns(seqs: Seqs, visit: (sql: Sql, some: Seqs) => Promise<void>): Promise<void> {
  for (let start = 0; start < seqs.length; start += BATCH_SIZE) {
    if (start) await giveWay();
    await withSql((sql) => visit(sql, seqs.slice(start, start + BATCH_SIZE)));
  }
}

/** What the query's items were worth together, each from the day it was added. None until one has two points. */
export async function loadTotalValues(query: ItemQuery): Promise<ValuePoint[]> {
  const { collection, fields } = query.template;
  const [value, quantity] = [fieldWithRole('value', fields), fieldWithRole('quantity', fields)];
  if (!value) return [];
  const seqs = await withSql(async (sql) =>
    (await hasHistory(sql, collection.id)) ? (await runQuery(sql, query)).seqs : [],
  );
  const [sums, dayOf] = [new ValueSums(value.decimals), localDays()];
  let hasMoved = false;
  await inTurns(seqs, async (sql, some) => {
    for (const [addedAt, copies, changes] of await readValueChanges(sql, value, quantity, some)) {
      const steps = valueSteps(addedAt, changes, dayOf);
      hasMoved ||= steps.length > 1;
      sums.add(steps, copies);
    }
  });
  if (!hasMoved) return [];
  await inTurns(seqs, async (sql, some) => {
    for (const [addedAt, worth] of await readSteadyValues(sql, value, quantity, some))
      sums.add([{ day: dayOf(addedAt), value: worth }], 1);
  });
  return sums.points;
}
