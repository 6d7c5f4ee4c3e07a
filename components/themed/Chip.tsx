import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import type { TintName } from '@/constants/tints';

import { useTint } from './AppTheme';
import { Button, type ButtonProps } from './Button';
import { Dot } from './Stacks';

/** Makes a dot as wide as the tick, so that ticking a chip does not move its neighbours. */
const DOT_MARGIN = 3;
/** A chip with neither a dot nor an icon finds the room for its tick in its own padding. */
const BARE = { unticked: { paddingHorizontal: 18 }, ticked: { paddingHorizontal: 8, gap: 4 } };

export interface ChipProps extends ButtonProps {
  selected?: boolean;
  /** Fills the chip, or is a dot on one that could be selected and is not. */
  tint?: TintName;
}

/** With the role checkbox or radio, a selected chip is ticked, and green unless it has a tint. */
export function Chip({ selected, tint, icon, ...rest }: ChipProps): ReactNode {
  const { fill, strong } = useTint(tint ?? 'green');
  const isBare = selected !== undefined && !tint && !icon;
  return (
    <Button
      small
      tone={selected ? 'confirm' : 'neutral'}
      fill={tint && selected !== false ? fill : undefined}
      icon={selected ? 'checkmark' : icon}
      aria-checked={selected}
      borderRadius={RADIUS.chip}
      {...(isBare && BARE[selected ? 'ticked' : 'unticked'])}
      {...rest}
    >
      {tint && selected === false && <Dot backgroundColor={strong} marginHorizontal={DOT_MARGIN} />}
    </Button>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.tight },
});

/** One line of chips that scrolls sideways, and can be tapped while the keyboard is up. */
export function ChipLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}
