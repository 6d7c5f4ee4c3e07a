// Tells a picked document's kind from its contents, and reads a spreadsheet's cells.
import { sumBy } from 'es-toolkit';

import { CATALOG_ENTRY } from '@/catalog/backupFormat';
import { extensionOf } from '@/catalog/fileNames';
import type { Sheet } from '@/catalog/spreadsheet/cells';
import { readCsv } from '@/catalog/spreadsheet/readCsv';
import { readWorkbook } from '@/catalog/spreadsheet/readWorkbook';
import { LIMITS } from '@/constants/limits';
import type { PickedDocument } from '@/device/documents';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { entriesOf, withReader } from './zipEntries';

export type DocumentKind = 'backup' | 'spreadsheet' | 'unknown';

const EXTENSIONS = ['csv', 'tsv', 'tab', 'txt', 'xls', 'xlsx', 'ods', 'numbers'];
const MOST = `${LIMITS.sheetBytes / 2 ** 20} MB`;
/** Deflate needs no more for an empty entry. */
const EMPTY_ENTRY_BYTES = 16;

const isWorkbookPart = ({ filename }: { filename: string }) => filename.startsWith('xl/');

export function kindOfDocument({ uri, name }: PickedDocument): Promise<DocumentKind> {
  return withReader(uri, async (file) => {
    const entries = (await entriesOf(file, name).catch(() => null)) ?? [];
    if (entries.some(({ filename }) => filename.split(/[\\/]/).pop() === CATALOG_ENTRY)) {
      return 'backup';
    }
    const isSpreadsheet =
      entries.some(isWorkbookPart) || EXTENSIONS.includes(extensionOf(name, ''));
    return isSpreadsheet ? 'spreadsheet' : 'unknown';
  });
}

export function readSheets({ uri, name }: PickedDocument, job: Job): Promise<Sheet[]> {
  return withReader(uri, async (file) => {
    if (!file.size) throw new Refusal('This file is empty.');
    if (file.size > LIMITS.sheetBytes) {
      throw new Refusal(`A spreadsheet can be up to ${MOST}. Split this one into smaller files.`);
    }
    const entries = await entriesOf(file, name);
    if (!entries) return [await readCsv(await file.read(0, file.size), job)];

    if (!entries.some(isWorkbookPart)) {
      throw new Refusal(
        'This is not a CSV, TSV or Excel file. In your spreadsheet app, save it as an Excel file (.xlsx).',
      );
    }
    // The reader holds each entry to its stated size, but takes a size of 0 as no limit.
    const unpacked = sumBy(entries, ({ uncompressedSize, compressedSize }) =>
      !uncompressedSize && compressedSize > EMPTY_ENTRY_BYTES ? Infinity : uncompressedSize,
    );
    if (unpacked > LIMITS.sheetBytes) {
      throw new Refusal(
        `An Excel file can be up to ${MOST} once unpacked. Save the sheet you want as “CSV UTF-8”, which is much smaller.`,
      );
    }
    return readWorkbook(await file.read(0, file.size), job);
  });
}
