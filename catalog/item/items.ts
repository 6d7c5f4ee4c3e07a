// Facts that follow from an item's values and its template.
import { dotted } from '@/utils/words';

import { displayValue, rulesOf } from '../fields';
import { fieldWithRole } from '../template/roles';
import type { FieldDef, Locale, Media, MediaKind, Role, Template, Value, Values } from '../types';

export const UNTITLED = 'Untitled';

export function titleOf(values: Values, { fields }: Pick<Template, 'fields'>): string {
  const field = fieldWithRole('title', fields);
  const title = field && values[field.id];
  return (typeof title === 'string' && title.trim()) || UNTITLED;
}

function textIn(role: Role, values: Values, fields: FieldDef[], locale: Locale): string {
  const field = fieldWithRole(role, fields);
  return field ? displayValue(field, values[field.id], locale) : '';
}

export function seriesOf(values: Values, fields: FieldDef[], locale: Locale): string {
  return textIn('series', values, fields, locale);
}

const withHash = (number: string) => number && `#${number.replace(/^#/, '')}`;

/** "#57", or the box code where there is no number. Empty with neither. */
export function boxNumberOf(values: Values, fields: FieldDef[], locale: Locale): string {
  return withHash(
    textIn('boxNumber', values, fields, locale) || textIn('boxCode', values, fields, locale),
  );
}

/** "DC Heroes · #1". */
export function subtitleOf(values: Values, fields: FieldDef[], locale: Locale): string {
  return dotted(seriesOf(values, fields, locale), boxNumberOf(values, fields, locale));
}

/** An empty value leaves no key. */
export function withValue(values: Values, { id }: FieldDef, value: Value | undefined): Values {
  const changed = { ...values };
  if (value === undefined) delete changed[id];
  else changed[id] = value;
  return changed;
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

/** The picture that stands for the item: its first photo, or else a video or a sketch. */
export function leadingMediaId(values: Values, fields: FieldDef[]): string | undefined {
  return (
    firstMediaId('photo', values, fields) ??
    firstMediaId('video', values, fields) ??
    firstMediaId('sketch', values, fields)
  );
}

/** Mapping an id to [] drops it. */
export function withMediaIds(
  values: Values,
  fields: FieldDef[],
  newIdOf: (id: string) => string | never[],
): Values {
  const replaced = { ...values };
  for (const field of fields) {
    if (!rulesOf(field).mediaKind || !values[field.id]) continue;
    const ids = mediaIdsIn(values, [field]).flatMap(newIdOf);
    if (ids.length) replaced[field.id] = ids;
    else delete replaced[field.id];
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

/** A value worded to stand without its field's name. */
export function briefValue(field: FieldDef, values: Values, locale: Locale): string {
  const shown = displayValue(field, values[field.id], locale);
  if (!shown) return '';
  if (rulesOf(field).isYesOrNo) return field.name;
  return field.role === 'boxNumber' || field.role === 'boxCode' ? withHash(shown) : shown;
}
