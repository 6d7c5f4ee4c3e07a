// Slides that follow a finger sideways. Its owner holds the index.
import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { Size } from '@/catalog/media/photoEdit';
import { SPRING } from '@/constants/theme';
import { exposeSlide } from '@/device/input/exposeSlide';

import type { Slide } from './slides';

interface PagerProps {
  slides: Slide[];
  size: Size;
  index: number;
  onIndex(index: number): void;
  /** While the slides are between two places. */
  onMove?(): void;
  isStill?: boolean;
  /** The height at the bottom where a finger belongs to the slide's own controls. */
  controlsHeight?: number;
  children(slide: Slide, index: number): ReactNode;
}

const SWIPE_START = 10;
/** In points a second. */
const RESTING_SPEED = 200;
/** How far ahead a flick back counts, in seconds. */
const GLIDE = 0.1;
const styles = StyleSheet.create({ slide: { flex: 1, overflow: 'hidden' } });

export function Pager({
  slides,
  size,
  index,
  onIndex,
  onMove,
  isStill,
  controlsHeight = 0,
  children,
}: PagerProps): ReactNode {
  const carousel = useRef<CarouselRef>(null);
  const [start] = useState(index);
  const [{ width }, last] = [size, slides.length - 1];
  const offset = useSharedValue(-start * width);
  const nearest = useRef(index);
  useEffect(() => {
    const distance = Math.abs(index - nearest.current);
    if (distance) carousel.current?.scrollTo({ index, animated: distance === 1 });
  }, [index]);

  // A vertical swipe belongs to the page, and two fingers to the zoom.
  const configure = useCallback(
    (pan: CarouselPanGesture) => {
      pan.activeOffsetX([-SWIPE_START, SWIPE_START]).maxPointers(1);
      pan.hitSlop({ bottom: -controlsHeight }).config.touchAction = 'pan-y';
      // Left to itself, the carousel turns back from any drag that has come to rest.
      pan.onEnd(({ translationX, velocityX }) => {
        'worklet';
        if (velocityX * Math.sign(translationX) > RESTING_SPEED) return;
        const page = Math.round(-(offset.get() + velocityX * GLIDE) / width);
        offset.set(withSpring(-Math.min(Math.max(page, 0), last) * width, SPRING));
      });
    },
    [controlsHeight, offset, width, last],
  );

  function follow(progress: number): void {
    if (Math.abs(progress - Math.round(progress)) > 0.02) onMove?.();
    const reached = clamp(Math.round(progress), 0, last);
    if (reached !== nearest.current) onIndex((nearest.current = reached));
  }

  return (
    <Carousel
      ref={carousel}
      // Ids, since a slide that changed during a swipe would send the carousel back.
      data={slides.map(({ media }) => media.id)}
      keyExtractor={(id) => id}
      defaultIndex={start}
      loop={false}
      renderWindowSize={3}
      scrollEnabled={slides.length > 1 && !isStill}
      scrollOffsetValue={offset}
      style={size}
      onConfigurePanGesture={configure}
      onProgressChange={follow}
      renderItem={({ index: at }) => (
        <View ref={(content) => exposeSlide(content, at === index)} style={styles.slide}>
          {children(slides[at]!, at)}
        </View>
      )}
    />
  );
}
