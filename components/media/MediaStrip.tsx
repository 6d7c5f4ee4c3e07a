// The editor's previews. Hold one to drag it. Nothing is drawn over them but a video's length.
import { clamp, sumBy } from 'es-toolkit';
import { Image } from 'expo-image';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Size } from '@/catalog/media/photoEdit';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import type { Attachments } from '@/services/editor/attachments';
import { moved } from '@/utils/lists';

import { Column, Icon, IconButton, Row, Text, Touchable } from '../themed';
import { useDragging } from '../useDragging';
import { SlidePicture } from './SlidePicture';
import { labelOf, shapeOf, type Slide } from './slides';

type Arrival = ReturnType<Attachments['arrivalsIn']>[number];

interface MediaStripProps {
  slides: Slide[];
  arrivals: Arrival[];
  height: number;
  /** Said under the first tile when it has no caption. */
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
const SHAPES = { narrowest: 0.6, usual: 0.75, widest: 4 / 3 };
const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];
const styles = StyleSheet.create({ line: { gap: SPACE.tight } });

function ArrivingTile({ previewUri, size }: Entry): ReactNode {
  return (
    <Column
      testID="arriving"
      {...size}
      centered
      overflow="hidden"
      borderRadius={RADIUS.chip}
      backgroundColor="input"
    >
      <Icon name="hourglass" size={24} color="neutralPressed" />
      {previewUri && (
        <Image
          source={{ uri: previewUri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}

export function MediaStrip({
  slides,
  arrivals,
  height,
  firstNote,
  onOpen,
  onReorder,
  onRemove,
  children,
}: MediaStripProps): ReactNode {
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

  /** Leaves the edge of the tile before in view, to show that there is one. */
  const offsetOf = (index: number) =>
    Math.max(0, sumBy(entries.slice(0, index), ({ size }) => size.width + SPACE.tight) - TOUCH);
  const reveal = (index: number) => scroller.current?.scrollTo({ x: offsetOf(index) });

  // The strip grows in steps as tiles are measured, so a new one is followed until it is touched.
  const knownIds = useRef(ids);
  const awaitedId = useRef<string>(undefined);
  useEffect(() => {
    awaitedId.current = ids.find((id) => !knownIds.current.includes(id)) ?? awaitedId.current;
    knownIds.current = ids;
  });
  function revealAwaited(): void {
    const index = ids.indexOf(awaitedId.current ?? '');
    if (index >= 0) reveal(index);
  }
  const stopFollowing = () => void (awaitedId.current = undefined);

  function tile({ size }: Entry, slide: Slide, index: number): ReactNode {
    return (
      <Column width={size.width}>
        <Touchable
          aria-label={labelOf(slide)}
          fades
          accessibilityActions={MOVES}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onReorder(moved(ids, index, Math.max(0, index + (actionName === 'later' ? 1 : -1))))
          }
          onPress={dragging.unlessDragged(() => onOpen(index, reveal))}
        >
          <SlidePicture slide={slide} size={size} radius={RADIUS.chip} fit="cover" />
        </Touchable>
        <Row gap={0} height={TOUCH} paddingLeft={SPACE.hair}>
          <Text small quiet flex={1} numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {slide.media.caption ?? (index ? '' : firstNote)}
          </Text>
          <IconButton
            label={`Remove ${slide.name}`}
            icon="trash-outline"
            size={18}
            color="quiet"
            onPress={dragging.unlessDragged(() => onRemove(slide))}
          />
        </Row>
      </Column>
    );
  }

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
      <Sortable.Grid
        data={entries}
        keyExtractor={({ id }) => id}
        rows={1}
        rowHeight={height + TOUCH}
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
        renderItem={({ item, index }) =>
          item.slide ? tile(item, item.slide, index) : <ArrivingTile {...item} />
        }
      />
      {children}
    </Animated.ScrollView>
  );
}
