// The small signs on a row or a tile.
import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import type { RowText } from '@/catalog/item/rowText';
import type { TintName } from '@/constants/tints';

import { useTint } from '../themed';
import { sheetStyle } from '../themed/layout';
import { useRowTextStyles } from './textStyles';

export interface Badge {
  label: string;
  tint: TintName | null;
}

export const OWNED: Badge = { label: 'Owned', tint: 'green' };
export const LENT: Badge = { label: 'Lent', tint: 'purple' };

export function Pill({ label, tint, style }: Badge & { style?: TextStyle }): ReactNode {
  const { fill } = useTint(tint ?? 'green');
  const { pill } = useRowTextStyles();
  return (
    <Text numberOfLines={1} style={[pill, tint && sheetStyle('backgroundColor', fill), style]}>
      {label}
    </Text>
  );
}

const glyph = (name: IconName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

/** One text for both signs, where two icons would be two views in every row. */
export function AttachmentSigns({
  hasNote,
  hasRecording,
}: Pick<RowText, 'hasNote' | 'hasRecording'>): ReactNode {
  const { signs } = useRowTextStyles();
  const held = [hasNote && 'a note', hasRecording && 'a recording'].filter(Boolean);
  return (
    <Text role="img" aria-label={`Has ${held.join(' and ')}`} style={signs}>
      {(hasNote ? glyph('document-text') : '') + (hasRecording ? glyph('mic') : '')}
    </Text>
  );
}
