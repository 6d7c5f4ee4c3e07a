// A spreadsheet between being picked and being imported.
import { isEqual, maxBy } from 'es-toolkit';

import { clippedName, freeName } from '@/catalog/template/naming';
import type { Sheet } from '@/catalog/spreadsheet/cells';
import { findHeader } from '@/catalog/spreadsheet/header';
import { meaningOf } from '@/catalog/spreadsheet/meanings';
import {
  planImport,
  type ImportPlan,
  type PlanChoices,
  type Target,
} from '@/catalog/spreadsheet/plan';
import { tableOf, type Cut, type Table } from '@/catalog/spreadsheet/table';
import { withSql } from '@/db/connection';
import { readSeqs, visitRecords } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import type { PickedDocument } from '@/device/files/documents';
import { deviceCurrency, deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { cleanText } from '@/utils/words';

import { loadTemplates, newTemplate } from '../collections';
import { discardTemporary } from '../media/mediaFiles';
import { PicturePile, type PictureFile } from './pictureFiles';
import { readSheets } from './spreadsheetFile';

/** What the collector can change in the preview. What is left out is worked out from the file. */
export interface Choices extends PlanChoices<PictureFile>, Partial<Cut> {
  sheet: Sheet;
}

export interface Preview extends ImportPlan<PictureFile> {
  choices: Choices;
  table: Table;
  target: Target;
}

const NO_ROWS = 'This spreadsheet has no rows to import.';

async function blankTarget(fileName: string): Promise<Target> {
  const stem = cleanText(fileName.replace(/\.[a-z]{3,4}$/i, '').replace(/\s+/g, ' '));
  const name = clippedName(stem).trim() || 'Imported';
  const taken = (await loadTemplates()).map(({ collection }) => collection.name);
  return { template: newTemplate(freeName(name, taken), []), items: [], isNew: true };
}

function storedTarget(collectionId: string, known: Target | undefined, job: Job): Promise<Target> {
  return withSql(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    // Every change to its items dates the collection.
    if (known && isEqual(template, known.template)) return known;
    const items: Target['items'] = [];
    await visitRecords(sql, await readSeqs(sql, collectionId), job, (records) => {
      items.push(...records.map(({ seq, values }) => ({ seq, values })));
    });
    return { template, items, isNew: false };
  });
}

/** The first with a column that we know, since notes or a chart often come before it. */
function likeliestSheet(sheets: Sheet[]): Sheet | undefined {
  const listsFigures = ({ rows }: Sheet) => {
    const headerAt = findHeader(rows, []) ?? rows.length;
    return headerAt < rows.length - 1 && rows[headerAt]!.some((cell) => meaningOf(String(cell)));
  };
  return sheets.find(listsFigures) ?? maxBy(sheets, ({ rows }) => rows.length);
}

export class OpenImport {
  readonly id = newId();
  readonly pictures = new PicturePile();
  /** The latest, which the next one reuses as far as it can. */
  latest!: Preview;

  private constructor(
    readonly fileName: string,
    readonly sheets: Sheet[],
  ) {}

  static async open(
    document: PickedDocument,
    collectionId: string | undefined,
    job: Job = {},
  ): Promise<OpenImport> {
    const sheets = await readSheets(document, job).finally(() => discardTemporary(document.uri));
    const sheet = likeliestSheet(sheets);
    if (!sheet) throw new Refusal(NO_ROWS);
    const target = await (collectionId
      ? storedTarget(collectionId, undefined, { signal: job.signal })
      : blankTarget(document.name));
    const opened = new OpenImport(document.name, sheets);
    const choices: Choices = { sheet, columns: {}, whenOwned: 'skip', pictures: [] };
    const { table } = await opened.plan(choices, target, job);
    if (!table.rows.length && sheets.length === 1) throw new Refusal(NO_ROWS);
    return opened;
  }

  async preview(choices: Choices, job: Job = {}): Promise<Preview> {
    const { target } = this.latest;
    const { id } = target.template.collection;
    return this.plan(choices, target.isNew ? target : await storedTarget(id, target, job), job);
  }

  private async plan(choices: Choices, target: Target, job: Job): Promise<Preview> {
    const earlier: Preview | undefined = this.latest;
    if (earlier?.choices === choices && earlier.target === target) return earlier;
    const { sheet, keepsTotals } = choices;
    const fieldNames = target.template.fields.map(({ name }) => name);
    const { headerAt = findHeader(sheet.rows, fieldNames) } = choices;
    const isCutAlike =
      earlier?.choices.sheet === sheet &&
      earlier.choices.keepsTotals === keepsTotals &&
      earlier.table.headerAt === headerAt;
    const table = isCutAlike
      ? earlier.table
      : await tableOf(sheet.rows, { headerAt, keepsTotals }, job);
    const context = { locale: deviceLocale(), currency: deviceCurrency(), job, newId };
    const plan = await planImport(table, target, choices, context);
    return (this.latest = { ...plan, choices, table, target });
  }
}
