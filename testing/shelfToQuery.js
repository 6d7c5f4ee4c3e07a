import { withSql } from '@/db/connection';

import { createShelf, launch, saveItems } from './catalog';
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
