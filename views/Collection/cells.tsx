import { memo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { briefValue, firstMediaId, titleOf } from '@/catalog/items';
import { sortLevels, sortedValue } from '@/catalog/sorting';
import type { Template } from '@/catalog/types';
import { Picture } from '@/components/media/Picture';
import { READABLE, useAppNavigation } from '@/components/Screen';
import { Column, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useRow, type ItemRow, type Listing } from '@/hooks/useListing';

export interface CellProps {
  template: Template;
  listing: Listing;
  index: number;
}

const THUMBNAIL = 60;
/** A row shows one line of each value, so more than this is never seen. */
const VISIBLE_CHARACTERS = 200;

export function oneLine(text: string): string {
  return text.slice(0, VISIBLE_CHARACTERS).replace(/\s+/g, ' ');
}

function describe(row: ItemRow | undefined, { query: { template } }: Listing) {
  if (!row) return { title: ' ', details: '', sorted: '', thumbnail: null };
  const { collection, fields } = template;
  const [level] = sortLevels(template);
  const isShownElsewhere = (id: string) => id === collection.titleFieldId || id === level.id;
  const details = fields
    .filter(({ id, showInList }) => showInList && !isShownElsewhere(id))
    .map((field) => briefValue(field, row.values, deviceLocale()));
  const pictureId =
    firstMediaId('photo', row.values, fields) ??
    firstMediaId('video', row.values, fields) ??
    firstMediaId('sketch', row.values, fields);
  return {
    title: oneLine(titleOf(row.values, template)),
    details: oneLine(details.filter(Boolean).join(' · ')),
    sorted:
      level.id === collection.titleFieldId ? '' : oneLine(sortedValue(level, row, deviceLocale())),
    thumbnail: pictureId ? row.thumbnails[pictureId] : null,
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

const LIST_ROW: ViewStyle = {
  ...READABLE,
  minHeight: 76,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.inset,
  paddingHorizontal: SPACE.inset,
  paddingVertical: SPACE.tight,
};

// These cells draw from the listing's own template, so a new sort draws them once, not twice.
const showsSameRow = (one: CellProps, other: CellProps) =>
  one.listing === other.listing && one.index === other.index;

export const ListCell = memo(function ListCell({ listing, index }: CellProps): ReactNode {
  const row = useRow(listing, index);
  const { title, details, sorted, thumbnail } = describe(row, listing);
  return (
    <ItemTouchable row={row} style={LIST_ROW}>
      <Picture
        file={thumbnail}
        style={{ width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.thumbnail }}
      />
      <Column flex={1}>
        <Text bold testID={row && 'item-title'} numberOfLines={2}>
          {title}
        </Text>
        {details !== '' && (
          <Text small quiet numberOfLines={1}>
            {details}
          </Text>
        )}
      </Column>
      {sorted !== '' && (
        <Text small quiet maxWidth="30%" textAlign="right" numberOfLines={2}>
          {sorted}
        </Text>
      )}
    </ItemTouchable>
  );
}, showsSameRow);

export const GridCell = memo(function GridCell({ listing, index }: CellProps): ReactNode {
  const row = useRow(listing, index);
  const { title, details, sorted, thumbnail } = describe(row, listing);
  return (
    <ItemTouchable
      row={row}
      style={{ padding: 3, paddingBottom: SPACE.tight, borderRadius: RADIUS.tile }}
    >
      <Picture
        file={thumbnail}
        style={{
          width: '100%',
          aspectRatio: 1,
          borderRadius: RADIUS.tile,
          marginBottom: SPACE.hair,
        }}
      />
      <Text small bold testID={row && 'item-title'} numberOfLines={1}>
        {title}
      </Text>
      <Text small quiet numberOfLines={1}>
        {sorted || details || '\u00a0'}
      </Text>
    </ItemTouchable>
  );
}, showsSameRow);
