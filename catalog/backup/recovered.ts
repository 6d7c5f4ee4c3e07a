// Collections and fields to take the place of lost ones, so that their items and values are kept.
import { LIMITS } from '@/constants/limits';

import { FIELD_TYPES, rulesOf } from '../fields';
import { isString, isStrings } from '../fields/rules';
import { freeName } from '../template/naming';
import { blankCollection, fieldSpec } from '../template/templates';
import type { Collection, FieldDef, FieldType, Media, MediaKind, Template } from '../types';

export const RECOVERED_COLLECTION = 'Recovered collection';
export const RECOVERED_FIELD = 'Recovered field';

/** The narrower come first. */
const TYPES: FieldType[] = [
  'checkbox',
  'number',
  'date',
  'time',
  'color',
  'location',
  'stopwatch',
  'text',
  'notes',
  'choices',
  'list',
];

interface Seen {
  /** Those that every value so far fits. */
  types: FieldType[];
  options: Set<string>;
  decimals: number;
  mediaKind?: MediaKind;
}

export function recoveredCollection(id: string, at: number, now: string): Collection {
  return blankCollection(id, at ? `${RECOVERED_COLLECTION} ${at + 1}` : RECOVERED_COLLECTION, now);
}

/** Works out one collection's lost fields from their values. */
export class RecoveredFields {
  private readonly seen = new Map<string, Seen>();

  get count(): number {
    return this.seen.size;
  }

  /** `media` are the item's own. */
  note(fieldId: string, value: unknown, media: Media[]): void {
    const seen: Seen = this.seen.get(fieldId) ?? { types: TYPES, options: new Set(), decimals: 0 };
    if (isStrings(value)) {
      seen.mediaKind ??= media.find(({ id }) => value.includes(id))?.kind;
      if (seen.types.includes('choices')) for (const option of value) seen.options.add(option);
    }
    if (typeof value === 'number')
      seen.decimals = Math.max(seen.decimals, String(value).split('.')[1]?.length ?? 0);
    const fits = (type: FieldType) =>
      rulesOf({ type }).isValue(value) &&
      !(
        type === 'text' &&
        isString(value) &&
        (value.includes('\n') || value.length > LIMITS.textLength)
      ) &&
      !(type === 'choices' && seen.options.size > LIMITS.options);
    const types = seen.types.filter(fits);
    if (types.length) this.seen.set(fieldId, { ...seen, types });
  }

  /** As many as the template has room for. The first text is the title, if that was lost too. */
  fieldsFor({ collection, fields }: Template): FieldDef[] {
    const all = [...fields];
    for (const [id, { types, options, decimals, mediaKind }] of this.seen) {
      if (all.length >= LIMITS.fields) break;
      const type = mediaKind
        ? FIELD_TYPES.find((type) => rulesOf({ type }).mediaKind === mediaKind)!
        : types[0]!;
      const name = freeName(
        RECOVERED_FIELD,
        all.map((field) => field.name),
      );
      const spec = fieldSpec(name, type, {
        role: type === 'text' && !all.some(({ role }) => role === 'title') ? 'title' : null,
        options: type === 'choices' ? [...options] : [],
        decimals: Math.min(decimals, LIMITS.decimals),
      });
      all.push({ ...spec, id, collectionId: collection.id, order: all.length });
    }
    return all.slice(fields.length);
  }
}
