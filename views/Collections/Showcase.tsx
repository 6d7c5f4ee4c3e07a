// A few of a collection's figures, which fill the first screen while there are few collections.
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UPRIGHT } from '@/components/items/RowContent';
import { Face } from '@/components/media/ItemFace';
import { Column, Icon, Text } from '@/components/themed';
import { RADIUS, READING_WIDTH, SPACE } from '@/constants/theme';
import type { FigureFace } from '@/services/totals/collectionGlances';

export interface ShowcaseSize {
  across: number;
  mostLines: number;
  tileWidth: number;
}

const MOST_WITH_SHOWCASES = 3;
/** The list's margins and the card's, on both sides. */
const MARGINS = 4 * SPACE.inset;

export function showcaseFor(
  collectionCount: number,
  screenWidth: number,
): ShowcaseSize | undefined {
  if (collectionCount > MOST_WITH_SHOWCASES) return undefined;
  const isAlone = collectionCount === 1;
  const room = Math.min(screenWidth, READING_WIDTH) - MARGINS;
  const across = Math.round(room / (isAlone ? 105 : 75));
  return { across, mostLines: isAlone ? 3 : 1, tileWidth: room / across };
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.tight },
  line: { flexDirection: 'row', gap: SPACE.tight },
  tile: { flex: 1, aspectRatio: UPRIGHT, borderRadius: RADIUS.tile },
});

interface ShowcaseProps extends ShowcaseSize {
  itemCount: number;
  faces: FigureFace[] | undefined;
}

/** Its size follows from the count alone, so nothing moves when the pictures arrive. */
export function Showcase({
  across,
  mostLines,
  tileWidth,
  itemCount,
  faces = [],
}: ShowcaseProps): ReactNode {
  if (!itemCount) {
    return (
      <Column
        centered
        gap={SPACE.tight}
        padding={SPACE.inset}
        minHeight={tileWidth / UPRIGHT}
        borderRadius={RADIUS.tile}
        backgroundColor="input"
      >
        <Icon name="cube" size={30} color="quiet" />
        <Text small quiet centered>
          Open it to add the first figure
        </Text>
      </Column>
    );
  }
  const tileAt = (at: number) =>
    at < itemCount ? (
      <Face
        key={at}
        file={faces[at]?.thumb}
        lettering={faces[at]?.text}
        tint={faces[at]?.tint ?? null}
        size={tileWidth}
        style={styles.tile}
      />
    ) : (
      <View key={at} style={styles.tile} />
    );
  return (
    <View style={styles.lines}>
      {range(Math.min(mostLines, Math.ceil(itemCount / across))).map((line) => (
        <View key={line} style={styles.line}>
          {range(line * across, (line + 1) * across).map(tileAt)}
        </View>
      ))}
    </View>
  );
}
