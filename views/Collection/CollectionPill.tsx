import type { ReactNode } from 'react';

import type { Collection } from '@/catalog/types';
import { showMenu } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { Icon, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { useOverviews } from '@/hooks/useCatalog';
import { counted } from '@/utils/words';

export function CollectionPill({ collection }: { collection: Collection }): ReactNode {
  const navigation = useAppNavigation();
  const { data: all = [] } = useOverviews();
  const switchCollection = () =>
    showMenu(
      'Switch collection',
      all.map(({ id, name, itemCount }) => ({
        label: name,
        help: counted(itemCount, 'item'),
        selected: id === collection.id,
        value: () => navigation.setParams({ collectionId: id }),
      })),
    );
  return (
    <Touchable
      tone="current"
      aria-label={`Switch collection: ${collection.name}`}
      style={{
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.hair,
        paddingHorizontal: SPACE.inset,
        borderRadius: RADIUS.round,
      }}
      onPress={switchCollection}
    >
      <Text bold numberOfLines={1} flexShrink={1}>
        {collection.name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}
