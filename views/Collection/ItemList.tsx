// The list, grid and table. FlashList is given only positions; each cell loads its own row.
import type { FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { memo, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sortLevels } from '@/catalog/sorting';

import type { ViewMode } from '@/catalog/types';
import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { LongList } from '@/components/LongList';
import { READABLE } from '@/components/Screen';
import { Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { questionOf, type Listing } from '@/hooks/useListing';
import { useView } from '@/hooks/useView';
import { thousands } from '@/utils/words';

import { GridCell, ListCell, TILE_GUTTER } from './cells';
import { TableCell, TableHeading, tableWidth } from './table';

const CELLS = { list: ListCell, grid: GridCell, table: TableCell };
const DIVIDER = -1;
const TILE_WIDTH = 125;

const emptyCountOf = ({ groups }: Listing) => groups.find(({ isEmpties }) => isEmpties)?.count ?? 0;

function Divider({ listing, viewMode }: { listing: Listing; viewMode: ViewMode }): ReactNode {
  const [{ name }] = sortLevels(listing.query.template.fields, listing.query.order.sort);
  // "No purchase price", but "No EU release".
  const wording = /^\p{Lu}(?!\p{Lu}| )/u.test(name)
    ? name.charAt(0).toLowerCase() + name.slice(1)
    : name;
  return (
    <Row
      paddingHorizontal={viewMode === 'grid' ? TILE_GUTTER : SPACE.inset}
      paddingTop={SPACE.inset}
      paddingBottom={SPACE.tight}
      style={viewMode === 'list' ? READABLE : undefined}
    >
      <Text
        small
        quiet
        role="heading"
        aria-level={2}
        flexShrink={1}
      >{`No ${wording} · ${thousands(emptyCountOf(listing))}`}</Text>
      <Column flex={1} height={1} backgroundColor="line" />
    </Row>
  );
}

/** Drawn from the listing's own template, so that a new sort draws the rows once, not twice. */
export const ItemList = memo(function ItemList({ listing }: { listing: Listing }): ReactNode {
  const { template } = listing.query;
  const view = useView(template.collection.id);
  const { viewMode } = view;
  const list = useRef<FlashListRef<number>>(null);
  const { width, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const columns = viewMode === 'grid' ? Math.max(2, Math.floor(width / TILE_WIDTH)) : 1;
  const Cell = CELLS[viewMode];
  const [count, emptyCount] = [listing.seqs.length, emptyCountOf(listing)];

  const positions = useMemo(() => {
    const all = range(count);
    if (emptyCount) all.splice(count - emptyCount, 0, DIVIDER);
    return all;
  }, [count, emptyCount]);

  const question = questionOf(listing.query);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  const items = (
    <LongList
      key={`${viewMode} ${fontScale}`}
      ref={list}
      data={positions}
      numColumns={columns}
      extraData={listing}
      getItemType={(position) => (position === DIVIDER ? 'divider' : 'item')}
      overrideItemLayout={
        columns > 1
          ? (layout, position) => void (layout.span = position === DIVIDER ? columns : 1)
          : undefined
      }
      renderItem={({ item: position }) =>
        position === DIVIDER ? (
          <Divider listing={listing} viewMode={viewMode} />
        ) : (
          <Cell listing={listing} index={position} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingBottom: FLOATING_CLEARANCE + bottom,
        paddingHorizontal: viewMode === 'grid' ? SPACE.gap : 0,
      }}
    />
  );
  if (viewMode !== 'table') return items;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View style={{ flexGrow: 1, width: tableWidth(template, view) }}>
        <TableHeading template={template} />
        {items}
      </View>
    </ScrollView>
  );
});
