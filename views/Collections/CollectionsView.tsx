import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Pending } from '@/components/Loaded';
import { present, runOrTell } from '@/components/overlay';
import { Screen, useAppNavigation } from '@/components/Screen';
import { Button, Column, IconButton } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { Veil } from '@/device/privacy/Veil';
import { useOverviews, useTemplates } from '@/hooks/useCatalog';
import { warmUpSearch } from '@/hooks/useSearching';
import type { CollectionOverview } from '@/services/collections';
import { SearchBox } from '@/views/Collection/SearchBox';
import { usePickAndRestore } from '@/views/Settings/usePickAndRestore';

import { CollectionList, ImportButton } from './CollectionList';
import { CreateDialog } from './CreateDialog';
import { SearchResults } from './SearchResults';

const create = () => void present((close) => <CreateDialog onClose={() => close()} />);

function FirstSteps(): ReactNode {
  const pickAndRestore = usePickAndRestore();
  return (
    <EmptyState
      icon="albums"
      title="No collections yet"
      help="Start one for your shelf or your wishlist. Everything stays on this device."
    >
      <Column gap={SPACE.tight} marginTop={SPACE.tight} minWidth={240}>
        <Button label="Create" icon="add" tone="confirm" onPress={create} />
        <Button
          label="Restore backup"
          icon="download"
          onPress={() => runOrTell('Could not restore', pickAndRestore)}
        />
        <ImportButton />
      </Column>
    </EmptyState>
  );
}

function Shelves({ collections }: { collections: CollectionOverview[] }): ReactNode {
  const [search, setSearch] = useState('');
  const templates = useTemplates();

  const isSearching = Boolean(search.trim());

  function results(): ReactNode {
    if (!templates.data) return <Pending query={templates} />;
    return <SearchResults templates={templates.data} search={search} onRespell={setSearch} />;
  }

  return (
    <>
      <Column
        paddingHorizontal={SPACE.inset}
        paddingTop={SPACE.gap}
        paddingBottom={SPACE.hair}
        readable
      >
        <SearchBox
          label="Search all collections"
          search={search}
          onChange={setSearch}
          onFocus={() => warmUpSearch(templates.data ?? [])}
        />
      </Column>
      <Column flex={1}>
        {/* It stays mounted, or clearing the search would have to draw every row anew. */}
        <Veil inert={isSearching} hidden={isSearching}>
          <CollectionList collections={collections} />
          <FloatingButton label="Create" showsLabel onPress={create} />
        </Veil>
        {isSearching && results()}
      </Column>
    </>
  );
}

export function CollectionsView(): ReactNode {
  const navigation = useAppNavigation();
  const query = useOverviews();

  function body(): ReactNode {
    if (!query.data) return <Pending query={query} />;
    return query.data.length ? <Shelves collections={query.data} /> : <FirstSteps />;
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
