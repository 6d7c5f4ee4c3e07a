import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadBackupState, type BackupState } from '@/services/backup/backUp';
import { restoreBackup } from '@/services/backup/restore';
import { damagedCollections, deleteSetAside, listSetAside } from '@/services/recovery';

import { useWrite } from './queryClient';
import { useObservable } from './useObservable';
import { useReloadViews } from './useView';

export { backUp } from '@/services/backup/backUp';
export { packSetAside } from '@/services/recovery';

export function useBackupState(): UseQueryResult<BackupState> {
  return useQuery({ queryKey: [['collections', 'settings'], 'backup'], queryFn: loadBackupState });
}

/** Runs one of a backup's steps that count it as kept. */
export function useKeepBackup(): (keep: () => Promise<void>) => Promise<void> {
  return useWrite((keep: () => Promise<void>) => keep());
}

export function useRestoreBackup(): typeof restoreBackup {
  const reloadViews = useReloadViews();
  const restore: typeof restoreBackup = async (...args) => {
    const restored = await restoreBackup(...args);
    await reloadViews();
    return restored;
  };
  return useWrite(restore);
}

export function useDamagedCollections(): string[] {
  return useObservable(damagedCollections);
}

export function useSetAside(): { count: number; remove: typeof deleteSetAside } {
  const { data: count = 0 } = useQuery({
    queryKey: ['settings', 'setAside'],
    queryFn: async () => (await listSetAside()).length,
  });
  return { count, remove: useWrite(deleteSetAside) };
}
