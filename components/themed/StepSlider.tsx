import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Platform, type AccessibilityActionEvent } from 'react-native';
import { Slider } from 'tamagui';

import { RADIUS, TOUCH } from '@/constants/theme';

import { Column } from './Stacks';

interface StepSliderProps {
  label: string;
  /** A whole number from 0 to `last`. */
  step: number;
  last: number;
  /** What a screen reader says for the current step. */
  spoken: string;
  isUnset?: boolean;
  onChange(step: number): void;
}

const THUMB = 24;
const SWIPES_ACROSS = 20;

export function StepSlider({
  label,
  step,
  last,
  spoken,
  isUnset,
  onChange,
}: StepSliderProps): ReactNode {
  const adjustable = Platform.OS !== 'web' && {
    accessible: true,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      const stride =
        Math.ceil(last / SWIPES_ACROSS) * (nativeEvent.actionName === 'increment' ? 1 : -1);
      onChange(clamp(step + stride, 0, last));
    },
  };
  return (
    <Column flex={1} paddingHorizontal={THUMB / 2}>
      <Slider
        height={TOUCH}
        justifyContent="center"
        max={last}
        value={[step]}
        onValueChange={([next = 0]) => onChange(next)}
        // Touching an unset slider at its start moves nothing, yet sets it.
        onSlideStart={(_, touched) => isUnset && onChange(clamp(Math.round(touched), 0, last))}
      >
        <Slider.Track
          height={6}
          flexGrow={0}
          borderRadius={RADIUS.round}
          backgroundColor="neutralPressed"
        >
          <Slider.TrackActive height={6} borderRadius={RADIUS.round} backgroundColor="progress" />
        </Slider.Track>
        <Slider.Thumb
          index={0}
          aria-label={label}
          aria-valuetext={spoken}
          width={THUMB}
          height={THUMB}
          borderWidth={0}
          borderRadius={RADIUS.round}
          backgroundColor={isUnset ? 'quiet' : 'progress'}
          {...adjustable}
        />
      </Slider>
    </Column>
  );
}
