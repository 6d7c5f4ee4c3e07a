import { useRef, useState } from 'react';

import { reportError } from './queryClient';
import { Cancelled } from '@/utils/errors';

export interface Submission<A extends unknown[]> {
  submit(...args: A): void;
  isBusy: boolean;
  failure: unknown;
}

/** For a button that commits something: a double tap runs once, and a failure is kept to show. */
export function useSubmit<A extends unknown[]>(action: (...args: A) => unknown): Submission<A> {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  async function run(...args: A): Promise<void> {
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      reportError(error);
      if (!(error instanceof Cancelled)) setFailure(error);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { submit: (...args) => void (isRunning.current || run(...args)), isBusy, failure };
}
