// Writes every collection and its media to one ZIP, a batch at a time.
import { ZipWriter } from '@zip.js/zip.js';
import { chunk, omit } from 'es-toolkit';

import { BACKUP_FORMAT, CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backupFormat';
import { exportFileName } from '@/catalog/fileNames';
import { withMediaIds } from '@/catalog/items';
import { fieldWithRole } from '@/catalog/roles';
import { DEFAULT_VIEW } from '@/catalog/views';
import type { Item, Media, Template } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { withSql } from '@/db/connection';
import { BATCH_SIZE, readRecords, readSeqs } from '@/db/items';
import { readFileNames } from '@/db/media';
import { readSetting, writeSetting } from '@/db/settings';
import { readAllTemplates } from '@/db/templates';
import { files } from '@/device/files';
import type { FileReader } from '@/device/fileTypes';
import { shareExport } from '@/device/sharing';
import { writeFile, type Write } from '@/device/writeFile';
import { Refusal } from '@/utils/errors';
import { advance, stopIfCancelled, type Job } from '@/utils/job';
import { nowIso, today } from '@/utils/time';

import type { Share } from '../exporting';
import { loadViews } from '../viewChoices';
import { ZipSource, cancellable, zipSink } from './zip';

export interface Backup {
  share: Share;
  /** Files that had gone from the device, and are left out. */
  missingFiles: number;
}

type Visit = (items: Item[], media: Media[]) => Promise<void>;

// One queue turn per batch, so that unlocking is not held up by a long backup.
async function visitItems(
  templates: Template[],
  missing: Set<string>,
  job: Job,
  visit: Visit,
): Promise<void> {
  for (const { collection, fields } of templates) {
    for (const seqs of chunk(await withSql((sql) => readSeqs(sql, collection.id)), BATCH_SIZE)) {
      stopIfCancelled(job);
      const items = await withSql((sql) => readRecords(sql, seqs));
      const media = items
        .flatMap((item) => item.media)
        .filter(({ localUri }) => !missing.has(localUri))
        .map((record) =>
          missing.has(record.thumbUri ?? '') ? { ...record, thumbUri: null } : record,
        );
      const present = new Set(media.map(({ id }) => id));
      const whole = items.map((item) => ({
        ...omit(item, ['seq', 'media']),
        values: withMediaIds(item.values, fields, (id) => (present.has(id) ? id : [])),
      }));
      await visit(whole, media);
    }
  }
}

async function writeCatalog(
  write: Write,
  templates: Template[],
  missing: Set<string>,
  job: Job,
): Promise<void> {
  const views = await loadViews();
  const collections = JSON.stringify(
    templates.map(({ collection, fields }) => {
      const { sort, viewMode, tableFieldIds } = views[collection.id] ?? DEFAULT_VIEW;
      const [first, second] = sort;
      const titleFieldId = fieldWithRole('title', fields)?.id;
      const sorting = {
        sortFieldId: first?.id,
        sortDir: first?.direction,
        thenFieldId: second?.id,
        thenDir: second?.direction,
      };
      return { ...collection, titleFieldId, ...sorting, viewMode, tableFieldIds };
    }),
  );
  const fields = JSON.stringify(templates.flatMap((template) => template.fields));
  await write(`{"format":${BACKUP_FORMAT},"collections":${collections},"fields":${fields}`);
  for (const list of ['items', 'media'] as const) {
    let separator = '';
    await write(`,"${list}":[`);
    await visitItems(templates, missing, job, async (items, media) => {
      const records = { items, media }[list];
      if (!records.length) return;
      await write(separator + JSON.stringify(records).slice(1, -1));
      separator = ',';
    });
    await write(']');
  }
  await write('}');
}

async function addEntry(zip: ZipWriter<unknown>, name: string, file: FileReader): Promise<void> {
  try {
    await zip.add(name, new ZipSource(file));
  } finally {
    file.close();
  }
}

async function addCatalog(
  zip: ZipWriter<unknown>,
  templates: Template[],
  missing: Set<string>,
  job: Job,
) {
  await writeFile('exports', CATALOG_ENTRY, (write) =>
    writeCatalog(write, templates, missing, job),
  );
  try {
    const file = await files.openReader(await files.uriOf('exports', CATALOG_ENTRY));
    if (file.size > LIMITS.backupCatalogBytes) {
      file.close();
      throw new Refusal(
        `A backup holds up to ${LIMITS.backupCatalogBytes / 2 ** 20} MB of text, and the catalogue has more.`,
      );
    }
    await addEntry(zip, CATALOG_ENTRY, file);
  } finally {
    await files.remove('exports', CATALOG_ENTRY);
  }
}

export async function backUp(job: Job = {}): Promise<Backup> {
  const templates = await withSql(readAllTemplates);
  if (!templates.length) throw new Refusal('There is nothing to back up yet.');
  const fileNames = await withSql((sql) => readFileNames(sql));
  const missing = new Set<string>();
  const name = exportFileName('Catalog backup', today(), 'zip');

  await writeFile('exports', name, async (write) => {
    // Media are compressed already.
    const zip = new ZipWriter(zipSink(cancellable(write, job)), {
      level: 0,
      extendedTimestamp: false,
    });
    for (const [index, fileName] of fileNames.entries()) {
      advance(job, index, fileNames.length);
      const file = await files.openMedia(fileName);
      if (file) await addEntry(zip, MEDIA_FOLDER + fileName, file);
      else missing.add(fileName);
    }
    await addCatalog(zip, templates, missing, job);
    await zip.close();
  });
  return {
    missingFiles: missing.size,
    async share() {
      await shareExport(name, 'zip');
      await withSql((sql) => writeSetting(sql, 'lastBackupAt', nowIso()));
    },
  };
}

export function lastBackupAt(): Promise<string | null> {
  return withSql((sql) => readSetting(sql, 'lastBackupAt'));
}
