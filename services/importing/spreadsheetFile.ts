// Tells a picked document's kind from its contents, and reads a spreadsheet's cells.
import { CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backupFormat';
import { extensionOf } from '@/catalog/fileNames';
import type { Sheet } from '@/catalog/spreadsheet/cells';
import { readCsv } from '@/catalog/spreadsheet/readCsv';
import { readWorkbook } from '@/catalog/spreadsheet/readWorkbook';
import { LIMITS } from '@/constants/limits';
import type { PickedDocument } from '@/device/documents';
import type { FileReader } from '@/device/fileTypes';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { filesIn, isZip, withReader } from './zipEntries';

export type DocumentKind = 'backup' | 'spreadsheet' | 'unknown';

const EXTENSIONS = ['csv', 'tsv', 'tab', 'txt', 'xls', 'xlsx', 'ods', 'numbers'];
const MOST = `${LIMITS.sheetBytes / 2 ** 20} MB`;
/** Deflate needs no more for an empty entry. */
const EMPTY_ENTRY_BYTES = 16;

async function kindOfZip(file: FileReader, name: string): Promise<DocumentKind> {
  for await (const { filename } of filesIn(file, name)) {
    const path = `/${filename.replaceAll('\\', '/')}`;
    if (path.startsWith('/xl/')) return 'spreadsheet';
    if (path.endsWith(`/${CATALOG_ENTRY}`) || path.startsWith(`/${MEDIA_FOLDER}`)) return 'backup';
  }
  return 'unknown';
}

/** A file that cannot be opened is left to whichever reader was asked for, which says why. */
export async function kindOfDocument({ uri, name }: PickedDocument): Promise<DocumentKind> {
  const kind = await withReader(uri, (file) => kindOfZip(file, name)).catch(
    () => 'unknown' as const,
  );
  return kind === 'unknown' && EXTENSIONS.includes(extensionOf(name, '')) ? 'spreadsheet' : kind;
}

async function checkWorkbook(file: FileReader, name: string): Promise<void> {
  if ((await kindOfZip(file, name)) !== 'spreadsheet') {
    throw new Refusal(
      'This is not a CSV, TSV or Excel file. In your spreadsheet app, save it as an Excel file (.xlsx).',
    );
  }
  let unpacked = 0;
  for await (const { uncompressedSize, compressedSize } of filesIn(file, name)) {
    // The library holds each entry to its stated size, but takes a size of 0 as no limit.
    unpacked +=
      !uncompressedSize && compressedSize > EMPTY_ENTRY_BYTES ? Infinity : uncompressedSize;
  }
  if (unpacked > LIMITS.sheetBytes) {
    throw new Refusal(
      `An Excel file can be up to ${MOST} once unpacked. Save the sheet you want as “CSV UTF-8”, which is much smaller.`,
    );
  }
}

export function readSheets({ uri, name }: PickedDocument, job: Job): Promise<Sheet[]> {
  return withReader(uri, async (file) => {
    if (!file.size) throw new Refusal('This file is empty.');
    if (file.size > LIMITS.sheetBytes) {
      throw new Refusal(`A spreadsheet can be up to ${MOST}. Split this one into smaller files.`);
    }
    if (!(await isZip(file))) return [await readCsv(await file.read(0, file.size), job)];
    await checkWorkbook(file, name);
    return readWorkbook(await file.read(0, file.size), job);
  });
}
