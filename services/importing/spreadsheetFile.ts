// Tells a picked document's kind from its contents, and opens a spreadsheet.
import { CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backup/format';
import { extensionOf } from '@/catalog/export/fileNames';
import { tooMuchText, type Spreadsheet } from '@/catalog/spreadsheet/cells';
import { openCsv } from '@/catalog/spreadsheet/readCsv';
import { WORKBOOK_PATH, openWorkbook } from '@/catalog/spreadsheet/workbook/openWorkbook';
import { damagedWorkbook, type Part } from '@/catalog/spreadsheet/workbook/xml';
import { LIMITS } from '@/constants/limits';
import type { PickedDocument } from '@/device/files/documents';
import type { FileReader } from '@/device/files/fileTypes';
import { withReader } from '@/device/files/readFile';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { DamagedEntry, entriesOf, isZip, type ZipEntry } from '../zip/readZip';

export type DocumentKind = 'backup' | 'spreadsheet' | 'unknown';

const EXTENSIONS = ['csv', 'tsv', 'tab', 'txt', 'xls', 'xlsx', 'ods', 'numbers'];
/** How an .xls file starts, and an .xlsx with a password. */
const OLDER_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const SAVE_AS_EXCEL = 'In your spreadsheet app, save it as an Excel file (.xlsx)';

async function kindOfZip(file: FileReader, name: string): Promise<DocumentKind> {
  for await (const { path } of entriesOf(file, `“${name}”`)) {
    if (path.startsWith('xl/')) return 'spreadsheet';
    if (`/${path}`.endsWith(`/${CATALOG_ENTRY}`) || path.startsWith(MEDIA_FOLDER)) return 'backup';
  }
  return 'unknown';
}

/** A file that cannot be opened is left to whichever reader was asked for, which says why. */
export async function kindOfDocument({ uri, name }: PickedDocument): Promise<DocumentKind> {
  const kind = await withReader(uri, async (file) =>
    (await isZip(file)) ? kindOfZip(file, name) : 'unknown',
  ).catch(() => 'unknown' as const);
  return kind === 'unknown' && EXTENSIONS.includes(extensionOf(name, '')) ? 'spreadsheet' : kind;
}

const partOf = (entry: ZipEntry): Part => ({
  size: entry.size,
  unpack: (write, job) =>
    entry.unpack(write, job).catch((error: unknown) => {
      throw error instanceof DamagedEntry ? damagedWorkbook(error) : error;
    }),
});

/** A workbook's sheets are read from the file as they are chosen, so it has to stay open. */
export async function openSpreadsheet(
  file: FileReader,
  name: string,
  job: Job,
): Promise<Spreadsheet> {
  if (!file.size) throw new Refusal('This file is empty.');
  if (await isZip(file)) {
    const parts = new Map<string, Part>();
    for await (const entry of entriesOf(file, `“${name}”`, job)) {
      if (/\.(?:xml|rels)$/.test(entry.path)) parts.set(entry.path, partOf(entry));
    }
    if (parts.has(WORKBOOK_PATH)) return openWorkbook(parts, job);
    throw new Refusal(`This is not a CSV, TSV or .xlsx file. ${SAVE_AS_EXCEL}.`);
  }
  const start = await file.read(0, Math.min(file.size, OLDER_SIGNATURE.length));
  if (OLDER_SIGNATURE.every((byte, at) => start[at] === byte)) {
    throw new Refusal(
      `This is an older Excel file (.xls), or one with a password. ${SAVE_AS_EXCEL} without a password.`,
    );
  }
  if (file.size > LIMITS.sheetBytes) throw tooMuchText();
  return openCsv(await file.read(0, file.size));
}
