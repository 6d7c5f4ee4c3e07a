import { UNTITLED } from '@/catalog/items';
import type { Pin } from '@/catalog/pins';
import { withSql } from '@/db/connection';
import { readPlaces } from '@/db/places';
import { readTemplate } from '@/db/templates';

export interface ItemPin extends Pin {
  itemId: string;
  fieldName: string;
  label: string;
}

/** A pin for each location value in the collection. */
export function listPins(collectionId: string): Promise<ItemPin[]> {
  return withSql(async (sql) => {
    const { collection, fields } = await readTemplate(sql, collectionId);
    const pins: ItemPin[] = [];
    for (const field of fields.filter(({ type }) => type === 'location')) {
      for (const [itemId, title, { lat, lng, label }] of await readPlaces(
        sql,
        field,
        collection.titleFieldId,
      )) {
        pins.push({
          lat,
          lng,
          label,
          key: `${itemId}:${field.id}`,
          itemId,
          title: title ?? UNTITLED,
          fieldName: field.name,
        });
      }
    }
    return pins;
  });
}
