// What a collection can be sorted by, and what it is sorted by now.
import { uniqBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { showDayOf } from '../values/calendar';
import { displayValue, rulesOf } from '../fields';
import type { IconName } from '../fields/rules';
import { briefValue } from '../item/items';
import { fieldWithRole } from '../template/roles';
import type { CollectionKind, Direction, FieldDef, Item, Locale } from '../types';
import { marginFields, marginReader, marginWithId } from './gain';
import type { SortChoice } from './views';

export const DATE_ADDED = 'createdAt';
export const LAST_EDITED = 'updatedAt';

export interface Sortable {
  id: string;
  name: string;
  icon: IconName;
  directions: [string, string];
  field?: FieldDef;
  /** For Gain and Profit: a field that no item holds, and the fields that it is worked out from. */
  standIn?: { field: FieldDef; from: FieldDef[] };
}

export interface SortLevel extends Sortable {
  direction: Direction;
}

const BY_AGE: [string, string] = ['Oldest first', 'Newest first'];
const dateAdded: Sortable = {
  id: DATE_ADDED,
  name: 'Date added',
  icon: 'add-circle',
  directions: BY_AGE,
};
const lastEdited: Sortable = {
  id: LAST_EDITED,
  name: 'Last edited',
  icon: 'create',
  directions: BY_AGE,
};

const DATES = [dateAdded, lastEdited];

function sortableOf(field: FieldDef): Sortable {
  const rules = rulesOf(field);
  return {
    id: field.id,
    name: field.name,
    icon: rules.icon,
    directions: rules.directions(field),
    field,
  };
}

function sortablesBeyond(fields: FieldDef[], kind?: CollectionKind): Sortable[] {
  const margins = marginFields(fields, kind).map((field): Sortable => {
    const { id, name, directions } = sortableOf(field);
    const from = fields.filter(({ role }) => role === 'paid' || role === marginWithId(id)!.role);
    return { id, name, icon: 'trending-up', directions, standIn: { field, from } };
  });
  return [...margins, ...DATES];
}

/** With a kind, those that such a collection offers. */
export function sortablesOf(fields: FieldDef[], kind?: CollectionKind): Sortable[] {
  return [...fields.map(sortableOf), ...sortablesBeyond(fields, kind)];
}

/** The field whose rules order and group it. The two dates have none. */
export const rulingField = ({ field, standIn }: Sortable): FieldDef | undefined =>
  field ?? standIn?.field;

/** The chosen levels that still exist. After a lone one the title breaks ties, then the oldest item. */
export function sortLevels(fields: FieldDef[], sort: SortChoice[]): [SortLevel, ...SortLevel[]] {
  const levels = uniqBy(sort, ({ id }) => id).flatMap(({ id, direction }) => {
    const field = fields.find((candidate) => candidate.id === id);
    const sortable = field
      ? sortableOf(field)
      : sortablesBeyond(fields).find((one) => one.id === id);
    return sortable ? [{ ...sortable, direction }] : [];
  });
  const [first = { ...dateAdded, direction: 'desc' }, ...rest] = levels.slice(0, LIMITS.sortLevels);
  const title = fieldWithRole('title', fields);
  const isTitleNext = !rest.length && title && title.id !== first.id;
  return isTitleNext ? [first, { ...sortableOf(title), direction: 'asc' }] : [first, ...rest];
}

export function directionWords({ directions, direction }: SortLevel): string {
  return directions[direction === 'asc' ? 0 : 1];
}

export function sortedValue(level: Sortable, item: Item, locale: Locale): string {
  if (level.field) return briefValue(level.field, item.values, locale);
  if (level.standIn) {
    const gain = marginReader(marginWithId(level.id)!, level.standIn.from)(item.values);
    return `${gain! > 0 ? '+' : ''}${displayValue(level.standIn.field, gain, locale)}`;
  }
  return showDayOf(level.id === DATE_ADDED ? item.createdAt : item.updatedAt, locale);
}

/** Money, Gain, ratings and the two dates start with the highest or newest. */
function startingDirection({ field }: Sortable): Direction {
  return !field || field.isMoney || rulesOf(field).startsHighest ? 'desc' : 'asc';
}

/** The sort that choosing this as the first level gives: a series brings its box numbers along. */
export function sortStartingWith(sortable: Sortable, fields: FieldDef[]): SortChoice[] {
  const first = { id: sortable.id, direction: startingDirection(sortable) };
  const number = sortable.field?.role === 'series' && fieldWithRole('boxNumber', fields);
  return number ? [first, { id: number.id, direction: 'asc' }] : [first];
}
