import { showAmount } from '@/catalog/values/numbers';
import type { Bar, Chart } from '@/catalog/totals/charts';
import { showOwned } from '@/catalog/totals/totals';
import type { FieldDef } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';
import { counted } from '@/utils/words';

export type OpenBar = (field: FieldDef, bar: Pick<Bar, 'filter'>) => void;

/** Empty where none of the bar's items has an amount. */
export function amountOf({ amount }: Bar, { money }: Chart): string {
  return money && amount?.holders ? showAmount(amount.sum, money, deviceLocale()) : '';
}

export function countOf({ count, ownedCount }: Bar): string {
  return ownedCount === null ? counted(count, 'item') : showOwned(ownedCount, count);
}

/** What a screen reader says in place of the drawing, in the order that voice control sees it. */
export function barInWords(bar: Bar, chart: Chart): string {
  return [bar.label, amountOf(bar, chart), countOf(bar)].filter(Boolean).join(', ');
}
