// Works out all that an import would do. The preview shows it, and the import carries it out.
import { isEqual } from 'es-toolkit';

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
import { pictureFinder } from './pictures';
import type { Context } from './readColumn';
import { readRows, valuesAfter, type ImportRow, type MissingPicture } from './rows';
import type { Table } from './table';

export type WhenOwned = 'skip' | 'update' | 'add';

export interface PlanChoices<F> {
  columns: ColumnChoices;
  whenOwned: WhenOwned;
  pictures: F[];
}

/** The collection that the rows go into. A new one has no fields yet. */
export interface Target {
  template: Template;
  items: { seq: number; values: Values }[];
  isNew: boolean;
}

export interface RowWrite<F> extends Pick<ImportRow<F>, 'number' | 'kept' | 'pictures'> {
  /** Of the whole item, but for its new pictures. */
  values: Values;
  /** Of the item that it updates. */
  seq?: number;
}

export interface ImportPlan<F> {
  columns: ColumnPlan[];
  fields: FieldDef[];
  writes: RowWrite<F>[];
  /** The rows that are already owned, each with its item's values. */
  owned: { row: number; values: Values }[];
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
    ({ kept, values }) => kept.length && lengthError(String(values[notesId]), LIMITS.notesLength),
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
  const findPicture = pictureFinder(choices.pictures);
  const { rows, missingPictures } = await readRows(table, columns, findPicture, job);

  const { fields } = template;
  if (target.isNew) template.furnish();
  const needsNotes = rows.some(({ kept }) => kept.length);
  const notes = notesFieldOf(fields) ?? (needsNotes ? template.add(NOTES_SPEC) : undefined);

  const fresh: Values[] = [];
  await inTurns(rows, job, (row) => void fresh.push(valuesAfter(row, notes)));
  const held = target.items.map(({ values }) => values);
  const pairs = await pairWithOwned(fresh, held, { plans: columns, fields, notes }, job);

  const writes: RowWrite<F>[] = [];
  const owned: ImportPlan<F>['owned'] = [];
  await inTurns(rows, job, (row, at) => {
    const item = target.items[pairs.get(at) ?? -1];
    if (item) owned.push({ row: row.number, values: item.values });
    if (!item || choices.whenOwned === 'add')
      return void writes.push({ ...row, values: fresh[at]! });
    if (choices.whenOwned === 'skip') return;
    const values = valuesAfter(row, notes, item.values);
    // Files are renamed as they come in, so there is no telling which ones an item has already.
    const pictures = row.pictures.filter(({ field }) => !item.values[field.id]);
    const isChanged = pictures.length > 0 || !isEqual(values, item.values);
    if (isChanged) writes.push({ ...row, values, pictures, seq: item.seq });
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
    owned,
    missingPictures,
    missingRequired,
    isCrowded,
    obstacle,
  };
}
