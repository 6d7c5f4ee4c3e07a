// What a row or a tile says of its item: what tells it apart, and nothing that its heading says.
import { hasOptions } from '@/catalog/fields/traits';
import type { Group } from '@/catalog/order/groups';
import { boxNumberOf, briefValue, titleOf } from '@/catalog/item/items';
import { fieldWithRole } from '@/catalog/template/roles';
import { DATE_ADDED, sortLevels, sortedValue } from '@/catalog/order/sorting';
import type { FieldDef, Item, Locale } from '@/catalog/types';
import type { ItemQuery, Listing } from '@/services/finding/browsing';
import { counted, dotted, oneLine, thousands } from '@/utils/words';

export interface RowText {
  title: string;
  /** Kept apart, so that it is never cut short. */
  boxNumber: string;
  details: string;
  /** The first listed choice that has one option, which is drawn on its colour. */
  option?: { field: FieldDef; option: string };
  /** The value that puts the item in its place, unless that is said elsewhere. */
  sorted: string;
}

export function rowTextOf(
  item: Item,
  { template, order }: ItemQuery,
  group: Pick<Group, 'isOneValue'> | undefined,
  locale: Locale,
): RowText {
  const { fields } = template;
  const levels = sortLevels(fields, order.sort);
  const headedId = group?.isOneValue ? levels[0].id : undefined;
  const listed = fields.filter(
    ({ id, role, showInList }) => showInList && role !== 'title' && id !== headedId,
  );
  const brief = (field: FieldDef) => briefValue(field, item.values, locale);
  const optionsIn = (field: FieldDef) => (item.values[field.id] as string[] | undefined) ?? [];

  const number = listed.find(({ role }) => role === 'boxNumber');
  // A box code stands in for a missing number.
  const boxNumber =
    number || !fieldWithRole('boxNumber', fields) ? boxNumberOf(item.values, fields, locale) : '';
  const series = listed.find(({ role }) => role === 'series');
  const colored = listed.find(
    (field) => field !== series && hasOptions(field) && optionsIn(field).length === 1,
  );
  const isUsual = levels[0].id === DATE_ADDED && levels[0].direction === 'desc';
  const level = isUsual ? undefined : levels.find(({ id }) => id !== headedId);
  const isSaid = [number, series, colored].some((field) => field && field.id === level?.id);
  const sortedBy = isSaid || level?.field?.role === 'title' ? undefined : level;
  const rest = listed.filter((field) => ![number, colored, sortedBy?.field].includes(field));
  return {
    title: oneLine(titleOf(item.values, template)),
    boxNumber: oneLine(boxNumber),
    details: oneLine(dotted(...rest.map(brief).filter((text) => text !== boxNumber))),
    option: colored && { field: colored, option: optionsIn(colored)[0]! },
    sorted: sortedBy ? oneLine(sortedValue(sortedBy, item, locale)) : '',
  };
}

export function countOf({ seqs, total }: Listing): string {
  return seqs.length === total
    ? counted(total, 'item')
    : `${thousands(seqs.length)} of ${thousands(total)}`;
}
