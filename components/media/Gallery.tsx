import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { RADIUS, READING_WIDTH, SPACE } from '@/constants/theme';

import { useDragging } from '../useDragging';
import { IconButton, Row, Text } from '../themed';
import { viewMedia, type ViewerOptions } from './MediaViewer';
import { Picture } from './Picture';
import { VideoBadge, tileLabel } from './VideoBadge';

const SWIPE_START = 10;

/** Uncropped, and at most half the screen high. */
export function Gallery({ name, media, action }: Omit<ViewerOptions, 'start'>): ReactNode {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, READING_WIDTH) - 2 * SPACE.inset);
  const [index, setIndex] = useState(0);
  const carousel = useRef<CarouselRef>(null);
  const swiping = useDragging();
  const tallest = Math.max(
    ...media.map((entry) => (entry.width && entry.height ? entry.height / entry.width : 0.75)),
  );
  const height = Math.min(width * tallest, window.height / 2);

  return (
    <View
      style={{ gap: SPACE.hair }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
    >
      <Carousel
        ref={carousel}
        data={media}
        keyExtractor={({ id }) => id}
        loop={false}
        renderWindowSize={3}
        scrollEnabled={media.length > 1}
        style={{ width, height, borderRadius: RADIUS.tile, overflow: 'hidden' }}
        // A vertical swipe belongs to the page.
        onConfigurePanGesture={(pan) => pan.activeOffsetX([-SWIPE_START, SWIPE_START])}
        onProgressChange={(progress) => {
          if (Math.abs(progress - Math.round(progress)) > 0.02) swiping.noteMovement();
          setIndex(Math.max(0, Math.min(Math.round(progress), media.length - 1)));
        }}
        renderItem={({ item, index: start }) => (
          <Pressable
            role="button"
            aria-label={tileLabel(name, media, start)}
            style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.85 : 1 })}
            onPress={swiping.unlessDragged(() => viewMedia({ name, media, start, action }))}
          >
            <Picture
              file={item.kind === 'video' ? item.thumbUri : item.localUri}
              fit="contain"
              style={{ flex: 1, pointerEvents: 'none' }}
            />
            <VideoBadge media={item} />
          </Pressable>
        )}
      />
      {media.length > 1 && (
        <Row justifyContent="center">
          <IconButton
            label={`Previous in ${name}`}
            icon="chevron-back"
            disabled={index === 0}
            onPress={() => carousel.current?.prev()}
          />
          <Text small quiet>{`${index + 1} of ${media.length}`}</Text>
          <IconButton
            label={`Next in ${name}`}
            icon="chevron-forward"
            disabled={index === media.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </Row>
      )}
    </View>
  );
}
