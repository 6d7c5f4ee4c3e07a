// New rows whose figure is in the collection before: a wish that is now owned, or one now sold.
import type { Job } from '@/utils/job';

import { keysOf, likenessReader, type FigureKeys } from '../finding/likeness';
import { sameFigureFinder } from '../finding/namesakes';
import { fieldWithRole } from '../template/roles';
import type { CollectionKind, FieldDef, Template, Values } from '../types';
import { inTurns } from './inTurns';
import type { ImportPlan, Target } from './plan';

export const KIND_BEFORE: Partial<Record<CollectionKind, CollectionKind>> = {
  owned: 'wishlist',
  sold: 'owned',
};

export interface Arrivals {
  from: Template;
  items: { row: number; seq: number; values: Values }[];
}

const copiesOf = (values: Values, fields: FieldDef[]) =>
  (values[fieldWithRole('quantity', fields)?.id ?? ''] as number | undefined) ?? 1;

/** An item that a row of `sourcePlan` still stands for stays, and so does one with copies left. */
export async function arrivalsIn(
  plan: ImportPlan<unknown>,
  { template: from, items: held }: Target,
  sourcePlan: ImportPlan<unknown> | undefined,
  job: Job,
): Promise<Arrivals | undefined> {
  const ownedRows = new Set(plan.owned.map(({ row }) => row));
  const added = plan.writes.filter(({ number }) => !ownedRows.has(number));
  if (!added.length) return undefined;
  const { owned = [], near = [] } = sourcePlan ?? {};
  const taken = new Set([...owned.map(({ values }) => values), ...near.map(({ item }) => item)]);
  const [readItem, readRow] = [likenessReader(from.fields), likenessReader(plan.fields)];
  const free: (Target['items'][number] & { keys: FigureKeys })[] = [];
  await inTurns(held, job, (item) => {
    if (!taken.has(item.values)) free.push({ ...item, keys: keysOf(readItem(item.values)) });
  });

  const sameAs = sameFigureFinder(free);
  const items: Arrivals['items'] = [];
  await inTurns(free.length ? added : [], job, ({ number, values }) => {
    const item = sameAs(keysOf(readRow(values))).find(
      (one) =>
        !taken.has(one.values) &&
        copiesOf(one.values, from.fields) <= copiesOf(values, plan.fields),
    );
    if (!item) return;
    taken.add(item.values);
    items.push({ row: number, seq: item.seq, values: item.values });
  });
  return items.length ? { from, items } : undefined;
}
