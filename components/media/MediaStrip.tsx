// The editor's previews. Hold one to drag it.
import { clamp, sumBy } from 'es-toolkit';
import { Fragment, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Size } from '@/catalog/media/photoEdit';
import { SPACE, TOUCH } from '@/constants/theme';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import type { Arrival } from '@/services/editor/mediaIntake';
import { moved } from '@/utils/lists';

import { useDragging } from '../useDragging';
import { shapeOf, type Slide } from './slides';
import { ArrivingTile, StripTile } from './StripTile';

interface MediaStripProps {
  slides: Slide[];
  arrivals: Arrival[];
  height: number;
  /** Written on the first tile when it has no caption. */
  firstNote?: string;
  /** `reveal` scrolls the strip to a tile. */
  onOpen(index: number, reveal: (index: number) => void): void;
  onReorder(ids: string[]): void;
  onRemove(slide: Slide): void;
  /** Stands after the last tile. */
  children: ReactNode;
}

type Entry = Arrival & { size: Size; slide?: Slide };

/** Width over height. A tile has its picture's shape, short of a sliver or a banner. */
const SHAPES = { narrowest: 0.7, usual: 0.75, widest: 4 / 3 };
const styles = StyleSheet.create({ line: { gap: SPACE.tight } });

export function MediaStrip(props: MediaStripProps): ReactNode {
  const { slides, arrivals, height, firstNote, onOpen, onReorder, onRemove, children } = props;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const dragging = useDragging();
  const sized = (shape = SHAPES.usual) => ({
    width: Math.round(height * clamp(shape, SHAPES.narrowest, SHAPES.widest)),
    height,
  });
  const entries: Entry[] = [
    ...slides.map((slide) => ({ id: slide.media.id, size: sized(shapeOf(slide)), slide })),
    ...arrivals.map((arrival) => ({ ...arrival, size: sized() })),
  ];
  const ids = entries.map(({ id }) => id);
  // The grid is slow to set up, so the tiles are painted first without it.
  const canDrag = useAfterFrame(entries.length > 1, false);

  /** Leaves the edge of the tile before in view, to show that there is one. */
  const offsetOf = (index: number) =>
    Math.max(0, sumBy(entries.slice(0, index), ({ size }) => size.width + SPACE.tight) - TOUCH);
  const scrollTo = (index: number) => scroller.current?.scrollTo({ x: offsetOf(index) });
  const [asked, setAsked] = useState<{ index: number }>();
  const reveal = (index: number) => setAsked({ index });
  const onAsked = useEffectEvent(scrollTo);
  useEffect(() => {
    if (asked) onAsked(asked.index);
  }, [asked]);

  // The strip grows in steps as tiles are measured, so a new one is followed until it is touched.
  const knownIds = useRef(ids);
  const awaitedId = useRef<string>(undefined);
  useEffect(() => {
    awaitedId.current = ids.find((id) => !knownIds.current.includes(id)) ?? awaitedId.current;
    knownIds.current = ids;
  });
  function revealAwaited(): void {
    const index = ids.indexOf(awaitedId.current ?? '');
    if (index >= 0) scrollTo(index);
  }
  function stopFollowing(): void {
    awaitedId.current = undefined;
  }

  const tile = ({ item: { slide, size, previewUri }, index }: { item: Entry; index: number }) =>
    slide ? (
      <StripTile
        slide={slide}
        size={size}
        note={slide.media.caption ?? (index ? undefined : firstNote)}
        onOpen={dragging.unlessDragged(() => onOpen(index, reveal))}
        onMove={(by) => onReorder(moved(ids, index, Math.max(0, index + by)))}
        onRemove={dragging.unlessDragged(() => onRemove(slide))}
      />
    ) : (
      <ArrivingTile size={size} previewUri={previewUri} />
    );

  return (
    <Animated.ScrollView
      ref={scroller}
      testID="media-strip"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
      onContentSizeChange={revealAwaited}
      onTouchStart={stopFollowing}
      onPointerDown={stopFollowing}
    >
      {!canDrag ? (
        entries.map((item, index) => <Fragment key={item.id}>{tile({ item, index })}</Fragment>)
      ) : (
        <Sortable.Grid
          data={entries}
          keyExtractor={({ id }) => id}
          rows={1}
          rowHeight={height}
          columnGap={SPACE.tight}
          scrollableRef={scroller}
          autoScrollDirection="horizontal"
          overDrag="horizontal"
          activeItemScale={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={dragging.lift}
          onOrderChange={dragging.noteMovement}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            dragging.drop(fromIndex !== toIndex);
            onReorder(data.map(({ id }) => id));
          }}
          renderItem={tile}
        />
      )}
      {children}
    </Animated.ScrollView>
  );
}
