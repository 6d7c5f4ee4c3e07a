import { usePreventRemove } from '@react-navigation/native';
import { memo, useEffect, type ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { FloatingButton } from '@/components/FloatingButton';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { Screen, useAppNavigation } from '@/components/Screen';
import { IconButton } from '@/components/themed';
import { useTemplate } from '@/hooks/useCatalog';
import { useItemQuery, useListing } from '@/hooks/useListing';
import { endSelection, useIsSelecting } from '@/hooks/useSelection';
import { useCriteriaActions } from '@/hooks/useStore';
import { useView } from '@/hooks/useView';
import { SelectionBar } from '@/views/Selection/SelectionBar';

import { CollectionMenu } from './CollectionMenu';
import { CollectionPill } from './CollectionPill';
import { Drafts } from './Drafts';
import { ItemList } from './ItemList';
import { IsSelecting } from './ItemTouchable';
import { NothingListed } from './NothingListed';
import { SelectAll, SelectedCount } from './selecting';
import { Toolbar } from './Toolbar';

const AddButton = memo(function AddButton({ collectionId }: { collectionId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FloatingButton
      label="Add item"
      onPress={() => navigation.navigate('ItemEditor', { collectionId })}
    />
  );
});

function Shelf({ template }: { template: Template }): ReactNode {
  const { collection } = template;
  const collectionId = collection.id;
  const navigation = useAppNavigation();
  const query = useItemQuery(template);
  const result = useListing(query);
  const listing = result.data;
  const { setSearch } = useCriteriaActions(collectionId);
  const { viewMode, gridSize } = useView(collectionId);
  const isSelecting = useIsSelecting(collectionId);

  usePreventRemove(isSelecting, endSelection);
  useEffect(
    () => () => {
      setSearch('');
      endSelection();
    },
    [setSearch],
  );

  const addItem = (title?: string) =>
    navigation.navigate('ItemEditor', { collectionId, ...(title && { title }) });

  function body(): ReactNode {
    if (!listing || result.error) return <Pending query={result} />;
    if (!listing.seqs.length) return <NothingListed listing={listing} onAdd={addItem} />;
    return <ItemList listing={listing} viewMode={viewMode} gridSize={gridSize} />;
  }

  const header = isSelecting
    ? {
        left: <IconButton label="Cancel" icon="close" onPress={endSelection} />,
        title: <SelectedCount collectionId={collectionId} />,
        right: listing && <SelectAll listing={listing} />,
      }
    : {
        title: <CollectionPill collection={collection} />,
        right: <CollectionMenu collection={collection} hasItems={Boolean(listing?.total)} />,
      };
  return (
    <Screen {...header}>
      <Toolbar query={query} listing={listing} />
      <Drafts collectionId={collectionId} />
      <IsSelecting value={isSelecting}>{body()}</IsSelecting>
      {isSelecting ? (
        <SelectionBar template={template} />
      ) : (
        <AddButton collectionId={collectionId} />
      )}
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
