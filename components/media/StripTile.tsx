// One preview in the editor's strip, with its note and its way out drawn on it.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/catalog/media/photoEdit';
import { RADIUS, SPACE } from '@/constants/theme';

import { Icon, Text, Touchable, usePalette } from '../themed';
import { SlidePicture } from './SlidePicture';
import { labelOf, type Slide } from './slides';

interface StripTileProps {
  slide: Slide;
  size: Size;
  note?: string;
  onOpen(): void;
  /** For a screen reader, which cannot drag. */
  onMove(by: number): void;
  onRemove(): void;
}

const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  arriving: { ...CENTERED, overflow: 'hidden', borderRadius: RADIUS.chip },
  cross: { ...CENTERED, width: 26, height: 26, borderRadius: RADIUS.round },
  // It lies over the button, not in it, since it is no part of the button's name.
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: SPACE.tight,
    pointerEvents: 'none',
  },
  note: { alignSelf: 'flex-start', paddingHorizontal: SPACE.tight, borderRadius: RADIUS.tile },
});

export function StripTile(props: StripTileProps): ReactNode {
  const { slide, size, note, onOpen, onMove, onRemove } = props;
  const plate = { backgroundColor: usePalette().header };
  return (
    <View style={size}>
      <Touchable
        aria-label={labelOf(slide)}
        fades
        accessibilityActions={MOVES}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'later' ? 1 : -1)
        }
        onPress={onOpen}
      >
        <SlidePicture slide={slide} size={size} radius={RADIUS.chip} fit="cover" />
      </Touchable>
      {note ? (
        <View style={styles.foot}>
          <View style={[styles.note, plate]}>
            <Text small numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {note}
            </Text>
          </View>
        </View>
      ) : null}
      <Touchable
        aria-label={`Remove ${slide.name}`}
        position="absolute"
        top={0}
        right={0}
        centered
        fades
        onPress={onRemove}
      >
        <View style={[styles.cross, plate]}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

export function ArrivingTile({ size, previewUri }: { size: Size; previewUri?: string }): ReactNode {
  const { input } = usePalette();
  return (
    <View testID="arriving" style={[styles.arriving, size, { backgroundColor: input }]}>
      <Icon name="hourglass" size={24} color="neutralPressed" />
      {previewUri && (
        <Image
          source={{ uri: previewUri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
