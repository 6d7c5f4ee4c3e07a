import type { ReactNode } from 'react';

import { showDayOf } from '@/catalog/values/calendar';
import type { Media } from '@/catalog/types';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useIsFileMissing } from '@/hooks/useIsFileMissing';
import { useMediaUri } from '@/hooks/useMediaUri';

import { NameDialog, present } from '../overlay';
import { Column, Icon, IconButton, Row, Text } from '../themed';
import { Playback } from './Playback';

interface VoiceNoteProps {
  /** Its place in its field, which names its controls. */
  name: string;
  media: Media;
  onRename?(text: string): void;
  onRemove?(): void;
}

export function VoiceNote({ name, media, onRename, onRemove }: VoiceNoteProps): ReactNode {
  const uri = useMediaUri(media.localUri);
  const isMissing = useIsFileMissing(media.localUri);
  const day = showDayOf(media.createdAt, deviceLocale());

  const askForName = (onSubmit: (text: string) => void) =>
    present((close) => (
      <NameDialog
        title="Name this voice note"
        label="Voice note name"
        action="Save name"
        initial={media.caption ?? ''}
        onSubmit={onSubmit}
        onClose={() => close()}
      />
    ));

  return (
    <Column backgroundColor="card" borderRadius={RADIUS.chip} padding={SPACE.gap} gap={SPACE.hair}>
      <Row gap={0}>
        <Column flex={1} paddingLeft={SPACE.hair}>
          {media.caption ? <Text bold>{media.caption}</Text> : null}
          <Text small quiet>{`Recorded ${day}`}</Text>
        </Column>
        {onRename && (
          <IconButton
            label={`Rename ${name}`}
            icon="pencil"
            size={18}
            onPress={() => void askForName(onRename)}
          />
        )}
        {onRemove && <IconButton label={`Remove ${name}`} icon="close" onPress={onRemove} />}
      </Row>
      {isMissing ? (
        <Row minHeight={TOUCH} paddingLeft={SPACE.hair}>
          <Icon name="alert-circle" color="error" />
          <Text small flex={1}>
            This recording’s file is missing. A backup may still have it.
          </Text>
        </Row>
      ) : (
        <Playback name={name} uri={uri} durationMs={media.durationMs ?? 0} />
      )}
    </Column>
  );
}
