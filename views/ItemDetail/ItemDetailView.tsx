import type { ReactNode } from 'react';

import { showDayOf } from '@/catalog/calendar';
import { titleOf } from '@/catalog/items';
import type { Media, Template } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { LoadedScreen } from '@/components/Loaded';
import { runOrTell, confirmLoss, tell, withProgress } from '@/components/overlay';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Button, IconButton, Labelled, Text } from '@/components/themed';
import type { Routes } from '@/constants/routes';
import { deviceLocale } from '@/device/locale';
import { useCollectionWrites, useTemplate } from '@/hooks/useCatalog';
import { useItem, useItemWrites, type ItemWithMedia } from '@/hooks/useItems';

function Detail({
  template,
  item,
  media,
  isCopy,
}: ItemWithMedia & { template: Template; isCopy?: boolean }): ReactNode {
  const { id: itemId, collectionId, values } = item;
  const navigation = useAppNavigation();
  const writes = useItemWrites();
  const { chooseCover } = useCollectionWrites();
  const title = titleOf(values, template);
  const [added, edited] = [item.createdAt, item.updatedAt].map((instant) =>
    showDayOf(instant, deviceLocale()),
  );

  async function duplicate(): Promise<void> {
    const copyId = await withProgress('Duplicating', () => writes.duplicate(itemId));
    navigation.replace('ItemDetail', { collectionId, itemId: copyId, isCopy: true });
  }

  async function remove(): Promise<void> {
    if (
      !(await confirmLoss(
        `Delete “${title}”?`,
        'Its photos and recordings go with it. This cannot be undone.',
        'Delete item',
      ))
    )
      return;
    await writes.remove(itemId);
    navigation.goBack();
  }

  const makeCover = (photo: Media) =>
    runOrTell('Could not set the cover', async () => {
      await chooseCover(collectionId, photo.id);
      await tell('Cover set', `This photo is now the cover of “${template.collection.name}”.`);
    });

  const actions = (
    <>
      <IconButton
        label="Delete"
        icon="trash"
        onPress={() => runOrTell('Could not delete the item', remove)}
      />
      <IconButton
        label="Duplicate"
        icon="copy"
        onPress={() => runOrTell('Could not duplicate the item', duplicate)}
      />
      <Button
        label="Edit"
        icon="pencil"
        onPress={() => navigation.navigate('ItemEditor', { collectionId, itemId })}
      />
    </>
  );

  return (
    <Screen right={actions}>
      <ScrollBody>
        {isCopy && <Text quiet>This is the new copy. The original is unchanged.</Text>}
        <Text heading role="heading" aria-level={2} userSelect="text">
          {title}
        </Text>
        {template.fields.map((field) => {
          const value = values[field.id];
          if (value === undefined || field.role === 'title') return null;
          const { Display } = viewsOf(field);
          return (
            <Labelled key={field.id} label={field.name}>
              <Display field={field} value={value} media={media} onMakeCover={makeCover} />
            </Labelled>
          );
        })}
        <Text small quiet>
          {item.createdAt === item.updatedAt
            ? `Added ${added}`
            : `Added ${added} · Edited ${edited}`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

export function ItemDetailView({ collectionId, itemId, isCopy }: Routes['ItemDetail']): ReactNode {
  const [template, item] = [useTemplate(collectionId), useItem(itemId)];
  return (
    <LoadedScreen query={template}>
      {(loaded) => (
        <LoadedScreen query={item}>
          {(found) => <Detail template={loaded} isCopy={isCopy} {...found} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
