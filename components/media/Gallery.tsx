import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewInstance } from 'react-native';

import type { Media } from '@/catalog/types';
import { RADIUS, READING_WIDTH, SPACE, TOUCH } from '@/constants/theme';

import { present } from '../overlay';
import { Button, Column, Icon, Text, Touchable } from '../themed';
import { useDragging } from '../useDragging';
import { MediaViewer } from './MediaViewer';
import { Pager } from './Pager';
import { Picture } from './Picture';
import { SlidePicture, frameFor } from './SlidePicture';
import { labelOf, type Slide } from './slides';
import { useRoom } from './useRoom';

interface GalleryProps {
  slides: Slide[];
  /** The share of the screen's height that a picture may take. */
  share: number;
  onMakeCover?(photo: Media): void;
}

const THUMB_STEP = TOUCH + SPACE.hair;
const styles = StyleSheet.create({
  thumbs: { flexGrow: 1, justifyContent: 'center', gap: SPACE.hair },
  thumb: { flex: 1, borderRadius: RADIUS.thumbnail, pointerEvents: 'none' },
});

interface ThumbnailsProps {
  slides: Slide[];
  index: number;
  width: number;
  onIndex(index: number): void;
}

function Thumbnails({ slides, index, width, onIndex }: ThumbnailsProps): ReactNode {
  const line = useRef<ScrollViewInstance>(null);
  const overflows = slides.length * THUMB_STEP > width;
  useEffect(() => {
    if (overflows)
      line.current?.scrollTo({ x: Math.max(0, (index + 0.5) * THUMB_STEP - width / 2) });
  }, [index, width, overflows]);
  return (
    <ScrollView
      ref={line}
      horizontal
      scrollEnabled={overflows}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.thumbs}
    >
      {slides.map(({ media, name }, at) => (
        <Touchable
          key={media.id}
          aria-label={`Show ${name}`}
          aria-current={at === index}
          accessibilityState={{ selected: at === index }}
          fades
          onPress={() => onIndex(at)}
        >
          <Column
            width={TOUCH}
            height={TOUCH}
            padding={1}
            borderWidth={2}
            borderRadius={RADIUS.tile}
            borderColor={at === index ? 'text' : 'transparent'}
          >
            <Picture file={media.thumbUri} style={styles.thumb}>
              <Icon name={media.kind === 'video' ? 'videocam' : 'image'} size={16} color="quiet" />
            </Picture>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Whole pictures, uncropped. Give it a new key when its slides change. */
export function Gallery({ slides, share, onMakeCover }: GalleryProps): ReactNode {
  const [{ width }, onLayout] = useRoom((window) => ({
    width: Math.min(window.width, READING_WIDTH) - 2 * SPACE.inset,
    height: 0,
  }));
  const room = { width, height: useWindowDimensions().height * share };
  const height = Math.max(...slides.map((slide) => frameFor(slide, room).height));
  const [index, setIndex] = useState(0);
  const swiping = useDragging();

  const view = (start: number) =>
    present((close) => (
      <MediaViewer
        slides={slides}
        start={start}
        onIndex={setIndex}
        onClose={() => close()}
        actions={({ media }) =>
          onMakeCover && (
            <Button
              label="Make collection cover"
              icon="star"
              disabled={media.kind !== 'photo'}
              marginBottom={SPACE.hair}
              onPress={() => {
                close();
                onMakeCover(media);
              }}
            />
          )
        }
      />
    ));

  return (
    <Column gap={SPACE.tight} onLayout={onLayout}>
      <Pager
        slides={slides}
        size={{ width, height }}
        index={index}
        onIndex={setIndex}
        onMove={swiping.noteMovement}
      >
        {(slide, at) => (
          <Touchable
            aria-label={labelOf(slide)}
            tabIndex={at === index ? 0 : -1}
            flex={1}
            centered
            fades
            onPress={swiping.unlessDragged(() => void view(at))}
          >
            <SlidePicture slide={slide} size={frameFor(slide, room)} radius={RADIUS.card} isSharp />
          </Touchable>
        )}
      </Pager>
      {slides.some(({ media }) => media.caption) && (
        // Always a line high, so that the page does not jump from slide to slide.
        <Text small quiet centered numberOfLines={2}>
          {slides[index]?.media.caption ?? '\u00a0'}
        </Text>
      )}
      {slides.length > 1 && (
        <Thumbnails slides={slides} index={index} width={width} onIndex={setIndex} />
      )}
    </Column>
  );
}
