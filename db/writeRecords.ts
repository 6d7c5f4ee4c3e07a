// Stores changed items in their two tables: the rows, and the media records that differ.
import { isEqual } from 'es-toolkit';

import type { Change } from './batch';
import { noteChanged } from './changedSubjects';
import type { Sql } from './connection';
import { removeItems, writeItems, type StoredRecord } from './items';
import { forgetRow } from './keptRows';
import { removeMediaRecords, writeMedia, type PlacedMedia } from './media';

export async function writeRecords(sql: Sql, changes: Change<StoredRecord>[]): Promise<void> {
  const removed: number[] = [];
  const written: StoredRecord[] = [];
  const lostMedia: string[] = [];
  const newMedia: PlacedMedia[] = [];
  for (const { before, after } of changes) {
    if (before) forgetRow(before.collectionId, before.seq);
    if (!after) {
      removed.push(before!.seq);
      continue;
    }
    written.push(after);
    const { media, collectionId } = after;
    if (collectionId === before?.collectionId && isEqual(media, before.media)) continue;
    for (const { id } of before?.media ?? [])
      if (!media.some((kept) => kept.id === id)) lostMedia.push(id);
    for (const record of media) newMedia.push({ ...record, itemId: after.id, collectionId });
  }
  noteChanged('items', 'collections');
  await removeItems(sql, removed);
  await writeItems(sql, written);
  await removeMediaRecords(sql, lostMedia);
  await writeMedia(sql, newMedia);
}
