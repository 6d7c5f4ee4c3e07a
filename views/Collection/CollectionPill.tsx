import { memo, type ReactNode } from 'react';

import type { Collection } from '@/catalog/types';
import { showMenu } from '@/components/overlay';
import { Icon, Text, Touchable } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useOverviews } from '@/hooks/useCatalog';
import { counted } from '@/utils/words';

import { useSwitchCollection } from './useSwitchCollection';

export const CollectionPill = memo(function CollectionPill({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const switchTo = useSwitchCollection(collection.id);
  const { data: all = [] } = useOverviews();
  const switchCollection = () =>
    showMenu(
      'Switch collection',
      all.map(({ id, name, itemCount }) => ({
        label: name,
        help: counted(itemCount, 'item'),
        selected: id === collection.id,
        value: () => switchTo(id),
      })),
    );
  return (
    <Touchable
      tone="current"
      aria-label={`Switch collection: ${collection.name}`}
      row
      round
      flexShrink={1}
      gap={SPACE.hair}
      paddingHorizontal={SPACE.inset}
      onPress={switchCollection}
    >
      <Text bold numberOfLines={1} flexShrink={1}>
        {collection.name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
});
