// Pictures and videos on the whole screen, to swipe through and zoom into. Its owner holds the index.
import { useState, type ReactNode } from 'react';

import type { Media } from '@/catalog/types';
import { SPACE, TOUCH } from '@/constants/theme';
import type { VideoPlaces } from '@/device/video/VideoScreen';

import { FullScreen } from '../overlay';
import { Column, IconButton, Row, Text } from '../themed';
import { Pager } from './Pager';
import type { Slide } from './slides';
import { useRoom } from './useRoom';
import { PicturePage, VideoPage } from './ViewerPages';
import { SIDE_PANEL, WithTools } from './WithTools';

/** The figure whose pictures these are, and the ways to those beside it. */
export interface ViewedFigure {
  title: string;
  onPrevious?(): void;
  onNext?(): void;
}

interface MediaViewerProps {
  slides: Slide[];
  index: number;
  figure?: ViewedFigure;
  onIndex(index: number): void;
  onToggleMarks(photo: Media): void;
  onClose(): void;
  /** In place of the plain caption. */
  caption?(slide: Slide): ReactNode;
  actions?(slide: Slide): ReactNode;
}

const VIDEO_CONTROLS = 2 * TOUCH;

const plainCaption = ({ media }: Slide) => (
  <Text centered userSelect="text">
    {media.caption}
  </Text>
);

export function MediaViewer(props: MediaViewerProps): ReactNode {
  const { slides, index, figure, onIndex, onToggleMarks, onClose, caption, actions } = props;
  const [isZoomed, setIsZoomed] = useState(false);
  /** Counts the zoomed pictures that were left by button, each of which starts afresh. */
  const [resets, setResets] = useState(0);
  const [places] = useState<VideoPlaces>(() => new Map());
  const [room, onLayout] = useRoom(({ width, height }) => ({
    width: width > height ? width - SIDE_PANEL : width,
    height: height * 0.7,
  }));
  const shown = slides[index];
  const marks = shown?.media.marks;
  const canGoBeyond = Boolean(figure?.onPrevious ?? figure?.onNext);

  function show(next: number): void {
    if (isZoomed) setResets(resets + 1);
    onIndex(next);
  }
  const beyond = (side: number) => (side < 0 ? figure?.onPrevious : figure?.onNext);

  function stepButton(label: string, side: number): ReactNode {
    const step = slides[index + side] ? () => show(index + side) : beyond(side);
    const icon = side < 0 ? 'chevron-back' : 'chevron-forward';
    return (
      (slides.length > 1 || canGoBeyond) && (
        <IconButton label={label} icon={icon} disabled={!step} onPress={step} />
      )
    );
  }

  const page = (slide: Slide) =>
    slide.media.kind === 'video' ? (
      <VideoPage slide={slide} room={room} isShown={slide === shown} places={places} />
    ) : (
      <PicturePage
        // A picture that is turned or cropped is shown whole again.
        key={[resets, slide.turns, slide.media.localUri].join()}
        slide={slide}
        room={room}
        isZoomed={isZoomed && slide === shown}
        onZoom={setIsZoomed}
      />
    );

  const tools = shown && (
    <>
      <Row gap={SPACE.hair}>
        {stepButton('Previous', -1)}
        <Column flex={1}>{(caption ?? plainCaption)(shown)}</Column>
        {stepButton('Next', 1)}
      </Row>
      {actions?.(shown)}
    </>
  );

  return (
    <FullScreen
      title={shown?.title ?? ''}
      subtitle={figure?.title}
      closeLabel="Close"
      onClose={onClose}
      action={
        marks && (
          <IconButton
            label={marks.isHidden ? 'Show marks' : 'Hide marks'}
            repeatsAs="marks"
            icon={marks.isHidden ? 'eye' : 'eye-off'}
            tone="neutral"
            onPress={() => onToggleMarks(shown.media)}
          />
        )
      }
    >
      <WithTools tools={tools}>
        <Column flex={1} overflow="hidden" onLayout={onLayout}>
          <Column covers>
            {shown && (
              <Pager
                slides={slides}
                size={room}
                index={index}
                onIndex={show}
                onBeyond={canGoBeyond ? (side) => beyond(side)?.() : undefined}
                isStill={isZoomed}
                controlsHeight={shown.media.kind === 'video' ? VIDEO_CONTROLS : 0}
              >
                {page}
              </Pager>
            )}
          </Column>
        </Column>
      </WithTools>
    </FullScreen>
  );
}
