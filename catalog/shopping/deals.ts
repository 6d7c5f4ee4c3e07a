// A purchase or a sale: the figure moves to a collection of another kind, with a price and a date.
import { isEqual, omit } from 'es-toolkit';

import { Refusal } from '@/utils/errors';
import { thousands } from '@/utils/words';

import { withMediaIds, withValue } from '../item/items';
import { fieldWithRole, withUsualRoles } from '../template/roles';
import {
  FIGURE_DEFAULT,
  SOLD_FOR,
  SOLD_ON,
  appendedField,
  inCurrency,
  type FieldSpec,
} from '../template/templates';
import type { CollectionKind, FieldDef, ItemRecord, Role, Template, Value, Values } from '../types';
import { currenciesDiffer } from '../values/numbers';

export type DealKind = 'purchase' | 'sale';

interface DealRules {
  /** Of the collection that the figure goes to. */
  kind: CollectionKind;
  /** For that collection, where there is none yet. */
  usualName: string;
  /** For a collection that has no field with their role. */
  price: FieldSpec;
  date: FieldSpec;
}

export const DEAL_RULES: Record<DealKind, DealRules> = {
  purchase: {
    kind: 'owned',
    usualName: 'Shelf',
    price: fieldWithRole('paid', FIGURE_DEFAULT)!,
    date: fieldWithRole('boughtOn', FIGURE_DEFAULT)!,
  },
  sale: { kind: 'sold', usualName: 'Sold', price: SOLD_FOR, date: SOLD_ON },
};

export interface DealFields {
  /** All of the target's, as they will be. */
  fields: FieldDef[];
  price: FieldDef;
  date: FieldDef;
}

/** A field that the target lacks is made like the source's, or else in the currency that was paid. */
export function fieldsForDeal(
  deal: DealKind,
  source: FieldDef[],
  target: FieldDef[],
  place: { collectionId: string; currency: string | null; newId(): string },
): DealFields {
  const rules = DEAL_RULES[deal];
  const fields = withUsualRoles(target, [rules.price.role!, rules.date.role!]);
  const paid = fieldWithRole('paid', fields) ?? fieldWithRole('paid', source);

  function fieldLike(usual: FieldSpec): FieldDef {
    const present = fieldWithRole(usual.role!, fields);
    if (present) return present;
    const spec =
      fieldWithRole(usual.role!, source) ??
      inCurrency(usual, paid ? paid.currency : place.currency);
    const field = appendedField(spec, fields, {
      id: place.newId(),
      collectionId: place.collectionId,
    });
    fields.push(field);
    return field;
  }
  return { fields, price: fieldLike(rules.price), date: fieldLike(rules.date) };
}

/** An empty Quantity is one copy. */
export function copiesOf(values: Values, fields: FieldDef[]): number {
  const quantity = fieldWithRole('quantity', fields);
  return (quantity && (values[quantity.id] as number | undefined)) ?? 1;
}

/** The record of a figure that is gone may stay on its shelf, with a Quantity of 0. */
export function isNoneLeft({ collection, fields }: Template, values: Values): boolean {
  return collection.kind === 'owned' && copiesOf(values, fields) === 0;
}

export function copiesError(copies: number | undefined, held: number): string | undefined {
  const isPossible = copies !== undefined && copies > 0 && copies <= held;
  return isPossible ? undefined : `Enter a number from 1 to ${thousands(held)}.`;
}

/** What a wish says that the figure will cost, unless that is in another currency. */
export function expectedPrice(
  values: Values,
  source: FieldDef[],
  price: FieldDef,
): Value | undefined {
  const own = fieldWithRole(price.role!, source);
  return own && !currenciesDiffer(own, price) ? values[own.id] : undefined;
}

const withRoleValue = (values: Values, role: Role, fields: FieldDef[], value?: Value) => {
  const field = fieldWithRole(role, fields);
  return field ? withValue(values, field, value) : values;
};

function withCopies(values: Values, fields: FieldDef[], copies: number): Values {
  const decimals = fieldWithRole('quantity', fields)?.decimals;
  return withRoleValue(values, 'quantity', fields, Number(copies.toFixed(decimals)));
}

/**
 * What changes hands: without `copies` all of them, and one where the Quantity is 0. A figure that
 * has been sold is no longer lent.
 */
export function valuesDealt(
  deal: DealKind,
  values: Values,
  fields: FieldDef[],
  copies?: number,
): Values {
  const dealt = deal === 'sale' ? withRoleValue(values, 'lentTo', fields, undefined) : values;
  if (copies !== undefined) return withCopies(dealt, fields, copies);
  return copiesOf(values, fields) ? dealt : withCopies(dealt, fields, 1);
}

/** Null where no copy is left. */
export function valuesKept(values: Values, fields: FieldDef[], copies?: number): Values | null {
  const held = copiesOf(values, fields);
  if (copies === undefined || copies === held) return null;
  const error = copiesError(copies, held);
  if (error) throw new Refusal(error);
  return withCopies(values, fields, held - copies);
}

/** The values with each file described, since a copy's files have other ids and names. */
function comparable({ values, media }: ItemRecord, fields: FieldDef[]): Values {
  return withMediaIds(values, fields, (id) => {
    const file = media.find((one) => one.id === id);
    return file ? JSON.stringify(omit(file, ['id', 'itemId', 'localUri', 'thumbUri'])) : id;
  });
}

/** The kept item's values with the sold copies back. Null where the two have come to differ. */
export function valuesRejoined(
  kept: ItemRecord,
  returned: ItemRecord,
  fields: FieldDef[],
): Values | null {
  if (!fieldWithRole('quantity', fields)) return null;
  const copies = copiesOf(returned.values, fields);
  const soldAgain = valuesDealt('sale', comparable(kept, fields), fields, copies);
  return isEqual(soldAgain, comparable(returned, fields))
    ? withCopies(kept.values, fields, copiesOf(kept.values, fields) + copies)
    : null;
}
