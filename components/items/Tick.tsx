import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, usePalette } from '../themed';
import { RADIUS } from '@/constants/theme';

export const TICK_SIZE = 24;

const styles = StyleSheet.create({
  ring: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** Opaque, so that it shows on a photo too. Nothing is drawn without `isOn`. */
export function Tick({ isOn, style }: { isOn: boolean | undefined; style?: ViewStyle }): ReactNode {
  const { on, header, quiet } = usePalette();
  if (isOn === undefined) return null;
  const colors = { backgroundColor: isOn ? on : header, borderColor: isOn ? on : quiet };
  return (
    <View style={[styles.ring, colors, style]}>
      {isOn && <Icon name="checkmark" size={16} color="header" />}
    </View>
  );
}
