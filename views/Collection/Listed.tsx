// The screen's listing. Only what shows a part of it renders when a keystroke or a tap changes it.
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { useItemQuery, useListing } from '@/hooks/useListing';
import { useCollectionReadAhead } from '@/hooks/useReadingAhead';
import { useShownRows } from '@/hooks/useSelection';
import type { Listing } from '@/services/finding/browsing';
import { observable, type Observable } from '@/utils/observable';
import { counted, thousands } from '@/utils/words';

import { useCoveredShare } from './covering';

export type LatestListing = Observable<Listing | undefined>;

const ListingContext = createContext<Listing | undefined>(undefined);
const LatestContext = createContext<LatestListing | null>(null);
const UnansweredContext = createContext<UseQueryResult | null>(null);

export function Listed({
  template,
  children,
}: {
  template: Template;
  children: ReactNode;
}): ReactNode {
  const query = useItemQuery(template);
  const result = useListing(
    { ...query, ...useShownRows(template.collection.id) },
    useCoveredShare() === 1,
  );
  const { data, error } = result;
  useCollectionReadAhead(data);
  const [latest] = useState(() => observable(data));
  useLayoutEffect(() => latest.set(data), [latest, data]);
  return (
    <LatestContext value={latest}>
      <UnansweredContext value={!data || error ? result : null}>
        <ListingContext value={data}>{children}</ListingContext>
      </UnansweredContext>
    </LatestContext>
  );
}

/** Undefined until the first answer. */
export function useListed(): Listing | undefined {
  return useContext(ListingContext);
}

/** For a tap to look at, and for a sheet, which is drawn outside the screen. */
export function useLatestListing(): LatestListing {
  return useContext(LatestContext)!;
}

/** The query, for as long as it has no answer or has failed. */
export function useUnanswered(): UseQueryResult | null {
  return useContext(UnansweredContext);
}

export function countOf({ seqs, total }: Listing): string {
  return seqs.length === total
    ? counted(total, 'item')
    : `${thousands(seqs.length)} of ${thousands(total)}`;
}
