import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '../Screen';
import { Button } from '../themed';
import { useOverlayFrame } from './OverlayHost';

interface FullScreenProps {
  title: string;
  closeLabel?: string;
  action?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

export function FullScreen({
  title,
  closeLabel = 'Cancel',
  action,
  onClose,
  children,
}: FullScreenProps): ReactNode {
  useOverlayFrame(onClose);
  return (
    <View
      style={{ flex: 1 }}
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
    >
      <Screen
        title={title}
        left={<Button label={closeLabel} tone="neutral" onPress={onClose} />}
        right={action}
      >
        {children}
      </Screen>
    </View>
  );
}
