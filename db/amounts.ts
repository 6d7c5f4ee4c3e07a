import type { Amounts, Numbers } from '@/catalog/totals/amounts';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef, Role } from '@/catalog/types';

import type { Sql } from './connection';
import { readKeys } from './matches';

async function readNumbers(sql: Sql, field: FieldDef): Promise<Numbers> {
  return { field, list: await readKeys(sql, field) };
}

/** A money field's amounts with their quantities. Without a field they count copies. */
export async function readAmounts(
  sql: Sql,
  fields: FieldDef[],
  money: FieldDef | undefined,
  lastSeq: number,
): Promise<Amounts> {
  const quantity = fieldWithRole('quantity', fields);
  return {
    money: money && (await readNumbers(sql, money)),
    quantity: quantity && (await readNumbers(sql, quantity)),
    lastRow: lastSeq,
  };
}

/** Those of the first of these roles in which any item has an amount. */
export async function readFirstAmounts(
  sql: Sql,
  fields: FieldDef[],
  roles: Role[],
  lastSeq: number,
): Promise<Amounts | null> {
  for (const role of roles) {
    const field = fieldWithRole(role, fields);
    if (field && (await readKeys(sql, field)).keys.length)
      return readAmounts(sql, fields, field, lastSeq);
  }
  return null;
}

/** What a collection's headings add up: Value, or else Paid where no item has a value. */
export function readWorth(sql: Sql, fields: FieldDef[], lastSeq: number): Promise<Amounts | null> {
  return readFirstAmounts(sql, fields, ['value', 'paid'], lastSeq);
}
