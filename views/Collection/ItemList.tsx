// The list, grid and table. The list is given only positions, and each cell loads its own row.
import { clamp, range } from 'es-toolkit';
import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Group } from '@/catalog/order/groups';
import type { View as ViewChoices } from '@/catalog/order/views';
import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { LongList, type LongListRef } from '@/components/LongList';
import { SPACE } from '@/constants/theme';
import { DRAG_HIDES_KEYBOARD } from '@/device/input/textInput';
import { reportError } from '@/hooks/queryClient';
import { questionOf } from '@/hooks/useListing';
import type { Listing } from '@/services/finding/browsing';
import { observable } from '@/utils/observable';

import { GridCell, ListCell, TILE_GUTTER } from './cells';
import { GroupHeading } from './GroupHeading';
import { JumpIndex } from './JumpIndex';
import { Lines, typeOfLine, type Line, type Section } from './lines';
import { Fixed, Table, TableCell } from './table';

type Stretch = Section & Pick<Group, 'isOneValue'>;

const TILE_WIDTHS = { small: 112, large: 190 };
const FEWEST_TILES = { small: 3, large: 2 };
const GRID_MARGIN = SPACE.inset - TILE_GUTTER;
/** A list with fewer lines is crossed in a swipe or two. */
const LINES_WORTH_AN_INDEX = 20;

const styles = StyleSheet.create({
  body: { flex: 1 },
  tiles: { flexDirection: 'row', paddingHorizontal: GRID_MARGIN },
});

/** Tiles widen with large text, so that their captions hold as much. */
function tilesAcross(room: number, size: ViewChoices['gridSize'], fontScale: number): number {
  const usual = Math.max(FEWEST_TILES[size], Math.floor(room / TILE_WIDTHS[size]));
  return clamp(Math.round(usual / fontScale), 1, usual);
}

/** With groups off, what stands before the empties has no heading. */
function stretchesOf({ groups, seqs }: Listing): Stretch[] {
  const count = groups[0]?.start ?? seqs.length;
  return count ? [{ start: 0, count, isOneValue: false }, ...groups] : groups;
}

/** Drawn from the listing's own template, so that a new sort draws the rows once, not twice. */
export const ItemList = memo(function ItemList({
  listing,
  viewMode,
  gridSize,
}: { listing: Listing } & Pick<ViewChoices, 'viewMode' | 'gridSize'>): ReactNode {
  const { template } = listing.query;
  const list = useRef<LongListRef>(null);
  const jumps = useRef(0);
  const { width, fontScale } = useWindowDimensions();
  const { bottom, left, right } = useSafeAreaInsets();
  const room = width - left - right;
  const abreast = viewMode === 'grid' ? tilesAcross(room, gridSize, fontScale) : 1;
  const lines = useMemo(() => new Lines(stretchesOf(listing), abreast), [listing, abreast]);

  /** The position of the first item in view, which outlasts a change of view. */
  const [top] = useState(() => observable(0));
  const question = questionOf(listing.query);
  useLayoutEffect(() => top.set(0), [top, question]);

  const renderLine = useCallback(
    ({ item: { section, start, count } }: { item: Line<Stretch> }) => {
      if (!count) {
        const heading = (
          <GroupHeading listing={listing} group={section as Group} isNarrow={viewMode === 'list'} />
        );
        return viewMode === 'table' ? <Fixed width={room}>{heading}</Fixed> : heading;
      }
      if (viewMode === 'list') return <ListCell listing={listing} index={start} group={section} />;
      if (viewMode === 'table') return <TableCell listing={listing} index={start} />;
      return (
        <View style={styles.tiles}>
          {range(count).map((place) => (
            <GridCell
              key={place}
              listing={listing}
              index={start + place}
              group={section}
              width={(room - 2 * GRID_MARGIN) / abreast}
              isLarge={gridSize === 'large'}
            />
          ))}
        </View>
      );
    },
    [listing, viewMode, gridSize, room, abreast],
  );

  /** The rows are read first, so that they are drawn once. A later jump overtakes this one. */
  function jumpTo(position: number): void {
    const turn = ++jumps.current;
    listing.rows
      .reach(position)
      .then(() => turn === jumps.current && list.current?.jumpTo(lines.lineAt(position)))
      .catch(reportError);
  }

  const items = (
    <LongList
      key={`${viewMode} ${abreast} ${fontScale}`}
      ref={list}
      testID="item-list"
      data={lines}
      subject={question}
      startIndex={lines.lineAt(Math.min(top.get(), listing.seqs.length - 1))}
      stickyHeaderIndices={lines.headings}
      getItemType={typeOfLine}
      renderItem={renderLine}
      onTopChange={({ start, count }) => {
        // Within one line of tiles the item stays the same, or each change of view would drift.
        if (top.get() < start || top.get() >= start + (count || abreast)) top.set(start);
      }}
      {...DRAG_HIDES_KEYBOARD}
      contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE + bottom }}
    />
  );
  return (
    <View style={styles.body}>
      {viewMode === 'table' ? (
        <Table template={template} room={room}>
          {items}
        </Table>
      ) : (
        items
      )}
      {lines.sections.length > 1 && lines.length >= LINES_WORTH_AN_INDEX && (
        <JumpIndex lines={lines} top={top} onJump={jumpTo} />
      )}
    </View>
  );
});
