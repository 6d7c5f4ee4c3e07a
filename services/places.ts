import { UNTITLED } from '@/catalog/items';
import type { MapPin } from '@/catalog/mapMarkers';
import { fieldWithRole } from '@/catalog/roles';
import { withSql } from '@/db/connection';
import { readPlaces } from '@/db/places';
import { readTemplate } from '@/db/templates';

export interface ItemPin extends MapPin {
  itemId: string;
  fieldName: string;
  label: string;
}

/** A pin for each location value in the collection. */
export function listPins(collectionId: string): Promise<ItemPin[]> {
  return withSql(async (sql) => {
    const { fields } = await readTemplate(sql, collectionId);
    const pins: ItemPin[] = [];
    for (const field of fields.filter(({ type }) => type === 'location')) {
      for (const [itemId, title, { lat, lng, label }] of await readPlaces(
        sql,
        field,
        fieldWithRole('title', fields)?.id ?? null,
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
