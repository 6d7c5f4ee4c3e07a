// An Excel file. Only the sheet that is chosen gets read.
import type { Job } from '@/utils/job';

import type { Spreadsheet } from '../cells';
import { readStyles } from './formats';
import { readOwnTemplate } from './ownTemplate';
import { holdsValues, readSheet } from './readSheet';
import { elementsOf, relationIdOf, relationsOf, unescaped, type Parts } from './xml';

export const WORKBOOK_PATH = 'xl/workbook.xml';

/** It offers the visible sheets that hold anything. */
export async function openWorkbook(parts: Parts, job: Job): Promise<Spreadsheet> {
  const elements = await elementsOf(parts.get(WORKBOOK_PATH), job);
  const relations = await relationsOf(WORKBOOK_PATH, parts, job);
  const partOfKind = (wanted: string) =>
    parts.get([...relations.values()].find(({ kind }) => kind === wanted)?.target ?? '');

  const sheets: { name: string; path: string }[] = [];
  const hidden: string[] = [];
  for (const attributes of elements('sheet')) {
    const name = unescaped(attributes.name);
    const { kind, target: path = '' } = relations.get(relationIdOf(attributes)) ?? {};
    const part = parts.get(path);
    if (/hidden/i.test(attributes.state ?? '')) hidden.push(`The hidden sheet “${name}”`);
    else if (kind === 'worksheet' && (!part || (await holdsValues(part, job))))
      sheets.push({ name, path });
  }

  const counts1904 = /^(?:1|true)$/.test(elements('workbookPr')[0]?.date1904 ?? '');
  const own = await readOwnTemplate(parts, job);
  const book = {
    parts,
    styles: await readStyles(partOfKind('styles'), counts1904 ? 1904 : 1900, job),
    sharedStrings: partOfKind('sharedStrings'),
    isOwn: Boolean(own),
  };
  return {
    sheetNames: sheets.map(({ name }) => name),
    own,
    async read({ sheetAt }, reading) {
      const sheet = await readSheet(sheets[sheetAt]!.path, book, reading);
      return { ...sheet, isOwn: book.isOwn, unread: [...(sheet.unread ?? []), ...hidden] };
    },
  };
}
