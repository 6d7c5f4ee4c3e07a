import { useId, type ReactNode } from 'react';
import { StyleSheet, type PressableProps, type ViewStyle } from 'react-native';

import { TOUCH, type Palette } from '@/constants/theme';
import { isStrayTap } from '@/device/input/doubleTap';
import { Pressable } from '@/device/input/Pressable';

import { usePalette } from './AppTheme';
import { sheetStyle, takeStyles, type LayoutProps } from './layout';

/** Each tone has one meaning. `clear` and `card` are surfaces that only show a press. */
export type Tone = 'neutral' | 'action' | 'confirm' | 'danger' | 'current' | 'clear' | 'card';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children' | 'pointerEvents'>, LayoutProps {
  tone?: Tone;
  /** A colour of its own, in place of a tone's. */
  fill?: string;
  /** Shows a press by fading, for content such as a picture that hides the tone. */
  fades?: boolean;
  /** Names a control that is meant for quick taps although each one redraws or renames it. */
  repeatsAs?: string;
  style?: ViewStyle;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  touchable: { minWidth: TOUCH, minHeight: TOUCH },
  disabled: { opacity: 0.5 },
  faded: { opacity: 0.75 },
});

function colorOf(tone: Tone, isPressed: boolean, palette: Palette): string | undefined {
  if (tone !== 'clear' && tone !== 'card')
    return palette[isPressed ? (`${tone}Pressed` as const) : tone];
  if (isPressed) return palette.neutral;
  return tone === 'card' ? palette.card : undefined;
}

/** The base of everything that can be tapped: thumb-sized, and tinted while pressed. */
export function Touchable({
  tone = 'clear',
  fill,
  fades = Boolean(fill),
  style,
  disabled,
  repeatsAs,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const palette = usePalette();
  const layout: ViewStyle[] = [];
  const rest = takeStyles(props, layout, palette);
  const id = useId();
  // A button that changes its name, as Record does to Stop, is another control.
  const control = repeatsAs ?? `${id} ${rest['aria-label']}`;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && ((press) => (isStrayTap(press, control) ? undefined : onPress(press)))}
      style={({ pressed }) => [
        styles.touchable,
        sheetStyle('backgroundColor', fill ?? colorOf(tone, pressed && !fades, palette)),
        disabled ? styles.disabled : pressed && fades && styles.faded,
        layout,
        style,
      ]}
      {...rest}
    />
  );
}
