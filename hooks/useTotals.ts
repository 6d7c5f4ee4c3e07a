import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ItemQuery } from '@/services/finding/browsing';
import { findGaps, type SeriesGaps } from '@/services/totals/gaps';
import { computeTotals, type Totals } from '@/services/totals/totals';

import { questionOf } from './useListing';

export function useTotals(query: ItemQuery, breakdownId?: string): UseQueryResult<Totals> {
  return useQuery({
    queryKey: ['items', 'totals', questionOf(query), query.template.fields, breakdownId],
    queryFn: () => computeTotals(query, breakdownId),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** Apart from the totals, which need not wait for other collections to be read. */
export function useGaps(query: ItemQuery): UseQueryResult<SeriesGaps[]> {
  return useQuery({
    queryKey: ['items', 'gaps', questionOf(query), query.template.fields],
    queryFn: () => findGaps(query),
    structuralSharing: false,
  });
}
