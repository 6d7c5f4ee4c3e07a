// What was entered for a new item, restated as changes to a stored one that is the same figure.
import { isEqual, mergeWith, union } from 'es-toolkit';

import { inputFor, rulesOf } from '../fields';
import { holdsFiles } from '../fields/traits';
import { withNoteLines } from '../item/keptInNotes';
import type { FieldDef, FieldType, Input, InputByType, Locale, Values } from '../types';
import { fieldsWithDraft, holdsValue, reconciled, type Draft } from './drafts';

/** The types that have room for both values. */
const JOINS: { [T in FieldType]?: (held: InputByType[T], entered: InputByType[T]) => Input } = {
  notes: (held, entered) => withNoteLines(held, [entered]),
  list: (held, entered) => [...held, ...entered].map(({ text }, at) => ({ key: `${at}`, text })),
};

function joined(field: FieldDef, held: Input, entered: Input): Input {
  if (isEqual(held, rulesOf(field).blank)) return entered;
  // The title was typed only as far as it took to find the figure.
  if (field.role === 'title') return held;
  // The new photo is of the collector's own box, so it becomes the thumbnail.
  if (holdsFiles(field)) return [...(entered as string[]), ...(held as string[])];
  return JOINS[field.type]?.(held as never, entered as never) ?? entered;
}

/** `own` is the stored item's draft, which may be empty. Where both have one value, the new wins. */
export function mergedDraft(
  entered: Draft,
  own: Draft,
  stored: { fields: FieldDef[]; values: Values },
  locale: Locale,
): Draft {
  const base = reconciled(own, stored.fields);
  const extra = reconciled(entered, [...stored.fields, ...base.addedFields]);
  const merged: Draft = {
    ...extra,
    ...base,
    inputs: { ...base.inputs },
    addedFields: [...base.addedFields, ...extra.addedFields],
    addedOptions: mergeWith(
      { ...base.addedOptions },
      extra.addedOptions,
      (one: string[] = [], other: string[]) => union(one, other),
    ),
    media: [...base.media, ...extra.media.map((media) => ({ ...media, itemId: own.itemId }))],
    unfinished: { ...base.unfinished, ...extra.unfinished },
    updatedAt: entered.updatedAt,
  };
  for (const field of fieldsWithDraft(stored.fields, merged)) {
    if (!holdsValue(extra, field)) continue;
    const { [field.id]: held = inputFor(field, stored.values[field.id], locale) } = base.inputs;
    merged.inputs[field.id] = joined(field, held, extra.inputs[field.id]!);
  }
  return merged;
}
