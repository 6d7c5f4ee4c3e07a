// CSV and PDF exports. Each resolves with the step that hands the file to the collector.
import { csvHeader, csvRows } from '@/catalog/csv';
import { exportFileName } from '@/catalog/fileNames';
import { filesWithId, firstMediaId } from '@/catalog/items';
import { pdfBlock, pdfDocument, pdfHeading } from '@/catalog/pdf';
import type { FieldDef } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { withSql } from '@/db/connection';
import { BATCH_SIZE, readRows, type ItemRow } from '@/db/items';
import { runQuery, type ItemQuery } from '@/db/query';
import { files } from '@/device/files';
import { deviceLocale } from '@/device/locale';
import { startPdf } from '@/device/printing';
import { shareExport } from '@/device/sharing';
import { writeFile } from '@/device/writeFile';
import { Refusal } from '@/utils/errors';
import { advance, stopIfCancelled, type Job } from '@/utils/job';
import { today } from '@/utils/time';
import { thousands } from '@/utils/words';

export type Share = () => Promise<void>;

const PDF_CHUNK = 50;

async function rowsToExport(query: ItemQuery, fields: FieldDef[]): Promise<Int32Array> {
  if (!fields.length) throw new Refusal('Choose at least one field to export.');
  const { seqs } = await withSql((sql) => runQuery(sql, query));
  if (!seqs.length) throw new Refusal('There are no items to export.');
  return seqs;
}

async function inChunks(
  seqs: Int32Array,
  size: number,
  job: Job,
  visit: (rows: ItemRow[]) => Promise<void>,
) {
  for (let start = 0; start < seqs.length; start += size) {
    advance(job, start, seqs.length);
    const rows = await withSql((sql) => readRows(sql, seqs.subarray(start, start + size)));
    await visit(rows.filter((row) => row !== null));
  }
  advance(job, seqs.length, seqs.length);
}

export async function exportCsv(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
): Promise<Share> {
  const seqs = await rowsToExport(query, fields);
  const name = exportFileName(query.template.collection.name, today(), 'csv');
  await writeFile('exports', name, async (write) => {
    await write(csvHeader(fields));
    await inChunks(seqs, BATCH_SIZE, job, (rows) => write(csvRows(rows, fields)));
  });
  return () => shareExport(name, 'csv');
}

export async function exportPdf(
  query: ItemQuery,
  fields: FieldDef[],
  job: Job = {},
): Promise<Share> {
  const seqs = await rowsToExport(query, fields);
  if (seqs.length > LIMITS.pdfItems) {
    throw new Refusal(
      `A PDF holds up to ${thousands(LIMITS.pdfItems)} items, and this would have ${thousands(seqs.length)}. Filter the collection, or export CSV.`,
    );
  }
  const [{ template }, locale] = [query, deviceLocale()];
  const { name } = template.collection;
  const blockOf = async (row: ItemRow) => {
    const { thumbUri } = filesWithId(firstMediaId('photo', row.values, template.fields), row.files);
    // One lost picture must not cost the whole document.
    const photoUri = thumbUri ? await files.printableUriOf(thumbUri).catch(() => null) : null;
    return pdfBlock(row.values, photoUri, { template, fields, locale });
  };

  const pdf = await startPdf((body) => pdfDocument(name, body));
  let heading = pdfHeading(name, today(), seqs.length, locale);
  await inChunks(seqs, PDF_CHUNK, job, async (rows) => {
    await pdf.add(heading + (await Promise.all(rows.map(blockOf))).join(''));
    heading = '';
  });
  const share = await pdf.finish(exportFileName(name, today(), 'pdf'));
  stopIfCancelled(job);
  return share;
}
