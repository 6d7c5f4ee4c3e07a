import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ItemQuery } from '@/services/finding/browsing';
import { computeTotals, filterForBar, type Totals } from '@/services/totals/totals';

import { questionOf } from './useListing';

export { filterForBar };

export function useTotals(query: ItemQuery, breakdownId?: string): UseQueryResult<Totals> {
  return useQuery({
    queryKey: ['items', 'totals', questionOf(query), query.template.fields, breakdownId],
    queryFn: () => computeTotals(query, breakdownId),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
