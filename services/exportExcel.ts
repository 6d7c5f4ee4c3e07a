import { exportFileName } from '@/catalog/fileNames';
import { writeWorkbook } from '@/catalog/spreadsheet/writeWorkbook';
import type { FieldDef } from '@/catalog/types';
import type { ItemQuery } from '@/db/query';
import { shareExport } from '@/device/sharing';
import { writeFile } from '@/device/writeFile';
import { stopIfCancelled, type Job } from '@/utils/job';
import { today } from '@/utils/time';

import { chunksOf, rowsToExport } from './exportedRows';
import type { Share } from './exporting';

/** Small, since the screen gets its turns between chunks and a wide row is slow to write. */
const CHUNK = 100;

export async function exportExcel(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
): Promise<Share> {
  const seqs = await rowsToExport(query, fields);
  const name = exportFileName(query.template.collection.name, today(), 'xlsx');
  const bytes = await writeWorkbook(query.template, fields, chunksOf(seqs, CHUNK, job));
  stopIfCancelled(job);
  await writeFile('exports', name, (write) => write(bytes));
  return () => shareExport(name, 'xlsx');
}
