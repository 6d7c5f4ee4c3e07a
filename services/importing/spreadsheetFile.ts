// Tells a picked document's kind from its contents, and reads a spreadsheet's cells.
import { CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backup/format';
import { extensionOf } from '@/catalog/export/fileNames';
import type { Sheet } from '@/catalog/spreadsheet/cells';
import { readCsv } from '@/catalog/spreadsheet/readCsv';
import { readWorkbook } from '@/catalog/spreadsheet/readWorkbook';
import { LIMITS } from '@/constants/limits';
import type { PickedDocument } from '@/device/files/documents';
import type { FileReader } from '@/device/files/fileTypes';
import { withReader } from '@/device/files/readFile';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { filesIn, isZip } from '../zip/entries';
import { checkWorkbookLimits } from './workbookLimits';

export type DocumentKind = 'backup' | 'spreadsheet' | 'unknown';

const EXTENSIONS = ['csv', 'tsv', 'tab', 'txt', 'xls', 'xlsx', 'ods', 'numbers'];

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

export function readSheets({ uri, name }: PickedDocument, job: Job): Promise<Sheet[]> {
  return withReader(uri, async (file) => {
    if (!file.size) throw new Refusal('This file is empty.');
    if (file.size > LIMITS.sheetBytes) {
      throw new Refusal(
        `A spreadsheet can be up to ${LIMITS.sheetBytes / 2 ** 20} MB. Split this one into smaller files.`,
      );
    }
    if (!(await isZip(file))) return [await readCsv(await file.read(0, file.size), job)];
    if ((await kindOfZip(file, name)) !== 'spreadsheet') {
      throw new Refusal(
        'This is not a CSV, TSV or Excel file. In your spreadsheet app, save it as an Excel file (.xlsx).',
      );
    }
    await checkWorkbookLimits(file, name, job);
    return readWorkbook(await file.read(0, file.size), job);
  });
}
