import { useEffect, useState } from 'react';

import { pinError } from '@/catalog/pinRules';
import { checkPin, hasPin, pinWaitLeft } from '@/services/pin';
import { counted } from '@/utils/words';

import { reportError } from './queryClient';
import { useObservable } from './useObservable';

export { replacePin } from '@/services/pin';

const WAIT_POLL_MS = 500;

export function useHasPin(): boolean {
  return useObservable(hasPin);
}

export interface PinGate {
  /** Above zero while wrong tries have shut the keypad. */
  waitSeconds: number;
  /** Resolves with what is wrong, or with nothing for the right PIN. */
  tryPin(pin: string): Promise<string | undefined>;
}

export function usePinGate(): PinGate {
  const [waitSeconds, setWaitSeconds] = useState(0);
  const isWaiting = waitSeconds > 0;

  useEffect(() => {
    const read = () =>
      void pinWaitLeft().then((ms) => setWaitSeconds(Math.ceil(ms / 1000)), reportError);
    read();
    const timer = isWaiting ? setInterval(read, WAIT_POLL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);

  return {
    waitSeconds,
    async tryPin(pin) {
      if (pinError(pin)) return pinError(pin);
      const { isCorrect, triesLeft, waitMs } = await checkPin(pin);
      setWaitSeconds(Math.ceil(waitMs / 1000));
      if (isCorrect) return undefined;
      return waitMs
        ? 'Wrong PIN.'
        : `Wrong PIN. ${counted(triesLeft, 'try', 'tries')} left before a wait.`;
    },
  };
}
