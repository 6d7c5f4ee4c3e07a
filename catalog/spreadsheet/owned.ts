// Pairs rows with the items that they stand for. An item answers for one row only, so a second
// copy in the file is a second item, and a file that was imported before pairs off whole.
import { isEqual, sortBy, sumBy } from 'es-toolkit';

import type { Job } from '@/utils/job';

import { rulesOf } from '../fields';
import { holdsFiles } from '../fields/traits';
import { noteLine } from '../item/keptInNotes';
import { isSameFigure, likenessOf, squashed, type Likeness } from '../finding/likeness';
import type { FieldDef, Values } from '../types';
import type { ColumnPlan } from './columns';
import { inTurns } from './inTurns';
import { namesCodes, namesLooks, namesVariants } from './meanings';

/** Among namesakes, how far up and down the list a row looks for its item. */
const REACH = 20;
const NO_VARIANT = /^(?:|no|none|na|common|standard|regular|normal|shared)$/;

interface Entry {
  at: number;
  values: Values;
  isPaired?: boolean;
  likeness?: Likeness;
}

type Filled = ColumnPlan & { field: FieldDef };

/** What the column gave an item, be it in the field or in the notes. */
function markOf({ column, field }: Filled, values: Values, notes: FieldDef | undefined): string {
  const value = values[field.id];
  if (value !== undefined) return squashed(rulesOf(field).exportText(value, field, String));
  const start = noteLine(column.name, '');
  const lines = ((notes && (values[notes.id] as string | undefined)) ?? '').split('\n');
  return squashed(lines.find((line) => line.startsWith(start))?.slice(start.length) ?? '');
}

/** Tells apart a chase, an exclusive or another barcode under one name and number. */
function variantTest(plans: Filled[], notes: FieldDef | undefined) {
  const tests = plans.flatMap((plan) => {
    const { name, role } = plan.field;
    const isVariant = namesVariants(name);
    if (!isVariant && role !== 'boxNumber' && !namesCodes(name) && !namesLooks(name)) return [];
    return (one: Values, other: Values) => {
      const marks = [one, other].map((values) => markOf(plan, values, notes));
      if (marks[0] === marks[1]) return false;
      return isVariant ? !marks.every((mark) => NO_VARIANT.test(mark)) : marks.every(Boolean);
    };
  });
  return (one: Values, other: Values) => tests.some((differs) => differs(one, other));
}

async function groupsOf(entries: Entry[], keyOf: (entry: Entry) => string, job: Job) {
  const groups = new Map<string, Entry[]>();
  await inTurns(entries, job, (entry) => {
    const key = entry.isPaired ? '' : keyOf(entry);
    if (key) void (groups.get(key)?.push(entry) ?? groups.set(key, [entry]));
  });
  return groups;
}

/** From the index of each row that is already owned to the index of its item. */
export async function pairWithOwned(
  rowValues: Values[],
  itemValues: Values[],
  { plans, fields, notes }: { plans: ColumnPlan[]; fields: FieldDef[]; notes?: FieldDef },
  job: Job,
): Promise<Map<number, number>> {
  const paired = new Map<number, number>();
  const [rows = [], items = []] = [rowValues, itemValues].map((list) =>
    list.map((values, at): Entry => ({ at, values })),
  );
  const pair = (row: Entry, item: Entry | undefined) => {
    if (!item || row.isPaired || item.isPaired) return;
    row.isPaired = item.isPaired = true;
    paired.set(row.at, item.at);
  };
  const pairBy = async (
    keyOf: (entry: Entry) => string,
    pairGroup: (rows: Entry[], items: Entry[]) => void,
  ) => {
    if (paired.size === Math.min(rows.length, items.length)) return;
    const itemGroups = await groupsOf(items, keyOf, job);
    await inTurns(await groupsOf(rows, keyOf, job), job, ([key, group]) =>
      pairGroup(group, itemGroups.get(key) ?? []),
    );
  };

  const filled = plans.filter((plan): plan is Filled => !!plan.field && !holdsFiles(plan.field));
  const ids = [...filled.map(({ field }) => field.id), ...(notes ? [notes.id] : [])];
  await pairBy(
    ({ values }) => JSON.stringify(ids.map((id) => values[id])),
    (alike, held) => alike.forEach((row, at) => pair(row, held[at])),
  );

  const areVariants = variantTest(filled, notes);
  const likeness = (entry: Entry) => (entry.likeness ??= likenessOf(entry.values, fields));
  const pairClosest = (namesakes: Entry[], held: Entry[]) => {
    const candidates = namesakes.flatMap((row, at) =>
      held
        .slice(Math.max(0, at - REACH), at + REACH)
        .filter((item) => isSameFigure(likeness(row), likeness(item)))
        .filter((item) => !areVariants(row.values, item.values))
        .map((item) => {
          const differences = sumBy(ids, (id) => Number(!isEqual(row.values[id], item.values[id])));
          return { row, item, differences };
        }),
    );
    for (const { row, item } of sortBy(candidates, ['differences'])) pair(row, item);
  };
  // The whole title must agree: Batman (Chase) is not Batman, though the editor would point it out.
  for (const parts of [['title', 'series', 'number'], ['title']] as const) {
    const keyOf = (entry: Entry) =>
      likeness(entry).title && parts.map((part) => squashed(likeness(entry)[part])).join('\n');
    await pairBy(keyOf, pairClosest);
  }
  return paired;
}
