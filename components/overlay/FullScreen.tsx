import type { ReactNode } from 'react';

import { Screen } from '../Screen';
import { Button } from '../themed';
import { ModalView, type ModalProps } from './ModalView';
import { useOverlayFrame } from './useOverlayFrame';

interface FullScreenProps extends ModalProps {
  closeLabel?: string;
  action?: ReactNode;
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
    <ModalView title={title} onClose={onClose}>
      <Screen
        title={title}
        left={<Button label={closeLabel} tone="neutral" onPress={onClose} />}
        right={action}
      >
        {children}
      </Screen>
    </ModalView>
  );
}
