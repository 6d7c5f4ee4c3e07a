import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { backUp, loadBackupState, type BackupState } from '@/services/backup/backUp';
import { restoreBackup } from '@/services/backup/restore';

import { useWrite } from './queryClient';
import { useReloadViews } from './useView';

export const useBackUp = (): typeof backUp => useWrite(backUp);

export function useBackupState(enabled = true): UseQueryResult<BackupState> {
  return useQuery({
    queryKey: [['collections', 'settings'], 'backup'],
    queryFn: loadBackupState,
    enabled,
  });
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
