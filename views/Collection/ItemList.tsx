// The list, grid and table. The list is given only positions, and each cell loads its own row.
import { range } from 'es-toolkit';
import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Group } from '@/catalog/order/groups';
import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { LongList, type LongListRef } from '@/components/LongList';
import { SPACE, TOUCH } from '@/constants/theme';
import { DRAG_HIDES_KEYBOARD } from '@/device/input/textInput';
import { reportError } from '@/hooks/queryClient';
import { subjectOf } from '@/hooks/useListing';
import { useViewChoice } from '@/hooks/useView';
import type { Listing } from '@/services/finding/browsing';
import { observable } from '@/utils/observable';

import { GridCell, ListCell, TILE_GUTTER } from './cells';
import { useCoveredShare } from './covering';
import { tilesAcross } from './gridLayout';
import { GridHeadings, GroupHeading, type Headed } from './GroupHeading';
import { JumpIndex } from './JumpIndex';
import { Lines, type Line, type Section } from './lines';
import { Fixed, Table, TableCell } from './table';

type Stretch = Section & Pick<Group, 'isOneValue'>;

const GRID_MARGIN = SPACE.inset - TILE_GUTTER;
/** A list with fewer lines is crossed in a swipe or two. */
const LINES_WORTH_AN_INDEX = 20;
/** The header, the search and the buttons under it, on a phone. */
const BARS_HEIGHT = 170;

const styles = StyleSheet.create({
  body: { flex: 1 },
  tiles: { flexDirection: 'row', paddingHorizontal: GRID_MARGIN },
});

/** With groups off, what stands before the empties has no heading, unless exact matches lead. */
function stretchesOf({ groups, seqs }: Listing): Stretch[] {
  const exact = groups[0]?.isExact ? groups[0] : undefined;
  const sorted = exact ? groups.slice(1) : groups;
  const start = exact?.count ?? 0;
  const count = (sorted[0]?.start ?? seqs.length) - start;
  if (!count) return groups;
  const rest = { start, count, isOneValue: false };
  return exact ? [exact, { ...rest, label: 'Other matches' }, ...sorted] : [rest, ...sorted];
}

/** Drawn from the listing's own query, so that a new sort draws the rows once, not twice. */
export function ItemList({ listing }: { listing: Listing }): ReactNode {
  const collectionId = listing.query.template.collection.id;
  const viewMode = useViewChoice(collectionId, 'viewMode');
  const gridSize = useViewChoice(collectionId, 'gridSize');
  const list = useRef<LongListRef>(null);
  const jumps = useRef(0);
  const screen = useWindowDimensions();
  const { bottom, left, right } = useSafeAreaInsets();
  const room = screen.width - left - right;
  const abreast = viewMode === 'grid' ? tilesAcross(room, gridSize, screen) : 1;
  const tileWidth = (room - 2 * GRID_MARGIN) / abreast;
  const lines = useMemo(() => new Lines(stretchesOf(listing), abreast), [listing, abreast]);
  const coveredShare = useCoveredShare();
  const clearHeight = screen.height * (1 - coveredShare) - BARS_HEIGHT;
  const lineHeight = viewMode === 'table' ? TOUCH : 2 * TOUCH;
  const coveredFrom = coveredShare ? Math.ceil((clearHeight - TOUCH) / lineHeight) + 1 : Infinity;
  const clearance = useMemo(() => ({ paddingBottom: FLOATING_CLEARANCE + bottom }), [bottom]);

  /** The position of the first item in view, which outlasts a change of view. */
  const [top] = useState(() => observable(0));
  const subject = subjectOf(listing.query);
  useLayoutEffect(() => top.set(0), [top, subject]);

  function renderHeading({ section, headed, start }: Line<Stretch>, isStuck: boolean): ReactNode {
    if (viewMode === 'grid') {
      const place = { start, abreast, tileWidth, top: isStuck ? top : undefined };
      return <GridHeadings listing={listing} groups={headed as Headed[]} {...place} />;
    }
    const heading = (
      <GroupHeading listing={listing} group={section as Headed} isNarrow={viewMode === 'list'} />
    );
    return viewMode === 'table' ? <Fixed width={room}>{heading}</Fixed> : heading;
  }

  /** None for a tile left of where its heading starts, which then says its group itself. */
  function headingOver(start: number, place: number): Stretch | undefined {
    const section = lines.sections[lines.sectionAt(start + place)]!;
    const column = (((section.start - start) % abreast) + abreast) % abreast;
    return place < column ? undefined : section;
  }

  function renderLine({ item, isStuck }: { item: Line<Stretch>; isStuck: boolean }): ReactNode {
    const { section, start, count } = item;
    if (!count) return renderHeading(item, isStuck);
    if (viewMode === 'list') return <ListCell listing={listing} index={start} group={section} />;
    if (viewMode === 'table') return <TableCell listing={listing} index={start} />;
    return (
      <View style={styles.tiles}>
        {range(count).map((place) => (
          <GridCell
            key={place}
            listing={listing}
            index={start + place}
            group={headingOver(start, place)}
            width={tileWidth}
            isLarge={gridSize === 'large'}
          />
        ))}
      </View>
    );
  }

  /** The rows are read first, so that they are drawn once. A later jump overtakes this one. */
  function jumpTo(position: number): Promise<unknown> {
    jumps.current += 1;
    const turn = jumps.current;
    const { rows } = listing;
    return rows
      .preload(range(Math.max(0, position - abreast + 1), position + rows.heldRows.length))
      .then(() => turn === jumps.current && list.current?.jumpTo(lines.lineAt(position)))
      .catch(reportError);
  }

  const items = (
    <LongList
      // At another size, as when the phone is turned, it starts afresh from the first item in view.
      key={`${viewMode} ${abreast} ${room} ${screen.fontScale}`}
      ref={list}
      testID="item-list"
      data={lines}
      subject={subject}
      coveredFrom={coveredFrom}
      getStartIndex={() => lines.lineAt(Math.min(top.get(), listing.seqs.length - 1))}
      stickyHeaderIndices={lines.headings}
      renderItem={renderLine}
      onTopChange={({ start, count }) => {
        // Within one line of tiles the item stays the same, or each change of view would drift.
        if (top.get() < start || top.get() >= start + (count || abreast)) top.set(start);
      }}
      {...DRAG_HIDES_KEYBOARD}
      contentContainerStyle={clearance}
    />
  );
  return (
    <View style={styles.body}>
      {viewMode === 'table' ? (
        <Table query={listing.query} room={room} isEmpty={!lines.length}>
          {items}
        </Table>
      ) : (
        items
      )}
      {lines.sections.length > 1 && lines.length >= LINES_WORTH_AN_INDEX && (
        <JumpIndex
          lines={lines}
          top={top}
          onPrepare={() => list.current?.prepareJump()}
          onJump={jumpTo}
        />
      )}
    </View>
  );
}
