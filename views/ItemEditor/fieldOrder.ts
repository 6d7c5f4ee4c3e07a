import { rulesOf } from '@/catalog/fields';
import { fieldsHolding } from '@/catalog/item/items';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef } from '@/catalog/types';

/** The field that supplies the item's thumbnail. */
export function leadingField(fields: FieldDef[]): FieldDef | undefined {
  return (['photo', 'video', 'sketch'] as const).flatMap((kind) => fieldsHolding(kind, fields))[0];
}

/** Template order, but the picture leads and a box code stays with the number it stands in for. */
export function inEditorOrder(fields: FieldDef[]): FieldDef[] {
  const leading = leadingField(fields);
  const number = fieldWithRole('boxNumber', fields);
  const code = number && fieldWithRole('boxCode', fields);
  const rest = fields
    .filter((field) => field !== leading && field !== code)
    .flatMap((field) => (code && field === number ? [field, code] : field));
  return leading ? [leading, ...rest] : rest;
}

/** A typed series and the number that follows it share a line, as they do on the box. */
export function pairedFields(ordered: FieldDef[]): FieldDef[] {
  const at = ordered.findIndex((field) => field.role === 'series' && rulesOf(field).singleLine);
  return at >= 0 && ordered[at + 1]?.role === 'boxNumber' ? ordered.slice(at, at + 2) : [];
}
