// Writes catalog.json in one turn of the database's queue, so that no write can fall inside it.
import { omit } from 'es-toolkit';

import { BACKUP_FORMAT, collectionRecord } from '@/catalog/backup/format';
import { withMediaIds } from '@/catalog/item/items';
import type { FieldDef, ItemRecord, Media } from '@/catalog/types';
import { DEFAULT_VIEW } from '@/catalog/order/views';
import type { Sql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { visitHistory } from '@/db/history';
import { readSeqs, visitRecords } from '@/db/items';
import { readSetting } from '@/db/settings';
import { readAllTemplates } from '@/db/templates';
import { readViews } from '@/db/viewChoices';
import { files } from '@/device/files/files';
import type { Write } from '@/device/files/writeFile';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

export interface Snapshot {
  takenAt: string;
  /** How many of the changes that await a backup it covers. */
  changes: number;
  fileNames: Set<string>;
  /** Files that had gone from the device, and are left out. */
  missingFiles: Set<string>;
  /** Damage has taken something that an earlier backup may still have. */
  followsLoss: boolean;
}

/** Gives the text of one JSON list's records, however many at a time. */
function listText(): (records: object[]) => string {
  let isFirst = true;
  return (records) => {
    if (!records.length) return '';
    const separator = isFirst ? '' : ',';
    isFirst = false;
    return separator + JSON.stringify(records).slice(1, -1);
  };
}

/** Leaves out the records whose file has gone, and notes the files of the rest. */
function mediaOnDevice(media: Media[], onDevice: Set<string>, snapshot: Snapshot): Media[] {
  const isThere = (name: string) => {
    (onDevice.has(name) ? snapshot.fileNames : snapshot.missingFiles).add(name);
    return onDevice.has(name);
  };
  return media
    .filter(({ localUri }) => isThere(localUri))
    .map((record) =>
      record.thumbUri && !isThere(record.thumbUri) ? { ...record, thumbUri: null } : record,
    );
}

function itemRecord(item: ItemRecord, kept: Media[], fields: FieldDef[]): object {
  const keptId = (id: string): string | [] => (kept.some((record) => record.id === id) ? id : []);
  return { ...omit(item, ['seq', 'media']), values: withMediaIds(item.values, fields, keptId) };
}

export async function writeSnapshot(sql: Sql, write: Write, job: Job): Promise<Snapshot> {
  const templates = await readAllTemplates(sql);
  if (!templates.length) throw new Refusal('There is nothing to back up yet.');
  const snapshot: Snapshot = {
    takenAt: nowIso(),
    changes: (await readSetting(sql, 'changesSinceBackup')) ?? 0,
    fileNames: new Set(),
    missingFiles: new Set(),
    followsLoss: (await readSetting(sql, 'loss')) !== null,
  };
  const onDevice = new Set(await files.list('media'));
  const keep = (media: Media[]) => mediaOnDevice(media, onDevice, snapshot);
  const [views, drafts] = [await readViews(sql), await readDrafts(sql)];
  const shelves = [];
  for (const template of templates)
    shelves.push({ ...template, seqs: await readSeqs(sql, template.collection.id) });
  const head = {
    format: BACKUP_FORMAT,
    collections: shelves.map(({ collection, seqs }) =>
      collectionRecord(collection, views[collection.id] ?? DEFAULT_VIEW, {
        items: seqs.length,
        drafts: drafts.filter(({ collectionId }) => collectionId === collection.id).length,
      }),
    ),
    fields: templates.flatMap(({ fields }) => fields),
  };
  await write(`${JSON.stringify(head).slice(0, -1)},"items":[`);

  const [itemText, mediaText, historyText] = [listText(), listText(), listText()];
  const mediaTexts: string[] = [];
  for (const { fields, seqs } of shelves) {
    await visitRecords(sql, seqs, { signal: job.signal }, (records) => {
      const kept = records.map(({ media }) => keep(media));
      mediaTexts.push(mediaText(kept.flat()));
      return write(itemText(records.map((item, at) => itemRecord(item, kept[at]!, fields))));
    });
  }
  await write('],"media":[');
  for (const text of mediaTexts) await write(text);
  const keptDrafts = drafts.map((draft) => ({ ...draft, media: keep(draft.media) }));
  await write(`],"drafts":${JSON.stringify(keptDrafts)},"history":[`);
  await visitHistory(sql, job, (records) => write(historyText(records)));
  await write(']}');
  return snapshot;
}
