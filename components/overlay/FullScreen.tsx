import type { ReactNode } from 'react';

import { Screen } from '../Screen';
import { Button, Column, Text } from '../themed';
import { ModalView, type ModalProps } from './ModalView';
import { useOverlayFrame } from './useOverlayFrame';

interface FullScreenProps extends ModalProps {
  subtitle?: string;
  closeLabel?: string;
  /** In place of the button that closes it. */
  left?: ReactNode;
  action?: ReactNode;
}

export function FullScreen({
  title,
  subtitle,
  closeLabel = 'Cancel',
  left,
  action,
  onClose,
  children,
}: FullScreenProps): ReactNode {
  useOverlayFrame(onClose);
  return (
    <ModalView title={title} onClose={onClose}>
      <Screen
        title={
          subtitle ? (
            <Column flex={1}>
              <Text bold centered role="heading" aria-level={1} numberOfLines={1}>
                {title}
              </Text>
              <Text small quiet centered numberOfLines={1}>
                {subtitle}
              </Text>
            </Column>
          ) : (
            title
          )
        }
        left={left ?? <Button label={closeLabel} tone="neutral" onPress={onClose} />}
        right={action}
      >
        {children}
      </Screen>
    </ModalView>
  );
}
