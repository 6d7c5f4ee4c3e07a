// The one write of a restore. The items and their history are read from the backup as they are stored.
import type { BackedUpCollection } from '@/catalog/backup/format';
import { asNewCollection, idsHere, intoCollection, type Placing } from '@/catalog/backup/placing';
import { wholeItem } from '@/catalog/backup/reading';
import { readItem } from '@/catalog/backup/shapes';
import { restoredRecord, type Counterparts } from '@/catalog/history/restoring';
import { freeName } from '@/catalog/template/naming';
import type { Collection, ItemRecord } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { addHistory } from '@/db/history';
import { readIdsInUse } from '@/db/identities';
import { readAllTemplates, readTemplate } from '@/db/templates';
import { writeView } from '@/db/viewChoices';
import { newId } from '@/device/privacy/crypto';
import { Refusal } from '@/utils/errors';

import type { Batch, Feed, ItemChange } from '../writing';
import { CUT_SHORT, type Archive } from './archive';

/** What is to be restored of one collection. */
export interface Part {
  /** With only the items and drafts that were chosen. */
  shelf: BackedUpCollection;
  isCopy: boolean;
  /** The collection here that takes the items. Without one, the collection is added. */
  into?: Collection;
}

interface Placed {
  shelf: BackedUpCollection;
  placing: Placing;
}

/** Few enough that items of 50 fields leave the screen a turn, without a JIT. */
const ITEMS_AT_ONCE = 125;

/** A name that is taken gets a number. The backup's own collections may share one. */
function giveFreeNames(shelves: BackedUpCollection[], existing: string[]): void {
  for (const { collection } of shelves) {
    if (freeName(collection.name, existing) === collection.name) continue;
    const restored = shelves.map((shelf) => shelf.collection.name);
    collection.name = freeName(collection.name, [...existing, ...restored]);
  }
}

function feedOf(
  sql: Sql,
  archive: Archive,
  placed: Placed[],
  idsInUse: Set<string>,
  onItems: (count: number) => void,
): Feed {
  const wanted = new Map<string, Placed & { listed: ItemRecord | null }>(
    placed.flatMap((one) => one.shelf.items.map((listed) => [listed.id, { ...one, listed }])),
  );
  const counterpartsIn = ({ fields, itemIdOf }: Placing): Counterparts => ({
    itemIdOf,
    fieldOf: (id) => fields.get(id),
    collectionIdOf: (id) =>
      placed.find(({ shelf }) => shelf.collection.id === id)?.placing.after.collection.id ??
      (idsInUse.has(id) ? id : undefined),
  });

  return async (apply) => {
    for (const { placing } of placed) {
      if (placing.view) await writeView(sql, placing.after.collection.id, placing.view);
    }
    const changes: ItemChange[] = [];
    let left = wanted.size;
    async function storeItems(): Promise<void> {
      const count = changes.length;
      if (count) await apply(changes.splice(0));
      left -= count;
      onItems(count);
    }
    /** History that comes before its item waits for it. */
    const history: { placing: Placing; record: unknown }[] = [];
    async function storeHistory(): Promise<void> {
      const some = history.splice(0);
      await addHistory(
        sql,
        some.flatMap(
          ({ placing, record }) => restoredRecord(record, counterpartsIn(placing)) ?? [],
        ),
      );
    }

    await archive.readRecords(async (records) => {
      for (const { list, record } of records) {
        const found = wanted.get((list === 'history' ? record.itemId : record.id) as string);
        if (found && list === 'history') history.push({ placing: found.placing, record });
        const item = found?.listed && list === 'items' && readItem(record);
        if (!item) continue;
        changes.push({
          after: found.placing.placeItem(wholeItem(found.listed!, item.values, found.shelf.fields)),
        });
        found.listed = null;
        if (changes.length === Math.min(ITEMS_AT_ONCE, left)) await storeItems();
      }
      if (!left) await storeHistory();
    });
    if (left) throw new Refusal(CUT_SHORT);
  };
}

export async function restoringBatch(
  sql: Sql,
  archive: Archive,
  parts: Part[],
  onItems: (count: number) => void,
): Promise<Batch> {
  const names = (await readAllTemplates(sql)).map(({ collection }) => collection.name);
  giveFreeNames(
    parts.flatMap(({ shelf, into }) => (into ? [] : shelf)),
    names,
  );
  const idsInUse = await readIdsInUse(sql);
  const placed: Placed[] = [];
  for (const { shelf, isCopy, into } of parts) {
    const idHere = idsHere((id) => !isCopy && !idsInUse.has(id), newId);
    const placing = into
      ? intoCollection(shelf, await readTemplate(sql, into.id), idHere)
      : asNewCollection(shelf, idHere);
    placed.push({ shelf, placing });
  }
  return {
    keepsEditDates: true,
    skipsBackupReminder: true,
    templates: placed.map(({ placing: { before, after } }) => ({ before, after })),
    drafts: placed.flatMap(({ placing }) => placing.drafts.map((after) => ({ after }))),
    items: feedOf(sql, archive, placed, idsInUse, onItems),
  };
}
