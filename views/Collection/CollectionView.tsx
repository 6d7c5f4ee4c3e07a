import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { FloatingButton } from '@/components/FloatingButton';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { Outdated } from '@/components/Outdated';
import { Screen } from '@/components/Screen';
import { Column, IconButton } from '@/components/themed';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useTemplate } from '@/hooks/useCatalog';
import { questionOf } from '@/hooks/useListing';
import { endSelection, useIsSelecting } from '@/hooks/useSelection';
import { useCriteriaActions } from '@/hooks/useStore';

import { CollectionMenu } from './CollectionMenu';
import { CollectionPill } from './CollectionPill';
import { Drafts } from './Drafts';
import { ItemList } from './ItemList';
import { IsSelecting } from './ItemTouchable';
import { Listed, useListed, useUnanswered } from './Listed';
import { NothingListed } from './NothingListed';
import { SelectAll, SelectedCount, SelectionActions } from './selecting';
import { Toolbar } from './Toolbar';
import { useAddItem } from './useAddItem';

const FILL = { flex: 1 };

/** The list stays under "No matches", since the next keystroke may need it again. */
function Items(): ReactNode {
  const latest = useListed();
  const earlier = useAfterFrame(latest);
  // What a write has changed is drawn once the editor or sheet over it has begun to leave.
  const isOutdated =
    latest &&
    earlier &&
    latest !== earlier &&
    questionOf(latest.query) === questionOf(earlier.query);
  const listing = isOutdated ? earlier : latest;
  const unanswered = useUnanswered();
  if (!listing || unanswered) return <Pending query={unanswered!} />;
  return (
    <Outdated when={Boolean(isOutdated)} style={FILL}>
      {listing.total > 0 && <ItemList listing={listing} />}
      {listing.seqs.length === 0 && (
        <Column covers>
          <NothingListed listing={listing} />
        </Column>
      )}
    </Outdated>
  );
}

function Shelf({ template }: { template: Template }): ReactNode {
  const { collection } = template;
  const collectionId = collection.id;
  const addItem = useAddItem(collectionId);
  const { setSearch } = useCriteriaActions(collectionId);
  const isSelecting = useIsSelecting(collectionId);

  usePreventRemove(isSelecting, endSelection);
  useEffect(
    () => () => {
      setSearch('');
      endSelection();
    },
    [setSearch],
  );

  const header = isSelecting
    ? {
        left: <IconButton label="Cancel" icon="close" onPress={endSelection} />,
        title: <SelectedCount collectionId={collectionId} />,
        right: <SelectAll collectionId={collectionId} />,
      }
    : {
        title: <CollectionPill collection={collection} />,
        right: <CollectionMenu template={template} />,
      };
  return (
    <Listed template={template}>
      <Screen {...header}>
        <Toolbar template={template} />
        <Drafts collectionId={collectionId} />
        <Column flex={1}>
          <IsSelecting value={isSelecting}>
            <Items />
          </IsSelecting>
        </Column>
        {isSelecting ? (
          <SelectionActions template={template} />
        ) : (
          <FloatingButton label="Add item" onPress={() => addItem()} />
        )}
      </Screen>
    </Listed>
  );
}

export function CollectionView({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => <Shelf key={collectionId} template={template} />}
    </LoadedScreen>
  );
}
