import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { openCatalog, wipeEverything } from '@/services/lifecycle';
import { loadStore, type AppStore } from '@/store';

import { createQueryClient } from './queryClient';

export type Boot =
  | { phase: 'opening' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; store: AppStore; queryClient: QueryClient };

export function useBoot(): { boot: Boot; wasWiped: boolean; retry(): void; wipe(): Promise<void> } {
  const [boot, setBoot] = useState<Boot>({ phase: 'opening' });
  const [wasWiped, setWasWiped] = useState(false);
  const isOpening = boot.phase === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    openCatalog()
      .then(loadStore)
      .then(
        (store) => setBoot({ phase: 'ready', store, queryClient: createQueryClient() }),
        (error: unknown) => setBoot({ phase: 'failed', error }),
      );
  }, [isOpening]);

  const retry = () => setBoot({ phase: 'opening' });
  async function wipe(): Promise<void> {
    await wipeEverything();
    setWasWiped(true);
    retry();
  }

  return { boot, wasWiped, retry, wipe };
}
