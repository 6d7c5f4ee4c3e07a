// A spreadsheet between being picked and being imported.
import { maxBy } from 'es-toolkit';

import type { Sheet } from '@/catalog/spreadsheet/cells';
import { findHeader } from '@/catalog/spreadsheet/header';
import { meaningOf } from '@/catalog/spreadsheet/meanings';
import {
  planImport,
  type ImportPlan,
  type PlanChoices,
  type Target,
} from '@/catalog/spreadsheet/plan';
import { findStatusColumn, sharesOf } from '@/catalog/spreadsheet/status';
import { tableOf, type Column, type Cut, type Table } from '@/catalog/spreadsheet/table';
import { newId } from '@/device/privacy/crypto';
import type { PickedDocument } from '@/device/files/documents';
import { deviceCurrency, deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { discardTemporary } from '../media/mediaFiles';
import { PicturePile, type PictureFile } from './pictureFiles';
import { readSheets } from './spreadsheetFile';
import { Targets } from './targets';

/** What the collector can change in the preview. What is left out is worked out from the file. */
export interface Choices extends PlanChoices<PictureFile>, Partial<Cut> {
  sheet: Sheet;
}

/** What the import does to one collection. */
export interface Part extends ImportPlan<PictureFile> {
  target: Target;
}

export interface Preview {
  choices: Choices;
  table: Table;
  /** The column that can divide the rows among collections. */
  status?: Column;
  /** Of the collection that the import was started for. */
  main: Part;
  /** The main part, and one for each other kind of collection that a status column names. */
  parts: Part[];
}

const NO_ROWS = 'This spreadsheet has no rows to import.';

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
    private readonly targets: Targets,
  ) {}

  static async open(
    document: PickedDocument,
    collectionId: string | undefined,
    job: Job = {},
  ): Promise<OpenImport> {
    const sheets = await readSheets(document, job).finally(() => discardTemporary(document.uri));
    const sheet = likeliestSheet(sheets);
    if (!sheet) throw new Refusal(NO_ROWS);
    const opened = new OpenImport(document.name, sheets, new Targets(document.name, collectionId));
    const choices: Choices = { sheet, columns: {}, whenOwned: 'skip', pictures: [] };
    const { table } = await opened.preview(choices, job);
    if (!table.rows.length && sheets.length === 1) throw new Refusal(NO_ROWS);
    return opened;
  }

  async preview(choices: Choices, job: Job = {}): Promise<Preview> {
    const earlier: Preview | undefined = this.latest;
    const isOutdated = await this.targets.refresh();
    if (earlier?.choices === choices && !isOutdated) return earlier;
    const target = await this.targets.main(job);
    const table = await this.tableFor(choices, target, job);
    const context = { locale: deviceLocale(), currency: deviceCurrency(), job, newId };
    const status = findStatusColumn(table.columns, target.template);
    const parts: Part[] = [];
    for (const share of await sharesOf(table, status, target, choices.columns, job)) {
      const own = await this.targets.ofKind(share.kind, !parts.length, job);
      const plan = await planImport(
        share.table,
        own,
        { ...choices, columns: share.columns },
        context,
      );
      parts.push({ ...plan, target: own });
    }
    return (this.latest = { choices, table, status, main: parts[0]!, parts });
  }

  private async tableFor(choices: Choices, target: Target, job: Job): Promise<Table> {
    const earlier: Preview | undefined = this.latest;
    const { sheet, keepsTotals } = choices;
    const fieldNames = target.template.fields.map(({ name }) => name);
    const { headerAt = findHeader(sheet.rows, fieldNames) } = choices;
    const isCutAlike =
      earlier?.choices.sheet === sheet &&
      earlier.choices.keepsTotals === keepsTotals &&
      earlier.table.headerAt === headerAt;
    return isCutAlike ? earlier.table : tableOf(sheet.rows, { headerAt, keepsTotals }, job);
  }
}
