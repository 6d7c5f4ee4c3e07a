// The counts and sums that Totals and a PDF's summary lead with.
import { counted, thousands } from '@/utils/words';

import { gainOf, sumOf, type Amounts, type Sum } from './amounts';
import { currenciesDiffer, showAmount } from '../values/numbers';
import { ROLE_RULES, fieldWithRole } from '../template/roles';
import type { CollectionKind, FieldDef, Locale, Role } from '../types';

export interface MoneyTotal extends Sum {
  field: FieldDef;
}

export interface Figures {
  count: number;
  /** A plain decimal. */
  copies: string;
  /** Paid, Value or Sold for, and then the other money fields. */
  money: MoneyTotal[];
  /**
   * Value less Paid where they are owned, and Sold for less Paid where they are sold.
   * Null without both, or when their currencies differ.
   */
  gain: MoneyTotal | null;
}

const MONEY_ROLES: Role[] = ['paid', 'value', 'soldFor'];

/** What is held against Paid. Nothing has been paid for a wish. */
const RETURN_ROLES: Partial<Record<CollectionKind, Role>> = { owned: 'value', sold: 'soldFor' };

export function moneyFieldsOf(fields: FieldDef[]): FieldDef[] {
  const others = fields.filter(({ isMoney, role }) => isMoney && !role);
  return [...MONEY_ROLES.flatMap((role) => fieldWithRole(role, fields) ?? []), ...others];
}

/** "Paid" and "Value" whatever their fields are called, and otherwise the field's name. */
export const moneyLabel = ({ role, name }: FieldDef): string =>
  role ? ROLE_RULES[role].label : name;

export function totalOf(amounts: Amounts, rows: ArrayLike<number>): MoneyTotal {
  return { ...sumOf(amounts, rows), field: amounts.money!.field };
}

export function showTotal({ sum, field }: MoneyTotal, locale: Locale): string {
  return showAmount(sum, field, locale);
}

/** "paid $80.00", "worth $95.00" or "sold for $20.00". Where some items have no amount, "3 valued at $60.00". */
export function showWorth(total: MoneyTotal, itemCount: number, locale: Locale): string {
  const { field, holders } = total;
  const amount = showTotal(total, locale);
  if (field.role === 'paid') return `paid ${amount}`;
  const [ofAll, ofSome] =
    field.role === 'soldFor' ? ['sold for', 'sold for'] : ['worth', 'valued at'];
  return holders < itemCount ? `${thousands(holders)} ${ofSome} ${amount}` : `${ofAll} ${amount}`;
}

/** "12 of 20 owned". */
export const showOwned = (ownedCount: number, count: number): string =>
  `${thousands(ownedCount)} of ${thousands(count)} owned`;

export function showGain(gain: MoneyTotal, locale: Locale): string {
  return `${gain.units > 0n ? '+' : ''}${showTotal(gain, locale)}`;
}

/** "9 of 600 items, 11 copies". Copies are left out while each item is one. */
export function showCount({ count, copies }: Figures, total: number): string {
  const items = `${count === total ? '' : `${thousands(count)} of `}${counted(total, 'item')}`;
  const held = Number(copies);
  return held === count ? items : `${items}, ${counted(held, 'copy', 'copies')}`;
}

const AMOUNT_WORDS: Partial<Record<Role, string>> = {
  paid: 'a price',
  value: 'a value',
  soldFor: 'a sale price',
};

export const gainLabel = ({ field }: MoneyTotal): string =>
  field.role === 'soldFor' ? 'Profit' : 'Gain';

export const showGainBasis = ({ holders, field }: MoneyTotal): string =>
  `On the ${counted(holders, 'item')} with a price and ${AMOUNT_WORDS[field.role!]}`;

/** "136 without a value". */
export function showLacking({ field, holders }: MoneyTotal, count: number): string {
  const lacked = (field.role && AMOUNT_WORDS[field.role]) ?? field.name;
  return `${thousands(count - holders)} without ${lacked}`;
}

/** Why there is no gain to show, where the collector can do something about it. */
export function whyNoGain({ money }: Figures, kind: CollectionKind): string | null {
  const fields = money.map(({ field }) => field);
  const [paid, role] = [fieldWithRole('paid', fields), RETURN_ROLES[kind]];
  if (!paid || !role) return null;
  const [returned, isSold] = [fieldWithRole(role, fields), kind === 'sold'];
  if (!returned) {
    return isSold
      ? 'Use a number field as “Sold for” to see the profit.'
      : 'Add the detail “Current value” to an item to see its value and gain.';
  }
  const [result, other] = isSold ? ['profit', 'sold'] : ['gain', 'the value is'];
  return currenciesDiffer(paid, returned)
    ? `No ${result} is shown, since you paid in ${paid.currency} and ${other} in ${returned.currency}.`
    : null;
}

function gainAmong(money: Amounts[], rows: Int32Array, kind: CollectionKind): MoneyTotal | null {
  const [paid, returned] = ['paid', RETURN_ROLES[kind]].map((role) =>
    money.find((amounts) => amounts.money!.field.role === role),
  );
  if (!paid || !returned) return null;
  const [paidField, field] = [paid.money!.field, returned.money!.field];
  if (currenciesDiffer(paidField, field)) return null;
  const currency = field.currency ?? paidField.currency;
  return { ...gainOf(returned, paid, rows), field: { ...field, currency } };
}

/** A figure that is gone has no value, and an empty Sold for matters only among the sold. */
function isShown({ field: { role }, holders }: MoneyTotal, kind: CollectionKind): boolean {
  if (kind === 'sold') return role !== 'value';
  return holders > 0 || (kind === 'owned' && role !== 'soldFor');
}

export function figuresOf(
  copies: Amounts,
  money: Amounts[],
  rows: Int32Array,
  kind: CollectionKind,
): Figures {
  return {
    count: rows.length,
    copies: copies.quantity ? sumOf(copies, rows).sum : String(rows.length),
    money: money.map((amounts) => totalOf(amounts, rows)).filter((sum) => isShown(sum, kind)),
    gain: gainAmong(money, rows, kind),
  };
}
