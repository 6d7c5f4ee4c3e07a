import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import { exportFileName } from '@/catalog/export/fileNames';
import { writeWorkbook } from '@/catalog/spreadsheet/writeWorkbook';
import type { FieldDef } from '@/catalog/types';
import type { ItemQuery } from '@/db/query';
import { newId } from '@/device/privacy/crypto';
import { files } from '@/device/files/files';
import { withReader } from '@/device/files/readFile';
import { shareExport } from '@/device/sharing/sharing';
import { writeFile, type Write } from '@/device/files/writeFile';
import { giveWay, type Job } from '@/utils/job';
import { today } from '@/utils/time';

import { chunksOf, rowsToExport, type Share } from './exportedRows';
import { discardTemporary } from '../media/mediaFiles';
import { filesIn } from '../zip/entries';
import { cancellable, zipSink } from '../zip/streams';

/** Small, since the screen gets its turns between chunks and a wide row is slow to write. */
const CHUNK = 100;

/**
 * Copies a ZIP with each entry's size stated ahead of it. On Hermes the workbook is streamed out
 * uncompressed with the sizes last, which strict ZIP readers refuse.
 */
async function copyWithSizesFirst(name: string, write: Write): Promise<void> {
  const uri = await files.uriOf('exports', name);
  const zip = new ZipWriter(zipSink(write), { dataDescriptor: false, extendedTimestamp: false });
  await withReader(uri, async (file) => {
    for await (const entry of filesIn(file, name)) {
      const { filename, compressionMethod, uncompressedSize, signature } = entry;
      const bytes = await entry.getData(new Uint8ArrayWriter(), {
        passThrough: true,
        // Without the job: zip.js drops what this throws, so Cancel acts at the next write.
        onprogress: () => giveWay(),
      });
      const facts = { passThrough: true, compressionMethod, uncompressedSize, signature };
      await zip.add(filename, new Uint8ArrayReader(bytes), facts);
    }
  }).finally(() => discardTemporary(uri));
  await zip.close();
}

export async function exportExcel(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
): Promise<Share> {
  const seqs = await rowsToExport(query, fields);
  const name = exportFileName(query.template.collection.name, today(), 'xlsx');
  const streamed = `${newId()}.zip`;
  await writeFile('exports', streamed, (write) =>
    writeWorkbook(query.template, fields, chunksOf(seqs, CHUNK, job)).pipeTo(zipSink(write)),
  );
  await writeFile('exports', name, (write) =>
    copyWithSizesFirst(streamed, cancellable(write, job)),
  ).finally(() => files.remove('exports', streamed));
  return () => shareExport(name, 'xlsx');
}
