import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Forecast } from '@/catalog/bulk/movePlan';
import type { Holdings, Setting } from '@/catalog/bulk/setting';
import type { FieldDef } from '@/catalog/types';
import type { Chosen } from '@/services/bulk/chosen';
import { deleteItems } from '@/services/bulk/deleting';
import { copyItems, forecastMove, moveItems, type Move } from '@/services/bulk/moving';
import { loadHoldings, setField } from '@/services/bulk/setting';
import { storeDeal } from '@/services/shopping/deals';
import type { Job } from '@/utils/job';

import { useRefresh } from './queryClient';

type FieldSetting = Chosen & { field: FieldDef; setting: Setting };

/** Each calls `onStored` before the screens show the change: one may have to leave before its item does. */
export function useBulkWrites() {
  const refresh = useRefresh();
  function refreshing<Request, Result>(write: (request: Request, job: Job) => Promise<Result>) {
    return async (request: Request, job: Job = {}, onStored?: () => void): Promise<Result> => {
      const result = await write(request, job);
      onStored?.();
      await refresh();
      return result;
    };
  }
  return {
    setField: refreshing(({ field, setting, ...chosen }: FieldSetting, job) =>
      setField(chosen, field, setting, job),
    ),
    move: refreshing(moveItems),
    copy: refreshing(copyItems),
    deal: refreshing(storeDeal),
    remove: refreshing(deleteItems),
  };
}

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
