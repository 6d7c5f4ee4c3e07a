// An item as a row of the list and as a tile of the grid.
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { RowText } from '@/catalog/item/rowText';
import { Pill } from '@/components/items/marks';
import {
  ROW_STYLE,
  RowContent,
  ShownItemContext,
  UPRIGHT,
  flagOf,
  isNumberOnFace,
} from '@/components/items/RowContent';
import { Tick } from '@/components/items/Tick';
import { Face } from '@/components/media/ItemFace';
import { Text } from '@/components/themed';
import { READABLE } from '@/components/themed/layout';
import { FONT_SIZE, LINE_HEIGHT, RADIUS, SPACE } from '@/constants/theme';
import { useSameWhileEqual } from '@/hooks/useSameWhileEqual';
import { dotted } from '@/utils/words';

import { ItemTouchable } from './ItemTouchable';
import { useCell, type CellProps } from './useCell';

export const TILE_GUTTER = 3;
/** What a small tile's line holds. A longer sorted value takes a line from the title. */
const TILE_CHARACTERS = 13;
const CORNER = TILE_GUTTER + SPACE.hair;

const styles = StyleSheet.create({
  readable: READABLE,
  // The face comes last, so that a screen reader starts with the title.
  tile: { padding: TILE_GUTTER, borderRadius: RADIUS.tile, flexDirection: 'column-reverse' },
  face: { aspectRatio: UPRIGHT, borderRadius: RADIUS.tile, marginBottom: SPACE.hair },
  tick: { position: 'absolute', top: CORNER, left: CORNER },
  marks: { position: 'absolute', top: CORNER, right: CORNER, alignItems: 'flex-end', gap: 2 },
});
const ROW = [ROW_STYLE, styles.readable];

export function ListCell(cell: CellProps): ReactNode {
  const { item, isTicked, text, file, badge } = useCell(cell);
  // A save reads every row again, and changes few.
  const shown = useSameWhileEqual({ text, file, badge });
  return (
    <ShownItemContext value={shown}>
      <ItemTouchable item={item} isTicked={isTicked} style={ROW}>
        <RowContent isTicked={isTicked} />
      </ItemTouchable>
    </ShownItemContext>
  );
}

/** Room for three lines, so that every line of tiles is as high as the next. */
const captionHeight = (isLarge: boolean) =>
  (2 * FONT_SIZE[isLarge ? 'body' : 'small'] + FONT_SIZE.small) *
    LINE_HEIGHT *
    PixelRatio.getFontScale() +
  SPACE.hair;

/** The last line, and before it one that takes the place of the title's second. */
function captionOf(text: RowText, number: string, isLarge: boolean): [string, string] {
  const { variant, sorted } = text;
  const isCrowded = variant !== '' || (!isLarge && (number + sorted).length > TILE_CHARACTERS);
  if (sorted && isCrowded) return [dotted(number, variant), sorted];
  return [variant, dotted(number, sorted || text.details || text.option)];
}

export function GridCell({
  width,
  isLarge,
  ...cell
}: CellProps & { width: number; isLarge: boolean }): ReactNode {
  const shown = useCell(cell);
  const { item, text, file, isTicked } = shown;
  const isNumbered = isNumberOnFace(shown);
  const [first, last] = text ? captionOf(text, isNumbered ? '' : text.boxNumber, isLarge) : [];
  const flag = flagOf(shown);
  return (
    <ItemTouchable item={item} isTicked={isTicked} fades style={[styles.tile, { width }]}>
      <View style={{ flexGrow: 1, minHeight: captionHeight(isLarge) }}>
        {text && (
          <Text small={!isLarge} bold testID="item-title" numberOfLines={first ? 1 : 2}>
            {text.title}
          </Text>
        )}
        {first ? (
          <Text small numberOfLines={1}>
            {first}
          </Text>
        ) : null}
        {last ? (
          <Text small quiet numberOfLines={1}>
            {last}
          </Text>
        ) : null}
      </View>
      <Face
        file={file}
        lettering={text?.lettering}
        tint={text?.faceTint ?? null}
        size={width}
        isSpoken={isNumbered}
        style={styles.face}
      />
      {flag || text?.copies ? (
        <View style={styles.marks}>
          {flag && <Pill label={flag.label} tint={flag.tint} />}
          {text?.copies ? <Pill label={text.copies} tint={null} /> : null}
        </View>
      ) : null}
      <Tick isOn={isTicked} style={styles.tick} />
    </ItemTouchable>
  );
}
