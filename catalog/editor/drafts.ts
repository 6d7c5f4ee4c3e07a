// A draft is the unsaved difference from a stored item and its template.
import {
  difference,
  isEqual,
  mapKeys,
  mapValues,
  omit,
  omitBy,
  pick,
  pickBy,
  uniq,
} from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { inputFor, readInput, rulesOf } from '../fields';
import type { Renames } from '../fields/rules';
import { mediaIdsIn } from '../item/items';
import type { SketchInProgress } from '../media/strokes';
import { OPTIONS_ARE_FULL, freeName, sameName } from '../template/naming';
import type { FieldDef, Input, Locale, Media, Value, Values } from '../types';

/** Work on a field's pictures that has no file in the media folder yet. */
interface Unfinished {
  sketch?: SketchInProgress;
  /** Quarter turns, by media id. */
  turns?: Record<string, number>;
  /** The camera's own temporary files, by the id that each photo will have. */
  shots?: Record<string, string>;
}

export interface Draft {
  collectionId: string;
  /** Fixed when the draft starts, so that saving twice cannot make two items. */
  itemId: string;
  isNew: boolean;
  /** Only the fields that were changed. An untouched value is never read back from text. */
  inputs: Record<string, Input>;
  addedFields: FieldDef[];
  addedOptions: Record<string, string[]>;
  /** Records whose files belong to the draft: new media, and rotated versions of stored ones. */
  media: Media[];
  /** By field id. Attachments finishes it before Save. */
  unfinished?: Record<string, Unfinished>;
  /** The field that an open camera or picker is for, in case Android kills the app behind it. */
  pickingFor: string | null;
  updatedAt: string;
}

/** One draft per edited item, and one new-item draft per collection. */
export function draftKey(collectionId: string, itemId?: string): string {
  return itemId ?? `new:${collectionId}`;
}

export function keyOfDraft(draft: Draft): string {
  return draftKey(draft.collectionId, draft.isNew ? undefined : draft.itemId);
}

export function emptyDraft(
  collectionId: string,
  itemId: string,
  isNew: boolean,
  now: string,
): Draft {
  return {
    collectionId,
    itemId,
    isNew,
    inputs: {},
    addedFields: [],
    addedOptions: {},
    media: [],
    pickingFor: null,
    updatedAt: now,
  };
}

export function hasChanges(draft: Draft): boolean {
  const { inputs, addedFields, addedOptions, media, unfinished = {} } = draft;
  return [inputs, addedFields, addedOptions, media, unfinished].some(
    (part) => Object.keys(part).length,
  );
}

/** The template as it will be once the draft is saved. */
export function fieldsWithDraft(stored: FieldDef[], draft: Draft): FieldDef[] {
  return [...stored, ...draft.addedFields].map((field) => {
    const added = draft.addedOptions[field.id];
    return added ? { ...field, options: uniq([...field.options, ...added]) } : field;
  });
}

export function isUntouched(
  field: FieldDef,
  input: Input,
  stored: Value | undefined,
  locale: Locale,
): boolean {
  return isEqual(input, inputFor(field, stored, locale));
}

export function readDraft(
  draft: Draft,
  fields: FieldDef[],
  stored: Values,
  locale: Locale,
): { values: Values; errors: Record<string, string> } {
  const values: Values = {};
  const errors: Record<string, string> = {};
  for (const field of fields) {
    const [input, kept] = [draft.inputs[field.id], stored[field.id]];
    const parsed =
      input === undefined && kept !== undefined
        ? { value: kept }
        : readInput(field, input === undefined ? rulesOf(field).blank : input, locale);
    // Another draft may have taken the last place since this one added its option.
    const excess = field.options.length > LIMITS.options && draft.addedOptions[field.id]?.at(-1);
    if (excess) errors[field.id] = `${OPTIONS_ARE_FULL} Untick “${excess}” to save.`;
    else if (parsed.error !== undefined) errors[field.id] = parsed.error;
    else if (parsed.value !== undefined) values[field.id] = parsed.value;
  }
  return { values, errors };
}

export function holdsValue(draft: Draft, field: FieldDef): boolean {
  const input = draft.inputs[field.id];
  return input !== undefined && !isEqual(input, rulesOf(field).blank);
}

export function withoutField(draft: Draft, field: FieldDef): Draft {
  const mediaIds = mediaIdsIn(draft.inputs, [field]);
  return {
    ...draft,
    inputs: omit(draft.inputs, [field.id]),
    addedFields: draft.addedFields.filter(({ id }) => id !== field.id),
    addedOptions: omit(draft.addedOptions, [field.id]),
    ...(draft.unfinished && { unfinished: omit(draft.unfinished, [field.id]) }),
    media: draft.media.filter(({ id }) => !mediaIds.includes(id)),
    pickingFor: draft.pickingFor === field.id ? null : draft.pickingFor,
  };
}

/** The part that `withoutField` takes away. */
export function onlyField(draft: Draft, field: FieldDef): Draft {
  const rest = withoutField(draft, field);
  return {
    ...draft,
    inputs: pick(draft.inputs, [field.id]),
    addedFields: difference(draft.addedFields, rest.addedFields),
    addedOptions: pick(draft.addedOptions, [field.id]),
    media: difference(draft.media, rest.media),
  };
}

/** Leaves out whatever is just as it was given: a head start is nothing that the collector entered. */
export function withoutGiven(draft: Draft, given: Draft): Draft {
  const differing = <T>(own: Record<string, T>, other: Record<string, T>) =>
    omitBy(own, (entry, id) => isEqual(entry, other[id])) as Record<string, T>;
  return {
    ...draft,
    inputs: differing(draft.inputs, given.inputs),
    addedFields: difference(draft.addedFields, given.addedFields),
    addedOptions: differing(draft.addedOptions, given.addedOptions),
  };
}

/** An option that the draft added lasts only while it is ticked. */
export function withoutUnchosenOptions(draft: Draft): Draft {
  const chosen = mapValues(draft.addedOptions, (added, id) =>
    added.filter((option) => (draft.inputs[id] as string[] | undefined)?.includes(option)),
  );
  const addedOptions = pickBy(chosen, (added) => added.length > 0) as Draft['addedOptions'];
  return isEqual(addedOptions, draft.addedOptions) ? draft : { ...draft, addedOptions };
}

/** Follows renamed and removed options. Typed text needs no following: Save reads it afresh. */
export function withRenamedOptions(draft: Draft, field: FieldDef, renames: Renames): Draft {
  const selected = draft.inputs[field.id];
  const rules = rulesOf(field);
  if (rules.settings !== 'options' || selected === undefined) return draft;
  const [offered = field] = fieldsWithDraft([field], draft);
  const followed = rules.conform?.(selected as string[], offered, renames) as string[] | undefined;
  return { ...draft, inputs: { ...draft.inputs, [field.id]: followed ?? [] } };
}

/** Settles details and options that the draft added and the template has since gained too. */
export function reconciled(draft: Draft, stored: FieldDef[]): Draft {
  let next = draft;
  for (const added of draft.addedFields) {
    const namesake = stored.find((field) => sameName(field.name, added.name));
    if (!namesake) continue;
    if (namesake.type !== added.type) {
      const name = freeName(
        added.name,
        [...stored, ...next.addedFields].map((field) => field.name),
      );
      const addedFields = next.addedFields.map((field) =>
        field === added ? { ...field, name } : field,
      );
      next = { ...next, addedFields };
      continue;
    }
    const moveKey = (id: string) => (id === added.id ? namesake.id : id);
    const options = [...added.options, ...(next.addedOptions[added.id] ?? [])];
    next = {
      ...next,
      inputs: mapKeys(next.inputs, (_, id) => moveKey(id)),
      addedFields: next.addedFields.filter((field) => field !== added),
      addedOptions: {
        ...omit(next.addedOptions, [added.id]),
        ...(options.length && { [namesake.id]: options }),
      },
      ...(next.unfinished && { unfinished: mapKeys(next.unfinished, (_, id) => moveKey(id)) }),
      pickingFor: next.pickingFor && moveKey(next.pickingFor),
    };
  }
  return stored.reduce(withStoredSpellings, next);
}

function withStoredSpellings(draft: Draft, field: FieldDef): Draft {
  const added = draft.addedOptions[field.id];
  if (!added) return draft;
  const spelled = (option: string) =>
    field.options.find((other) => sameName(other, option)) ?? option;
  const respelled = {
    ...draft,
    addedOptions: { ...draft.addedOptions, [field.id]: added.map(spelled) },
  };
  return withRenamedOptions(
    respelled,
    field,
    new Map(added.map((option) => [option, spelled(option)])),
  );
}
