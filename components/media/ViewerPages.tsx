// The two kinds of page in the full-screen viewer.
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useEffect, useState, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/catalog/media/photoEdit';
import { VideoScreen, type VideoPlaces } from '@/device/video/VideoScreen';
import { useMediaFile } from '@/hooks/useMediaUri';

import { Column, Text } from '../themed';
import { MissingFile, SlidePicture, frameFor } from './SlidePicture';
import { labelOf, type Slide } from './slides';

interface PageProps {
  slide: Slide;
  room: Size;
}

interface PicturePageProps extends PageProps {
  isZoomed: boolean;
  onZoom(isZoomed: boolean): void;
}

export function PicturePage({ slide, room, isZoomed, onZoom }: PicturePageProps): ReactNode {
  const scale = useSharedValue(1);
  useAnimatedReaction(
    () => scale.get() > 1.01,
    (is, was) => {
      if (is !== Boolean(was)) scheduleOnRN(onZoom, is);
    },
  );
  // The zoom goes with the page.
  useEffect(() => (isZoomed ? () => onZoom(false) : undefined), [isZoomed, onZoom]);
  return (
    // In a browser its pan would take the swipe to the next picture.
    <Zoomable scale={scale} maxScale={6} isPanEnabled={isZoomed} isDoubleTapEnabled>
      <Column flex={1} centered accessible role="img" aria-label={labelOf(slide)}>
        <SlidePicture slide={slide} size={frameFor(slide, room)} isSharp isZoomed={isZoomed} />
      </Column>
    </Zoomable>
  );
}

function Video({ file, places }: { file: string; places: VideoPlaces }): ReactNode {
  const { uri, isMissing } = useMediaFile(file);
  const [hasFailed, setHasFailed] = useState(false);
  if (isMissing) return <MissingFile />;
  if (hasFailed)
    return (
      <Text quiet centered>
        This video is missing, or cannot be played here.
      </Text>
    );
  return uri && <VideoScreen uri={uri} places={places} onFail={() => setHasFailed(true)} />;
}

export function VideoPage(props: PageProps & { isShown: boolean; places: VideoPlaces }): ReactNode {
  const { slide, room, isShown, places } = props;
  return (
    <Column flex={1} centered>
      {isShown ? (
        <Video file={slide.media.localUri} places={places} />
      ) : (
        <SlidePicture slide={slide} size={frameFor(slide, room)} />
      )}
    </Column>
  );
}
