import { memo, type ReactNode } from 'react';

import type { Collection } from '@/catalog/types';
import { showMenu } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { IconButton } from '@/components/themed';
import { selectRows } from '@/hooks/useSelection';
import { useImportSpreadsheet } from '@/views/Import/useImportSpreadsheet';

export const CollectionMenu = memo(function CollectionMenu({
  collection: { id: collectionId, name },
  hasItems,
}: {
  collection: Collection;
  hasItems: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const { pickAndImport } = useImportSpreadsheet();
  const opening = (screen: 'Template' | 'Totals' | 'Map' | 'Export') => () =>
    navigation.navigate(screen, { collectionId });
  const select = {
    label: 'Select',
    icon: 'checkmark-circle',
    value: () => selectRows(collectionId, []),
  } as const;
  const openMenu = () =>
    showMenu(name, [
      ...(hasItems ? [select] : []),
      { label: 'Totals', icon: 'stats-chart', value: opening('Totals') },
      { label: 'Map', icon: 'map', value: opening('Map') },
      { label: 'Edit template', icon: 'construct', value: opening('Template') },
      {
        label: 'Import spreadsheet',
        icon: 'document-attach',
        value: () => pickAndImport(collectionId),
      },
      { label: 'Export', icon: 'share', value: opening('Export') },
    ]);
  return <IconButton label="Menu" icon="ellipsis-horizontal" onPress={openMenu} />;
});
