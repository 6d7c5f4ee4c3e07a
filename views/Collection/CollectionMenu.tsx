import type { ReactNode } from 'react';

import { isHandful } from '@/catalog/collection/handful';
import type { Template } from '@/catalog/types';
import { goThrough } from '@/components/goThrough/goThrough';
import { useLoadedMenu, type MenuActions } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { IconButton } from '@/components/themed';
import { collectionHasHistory, isAnyHeld } from '@/hooks/inUse';
import { selectRows } from '@/hooks/useSelection';
import { useImportSpreadsheet } from '@/views/Import/useImportSpreadsheet';

import { useLatestListing } from './Listed';

export function CollectionMenu({ template }: { template: Template }): ReactNode {
  const { id: collectionId, name } = template.collection;
  const navigation = useAppNavigation();
  const { pickAndImport } = useImportSpreadsheet();
  const latest = useLatestListing();

  async function loadEntries(): Promise<MenuActions> {
    const hasPlaces = await isAnyHeld(template.fields.filter(({ type }) => type === 'location'));
    const hasHistory = await collectionHasHistory(collectionId);
    const listing = latest.get();
    const hasItems = Boolean(listing?.total);
    const opening = (screen: 'Template' | 'Totals' | 'Map' | 'Export') => () =>
      navigation.navigate(screen, { collectionId });
    return [
      hasItems && {
        label: 'Select',
        icon: 'checkmark-circle',
        value: () => selectRows(collectionId, []),
      },
      listing !== undefined &&
        !isHandful(listing.total) &&
        listing.seqs.length > 0 && {
          label: 'Go through',
          help: 'Add a photo or a value to one item after another',
          icon: 'walk',
          value: () => goThrough({ template, seqs: listing.seqs }),
        },
      { label: 'Totals', icon: 'stats-chart', value: opening('Totals') },
      hasPlaces && { label: 'Map', icon: 'map', value: opening('Map') },
      hasHistory && {
        label: 'Recent changes',
        icon: 'time',
        value: () => navigation.navigate('RecentChanges', { collectionId }),
      },
      { label: 'Edit template', icon: 'construct', value: opening('Template') },
      {
        label: 'Import spreadsheet',
        icon: 'document-attach',
        value: () => pickAndImport(collectionId),
      },
      { label: 'Export', icon: 'share', value: opening('Export') },
    ];
  }
  const openMenu = useLoadedMenu(name, loadEntries);

  return <IconButton label="Menu" icon="ellipsis-horizontal" onPress={openMenu} />;
}
