import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Loss } from '@/db/settings';
import { dismissLoss, isRepairing, loadLoss, newLoss } from '@/services/recovery';
import { deleteSetAside, listSetAside, packSetAside } from '@/services/setAside';
import { until } from '@/utils/until';

import { useWrite } from './queryClient';

export function useLoss(): Loss | null {
  return useQuery({ queryKey: ['settings', 'loss'], queryFn: loadLoss }).data ?? null;
}

export const useDismissLoss = (): typeof dismissLoss => useWrite(dismissLoss);

interface DamageListeners {
  /** `ended` resolves once the screens have read everything again. */
  onRepair(ended: Promise<void>): void;
  /** Also for a loss that was found at launch. */
  onLoss(loss: Loss): void;
}

export function useDamageListeners(listeners: DamageListeners): void {
  const client = useQueryClient();
  const followRepair = useEffectEvent(() => {
    if (!isRepairing.get()) return;
    listeners.onRepair(until(isRepairing, (is) => !is).then(() => client.invalidateQueries()));
  });
  const announceLoss = useEffectEvent(() => {
    const loss = newLoss.get();
    if (!loss) return;
    newLoss.set(null);
    listeners.onLoss(loss);
  });
  useEffect(() => {
    followRepair();
    announceLoss();
    const ends = [
      isRepairing.subscribe(() => followRepair()),
      newLoss.subscribe(() => announceLoss()),
    ];
    return () => ends.forEach((end) => end());
  }, []);
}

export function useSetAside(): {
  count: number;
  pack: typeof packSetAside;
  remove: typeof deleteSetAside;
} {
  const { data: count = 0 } = useQuery({
    queryKey: ['settings', 'setAside'],
    queryFn: async () => (await listSetAside()).length,
  });
  return { count, pack: packSetAside, remove: useWrite(deleteSetAside) };
}
