// Plain React Native views: a screenful of rows cannot afford the themed ones.
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { faceOf } from '@/catalog/item/face';
import type { FieldDef, Values } from '@/catalog/types';
import { FONT, RADIUS } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';

import { Icon, usePalette, useTint } from '../themed';
import { Picture, type Fit } from './Picture';

interface FaceProps {
  /** Left out while a row is loading, which gives a blank of the same size. */
  values: Values | undefined;
  fields: FieldDef[];
  /** The side of the square. Where `style` sets the size, roughly its shorter side. */
  size: number;
}

const styles = StyleSheet.create({
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: FONT.bold, opacity: 0.8 },
});

function Lettering({ values, fields, size }: FaceProps & { values: Values }): ReactNode {
  const palette = usePalette();
  const { text, tint } = faceOf(values, fields, deviceLocale());
  const { fill } = useTint(tint ?? 'blue');
  const fontSize = size * Math.min(0.3, 1.15 / text.length);
  return (
    <View style={[styles.face, { backgroundColor: tint ? fill : palette.neutral }]}>
      {text ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { color: palette.text, fontSize }]}
        >
          {text}
        </Text>
      ) : (
        <Icon name="cube" size={size * 0.4} color="quiet" />
      )}
    </View>
  );
}

/** An item's picture, or else its box number or initials on its series' tint. */
export const ItemFace = memo(function ItemFace({
  values,
  fields,
  size,
  file,
  fit,
  style,
}: FaceProps & { file?: string | null; fit?: Fit; style?: ViewStyle }): ReactNode {
  const square = style?.width === undefined && { width: size, height: size };
  return (
    <Picture file={file} fit={fit} style={{ ...square, borderRadius: RADIUS.thumbnail, ...style }}>
      {values && <Lettering values={values} fields={fields} size={size} />}
    </Picture>
  );
});
