// Photos, videos, sketches and voice notes: the same frame around different previews and buttons.
import type { ReactNode } from 'react';

import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import type { IconName } from '@/catalog/fields/rules';
import type { FieldDef, Media, MediaById } from '@/catalog/types';

import { RADIUS, SPACE } from '@/constants/theme';
import type { Attachments } from '@/hooks/useEditor';
import { useObservable } from '@/hooks/useObservable';

import { Spinner } from '../Loaded';
import { Gallery } from '../media/Gallery';
import { MediaStrip } from '../media/MediaStrip';
import { recordInto } from '../media/Recorder';
import { SketchPad } from '../media/SketchPad';
import { VoiceNote } from '../media/VoiceNote';
import { runOrTell, present } from '../overlay';
import { Problem } from '../Problem';
import { Button, Row, Text } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

interface Source {
  label: string;
  icon: IconName;
  open(attachments: Attachments, field: FieldDef): Promise<unknown>;
}

type AttachingProps = InputProps<'photos'> & { attachments: Attachments };
type PreviewProps = AttachingProps & { media: Media[] };

const recordsOf = (ids: string[], byId: MediaById) => ids.flatMap((id) => byId[id] ?? []);

function Strip({ field, media, attachments, onChange }: PreviewProps): ReactNode {
  return (
    <MediaStrip
      name={field.name}
      media={media}
      onReorder={(ordered) => {
        // A file that arrived during the drag is not in `ordered`, and must stay.
        const ids = ordered.map(({ id }) => id);
        const current = attachments.idsIn(field);
        onChange([
          ...ids.filter((id) => current.includes(id)),
          ...current.filter((id) => !ids.includes(id)),
        ]);
      }}
      onRemove={({ id }) => attachments.remove(field, id)}
      onRotate={({ id }) =>
        runOrTell('Could not rotate the photo', () => attachments.rotate(field, id))
      }
    />
  );
}

function VoiceNotes({
  field,
  media,
  onRemove,
}: {
  field: FieldDef;
  media: Media[];
  onRemove?(id: string): void;
}): ReactNode {
  return media.map((note, index) => (
    <VoiceNote
      key={note.id}
      name={`${field.name} ${index + 1}`}
      media={note}
      onRemove={onRemove && (() => onRemove(note.id))}
    />
  ));
}

function mediaInput(Previews: (props: PreviewProps) => ReactNode, sources: Source[]) {
  function Attaching(props: AttachingProps): ReactNode {
    const { field, value, attachments } = props;
    const media = recordsOf(value, useObservable(attachments.media));
    const progress = useObservable(attachments.progress, (all) => all[field.id]);
    const problems = useObservable(attachments.problems, (all) => all[field.id]);
    const isFull = attachments.roomIn(field) <= 0;
    return (
      <>
        {media.length > 0 && <Previews {...props} media={media} />}
        <Row wrap>
          {sources.map(({ label, icon, open }) => (
            <Button
              key={label}
              small
              label={label}
              aria-label={`${label} for ${field.name}`}
              icon={icon}
              disabled={isFull}
              onPress={() => void open(attachments, field)}
            />
          ))}
          {progress && (
            <Row
              backgroundColor="neutral"
              borderRadius={RADIUS.round}
              paddingHorizontal={SPACE.gap}
              paddingVertical={SPACE.tight}
            >
              <Spinner label="Adding files" />
              <Text small>{`Adding ${progress.done + 1} of ${progress.total}`}</Text>
            </Row>
          )}
        </Row>
        {isFull && (
          <Text small quiet>
            {MEDIA_FIELD_IS_FULL}
          </Text>
        )}
        {problems?.map((error, index) => (
          <Problem key={index} error={error} />
        ))}
      </>
    );
  }
  return function MediaInput({ attachments, ...props }: InputProps<'photos'>): ReactNode {
    return attachments && <Attaching {...props} attachments={attachments} />;
  };
}

function GalleryDisplay({ field, value, media, onMakeCover }: DisplayProps<'photos'>): ReactNode {
  const records = recordsOf(value, media);
  const action =
    records[0]?.kind === 'photo' ? { label: 'Make collection cover', run: onMakeCover } : undefined;
  return (
    records.length > 0 && (
      <Gallery key={value.join()} name={field.name} media={records} action={action} />
    )
  );
}

function AudioDisplay({ field, value, media }: DisplayProps<'audio'>): ReactNode {
  return <VoiceNotes field={field} media={recordsOf(value, media)} />;
}

function AudioPreviews({ field, media, attachments }: PreviewProps): ReactNode {
  return (
    <VoiceNotes field={field} media={media} onRemove={(id) => attachments.remove(field, id)} />
  );
}

const pickers = (cameraIcon: IconName): Source[] => [
  {
    label: 'Camera',
    icon: cameraIcon,
    open: (attachments, field) => attachments.pick(field, 'camera'),
  },
  {
    label: 'Library',
    icon: 'images',
    open: (attachments, field) => attachments.pick(field, 'library'),
  },
];

const sketchPad: Source = {
  label: 'Draw',
  icon: 'brush',
  open: (attachments, field) =>
    present((close) => (
      <SketchPad
        onSave={(drawing) => attachments.addSketch(field, drawing)}
        onClose={() => close()}
      />
    )),
};

export const photos: FieldViews<'photos'> = {
  Input: mediaInput(Strip, pickers('camera')),
  Display: GalleryDisplay,
};
export const videos: FieldViews<'videos'> = {
  Input: mediaInput(Strip, pickers('videocam')),
  Display: GalleryDisplay,
};
export const sketch: FieldViews<'sketch'> = {
  Input: mediaInput(Strip, [sketchPad]),
  Display: GalleryDisplay,
};
export const audio: FieldViews<'audio'> = {
  Input: mediaInput(AudioPreviews, [{ label: 'Record', icon: 'mic', open: recordInto }]),
  Display: AudioDisplay,
};
