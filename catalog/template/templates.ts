// Starting templates, ready-made details, and the rules that keep a template consistent.
import { mapValues } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import type { TintName } from '@/constants/tints';
import { Refusal } from '@/utils/errors';

import { kindProposedFor } from '../collection/kinds';
import { rulesOf } from '../fields';
import { freeName, nameKey, sameName } from './naming';
import { isSingleRole, withRolesSettled } from './roles';
import type { Collection, FieldDef, FieldType, Template } from '../types';

/** A field apart from its place in a collection. */
export type FieldSpec = Omit<FieldDef, 'id' | 'collectionId' | 'order'>;

export const TYPE_IS_LOCKED = 'The type cannot change once an item has a value in this field.';

export function fieldSpec(
  name: string,
  type: FieldType,
  extra: Partial<FieldSpec> = {},
): FieldSpec {
  return {
    name,
    type,
    required: false,
    showInList: false,
    searchable: Boolean(rulesOf({ type }).searchText),
    role: null,
    options: [],
    optionColors: [],
    chooseOne: false,
    sortsAlphabetically: false,
    min: 0,
    max: 10,
    step: 1,
    decimals: 0,
    isMoney: false,
    currency: null,
    ...extra,
  };
}

export const CONDITION_COLORS = new Map<string, TintName>([
  ['Mint', 'green'],
  ['Near mint', 'lime'],
  ['Box damage', 'orange'],
  ['Loose', 'red'],
]);

const MONEY = { isMoney: true, decimals: 2, searchable: false };

export const FIGURE_DEFAULT: FieldSpec[] = [
  fieldSpec('Name', 'text', { role: 'title', required: true }),
  fieldSpec('Series', 'text', { role: 'series', showInList: true }),
  fieldSpec('Number', 'number', { role: 'boxNumber', showInList: true }),
  fieldSpec('Condition', 'choices', {
    role: 'condition',
    showInList: true,
    options: [...CONDITION_COLORS.keys()],
    optionColors: [...CONDITION_COLORS.values()],
  }),
  fieldSpec('Purchase price', 'number', { ...MONEY, role: 'paid' }),
  fieldSpec('Purchase date', 'date', { role: 'boughtOn', searchable: false }),
  fieldSpec('Photos', 'photos'),
  fieldSpec('Notes', 'notes'),
];

const withColors = (colors: Record<string, TintName>) => ({
  options: Object.keys(colors),
  optionColors: Object.values(colors),
});

export const TITLE = fieldSpec('Name', 'text', { role: 'title' });
export const BOX_CODE = fieldSpec('Lettered number', 'text', { role: 'boxCode' });
export const BARCODE = fieldSpec('Barcode', 'text', { role: 'barcode' });
export const SOLD_FOR = fieldSpec('Sold for', 'number', { ...MONEY, role: 'soldFor' });
export const SOLD_ON = fieldSpec('Sold on', 'date', { role: 'soldOn', searchable: false });

const DETAILS_BY_TOPIC: Record<string, FieldSpec[]> = {
  'The figure': [
    fieldSpec('Box condition', 'choices', {
      chooseOne: true,
      ...withColors({
        Pristine: 'green',
        'Shelf wear': 'lime',
        Creased: 'yellow',
        Crushed: 'orange',
        'No box': 'red',
      }),
    }),
    fieldSpec('Variant', 'choices', {
      role: 'variant',
      showInList: true,
      ...withColors({ Chase: 'yellow', Glow: 'teal', Flocked: 'pink', Metallic: 'blue' }),
    }),
    fieldSpec('Exclusive', 'text', { role: 'variant' }),
    BARCODE,
    fieldSpec('Quantity', 'number', { role: 'quantity', searchable: false }),
    fieldSpec('Current value', 'number', { ...MONEY, role: 'value' }),
    fieldSpec('My rating', 'rating'),
  ],
  'Its story': [
    fieldSpec('Where I got it', 'text'),
    fieldSpec('Place on the map', 'location'),
    fieldSpec('Gift from', 'text'),
    fieldSpec('Stored in', 'text'),
    fieldSpec('Lent to', 'text', { role: 'lentTo' }),
  ],
  'The seller': [
    fieldSpec('Link', 'url'),
    fieldSpec("Seller's phone", 'phone'),
    fieldSpec("Seller's email", 'email'),
  ],
  'More to see': [fieldSpec('Video', 'videos'), fieldSpec('Sketch', 'sketch')],
};

export const READY_MADE_DETAILS: FieldSpec[] = Object.values(DETAILS_BY_TOPIC).flat();

/** What collectors' own sheets call each detail. */
const OTHER_NAMES: Record<string, RegExp> = {
  'Box condition': /^(box|packag(e|ing))( (grade|state|condition))?$/,
  Variant: /^(variants|variation|finish|features?|special(ty)?)$/,
  Exclusive: /exclusi|^sticker$/,
  Barcode: /\b(barcode|upc|ean|jan|gtin)\b/,
  Quantity: /^(qty|count|copies)\b/,
  'Current value': /\b(value|worth|ppg)\b/,
  'My rating': /\b(rating|stars|score)\b/,
  'Where I got it': /^((bought|purchased|acquired) (from|at)|store|shop|seller|source|retailer)$/,
  'Gift from': /\b(gift(ed)?|present|given by)\b/,
  'Stored in': /^(shelf|storage|stored|location|room|bin|kept in)\b/,
  'Lent to': /\b(lent|loan(ed)?|borrow(ed|er))\b/,
  Link: /\b(links?|url|website)\b/,
  "Seller's phone": /\b(tele)?phone\b/,
  "Seller's email": /\be-?mail\b/,
  Video: /^videos$/,
  Sketch: /^(sketches|drawings?)$/,
};

/**
 * The ready-made details whose name and role are free, by topic. Name leads where there is no title,
 * and those that the collection seems to have under another name go last.
 */
export function detailsOffered(fields: FieldSpec[]): [topic: string, details: FieldSpec[]][] {
  const isFree = ({ name, role }: FieldSpec) =>
    !fields.some(
      (field) => sameName(field.name, name) || (isSingleRole(role) && field.role === role),
    );
  const hasTwin = ({ name }: FieldSpec) =>
    fields.some((field) => OTHER_NAMES[name]?.test(nameKey(field.name)));
  const topics = mapValues({ 'To head each item': [TITLE], ...DETAILS_BY_TOPIC }, (details) =>
    details.filter((detail) => !hasTwin(detail)),
  );
  return Object.entries({ ...topics, 'Like a field you have': READY_MADE_DETAILS.filter(hasTwin) })
    .map(([topic, details]): [string, FieldSpec[]] => [topic, details.filter(isFree)])
    .filter(([, details]) => details.length);
}

/** For ready-made fields, which take the device's currency. */
export function inCurrency(spec: FieldSpec, currency: string | null): FieldSpec {
  return spec.isMoney ? { ...spec, currency } : spec;
}

export function blankCollection(id: string, name: string, now: string): Collection {
  return {
    id,
    name,
    kind: kindProposedFor(name),
    coverMediaId: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** A field to go after these. Its name is free, and it is not required: the items there lack it. */
export function appendedField(
  spec: FieldSpec,
  fields: FieldDef[],
  ids: Pick<FieldDef, 'id' | 'collectionId'>,
): FieldDef {
  const taken = fields.map(({ name }) => name);
  return {
    ...spec,
    ...ids,
    order: fields.length,
    name: freeName(spec.name, taken),
    required: false,
  };
}

export function checkFieldCount(count: number): void {
  if (count > LIMITS.fields) {
    throw new Refusal(`A template holds up to ${LIMITS.fields} fields. Remove one to make room.`);
  }
}

/** Every template is made here: it numbers the fields, settles their roles and holds the limit. */
export function withFields(collection: Collection, fields: FieldDef[]): Template {
  checkFieldCount(fields.length);
  return {
    collection,
    fields: withRolesSettled(fields).map((field, order) =>
      field.order === order ? field : { ...field, order },
    ),
  };
}
