// The figures that a collector can hold against the sheet's own totals.
import type { Job } from '@/utils/job';

import { fieldWithRole } from '../template/roles';
import type { FieldDef, Values } from '../types';
import { rounded } from './amounts';
import { inTurns } from './inTurns';

export interface Sums {
  items: number;
  copies: number;
  /** Of Paid and Value, where rows have them. An amount is per copy. */
  money: { field: FieldDef; sum: number }[];
}

export async function sumsOf(rows: Values[], fields: FieldDef[], job: Job): Promise<Sums> {
  const quantity = fieldWithRole('quantity', fields)?.id ?? '';
  const money = (['paid', 'value'] as const)
    .flatMap((role) => fieldWithRole(role, fields) ?? [])
    .map((field) => ({ field, sum: 0, isHeld: false }));
  let copies = 0;
  await inTurns(rows, job, (values) => {
    const own = (values[quantity] as number | undefined) ?? 1;
    copies += own;
    for (const each of money) {
      const amount = values[each.field.id] as number | undefined;
      if (amount === undefined) continue;
      each.sum += amount * own;
      each.isHeld = true;
    }
  });
  const held = money.filter(({ isHeld }) => isHeld);
  return {
    items: rows.length,
    copies,
    money: held.map(({ field, sum }) => ({ field, sum: rounded(sum, field.decimals) })),
  };
}
