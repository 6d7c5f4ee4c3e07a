// What a row or a tile says of its item: what tells it apart, and nothing that its heading says.
import { memoize } from 'es-toolkit';

import type { TintName } from '@/constants/tints';
import { dotted, oneLine } from '@/utils/words';

import { displayValue } from '../fields';
import { colorOfOption } from '../fields/choices';
import { hasOptions } from '../fields/traits';
import { DATE_ADDED, sortLevels, sortedValue, type SortLevel } from '../order/sorting';
import type { SortChoice } from '../order/views';
import { fieldWithRole, fieldsWithRole } from '../template/roles';
import type { FieldDef, Item, Locale, Values } from '../types';
import { letteringOf, tintOfSeries } from './face';
import { boxNumberOf, briefValue, fieldsHolding, titleOf } from './items';

/** All but the title may be empty. */
export interface RowText {
  title: string;
  variant: string;
  boxNumber: string;
  details: string;
  /** The condition, or else the first listed choice that has one option. */
  option: string;
  optionTint: TintName | null;
  /** The value that puts the item in its place, unless that is said elsewhere. */
  sorted: string;
  /** "×2", for any quantity but one. */
  copies: string;
  hasNote: boolean;
  hasRecording: boolean;
  isLent: boolean;
  /** For the face, which stands in for a picture. */
  lettering: string;
  faceTint: TintName | null;
}

/** An item that is not stored has no dates. */
export type RowItem = Pick<Item, 'values'> & Partial<Item>;
export type RowWording = (item: RowItem) => RowText;

const holdsAny = (values: Values, fields: FieldDef[]) =>
  fields.some(({ id }) => values[id] !== undefined);

/** The level whose value a row shows. The usual order, newest first, needs no explaining. */
function shownLevel(levels: SortLevel[], isHeaded: boolean): SortLevel | undefined {
  const isUsual = levels[0]!.id === DATE_ADDED && levels[0]!.direction === 'desc';
  return isUsual ? undefined : levels[isHeaded ? 1 : 0];
}

/**
 * Settles once, for all the rows of a list, which field goes where. With `isHeaded` they stand
 * under a heading that is the very value of the sort's first level.
 */
export function rowWording(
  fields: FieldDef[],
  locale: Locale,
  sort: SortChoice[] = [],
  isHeaded = false,
): RowWording {
  const levels = sortLevels(fields, sort);
  const unsaid = fields.filter(({ id }) => !isHeaded || id !== levels[0].id);
  const [title, series, quantity] = (['title', 'series', 'quantity'] as const).map((role) =>
    fieldWithRole(role, fields),
  );
  const variants = fieldsWithRole('variant', unsaid);
  const lentTo = fieldsWithRole('lentTo', fields);
  const notes = fields.filter(({ type }) => type === 'notes');
  const recordings = fieldsHolding('audio', fields);

  const placed = [title, quantity, ...variants];
  const listed = unsaid.filter((field) => field.showInList && !placed.includes(field));
  const number = fieldWithRole('boxNumber', listed);
  // A box code stands in for a missing number.
  const showsNumber = number !== undefined || !fieldWithRole('boxNumber', fields);
  const choices = [...fieldsWithRole('condition', listed), ...listed].filter(
    (field) => field !== series && hasOptions(field),
  );

  const level = shownLevel(levels, isHeaded);
  const said = [...placed, number, fieldWithRole('series', listed)];
  const sortedBy = level?.field && said.includes(level.field) ? undefined : level;
  const rest = listed.filter((field) => field !== number && field !== sortedBy?.field);
  const tintOf = memoize(tintOfSeries);

  return (item) => {
    const { values } = item;
    const brief = (field: FieldDef) => briefValue(field, values, locale);
    const name = oneLine(titleOf(values, { fields: title ? [title] : [] }));
    const boxNumber = oneLine(boxNumberOf(values, fields, locale));
    const shownNumber = showsNumber ? boxNumber : '';
    const colored = choices.find(({ id }) => (values[id] as string[] | undefined)?.length === 1);
    const option = colored ? (values[colored.id] as string[])[0]! : '';
    const details = rest.filter((field) => field !== colored).map(brief);
    const isSortedSaid = !sortedBy || (colored && colored === sortedBy.field);
    const copies = quantity && values[quantity.id] !== 1 ? brief(quantity) : '';
    return {
      title: name,
      variant: variants.length ? oneLine(dotted(...variants.map(brief))) : '',
      boxNumber: shownNumber,
      details: oneLine(dotted(...details.filter((text) => text !== shownNumber))),
      option,
      optionTint: colored ? colorOfOption(option, colored) : null,
      sorted: isSortedSaid ? '' : oneLine(sortedValue(sortedBy, item as Item, locale)),
      copies: copies && `×${copies}`,
      hasNote: holdsAny(values, notes),
      hasRecording: holdsAny(values, recordings),
      isLent: holdsAny(values, lentTo),
      lettering: letteringOf(name, boxNumber),
      faceTint: series ? tintOf(displayValue(series, values[series.id], locale)) : null,
    };
  };
}
