// Data leaving and entering the app: exports, backups and restores.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { backUp, lastBackupAt } from '@/services/backup/backUp';
import { restoreBackup } from '@/services/backup/restore';
import { exportCsv, exportPdf, type Share } from '@/services/exporting';

import { useWrite } from './queryClient';
import { untilUnlocked } from './useAppLock';
import { useReloadViews } from './useView';

export const EXPORTERS = { csv: exportCsv, pdf: exportPdf };

export async function shareWhenUnlocked(share: Share): Promise<void> {
  await untilUnlocked();
  await share();
}

export function useLastBackupAt(): UseQueryResult<string | null> {
  return useQuery({ queryKey: ['settings', 'lastBackupAt'], queryFn: lastBackupAt });
}

export function useBackup() {
  const reloadViews = useReloadViews();
  const restore: typeof restoreBackup = async (...args) => {
    const restored = await restoreBackup(...args);
    await reloadViews();
    return restored;
  };
  return {
    backUp,
    share: useWrite(shareWhenUnlocked, ['settings']),
    restore: useWrite(restore, ['collections']),
  };
}
