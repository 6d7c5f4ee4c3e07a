import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';

/** With the role checkbox or radio, a selected chip is green and ticked. */
export function Chip({
  selected,
  icon,
  style,
  ...rest
}: ButtonProps & { selected?: boolean }): ReactNode {
  return (
    <Button
      small
      tone={selected ? 'confirm' : 'neutral'}
      icon={selected ? 'checkmark' : icon}
      aria-checked={selected}
      style={{ borderRadius: RADIUS.chip, ...style }}
      {...rest}
    />
  );
}

/** One line of chips that scrolls sideways, and can be tapped while the keyboard is up. */
export function ChipLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: SPACE.tight }}
    >
      {children}
    </ScrollView>
  );
}
