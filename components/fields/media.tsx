// Photos, videos, sketches and voice notes: the same frame around different previews and buttons.
import { intersection, union } from 'es-toolkit';
import type { ReactNode } from 'react';

import { rulesOf } from '@/catalog/fields';
import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import type { IconName } from '@/catalog/fields/rules';
import type { FieldDef } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { useObservable } from '@/hooks/useObservable';
import type { Attachments } from '@/services/editor/attachments';
import { counted } from '@/utils/words';

import { photographInto } from '../camera/PhotoCamera';
import { drawInto } from '../drawing/SketchPad';
import { Spinner } from '../Loaded';
import { DraftViewer } from '../media/DraftViewer';
import { Gallery } from '../media/Gallery';
import { Invitation, SourceRow, SourceTile, type SourceButton } from '../media/MediaSources';
import { MediaStrip } from '../media/MediaStrip';
import { recordInto } from '../media/Recorder';
import { recordsOf, slidesOf, type Slide } from '../media/slides';
import { useDraftSlides } from '../media/useDraftSlides';
import { useRemoval } from '../media/useRemoval';
import { VoiceNote } from '../media/VoiceNote';
import { present } from '../overlay';
import { Problem } from '../Problem';
import { Button, Row, Text } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

interface Source {
  label: string;
  icon: IconName;
  open(attachments: Attachments, field: FieldDef): Promise<unknown>;
}

type AttachingProps = InputProps<'photos'> & { attachments: Attachments };
type PreviewProps = AttachingProps & {
  slides: Slide[];
  buttons: SourceButton[];
  onRemove(id: string, name: string): void;
};

const TILE_HEIGHT = { leading: 176, other: 136 };

function Strip(props: PreviewProps): ReactNode {
  const { field, slides, buttons, attachments, isLeading, onChange, onRemove } = props;
  const arrivals = useObservable(attachments.arrivals, (all) => all[field.id]) ?? [];
  const noun = rulesOf(field).mediaKind ?? 'file';
  if (!slides.length && !arrivals.length) {
    return isLeading ? (
      <Invitation buttons={buttons} noun={noun} />
    ) : (
      <SourceRow buttons={buttons} />
    );
  }

  // Files may have come or gone during a drag.
  function reorder(ids: string[]): void {
    const current = attachments.idsIn(field);
    onChange(union(intersection(ids, current), current));
  }

  const open = (start: number, reveal: (index: number) => void) =>
    present((close) => (
      <DraftViewer
        attachments={attachments}
        field={field}
        start={start}
        onIndex={reveal}
        onMakeFirst={({ id }) => {
          reorder([id]);
          reveal(0);
        }}
        onRemove={({ id }) => onRemove(id, noun)}
        onClose={() => close()}
      />
    ));

  const height = isLeading ? TILE_HEIGHT.leading : TILE_HEIGHT.other;
  return (
    <MediaStrip
      slides={slides}
      arrivals={arrivals}
      height={height}
      firstNote={isLeading && slides.length > 1 ? 'Thumbnail' : undefined}
      onOpen={(index, reveal) => void open(index, reveal)}
      onReorder={reorder}
      onRemove={({ media }) => onRemove(media.id, noun)}
    >
      <SourceTile buttons={buttons} height={height} />
    </MediaStrip>
  );
}

function VoiceNotes({ field, attachments, slides, buttons, onRemove }: PreviewProps): ReactNode {
  return (
    <>
      {slides.map(({ media, name }) => (
        <VoiceNote
          key={media.id}
          name={name}
          media={media}
          onRename={(text) => attachments.setCaption(field, media.id, text)}
          onRemove={() => onRemove(media.id, 'voice note')}
        />
      ))}
      <SourceRow buttons={buttons} />
    </>
  );
}

function Status({
  field,
  value,
  attachments,
  isFull,
}: AttachingProps & { isFull: boolean }): ReactNode {
  const progress = useObservable(attachments.progress, (all) => all[field.id]);
  const isAdding = useObservable(attachments.arrivals, (all) => Boolean(all[field.id]?.length));
  const { mediaKind = 'file' } = rulesOf(field);
  const hasStrip = mediaKind !== 'audio';
  const words = [
    isAdding && progress && `Adding ${progress.done + 1} of ${progress.total}`,
    isFull && MEDIA_FIELD_IS_FULL,
    hasStrip &&
      value.length > 1 &&
      `${counted(value.length, mediaKind, mediaKind === 'sketch' ? 'sketches' : undefined)} · Hold one to move it`,
    hasStrip &&
      value.length === 1 &&
      `1 ${mediaKind} · Tap it to ${mediaKind === 'photo' ? 'mark, crop or turn' : 'open'}`,
  ].find(Boolean);
  if (!words) return null;
  return (
    <Row>
      {isAdding && <Spinner label="Adding files" />}
      <Text small quiet flex={1}>
        {words}
      </Text>
    </Row>
  );
}

function mediaInput(Previews: (props: PreviewProps) => ReactNode, sources: Source[]) {
  function Attaching(props: AttachingProps): ReactNode {
    const { field, attachments } = props;
    const slides = useDraftSlides(attachments, field);
    const problems = useObservable(attachments.problems, (all) => all[field.id]);
    const arriving = useObservable(attachments.arrivals, (all) => all[field.id]?.length ?? 0);
    const isFull = slides.length + arriving >= LIMITS.mediaPerField;
    const isDrawing = useObservable(attachments.draft, (draft) =>
      Boolean(draft.unfinished?.[field.id]?.sketch),
    );
    const remove = useRemoval(attachments, field);
    const buttons = sources.map(({ label, icon, open }) => ({
      label,
      'aria-label': `${label} for ${field.name}`,
      icon,
      disabled: isFull,
      onPress: () => void open(attachments, field),
    }));
    return (
      <>
        {problems?.map((error, index) => (
          <Problem key={index} error={error} />
        ))}
        {isDrawing && (
          <Button
            label="Continue drawing"
            icon="brush"
            onPress={() => void drawInto(attachments, field)}
          />
        )}
        <Previews {...props} slides={slides} buttons={buttons} onRemove={remove} />
        <Status {...props} isFull={isFull} />
      </>
    );
  }
  return function MediaInput({ attachments, ...props }: InputProps<'photos'>): ReactNode {
    return attachments && <Attaching {...props} attachments={attachments} />;
  };
}

function GalleryDisplay({ field, value, media }: DisplayProps<'photos'>): ReactNode {
  const slides = slidesOf(field.name, recordsOf(value, media));
  return slides.length > 0 && <Gallery slides={slides} share={1 / 3} />;
}

function AudioDisplay({ field, value, media }: DisplayProps<'audio'>): ReactNode {
  return slidesOf(field.name, recordsOf(value, media)).map((note) => (
    <VoiceNote key={note.media.id} name={note.name} media={note.media} />
  ));
}

const photoCamera: Source = { label: 'Camera', icon: 'camera', open: photographInto };

const videoCamera: Source = {
  label: 'Camera',
  icon: 'videocam',
  open: (attachments, field) => attachments.pick(field, 'camera'),
};

const library: Source = {
  label: 'Library',
  icon: 'images',
  open: (attachments, field) => attachments.pick(field, 'library'),
};

const sketchPad: Source = { label: 'Draw', icon: 'brush', open: drawInto };

const pictures = (sources: Source[]): FieldViews<'photos'> => ({
  Input: mediaInput(Strip, sources),
  Display: GalleryDisplay,
  hasControls: true,
});

export const photos = pictures([photoCamera, library]);
export const videos = pictures([videoCamera, library]);
export const sketch = pictures([sketchPad]);
export const audio: FieldViews<'audio'> = {
  Input: mediaInput(VoiceNotes, [{ label: 'Record', icon: 'mic', open: recordInto }]),
  Display: AudioDisplay,
  hasControls: true,
};
