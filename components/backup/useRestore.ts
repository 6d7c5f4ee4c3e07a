import type { PickedDocument } from '@/device/files/documents';
import { useRestoreBackup } from '@/hooks/useBackup';
import type { Restored } from '@/services/backup/restore';
import { counted, thousands } from '@/utils/words';

import { ask, tell, withProgress } from '../overlay';

const NAMED_LOSSES = 5;

async function offerTheRest(losses: string[]): Promise<boolean> {
  const lines = losses.slice(0, NAMED_LOSSES).map((loss) => `• ${loss}`);
  if (losses.length > NAMED_LOSSES)
    lines.push(`• and ${thousands(losses.length - NAMED_LOSSES)} more`);
  const isWanted = await ask(
    'Part of this backup is damaged',
    `Nothing has been changed yet. This cannot be read:\n\n${lines.join('\n')}`,
    [
      { label: 'Restore the rest', tone: 'confirm', value: true },
      { label: 'Do not restore', tone: 'neutral' },
    ],
  );
  return isWanted ?? false;
}

function summary({ collectionNames, items, drafts, files }: Restored): string {
  const added = `${counted(collectionNames.length, 'collection')} with ${counted(items, 'item')} and ${counted(files, 'media file')}`;
  const named = collectionNames.length ? `: ${collectionNames.join(', ')}` : '';
  return `Added ${added}${named}.${drafts ? ` ${counted(drafts, 'draft')} came with it.` : ''}`;
}

/** Restores a picked file with progress, and says what was added. A refusal is thrown. */
export function useRestore(): (document: PickedDocument) => Promise<void> {
  const restore = useRestoreBackup();
  return async ({ uri }) => {
    const restored = await withProgress(
      'Restoring',
      (job) => {
        // A wipe stops the job and waits for it, with this question hidden under the lock.
        const stopped = new Promise<boolean>((resolve) =>
          job.signal?.addEventListener('abort', () => resolve(false)),
        );
        return restore(uri, {
          ...job,
          acceptsLosses: (losses) => Promise.race([offerTheRest(losses), stopped]),
        });
      },
      { cancellable: true },
    );
    await tell('Backup restored', summary(restored));
  };
}
