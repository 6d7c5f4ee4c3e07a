import { type ReactNode } from 'react';

import { KIND_LABELS } from '@/catalog/collection/kinds';
import type { Collection } from '@/catalog/types';
import { runOrTell, showMenu } from '@/components/overlay';
import { Icon, Text, Touchable } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useOverviews } from '@/hooks/useCatalog';
import { counted, dotted } from '@/utils/words';

import { useSwitchCollection } from './useSwitchCollection';

export function CollectionPill({ collection }: { collection: Collection }): ReactNode {
  const switchTo = useSwitchCollection(collection.id);
  // Read at the tap, or every save would wait for it.
  const { refetch } = useOverviews(false);
  const switchCollection = async () =>
    showMenu(
      'Switch collection',
      (await refetch({ throwOnError: true })).data!.map(({ id, name, kind, itemCount }) => ({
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
      onPress={() => runOrTell('Could not list the collections', switchCollection)}
    >
      <Text bold numberOfLines={1} flexShrink={1}>
        {collection.name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}
