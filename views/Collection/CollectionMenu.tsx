import type { ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { goThrough } from '@/components/goThrough/goThrough';
import { runOrTell, showMenu, type MenuEntry } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { IconButton } from '@/components/themed';
import { useIsAnyHeld } from '@/hooks/useIsAnyHeld';
import { selectRows } from '@/hooks/useSelection';
import { useImportSpreadsheet } from '@/views/Import/useImportSpreadsheet';

import { useLatestListing } from './Listed';

/** So few are as quickly opened one by one. */
const A_HANDFUL = 5;

type MenuAction = MenuEntry<() => unknown>;

export function CollectionMenu({ template }: { template: Template }): ReactNode {
  const { id: collectionId, name } = template.collection;
  const navigation = useAppNavigation();
  const { pickAndImport } = useImportSpreadsheet();
  const latest = useLatestListing();
  const isAnyHeld = useIsAnyHeld();

  async function openMenu(): Promise<void> {
    const hasPlaces = await isAnyHeld(template.fields.filter(({ type }) => type === 'location'));
    const listing = latest.get();
    const hasItems = Boolean(listing?.total);
    const opening = (screen: 'Template' | 'Totals' | 'Map' | 'Export') => () =>
      navigation.navigate(screen, { collectionId });
    const entries: (MenuAction | false)[] = [
      hasItems && {
        label: 'Select',
        icon: 'checkmark-circle',
        value: () => selectRows(collectionId, []),
      },
      listing !== undefined &&
        listing.total > A_HANDFUL &&
        listing.seqs.length > 0 && {
          label: 'Go through',
          help: 'Add a photo or a value to one item after another',
          icon: 'walk',
          value: () => goThrough({ template, seqs: listing.seqs }),
        },
      { label: 'Totals', icon: 'stats-chart', value: opening('Totals') },
      hasPlaces && { label: 'Map', icon: 'map', value: opening('Map') },
      hasItems && {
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
    showMenu(
      name,
      entries.filter((entry) => entry !== false),
    );
  }

  return (
    <IconButton
      label="Menu"
      icon="ellipsis-horizontal"
      onPress={() => runOrTell('Could not open the menu', openMenu)}
    />
  );
}
