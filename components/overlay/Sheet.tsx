import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE, SPRING, TOUCH } from '@/constants/theme';

import { Button, Column, InBar, Row, Text, usePalette } from '../themed';
import { READABLE } from '../themed/layout';
import { InSheet } from '../themed/TextField';
import { Backdrop } from './Backdrop';
import { ModalView, type ModalProps } from './ModalView';
import { useNoticeRoom } from './noticeRoom';
import { useFocusInView } from './useFocusInView';
import { useOverlayFrame } from './useOverlayFrame';

interface SheetProps extends ModalProps {
  closeLabel?: string;
  /** A stray swipe or tap outside does not close it. */
  isPinned?: boolean;
  /** Takes about half the screen and dims nothing, so that what it changes shows behind it. */
  isLow?: boolean;
  /** Takes its full height at once, so that it does not move as its contents grow. */
  isTall?: boolean;
  /** Stands between the title and the button that closes the sheet. */
  besideTitle?: ReactNode;
  /** Stays in view under the title while the rest scrolls. */
  header?: ReactNode;
}

const EXIT_MS = 220;
export const LOW_SHARE = 0.56;
/** A phone on its side has no room for both the sheet and what is behind it. */
const LOWEST = 330;
const FULL_HEIGHT = ['100%'];

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.inset, gap: SPACE.inset },
  background: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: '0 -2px 14px rgba(0, 0, 0, 0.22)',
    pointerEvents: 'none',
  },
});

function Handle(): ReactNode {
  return (
    <Column height={SPACE.page} alignItems="center" justifyContent="center">
      <Column width={36} height={5} borderRadius={RADIUS.round} backgroundColor="neutralPressed" />
    </Column>
  );
}

function Background({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: usePalette().card }]} />;
}

export function Sheet({
  title,
  closeLabel = 'Done',
  isPinned,
  isLow,
  isTall,
  besideTitle,
  header,
  onClose,
  children,
}: SheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { card } = usePalette();
  const topInset = insets.top + TOUCH;
  const lowHeight = Math.max(Math.round(height * LOW_SHARE), LOWEST);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const body = useRef<ViewInstance>(null);
  const focus = useFocusInView(scroller, body);
  const { isClosing } = useOverlayFrame(onClose, EXIT_MS);
  useNoticeRoom('top');
  useEffect(() => {
    if (isClosing) sheet.current?.close();
  }, [isClosing]);

  return (
    <ModalView title={title} onClose={onClose}>
      {!isClosing && <Backdrop isClear={isLow} onPress={isPinned ? undefined : onClose} />}
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={topInset}
        snapPoints={isTall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!isTall}
        maxDynamicContentSize={isLow && lowHeight < height - topInset ? lowHeight : undefined}
        animationConfigs={SPRING}
        enablePanDownToClose={!isPinned}
        // The room for dragging too far lies below the screen, where a browser can scroll to it.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={isClosing ? undefined : onClose}
      >
        <InSheet value>
          <BottomSheetScrollView
            ref={scroller}
            testID="sheet-scroller"
            stickyHeaderIndices={[0]}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={READABLE}
            style={{ marginLeft: insets.left, marginRight: insets.right }}
            onLayout={focus.onLayout}
            onScroll={focus.onScroll}
          >
            <Column
              backgroundColor="card"
              // Between two pixels, a sliver of what scrolls under the title would show above it.
              style={{ boxShadow: `0 -2px 0 ${card}` }}
              paddingHorizontal={SPACE.inset}
              paddingBottom={SPACE.gap}
              gap={SPACE.gap}
            >
              <InBar>
                <Row>
                  <Text bold large flex={1} role="heading" aria-level={2} numberOfLines={2}>
                    {title}
                  </Text>
                  {besideTitle}
                  <Button label={closeLabel} tone="neutral" onPress={onClose} />
                </Row>
                {header}
              </InBar>
            </Column>
            <View
              ref={body}
              testID="sheet-body"
              collapsable={false}
              style={[styles.body, { paddingBottom: insets.bottom + SPACE.section }]}
              onLayout={focus.onBodyLayout}
              onFocus={focus.onFocus}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </InSheet>
      </BottomSheet>
    </ModalView>
  );
}
