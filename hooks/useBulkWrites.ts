import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Forecast } from '@/catalog/bulk/movePlan';
import type { Holdings } from '@/catalog/bulk/setting';
import type { FieldDef } from '@/catalog/types';
import type { Chosen } from '@/services/bulk/chosen';
import { forecastMove, type Move } from '@/services/bulk/moving';
import { loadHoldings } from '@/services/bulk/setting';

// These refresh nothing by themselves: a screen may have to leave before its item does.
export { deleteItems } from '@/services/bulk/deleting';
export { copyItems, moveItems } from '@/services/bulk/moving';
export { setField } from '@/services/bulk/setting';

// The chosen rows stay the same while a sheet is open, and are too many to be part of a key.

export function useHoldings(chosen: Chosen, field: FieldDef): UseQueryResult<Holdings> {
  return useQuery({
    queryKey: ['holdings', useId(), field.id],
    queryFn: () => loadHoldings(chosen, field),
    structuralSharing: false,
  });
}

export function useForecast(move: Move): UseQueryResult<Forecast> {
  return useQuery({
    queryKey: ['forecast', useId(), move.to, move.addsMissing],
    queryFn: ({ signal }) => forecastMove(move, { signal }),
  });
}
