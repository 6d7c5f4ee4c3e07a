import type { ReactNode } from 'react';

import { showDayOf } from '@/catalog/calendar';
import type { Media } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useSoundPlayer } from '@/device/useSoundPlayer';
import { useMediaUri } from '@/hooks/useMediaUri';
import { clockTime } from '@/utils/time';

import { runOrTell } from '../overlay';
import { Column, ErrorText, IconButton, Row, StepSlider, Text } from '../themed';

const SEEK_STEP_MS = 200;

export function VoiceNote({
  name,
  media,
  onRemove,
}: {
  name: string;
  media: Media;
  onRemove?(): void;
}): ReactNode {
  const uri = useMediaUri(media.localUri);
  const player = useSoundPlayer(uri);
  const durationMs = Math.max(media.durationMs ?? 0, player.positionMs);
  const time = `${clockTime(player.positionMs)} / ${clockTime(durationMs)}`;
  return (
    <Column backgroundColor="input" borderRadius={RADIUS.chip} padding={SPACE.tight}>
      <Row>
        <IconButton
          label={`${player.isPlaying ? 'Pause' : 'Play'} ${name}`}
          icon={player.isPlaying ? 'pause' : 'play'}
          tone="card"
          disabled={!uri}
          style={{ borderRadius: RADIUS.round }}
          onPress={() =>
            player.isPlaying ? player.pause() : runOrTell('Could not play', player.play)
          }
        />
        <StepSlider
          label={`Position in ${name}`}
          step={Math.round(player.positionMs / SEEK_STEP_MS)}
          last={Math.max(1, Math.ceil(durationMs / SEEK_STEP_MS))}
          spoken={time}
          onChange={(step) => player.seek(Math.min(step * SEEK_STEP_MS, durationMs))}
        />
        {onRemove && <IconButton label={`Remove ${name}`} icon="close" onPress={onRemove} />}
      </Row>
      <Row justifyContent="space-between" paddingHorizontal={SPACE.tight}>
        <Text small quiet>
          {time}
        </Text>
        <Text small quiet>
          {showDayOf(media.createdAt, deviceLocale())}
        </Text>
      </Row>
      <ErrorText>
        {player.hasFailed ? 'This recording cannot be played on this device.' : undefined}
      </ErrorText>
    </Column>
  );
}
