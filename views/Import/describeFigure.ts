import { likenessOf } from '@/catalog/finding/likeness';
import { titleOf } from '@/catalog/item/items';
import type { FieldDef, Values } from '@/catalog/types';
import { dotted } from '@/utils/words';

export function describeFigure(values: Values, fields: FieldDef[]): string {
  const { number, series, variant } = likenessOf(values, fields);
  return dotted(titleOf(values, { fields }), variant, number && `#${number}`, series);
}
