import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';

import { marksUri } from '@/catalog/media/marks';
import { fitted, turnedSize, type Size } from '@/catalog/media/photoEdit';
import { PAPER, SPACE } from '@/constants/theme';

import { Column, Icon, Text, usePalette } from '../themed';
import { Picture, type Fit } from './Picture';
import { shapeOf, type Slide } from './slides';
import { VideoBadge } from './VideoBadge';

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 1 },
});

/** Makes a view of the turned size fill `size` once it has been turned about its middle. */
export function turnedInto(size: Size, turns = 0): ImageStyle {
  const { width, height } = turnedSize(size, turns);
  return {
    position: 'absolute',
    left: (size.width - width) / 2,
    top: (size.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${turns * 90}deg` }],
  };
}

/** The whole picture in the room there is. One of unknown shape gets all the room. */
export function frameFor(slide: Slide, room: Size): Size {
  const shape = shapeOf(slide);
  return shape ? fitted({ width: shape, height: 1 }, room) : room;
}

export function MissingFile(): ReactNode {
  return (
    <Column centered gap={SPACE.hair} padding={SPACE.hair}>
      <Icon name="alert-circle" size={24} color="quiet" />
      <Text small quiet centered>
        File missing
      </Text>
    </Column>
  );
}

interface SlidePictureProps {
  slide: Slide;
  size: Size;
  radius?: number;
  fit?: Fit;
  /** Loads the file itself, and not its thumbnail. */
  isSharp?: boolean;
  isZoomed?: boolean;
}

export function SlidePicture({
  slide: { media, turns },
  size,
  radius = 0,
  fit = 'contain',
  isSharp,
  isZoomed,
}: SlidePictureProps): ReactNode {
  const { kind, localUri, thumbUri } = media;
  const file = kind === 'video' ? thumbUri : (!isSharp && thumbUri) || localUri;
  const isSketch = kind === 'sketch';
  const marks = marksUri(media);
  const { line } = usePalette();
  return (
    <View style={[styles.frame, size, { borderRadius: radius }]}>
      <Picture
        file={file}
        preview={file === thumbUri ? null : thumbUri}
        fit={isSketch ? 'contain' : fit}
        isZoomed={isZoomed}
        style={[turnedInto(size, turns), isSketch && { backgroundColor: PAPER }]}
      >
        {file ? <MissingFile /> : <Icon name="videocam" size={24} color="quiet" />}
      </Picture>
      {marks && (
        <Image
          testID="marks"
          source={{ uri: marks }}
          accessibilityLabel=""
          cachePolicy="none"
          contentFit={fit}
          style={turnedInto(size, turns)}
        />
      )}
      {/* Paper and white stock pictures would run into the page. */}
      {radius > 0 && <View style={[styles.outline, { borderColor: line, borderRadius: radius }]} />}
      {kind === 'video' && <VideoBadge media={media} />}
    </View>
  );
}
