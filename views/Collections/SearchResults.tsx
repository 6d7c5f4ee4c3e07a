// The matches in every collection, each under its collection's name.
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { STANDINGS, ownedFirst } from '@/catalog/collection/kinds';
import { describeSetAside } from '@/catalog/finding/search';
import { fieldWithRole } from '@/catalog/template/roles';
import type { Template } from '@/catalog/types';
import { useAddFigure } from '@/components/itemActions/useAddFigure';
import { Pill } from '@/components/items/marks';
import { Pending } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { runOrTell } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { Column, Icon, Row, Text, Touchable } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { DRAG_HIDES_KEYBOARD } from '@/device/input/textInput';
import { useTemplates } from '@/hooks/useCatalog';
import { useSearchEverywhere } from '@/hooks/useSearching';
import type { Listing } from '@/services/finding/browsing';
import { searchTyped } from '@/store/criteria';
import { counted } from '@/utils/words';
import { ListCell } from '@/views/Collection/cells';
import { HeadingWords } from '@/views/Collection/GroupHeading';
import { Lines, type Line, type Section } from '@/views/Collection/lines';
import { NoMatches } from '@/views/Collection/NoMatches';

type Found = Section & { listing: Listing };

function CollectionHeading({ listing: { query, seqs } }: { listing: Listing }): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { id: collectionId, name, kind } = query.template.collection;
  // The button lies under the words, so that they stay a heading and its name stays short.
  return (
    <Column readable backgroundColor="canvas">
      <Touchable
        aria-label={`Open ${name}: ${counted(seqs.length, 'match', 'matches')}`}
        style={StyleSheet.absoluteFill}
        onPress={() => {
          dispatch(searchTyped({ collectionId, search: query.search }));
          navigation.navigate('Collection', { collectionId });
        }}
      />
      <Row minHeight={TOUCH} paddingHorizontal={SPACE.inset} pointerEvents="none">
        <HeadingWords label={name} count={seqs.length} />
        {kind !== 'owned' && <Pill {...STANDINGS[kind]} />}
        <Icon name="chevron-forward" size={16} color="quiet" />
      </Row>
    </Column>
  );
}

function renderLine({ item: { section, start, count } }: { item: Line<Found> }) {
  const { listing } = section;
  return count ? (
    <ListCell listing={listing} index={start} />
  ) : (
    <CollectionHeading listing={listing} />
  );
}

function Matches({ listings }: { listings: Listing[] }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const lines = useMemo(
    () =>
      new Lines<Found>(
        listings.map((listing) => ({
          listing,
          label: listing.query.template.collection.name,
          start: 0,
          count: listing.seqs.length,
        })),
      ),
    [listings],
  );
  return (
    <LongList
      data={lines}
      subject={listings[0]?.query.search}
      stickyHeaderIndices={lines.headings}
      renderItem={renderLine}
      {...DRAG_HIDES_KEYBOARD}
      contentContainerStyle={{ paddingBottom: bottom + SPACE.inset }}
    />
  );
}

interface SearchResultsProps {
  search: string;
  onRespell(search: string): void;
}

function Results({
  templates,
  search,
  onRespell,
}: SearchResultsProps & { templates: Template[] }): ReactNode {
  const addFigure = useAddFigure();
  const query = useSearchEverywhere(templates, search, useIsFocused());
  const titled = templates.filter(({ fields }) => fieldWithRole('title', fields));
  const add = (title: string) => addFigure.toOneOf(titled, { title });

  if (!query.data || query.error) return <Pending query={query} />;
  const [first] = query.data;
  if (first) {
    return (
      <>
        {first.setAside.length > 0 && (
          <Column readable paddingHorizontal={SPACE.inset} paddingVertical={SPACE.hair}>
            <Text small quiet role="status">
              {describeSetAside(first.setAside)}
            </Text>
          </Column>
        )}
        <Matches listings={query.data} />
      </>
    );
  }
  return (
    <NoMatches
      search={search}
      searched={templates}
      help="Nothing like it in any collection."
      onRespell={onRespell}
      onAdd={titled.length ? (title) => runOrTell('Could not add', () => add(title)) : undefined}
    />
  );
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const query = useTemplates(useIsFocused());
  if (!query.data) return <Pending query={query} />;
  return <Results {...props} templates={ownedFirst(query.data)} />;
}
