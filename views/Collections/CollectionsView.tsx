import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { LossNotice } from '@/components/backup/LossNotice';
import { BottomBar } from '@/components/BottomBar';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/Loaded';
import { present, runOrTell } from '@/components/overlay';
import { ScanButton } from '@/components/scan/ScanButton';
import { Screen, useAppNavigation } from '@/components/Screen';
import { Button, Column, IconButton, Row } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { Veil } from '@/device/privacy/Veil';
import { useOverviews, useTemplates } from '@/hooks/useCatalog';
import { useListingReadAhead } from '@/hooks/useReadingAhead';
import { warmUpSearch } from '@/hooks/useSearching';
import type { CollectionOverview } from '@/services/collections';
import { SearchBox } from '@/views/Collection/SearchBox';
import { useImportSpreadsheet } from '@/views/Import/useImportSpreadsheet';
import { usePickAndRestore } from '@/views/Settings/usePickAndRestore';

import { CollectionList } from './CollectionList';
import { CreateDialog } from './CreateDialog';
import { SearchResults } from './SearchResults';

const SCAN_BUTTON = <ScanButton />;

function CreateButton(): ReactNode {
  const create = () => void present((close) => <CreateDialog onClose={() => close()} />);
  return <Button label="Create" icon="add" tone="confirm" grow onPress={create} />;
}

function ImportButton(): ReactNode {
  const { pickAndImport } = useImportSpreadsheet();
  return (
    <Button
      label="Import spreadsheet"
      icon="document-attach"
      grow
      flexShrink={1}
      onPress={() => pickAndImport()}
    />
  );
}

function FirstSteps(): ReactNode {
  const pickAndRestore = usePickAndRestore();
  return (
    <EmptyState
      icon="albums"
      title="No collections yet"
      help="Start one for your shelf or your wishlist. Everything stays on this device."
    >
      <Column gap={SPACE.tight} marginTop={SPACE.tight} minWidth={240}>
        <CreateButton />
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
  const templates = useTemplates(useIsFocused());
  useListingReadAhead(templates.data?.[0]);
  const isSearching = Boolean(search.trim());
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
          beside={SCAN_BUTTON}
          onChange={setSearch}
          onFocus={() => warmUpSearch(templates.data ?? [])}
        />
      </Column>
      <Column flex={1}>
        {/* It stays mounted, or clearing the search would have to draw every row anew. */}
        <Veil inert={isSearching} hidden={isSearching}>
          <CollectionList collections={collections} />
          <BottomBar>
            <Row padding={SPACE.hair}>
              <ImportButton />
              <CreateButton />
            </Row>
          </BottomBar>
        </Veil>
        {isSearching && <SearchResults search={search} onRespell={setSearch} />}
      </Column>
    </>
  );
}

function Body(): ReactNode {
  // Behind another screen it reads nothing, and catches up when it is shown again.
  const query = useOverviews(useIsFocused());
  if (!query.data) return <Pending query={query} />;
  return query.data.length ? <Shelves collections={query.data} /> : <FirstSteps />;
}

export function CollectionsView(): ReactNode {
  const navigation = useAppNavigation();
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
      <LossNotice />
      <Body />
    </Screen>
  );
}
