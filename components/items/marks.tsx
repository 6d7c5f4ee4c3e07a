// The small signs on a row or a tile.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import type { RowText } from '@/catalog/item/rowText';
import { FONT_SIZE, RADIUS, SPACE } from '@/constants/theme';
import type { TintName } from '@/constants/tints';

import { usePalette, useTint } from '../themed';
import { CellText, colored } from './CellText';

const styles = StyleSheet.create({
  pill: {
    flexShrink: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACE.tight,
    paddingVertical: 1,
  },
  signs: { fontFamily: Ionicons.getFontFamily(), fontSize: FONT_SIZE.small, letterSpacing: 3 },
});

export interface Badge {
  label: string;
  tint: TintName | null;
}

export const OWNED: Badge = { label: 'Owned', tint: 'green' };
export const LENT: Badge = { label: 'Lent', tint: 'purple' };

export const Pill = memo(function Pill({
  label,
  tint,
  style,
}: Badge & { style?: TextStyle }): ReactNode {
  const { fill } = useTint(tint ?? 'green');
  const { neutral } = usePalette();
  return (
    <CellText
      small
      numberOfLines={1}
      style={[styles.pill, colored(tint ? fill : neutral).fill, style]}
    >
      {label}
    </CellText>
  );
});

const glyph = (name: IconName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

/** One text for both signs, where two icons would be two views in every row. */
export const AttachmentSigns = memo(function AttachmentSigns({
  hasNote,
  hasRecording,
}: Pick<RowText, 'hasNote' | 'hasRecording'>): ReactNode {
  const { quiet } = usePalette();
  const held = [hasNote && 'a note', hasRecording && 'a recording'].filter(Boolean);
  return (
    <Text
      role="img"
      aria-label={`Has ${held.join(' and ')}`}
      style={[styles.signs, colored(quiet).text]}
    >
      {(hasNote ? glyph('document-text') : '') + (hasRecording ? glyph('mic') : '')}
    </Text>
  );
});
