import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { faceOf } from '@/catalog/item/face';
import type { FieldDef, Values } from '@/catalog/types';
import { FONT, RADIUS } from '@/constants/theme';
import type { TintName } from '@/constants/tints';
import { Thumbnail } from '@/device/pictures/Thumbnail';
import { deviceLocale } from '@/device/system/locale';
import { useMediaFile } from '@/hooks/useMediaUri';

import { Icon, usePalette, useTint } from '../themed';
import { sheetStyle } from '../themed/layout';

export interface FacePicture {
  /** A name in the media folder. */
  file?: string | null;
  /** The address of a picture that is not in the media folder. */
  uri?: string;
}

interface FaceProps extends FacePicture {
  /** Left out while a row is loading, which gives a blank of the same size. */
  lettering: string | undefined;
  tint: TintName | null;
  /** Roughly the shorter side. */
  size: number;
  /** Where it is known, lettering needs no view around it. */
  height?: number;
  /** The lettering says what nothing beside it does, so a screen reader reads it. */
  isSpoken?: boolean;
  style: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  letters: { fontFamily: FONT.bold, textAlign: 'center' },
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
  },
});

/** A picture, or else lettering on a tint. */
export function Face({
  file,
  uri,
  lettering,
  tint,
  size,
  height,
  isSpoken,
  style,
}: FaceProps): ReactNode {
  const palette = usePalette();
  const { fill } = useTint(tint ?? 'blue');
  const stored = useMediaFile(file);
  const [unreadable, setUnreadable] = useState<string>();
  const source = uri ?? file;
  const address = uri ?? stored.uri;
  const isLettered =
    lettering !== undefined && (!source || stored.isMissing || unreadable === source);
  const ground = !isLettered ? palette.input : tint ? fill : palette.neutral;

  const frame = [styles.frame, sheetStyle('backgroundColor', ground), style];

  function letters(text: string, own?: StyleProp<TextStyle>): ReactNode {
    const fontSize = Math.round(size * Math.min(0.3, 1.15 / text.length));
    return (
      <Text
        aria-hidden={!isSpoken}
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.letters,
          sheetStyle('fontSize', fontSize),
          sheetStyle('color', palette.text),
          own,
        ]}
      >
        {text}
      </Text>
    );
  }

  if (isLettered && lettering && height)
    return letters(lettering, [frame, sheetStyle('lineHeight', height)]);
  return (
    <View aria-hidden={!isSpoken} style={frame}>
      {isLettered &&
        (lettering ? letters(lettering) : <Icon name="cube" size={size * 0.4} color="quiet" />)}
      {!isLettered && address && <Thumbnail uri={address} onError={() => setUnreadable(source!)} />}
    </View>
  );
}

interface ItemFaceProps extends FacePicture {
  values: Values | undefined;
  fields: FieldDef[];
  /** The side of the square. Where `style` sets the size, roughly its shorter side. */
  size: number;
  style?: ViewStyle;
}

/** An item's picture, or else its box number or initials on its series' tint. */
export function ItemFace({ values, fields, size, style, ...picture }: ItemFaceProps): ReactNode {
  const face = values && faceOf(values, fields, deviceLocale());
  const square = style?.width === undefined && { width: size, height: size };
  return (
    <Face
      {...picture}
      lettering={face?.text}
      tint={face?.tint ?? null}
      size={size}
      style={[square, style]}
    />
  );
}
