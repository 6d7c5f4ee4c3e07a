import {
  keepPreviousData,
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { sortLevels } from '@/catalog/order/sorting';
import type { FieldDef, Template } from '@/catalog/types';
import { browse, type ItemQuery, type ItemRow, type Listing } from '@/services/finding/browsing';
import { observable } from '@/utils/observable';

import { reportError } from './queryClient';
import { useObservable } from './useObservable';
import { useCriteria } from './useStore';
import { useView } from './useView';

const ASKING_EVERY = 2;

/** Equal for two queries that list the same kind of thing, whichever rows are ticked. */
export function subjectOf({ template, order, search, filters, among, except }: ItemQuery): string {
  const sort = sortLevels(template.fields, order.sort).map(({ id, direction }) => [id, direction]);
  const { id, kind } = template.collection;
  const choices = [order.isGrouped, order.ignoresArticles, Boolean(among), Boolean(except)];
  return JSON.stringify([id, kind, sort, choices, search, filters]);
}

/** Equal for two queries that differ only in the data behind them. */
export function questionOf(query: ItemQuery): string {
  return `${subjectOf(query)} ${(query.among ?? query.except)?.join() ?? ''}`;
}

const fieldTexts = new WeakMap<FieldDef[], string>();

/** A key is written out at every render, which takes far longer for objects than for a text. */
function keyOfFields(fields: FieldDef[]): string {
  if (!fieldTexts.has(fields)) fieldTexts.set(fields, JSON.stringify(fields));
  return fieldTexts.get(fields)!;
}

/** What the collection's screen shows now: its sort, search and filters. */
export function useItemQuery(template: Template): ItemQuery {
  const { id } = template.collection;
  const order = useView(id);
  const { search, filters } = useCriteria(id);
  return { template, order, search, filters };
}

/** `shownBefore` gives the listing that is on screen, whose mounted rows are read with the answer. */
export function listingOptions(
  query: ItemQuery,
  shownBefore?: () => Listing | undefined,
  isHidden = false,
) {
  return queryOptions({
    // What is owned depends on the kinds of the other collections too.
    queryKey: [
      ['items', 'collections'],
      'listing',
      questionOf(query),
      keyOfFields(query.template.fields),
    ],
    queryFn({ signal }) {
      if (isHidden) return browse(query, null, signal);
      const previous = shownBefore?.();
      const mounted = previous?.rows.heldRows ?? [];
      // A new subject starts at the top, with as many rows as the screen holds now.
      const isSame = previous && subjectOf(previous.query) === subjectOf(query);
      return browse(query, isSame ? mounted : range(mounted.length), signal);
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** A list that `isHidden` is answered without waiting for its rows. */
export function useListing(query: ItemQuery, isHidden = false): UseQueryResult<Listing> {
  const [shown] = useState(() => observable<Listing | undefined>(undefined));
  const result = useQuery(listingOptions(query, shown.get, isHidden));
  const { data } = result;
  useEffect(() => shown.set(data), [shown, data]);
  return result;
}

/** Undefined until the row's page has loaded. */
export function useRow({ rows }: Listing, index: number): ItemRow | undefined {
  const row = useObservable(rows.pages, () => rows.rowAt(index));
  useEffect(() => {
    const release = rows.hold(index);
    // Every few rows is often enough to ask for the pages ahead.
    if (index % ASKING_EVERY === 0 || !rows.rowAt(index)) rows.reach(index).catch(reportError);
    return release;
  }, [rows, index]);
  return row;
}
