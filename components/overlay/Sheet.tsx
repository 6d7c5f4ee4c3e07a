import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE, SPRING, TOUCH } from '@/constants/theme';

import { READABLE } from '../Screen';
import { Button, Column, Row, Text, usePalette } from '../themed';
import { InSheet } from '../themed/TextField';
import { Backdrop } from './Backdrop';
import { ModalView, type ModalProps } from './ModalView';
import { useOverlayFrame } from './OverlayHost';

interface SheetProps extends ModalProps {
  closeLabel?: string;
  /** A stray swipe or tap outside does not close it. */
  isPinned?: boolean;
  /** Stays in view under the title while the rest scrolls. */
  header?: ReactNode;
}

const EXIT_MS = 220;

function Handle(): ReactNode {
  return (
    <Column height={SPACE.page} alignItems="center" justifyContent="center">
      <Column width={36} height={5} borderRadius={RADIUS.round} backgroundColor="neutralPressed" />
    </Column>
  );
}

function Background({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const corners = { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card };
  return (
    <View style={[style, corners, { backgroundColor: usePalette().card, pointerEvents: 'none' }]} />
  );
}

export function Sheet({
  title,
  closeLabel = 'Done',
  isPinned,
  header,
  onClose,
  children,
}: SheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { isClosing } = useOverlayFrame(onClose, EXIT_MS);
  useEffect(() => {
    if (isClosing) sheet.current?.close();
  }, [isClosing]);

  return (
    <ModalView title={title} onClose={onClose}>
      {!isClosing && <Backdrop onPress={isPinned ? undefined : onClose} />}
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + TOUCH}
        animationConfigs={SPRING}
        enablePanDownToClose={!isPinned}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={isClosing ? undefined : onClose}
      >
        <InSheet value>
          <BottomSheetScrollView
            stickyHeaderIndices={[0]}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={READABLE}
          >
            <Column
              backgroundColor="card"
              paddingHorizontal={SPACE.inset}
              paddingBottom={SPACE.gap}
              gap={SPACE.gap}
            >
              <Row>
                <Text bold large flex={1} role="heading" aria-level={2} numberOfLines={2}>
                  {title}
                </Text>
                <Button label={closeLabel} tone="neutral" onPress={onClose} />
              </Row>
              {header}
            </Column>
            <Column
              paddingHorizontal={SPACE.inset}
              paddingBottom={insets.bottom + SPACE.section}
              gap={SPACE.inset}
            >
              {children}
            </Column>
          </BottomSheetScrollView>
        </InSheet>
      </BottomSheet>
    </ModalView>
  );
}
