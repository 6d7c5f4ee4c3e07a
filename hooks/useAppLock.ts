import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { shouldRelock, type Moment } from '@/catalog/lock/pinRules';
import { thisMoment } from '@/device/system/clocks';
import { withdrawOffers } from '@/device/sharing/sharing';
import { silence } from '@/device/sound/playback';
import { hasPin } from '@/services/pin';
import { observable } from '@/utils/observable';
import { until } from '@/utils/until';

import { reportError } from './queryClient';

export interface AppLock {
  /** 'launch' until the first unlock. 'away' covers the screen in the background, before it is known how long that lasts. */
  state: 'launch' | 'locked' | 'away' | 'open';
  unlock(): void;
}

const isOpen = observable(true);

/** A job may finish behind the lock, and the system's share sheet would open above it. */
export async function shareWhenUnlocked(share: () => Promise<void>): Promise<void> {
  await until(isOpen, Boolean);
  await share();
}

export function useAppLock(): AppLock {
  const [state, setState] = useState<AppLock['state']>(() => (hasPin.get() ? 'launch' : 'open'));

  useEffect(() => isOpen.set(state === 'open'), [state]);

  useEffect(() => {
    let left: Moment | null = null;
    // 'inactive' is ignored: iOS passes through it for every system prompt.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && hasPin.get()) {
        left ??= thisMoment();
        setState((current) => (current === 'open' ? 'away' : current));
      } else if (appState === 'active' && left) {
        const next = shouldRelock(left, thisMoment()) ? 'locked' : 'open';
        left = null;
        if (next === 'locked') {
          Keyboard.dismiss();
          silence();
          withdrawOffers().catch(reportError);
        }
        setState((current) => (current === 'away' ? next : current));
      }
    });
    return () => subscription.remove();
  }, []);

  return { state, unlock: () => setState('open') };
}
