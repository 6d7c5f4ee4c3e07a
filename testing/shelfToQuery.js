import { isNotNil, mapKeys, pickBy } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { loadTemplate } from '@/services/collections';
import { write } from '@/services/writing';

import { createShelf, launch, named, saveItems } from './catalog';
import { setClock } from './clock';

/** No result may depend on the order in which SQLite happens to scan, so it scans backwards. */
export async function launchWithShelf() {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  await withSql((sql) => sql.exec('PRAGMA reverse_unordered_selects = ON'));
  return createShelf();
}

export const saveNamed = (shelf, names) =>
  saveItems(
    shelf,
    names.map((Name) => ({ Name })),
  );

/** In one write, without the editor. Takes stored values by field name, and returns the ids. */
export async function storeItems(shelf, valuesOfEach) {
  const { fields } = await loadTemplate(shelf);
  const now = new Date().toISOString();
  const items = valuesOfEach.map((values, at) => ({
    id: `${shelf} ${at}`,
    collectionId: shelf,
    values: mapKeys(pickBy(values, isNotNil), (_, name) => named(fields, name).id),
    media: [],
    createdAt: now,
    updatedAt: now,
  }));
  await write(() => ({ items: items.map((after) => ({ after })) }));
  return items.map(({ id }) => id);
}
