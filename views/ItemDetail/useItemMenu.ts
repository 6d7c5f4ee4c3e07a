import { AppState } from 'react-native';

import { titleOf } from '@/catalog/item/items';
import { copiesOf } from '@/catalog/shopping/deals';
import type { Template } from '@/catalog/types';
import { useItemActions, type Target } from '@/components/itemActions/useItemActions';
import {
  runOrTell,
  showNotice,
  useLoadedMenu,
  withProgress,
  type MenuActions,
} from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { hasOnlyFirstShelf, itemHasHistory } from '@/hooks/inUse';
import { useDuplicate, useShareItem } from '@/hooks/useItems';
import type { ItemWithMedia } from '@/services/items';

/** Returns what opens the menu. */
export function useItemMenu(
  template: Template,
  shown: ItemWithMedia,
  addPhoto: (() => void) | undefined,
): () => void {
  const { id: itemId, collectionId, values, seq } = shown.item;
  const navigation = useAppNavigation();
  const duplicateItem = useDuplicate();
  const shareItem = useShareItem();
  const actions = useItemActions();
  const title = titleOf(values, template);
  const target: Target = {
    template,
    seqs: [seq],
    title,
    onDone: ({ hasLeft }) => hasLeft && navigation.goBack(),
  };

  async function duplicate(): Promise<void> {
    const copyId = await withProgress('Duplicating', () => duplicateItem(itemId));
    navigation.replace('ItemDetail', { collectionId, itemId: copyId, isCopy: true });
  }

  async function share(): Promise<void> {
    // The app can lock only after it has been left.
    let hasLeft = false;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') hasLeft = true;
    });
    await shareItem(shown, template.fields, {
      isWanted: () => !hasLeft,
      onCopied: () => showNotice({ message: 'The description is copied, ready to paste.' }),
    }).finally(() => watch.remove());
  }

  const sell = () => actions.sell({ template, item: shown.item, onDone: target.onDone });

  async function loadEntries(): Promise<MenuActions> {
    const [isFirstShelf, hasHistory] = await Promise.all([
      hasOnlyFirstShelf(),
      itemHasHistory(seq),
    ]);
    // Move serves a first shelf, but cannot take one copy of several.
    const offersSale =
      template.collection.kind === 'owned' &&
      (!isFirstShelf || copiesOf(values, template.fields) > 1);
    return [
      addPhoto && { label: 'Add a photo', icon: 'camera', value: addPhoto },
      {
        label: 'Duplicate',
        icon: 'copy',
        value: () => runOrTell('Could not duplicate the item', duplicate),
      },
      { label: 'Move', icon: 'arrow-forward', value: () => actions.move(target) },
      offersSale && { label: 'Sold', icon: 'cash', value: sell },
      { label: 'Share', icon: 'share', value: () => runOrTell('Could not share the item', share) },
      hasHistory && {
        label: 'History',
        icon: 'time',
        value: () => navigation.push('History', { collectionId, itemId }),
      },
      { label: 'Delete', icon: 'trash', destructive: true, value: () => actions.remove(target) },
    ];
  }

  return useLoadedMenu(title, loadEntries);
}
