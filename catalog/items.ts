// Facts that follow from an item's values and its template.
import { displayValue, rulesOf } from './fields';
import type { FieldDef, Locale, Media, MediaKind, Template, Values } from './types';

export const UNTITLED = 'Untitled';

export function titleOf(values: Values, { collection }: Template): string {
  const title = collection.titleFieldId && values[collection.titleFieldId];
  return (typeof title === 'string' && title.trim()) || UNTITLED;
}

export function fieldsHolding(kind: MediaKind, fields: FieldDef[]): FieldDef[] {
  return fields.filter((field) => rulesOf(field).mediaKind === kind);
}

/** The ids in an item's media fields, or in a draft's. */
export function mediaIdsIn(values: Record<string, unknown>, fields: FieldDef[]): string[] {
  return fields.flatMap((field) =>
    rulesOf(field).mediaKind ? ((values[field.id] as string[] | undefined) ?? []) : [],
  );
}

export function firstMediaId(
  kind: MediaKind,
  values: Values,
  fields: FieldDef[],
): string | undefined {
  return mediaIdsIn(values, fieldsHolding(kind, fields))[0];
}

/** Mapping an id to [] drops it. */
export function withMediaIds(
  values: Values,
  fields: FieldDef[],
  newIdOf: (id: string) => string | [],
): Values {
  const replaced = { ...values };
  for (const field of fields) {
    const ids = mediaIdsIn(values, [field]);
    if (ids.length) replaced[field.id] = ids.flatMap(newIdOf);
  }
  return replaced;
}

export function filesOf(media: Pick<Media, 'localUri' | 'thumbUri'>[]): string[] {
  return media.flatMap(({ localUri, thumbUri }) => (thumbUri ? [localUri, thumbUri] : [localUri]));
}

/** A list, since an object keyed by ids that never repeat is slow to build. */
export type MediaFiles = [id: string, localUri: string, thumbUri: string | null][];

export function filesWithId(
  id: string | undefined,
  files: MediaFiles,
): Partial<Pick<Media, 'localUri' | 'thumbUri'>> {
  const [, localUri, thumbUri] = files.find(([own]) => own === id) ?? [];
  return { localUri, thumbUri };
}

/** The whole-number field that tells figures of the same name apart. */
export function catalogueNumberField(fields: FieldDef[]): FieldDef | undefined {
  return fields.find((field) => field.type === 'number' && field.name.toLowerCase() === 'number');
}

/** A value worded to stand without its field's name. */
export function briefValue(field: FieldDef, values: Values, locale: Locale): string {
  const shown = displayValue(field, values[field.id], locale);
  if (!shown) return '';
  if (rulesOf(field).unsetIsLowest) return field.name;
  return field === catalogueNumberField([field]) ? `#${shown}` : shown;
}
