import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface VeilProps {
  /** Out of reach of touch, focus and screen readers. */
  inert: boolean;
  /** Invisible as well. */
  hidden?: boolean;
  children: ReactNode;
}

/** A full-size layer that can be put out of reach while it stays mounted. */
export function Veil({ inert, hidden, children }: VeilProps): ReactNode {
  return (
    <View
      collapsable={false}
      aria-hidden={inert}
      pointerEvents={inert ? 'none' : 'box-none'}
      style={[StyleSheet.absoluteFill, hidden && { opacity: 0 }]}
    >
      {children}
    </View>
  );
}
