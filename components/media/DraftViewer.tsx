// The editor's viewer, with everything that can be done to a picture.
import { useEffect, useState, type ReactNode } from 'react';

import type { PhotoEdit } from '@/catalog/media/photoEdit';
import type { FieldDef, Media } from '@/catalog/types';
import { TOUCH } from '@/constants/theme';
import type { Attachments } from '@/services/editor/attachments';

import { Tool } from '../BottomBar';
import { Spinner } from '../Loaded';
import { NameDialog, present } from '../overlay';
import { Button, Column, Row } from '../themed';
import { CropScreen } from './CropScreen';
import { MediaViewer } from './MediaViewer';
import type { Slide } from './slides';
import { useDraftSlides } from './useDraftSlides';

interface DraftViewerProps {
  attachments: Attachments;
  field: FieldDef;
  start: number;
  onIndex(index: number): void;
  onMakeFirst(media: Media): void;
  onRemove(media: Media): void;
  onClose(): void;
}

export function DraftViewer({
  attachments,
  field,
  onMakeFirst,
  onRemove,
  ...viewer
}: DraftViewerProps): ReactNode {
  const slides = useDraftSlides(attachments, field);
  const [isCropping, setIsCropping] = useState(false);
  const { edits } = attachments;
  // Turns are only shown until the viewer closes, so that any number of them costs one encoding.
  useEffect(() => () => void attachments.applyEdits(field), [attachments, field]);

  const askForCaption = ({ media, name }: Slide) =>
    present((close) => (
      <NameDialog
        title={`Caption for ${name}`}
        label="Caption"
        action="Set caption"
        initial={media.caption ?? ''}
        onSubmit={(text) => attachments.setCaption(field, media.id, text)}
        onClose={close}
      />
    ));

  async function crop(photo: Media): Promise<void> {
    const { original, wanted } = edits.of(photo);
    const edit = await present<PhotoEdit>((close) => (
      <CropScreen photo={original} initial={wanted} onClose={close} />
    ));
    if (!edit) return;
    edits.want(photo, edit);
    const problems = attachments.problems.get();
    setIsCropping(true);
    await attachments.applyEdits(field);
    setIsCropping(false);
    // The reason is shown with the field.
    if (attachments.problems.get() !== problems) viewer.onClose();
  }

  const closeAnd = (act: (media: Media) => void, media: Media) => () => {
    viewer.onClose();
    act(media);
  };

  return (
    <MediaViewer
      slides={slides}
      {...viewer}
      caption={(slide) =>
        isCropping ? (
          <Column centered height={TOUCH}>
            <Spinner label="Cropping" />
          </Column>
        ) : (
          <Button
            label={slide.media.caption ?? 'Add a caption'}
            aria-label={slide.media.caption ? `Caption: ${slide.media.caption}` : 'Add a caption'}
            icon="text"
            tone={slide.media.caption ? 'clear' : 'action'}
            onPress={() => void askForCaption(slide)}
          />
        )
      }
      actions={({ media, name }) => (
        <Row gap={0} alignItems="stretch">
          {media.kind === 'photo' && (
            <>
              <Tool
                label="Crop"
                aria-label={`Crop ${name}`}
                icon="crop"
                onPress={() => void crop(media)}
              />
              <Tool
                label="Rotate"
                aria-label={`Rotate ${name}`}
                icon="refresh"
                onPress={() => edits.turn(media)}
              />
            </>
          )}
          {slides.length > 1 && (
            <Tool
              label="Make first"
              icon="star"
              disabled={media === slides[0]?.media}
              onPress={closeAnd(onMakeFirst, media)}
            />
          )}
          <Tool
            label="Remove"
            aria-label={`Remove ${name}`}
            icon="trash"
            destructive
            onPress={closeAnd(onRemove, media)}
          />
        </Row>
      )}
    />
  );
}
