import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({ outdated: { pointerEvents: 'none' } });

interface OutdatedProps {
  when: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** What is about to be replaced takes no tap, which would go to another item than the one meant. */
export function Outdated({ when, style, children }: OutdatedProps): ReactNode {
  return (
    <View collapsable={false} aria-busy={when} style={[style, when && styles.outdated]}>
      {children}
    </View>
  );
}
