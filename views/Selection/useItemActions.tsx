// What can be done to a selection, or to one item, each with its question, progress and Undo.
import type { Template } from '@/catalog/types';
import { confirmLoss, runOrTell } from '@/components/overlay';
import { withProgressIfLong } from '@/components/overlay/withProgressIfLong';
import { useUndoOffer } from '@/components/useUndoOffer';
import { CATALOG, useRefresh } from '@/hooks/queryClient';
import { useBulkWrites } from '@/hooks/useBulkWrites';
import { counted } from '@/utils/words';

export interface Target {
  template: Template;
  seqs: number[];
  /** Names a single item. */
  title?: string;
  /** Called once the change is stored, before the screens show it. */
  onDone?(): void;
}

export function useItemActions() {
  const writes = useBulkWrites();
  const refresh = useRefresh();
  const offerUndo = useUndoOffer();

  const remove = ({ template, seqs, title, onDone }: Target) =>
    runOrTell('Could not delete', async () => {
      const what = title ? `“${title}”` : counted(seqs.length, 'item');
      if (
        !(await confirmLoss(
          `Delete ${what}?`,
          'Photos and recordings go too. You can undo this for a few seconds.',
          title ? 'Delete item' : `Delete ${what}`,
        ))
      )
        return;
      const undo = await withProgressIfLong('Deleting', (job) =>
        writes.deleteItems({ collectionId: template.collection.id, seqs }, job),
      );
      onDone?.();
      await refresh(CATALOG);
      offerUndo(`Deleted ${what}`, undo);
    });

  return { remove };
}
