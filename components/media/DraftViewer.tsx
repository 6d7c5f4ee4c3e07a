// The editor's viewer, with everything that can be done to a picture.
import { useEffect, useState, type ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import type { PhotoEdit } from '@/catalog/media/photoEdit';
import type { FieldDef, Media } from '@/catalog/types';
import { TOUCH } from '@/constants/theme';
import type { Attachments } from '@/services/editor/attachments';

import { Tool } from '../BottomBar';
import { MarkScreen } from '../drawing/MarkScreen';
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

/** Five tools of equal width would leave no room for Remove in large text on a small phone. */
const BY_LABEL = { flex: undefined, flexGrow: 1 };

export function DraftViewer(props: DraftViewerProps): ReactNode {
  const { attachments, field, start, onIndex, onMakeFirst, onRemove, onClose } = props;
  const slides = useDraftSlides(attachments, field);
  const [index, setIndex] = useState(start);
  const [isEncoding, setIsEncoding] = useState(false);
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

  /** The reason for a failure is shown with the field. */
  async function encode({ id }: Media, edit?: PhotoEdit): Promise<boolean> {
    setIsEncoding(true);
    const isDone = await attachments.edit(field, id, edit);
    setIsEncoding(false);
    if (!isDone) onClose();
    return isDone;
  }

  async function crop(photo: Media): Promise<void> {
    const { original, shown } = attachments.edits.of(field, photo);
    const edit = await present<PhotoEdit>((close) => (
      <CropScreen photo={original} initial={shown} onClose={close} />
    ));
    if (edit) await encode(photo, edit);
  }

  // Marks are measured on the file, so it must first have its turns.
  async function mark({ media, turns }: Slide): Promise<void> {
    if (turns && !(await encode(media))) return;
    await present((close) => (
      <MarkScreen
        photo={attachments.media.get()[media.id] ?? media}
        onChange={(marked) => attachments.setMarks(field, media.id, marked)}
        onClose={() => close()}
      />
    ));
  }

  const toggleMarks = ({ id, marks }: Media) =>
    attachments.setMarks(field, id, { marks: marks && { ...marks, isHidden: !marks.isHidden } });

  const closeAnd = (act: (media: Media) => void, media: Media) => () => {
    onClose();
    act(media);
  };

  function tools(slide: Slide): ReactNode {
    const { media, name } = slide;
    const photoTool = (label: string, icon: IconName, onPress: () => unknown) =>
      media.kind === 'photo' && (
        <Tool
          {...BY_LABEL}
          label={label}
          aria-label={`${label} ${name}`}
          icon={icon}
          disabled={isEncoding}
          onPress={() => void onPress()}
        />
      );
    return (
      <Row gap={0} alignItems="stretch">
        {photoTool('Mark', 'brush', () => mark(slide))}
        {photoTool('Crop', 'crop', () => crop(media))}
        {photoTool('Rotate', 'refresh', () => attachments.turn(field, media.id))}
        {slides.length > 1 && (
          <Tool
            {...BY_LABEL}
            label="First"
            aria-label="Make first"
            icon="star"
            disabled={!index}
            onPress={closeAnd(onMakeFirst, media)}
          />
        )}
        <Tool
          {...BY_LABEL}
          label="Remove"
          aria-label={`Remove ${name}`}
          icon="trash"
          destructive
          onPress={closeAnd(onRemove, media)}
        />
      </Row>
    );
  }

  return (
    <MediaViewer
      slides={slides}
      index={index}
      onIndex={(next) => {
        setIndex(next);
        onIndex(next);
      }}
      onToggleMarks={toggleMarks}
      onClose={onClose}
      caption={(slide) =>
        isEncoding ? (
          <Column centered height={TOUCH}>
            <Spinner label="Changing the photo" />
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
      actions={tools}
    />
  );
}
