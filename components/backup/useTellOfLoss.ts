import type { Loss } from '@/db/settings';
import { pickDocument } from '@/device/files/documents';
import { useDismissLoss } from '@/hooks/useDamage';

import { ask } from '../overlay';
import { lossText } from './lossText';
import { useRestore } from './useRestore';

/** Says what damage took, and offers the way back. */
export function useTellOfLoss(): (loss: Loss) => Promise<void> {
  const restore = useRestore();
  const dismiss = useDismissLoss();
  return async (loss) => {
    const isAll = loss.lost === 'everything';
    const answer = await ask(
      isAll ? 'Starting again' : 'The catalogue was damaged',
      lossText(loss),
      [
        { label: 'Restore a backup', tone: 'confirm', value: 'restore' },
        { label: isAll ? 'Start empty' : 'Dismiss', tone: 'action', value: 'dismiss' },
        { label: 'Later', tone: 'neutral' },
      ],
    );
    if (answer === 'dismiss') await dismiss();
    const document = answer === 'restore' && (await pickDocument());
    if (document) await restore(document);
  };
}
