// An item's unsaved changes, restated for the collection that it moves to.
import { difference } from 'es-toolkit';

import { fieldsWithDraft, reconciled, type Draft } from '../editor/drafts';
import { inputFor, rulesOf } from '../fields';
import { hasOptions } from '../fields/traits';
import { notesFieldOf, withNoteLines } from '../item/keptInNotes';
import { appendedField } from '../template/templates';
import type { FieldDef, Input, Template } from '../types';
import { fitter } from './fitting';
import type { MovePlan, MoveChoices } from './movePlan';

/** Undefined where the other field cannot hold all of it. */
function inputAcross(input: Input, from: FieldDef, to: FieldDef, { locale }: MoveChoices) {
  // Save reads it afresh, and says so if it does not suit.
  if (from.type === to.type) return input;
  const parsed = rulesOf(from).parse(input, from, locale);
  if (parsed.error !== undefined) return undefined;
  if (parsed.value === undefined) return rulesOf(to).blank;
  const { value, isWhole } = fitter(from, to)(parsed.value);
  return isWhole ? inputFor(to, value, locale) : undefined;
}

/** What has no place there becomes a detail that the draft adds. `lines` are what the item's notes gained. */
export function movedDraft(
  given: Draft,
  source: Template,
  plan: MovePlan,
  lines: string[],
  choices: MoveChoices,
): Draft {
  const { collection, fields } = plan.template;
  const draft = reconciled(given, source.fields);
  const moved: Draft = {
    ...draft,
    collectionId: collection.id,
    inputs: {},
    addedFields: [],
    addedOptions: {},
    pickingFor: null,
  };
  for (const from of fieldsWithDraft(source.fields, draft)) {
    const input = draft.inputs[from.id];
    const isAdded = draft.addedFields.some(({ id }) => id === from.id);
    if (input === undefined && !isAdded) continue;
    const to = plan.partnerOf(from.id);
    const across = to && input !== undefined ? inputAcross(input, from, to, choices) : undefined;
    if (to && across !== undefined) {
      moved.inputs[to.id] = across;
      const missing = hasOptions(to) ? difference(across as string[], to.options) : [];
      if (missing.length) moved.addedOptions[to.id] = missing;
      continue;
    }
    const id = choices.newId();
    const others = [...fields, ...moved.addedFields];
    moved.addedFields.push(appendedField(from, others, { id, collectionId: collection.id }));
    if (input !== undefined) moved.inputs[id] = input;
  }
  // Saving the draft's notes replaces the item's.
  const notesId = notesFieldOf(fields)?.id ?? '';
  const typedNotes = moved.inputs[notesId] as string | undefined;
  if (typedNotes !== undefined) moved.inputs[notesId] = withNoteLines(typedNotes, lines);
  return reconciled(moved, fields);
}
