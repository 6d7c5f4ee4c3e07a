// Reads catalog.json from a backup. Nothing in it is trusted until it has passed here.
import { groupBy, pick, sortBy } from 'es-toolkit';
import * as yup from 'yup';

import { LIMITS } from '@/constants/limits';
import { Refusal, messageOf } from '@/utils/errors';
import { cleanText } from '@/utils/words';

import { isInstant } from './calendar';
import { decimalsError, rangeError } from './fieldForm';
import { FIELD_TYPES, inputFor, rulesOf } from './fields';
import { isNumber, isString } from './fields/rules';
import { mediaIdsIn } from './items';
import { nameError, optionError } from './naming';
import { withFields } from './templates';
import type { FieldDef, Item, Media, Template, Value, Values } from './types';
import { upgradeFields, upgradeView, type FirstField } from './upgrade';
import type { View } from './views';

export const BACKUP_FORMAT = 1;
export const CATALOG_ENTRY = 'catalog.json';
export const MEDIA_FOLDER = 'media/';
export const NOT_A_BACKUP = 'This file is not a backup made by this app.';

export interface BackedUpCollection extends Template {
  view: View;
  /** Oldest first. */
  items: Item[];
  media: Media[];
}

const damaged = (detail: string) => new Refusal(`This backup is damaged: ${detail}`);

/** The database orders timestamps as text, so all must be spelled alike. */
const inUtc = (timestamp: string) => new Date(timestamp).toISOString();

const instant = yup
  .string()
  .required()
  .transform((value: unknown) => (isInstant(value) ? inUtc(value) : value))
  .test('instant', '${path} is not a date.', isInstant);
const optionalId = yup.string().nullable().default(null);
const direction = yup.string().oneOf(['asc', 'desc'] as const);
const name = yup
  .string()
  .required()
  .transform((value: unknown) => (isString(value) ? cleanText(value) : value))
  .test(
    'name',
    `\${path} must have 1 to ${LIMITS.nameLength} characters.`,
    (value) => !nameError(value ?? ''),
  );
const orDefault = (value: unknown) => value ?? undefined;
const strings = yup.array(yup.string().required()).transform(orDefault).default([]);
const setting = (fallback: number) =>
  yup
    .number()
    .transform((_, raw: unknown) => orDefault(raw))
    .default(fallback);

const templates = yup.object({
  collections: yup
    .array(
      yup.object({
        id: yup.string().required(),
        name,
        coverMediaId: optionalId,
        titleFieldId: optionalId,
        sortFieldId: optionalId,
        sortDir: direction.default('desc'),
        thenFieldId: optionalId,
        thenDir: direction.default('asc'),
        viewMode: yup
          .string()
          .oneOf(['list', 'grid', 'table'] as const)
          .default('list'),
        tableFieldIds: strings,
        createdAt: instant,
        updatedAt: instant,
      }),
    )
    .required(),
  fields: yup
    .array(
      yup.object({
        id: yup.string().required(),
        collectionId: yup.string().required(),
        name,
        type: yup.string().oneOf(FIELD_TYPES).required(),
        order: yup.number().required(),
        required: yup.boolean().default(false),
        showInList: yup.boolean().default(false),
        searchable: yup.boolean().default(false),
        options: strings.max(LIMITS.options),
        min: setting(0),
        max: setting(10),
        step: setting(1),
        decimals: setting(0),
      }),
    )
    .required(),
});

function settingsError(field: FirstField): string | undefined {
  const { settings } = rulesOf(field);
  if (settings === 'range') return rangeError(field);
  if (settings !== 'options') return decimalsError(field.decimals);
  return field.options
    .map((option, index) => optionError(option, field.options.slice(0, index)))
    .find(Boolean);
}

function checkSettings(field: FirstField): void {
  const error = settingsError(field);
  if (error) throw damaged(`the field “${field.name}” has unusable settings. ${error}`);
}

const NEUTRAL_LOCALE = { tag: 'en', decimalMark: '.' };

/** A restored value must be one that the editor could have saved. */
function readValue(raw: unknown, field: FieldDef): Value | undefined {
  const rules = rulesOf(field);
  if (raw === null || raw === undefined || raw === '') return undefined;
  const problem = (detail: string) =>
    damaged(`a value of “${field.name}” cannot be used. ${detail}`);
  if (!rules.isValue(raw)) throw problem(`It is not of the type ${rules.label}.`);
  if (rules.isEmpty?.(raw)) return undefined;
  const unknown =
    rules.settings === 'options' &&
    (raw as string[]).find((option) => !field.options.includes(option));
  if (unknown) throw problem(`“${unknown}” is not one of its options.`);
  const parsed = rules.parse(inputFor(field, raw, NEUTRAL_LOCALE), field, NEUTRAL_LOCALE);
  if (parsed.error !== undefined) throw problem(parsed.error);
  return parsed.value;
}

// Items and media are checked by hand: a schema library takes seconds over 100,000 records.
function readItem(raw: Partial<Item>, fields: FieldDef[]): Item {
  const { id, collectionId, createdAt, updatedAt } = raw;
  if (!isString(id) || !isString(collectionId) || !isInstant(createdAt) || !isInstant(updatedAt)) {
    throw damaged('an item lacks its id or its dates.');
  }
  if (typeof raw.values !== 'object' || !raw.values) throw damaged('an item lacks its values.');
  const values: Values = {};
  for (const [fieldId, rawValue] of Object.entries(raw.values)) {
    const field = fields.find((candidate) => candidate.id === fieldId);
    if (!field) throw damaged('an item has a value for a field that is missing.');
    const value = readValue(rawValue, field);
    if (value !== undefined) values[fieldId] = value;
  }
  return { id, collectionId, values, createdAt: inUtc(createdAt), updatedAt: inUtc(updatedAt) };
}

function readMedia(raw: Partial<Media> | undefined, item: Item, field: FieldDef): Media {
  const { id, kind, localUri, thumbUri, mime, bytes, createdAt } = raw ?? {};
  if (!raw || !id || raw.itemId !== item.id || !kind || kind !== rulesOf(field).mediaKind) {
    throw damaged(`an item lists a file in “${field.name}” that has no record.`);
  }
  if (!isString(localUri) || !isString(mime) || !isNumber(bytes) || !isInstant(createdAt)) {
    throw damaged(`a file in “${field.name}” lacks its name, type, size or date.`);
  }
  const optional = (value: unknown) => (isNumber(value) ? value : null);
  return {
    id,
    itemId: item.id,
    kind,
    localUri,
    thumbUri: isString(thumbUri) ? thumbUri : null,
    mime,
    bytes,
    width: optional(raw.width),
    height: optional(raw.height),
    durationMs: optional(raw.durationMs),
    caption: isString(raw.caption) ? raw.caption : null,
    createdAt: inUtc(createdAt),
  };
}

function checkUnique(records: { id?: unknown }[], what: string): void {
  if (new Set(records.map(({ id }) => id)).size < records.length)
    throw damaged(`two ${what} share an id.`);
}

function parse(json: string): Record<string, unknown> {
  try {
    return (JSON.parse(json) ?? {}) as Record<string, unknown>;
  } catch {
    throw damaged(`${CATALOG_ENTRY} is not valid JSON.`);
  }
}

function readTemplates(catalog: unknown) {
  try {
    return templates.validateSync(catalog, { stripUnknown: true });
  } catch (error) {
    throw damaged(messageOf(error));
  }
}

function records<T>(list: unknown, what: string): Partial<T>[] {
  if (!Array.isArray(list) || !list.every((entry) => entry && typeof entry === 'object')) {
    throw damaged(`its list of ${what} is missing or unreadable.`);
  }
  checkUnique(list as object[], what);
  return list as Partial<T>[];
}

export function readCatalog(json: string): BackedUpCollection[] {
  const catalog = parse(json);
  if (!isNumber(catalog.format) || catalog.format < 1) throw new Refusal(NOT_A_BACKUP);
  if (catalog.format > BACKUP_FORMAT) {
    throw new Refusal(
      'This backup was made by a newer version of the app. Update the app to restore it.',
    );
  }
  const { collections, fields } = readTemplates({
    collections: catalog.collections,
    fields: catalog.fields,
  });
  checkUnique(collections, 'collections');
  checkUnique(fields, 'fields');
  fields.forEach(checkSettings);
  const rawItems = records<Item>(catalog.items, 'items');
  const mediaById = new Map(
    records<Media>(catalog.media, 'media').map((media) => [media.id, media]),
  );

  const collectionIds = new Set<unknown>(collections.map(({ id }) => id));
  if ([...fields, ...rawItems].some(({ collectionId }) => !collectionIds.has(collectionId))) {
    throw damaged('a field or an item belongs to a collection that is missing.');
  }
  const fieldsOf = groupBy(fields, (field) => `#${field.collectionId}`);
  const itemsOf = groupBy(rawItems, (item) => `#${item.collectionId}`);

  return collections.map((collection) => {
    const template = withFields(
      pick(collection, ['id', 'name', 'coverMediaId', 'createdAt', 'updatedAt']),
      upgradeFields(
        sortBy(fieldsOf[`#${collection.id}`] ?? [], ['order']),
        collection.titleFieldId,
      ),
    );
    const items = (itemsOf[`#${collection.id}`] ?? [])
      .map((raw) => readItem(raw, template.fields))
      .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
    const mediaFields = template.fields.filter((field) => rulesOf(field).mediaKind);
    const media = items.flatMap((item) =>
      mediaFields.flatMap((field) =>
        mediaIdsIn(item.values, [field]).map((id) => readMedia(mediaById.get(id), item, field)),
      ),
    );
    checkUnique(media, 'attachments');
    return { ...template, view: upgradeView(collection), items, media };
  });
}
