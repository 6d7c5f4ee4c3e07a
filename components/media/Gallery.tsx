import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Media } from '@/catalog/types';
import { RADIUS, READING_WIDTH, SPACE } from '@/constants/theme';
import { useAfterFrame } from '@/hooks/useAfterFrame';

import { Presented } from '../overlay/Presented';
import { Button, Text, Touchable } from '../themed';
import { useDragging } from '../useDragging';
import { MediaViewer, type ViewedFigure } from './MediaViewer';
import { Pager } from './Pager';
import { SlidePicture, frameFor } from './SlidePicture';
import { labelOf, type Slide } from './slides';
import { Thumbnails } from './Thumbnails';
import { useRoom } from './useRoom';

interface GalleryProps {
  slides: Slide[];
  /** The share of the screen's height that a picture may take. */
  share: number;
  /** Lets the full screen go on to the figures beside this one. Their slides must then follow. */
  figure?: ViewedFigure;
  onMakeCover?(photo: Media): void;
}

const styles = StyleSheet.create({ gallery: { gap: SPACE.tight } });

function withMarksToggled(slide: Slide): Slide {
  const { marks } = slide.media;
  const toggled = marks && { ...marks, isHidden: !marks.isHidden };
  return { ...slide, media: { ...slide.media, marks: toggled } };
}

/** Whole pictures, uncropped. */
export function Gallery({ slides, share, figure, onMakeCover }: GalleryProps): ReactNode {
  const [{ width }, onLayout] = useRoom((window) => ({
    width: Math.min(window.width, READING_WIDTH) - 2 * SPACE.inset,
    height: 0,
  }));
  const room = { width, height: useWindowDimensions().height * share };
  const height = Math.max(...slides.map((slide) => frameFor(slide, room).height));
  const swiping = useDragging();
  const [isViewing, setIsViewing] = useState(false);
  /** A look under the marks, or at hidden ones, which changes nothing. */
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  // Other slides start at their first, or at their last when the viewer came to them backwards.
  const ids = slides.map(({ media }) => media.id).join();
  const [place, setPlace] = useState({ ids, index: 0, isGoingBack: false });
  const arrival = place.isGoingBack ? slides.length - 1 : 0;
  if (place.ids !== ids) setPlace({ ids, index: arrival, isGoingBack: false });
  const index = place.ids === ids ? place.index : arrival;
  const setIndex = (next: number) => setPlace({ ids, index: next, isGoingBack: false });

  // The pager is slow to set up, so the picture is painted first without it.
  const hasPager = useAfterFrame(ids, '') === ids && slides.length > 1;

  function close(): void {
    setIsViewing(false);
    setToggledIds([]);
  }

  function goBack(): void {
    setPlace({ ...place, isGoingBack: true });
    figure?.onPrevious?.();
  }

  const picture = (slide: Slide, at: number) => (
    <Touchable
      aria-label={labelOf(slide)}
      tabIndex={at === index ? 0 : -1}
      height={height}
      centered
      fades
      onPress={swiping.unlessDragged(() => setIsViewing(true))}
    >
      <SlidePicture slide={slide} size={frameFor(slide, room)} radius={RADIUS.card} isSharp />
    </Touchable>
  );

  const coverButton = ({ media }: Slide) =>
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
    );

  return (
    <View style={styles.gallery} onLayout={onLayout}>
      {hasPager ? (
        <Pager
          slides={slides}
          size={{ width, height }}
          index={index}
          onIndex={setIndex}
          onSwiped={swiping.noteMovement}
        >
          {picture}
        </Pager>
      ) : (
        slides[index] && picture(slides[index], index)
      )}
      {slides.some(({ media }) => media.caption) && (
        // Always a line high, so that the page does not jump from slide to slide.
        <Text small quiet centered numberOfLines={2}>
          {slides[index]?.media.caption ?? '\u00a0'}
        </Text>
      )}
      {slides.length > 1 && (
        <Thumbnails slides={slides} index={index} width={width} onIndex={setIndex} />
      )}
      {isViewing && (
        <Presented onDismiss={close}>
          <MediaViewer
            slides={slides.map((slide) =>
              toggledIds.includes(slide.media.id) ? withMarksToggled(slide) : slide,
            )}
            index={index}
            figure={figure && { ...figure, onPrevious: figure.onPrevious && goBack }}
            onIndex={setIndex}
            onToggleMarks={({ id }) => setToggledIds(xor(toggledIds, [id]))}
            onClose={close}
            actions={coverButton}
          />
        </Presented>
      )}
    </View>
  );
}
