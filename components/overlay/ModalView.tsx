import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface ModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** What makes any overlay a dialog to a screen reader. */
export function ModalView({ title, onClose, children }: ModalProps): ReactNode {
  return (
    <View
      style={StyleSheet.absoluteFill}
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
    >
      {children}
    </View>
  );
}
