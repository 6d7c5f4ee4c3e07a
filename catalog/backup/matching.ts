// Finds which of a backup's collections, fields and items are on this device already.
// Ids tell. A collection that was restored under new ones is told by when things were created.
import { groupBy } from 'es-toolkit';

import { sameName } from '../template/naming';
import type { FieldDef, Item, ItemRecord, Role, Template, Values } from '../types';
import type { BackedUpCollection } from './format';

/** What a row shows to tell figures apart. */
export const NAMING_ROLES: (Role | null)[] = ['title', 'series', 'boxNumber', 'boxCode', 'variant'];

export interface Comparison {
  shelf: BackedUpCollection;
  /** The same collection on this device. */
  here: Template | undefined;
  /** Its items that are in no collection here. */
  missing: ItemRecord[];
}

export const isAllNew = ({ shelf, here, missing }: Comparison): boolean =>
  !here && missing.length === shelf.items.length;

/** For each shelf, in order. None is given twice. */
export function collectionsHere(
  shelves: Template[],
  templates: Template[],
): (Template | undefined)[] {
  const free = new Set(templates);
  const found: (Template | undefined)[] = shelves.map(() => undefined);
  const tests: ((a: Template['collection'], b: Template['collection']) => boolean)[] = [
    (a, b) => a.id === b.id,
    (a, b) => a.createdAt === b.createdAt && a.name === b.name,
    (a, b) => a.createdAt === b.createdAt,
  ];
  for (const isSame of tests) {
    for (const [at, { collection }] of shelves.entries()) {
      found[at] ??= [...free].find((template) => isSame(template.collection, collection));
      free.delete(found[at]!);
    }
  }
  return found;
}

/** By the id of each of the backup's fields that still has a place. */
export function fieldsHere(shelf: Template, here: Template): Map<string, FieldDef> {
  const hasNewIds = shelf.collection.id !== here.collection.id;
  const isSameLayout = hasNewIds && shelf.fields.length === here.fields.length;
  const tests: ((a: FieldDef, b: FieldDef) => boolean)[] = [
    (a, b) => a.id === b.id,
    (a, b) => a.type === b.type && sameName(a.name, b.name),
    (a, b) => a.type === b.type && hasNewIds && a.role !== null && a.role === b.role,
    (a, b) => a.type === b.type && isSameLayout && a.order === b.order,
  ];
  const found = new Map<string, FieldDef>();
  const free = new Set(here.fields);
  for (const isSame of tests) {
    for (const field of shelf.fields.filter(({ id }) => !found.has(id))) {
      const match = [...free].find((candidate) => isSame(candidate, field));
      if (match && free.delete(match)) found.set(field.id, match);
    }
  }
  return found;
}

export function labelOf(values: Values, fields: FieldDef[]): string {
  return JSON.stringify(
    NAMING_ROLES.map((role) =>
      fields.flatMap((field) => (field.role === role && values[field.id]) || []),
    ),
  );
}

export type Labelled = Pick<Item, 'createdAt' | 'updatedAt'> & { label: string };

/**
 * Those of the items that none of `others` can be. An import gives many items one date, so among
 * those the labels decide. What is left over was edited since, if as many are left on both sides.
 */
export function withoutTwins<T extends Labelled>(items: T[], others: Labelled[]): T[] {
  const keys = [
    (one: Labelled) => one.createdAt + one.updatedAt + one.label,
    (one: Labelled) => one.createdAt + one.label,
  ];
  for (const keyOf of keys) {
    const twins = groupBy(others, keyOf);
    items = items.filter((item) => !twins[keyOf(item)]?.pop());
    others = Object.values(twins).flat();
  }
  const [ours, theirs] = [items, others].map((some) => groupBy(some, ({ createdAt }) => createdAt));
  return items.filter(
    ({ createdAt }) => ours![createdAt]!.length > (theirs![createdAt]?.length ?? 0),
  );
}
