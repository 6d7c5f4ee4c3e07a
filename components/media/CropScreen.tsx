// A frame over the whole photo. Drag its corners and edges to size it, and its middle to move it.
import { useState, type ReactNode } from 'react';

import { squared } from '@/catalog/media/cropFrame';
import { WHOLE, turned, turnedSize, type Crop, type PhotoEdit } from '@/catalog/media/photoEdit';
import type { Media } from '@/catalog/types';
import { SPACE } from '@/constants/theme';

import { FullScreen } from '../overlay';
import { Button, Chip, IconButton, Row } from '../themed';
import { CropFrame } from './CropFrame';
import { CropSurface, MARGIN } from './CropSurface';
import { WholePhoto, usePhotoSize } from './WholePhoto';
import { WithTools } from './WithTools';

interface CropScreenProps {
  /** As it was before any edit. */
  photo: Media;
  initial: PhotoEdit;
  onClose(edit?: PhotoEdit): void;
}

export function CropScreen({ photo, initial, onClose }: CropScreenProps): ReactNode {
  const measure = usePhotoSize(photo);
  const pixels = measure.size;
  const [edit, setEdit] = useState(initial);
  const [isSquare, setIsSquare] = useState(false);
  const setCrop = (crop: Crop) => setEdit({ ...edit, crop });

  function choose(square: boolean, crop: Crop): void {
    setIsSquare(square);
    setCrop(square && pixels ? squared(crop, turnedSize(pixels, edit.quarterTurns)) : crop);
  }

  const tools = (
    <Row wrap gap={SPACE.hair} paddingVertical={SPACE.hair}>
      <Row role="radiogroup" aria-label="Shape" flexGrow={1}>
        <Chip
          role="radio"
          label="Free"
          selected={!isSquare}
          onPress={() => choose(false, edit.crop)}
        />
        <Chip
          role="radio"
          label="Square"
          selected={isSquare}
          onPress={() => choose(true, edit.crop)}
        />
      </Row>
      <IconButton label="Rotate" icon="refresh" onPress={() => setEdit(turned(edit))} />
      <Button small label="Reset" tone="clear" onPress={() => choose(false, WHOLE)} />
    </Row>
  );

  return (
    <FullScreen
      title="Crop"
      onClose={() => onClose()}
      action={
        <Button label="Done" tone="confirm" disabled={!pixels} onPress={() => onClose(edit)} />
      }
    >
      <WithTools tools={tools}>
        <WholePhoto
          measure={measure}
          quarterTurns={edit.quarterTurns}
          margin={MARGIN}
          surface={(size) => (
            <CropSurface crop={edit.crop} size={size} isSquare={isSquare} onCrop={setCrop} />
          )}
        >
          {(size) => <CropFrame crop={edit.crop} size={size} />}
        </WholePhoto>
      </WithTools>
    </FullScreen>
  );
}
