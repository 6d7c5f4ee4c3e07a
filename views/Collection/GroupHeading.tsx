import { memo, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@/catalog/order/groups';
import { showTotal, totalOf } from '@/catalog/totals/totals';
import { Touchable, usePalette } from '@/components/themed';
import { READABLE } from '@/components/themed/layout';
import { SPACE, TOUCH } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { selectRows, useAreSelected } from '@/hooks/useSelection';
import type { Listing } from '@/services/finding/browsing';
import { oneLine, thousands } from '@/utils/words';

import { CellText, colored } from '@/components/items/CellText';
import { ANYWHERE_ACROSS } from './tableLayout';
import { IsSelecting } from './ItemTouchable';
import { TICK_SIZE, Tick } from '@/components/items/Tick';

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
    paddingHorizontal: SPACE.inset,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  tickRoom: { width: TICK_SIZE },
  label: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  rule: { flex: 1, minWidth: 1, height: 1, marginHorizontal: SPACE.gap },
});

interface HeadingProps {
  label: string;
  count: number;
  sum?: string;
}

export function HeadingWords({ label, count, sum }: HeadingProps): ReactNode {
  const { line } = usePalette();
  return (
    <View accessible role="heading" aria-level={2} testID="group-header" style={styles.words}>
      <CellText bold numberOfLines={1} style={styles.label}>
        {oneLine(label)}
      </CellText>
      <CellText quiet style={styles.whole}>{`\u00a0· ${thousands(count)}`}</CellText>
      <View style={[styles.rule, colored(line).fill]} />
      {sum ? <CellText small quiet style={styles.whole}>{` ${sum}`}</CellText> : null}
    </View>
  );
}

function GroupTick({
  collectionId,
  seqs,
  label,
}: {
  collectionId: string;
  seqs: Int32Array;
  label: string;
}): ReactNode {
  const isOn = useAreSelected(seqs);
  return (
    <Touchable
      role="checkbox"
      aria-label={`Select group ${label}`}
      aria-checked={isOn}
      fades
      position="absolute"
      top={0}
      right={0}
      bottom={0}
      left={0}
      justifyContent="center"
      paddingLeft={SPACE.inset}
      pressRetentionOffset={ANYWHERE_ACROSS}
      onPress={() => selectRows(collectionId, seqs, !isOn)}
    >
      <Tick isOn={isOn} />
    </Touchable>
  );
}

/** While selecting, the whole heading ticks its group. */
export const GroupHeading = memo(function GroupHeading({
  listing,
  group: { label, start, count },
  isNarrow,
}: {
  listing: Listing;
  group: Pick<Group, 'label' | 'start' | 'count'>;
  /** As wide as the list's rows, on a tablet. */
  isNarrow?: boolean;
}): ReactNode {
  const { canvas } = usePalette();
  const isSelecting = useContext(IsSelecting);
  const { worth, query } = listing;
  const seqs = useMemo(() => listing.seqs.subarray(start, start + count), [listing, start, count]);
  const total = useMemo(() => worth && totalOf(worth, seqs), [worth, seqs]);
  return (
    <View style={[styles.bar, isNarrow && READABLE, colored(canvas).fill]}>
      {isSelecting && <View style={styles.tickRoom} />}
      <HeadingWords
        label={label}
        count={count}
        sum={total?.holders ? showTotal(total, deviceLocale()) : undefined}
      />
      {isSelecting && (
        <GroupTick collectionId={query.template.collection.id} seqs={seqs} label={label} />
      )}
    </View>
  );
});
