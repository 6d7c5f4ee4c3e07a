// A figure whose Quantity is 0 is on record, but not owned.
import { derivedFromList, emptyList, rowsIn, spanBetween, type KeyList } from '../index/keyList';

function withoutRows(list: KeyList, dropped: Set<number>): KeyList {
  const kept = emptyList();
  for (let key = 0, at = 0; key < list.keys.length; key++) {
    const before = kept.rows.length;
    for (const end = at + list.sizes[key]!; at < end; at++)
      if (!dropped.has(list.rows[at]!)) kept.rows.push(list.rows[at]!);
    if (kept.rows.length === before) continue;
    kept.keys.push(list.keys[key]!);
    kept.sizes.push(kept.rows.length - before);
  }
  return kept;
}

const inStockOf = derivedFromList((list) =>
  derivedFromList((quantities) => {
    const noneLeft = rowsIn(quantities, spanBetween(quantities, 0, 0));
    return noneLeft.length ? withoutRows(list, new Set(noneLeft)) : list;
  }),
);

/** Any of a collection's indexes without such figures, given its index of Quantity. */
export const inStock = (list: KeyList, quantities: KeyList): KeyList => inStockOf(list)(quantities);
