import type { Template } from '@/catalog/types';
import { browse } from '@/services/finding/browsing';

import { useView } from './useView';

/** Returns what puts rows in the order of the collection's sort, whatever its search and filters. */
export function useListOrder(template: Template): (seqs: number[]) => Promise<Int32Array> {
  const order = useView(template.collection.id);
  return async (among) => (await browse({ template, order, search: '', filters: {}, among })).seqs;
}
