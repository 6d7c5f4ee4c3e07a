import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { briefValue, filesWithId, leadingMediaId, titleOf } from '@/catalog/items';
import { sortLevels, sortedValue } from '@/catalog/sorting';
import { Picture } from '@/components/media/Picture';
import { READABLE, useAppNavigation } from '@/components/Screen';
import { Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useRow, type ItemRow, type Listing } from '@/hooks/useListing';

import { CellText } from './CellText';

export interface CellProps {
  listing: Listing;
  index: number;
}

export const TILE_GUTTER = 3;
const THUMBNAIL = 60;
/** A row shows one line of each value, so more than this is never seen. */
const VISIBLE_CHARACTERS = 200;

export function oneLine(text: string): string {
  return text.slice(0, VISIBLE_CHARACTERS).replace(/\s+/g, ' ');
}

function describe(row: ItemRow | undefined, { query: { template, order } }: Listing) {
  if (!row) return { title: ' ', details: '', sorted: '', thumbnail: null };
  const { fields } = template;
  const titleId = fields.find(({ role }) => role === 'title')?.id;
  const [level] = sortLevels(fields, order.sort);
  const isShownElsewhere = (id: string) => id === titleId || id === level.id;
  const details = fields
    .filter(({ id, showInList }) => showInList && !isShownElsewhere(id))
    .map((field) => briefValue(field, row.values, deviceLocale()));
  const pictureId = leadingMediaId(row.values, fields);
  return {
    title: oneLine(titleOf(row.values, template)),
    details: oneLine(details.filter(Boolean).join(' · ')),
    sorted: level.id === titleId ? '' : oneLine(sortedValue(level, row, deviceLocale())),
    thumbnail: filesWithId(pictureId, row.files).thumbUri,
  };
}

/** Keeps its size while its row loads, so that nothing jumps. */
export function ItemTouchable({
  row,
  style,
  children,
}: {
  row: ItemRow | undefined;
  style: ViewStyle;
  children: ReactNode;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID={row && 'item-row'}
      aria-label={row ? undefined : 'Loading'}
      style={style}
      onPress={() =>
        row && navigation.navigate('ItemDetail', { collectionId: row.collectionId, itemId: row.id })
      }
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...READABLE,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
    paddingHorizontal: SPACE.inset,
    paddingVertical: SPACE.tight,
  },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.thumbnail },
  words: { flex: 1 },
  sorted: { maxWidth: '30%', textAlign: 'right' },
  tile: { padding: TILE_GUTTER, paddingBottom: SPACE.tight, borderRadius: RADIUS.tile },
  square: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.tile, marginBottom: SPACE.hair },
});

export const ListCell = memo(function ListCell({ listing, index }: CellProps): ReactNode {
  const row = useRow(listing, index);
  const { title, details, sorted, thumbnail } = describe(row, listing);
  return (
    <ItemTouchable row={row} style={styles.row}>
      <Picture file={thumbnail} style={styles.thumbnail} />
      <View style={styles.words}>
        <CellText bold testID={row && 'item-title'} numberOfLines={2}>
          {title}
        </CellText>
        {details !== '' && (
          <CellText small quiet numberOfLines={1}>
            {details}
          </CellText>
        )}
      </View>
      {sorted !== '' && (
        <CellText small quiet style={styles.sorted} numberOfLines={2}>
          {sorted}
        </CellText>
      )}
    </ItemTouchable>
  );
});

export const GridCell = memo(function GridCell({ listing, index }: CellProps): ReactNode {
  const row = useRow(listing, index);
  const { title, details, sorted, thumbnail } = describe(row, listing);
  return (
    <ItemTouchable row={row} style={styles.tile}>
      <Picture file={thumbnail} style={styles.square} />
      <CellText small bold testID={row && 'item-title'} numberOfLines={1}>
        {title}
      </CellText>
      <CellText small quiet numberOfLines={1}>
        {sorted || details || '\u00a0'}
      </CellText>
    </ItemTouchable>
  );
});
