import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openCatalog, wipeEverything } from '@/services/lifecycle';
import { setCatalogAside } from '@/services/recovery';
import { loadStore, type AppStore } from '@/store';
import { observable } from '@/utils/observable';

import { createQueryClient } from './queryClient';
import { OVERVIEWS } from './useCatalog';
import { useObservable } from './useObservable';

export interface Ready {
  phase: 'ready';
  store: AppStore;
  queryClient: QueryClient;
  /** The address that the app was opened at belongs to a catalogue that has gone. */
  wasReplaced: boolean;
}

export type Boot =
  | { phase: 'opening' }
  | { phase: 'updating'; percent: number }
  | { phase: 'failed'; error: unknown }
  | Ready;

/** Tidying reads the whole catalogue, so the first screen and the first taps go ahead of it. */
const TIDY_AFTER_MS = 2_000;

const boot = observable<Boot>({ phase: 'opening' });

const fail = (error: unknown) => boot.set({ phase: 'failed', error });

async function open(wasReplaced: boolean): Promise<void> {
  boot.set({ phase: 'opening' });
  const onProgress = (done: number, total: number) =>
    boot.set({ phase: 'updating', percent: Math.floor((done / total) * 100) });
  await openCatalog({ onProgress }, TIDY_AFTER_MS);
  const queryClient = createQueryClient();
  const [store] = await Promise.all([loadStore(), queryClient.prefetchQuery(OVERVIEWS)]);
  boot.set({ phase: 'ready', store, queryClient, wasReplaced });
}

export function retry(): void {
  open(false).catch(fail);
}

export async function wipe(): Promise<void> {
  await wipeEverything();
  open(true).catch(fail);
}

/** Sets a damaged catalogue aside and opens a new one. */
export function startAgain(): void {
  boot.set({ phase: 'opening' });
  setCatalogAside()
    .then(() => open(true))
    .catch(fail);
}

let isStarted = false;

export function startBoot(): void {
  if (!isStarted) retry();
  isStarted = true;
}

function endBoot(): void {
  isStarted = false;
  boot.set({ phase: 'opening' });
}

export function useBoot(): Boot {
  useEffect(() => {
    startBoot();
    return endBoot;
  }, []);
  return useObservable(boot);
}
