// Pictures and videos on the whole screen, to swipe through and zoom into.
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useState, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/catalog/media/photoEdit';
import type { Media } from '@/catalog/types';
import { SPACE, TOUCH } from '@/constants/theme';
import { VideoScreen } from '@/device/video/VideoScreen';
import { useMediaFile } from '@/hooks/useMediaUri';

import { BottomBar } from '../BottomBar';
import { FullScreen } from '../overlay';
import { Column, IconButton, Row, Text } from '../themed';
import { Pager } from './Pager';
import { MissingFile, SlidePicture, frameFor } from './SlidePicture';
import { labelOf, type Slide } from './slides';
import { useRoom } from './useRoom';

interface MediaViewerProps {
  slides: Slide[];
  start: number;
  onIndex?(index: number): void;
  onClose(): void;
  /** In place of the plain caption. */
  caption?(slide: Slide): ReactNode;
  actions?(slide: Slide): ReactNode;
}

const VIDEO_CONTROLS = 2 * TOUCH;

interface PageProps {
  slide: Slide;
  room: Size;
  isShown: boolean;
  isZoomed: boolean;
  onZoom(isZoomed: boolean): void;
}

function PicturePage({ slide, room, isZoomed, onZoom }: PageProps): ReactNode {
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.get() > 1.01,
    (is, was) => {
      if (is !== Boolean(was)) scheduleOnRN(onZoom, is);
    },
  );
  return (
    // In a browser its pan would take the swipe to the next picture.
    <Zoomable scale={scale} maxScale={6} isPanEnabled={isZoomed} isDoubleTapEnabled>
      <Column flex={1} centered accessible role="img" aria-label={labelOf(slide)}>
        <SlidePicture slide={slide} size={frameFor(slide, room)} isSharp isZoomed={isZoomed} />
      </Column>
    </Zoomable>
  );
}

function Video({ media }: { media: Media }): ReactNode {
  const { uri, isMissing } = useMediaFile(media.localUri);
  const [hasFailed, setHasFailed] = useState(false);
  if (isMissing) return <MissingFile />;
  if (hasFailed)
    return (
      <Text quiet centered>
        This video is missing, or cannot be played here.
      </Text>
    );
  return uri && <VideoScreen uri={uri} onFail={() => setHasFailed(true)} />;
}

function VideoPage({ slide, room, isShown }: PageProps): ReactNode {
  return (
    <Column flex={1} centered>
      {isShown ? (
        <Video media={slide.media} />
      ) : (
        <SlidePicture slide={slide} size={frameFor(slide, room)} />
      )}
    </Column>
  );
}

const plainCaption = ({ media }: Slide) => (
  <Text centered userSelect="text">
    {media.caption}
  </Text>
);

export function MediaViewer({
  slides,
  start,
  onIndex,
  onClose,
  caption = plainCaption,
  actions,
}: MediaViewerProps): ReactNode {
  const [index, setIndex] = useState(start);
  const [isZoomed, setIsZoomed] = useState(false);
  /** Counts the zoomed pictures that were left by button, each of which starts afresh. */
  const [resets, setResets] = useState(0);
  const [room, onLayout] = useRoom(({ width, height }) => ({ width, height: height * 0.7 }));
  const shown = slides[index];
  if (!shown) return null;

  function show(next: number): void {
    if (isZoomed) setResets(resets + 1);
    setIsZoomed(false);
    setIndex(next);
    onIndex?.(next);
  }
  const step = (label: string, icon: 'chevron-back' | 'chevron-forward', to: number) =>
    slides.length > 1 && (
      <IconButton label={label} icon={icon} disabled={!slides[to]} onPress={() => show(to)} />
    );

  return (
    <FullScreen title={shown.title} closeLabel="Close" onClose={onClose}>
      <Column flex={1} overflow="hidden" onLayout={onLayout}>
        <Column covers>
          <Pager
            slides={slides}
            size={room}
            index={index}
            onIndex={show}
            isStill={isZoomed}
            controlsHeight={shown.media.kind === 'video' ? VIDEO_CONTROLS : 0}
          >
            {(slide) => {
              const Page = slide.media.kind === 'video' ? VideoPage : PicturePage;
              return (
                <Page
                  key={resets}
                  slide={slide}
                  room={room}
                  isShown={slide === shown}
                  isZoomed={isZoomed && slide === shown}
                  onZoom={setIsZoomed}
                />
              );
            }}
          </Pager>
        </Column>
      </Column>
      <BottomBar>
        <Row gap={SPACE.hair}>
          {step('Previous', 'chevron-back', index - 1)}
          <Column flex={1}>{caption(shown)}</Column>
          {step('Next', 'chevron-forward', index + 1)}
        </Row>
        {actions?.(shown)}
      </BottomBar>
    </FullScreen>
  );
}
