import { type ReactNode } from 'react';

import { KIND_LABELS } from '@/catalog/collection/kinds';
import type { Collection } from '@/catalog/types';
import { showMenu } from '@/components/overlay';
import { Icon, Text, Touchable } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useOverviews } from '@/hooks/useCatalog';
import { counted, dotted } from '@/utils/words';

import { useSwitchCollection } from './useSwitchCollection';

export function CollectionPill({ collection }: { collection: Collection }): ReactNode {
  const switchTo = useSwitchCollection(collection.id);
  const { data: all = [] } = useOverviews();
  const switchCollection = () =>
    showMenu(
      'Switch collection',
      all.map(({ id, name, kind, itemCount }) => ({
        label: name,
        help: dotted(counted(itemCount, 'item'), kind !== 'owned' && KIND_LABELS[kind]),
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
}
