// Where each field stands in the editor, and which start folded.
import { compact, difference, partition, uniq } from 'es-toolkit';

import { rulesOf } from '../fields';
import { fieldsHolding } from '../item/items';
import { notesFieldOf } from '../item/keptInNotes';
import { fieldWithRole } from '../template/roles';
import type { FieldDef } from '../types';

const MOST_FIELDS_UNFOLDED = 10;

export const isLongTemplate = (fields: FieldDef[]): boolean => fields.length > MOST_FIELDS_UNFOLDED;

/** The field that supplies the item's thumbnail. */
export function leadingField(fields: FieldDef[]): FieldDef | undefined {
  return (['photo', 'video', 'sketch'] as const).flatMap((kind) => fieldsHolding(kind, fields))[0];
}

/** What is entered with the box in hand. */
function essentialFields(fields: FieldDef[]): FieldDef[] {
  const roles = ['title', 'series', 'boxNumber', 'boxCode', 'condition'] as const;
  return uniq(
    compact([
      leadingField(fields),
      ...roles.map((role) => fieldWithRole(role, fields)),
      notesFieldOf(fields),
      fieldsHolding('audio', fields)[0],
    ]),
  );
}

/** The ids of the fields that start as a small control. `isWanted` keeps one open. */
export function foldedIds(fields: FieldDef[], isWanted: (field: FieldDef) => boolean): Set<string> {
  if (!isLongTemplate(fields)) return new Set();
  const alwaysOpen = essentialFields(fields).filter(({ role }) => role !== 'boxCode');
  return new Set(
    difference(fields, alwaysOpen)
      .filter((field) => !field.required && !isWanted(field))
      .map(({ id }) => id),
  );
}

export interface EditorLayout {
  /** The essentials, then the others in template order. */
  open: FieldDef[];
  /** These keep their place once opened. */
  folded: FieldDef[];
  /** The draft's new details, which join at the end. */
  added: FieldDef[];
}

export function editorLayout(
  fields: FieldDef[],
  folded: ReadonlySet<string>,
  isAdded: (field: FieldDef) => boolean,
): EditorLayout {
  const [small, whole] = partition(fields, ({ id }) => folded.has(id));
  const essentials = essentialFields(fields).filter(({ id }) => !folded.has(id));
  const [added, others] = partition(difference(whole, essentials), isAdded);
  return { open: [...essentials, ...others], folded: small, added };
}

/** A typed series and the number that follows it share a line, as they do on the box. */
export function pairedFields(ordered: FieldDef[]): FieldDef[] {
  const at = ordered.findIndex((field) => field.role === 'series' && rulesOf(field).singleLine);
  return at >= 0 && ordered[at + 1]?.role === 'boxNumber' ? ordered.slice(at, at + 2) : [];
}
