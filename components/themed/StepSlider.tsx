// Every touch is placed by where it is on the track at that moment, so no measure can go stale.
import { clamp } from 'es-toolkit';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { adjustable } from '@/device/input/adjustable';

import { usePalette } from './AppTheme';
import { Meter } from './Meter';
import { Column } from './Stacks';

interface StepSliderProps {
  label: string;
  /** A whole number from 0 to `last`. */
  step: number;
  last: number;
  /** What a screen reader says for the current step. */
  spoken: string;
  isUnset?: boolean;
  thumbSize?: number;
  /** Drawn in place of the plain bar. */
  track?: ReactNode;
  onChange(step: number): void;
}

/** A finger that goes this far sideways slides, and one that goes up or down first scrolls. */
const INTENT = 8;

/** Android's Back swipe takes drags that start within about 40 points of a side. */
const CLEAR_OF_BACK = Platform.OS === 'android' ? SPACE.section : 0;

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    height: TOUCH,
    marginHorizontal: CLEAR_OF_BACK,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  thumb: { position: 'absolute', borderRadius: RADIUS.round },
});

export function StepSlider({
  label,
  step,
  last,
  spoken,
  isUnset,
  thumbSize = 24,
  track,
  onChange,
}: StepSliderProps): ReactNode {
  const width = useRef(0);

  function moveTo(wanted: number): void {
    const next = clamp(Math.round(wanted), 0, last);
    // Touching an unset slider at its start moves nothing, yet sets it.
    if (next !== step || isUnset) onChange(next);
  }

  const follow = ({ x }: { x: number }) =>
    moveTo(((x - thumbSize / 2) / Math.max(1, width.current - thumbSize)) * last);
  const drag = usePanGesture({
    testID: `drag ${label}`,
    disableReanimated: true,
    activeOffsetX: [-INTENT, INTENT],
    failOffsetY: [-INTENT, INTENT],
    onActivate: follow,
    onUpdate: follow,
  });
  const tap = useTapGesture({
    testID: `tap ${label}`,
    disableReanimated: true,
    maxDistance: INTENT,
    onActivate: follow,
  });
  const share = step / last;
  const thumb = {
    left: `${share * 100}%`,
    marginLeft: -thumbSize / 2,
    width: thumbSize,
    height: thumbSize,
    backgroundColor: usePalette()[isUnset ? 'quiet' : 'progress'],
  } as const;

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <View
        testID="step-slider"
        aria-label={label}
        aria-valuetext={spoken}
        collapsable={false}
        style={styles.surface}
        onLayout={({ nativeEvent }) => void (width.current = nativeEvent.layout.width)}
        {...adjustable(step, last, moveTo)}
      >
        <Column marginHorizontal={thumbSize / 2} justifyContent="center" pointerEvents="none">
          {track ?? <Meter share={share} height={thumbSize / 4} />}
          <View style={[styles.thumb, thumb]} />
        </Column>
      </View>
    </GestureDetector>
  );
}
