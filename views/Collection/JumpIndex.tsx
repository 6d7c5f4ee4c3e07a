// A handle on the list's edge. Dragging it runs through the groups, and a tap lists them.
import { useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_CLEARANCE } from '@/components/FloatingButton';
import { present } from '@/components/overlay';
import { Icon, Text, Touchable, usePalette } from '@/components/themed';
import { RAISED } from '@/components/themed/layout';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { useObservable } from '@/hooks/useObservable';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Observable } from '@/utils/observable';
import { counted, oneLine } from '@/utils/words';

import { JumpSheet, labelOf, type Jumps } from './JumpSheet';
import type { Lines, Section } from './lines';
import { FINE_STEP, scrubbed, stopOf, type Scrub } from './scrubbing';

const HANDLE_HEIGHT = 52;
/** Clear of a table's headings and the sticky one under them. */
const TRACK_TOP = 2 * TOUCH;
/** A shorter move is a tap. */
const SLOP = 6;

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: TRACK_TOP,
    left: 0,
    right: 0,
    zIndex: 3,
    pointerEvents: 'box-none',
  },
  // A browser would otherwise take the drag for a scroll, or for selecting text.
  handle: { position: 'absolute', right: 0, touchAction: 'none', userSelect: 'none' } as ViewStyle,
  tab: {
    ...RAISED,
    // No wider than the rows' margin, so that it covers none of their text.
    width: SPACE.inset,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.chip,
    borderBottomLeftRadius: RADIUS.chip,
  },
  bubble: {
    ...RAISED,
    position: 'absolute',
    right: TOUCH,
    maxWidth: '75%',
    paddingHorizontal: SPACE.section,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
    // Above the finger.
    transform: [{ translateY: -TRACK_TOP }],
  },
});

interface JumpIndexProps extends Jumps {
  lines: Lines<Section>;
  /** The position of the first item in view. */
  top: Observable<number>;
}

function Handle({ onPress }: { onPress(): void }): ReactNode {
  const { floating } = usePalette();
  return (
    <Touchable
      aria-label="Jump to a group"
      fades
      height={HANDLE_HEIGHT}
      alignItems="flex-end"
      justifyContent="center"
      onPress={onPress}
    >
      <View style={[styles.tab, { backgroundColor: floating }]}>
        <Icon name="chevron-expand" size={SPACE.inset} />
      </View>
    </Touchable>
  );
}

export function JumpIndex({ lines, top, ...jumps }: JumpIndexProps): ReactNode {
  const { sections } = lines;
  const stops = sections.length;
  const { floating } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [track, setTrack] = useState(0);
  const [dragged, setDragged] = useState<number>();
  const touch = useRef<Scrub & { x: number; hasMoved?: boolean }>(null);

  const position = useObservable(top);
  const current = lines.sectionAt(position);
  const { start, count } = sections[current]!;
  const place = Math.min(dragged ?? current + Math.min(1, (position - start) / count), stops);
  const y = (place / stops) * track;
  const section = sections[stopOf({ place }, stops)]!;

  function drag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const from = touch.current!;
    const to = scrubbed(from, pageY, from.x - pageX, stops, track);
    touch.current = { ...from, ...to, hasMoved: true };
    setDragged(to.place);
    const stop = stopOf(to, stops);
    if (stop !== stopOf(from, stops)) void jumps.onJump(sections[stop]!.start);
  }

  const list = () =>
    void present((close) => (
      <JumpSheet
        sections={sections}
        current={sections[current]!}
        {...jumps}
        onClose={() => close()}
      />
    ));

  const press = useStableCallback(() => {
    // A browser also sends a click at the end of a drag with the mouse.
    if (!touch.current?.hasMoved) list();
    touch.current = null;
  });

  return (
    <View
      testID="jump-track"
      style={[styles.track, { bottom: FLOATING_CLEARANCE + bottom }]}
      onLayout={({ nativeEvent }) =>
        setTrack(Math.max(TOUCH, nativeEvent.layout.height - HANDLE_HEIGHT))
      }
    >
      {dragged !== undefined && (
        <View testID="jump-bubble" style={[styles.bubble, { top: y, backgroundColor: floating }]}>
          <Text bold numberOfLines={1}>
            {oneLine(labelOf(section))}
          </Text>
          <Text small quiet>
            {counted(section.count, 'item')}
            {track / stops < FINE_STEP / 3 && ' · slide left to go slowly'}
          </Text>
        </View>
      )}
      <View
        style={[styles.handle, { top: y }]}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          touch.current = { place, x: nativeEvent.pageX, y: nativeEvent.pageY };
          return false;
        }}
        onMoveShouldSetResponderCapture={({ nativeEvent }) =>
          touch.current !== null && Math.abs(nativeEvent.pageY - touch.current.y) > SLOP
        }
        onResponderGrant={(event) => {
          Keyboard.dismiss();
          drag(event);
        }}
        onResponderMove={drag}
        onResponderTerminationRequest={() => false}
        onResponderRelease={() => setDragged(undefined)}
        onResponderTerminate={() => setDragged(undefined)}
      >
        <Handle onPress={press} />
      </View>
    </View>
  );
}
