import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { Cancelled } from '@/utils/errors';

export interface Submission<A extends unknown[]> {
  submit(...args: A): void;
  isBusy: boolean;
  failure: unknown;
  /** Forgets the failure, once its cause has been put right. */
  reset(): void;
}

/** For a button that commits something: a double tap runs once, and a failure is kept to show. */
export function useSubmit<A extends unknown[]>(action: (...args: A) => unknown): Submission<A> {
  const client = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending, error, reset } = useMutation({
    mutationKey,
    mutationFn: async (args: A) => action(...args),
  });
  return {
    submit: (...args) => void (client.isMutating({ mutationKey }) || mutate(args)),
    isBusy: isPending,
    failure: error instanceof Cancelled ? null : error,
    reset,
  };
}
