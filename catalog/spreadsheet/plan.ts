// Works out all that an import would do. The preview shows it, and the import carries it out.
import { sumBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { advance } from '@/utils/job';
import { counted, thousands } from '@/utils/words';

import { mustHoldValue } from '../fields/traits';
import { lengthError } from '../fields/typedText';
import { NOTES_SPEC, notesFieldOf } from '../item/keptInNotes';
import type { FieldDef, Template, Values } from '../types';
import { GrowingTemplate, planColumn, type ColumnChoices, type ColumnPlan } from './columns';
import { inTurns } from './inTurns';
import { proposeDestinations, surplusColumns, type Destination } from './matching';
import { pairWithOwned } from './owned';
import type { Context } from './readColumn';
import { readRows, valuesOf, type ImportRow, type MissingPicture } from './rows';
import { sumsOf, type Sums } from './sums';
import type { Table } from './table';
import { updateOf, type Change, type UpdateChoices } from './updates';

export type WhenOwned = 'skip' | 'update' | 'add';

export interface PlanChoices<F> extends UpdateChoices {
  columns: ColumnChoices;
  whenOwned: WhenOwned;
  /** By row number: whether a near match is the same figure. Until then its row does nothing. */
  isSame: Record<number, boolean>;
  /** Whether items follow their rows into another collection. Until it is said, they do not. */
  moves?: boolean;
  pictures: F[];
}

/** The collection that the rows go into. */
export interface Target {
  /** A new one has no fields yet, unless the file brings them. */
  template: Template;
  items: { seq: number; values: Values }[];
  isNew: boolean;
  /** The file says what kind it is, so another name does not change that. */
  isKindKnown?: boolean;
}

export interface RowWrite<F> extends Pick<ImportRow<F>, 'number' | 'kept' | 'pictures'> {
  /** Of the whole item, but for its new pictures. */
  values: Values;
  /** What the row's own cells say. */
  rowValues: Values;
  /** Of the item that it updates. */
  seq?: number;
}

export interface ImportPlan<F> {
  columns: ColumnPlan[];
  fields: FieldDef[];
  writes: RowWrite<F>[];
  /** Of all the rows, owned or not. */
  sums: Sums;
  newCount: number;
  /** The rows that are already owned, each with its item's values and what an update would change. */
  owned: { row: number; values: Values; changes: Change[]; newPictures: number }[];
  /** The fields in which they differ from their items. */
  differing: FieldDef[];
  /** The rows that may be owned, each with its own values and its item's, which may be `elsewhere`. */
  near: { row: number; values: Values; item: Values; elsewhere?: Template }[];
  missingPictures: MissingPicture[];
  missingRequired: { field: FieldDef; rows: number[] }[];
  /** There are more columns than fields to be had. */
  isCrowded: boolean;
  /** Why it cannot be carried out as it stands. */
  obstacle?: string;
}

const SKIP: Destination = { kind: 'skip' };

async function planColumns(
  table: Table,
  choices: ColumnChoices,
  template: GrowingTemplate,
  context: Context,
) {
  const { fields } = template.before;
  const proposals = await proposeDestinations(table.columns, fields, context);
  const surplus = surplusColumns(proposals, fields);
  const columns: ColumnPlan[] = [];
  for (const [column, proposed] of proposals) {
    const { destination = surplus.includes(column) ? SKIP : proposed, answer } =
      choices[column.index] ?? {};
    columns.push(await planColumn({ column, destination, proposed, answer }, template, context));
    advance(context.job, columns.length, proposals.size);
  }
  return { columns, isCrowded: surplus.length > 0 };
}

function obstacleTo(fields: FieldDef[], writes: RowWrite<unknown>[]): string | undefined {
  const excess = fields.length - LIMITS.fields;
  if (excess > 0) {
    return `A collection holds up to ${LIMITS.fields} fields. Skip ${counted(excess, 'more column')}.`;
  }
  const notesId = notesFieldOf(fields)?.id ?? '';
  const overfull = writes.find(
    ({ kept, seq, values }) =>
      (kept.length || seq) &&
      lengthError((values[notesId] as string | undefined) ?? '', LIMITS.notesLength),
  );
  return (
    overfull &&
    `Row ${thousands(overfull.number)} has more text than the ${thousands(LIMITS.notesLength)} characters that notes hold. Shorten it, or skip its column.`
  );
}

export async function planImport<F extends { name: string }>(
  table: Table,
  target: Target,
  choices: PlanChoices<F>,
  context: Context & { newId(): string },
): Promise<ImportPlan<F>> {
  const { job } = context;
  const template = new GrowingTemplate(target.template, context.newId);
  const { columns, isCrowded } = await planColumns(table, choices.columns, template, context);
  const { rows, missingPictures } = await readRows(table, columns, choices.pictures, job);

  const { fields } = template;
  if (target.isNew && !target.template.fields.length) template.addDefaultFields();
  const needsNotes = rows.some(({ kept }) => kept.length);
  const notes = notesFieldOf(fields) ?? (needsNotes ? template.add(NOTES_SPEC) : undefined);
  const setting = { plans: columns, fields, notes };

  const fresh: Values[] = [];
  await inTurns(rows, job, (row) => void fresh.push(valuesOf(row, notes)));
  const held = target.items.map(({ values }) => values);
  const pairs = await pairWithOwned(fresh, held, setting, job);

  const writes: RowWrite<F>[] = [];
  const owned: ImportPlan<F>['owned'] = [];
  const near: ImportPlan<F>['near'] = [];
  const differing = new Set<FieldDef>();
  let newCount = 0;
  await inTurns(rows, job, (row, at) => {
    const { number, kept, pictures, values: rowValues } = row;
    const add = () => void writes.push({ number, kept, pictures, rowValues, values: fresh[at]! });
    const { at: itemAt = -1, isNear } = pairs.get(at) ?? {};
    const item = target.items[itemAt];
    if (item && isNear) near.push({ row: number, values: fresh[at]!, item: item.values });
    const isOwned = isNear ? choices.isSame[number] : Boolean(item);
    if (isOwned === undefined) return;
    if (!item || !isOwned) {
      newCount++;
      return add();
    }

    const { changes, differing: own, ...update } = updateOf(row, item.values, setting, choices);
    const newPictures = sumBy(update.pictures, ({ files }) => files.length);
    own.forEach((field) => differing.add(field));
    owned.push({ row: number, values: item.values, changes, newPictures });
    if (choices.whenOwned === 'add') add();
    else if (choices.whenOwned === 'update' && (changes.length || newPictures))
      writes.push({ ...update, number, rowValues, seq: item.seq });
  });

  const missingRequired = fields
    .filter(mustHoldValue)
    .map((field) => {
      const lacks = ({ values, pictures }: RowWrite<F>) =>
        values[field.id] === undefined && !pictures.some((added) => added.field === field);
      return { field, rows: writes.filter(lacks).map(({ number }) => number) };
    })
    .filter((missing) => missing.rows.length);
  const obstacle = obstacleTo(fields, writes);
  return {
    columns,
    fields,
    writes,
    sums: await sumsOf(fresh, fields, job),
    newCount,
    owned,
    differing: fields.filter((field) => differing.has(field)),
    near,
    missingPictures,
    missingRequired,
    isCrowded,
    obstacle,
  };
}
