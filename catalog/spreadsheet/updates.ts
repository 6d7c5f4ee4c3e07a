// What a row changes in the item that it stands for. An empty cell erases nothing.
import { isEqual } from 'es-toolkit';

import { withNoteLines, withoutLinesUnder } from '../item/keptInNotes';
import type { FieldDef, Place, Value, Values } from '../types';
import type { ColumnPlan } from './columns';
import { keptLines, type ImportRow } from './rows';

export interface UpdateChoices {
  /** By field name: whether it takes the file's values. Left out, `isUpdatedAtFirst` decides. */
  isUpdated: Record<string, boolean>;
  /** Otherwise the file's lines are added to those in the app. */
  replacesNotes: boolean;
}

export interface Change {
  field: FieldDef;
  before?: Value;
  after?: Value;
}

export interface Update<F> extends Pick<ImportRow<F>, 'kept' | 'pictures'> {
  values: Values;
  changes: Change[];
  /** The fields in which the row differs, whether or not they are left alone. */
  differing: FieldDef[];
}

/** A name or series that differs from the file's has most likely been mended in the app. */
export const isUpdated = (field: FieldDef, choices: UpdateChoices): boolean =>
  choices.isUpdated[field.name] ?? (field.role !== 'title' && field.role !== 'series');

function keepingLabel(value: Value, earlier: Value | undefined): Value {
  const { lat, lng, label } = value as Place;
  const before = earlier as Place | undefined;
  return label === '' && before?.lat === lat && before.lng === lng ? before : value;
}

function joinedNotes(own: string | undefined, fromFile: string): string {
  if (!own || fromFile.includes(own)) return fromFile;
  return own.includes(fromFile) ? own : withNoteLines(own, fromFile.split('\n'));
}

export function updateOf<F>(
  row: ImportRow<F>,
  before: Values,
  { plans, fields, notes }: { plans: ColumnPlan[]; fields: FieldDef[]; notes?: FieldDef },
  choices: UpdateChoices,
): Update<F> {
  const values = { ...before };
  const differing = new Set<FieldDef>();
  // Files are renamed as they come in, so there is no telling which ones an item has already.
  const pictures = row.pictures.filter(({ field }) => !before[field.id]);
  /** The columns whose lines in the notes stood in for a value that has now come. */
  const outdated: string[] = [];
  for (const { column, field } of plans) {
    if (!field) continue;
    const [own, read] = [before[field.id], row.values[field.id]];
    if (pictures.some((added) => added.field === field)) outdated.push(column.name);
    if (read === undefined) continue;
    const value = read === false ? undefined : keepingLabel(read, own);
    if (isEqual(value, own)) continue;
    differing.add(field);
    // A gap in the name or series is filled in any case.
    if (!isUpdated(field, choices) && (own !== undefined || field.name in choices.isUpdated))
      continue;
    if (own === undefined) outdated.push(column.name);
    const isJoined = field.type === 'notes' && !choices.replacesNotes;
    if (value === undefined) delete values[field.id];
    else
      values[field.id] = isJoined ? joinedNotes(own as string | undefined, value as string) : value;
  }

  const kept = row.kept.filter(({ field }) => {
    if (field?.type === 'photos') return false;
    if (field) differing.add(field);
    return !field || choices.isUpdated[field.name] !== false;
  });
  if (notes) {
    const replaced = kept.filter(({ field }) => !field || before[field.id] === undefined);
    const [text, lines] = [values[notes.id] as string | undefined, keptLines(kept)];
    const stale = [...outdated, ...replaced.map(({ name }) => name)];
    const after = withNoteLines(withoutLinesUnder(stale, text, lines), lines);
    if (after) values[notes.id] = after;
    else delete values[notes.id];
  }
  const changes = fields
    .filter(({ id }) => values[id] !== before[id] && !isEqual(values[id], before[id]))
    .map((field) => ({ field, before: before[field.id], after: values[field.id] }));
  return { values, changes, differing: [...differing], kept, pictures };
}
