import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import type { ColorName } from '@/constants/theme';

import { usePalette } from './AppTheme';

export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
