import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';

import { useBottomBar } from './overlay';
import { Icon, Text, Touchable } from './themed';

const SIZE = 58;

/** What a list adds below its last row so that the button covers nothing. */
export const FLOATING_CLEARANCE = SIZE + 2 * SPACE.section;

export function FloatingButton({
  label,
  showsLabel,
  onPress,
}: {
  label: string;
  showsLabel?: boolean;
  onPress(): void;
}): ReactNode {
  const { bottom, right } = useSafeAreaInsets();
  useBottomBar(SIZE + SPACE.section);
  return (
    <Touchable
      aria-label={label}
      tone="confirm"
      onPress={onPress}
      row
      centered
      round
      raised
      position="absolute"
      right={right + SPACE.section}
      bottom={bottom + SPACE.section}
      minWidth={SIZE}
      minHeight={SIZE}
      gap={SPACE.hair}
      paddingHorizontal={showsLabel ? SPACE.section : 0}
    >
      <Icon name="add" size={showsLabel ? 22 : 30} />
      {showsLabel && <Text>{label}</Text>}
    </Touchable>
  );
}
