import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { Media, Template } from '@/catalog/types';
import { BottomBar } from '@/components/BottomBar';
import { ItemStanding } from '@/components/itemActions/ItemStanding';
import { LoadedScreen } from '@/components/Loaded';
import { runOrTell, tell } from '@/components/overlay';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Button, Column, IconButton, ListRow, Row, Text } from '@/components/themed';
import { useDragging } from '@/components/useDragging';
import type { Routes } from '@/constants/routes';
import { TOUCH } from '@/constants/theme';
import { useCollectionWrites, useDrafts, useTemplate } from '@/hooks/useCatalog';
import { useItem } from '@/hooks/useItems';
import type { ItemWithMedia } from '@/services/items';
import { timeAgo } from '@/utils/time';
import { thousands } from '@/utils/words';

import { ItemPage } from './ItemPage';
import { Swipeable } from './Swipeable';
import { useItemMenu } from './useItemMenu';
import { useNeighbours } from './useNeighbours';
import { usePageEdits } from './usePageEdits';

interface DetailProps {
  template: Template;
  shown: ItemWithMedia;
  isCopy?: boolean;
}

function Detail({ template, shown, isCopy }: DetailProps): ReactNode {
  const { id: itemId, collectionId } = shown.item;
  const navigation = useAppNavigation();
  const { chooseCover } = useCollectionWrites();
  const { index, count, previousId, nextId } = useNeighbours(template, shown.item.seq);
  const waiting = useDrafts(collectionId).data?.find(({ draft }) => draft.itemId === itemId);
  const { openEditor, editValue, addPhoto } = usePageEdits(template, shown.item, Boolean(waiting));
  const openMenu = useItemMenu(template, shown, addPhoto);
  const swiping = useDragging();
  const body = useRef<KeyboardAwareScrollViewRef>(null);
  useLayoutEffect(() => body.current?.scrollTo({ y: 0, animated: false }), [itemId]);

  const stepTo = (id?: string) =>
    id ? () => navigation.setParams({ itemId: id, isCopy: undefined }) : undefined;
  const [toPrevious, toNext] = [stepTo(previousId), stepTo(nextId)];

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
    <Screen
      right={
        <>
          <Button label="Edit" icon="pencil" onPress={() => openEditor()} />
          <IconButton label="Menu" icon="ellipsis-horizontal" onPress={openMenu} />
        </>
      }
    >
      <Column flex={1} overflow="hidden">
        <Swipeable
          pageKey={itemId}
          onPrevious={toPrevious}
          onNext={toNext}
          onMove={swiping.noteMovement}
        >
          <ScrollBody ref={body} barHeight={TOUCH}>
            {isCopy && <Text quiet>This is the new copy. The original is unchanged.</Text>}
            {waiting && (
              <ListRow
                tone="action"
                icon="create"
                label="Continue draft"
                help={`Unsaved changes, ${timeAgo(waiting.draft.updatedAt)}`}
                onPress={() => openEditor()}
              />
            )}
            <ItemPage
              shown={shown}
              fields={template.fields}
              onEdit={(field) => swiping.unlessDragged(() => editValue(field))()}
              onAddPhoto={addPhoto && swiping.unlessDragged(addPhoto)}
              onPrevious={toPrevious}
              onNext={toNext}
              onMakeCover={makeCover}
            >
              <ItemStanding
                template={template}
                item={shown.item}
                onLeft={() => navigation.goBack()}
              />
            </ItemPage>
          </ScrollBody>
        </Swipeable>
      </Column>
      <BottomBar>
        <Row>
          <IconButton
            label="Previous item"
            icon="chevron-back"
            width={72}
            disabled={!toPrevious}
            onPress={toPrevious}
          />
          <Text testID="item-place" quiet centered flex={1} aria-live="polite">
            {count === undefined ? '' : place}
          </Text>
          <IconButton
            label="Next item"
            icon="chevron-forward"
            width={72}
            disabled={!toNext}
            onPress={toNext}
          />
        </Row>
      </BottomBar>
    </Screen>
  );
}

export function ItemDetailView({ collectionId, itemId, isCopy }: Routes['ItemDetail']): ReactNode {
  const item = useItem(itemId);
  // Undoing a move can take the item to another collection while its page is open.
  const template = useTemplate(item.data?.item.collectionId ?? collectionId);
  return (
    <LoadedScreen query={template}>
      {(loaded) => (
        <LoadedScreen query={item}>
          {(shown) => <Detail template={loaded} shown={shown} isCopy={isCopy} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
