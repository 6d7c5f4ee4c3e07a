// FlashList lays out every entry it is given, and takes the first ones to be 200 high. So it gets
// only those down to where the list has been, and a blank of the right height stands for the rest.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { useObservable } from '@/hooks/useObservable';
import { firstPast } from '@/utils/lists';
import { observable, type Observable } from '@/utils/observable';

/** More than the tallest screen shows of the lowest rows. */
const FIRST_REACH = 50;
const LOOK_AHEAD = 150;
/** The phones' default. The browser's is twice that, and every row drawn ahead delays a sort. */
const DRAW_DISTANCE = 250;
const NOT_FOLLOWING_ROWS = { disabled: true };
/** A browser would keep the blank in view as entries take its place, and so run to the end. */
const NO_ANCHOR = Platform.select({ web: { overflowAnchor: 'none' } as ViewStyle });
const STICKING = { useNativeDriver: Platform.OS !== 'web' };

export interface LongListRef {
  jumpTo(index: number): void;
}

interface LongListProps<T> extends Omit<FlashListProps<T>, 'data' | 'onScroll'> {
  /** An array, or something that makes its entries when they are asked for. */
  data: { length: number; slice(from: 0, to: number): T[] };
  /** When it changes, the list goes back to its top. */
  subject?: string;
  /** Read once, when the list appears. */
  startIndex?: number;
  onTopChange?(entry: T): void;
  ref?: Ref<LongListRef>;
}

function Blank({ height }: { height: Observable<number> }): ReactNode {
  return <View style={{ height: useObservable(height) }} />;
}

/** At the top, a sticky heading would lie on its own original and be read out twice. */
function OnceScrolled(props: { isScrolled: Observable<boolean>; children: ReactNode }): ReactNode {
  return useObservable(props.isScrolled) && props.children;
}

function scrollAtOnce<T>(list: FlashListRef<T>, offset: number): void {
  list.scrollToOffset({ offset, animated: false });
  if (Platform.OS !== 'web') return;
  // A browser reports it only with the next frame, which would be painted without rows.
  const scroller = list.getScrollableNode() as HTMLElement;
  queueMicrotask(() => scroller.dispatchEvent(new Event('scroll')));
}

export function LongList<T>({
  data,
  subject,
  startIndex,
  stickyHeaderIndices,
  renderItem,
  onTopChange,
  ref,
  ...rest
}: LongListProps<T>): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  const [blankHeight] = useState(() => observable(0));
  const [isScrolled] = useState(() => observable(false));
  /** A jump that has not arrived. Its entry moves as the ones above it are measured. */
  const jump = useRef<{ index: number; offset?: number }>(
    startIndex ? { index: startIndex } : null,
  );

  const [reached, setReached] = useState({ subject, count: FIRST_REACH });
  if (reached.subject !== subject) setReached({ subject, count: FIRST_REACH });
  const given = useMemo(() => data.slice(0, reached.count), [data, reached.count]);
  const sticky = useMemo(
    () => stickyHeaderIndices?.filter((index) => index < given.length),
    [stickyHeaderIndices, given.length],
  );

  const meanHeight = () => list.current!.getChildContainerDimensions().height / given.length;

  /** False where the entries after `index` have yet to be given. */
  function reach(index: number): boolean {
    if (Math.min(index + FIRST_REACH, data.length) <= given.length) return true;
    setReached({ subject, count: Math.ceil(index) + LOOK_AHEAD });
    return false;
  }

  /** The height of the sticky heading that lies over this entry when it is at the top. */
  function coverOver(index: number): number {
    const heading = sticky?.[firstPast(0, sticky.length, (at) => sticky[at]! > index) - 1] ?? index;
    return heading === index ? 0 : (list.current!.getLayout(heading)?.height ?? 0);
  }

  /** Reports the first entry of which at least half is in view. */
  function reportTop(offset: number): void {
    const first = list.current!.getFirstVisibleIndex();
    const isSeen = (index: number) => {
      const layout = list.current!.getLayout(index);
      return layout && layout.y + layout.height / 2 > offset + coverOver(index);
    };
    const top = given[[first, first + 1, first + 2].find(isSeen) ?? -1];
    if (top) onTopChange?.(top);
  }

  function pursueJump(): void {
    if (!jump.current || !list.current) return;
    const index = Math.min(jump.current.index, data.length - 1);
    const layout = reach(index) && list.current.getLayout(index);
    if (!layout) return;
    // One point past the edge, which rounding to pixels cannot undo.
    const offset = index && layout.y - coverOver(index) + 1;
    const visible = list.current.computeVisibleIndices();
    const isInView = index >= visible.startIndex && index <= visible.endIndex;
    if (!isInView || offset !== jump.current.offset) scrollAtOnce(list.current, offset);
    jump.current = isInView ? null : { index, offset };
  }

  /**
   * FlashList takes jumps in a row for a fling, and draws where that would end. Its own way of going
   * to an entry stops that, and draws nothing on the way once the list is already there.
   */
  function settleJump(arrivedAt: number): void {
    const { index, offset } = jump.current ?? {};
    if (index && offset && Math.abs(arrivedAt - offset) < 1)
      void list.current!.scrollToIndex({ index, viewOffset: 1 - coverOver(index) });
  }

  useImperativeHandle(ref, () => ({
    jumpTo(index) {
      jump.current = { index };
      pursueJump();
    },
  }));

  const shownSubject = useRef(subject);
  useLayoutEffect(() => {
    if (subject === shownSubject.current) return;
    shownSubject.current = subject;
    jump.current = null;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  const renderEntry = useCallback<NonNullable<typeof renderItem>>(
    (info) =>
      info.target === 'StickyHeader' ? (
        <OnceScrolled isScrolled={isScrolled}>{renderItem?.(info)}</OnceScrolled>
      ) : (
        (renderItem?.(info) ?? null)
      ),
    [renderItem, isScrolled],
  );
  const footer = useMemo(() => <Blank height={blankHeight} />, [blankHeight]);

  return (
    <FlashList
      ref={list}
      data={given}
      renderItem={renderEntry}
      stickyHeaderIndices={sticky}
      stickyHeaderConfig={STICKING}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NOT_FOLLOWING_ROWS}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={footer}
      ListFooterComponentStyle={NO_ANCHOR}
      onCommitLayoutEffect={() => {
        if (!given.length || !list.current) return;
        blankHeight.set(Math.round((data.length - given.length) * meanHeight()));
        const offset = list.current.getAbsoluteLastScrollOffset();
        if (jump.current) pursueJump();
        else if (offset > 0) reportTop(offset);
      }}
      onScrollBeginDrag={() => void (jump.current = null)}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        isScrolled.set(contentOffset.y > 0);
        if (!given.length || !list.current) return;
        if (contentOffset.y > 0) reach(contentOffset.y / meanHeight());
        settleJump(contentOffset.y);
        reportTop(contentOffset.y);
      }}
      {...rest}
    />
  );
}
