import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { activeFilters } from '@/catalog/filters';
import type { Template } from '@/catalog/types';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { showMenu } from '@/components/overlay';
import { Screen, useAppNavigation } from '@/components/Screen';
import { Button, IconButton } from '@/components/themed';
import { useTemplate } from '@/hooks/useCatalog';
import { useItemQuery, useListing } from '@/hooks/useListing';
import { useCriteriaActions } from '@/hooks/useStore';

import { CollectionPill } from './CollectionPill';
import { Drafts } from './Drafts';
import { ItemList } from './ItemList';
import { Toolbar } from './Toolbar';

/** Apart from the screen's frame, so that a keystroke redraws only this. */
function Results({ template, onAdd }: { template: Template; onAdd(): void }): ReactNode {
  const collectionId = template.collection.id;
  const query = useItemQuery(template);
  const { setSearch, clearFilters } = useCriteriaActions(collectionId);
  const result = useListing(query);
  const listing = result.data;

  const endSearch = useEffectEvent(() => setSearch(''));
  useEffect(() => () => endSearch(), []);

  function body(): ReactNode {
    if (!listing || result.error) return <Pending query={result} />;
    if (listing.seqs.length) return <ItemList listing={listing} />;
    if (!listing.total) {
      return (
        <EmptyState
          icon="cube"
          title="No items"
          help="Add your first figure, with its photos, condition and notes."
        >
          <Button label="Add" icon="add" tone="confirm" onPress={onAdd} />
        </EmptyState>
      );
    }
    const isFiltered = activeFilters(query.filters, template.fields).length > 0;
    return (
      <EmptyState
        icon="search"
        title="No matches"
        help={
          isFiltered
            ? 'Try other words, or fewer filters.'
            : 'Check the spelling, or try fewer words.'
        }
      >
        <Button
          label="Clear filters"
          icon="close"
          onPress={() => {
            clearFilters();
            // Where only the filters hide the matches, the search is worth keeping.
            if (!listing.hiddenByFilters) setSearch('');
          }}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <Toolbar query={query} listing={listing} />
      <Drafts collectionId={collectionId} />
      {body()}
    </>
  );
}

function Shelf({ template }: { template: Template }): ReactNode {
  const { id: collectionId, name } = template.collection;
  const navigation = useAppNavigation();
  const addItem = () => navigation.navigate('ItemEditor', { collectionId });
  const openMenu = () =>
    showMenu(name, [
      {
        label: 'Edit template',
        icon: 'construct',
        value: () => navigation.navigate('Template', { collectionId }),
      },
      {
        label: 'Totals',
        icon: 'stats-chart',
        value: () => navigation.navigate('Totals', { collectionId }),
      },
      { label: 'Map', icon: 'map', value: () => navigation.navigate('Map', { collectionId }) },
      {
        label: 'Export',
        icon: 'share',
        value: () => navigation.navigate('Export', { collectionId }),
      },
    ]);

  return (
    <Screen
      title={<CollectionPill collection={template.collection} />}
      right={<IconButton label="Menu" icon="ellipsis-horizontal" onPress={openMenu} />}
    >
      <Results template={template} onAdd={addItem} />
      <FloatingButton label="Add item" onPress={addItem} />
    </Screen>
  );
}

export function CollectionView({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => <Shelf key={collectionId} template={template} />}
    </LoadedScreen>
  );
}
