// Slides that follow a finger sideways. Its owner holds the index.
import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/catalog/media/photoEdit';
import { SPRING } from '@/constants/theme';
import { exposeSlide } from '@/device/input/exposeSlide';

import type { Slide } from './slides';

interface PagerProps {
  slides: Slide[];
  size: Size;
  index: number;
  onIndex(index: number): void;
  /** When the finger of a swipe lifts. It must not change from render to render. */
  onSwiped?(): void;
  /** A swipe before the first slide gives -1, and one past the last gives 1. */
  onBeyond?(side: number): void;
  isStill?: boolean;
  /** The height at the bottom where a finger belongs to the slide's own controls. */
  controlsHeight?: number;
  children(slide: Slide, index: number): ReactNode;
}

const SWIPE_START = 10;
const SWIPE_BEYOND = 70;
/** In points a second. */
const RESTING_SPEED = 200;
/** How far ahead a flick back counts, in seconds. */
const GLIDE = 0.1;
const styles = StyleSheet.create({ slide: { flex: 1, overflow: 'hidden' } });

function Slides(props: PagerProps): ReactNode {
  const { slides, size, index, onIndex, onSwiped, onBeyond, isStill, children } = props;
  const { controlsHeight = 0 } = props;
  const carousel = useRef<CarouselRef>(null);
  const [start] = useState(index);
  // Ids, since a slide that changed during a swipe would send the carousel back.
  const [ids] = useState(() => slides.map(({ media }) => media.id));
  const [{ width }, last] = [size, slides.length - 1];
  const offset = useSharedValue(-start * width);
  const swipedFrom = useSharedValue(start);
  const nearest = useRef(index);
  useEffect(() => {
    const distance = Math.abs(index - nearest.current);
    if (distance) carousel.current?.scrollTo({ index, animated: distance === 1 });
  }, [index]);

  // Through state, so that the gesture need not be made anew, in mid-swipe, for each `onBeyond`.
  const [overrun, setOverrun] = useState<{ side: number }>();
  const goBeyond = useEffectEvent((side: number) => onBeyond?.(side));
  useEffect(() => {
    if (overrun) goBeyond(overrun.side);
  }, [overrun]);
  const canGoBeyond = Boolean(onBeyond);

  // A vertical swipe belongs to the page, and two fingers to the zoom.
  const configure = useCallback(
    (pan: CarouselPanGesture) => {
      pan.activeOffsetX([-SWIPE_START, SWIPE_START]).maxPointers(1);
      Object.assign(pan.hitSlop({ bottom: -controlsHeight }).config, { touchAction: 'pan-y' });
      pan.onStart(() => {
        'worklet';
        swipedFrom.set(Math.round(-offset.get() / width));
      });
      pan.onEnd(({ translationX, velocityX }) => {
        'worklet';
        if (onSwiped) scheduleOnRN(onSwiped);
        const side = -Math.sign(translationX);
        const isAtEnd = side > 0 ? swipedFrom.get() >= last : swipedFrom.get() <= 0;
        const isFar = -side * (translationX + velocityX * GLIDE) > SWIPE_BEYOND;
        if (canGoBeyond && isAtEnd && isFar) scheduleOnRN(setOverrun, { side });
        // Left to itself, the carousel turns back from any drag that has come to rest.
        if (-side * velocityX > RESTING_SPEED) return;
        const page = Math.round(-(offset.get() + velocityX * GLIDE) / width);
        offset.set(withSpring(-Math.min(Math.max(page, 0), last) * width, SPRING));
      });
    },
    [controlsHeight, last, canGoBeyond, offset, onSwiped, swipedFrom, width],
  );

  function follow(progress: number): void {
    // The carousel may report once more after it has gone.
    if (!carousel.current) return;
    const reached = clamp(Math.round(progress), 0, last);
    if (reached !== nearest.current) onIndex((nearest.current = reached));
  }

  return (
    <Carousel
      ref={carousel}
      testID="pager"
      data={ids}
      keyExtractor={(id) => id}
      defaultIndex={start}
      loop={false}
      renderWindowSize={3}
      scrollEnabled={(last > 0 || canGoBeyond) && !isStill}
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

/** The carousel loses its place when its width changes, so it then starts afresh at the index. */
export function Pager(props: PagerProps): ReactNode {
  const ids = props.slides.map(({ media }) => media.id);
  return <Slides key={[props.size.width, ...ids].join()} {...props} />;
}
