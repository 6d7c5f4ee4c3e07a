// The CSV export. Like the others, it resolves with the step that hands the file to the collector.
import { csvHeader, csvRows } from '@/catalog/export/csv';
import { exportFileName } from '@/catalog/export/fileNames';
import type { FieldDef } from '@/catalog/types';
import { BATCH_SIZE } from '@/db/items';
import type { ItemQuery } from '@/db/query';
import { shareExport } from '@/device/sharing/sharing';
import { writeFile } from '@/device/files/writeFile';
import type { Job } from '@/utils/job';
import { today } from '@/utils/time';

import { chunksOf, rowsToExport, type Share } from './exportedRows';

export async function exportCsv(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
): Promise<Share> {
  const seqs = await rowsToExport(query, fields);
  const name = exportFileName(query.template.collection.name, today(), 'csv');
  await writeFile('exports', name, async (write) => {
    await write(csvHeader(fields));
    for await (const rows of chunksOf(seqs, BATCH_SIZE, job)) await write(csvRows(rows, fields));
  });
  return () => shareExport(name, 'csv');
}
