import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface ModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** What makes any overlay a dialog to a screen reader. */
export function ModalView({ title, onClose, children }: ModalProps): ReactNode {
  return (
    <View
      style={{ flex: 1 }}
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
    >
      {children}
    </View>
  );
}
