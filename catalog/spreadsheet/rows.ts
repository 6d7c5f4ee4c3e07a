// Turns rows into values. No row is dropped, and a cell that its field cannot hold is kept as text.
import type { Job } from '@/utils/job';

import { holdsFiles } from '../fields/traits';
import { withNoteLines, noteLine } from '../item/keptInNotes';
import type { FieldDef, Place, Values } from '../types';
import { cellText, isFilled, type Cell } from './cells';
import type { ColumnPlan } from './columns';
import { inTurns } from './inTurns';
import { isStoredName, isWebAddress, matchPictures } from './pictures';
import { isPlainStatus } from './status';
import type { Table } from './table';

/** A cell, or a picture's name, that goes to the notes. */
export interface KeptCell {
  /** Of its column. */
  name: string;
  text: string;
  field?: FieldDef;
}

export interface ImportRow<F = unknown> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** What its cells say. An explicit "no" is here as false. */
  values: Values;
  kept: KeptCell[];
  pictures: { field: FieldDef; files: F[] }[];
}

export interface MissingPicture {
  row: number;
  name: string;
  /** It fits a picked file, but not clearly. */
  isInDoubt: boolean;
}

export async function readRows<F extends { name: string }>(
  table: Table,
  plans: ColumnPlan[],
  picked: F[],
  job: Job,
): Promise<{ rows: ImportRow<F>[]; missingPictures: MissingPicture[] }> {
  const missingPictures: MissingPicture[] = [];
  const named = plans.flatMap(({ field, readings }) =>
    picked.length && field && readings && holdsFiles(field)
      ? [...readings.values()].flatMap((names) => (names ?? []) as string[])
      : [],
  );
  const matches = await matchPictures(named, picked, job);

  function addPictures(
    row: ImportRow<F>,
    { column }: ColumnPlan,
    field: FieldDef,
    names: string[],
  ) {
    const files: F[] = [];
    for (const name of names) {
      const file = matches.get(name);
      if (file) files.push(file);
      else if (!isWebAddress(name))
        missingPictures.push({ row: row.number, name, isInDoubt: file === null });
      if (!file && !isStoredName(name)) row.kept.push({ name: column.name, text: name, field });
    }
    if (files.length) row.pictures.push({ field, files });
  }

  function addLabel({ values }: ImportRow<F>, field: FieldDef | undefined, cell: Cell): boolean {
    const place = field?.type === 'location' && (values[field.id] as Place | undefined);
    if (place) values[field.id] = { ...place, label: cellText(cell) };
    return Boolean(place);
  }

  const fillers = plans.flatMap((plan, at) => {
    const { column, destination, field, readings, timed } = plan;
    if (destination.kind === 'skip') return [];
    const plainStatuses = new Set(
      destination.kind === 'status' ? column.distinct.filter(isPlainStatus) : [],
    );
    const isOfPictures = field && holdsFiles(field);
    return (row: ImportRow<F>, { [column.index]: cell }: Cell[]) => {
      if (!isFilled(cell)) return;
      if (destination.kind === 'label' && addLabel(row, plans[at - 1]?.field, cell)) return;
      if (plainStatuses.has(cell)) return;
      const reading = readings ? readings.get(cell) : null;
      if (reading === undefined) return;
      if (reading === null || timed?.has(cell))
        row.kept.push({ name: column.name, text: cellText(cell), field });
      if (reading === null || !field) return;
      if (isOfPictures) addPictures(row, plan, field, reading as string[]);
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

export const keptLines = (kept: KeptCell[]): string[] =>
  kept.map(({ name, text }) => noteLine(name, text));

/** Those of a new item. The row's own are used where they will do, since there may be 100,000. */
export function valuesOf(row: ImportRow, notes: FieldDef | undefined): Values {
  if (!row.kept.length && !Object.values(row.values).includes(false)) return row.values;
  const values: Values = {};
  for (const id in row.values) if (row.values[id] !== false) values[id] = row.values[id]!;
  if (notes && row.kept.length) {
    values[notes.id] = withNoteLines(values[notes.id] as string | undefined, keptLines(row.kept));
  }
  return values;
}
