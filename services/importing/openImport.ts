// A spreadsheet between being picked and being imported.
import { maxBy } from 'es-toolkit';

import { KIND_BEFORE, arrivalsIn, type Arrivals } from '@/catalog/spreadsheet/arrivals';
import type { Sheet, SheetChoice, Spreadsheet } from '@/catalog/spreadsheet/cells';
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
import type { CollectionKind } from '@/catalog/types';
import { newId } from '@/device/privacy/crypto';
import type { PickedDocument } from '@/device/files/documents';
import { files } from '@/device/files/files';
import type { FileReader } from '@/device/files/fileTypes';
import { deviceCurrency, deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { discardTemporary } from '../media/mediaFiles';
import { PicturePile, type PictureFile } from './pictureFiles';
import { openSpreadsheet } from './spreadsheetFile';
import { Targets, withKind } from './targets';

/** What the collector can change in the preview. What is left out is worked out from the file. */
export interface Choices extends PlanChoices<PictureFile>, SheetChoice, Pick<Cut, 'isFigure'> {
  headerAt?: Cut['headerAt'];
  /** Of a new collection. */
  kind?: CollectionKind;
}

/** What the import does to one collection. */
export interface Part extends ImportPlan<PictureFile> {
  target: Target;
  arrivals?: Arrivals;
}

export interface Preview {
  choices: Choices;
  sheet: Sheet;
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
async function likeliestSheet(spreadsheet: Spreadsheet, job: Job): Promise<[at: number, Sheet]> {
  let longest: [number, Sheet] | undefined;
  let refusal: Refusal | undefined;
  for (const sheetAt of spreadsheet.sheetNames.keys()) {
    try {
      const sheet = await spreadsheet.read({ sheetAt }, job);
      const headerAt = findHeader(sheet, []) ?? sheet.rows.length;
      const isKnown = sheet.rows[headerAt]?.some((cell) => meaningOf(String(cell)));
      if (isKnown && headerAt < sheet.rows.length - 1) return [sheetAt, sheet];
      longest = maxBy(
        [...(longest ? [longest] : []), [sheetAt, sheet]],
        ([, { rows }]) => rows.length,
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusal ??= error;
    }
  }
  if (!longest) throw refusal ?? new Refusal(NO_ROWS);
  return longest;
}

export class OpenImport {
  readonly id = newId();
  readonly pictures = new PicturePile();
  /** The latest, which the next one reuses as far as it can. */
  latest!: Preview;

  private constructor(
    readonly fileName: string,
    readonly spreadsheet: Spreadsheet,
    private readonly targets: Targets,
    private readonly closeFile: () => void,
  ) {}

  static async open(
    { uri, name }: PickedDocument,
    collectionId: string | undefined,
    job: Job = {},
  ): Promise<OpenImport> {
    let file: FileReader | undefined;
    const closeFile = () => {
      file?.close();
      file = undefined;
      discardTemporary(uri);
    };
    try {
      file = await files.openReader(uri);
      const spreadsheet = await openSpreadsheet(file, name, job);
      const [sheetAt, sheet] = await likeliestSheet(spreadsheet, job);
      const targets = new Targets(name, collectionId, spreadsheet.own);
      const opened = new OpenImport(name, spreadsheet, targets, closeFile);
      const choices: Choices = {
        sheetAt,
        columns: {},
        isFigure: {},
        isSame: {},
        isUpdated: {},
        whenOwned: 'skip',
        replacesNotes: false,
        pictures: [],
      };
      await targets.refresh();
      const { table } = await opened.plan(choices, sheet, job);
      const isBare = !table.rows.length && table.leftOut.every(({ reason }) => reason === 'empty');
      if (isBare && spreadsheet.sheetNames.length === 1) throw new Refusal(NO_ROWS);
      return opened;
    } catch (error) {
      closeFile();
      throw error;
    }
  }

  close(): void {
    this.closeFile();
    this.pictures.close();
  }

  async preview(choices: Choices, job: Job = {}): Promise<Preview> {
    const { latest } = this;
    await this.targets.refresh();
    if (latest.choices === choices && this.targets.holdAll(latest.parts)) return latest;
    const isRead =
      latest.choices.sheetAt === choices.sheetAt && latest.choices.separator === choices.separator;
    return this.plan(
      choices,
      isRead ? latest.sheet : await this.spreadsheet.read(choices, job),
      job,
    );
  }

  private async plan(choices: Choices, sheet: Sheet, job: Job): Promise<Preview> {
    const { sheetNames } = this.spreadsheet;
    const sheetName = sheetNames.length > 1 ? sheetNames[choices.sheetAt]! : '';
    const target = withKind(await this.targets.main(sheetName, job), choices.kind);
    const table = await this.tableFor(choices, sheet, target, job);
    const context = { locale: deviceLocale(), currency: deviceCurrency(), job, newId };
    const status = sheet.isOwn ? undefined : findStatusColumn(table.columns, target.template);
    const parts: Part[] = [];
    for (const { kind, columns, table: rows } of await sharesOf(
      table,
      status,
      target,
      choices.columns,
      job,
    )) {
      const own = parts.length
        ? await this.targets.beside(target, kind!, job)
        : withKind(target, kind);
      parts.push({
        ...(await planImport(rows, own, { ...choices, columns }, context)),
        target: own,
      });
    }
    const isDivided = parts[0]!.columns.some(({ destination }) => destination.kind === 'status');
    for (const part of isDivided && !target.isNew ? parts : []) {
      const kind = KIND_BEFORE[part.target.template.collection.kind];
      if (!kind) continue;
      const sourcePart = parts.find((one) => one.target.template.collection.kind === kind);
      const source = sourcePart?.target ?? (await this.targets.beside(target, kind, job));
      part.arrivals = await arrivalsIn(part, source, sourcePart, job);
    }
    return (this.latest = { choices, sheet, table, status, main: parts[0]!, parts });
  }

  private async tableFor(
    choices: Choices,
    sheet: Sheet,
    { template: { fields } }: Target,
    job: Job,
  ): Promise<Table> {
    const earlier = this.latest as Preview | undefined;
    const {
      isFigure,
      headerAt = findHeader(
        sheet,
        fields.map(({ name }) => name),
      ),
    } = choices;
    const isCutAlike =
      earlier?.sheet === sheet &&
      earlier.choices.isFigure === isFigure &&
      earlier.table.headerAt === headerAt;
    return isCutAlike ? earlier.table : tableOf(sheet, { headerAt, isFigure }, fields, job);
  }
}
