import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { usePalette } from './AppTheme';
import { Column } from './Stacks';

interface MeterProps {
  share: number;
  height?: number;
  color?: string;
}

/** A bar filled to `share`, from 0 to 1. Text beside it gives the figure. */
export function Meter({ share, height = 8, color }: MeterProps): ReactNode {
  const { progress } = usePalette();
  const filled = { height, width: `${share * 100}%`, backgroundColor: color ?? progress } as const;
  return (
    <Column
      borderRadius={RADIUS.round}
      backgroundColor="neutralPressed"
      overflow="hidden"
      aria-hidden
    >
      <View style={filled} />
    </Column>
  );
}
