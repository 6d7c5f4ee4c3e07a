import { UNTITLED } from '@/catalog/item/items';
import type { MapMarker } from '@/catalog/item/mapMarkers';
import { fieldWithRole } from '@/catalog/template/roles';
import { withSql } from '@/db/connection';
import { readPlaces } from '@/db/places';
import { readTemplate } from '@/db/templates';

export interface ItemMarker extends MapMarker {
  itemId: string;
  fieldName: string;
  label: string;
}

/** A marker for each location value in the collection. */
export function listMarkers(collectionId: string): Promise<ItemMarker[]> {
  return withSql(async (sql) => {
    const { fields } = await readTemplate(sql, collectionId);
    const markers: ItemMarker[] = [];
    for (const field of fields.filter(({ type }) => type === 'location')) {
      for (const [itemId, title, { lat, lng, label }] of await readPlaces(
        sql,
        field,
        fieldWithRole('title', fields)?.id ?? null,
      )) {
        markers.push({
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
    return markers;
  });
}
