import { listOfChanges } from '@/catalog/index/keyList';

/** The index of rows that each hold one key. */
export function listOfRows(keyByRow) {
  const byKey = new Map();
  for (const [row, key] of keyByRow) byKey.set(key, [...(byKey.get(key) ?? []), row]);
  return listOfChanges(byKey);
}
