import { AppState } from 'react-native';

import { titleOf } from '@/catalog/items';
import type { Template } from '@/catalog/types';
import { confirmLoss, runOrTell, showMenu, showNotice, withProgress } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { shareItem, useItemWrites, type ItemWithMedia } from '@/hooks/useItems';

/** Returns what opens the menu. */
export function useItemMenu(template: Template, shown: ItemWithMedia): () => void {
  const { id: itemId, collectionId, values } = shown.item;
  const navigation = useAppNavigation();
  const writes = useItemWrites();
  const title = titleOf(values, template);

  async function duplicate(): Promise<void> {
    const copyId = await withProgress('Duplicating', () => writes.duplicate(itemId));
    navigation.replace('ItemDetail', { collectionId, itemId: copyId, isCopy: true });
  }

  async function share(): Promise<void> {
    // The app can lock only after it has been left.
    let hasLeft = false;
    const watch = AppState.addEventListener('change', (state) => {
      hasLeft ||= state === 'background';
    });
    await shareItem(shown, template.fields, {
      isWanted: () => !hasLeft,
      onCopied: () => showNotice({ message: 'The description is copied, ready to paste.' }),
    }).finally(() => watch.remove());
  }

  async function remove(): Promise<void> {
    const message = 'Its photos and recordings go with it.';
    if (!(await confirmLoss(`Delete “${title}”?`, message, 'Delete item'))) return;
    await writes.remove(itemId);
    navigation.goBack();
  }

  const telling = (failure: string, action: () => Promise<void>) => () =>
    runOrTell(failure, action);
  return () =>
    showMenu(title, [
      {
        label: 'Duplicate',
        icon: 'copy',
        value: telling('Could not duplicate the item', duplicate),
      },
      { label: 'Share', icon: 'share', value: telling('Could not share the item', share) },
      {
        label: 'Delete',
        icon: 'trash',
        destructive: true,
        value: telling('Could not delete the item', remove),
      },
    ]);
}
