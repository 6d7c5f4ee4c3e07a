// FlashList lays out every entry it is given, and takes the first ones to be 200 high. So it gets
// only those down to where the list has been, and a blank of the right height stands for the rest.
// It gets them as numbered slots, which new contents leave as they are, so it need not render then.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  View,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ViewStyle,
} from 'react-native';

import { TOUCH } from '@/constants/theme';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useObservable } from '@/hooks/useObservable';
import { useSameWhileEqual } from '@/hooks/useSameWhileEqual';
import { firstPast } from '@/utils/lists';
import { observable, type Observable } from '@/utils/observable';

/** More than the tallest screen shows of the lowest rows. */
const SCREENFUL = 50;
/** A screen starts to slide in with these, and has the rest before it is half way. */
const OPENING_ENTRIES = 4;
const LOOK_AHEAD = 150;
/** Rows are drawn ahead only once the list is scrolled, since each delays a sort or a keystroke. */
const DRAW_DISTANCE = { atRest: 0, scrolled: 250 };
const SPARE_CELLS = 4;
/** The first screenful is drawn at once, not two rows at a time. */
const FIRST_DRAWING = { initialDrawBatchSize: SCREENFUL };
const NOT_FOLLOWING_ROWS = { disabled: true };
/** A browser would keep the blank in view as entries take its place, and so run to the end. */
const NO_ANCHOR = Platform.select({ web: { overflowAnchor: 'none' } as ViewStyle });
const STICKING = { useNativeDriver: Platform.OS !== 'web' };
const NO_HEADINGS: number[] = [];

export interface LongListRef {
  jumpTo(index: number): void;
  /** Lays every entry out now, so that a jump need not. */
  prepareJump(): void;
}

interface Contents<T> {
  /** An array, or something that makes an entry when it is asked for. */
  data: { length: number; at(index: number): T | undefined };
  renderItem(entry: { item: T; isStuck: boolean }): ReactNode;
}

type Scrolling = Pick<
  FlashListProps<number>,
  'testID' | 'contentContainerStyle' | 'keyboardDismissMode' | 'onTouchMove'
>;

interface LongListProps<T> extends Contents<T>, Scrolling {
  /** Ascending. These entries are headings, and stay in view over those that follow. */
  stickyHeaderIndices?: number[];
  /** When it changes, the list goes back to its top. */
  subject?: string;
  /** Something covers the entries from this one on, so they are drawn after what can be seen. */
  coveredFrom?: number;
  /** Asked once, when the list appears. */
  getStartIndex?(): number;
  onTopChange?(entry: T): void;
  ref?: Ref<LongListRef>;
}

/** Twice its entry's index, and one more for a heading. */
type Slot = number;

interface SlottedContents extends Contents<unknown> {
  slots: Slot[];
}

const ContentsContext = createContext<SlottedContents | null>(null);
/** The same, a moment later. */
const LateContentsContext = createContext<SlottedContents | null>(null);
const CoveredFrom = createContext(Infinity);
const IsScrolled = createContext(observable(false));

function slotsOf(count: number, headings: number[]): Slot[] {
  const slots = new Array<Slot>(count);
  for (let index = 0; index < count; index++) slots[index] = 2 * index;
  for (const index of headings) slots[index]!++;
  return slots;
}

const typeOfSlot = (slot: Slot) => (slot % 2 ? 'heading' : 'entry');

function ContentsProvider({
  contents,
  coveredFrom,
  children,
}: {
  contents: SlottedContents;
  coveredFrom: number;
  children: ReactNode;
}): ReactNode {
  const late = useAfterFrame(contents);
  return (
    <CoveredFrom value={coveredFrom}>
      <ContentsContext value={contents}>
        <LateContentsContext value={late}>{children}</LateContentsContext>
      </ContentsContext>
    </CoveredFrom>
  );
}

function Entry({ slot, isStuck }: { slot: Slot; isStuck: boolean }): ReactNode {
  const index = slot >> 1;
  const late = index >= useContext(CoveredFrom) ? use(LateContentsContext) : null;
  // A heading in a row's slot would spoil the heights that FlashList expects, and so its jumps.
  const { data, renderItem } = late?.slots[index] === slot ? late : use(ContentsContext)!;
  const item = data.at(index);
  return item !== undefined && renderItem({ item, isStuck });
}

/** At the top, a sticky heading would lie on its own original and be read out twice. */
function StuckEntry({ slot }: { slot: Slot }): ReactNode {
  return useObservable(useContext(IsScrolled)) && <Entry slot={slot} isStuck />;
}

const renderSlot: FlashListProps<Slot>['renderItem'] = ({ item, target }) =>
  target === 'StickyHeader' ? <StuckEntry slot={item} /> : <Entry slot={item} isStuck={false} />;

function Blank({
  given,
  meanHeight,
}: {
  given: number;
  meanHeight: Observable<number>;
}): ReactNode {
  const { length } = useContext(ContentsContext)!.data;
  return <View style={{ height: Math.round((length - given) * useObservable(meanHeight)) }} />;
}

function scrollAtOnce(list: FlashListRef<Slot>, offset: number): void {
  list.scrollToOffset({ offset, animated: false });
  if (Platform.OS !== 'web') return;
  // A browser reports it only with the next frame, which would be painted without rows.
  const scroller = list.getScrollableNode() as HTMLElement;
  queueMicrotask(() => scroller.dispatchEvent(new Event('scroll')));
}

export function LongList<T>({
  data,
  renderItem,
  stickyHeaderIndices = NO_HEADINGS,
  subject,
  coveredFrom = Infinity,
  getStartIndex,
  onTopChange,
  testID,
  contentContainerStyle,
  keyboardDismissMode,
  onTouchMove,
  ref,
}: LongListProps<T>): ReactNode {
  const list = useRef<FlashListRef<Slot>>(null);
  const [meanHeight] = useState(() => observable(0));
  const [isScrolled] = useState(() => observable(false));
  /** A jump that has not arrived. Its entry moves as the ones above it are measured. */
  const jump = useRef<{ index: number; offset?: number }>(null);
  const offsetJumpedTo = useRef(0);

  const [reached, setReached] = useState({ subject, count: 0, isBrowsed: false });
  const hasReached = reached.count > 0 || reached.isBrowsed;
  if (hasReached && reached.subject !== subject)
    setReached({ subject, count: 0, isBrowsed: false });
  // No more than the screen can hold, so that a change of headings further down changes no slot.
  const mostOnScreen = Math.ceil(useWindowDimensions().height / TOUCH);
  // Entries that would be added out of sight wait for the frame with those that show.
  const drawn = useAfterFrame<number | null>(Math.min(data.length, mostOnScreen), null);
  const firstReach = Math.min(
    mostOnScreen,
    drawn === null ? OPENING_ENTRIES : Math.max(drawn, coveredFrom),
  );
  const given = Math.min(Math.max(reached.count, firstReach), data.length);
  const headingCount = firstPast(
    0,
    stickyHeaderIndices.length,
    (at) => stickyHeaderIndices[at]! >= given,
  );
  const headings = useSameWhileEqual(stickyHeaderIndices.slice(0, headingCount));
  const slots = useMemo(() => slotsOf(given, headings), [given, headings]);

  /** False where the entries after `index` have yet to be given. */
  function reach(index: number): boolean {
    if (Math.min(index + SCREENFUL, data.length) <= given) return true;
    setReached({ ...reached, subject, count: Math.ceil(index) + LOOK_AHEAD });
    return false;
  }

  /** The height of the sticky heading that lies over this entry when it is at the top. */
  function coverOver(index: number): number {
    const heading = headings[firstPast(0, headings.length, (at) => headings[at]! > index) - 1];
    if (heading === undefined || heading === index) return 0;
    return list.current!.getLayout(heading)?.height ?? 0;
  }

  /** Reports the first entry of which at least half is in view. */
  function reportTop(offset: number): void {
    const first = list.current!.getFirstVisibleIndex();
    const index = [first, first + 1, first + 2].find((near) => {
      const layout = list.current!.getLayout(near);
      return layout && layout.y + layout.height / 2 > offset + coverOver(near);
    });
    const top = index === undefined ? undefined : data.at(index);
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
    offsetJumpedTo.current = offset;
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

  function afterLayout(): void {
    if (!given || !list.current) return;
    meanHeight.set(list.current.getChildContainerDimensions().height / given);
    const offset = list.current.getAbsoluteLastScrollOffset();
    if (jump.current) pursueJump();
    else if (offset > 0) reportTop(offset);
  }

  function afterScroll(offset: number): void {
    isScrolled.set(offset > 0);
    if (!given || !list.current) return;
    if (offset > 0 && meanHeight.get()) reach(offset / meanHeight.get());
    const isByHand = offset > 0 && Math.abs(offset - offsetJumpedTo.current) > 1;
    if (isByHand && !reached.isBrowsed)
      setReached((before) => ({ ...before, subject, isBrowsed: true }));
    settleJump(offset);
    reportTop(offset);
  }

  const latest = useRef({ afterLayout, afterScroll });
  useLayoutEffect(() => void (latest.current = { afterLayout, afterScroll }));
  const [events] = useState(() => ({
    onCommitLayoutEffect: () => latest.current.afterLayout(),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      latest.current.afterScroll(nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => void (jump.current = null),
  }));

  useImperativeHandle(ref, () => ({
    jumpTo(index) {
      jump.current = { index };
      pursueJump();
    },
    prepareJump: () => void reach(data.length),
  }));

  const shown = useRef<{ subject?: string }>(null);
  useLayoutEffect(() => {
    if (shown.current && shown.current.subject === subject) return;
    const index = shown.current ? 0 : getStartIndex?.();
    shown.current = { subject };
    jump.current = index ? { index } : null;
    offsetJumpedTo.current = 0;
    if (isScrolled.get() && list.current) scrollAtOnce(list.current, 0);
  });

  const footer = useMemo(
    () => <Blank given={given} meanHeight={meanHeight} />,
    [given, meanHeight],
  );
  const contents = useMemo(() => ({ data, renderItem, slots }), [data, renderItem, slots]);

  return (
    <ContentsProvider contents={contents as SlottedContents} coveredFrom={coveredFrom}>
      <IsScrolled value={isScrolled}>
        <FlashList
          ref={list}
          testID={testID}
          data={slots}
          renderItem={renderSlot}
          getItemType={typeOfSlot}
          stickyHeaderIndices={headings}
          stickyHeaderConfig={STICKING}
          drawDistance={reached.isBrowsed ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atRest}
          maxItemsInRecyclePool={SPARE_CELLS}
          overrideProps={FIRST_DRAWING}
          maintainVisibleContentPosition={NOT_FOLLOWING_ROWS}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={keyboardDismissMode}
          contentContainerStyle={contentContainerStyle}
          ListFooterComponent={footer}
          ListFooterComponentStyle={NO_ANCHOR}
          onTouchMove={onTouchMove}
          {...events}
        />
      </IsScrolled>
    </ContentsProvider>
  );
}
