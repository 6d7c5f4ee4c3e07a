import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { FloatingButton, FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { Pending } from '@/components/Loaded';
import { present } from '@/components/overlay';
import { Screen, useAppNavigation } from '@/components/Screen';
import { Button, IconButton } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useOverviews } from '@/hooks/useCatalog';

import { CollectionRow } from './CollectionRow';
import { CreateDialog } from './CreateDialog';

export function CollectionsView(): ReactNode {
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  const query = useOverviews();
  const create = () => void present((close) => <CreateDialog onClose={() => close()} />);

  function body(): ReactNode {
    if (!query.data) return <Pending query={query} />;
    if (!query.data.length) {
      return (
        <EmptyState
          icon="albums"
          title="No collections yet"
          help="Start one for your shelf or your wishlist. Everything stays on this device."
        >
          <Button label="Create" icon="add" tone="confirm" onPress={create} />
        </EmptyState>
      );
    }
    return (
      <>
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CollectionRow collection={item} />}
          contentContainerStyle={{
            padding: SPACE.inset,
            paddingBottom: FLOATING_CLEARANCE + bottom,
          }}
        />
        <FloatingButton label="Create" showsLabel onPress={create} />
      </>
    );
  }

  return (
    <Screen
      title="Collections"
      left={null}
      right={
        <IconButton
          label="Settings"
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {body()}
    </Screen>
  );
}
