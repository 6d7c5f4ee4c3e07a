// The page follows a finger sideways, and the item beside it slides in.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { SPACE, SPRING } from '@/constants/theme';

export interface Swipes {
  onPrevious?(): void;
  onNext?(): void;
  /** While a finger moves the page. */
  onMove(): void;
}

/** Further than the gallery and a slider need, so that they take their own swipes first. */
const SWIPE_START = 28;
const SWIPE_DONE = 70;
/** How far ahead a flick's speed counts, in seconds. */
const FLICK = 0.1;
const ARRIVAL = 60;

const styles = StyleSheet.create({ page: { flex: 1 } });

export function Swipeable({
  onPrevious,
  onNext,
  onMove,
  children,
}: Swipes & { children: ReactNode }): ReactNode {
  const offset = useSharedValue(0);
  const stepTowards = (dragged: number) => (dragged < 0 ? onNext : onPrevious);

  const pan = usePanGesture({
    testID: 'item-swipe',
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_START, SWIPE_START],
    failOffsetY: [-SPACE.page, SPACE.page],
    // The left edge is the system's Back.
    hitSlop: { left: -SPACE.page },
    onUpdate({ translationX }) {
      onMove();
      offset.set(translationX * (stepTowards(translationX) ? 1 : 0.2));
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      onMove();
      offset.set(withSpring(0, SPRING));
      const side = Math.sign(translationX);
      const step = stepTowards(side);
      if (canceled || !step || side * (translationX + velocityX * FLICK) < SWIPE_DONE) return;
      // The item beside this one has been read ahead, so it is there at once.
      step();
      offset.set(withSequence(withTiming(-side * ARRIVAL, { duration: 0 }), withSpring(0, SPRING)));
    },
  });

  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
      <Animated.View testID="item-page" style={[styles.page, shifted]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
