import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { useEffect, useRef } from 'react';

import { sortLevels } from '@/catalog/order/sorting';
import type { Template } from '@/catalog/types';
import { browse, type ItemQuery, type ItemRow, type Listing } from '@/services/finding/browsing';

import { reportError } from './queryClient';
import { useObservable } from './useObservable';
import { useCriteria } from './useStore';
import { useView } from './useView';

/** Equal for two queries that differ only in the data behind them. */
export function questionOf({ template, order, search, filters, among }: ItemQuery): string {
  const sort = sortLevels(template.fields, order.sort).map(({ id, direction }) => [id, direction]);
  const { isGrouped, ignoresArticles } = order;
  return JSON.stringify([
    template.collection.id,
    sort,
    isGrouped,
    ignoresArticles,
    search,
    filters,
    among,
  ]);
}

/** What the collection's screen shows now: its sort, search and filters. */
export function useItemQuery(template: Template): ItemQuery {
  const { id } = template.collection;
  return { template, order: useView(id), ...useCriteria(id) };
}

export function useListing(query: ItemQuery): UseQueryResult<Listing> {
  const latest = useRef<Listing>(undefined);
  const question = questionOf(query);
  return useQuery({
    queryKey: ['items', 'listing', question, query.template.fields],
    async queryFn({ signal }) {
      const previous = latest.current;
      const mounted = previous?.rows.heldRows ?? [];
      // A new question starts at the top, with as many rows as the screen holds now.
      const shown =
        previous && questionOf(previous.query) === question ? mounted : range(mounted.length);
      return (latest.current = await browse(query, shown, signal));
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** Undefined until the row's page has loaded. */
export function useRow({ rows }: Listing, index: number): ItemRow | undefined {
  const row = useObservable(rows.pages, () => rows.rowAt(index));
  useEffect(() => {
    const release = rows.hold(index);
    rows.reach(index).catch(reportError);
    return release;
  }, [rows, index]);
  return row;
}
