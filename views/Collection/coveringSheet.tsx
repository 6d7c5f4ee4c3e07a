// The sort and Filter sheets change the list behind them. What they hide of it need not be drawn first.
import type { ReactNode } from 'react';

import { present } from '@/components/overlay';
import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/utils/observable';

const coveredShare = observable(0);

/** `share` is how much of the screen's height the sheet takes. */
export function presentOverList(share: number, render: (close: () => void) => ReactNode): void {
  coveredShare.set(share);
  void present((close) => render(() => close())).finally(() => coveredShare.set(0));
}

export function useCoveredShare(): number {
  return useObservable(coveredShare);
}
