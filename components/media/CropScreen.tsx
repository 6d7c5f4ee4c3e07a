// A frame over the whole photo. Drag its corners and edges to size it, and its middle to move it.
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { squared } from '@/catalog/media/cropFrame';
import {
  WHOLE,
  fitted,
  turned,
  turnedSize,
  type Crop,
  type PhotoEdit,
  type Size,
} from '@/catalog/media/photoEdit';
import type { Media } from '@/catalog/types';
import { SPACE } from '@/constants/theme';
import { useMediaFile } from '@/hooks/useMediaUri';

import { BottomBar } from '../BottomBar';
import { FullScreen } from '../overlay';
import { Button, Chip, Column, IconButton, Row } from '../themed';
import { CropFrame } from './CropFrame';
import { CropSurface, MARGIN } from './CropSurface';
import { MissingFile, turnedInto } from './SlidePicture';
import { useRoom } from './useRoom';

interface CropScreenProps {
  /** As it was before any edit. */
  photo: Media;
  initial: PhotoEdit;
  onClose(edit?: PhotoEdit): void;
}

export function CropScreen({ photo, initial, onClose }: CropScreenProps): ReactNode {
  const { uri, isMissing } = useMediaFile(photo.localUri);
  const [edit, setEdit] = useState(initial);
  const [isSquare, setIsSquare] = useState(false);
  const [loaded, setLoaded] = useState<Size | 'failed'>();
  const [room, onLayout] = useRoom(({ width, height }) => ({ width, height: height * 0.7 }));

  const stated = photo.width && photo.height && { width: photo.width, height: photo.height };
  const isLost = isMissing || loaded === 'failed';
  const natural = isLost ? undefined : stated || loaded;
  const size = fitted(turnedSize(natural ?? room, edit.quarterTurns), {
    width: room.width - 2 * MARGIN,
    height: room.height - 2 * MARGIN,
  });
  const setCrop = (crop: Crop) => setEdit({ ...edit, crop });

  function choose(square: boolean, crop = edit.crop): void {
    setIsSquare(square);
    setCrop(square ? squared(crop, size) : crop);
  }

  return (
    <FullScreen
      title="Crop"
      onClose={() => onClose()}
      action={
        <Button label="Done" tone="confirm" disabled={!natural} onPress={() => onClose(edit)} />
      }
    >
      <Column flex={1} overflow="hidden" onLayout={onLayout}>
        <Column covers centered>
          {isLost ? (
            <MissingFile />
          ) : (
            <Column padding={MARGIN}>
              <Column {...size}>
                <Image
                  source={uri && { uri }}
                  accessibilityLabel=""
                  cachePolicy="memory"
                  contentFit="contain"
                  style={turnedInto(size, edit.quarterTurns)}
                  onLoad={({ source: { width, height } }) => setLoaded({ width, height })}
                  onError={() => setLoaded('failed')}
                />
                {natural && <CropFrame crop={edit.crop} size={size} />}
              </Column>
              {natural && (
                <CropSurface crop={edit.crop} size={size} isSquare={isSquare} onCrop={setCrop} />
              )}
            </Column>
          )}
        </Column>
      </Column>
      <BottomBar>
        <Row wrap gap={SPACE.hair} paddingVertical={SPACE.hair}>
          <Row role="radiogroup" aria-label="Shape" flexGrow={1}>
            <Chip role="radio" label="Free" selected={!isSquare} onPress={() => choose(false)} />
            <Chip role="radio" label="Square" selected={isSquare} onPress={() => choose(true)} />
          </Row>
          <IconButton label="Rotate" icon="refresh" onPress={() => setEdit(turned(edit))} />
          <Button small label="Reset" tone="clear" onPress={() => choose(false, WHOLE)} />
        </Row>
      </BottomBar>
    </FullScreen>
  );
}
