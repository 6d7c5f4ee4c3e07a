import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { announce, isScreenReaderOn } from '@/device/input/screenReader';
import { useObservable } from '@/hooks/useObservable';

import { Button, IconButton, InBar, Row, Text } from '../themed';
import { useRoomLeftBy } from './noticeRoom';
import { actOnNotice, currentNotice, endNotice, type Notice } from './notices';

const SHOWN_MS = { plain: 5_000, withAction: 10_000 };
const SCREEN_READER_STRETCH = 6;
const WIDEST = 480;
const UNBOXED = { display: 'contents' } as const;
const CENTERED = { position: 'absolute', alignSelf: 'center' } as const;

/** The time starts again whenever the notice has been kept waiting. */
function useExpiry(notice: Notice | null, isWaiting: boolean): void {
  useEffect(() => {
    if (!notice || isWaiting) return;
    let isCurrent = true;
    const shownMs = notice.action ? SHOWN_MS.withAction : SHOWN_MS.plain;
    let timer = setTimeout(() => endNotice(notice), shownMs);
    void isScreenReaderOn().then((isOn) => {
      if (!isOn || !isCurrent) return;
      clearTimeout(timer);
      timer = setTimeout(() => endNotice(notice), shownMs * SCREEN_READER_STRETCH);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [notice, isWaiting]);
}

interface BarProps {
  notice: Notice;
  lines: number;
  onHold(held: Notice | null): void;
}

function Bar({ notice, lines, onHold }: BarProps): ReactNode {
  const { message, action } = notice;
  const holding = { onFocus: () => onHold(notice), onBlur: () => onHold(null) };
  useEffect(() => {
    announce(
      notice.action ? `${notice.message}. ${notice.action.label} is available.` : notice.message,
    );
  }, [notice]);
  return (
    <Row
      testID="notice"
      raised
      gap={0}
      padding={SPACE.hair}
      paddingLeft={SPACE.inset}
      borderRadius={RADIUS.card}
      borderWidth={1}
      borderColor="neutralPressed"
      backgroundColor="floating"
    >
      <Text flex={1} paddingRight={SPACE.tight} numberOfLines={lines}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          borderRadius={RADIUS.chip}
          onPress={() => actOnNotice(notice)}
          {...holding}
        />
      )}
      <IconButton
        label="Dismiss"
        icon="close"
        color="quiet"
        borderRadius={RADIUS.chip}
        onPress={() => endNotice(notice)}
        {...holding}
      />
    </Row>
  );
}

interface NoticeBarProps {
  /** The overlay on top, if there is one. */
  overlayId: number | undefined;
  isLocked: boolean;
}

function PlacedBar({
  notice,
  overlayId,
  isLocked,
}: NoticeBarProps & { notice: Notice }): ReactNode {
  const room = useRoomLeftBy(overlayId);
  const insets = useSafeAreaInsets();
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * SPACE.gap);
  const [held, setHeld] = useState<Notice | null>(null);
  useExpiry(notice, room === 'none' || held === notice);
  if (room === 'none' || isLocked) return null;

  // There it must end above the title of a tall sheet.
  const isAtTop = room === 'top';
  const edge = isAtTop
    ? { top: insets.top + SPACE.hair }
    : { bottom: insets.bottom + room + SPACE.gap };
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={[CENTERED, { width }, edge]}
    >
      <InBar when={isAtTop}>
        <Bar notice={notice} lines={isAtTop ? 2 : 3} onHold={setHeld} />
      </InBar>
    </KeyboardStickyView>
  );
}

export function NoticeBar(props: NoticeBarProps): ReactNode {
  const notice = useObservable(currentNotice);
  useEffect(() => () => endNotice(), []);
  return (
    // A browser announces changes only in a region that was there before.
    <View role="status" style={UNBOXED}>
      {notice && <PlacedBar {...props} notice={notice} />}
    </View>
  );
}
