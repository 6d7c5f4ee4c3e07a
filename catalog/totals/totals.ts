// The counts and sums that Totals and a PDF's summary lead with.
import { counted, thousands } from '@/utils/words';

import { gainOf, sumOf, type Amounts, type Sum } from './amounts';
import { currenciesDiffer, showAmount } from '../values/numbers';
import { ROLE_RULES, fieldWithRole } from '../template/roles';
import type { FieldDef, Locale } from '../types';

export interface MoneyTotal extends Sum {
  field: FieldDef;
}

export interface Figures {
  count: number;
  /** A plain decimal. */
  copies: string;
  /** Paid, Value, and then the other money fields. */
  money: MoneyTotal[];
  /** Null without both Paid and Value, or when their currencies differ. */
  gain: MoneyTotal | null;
}

export function moneyFieldsOf(fields: FieldDef[]): FieldDef[] {
  const others = fields.filter(({ isMoney, role }) => isMoney && !role);
  return [fieldWithRole('paid', fields) ?? [], fieldWithRole('value', fields) ?? [], others].flat();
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

/** "paid $80.00", "worth $95.00", or "3 valued at $60.00" where other items have no value. */
export function showWorth(total: MoneyTotal, itemCount: number, locale: Locale): string {
  const { field, holders } = total;
  const valued = holders < itemCount ? `${thousands(holders)} valued at` : 'worth';
  return `${field.role === 'paid' ? 'paid' : valued} ${showTotal(total, locale)}`;
}

export function showGain(gain: MoneyTotal, locale: Locale): string {
  return `${gain.units > 0n ? '+' : ''}${showTotal(gain, locale)}`;
}

/** "9 of 600 items, 11 copies". Copies are left out while each item is one. */
export function showCount({ count, copies }: Figures, total: number): string {
  const items = `${count === total ? '' : `${thousands(count)} of `}${counted(total, 'item')}`;
  const held = Number(copies);
  return held === count ? items : `${items}, ${counted(held, 'copy', 'copies')}`;
}

export const showGainBasis = ({ holders }: MoneyTotal): string =>
  `On the ${counted(holders, 'item')} with a price and a value`;

/** "136 without a value". */
export function showLacking({ field, holders }: MoneyTotal, count: number): string {
  const lacked = { paid: 'a price', value: 'a value' }[field.role as string] ?? field.name;
  return `${thousands(count - holders)} without ${lacked}`;
}

/** Why there is no gain to show, where the collector can do something about it. */
export function whyNoGain({ money }: Figures): string | null {
  const fields = money.map(({ field }) => field);
  const [paid, value] = [fieldWithRole('paid', fields), fieldWithRole('value', fields)];
  if (!paid) return null;
  if (!value) return 'Add the detail “Current value” to an item to see its value and gain.';
  return currenciesDiffer(paid, value)
    ? `No gain is shown, since you paid in ${paid.currency} and the value is in ${value.currency}.`
    : null;
}

function gainAmong(money: Amounts[], rows: Int32Array): MoneyTotal | null {
  const [paid, value] = ['paid', 'value'].map((role) =>
    money.find((amounts) => amounts.money!.field.role === role),
  );
  if (!paid || !value) return null;
  const [paidField, valueField] = [paid.money!.field, value.money!.field];
  if (currenciesDiffer(paidField, valueField)) return null;
  return { ...gainOf(value, paid, rows), field: valueField.currency ? valueField : paidField };
}

export function figuresOf(copies: Amounts, money: Amounts[], rows: Int32Array): Figures {
  return {
    count: rows.length,
    copies: copies.quantity ? sumOf(copies, rows).sum : String(rows.length),
    money: money.map((amounts) => totalOf(amounts, rows)),
    gain: gainAmong(money, rows),
  };
}
