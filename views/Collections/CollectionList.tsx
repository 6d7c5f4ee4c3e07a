import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackupReminder } from '@/components/backup/BackupReminder';
import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { Button, Column, type ButtonProps } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { DRAG_HIDES_KEYBOARD } from '@/device/input/textInput';
import { useCollectionValues } from '@/hooks/useCollectionValues';
import type { CollectionOverview } from '@/services/collections';
import { useImportSpreadsheet } from '@/views/Import/useImportSpreadsheet';

import { CollectionRow } from './CollectionRow';

export function ImportButton(props: Partial<ButtonProps>): ReactNode {
  const { pickAndImport } = useImportSpreadsheet();
  return (
    <Button
      label="Import spreadsheet"
      icon="document-attach"
      onPress={() => pickAndImport()}
      {...props}
    />
  );
}

export const CollectionList = memo(function CollectionList({
  collections,
}: {
  collections: CollectionOverview[];
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const values = useCollectionValues();
  const names = collections.map(({ name }) => name);
  return (
    <FlashList
      data={collections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CollectionRow collection={item} value={values[item.id]} takenNames={names} />
      )}
      ListFooterComponent={
        <Column readable gap={SPACE.tight}>
          <BackupReminder />
          <ImportButton small tone="clear" alignSelf="center" />
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...DRAG_HIDES_KEYBOARD}
      contentContainerStyle={{
        padding: SPACE.inset,
        paddingTop: SPACE.tight,
        paddingBottom: FLOATING_CLEARANCE + bottom,
      }}
    />
  );
});
