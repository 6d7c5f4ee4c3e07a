// Holds a backup against the catalogue, to see what of it is missing.
import type { BackedUpCollection } from '@/catalog/backup/format';
import {
  collectionsHere,
  labelOf,
  withoutTwins,
  type Comparison,
  type Labelled,
} from '@/catalog/backup/matching';
import type { Template } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { readItemIdentities, type ItemIdentity } from '@/db/identities';
import { visitRecords } from '@/db/items';
import { readAllTemplates } from '@/db/templates';
import type { Job } from '@/utils/job';

async function labelled(sql: Sql, items: ItemIdentity[], templates: Template[], job: Job) {
  const fieldsOf = new Map(templates.map(({ collection, fields }) => [collection.id, fields]));
  const found: Labelled[] = [];
  await visitRecords(
    sql,
    items.map(([, seq]) => seq),
    { signal: job.signal },
    (records) => {
      for (const { createdAt, updatedAt, values, collectionId } of records)
        found.push({ createdAt, updatedAt, label: labelOf(values, fieldsOf.get(collectionId)!) });
    },
  );
  return found;
}

export async function compareWithCatalog(
  sql: Sql,
  shelves: BackedUpCollection[],
  job: Job,
): Promise<Comparison[]> {
  const templates = await readAllTemplates(sql);
  const itemsHere = await readItemIdentities(sql);
  const idsHere = new Set(itemsHere.map(([id]) => id));
  const backedUpIds = new Set(shelves.flatMap(({ items }) => items.map(({ id }) => id)));
  const strangers = itemsHere.filter(([id]) => !backedUpIds.has(id));
  const comparisons: Comparison[] = [];
  for (const [at, here] of collectionsHere(shelves, templates).entries()) {
    const shelf = shelves[at]!;
    let missing = shelf.items.filter(({ id }) => !idsHere.has(id));
    if (here && here.collection.id !== shelf.collection.id) {
      // An item may have moved to any collection. What is in another copy of this one does not count.
      const copies = templates
        .filter(
          (other) => other !== here && other.collection.createdAt === shelf.collection.createdAt,
        )
        .map(({ collection }) => collection.id);
      const dates = new Set(missing.map(({ createdAt }) => createdAt));
      const likely = strangers.filter(
        ([, , owner, createdAt]) => dates.has(createdAt) && !copies.includes(owner),
      );
      missing = withoutTwins(
        missing.map((item) => ({ ...item, item, label: labelOf(item.values, shelf.fields) })),
        await labelled(sql, likely, templates, job),
      ).map(({ item }) => item);
    }
    comparisons.push({ shelf, here, missing });
  }
  return comparisons;
}
