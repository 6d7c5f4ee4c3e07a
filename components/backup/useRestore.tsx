import { sumBy } from 'es-toolkit';

import type { RestoreChoice } from '@/catalog/backup/choices';
import type { PickedDocument } from '@/device/files/documents';
import { useRestoreBackup } from '@/hooks/useBackup';
import type { RestoreJob, Restored } from '@/services/backup/restore';
import type { Job } from '@/utils/job';
import { counted } from '@/utils/words';

import { ask, present, showNotice, tell, withProgress } from '../overlay';
import { bulleted } from './lossText';
import { RestoreChooser } from './RestoreChooser';

async function offerTheRest(losses: string[]): Promise<boolean> {
  const isWanted = await ask(
    'Part of this backup is damaged',
    `Nothing has been changed yet. This cannot be read:\n\n${bulleted(losses)}`,
    [
      { label: 'Restore the rest', tone: 'confirm', value: true },
      { label: 'Do not restore', tone: 'neutral' },
    ],
  );
  return isWanted ?? false;
}

function withQuestions(job: Job): RestoreJob {
  // A wipe stops the job and waits for it, with a question hidden under the lock.
  const stopped = new Promise<undefined>((resolve) =>
    job.signal?.addEventListener('abort', () => resolve(undefined)),
  );
  return {
    ...job,
    choose: (offer) =>
      Promise.race([
        present<RestoreChoice[]>((close) => <RestoreChooser offer={offer} onClose={close} />),
        stopped,
      ]),
    acceptsLosses: async (losses) => Boolean(await Promise.race([offerTheRest(losses), stopped])),
  };
}

function summary(restored: Restored[]): string {
  const added = restored.filter(({ isAdded }) => isAdded);
  const total = (key: 'items' | 'files' | 'drafts', noun: string) =>
    counted(
      sumBy(added, (one) => one[key]),
      noun,
    );
  const lines = restored
    .filter(({ isAdded }) => !isAdded)
    .map(({ name, items }) => `Brought ${counted(items, 'item')} back to ${name}.`);
  if (added.length || !lines.length) {
    const names = added.length ? `: ${added.map(({ name }) => name).join(', ')}` : '';
    lines.push(
      `Added ${counted(added.length, 'collection')} with ${total('items', 'item')} and ${total('files', 'media file')}${names}.`,
    );
  }
  if (added.some(({ drafts }) => drafts)) lines.push(`${total('drafts', 'draft')} came with it.`);
  return lines.join(' ');
}

/** Restores a picked file with progress, and says what was added. A refusal is thrown. */
export function useRestore(): (document: PickedDocument) => Promise<void> {
  const restore = useRestoreBackup();
  return async ({ uri }) => {
    const restored = await withProgress('Restoring', (job) => restore(uri, withQuestions(job)), {
      cancellable: true,
    });
    if (restored.length && !restored.some(({ isAdded }) => isAdded))
      showNotice({ message: summary(restored) });
    else await tell('Backup restored', summary(restored));
  };
}
