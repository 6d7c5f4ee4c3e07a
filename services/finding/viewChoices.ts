import type { View } from '@/catalog/order/views';
import { withSql } from '@/db/connection';
import { readViews, writeView } from '@/db/viewChoices';

export function loadViews(): Promise<Record<string, View>> {
  return withSql(readViews);
}

export function storeView(collectionId: string, view: View): Promise<void> {
  return withSql((sql) => writeView(sql, collectionId, view));
}
