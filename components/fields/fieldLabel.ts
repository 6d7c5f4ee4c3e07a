import type { FieldDef } from '@/catalog/types';

/** What stands above a field's input. */
export function fieldLabel({ name, isMoney, currency, required }: FieldDef): string {
  return name + (isMoney && currency ? ` in ${currency}` : '') + (required ? ' (required)' : '');
}
