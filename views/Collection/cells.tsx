// An item as a row of the list and as a tile of the grid.
import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { colorOfOption } from '@/catalog/fields/choices';
import { filesWithId, leadingMediaId } from '@/catalog/item/items';
import { ItemFace } from '@/components/media/ItemFace';
import { usePalette, useTint } from '@/components/themed';
import { FONT_SIZE, LINE_HEIGHT, RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useRow } from '@/hooks/useListing';
import { dotted } from '@/utils/words';

import { CellText, colored } from '@/components/items/CellText';
import { ItemTouchable, useIsTicked, type CellProps } from './ItemTouchable';
import { rowTextOf, type RowText } from './rowText';
import { Tick } from '@/components/items/Tick';

export const TILE_GUTTER = 3;
/** About that of a figure's box. */
const UPRIGHT = 3 / 4;
const THUMBNAIL_WIDTH = 54;
/** What a small tile's line holds. A longer sorted value takes a line from the title. */
const TILE_CHARACTERS = 13;
/** Holds a line's height. */
const BLANK = '\u00a0';
const LOADING: RowText = { title: BLANK, boxNumber: '', details: '', sorted: '' };

const styles = StyleSheet.create({
  row: {
    minHeight: 80,
    gap: SPACE.inset,
    paddingHorizontal: SPACE.inset,
    paddingVertical: SPACE.hair,
  },
  thumbnail: { width: THUMBNAIL_WIDTH, aspectRatio: UPRIGHT },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  title: { flex: 1 },
  shrinking: { flexShrink: 1 },
  whole: { flexShrink: 0, maxWidth: '100%' },
  option: {
    maxWidth: '50%',
    flexShrink: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACE.tight,
    paddingVertical: 1,
  },
  sorted: { maxWidth: '40%', textAlign: 'right' },
  tile: { padding: TILE_GUTTER, borderRadius: RADIUS.tile },
  face: {
    width: '100%',
    aspectRatio: UPRIGHT,
    borderRadius: RADIUS.tile,
    marginBottom: SPACE.hair,
  },
  caption: { flexDirection: 'row', gap: SPACE.hair },
  corner: { position: 'absolute', top: SPACE.gap, left: SPACE.gap },
});

/** Room for a title of two lines, so that every line of tiles is as high as the next. */
const captionHeight = (isLarge: boolean) =>
  (2 * FONT_SIZE[isLarge ? 'body' : 'small'] + FONT_SIZE.small) *
    LINE_HEIGHT *
    PixelRatio.getFontScale() +
  SPACE.hair;

function useCell(cell: CellProps) {
  const { query } = cell.listing;
  const { fields } = query.template;
  const row = useRow(cell.listing, cell.index);
  const file = row && filesWithId(leadingMediaId(row.values, fields), row.files).thumbUri;
  return {
    touch: { cell, item: row, isTicked: useIsTicked(cell) },
    face: { values: row?.values, fields, file },
    titleId: row && 'item-title',
    ...(row ? rowTextOf(row, query, cell.group, deviceLocale()) : LOADING),
  };
}

function Option({ field, option }: NonNullable<RowText['option']>): ReactNode {
  const tint = colorOfOption(option, field);
  const [{ fill }, { neutral }] = [useTint(tint ?? 'green'), usePalette()];
  return (
    <CellText small numberOfLines={1} style={[styles.option, colored(tint ? fill : neutral).fill]}>
      {option}
    </CellText>
  );
}

export const ListCell = memo(function ListCell(cell: CellProps): ReactNode {
  const { touch, face, titleId, title, boxNumber, details, option, sorted } = useCell(cell);
  const facts = dotted(boxNumber, details);
  return (
    <ItemTouchable {...touch} readable row style={styles.row}>
      <Tick isOn={touch.isTicked} />
      <ItemFace {...face} size={THUMBNAIL_WIDTH} style={styles.thumbnail} />
      <View style={styles.words}>
        <View style={styles.line}>
          <CellText bold testID={titleId} numberOfLines={2} style={styles.title}>
            {title}
          </CellText>
          {sorted !== '' && (
            <CellText small style={styles.sorted} numberOfLines={2}>
              {sorted}
            </CellText>
          )}
        </View>
        <View style={styles.line}>
          {facts !== '' && (
            <CellText small quiet numberOfLines={1} style={styles.shrinking}>
              {facts}
            </CellText>
          )}
          {option && <Option {...option} />}
        </View>
      </View>
    </ItemTouchable>
  );
});

export const GridCell = memo(function GridCell({
  width,
  isLarge,
  ...cell
}: CellProps & { width: number; isLarge: boolean }): ReactNode {
  const { touch, face, titleId, title, boxNumber, details, option, sorted } = useCell(cell);
  const isStacked =
    !isLarge && boxNumber !== '' && boxNumber.length + sorted.length > TILE_CHARACTERS;
  return (
    <ItemTouchable {...touch} fades width={width} style={styles.tile}>
      <ItemFace {...face} size={width} style={styles.face} />
      <Tick isOn={touch.isTicked} style={styles.corner} />
      <View style={{ minHeight: captionHeight(isLarge) }}>
        <CellText small={!isLarge} bold testID={titleId} numberOfLines={isStacked ? 1 : 2}>
          {title}
        </CellText>
        <View style={!isStacked && styles.caption}>
          {boxNumber !== '' && (
            <CellText small numberOfLines={1} style={styles.whole}>
              {boxNumber}
            </CellText>
          )}
          <CellText small quiet numberOfLines={1} style={styles.shrinking}>
            {sorted || details || option?.option || BLANK}
          </CellText>
        </View>
      </View>
    </ItemTouchable>
  );
});
