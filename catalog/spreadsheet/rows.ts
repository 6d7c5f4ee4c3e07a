// Turns rows into values. No row is dropped, and a cell that its field cannot hold is kept as text.
import type { Job } from '@/utils/job';

import { holdsFiles } from '../fields/traits';
import { withNoteLines, noteLine } from '../item/keptInNotes';
import type { FieldDef, Place, Value, Values } from '../types';
import { cellText, isFilled, type Cell } from './cells';
import type { ColumnPlan } from './columns';
import { inTurns } from './inTurns';
import { isStoredName, isWebAddress } from './pictures';
import { statusOf } from './status';
import type { Table } from './table';

export interface ImportRow<F = unknown> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** What its cells say. An explicit "no" is here as false. */
  values: Values;
  /** Lines for the notes. */
  kept: string[];
  pictures: { field: FieldDef; files: F[] }[];
}

export interface MissingPicture {
  row: number;
  name: string;
}

export async function readRows<F>(
  table: Table,
  plans: ColumnPlan[],
  findPicture: (name: string) => F | undefined,
  job: Job,
): Promise<{ rows: ImportRow<F>[]; missingPictures: MissingPicture[] }> {
  const missingPictures: MissingPicture[] = [];

  function addPictures(
    row: ImportRow<F>,
    { column }: ColumnPlan,
    field: FieldDef,
    names: string[],
  ) {
    const files: F[] = [];
    for (const name of names) {
      const file = findPicture(name);
      if (file) files.push(file);
      else if (!isWebAddress(name)) missingPictures.push({ row: row.number, name });
      if (!file && !isStoredName(name)) row.kept.push(noteLine(column.name, name));
    }
    if (files.length) row.pictures.push({ field, files });
  }

  function addLabel({ values }: ImportRow<F>, field: FieldDef | undefined, cell: Cell): boolean {
    const place = field?.type === 'location' && (values[field.id] as Place | undefined);
    if (place) values[field.id] = { ...place, label: cellText(cell) };
    return Boolean(place);
  }

  const fillers = plans.flatMap((plan, at) => {
    const { column, destination, field, readings } = plan;
    if (destination.kind === 'skip') return [];
    const isOfPictures = field && holdsFiles(field);
    return (row: ImportRow<F>, { [column.index]: cell }: Cell[]) => {
      if (!isFilled(cell)) return;
      if (destination.kind === 'label' && addLabel(row, plans[at - 1]?.field, cell)) return;
      if (destination.kind === 'status' && statusOf(cell) && !statusOf(cell)?.saysMore) return;
      const reading = readings ? readings.get(cell) : null;
      if (reading === undefined) return;
      if (reading === null || !field) row.kept.push(noteLine(column.name, cellText(cell)));
      else if (isOfPictures) addPictures(row, plan, field, reading as string[]);
      else row.values[field.id] = reading;
    };
  });

  const rows: ImportRow<F>[] = [];
  await inTurns(table.rows, job, (cells, at) => {
    const row: ImportRow<F> = { number: table.rowNumbers[at]!, values: {}, kept: [], pictures: [] };
    for (const fill of fillers) fill(row, cells);
    rows.push(row);
  });
  return { rows, missingPictures };
}

function keepingLabel(value: Value, earlier: Value | undefined): Value {
  const { lat, lng, label } = value as Place;
  const before = earlier as Place | undefined;
  return label === '' && before?.lat === lat && before.lng === lng ? before : value;
}

/** An item's values once the row has been written over them. An empty cell erases nothing. */
export function valuesAfter(row: ImportRow, notes: FieldDef | undefined, before?: Values): Values {
  const after = { ...before };
  for (const id in row.values) {
    const value = row.values[id]!;
    if (value === false) delete after[id];
    else after[id] = before ? keepingLabel(value, before[id]) : value;
  }
  if (notes && row.kept.length) {
    after[notes.id] = withNoteLines(after[notes.id] as string | undefined, row.kept);
  }
  return after;
}
