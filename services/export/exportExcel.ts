import { exportFileName } from '@/catalog/export/fileNames';
import { ownTemplateParts } from '@/catalog/spreadsheet/workbook/ownTemplate';
import { writeWorkbook } from '@/catalog/spreadsheet/workbook/writeWorkbook';
import type { FieldDef } from '@/catalog/types';
import type { ItemQuery } from '@/db/query';
import { newId } from '@/device/privacy/crypto';
import { files } from '@/device/files/files';
import { withReader } from '@/device/files/readFile';
import { shareExport } from '@/device/sharing/sharing';
import { writeFile } from '@/device/files/writeFile';
import { type Job } from '@/utils/job';
import { today } from '@/utils/time';

import { chunksOf, rowsToExport, type Share } from './exportedRows';
import { discardTemporary } from '../media/mediaFiles';
import { copyWithSizesFirst, streamInto } from '../zip/writeZip';

/** Small, since the screen gets its turns between chunks and a wide row is slow to write. */
const CHUNK = 100;

export async function exportExcel(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
): Promise<Share> {
  const seqs = await rowsToExport(query, fields);
  const name = exportFileName(query.template.collection.name, today(), 'xlsx');
  const streamed = `${newId()}.zip`;
  await writeFile('exports', streamed, (write) =>
    writeWorkbook(query.template, fields, chunksOf(seqs, CHUNK, job)).pipeTo(streamInto(write)),
  );
  // On Hermes the workbook is streamed out with its sizes last, which strict ZIP readers refuse.
  const uri = await files.uriOf('exports', streamed);
  const own = ownTemplateParts(query.template, fields);
  await writeFile('exports', name, (write) =>
    withReader(uri, (file) => copyWithSizesFirst(file, write, job, own)),
  ).finally(() => {
    discardTemporary(uri);
    return files.remove('exports', streamed);
  });
  return () => shareExport(name, 'xlsx');
}
