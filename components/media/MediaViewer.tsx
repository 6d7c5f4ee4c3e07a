import { ImageZoom } from '@likashefqet/react-native-image-zoom';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '@/catalog/types';
import { SPACE } from '@/constants/theme';
import { VideoScreen } from '@/device/VideoScreen';
import { useMediaUri } from '@/hooks/useMediaUri';

import { FullScreen, present } from '../overlay';
import { Button, Column, IconButton, Row } from '../themed';

export interface ViewerOptions {
  name: string;
  media: Media[];
  start: number;
  /** Offered for the picture on show. Taking it closes the viewer. */
  action?: { label: string; run(media: Media): void };
}

function MediaViewer({
  name,
  media,
  start,
  action,
  onClose,
}: ViewerOptions & { onClose(): void }): ReactNode {
  const [index, setIndex] = useState(start);
  const shown = media[index];
  const uri = useMediaUri(shown?.localUri);
  const { bottom } = useSafeAreaInsets();
  const title = `${name} ${index + 1} of ${media.length}`;
  return (
    <FullScreen title={title} closeLabel="Close" onClose={onClose}>
      <Column flex={1} overflow="hidden">
        {uri &&
          (shown?.kind === 'video' ? (
            <VideoScreen key={uri} uri={uri} />
          ) : (
            <ImageZoom
              key={uri}
              uri={uri}
              accessibilityLabel={title}
              resizeMode="contain"
              isDoubleTapEnabled
              maxScale={6}
            />
          ))}
      </Column>
      <Row justifyContent="space-between" padding={SPACE.gap} paddingBottom={bottom + SPACE.gap}>
        <IconButton
          label="Previous"
          icon="chevron-back"
          tone="neutral"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        {action && shown && (
          <Button
            label={action.label}
            icon="star"
            style={{ flexShrink: 1 }}
            onPress={() => {
              onClose();
              action.run(shown);
            }}
          />
        )}
        <IconButton
          label="Next"
          icon="chevron-forward"
          tone="neutral"
          disabled={index === media.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </FullScreen>
  );
}

export function viewMedia(options: ViewerOptions): void {
  void present((close) => <MediaViewer {...options} onClose={() => close()} />);
}
