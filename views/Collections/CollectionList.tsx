import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { READABLE } from '@/components/themed/layout';
import { SPACE } from '@/constants/theme';
import { DRAG_HIDES_KEYBOARD } from '@/device/input/textInput';
import { useCollectionGlances } from '@/hooks/useCollectionGlances';
import type { CollectionOverview } from '@/services/collections';

import { CollectionRow } from './CollectionRow';
import { showcaseFor } from './Showcase';
import { useCollectionMenu } from './useCollectionMenu';

const styles = StyleSheet.create({
  content: { ...READABLE, padding: SPACE.inset, paddingTop: SPACE.tight },
});

/** FlatList draws its first rows at once, where FlashList measures before it shows any. */
export function CollectionList({ collections }: { collections: CollectionOverview[] }): ReactNode {
  const showcase = showcaseFor(collections.length, useWindowDimensions().width);
  const glances = useCollectionGlances(showcase ? showcase.across * showcase.mostLines : 0);
  const openMenu = useCollectionMenu(collections);
  return (
    <FlatList
      data={collections}
      renderItem={({ item }) => (
        <CollectionRow
          collection={item}
          glance={glances[item.id]}
          showcase={showcase}
          onMenu={openMenu}
        />
      )}
      ListFooterComponent={BackupReminder}
      keyboardShouldPersistTaps="handled"
      {...DRAG_HIDES_KEYBOARD}
      contentContainerStyle={styles.content}
    />
  );
}
