// The files that damage left without an owner. They stay until the collector deletes them.
import { exportFileName } from '@/catalog/export/fileNames';
import { withSql } from '@/db/connection';
import { readSetting, writeSetting } from '@/db/settings';
import { shareExport } from '@/device/sharing/sharing';
import type { Job } from '@/utils/job';
import { today } from '@/utils/time';

import { releaseFiles } from './media/mediaFiles';
import { addMedia, writeZip } from './zip/writeZip';

export async function listSetAside(): Promise<string[]> {
  return (await withSql((sql) => readSetting(sql, 'setAsideFiles'))) ?? [];
}

/** Resolves with the step that hands the ZIP to the collector. */
export async function packSetAside(job: Job = {}): Promise<() => Promise<void>> {
  const [names, name] = [await listSetAside(), exportFileName('Set-aside files', today(), 'zip')];
  await writeZip(name, job, (add) => addMedia(add, '', names, job));
  return () => shareExport(name, 'zip');
}

export async function deleteSetAside(job: Job = {}): Promise<void> {
  const names = await listSetAside();
  await withSql((sql) => writeSetting(sql, 'setAsideFiles', null));
  await releaseFiles(names, job);
}
