import { showAmount } from '@/catalog/values/numbers';
import type { Bar, Chart } from '@/catalog/totals/charts';
import type { FieldDef } from '@/catalog/types';
import { deviceLocale } from '@/device/system/locale';
import { counted } from '@/utils/words';

export type OpenBar = (field: FieldDef, bar: Pick<Bar, 'label' | 'filter'>) => void;

/** Empty where none of the bar's items has an amount. */
export function amountOf({ amount }: Bar, { money }: Chart): string {
  return money && amount?.holders ? showAmount(amount.sum, money, deviceLocale()) : '';
}

/** What a screen reader says in place of the drawing, in the order that voice control sees it. */
export function barInWords(bar: Bar, chart: Chart, amount = amountOf(bar, chart)): string {
  return [bar.label, amount, counted(bar.count, 'item')].filter(Boolean).join(', ');
}
