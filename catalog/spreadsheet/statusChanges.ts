// New rows whose figure is in a collection of another kind. Either the sheet is ahead of the app,
// and the item can follow its row, or the figure was bought or sold in the app since.
import type { Job } from '@/utils/job';

import { keysOf, likenessReader, type FigureKeys } from '../finding/likeness';
import { sameFigureFinder } from '../finding/namesakes';
import { dropSharedCodes } from '../finding/sharedCodes';
import { copiesOf } from '../shopping/deals';
import type { CollectionKind, FieldDef, Template, Values } from '../types';
import { inTurns } from './inTurns';
import type { ImportPlan, PlanChoices, Target } from './plan';

export const KIND_BEFORE: Partial<Record<CollectionKind, CollectionKind>> = {
  owned: 'wishlist',
  sold: 'owned',
};

export const KINDS_AFTER: Partial<Record<CollectionKind, CollectionKind[]>> = {
  wishlist: ['owned', 'sold'],
  owned: ['sold'],
};

export interface StatusChange {
  row: number;
  seq: number;
  /** The item's. */
  values: Values;
  /** How many of its copies the row takes. */
  copies: number;
  /** How many stay after this row. A later row may take them. */
  left: number;
}

export interface StatusChanges {
  from: Template;
  changes: StatusChange[];
}

type Plan = ImportPlan<unknown>;

/** The values of the items that rows already stand for. */
export const pairedItems = (plans: Plan[]): Set<Values> =>
  new Set(
    plans.flatMap(({ owned, near }) => [
      ...owned.map(({ values }) => values),
      ...near.map(({ item }) => item),
    ]),
  );

async function withKeys<T extends { values: Values }>(entries: T[], fields: FieldDef[], job: Job) {
  const read = likenessReader(fields);
  const keyed: (T & { keys: FigureKeys })[] = [];
  await inTurns(entries, job, (one) => void keyed.push({ ...one, keys: keysOf(read(one.values)) }));
  return keyed;
}

/** Visits each new row with the items of `other` that are its figure and are not `taken`. */
async function visitSameFigures(
  plan: Plan,
  other: Target,
  taken: Set<Values>,
  job: Job,
  visit: (write: Plan['writes'][number], items: Target['items']) => void,
) {
  const ownedRows = new Set(plan.owned.map(({ row }) => row));
  const added = plan.writes.filter(({ number }) => !ownedRows.has(number));
  if (!added.length || !other.items.length) return;
  const items = await withKeys(other.items, other.template.fields, job);
  const rows = await withKeys(added, plan.fields, job);
  dropSharedCodes(items, rows);
  const sameAs = sameFigureFinder(items);
  await inTurns(rows, job, (row) => {
    const free = sameAs(row.keys).filter(({ values }) => !taken.has(values));
    if (free.length) visit(row, free);
  });
}

/** A row whose figure is in `later` becomes a near match, since it may also be another copy. */
export async function withLaterMatches<P extends Plan>(
  plan: P,
  later: Target,
  taken: Set<Values>,
  { isSame }: Pick<PlanChoices<unknown>, 'isSame'>,
  job: Job,
): Promise<P> {
  const near = [...plan.near];
  const asked = new Set(near.map(({ row }) => row));
  const heldBack = new Set<number>();
  await visitSameFigures(plan, later, taken, job, ({ number: row, values }, [item]) => {
    if (asked.has(row)) return;
    taken.add(item!.values);
    near.push({ row, values, item: item!.values, elsewhere: later.template });
    if (isSame[row] !== false) heldBack.add(row);
  });
  const writes = plan.writes.filter(({ number }) => !heldBack.has(number));
  return { ...plan, near, writes, newCount: plan.newCount - heldBack.size };
}

/** The items of `earlier` that can follow their rows. */
export async function findStatusChanges(
  plan: Plan,
  earlier: Target,
  taken: Set<Values>,
  job: Job,
): Promise<StatusChanges | undefined> {
  const from = earlier.template;
  const changes: StatusChange[] = [];
  const leftBySeq = new Map<number, number>();
  await visitSameFigures(plan, earlier, taken, job, ({ number: row, values }, items) => {
    const wanted = copiesOf(values, plan.fields);
    const candidates = items.map(({ seq, values: own }) => ({
      seq,
      values: own,
      held: leftBySeq.get(seq) ?? copiesOf(own, from.fields),
    }));
    const { held, ...item } = candidates.find((one) => one.held === wanted) ?? candidates[0]!;
    // A quantity of 0 beside Sold says that none is left.
    const copies = Math.min(wanted || held, held);
    leftBySeq.set(item.seq, held - copies);
    if (copies === held) taken.add(item.values);
    changes.push({ row, ...item, copies, left: held - copies });
  });
  return changes.length ? { from, changes } : undefined;
}

/** The numbers of the rows whose items come from another collection, once that is agreed. */
export function movedRows({
  parts,
  choices,
}: {
  parts: { statusChanges?: StatusChanges }[];
  choices: { moves?: boolean };
}): Set<number> {
  const changes = parts.flatMap(({ statusChanges }) => statusChanges?.changes ?? []);
  return new Set(choices.moves ? changes.map(({ row }) => row) : []);
}
