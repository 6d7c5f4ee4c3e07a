import { useEffect, useState, type ReactNode } from 'react';

import type { FieldDef, Media, Template } from '@/catalog/types';
import { ItemStanding } from '@/components/itemActions/ItemStanding';
import { LoadedScreen } from '@/components/Loaded';
import { runOrTell, tell } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { ListRow, Text } from '@/components/themed';
import { useDragging } from '@/components/useDragging';
import type { Routes } from '@/constants/routes';
import { useDrafts, useTemplate } from '@/hooks/useCatalog';
import { useChooseCover, useItem } from '@/hooks/useItems';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { ItemWithMedia } from '@/services/items';
import { timeAgo } from '@/utils/time';
import { thousands } from '@/utils/words';

import { ItemPage } from './ItemPage';
import { PageFrame } from './PageFrame';
import { useItemMenu } from './useItemMenu';
import { useNeighbours } from './useNeighbours';
import { usePageEdits } from './usePageEdits';

interface DetailProps {
  template: Template;
  shown: ItemWithMedia;
  isCopy?: boolean;
  onStep(itemId: string): void;
}

/** Telling the navigator draws every screen's frame, so it waits until the new page is up. */
const ROUTE_LAG_MS = 80;

function Detail({ template, shown, isCopy, onStep }: DetailProps): ReactNode {
  const { id: itemId, collectionId } = shown.item;
  const navigation = useAppNavigation();
  const chooseCover = useChooseCover();
  const { index, count, previousId, nextId } = useNeighbours(template, shown.item.seq);
  const waiting = useDrafts(collectionId).data?.find(({ draft }) => draft.itemId === itemId);
  const edits = usePageEdits(template, shown.item, Boolean(waiting));
  const swiping = useDragging();

  const openMenu = useStableCallback(useItemMenu(template, shown, edits.addPhoto));
  const openEditor = useStableCallback(() => edits.openEditor());
  const editValue = useStableCallback((field: FieldDef) =>
    swiping.unlessDragged(() => edits.editValue(field))(),
  );
  const addPhoto = useStableCallback(() => swiping.unlessDragged(() => edits.addPhoto?.())());
  const toPrevious = useStableCallback(() => previousId && onStep(previousId));
  const toNext = useStableCallback(() => nextId && onStep(nextId));
  const steps = {
    onPrevious: previousId ? toPrevious : undefined,
    onNext: nextId ? toNext : undefined,
  };

  const makeCover = (photo: Media) =>
    runOrTell('Could not set the cover', async () => {
      await chooseCover(collectionId, photo.id);
      await tell('Cover set', `This photo is now the cover of “${template.collection.name}”.`);
    });

  const place =
    index === undefined
      ? 'Not in the current list'
      : `${thousands(index + 1)} of ${thousands(count ?? 0)}`;

  return (
    <PageFrame
      {...steps}
      itemId={itemId}
      place={count === undefined ? '' : place}
      onEdit={openEditor}
      onMenu={openMenu}
      onMove={swiping.noteMovement}
    >
      {isCopy && <Text quiet>This is the new copy. The original is unchanged.</Text>}
      {waiting && (
        <ListRow
          tone="action"
          icon="create"
          label="Continue draft"
          help={`Unsaved changes, ${timeAgo(waiting.draft.updatedAt)}`}
          onPress={openEditor}
        />
      )}
      <ItemPage
        {...steps}
        shown={shown}
        fields={template.fields}
        onEdit={editValue}
        onAddPhoto={edits.addPhoto && addPhoto}
        onMakeCover={makeCover}
      >
        <ItemStanding template={template} item={shown.item} onLeft={() => navigation.goBack()} />
      </ItemPage>
    </PageFrame>
  );
}

/** The item that the page has stepped to, which the route follows. */
function useSteppedId(routeId: string): [itemId: string, stepTo: (itemId: string) => void] {
  const navigation = useAppNavigation();
  const [step, setStep] = useState({ routeId, itemId: routeId });
  if (step.routeId !== routeId) setStep({ routeId, itemId: routeId });
  const { itemId } = step;
  useEffect(() => {
    if (itemId === routeId) return;
    const follow = () => navigation.setParams({ itemId, isCopy: undefined });
    const timer = setTimeout(follow, ROUTE_LAG_MS);
    return () => clearTimeout(timer);
  }, [itemId, routeId, navigation]);
  return [itemId, (next) => setStep({ routeId, itemId: next })];
}

export function ItemDetailView(params: Routes['ItemDetail']): ReactNode {
  const [itemId, stepTo] = useSteppedId(params.itemId);
  const item = useItem(itemId);
  // Undoing a move can take the item to another collection while its page is open.
  const template = useTemplate(item.data?.item.collectionId ?? params.collectionId);
  const isCopy = params.isCopy && itemId === params.itemId;
  return (
    <LoadedScreen query={template}>
      {(loaded) => (
        <LoadedScreen query={item}>
          {(shown) => <Detail template={loaded} shown={shown} isCopy={isCopy} onStep={stepTo} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
