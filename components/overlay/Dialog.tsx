import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';

import { Card, Column, Text } from '../themed';
import { Backdrop } from './Backdrop';
import { ModalView, type ModalProps } from './ModalView';
import { useNoticeRoom } from './noticeRoom';
import { useOverlayFrame } from './useOverlayFrame';

interface DialogProps extends ModalProps {
  /** Its buttons, which stay in view while the rest scrolls. */
  actions?: ReactNode;
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: SPACE.section, gap: SPACE.inset },
});

/** A tap outside does nothing, so that typed text is never lost to it. */
export function Dialog({ title, actions, onClose, children }: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useOverlayFrame(onClose);
  useNoticeRoom('none');
  return (
    <ModalView title={title} onClose={onClose}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <Column
          flex={1}
          centered
          paddingTop={top + SPACE.tight}
          paddingBottom={bottom + SPACE.tight}
          paddingHorizontal={SPACE.section}
        >
          <Card
            width="100%"
            maxWidth={400}
            // In the dark, dimming alone does not part it from what is behind.
            borderWidth={1}
            borderColor="neutral"
            flexShrink={1}
            minHeight={0}
            paddingVertical={SPACE.section}
            paddingHorizontal={0}
            gap={SPACE.inset}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              <Text bold large role="heading" aria-level={2} numberOfLines={4}>
                {title}
              </Text>
              {children}
            </ScrollView>
            {actions && (
              <Column paddingHorizontal={SPACE.section} gap={SPACE.tight}>
                {actions}
              </Column>
            )}
          </Card>
        </Column>
      </KeyboardAvoidingView>
    </ModalView>
  );
}
