import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { TOUCH } from '@/constants/theme';

import { usePalette } from './AppTheme';

/** Each tone has one meaning. `clear` and `card` are surfaces that only show a press. */
export type Tone = 'neutral' | 'action' | 'confirm' | 'danger' | 'current' | 'clear' | 'card';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  tone?: Tone;
  style?: ViewStyle;
  children?: ReactNode;
}

/** The base of everything that can be tapped: thumb-sized, and tinted while pressed. */
export function Touchable({ tone = 'clear', style, disabled, ...rest }: TouchableProps): ReactNode {
  const palette = usePalette();
  const fill = (pressed: boolean) => {
    if (tone !== 'clear' && tone !== 'card')
      return palette[pressed ? (`${tone}Pressed` as const) : tone];
    if (pressed) return palette.neutral;
    return tone === 'card' ? palette.card : undefined;
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        {
          minWidth: TOUCH,
          minHeight: TOUCH,
          backgroundColor: fill(pressed),
          opacity: disabled ? 0.5 : 1,
        },
        style,
      ]}
      {...rest}
    />
  );
}
