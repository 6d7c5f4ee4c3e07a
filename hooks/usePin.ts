import { useEffect, useState } from 'react';

import { pinError } from '@/catalog/lock/pinRules';
import { checkPin, hasPin, pinWaitLeft, replacePin } from '@/services/pin';
import { counted } from '@/utils/words';

import { reportError, useWrite } from './queryClient';
import { useObservable } from './useObservable';

const WAIT_POLL_MS = 500;

export function useHasPin(): boolean {
  return useObservable(hasPin);
}

export const useReplacePin = (): typeof replacePin => useWrite(replacePin);

export interface PinGate {
  /** Above zero while wrong tries have shut the keypad. */
  waitSeconds: number;
  /** What was wrong with the latest try. A try that began a wait needs no more words. */
  error: string | undefined;
  tryPin(pin: string): Promise<boolean>;
}

export function usePinGate(): PinGate {
  const [waitSeconds, setWaitSeconds] = useState(0);
  const [error, setError] = useState<string>();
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
    error,
    async tryPin(pin) {
      setError(pinError(pin));
      if (pinError(pin)) return false;
      const { isCorrect, triesLeft, waitMs } = await checkPin(pin);
      setWaitSeconds(Math.ceil(waitMs / 1000));
      if (!isCorrect && !waitMs) {
        setError(`Wrong PIN. ${counted(triesLeft, 'try', 'tries')} left before a wait.`);
      }
      return isCorrect;
    },
  };
}
