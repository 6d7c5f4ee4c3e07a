import { useMemo, type ReactNode } from 'react';

import { useSoundPlayer } from '@/device/sound/useSoundPlayer';
import { clockTime } from '@/utils/time';

import { runOrTell } from '../overlay';
import { ErrorText, IconButton, Row, StepSlider, Text } from '../themed';
import { Waveform, peaksOf } from './Waveform';

const SEEK_STEP_MS = 200;
const BARS = 26;

interface PlaybackProps {
  name: string;
  uri: string | undefined;
  durationMs: number;
  /** How loud it was along the way, which is known only for a fresh take. */
  levels?: number[];
}

export function Playback({ name, uri, durationMs, levels }: PlaybackProps): ReactNode {
  const player = useSoundPlayer(uri);
  const peaks = useMemo(() => levels && peaksOf(levels, BARS), [levels]);
  const lengthMs = Math.max(durationMs, player.positionMs);
  const time = `${clockTime(player.positionMs)} / ${clockTime(lengthMs)}`;
  const isPlayed = (bar: number) => bar / BARS < player.positionMs / lengthMs;
  return (
    <>
      <Row>
        <IconButton
          label={`${player.isPlaying ? 'Pause' : 'Play'} ${name}`}
          icon={player.isPlaying ? 'pause' : 'play'}
          tone="action"
          round
          disabled={!uri}
          onPress={() =>
            player.isPlaying ? player.pause() : runOrTell('Could not play', player.play)
          }
        />
        <StepSlider
          label={`Position in ${name}`}
          step={Math.round(player.positionMs / SEEK_STEP_MS)}
          last={Math.max(1, Math.ceil(lengthMs / SEEK_STEP_MS))}
          spoken={time}
          thumbSize={14}
          track={peaks && <Waveform levels={peaks} height={40} isLit={isPlayed} />}
          onChange={(step) => player.seek(Math.min(step * SEEK_STEP_MS, lengthMs))}
        />
        <Text small quiet fontVariant={['tabular-nums']}>
          {time}
        </Text>
      </Row>
      <ErrorText>
        {player.hasFailed ? 'This recording cannot be played on this device.' : undefined}
      </ErrorText>
    </>
  );
}
