import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';

import { Text, usePalette } from '../themed';
import { Backdrop } from './Backdrop';
import { ModalView, type ModalProps } from './ModalView';
import { useNoticeRoom } from './noticeRoom';
import { useOverlayFrame } from './OverlayHost';

/** A tap outside does nothing, so that typed text is never lost to it. */
export function Dialog({ title, onClose, children }: ModalProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { card } = usePalette();
  useOverlayFrame(onClose);
  useNoticeRoom('none');
  return (
    <ModalView title={title} onClose={onClose}>
      <Backdrop />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          marginTop: top,
          marginBottom: bottom,
          marginHorizontal: SPACE.section,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{
            flexGrow: 0,
            width: '100%',
            maxWidth: 400,
            borderRadius: RADIUS.card,
            backgroundColor: card,
          }}
          contentContainerStyle={{ padding: SPACE.section, gap: SPACE.inset }}
        >
          <Text bold large role="heading" aria-level={2}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalView>
  );
}
