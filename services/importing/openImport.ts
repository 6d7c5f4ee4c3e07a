// A spreadsheet between being picked and being imported.
import { maxBy } from 'es-toolkit';

import type { Sheet, SheetChoice, Spreadsheet } from '@/catalog/spreadsheet/cells';
import { choicesAmong } from '@/catalog/spreadsheet/columns';
import { findHeader } from '@/catalog/spreadsheet/header';
import { meaningOf } from '@/catalog/spreadsheet/meanings';
import {
  planImport,
  type ImportPlan,
  type PlanChoices,
  type Target,
} from '@/catalog/spreadsheet/plan';
import { divideByStatus, findStatusColumn } from '@/catalog/spreadsheet/status';
import {
  KIND_BEFORE,
  KINDS_AFTER,
  findStatusChanges,
  pairedItems,
  withLaterMatches,
  type StatusChanges,
} from '@/catalog/spreadsheet/statusChanges';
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
import { PickedPictures, type PictureFile } from './pictureFiles';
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
  statusChanges?: StatusChanges;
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
  readonly pictures = new PickedPictures();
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
    if (latest.choices === choices && this.targets.areCurrent(latest.parts)) return latest;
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
    for (const rows of await divideByStatus(table, status, target, choices.columns, job)) {
      const isMain = !parts.length;
      const own = isMain
        ? withKind(target, rows.kind)
        : await this.targets.beside(target, rows.kind!, job);
      const columns = isMain
        ? rows.columns
        : choicesAmong(rows.columns, target.template.fields, own.template.fields);
      const plan = await planImport(rows.table, own, { ...choices, columns }, context);
      parts.push({ ...plan, target: own });
    }
    if (!target.isNew) await this.matchAcrossKinds(parts, choices, job);
    return (this.latest = { choices, sheet, table, status, main: parts[0]!, parts });
  }

  /** Replaces each part with one that knows which of its figures are in other collections. */
  private async matchAcrossKinds(parts: Part[], choices: Choices, job: Job): Promise<void> {
    const { target, columns } = parts[0]!;
    const isDivided = columns.some(({ destination }) => destination.kind === 'status');
    const taken = pairedItems(parts);
    // Sales first, so that a wish for the same figure does not keep the sold item from its row.
    for (const kind of ['sold', 'owned', 'wishlist'] as const) {
      const at = parts.findIndex((one) => one.target.template.collection.kind === kind);
      let part = parts[at];
      if (!part) continue;
      for (const later of await this.targets.ofKinds(KINDS_AFTER[kind] ?? [], job))
        part = await withLaterMatches(part, later, taken, choices, job);
      const kindBefore = isDivided && KIND_BEFORE[kind];
      if (kindBefore) {
        const isMain = kindBefore === target.template.collection.kind;
        const earlier = isMain ? target : await this.targets.beside(target, kindBefore, job);
        part.statusChanges = await findStatusChanges(part, earlier, taken, job);
      }
      parts[at] = part;
    }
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
