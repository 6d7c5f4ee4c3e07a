import { useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { groupFacts } from '@/catalog/order/groupFacts';
import type { Group } from '@/catalog/order/groups';
import { TICK_SIZE, Tick } from '@/components/items/Tick';
import { Text, Touchable, usePalette } from '@/components/themed';
import { READABLE, sheetStyle } from '@/components/themed/layout';
import { SPACE, TOUCH } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useObservable } from '@/hooks/useObservable';
import { selectRows, useAreSelected } from '@/hooks/useSelection';
import type { Listing } from '@/services/finding/browsing';
import { observable, type Observable } from '@/utils/observable';
import { oneLine, thousands } from '@/utils/words';

import { TILE_GUTTER } from './cells';
import { IsSelecting } from './ItemTouchable';
import { ANYWHERE_ACROSS } from './tableLayout';

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH, flexDirection: 'row', paddingHorizontal: SPACE.inset },
  readable: READABLE,
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', alignContent: 'center' },
  // A sum that finds no room beside a long name goes under it, still within the bar's height.
  wrapping: { flexWrap: 'wrap' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', justifyContent: 'center' },
  besideTick: { marginLeft: TICK_SIZE + SPACE.tight },
  label: { flexShrink: 1, maxWidth: '100%' },
  labelBeforeSum: { maxWidth: '80%' },
  whole: { flexShrink: 0, maxWidth: '100%' },
  rule: { flex: 1, height: 1, marginHorizontal: SPACE.tight },
  tick: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  tiles: { flexDirection: 'row', paddingHorizontal: SPACE.inset - TILE_GUTTER },
  overTiles: { paddingHorizontal: TILE_GUTTER },
});

interface HeadingWordsProps {
  label: string;
  /** A number, or words such as "12 of 20 owned". */
  count: number | string;
  sum?: string;
  /** The count stands under the name, for a heading as narrow as a tile. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HeadingWords({
  label,
  count,
  sum,
  isStacked,
  style,
}: HeadingWordsProps): ReactNode {
  const { line } = usePalette();
  const tally = typeof count === 'number' ? thousands(count) : count;
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      testID="group-header"
      style={[styles.words, Boolean(sum) && styles.wrapping, isStacked && styles.stacked, style]}
    >
      <Text bold numberOfLines={1} style={sum ? styles.labelBeforeSum : styles.label}>
        {oneLine(label)}
      </Text>
      <Text quiet small={isStacked} numberOfLines={1} style={styles.whole}>
        {isStacked ? tally : `\u00a0· ${tally}`}
      </Text>
      {!isStacked && <View style={[styles.rule, sheetStyle('backgroundColor', line)]} />}
      {sum ? (
        <Text small quiet numberOfLines={1}>
          {` ${sum}`}
        </Text>
      ) : null}
    </View>
  );
}

export type Headed = Pick<Group, 'label' | 'start' | 'count'>;

interface HeadingProps {
  listing: Listing;
  group: Headed;
}

function GroupTick({ listing, group, inset }: HeadingProps & { inset: number }): ReactNode {
  const { start, count, label } = group;
  const seqs = useMemo(() => listing.seqs.subarray(start, start + count), [listing, start, count]);
  const isOn = useAreSelected(seqs);
  return (
    <Touchable
      role="checkbox"
      aria-label={`Select group ${label}`}
      aria-checked={isOn}
      fades
      style={styles.tick}
      paddingLeft={inset}
      pressRetentionOffset={ANYWHERE_ACROSS}
      onPress={() => selectRows(listing.query.template.collection.id, seqs, !isOn)}
    >
      <Tick isOn={isOn} />
    </Touchable>
  );
}

/** While selecting, the whole heading ticks its group. */
function Heading({
  listing,
  group,
  hasSum,
  inset,
  style,
}: HeadingProps & { hasSum?: boolean; inset: number; style: StyleProp<ViewStyle> }): ReactNode {
  const isSelecting = useContext(IsSelecting);
  const { count, sum } = groupFacts(
    hasSum ? listing : { ...listing, worth: null },
    group,
    deviceLocale(),
  );
  return (
    <View style={[styles.bar, style]}>
      <HeadingWords
        label={group.label}
        count={count}
        sum={sum}
        isStacked={!hasSum && listing.owned !== null}
        style={isSelecting && styles.besideTick}
      />
      {isSelecting && <GroupTick listing={listing} group={group} inset={inset} />}
    </View>
  );
}

/** `isNarrow` makes it as wide as the list's rows, on a tablet. */
export function GroupHeading({
  listing,
  group,
  isNarrow,
}: HeadingProps & { isNarrow: boolean }): ReactNode {
  const { canvas } = usePalette();
  const style = useMemo(
    () => [isNarrow && styles.readable, sheetStyle('backgroundColor', canvas)],
    [isNarrow, canvas],
  );
  return <Heading listing={listing} group={group} hasSum inset={SPACE.inset} style={style} />;
}

interface GridHeadingsProps {
  listing: Listing;
  groups: Headed[];
  /** The position of the first tile in the line below. */
  start: number;
  abreast: number;
  tileWidth: number;
  /** The first position in view, for headings that stay in view while their tiles pass. */
  top?: Observable<number>;
}

const AT_THE_TOP = observable(0);

/** Each stands over its first tile. A grid is what gets shown to a friend, so it has no sums. */
export function GridHeadings({
  listing,
  groups,
  start,
  abreast,
  tileWidth,
  top = AT_THE_TOP,
}: GridHeadingsProps): ReactNode {
  const { canvas } = usePalette();
  // Only the last group goes on below the first line.
  const isPastFirstLine = useObservable(top, (position) => position >= start + abreast);
  const shown = isPastFirstLine ? groups.slice(-1) : groups;
  const columns = isPastFirstLine ? [0] : groups.map((group) => group.start - start);
  return (
    <View style={[styles.tiles, sheetStyle('backgroundColor', canvas)]}>
      {shown.map((group, at) => (
        <Heading
          key={at}
          listing={listing}
          group={group}
          inset={TILE_GUTTER}
          style={[
            styles.overTiles,
            {
              marginLeft: at ? 0 : columns[0]! * tileWidth,
              width: ((columns[at + 1] ?? abreast) - columns[at]!) * tileWidth,
            },
          ]}
        />
      ))}
    </View>
  );
}
