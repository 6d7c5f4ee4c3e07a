// The recorder while the microphone is open, or ready to be.
import type { ReactNode } from 'react';

import type { IconName } from '@/catalog/fields/rules';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { Microphone } from '@/device/sound/microphone';
import { useObservable } from '@/hooks/useObservable';
import { clockTime } from '@/utils/time';

import { Column, Dot, Icon, Row, Text, Touchable, type Tone } from '../themed';
import { Waveform } from './Waveform';

const BARS = 44;
const WARNING_MS = 60_000;
/** The two stand side by side where there is room, so that Stop is in view on a sideways phone. */
const HALF = { flexGrow: 1, flexShrink: 1, flexBasis: 250, maxWidth: 340 };

interface RoundButtonProps {
  label: string;
  icon: IconName;
  tone: Tone;
  size: number;
  disabled?: boolean;
  onPress(): void;
}

function RoundButton({ label, icon, size, ...rest }: RoundButtonProps): ReactNode {
  return (
    <Column flex={1} alignItems="center" gap={SPACE.hair}>
      <Touchable aria-label={label} round centered width={size} height={size} {...rest}>
        <Icon name={icon} size={size * 0.42} />
      </Touchable>
      <Text small quiet centered aria-hidden>
        {label}
      </Text>
    </Column>
  );
}

const STATUS = {
  idle: 'Ready',
  starting: 'Starting',
  recording: 'Recording',
  paused: 'Paused',
  stopping: 'Finishing',
};

interface RecordingPanelProps {
  microphone: Microphone;
  /** The take has ended, and is on its way into the draft. */
  isStoring: boolean;
  onRecord(): void;
  onCancel(): void;
}

export function RecordingPanel({
  microphone,
  isStoring,
  onRecord,
  onCancel,
}: RecordingPanelProps): ReactNode {
  const { phase: ownPhase, durationMs, levels } = useObservable(microphone.state);
  const phase = isStoring ? 'stopping' : ownPhase;
  const [isRecording, isPaused] = [phase === 'recording', phase === 'paused'];
  const isLive = isRecording || isPaused;
  const leftMs = LIMITS.audioMs - durationMs;
  const limit =
    leftMs > WARNING_MS ? `up to ${clockTime(LIMITS.audioMs)}` : `${clockTime(leftMs)} left`;
  const recent = [...Array<number>(BARS).fill(0), ...levels.slice(-BARS)].slice(-BARS);
  return (
    <Row wrap justifyContent="center" gap={SPACE.inset}>
      <Column {...HALF} gap={SPACE.inset}>
        <Column alignItems="center">
          <Text bold fontSize={48} role="timer" fontVariant={['tabular-nums']}>
            {clockTime(durationMs)}
          </Text>
          <Row>
            <Dot backgroundColor={isRecording ? 'progress' : 'neutralPressed'} />
            <Text small quiet>{`${STATUS[phase]} · ${limit}`}</Text>
          </Row>
        </Column>
        <Waveform
          levels={recent}
          height={72}
          isLit={(bar) => isRecording && bar >= BARS - levels.length}
        />
      </Column>
      <Row {...HALF}>
        <RoundButton
          label="Cancel"
          icon="trash"
          tone="danger"
          size={54}
          disabled={!isLive}
          onPress={onCancel}
        />
        {phase === 'idle' ? (
          <RoundButton label="Record" icon="mic" tone="confirm" size={78} onPress={onRecord} />
        ) : (
          <RoundButton
            label="Stop"
            icon="stop"
            tone="confirm"
            size={78}
            disabled={!isLive}
            onPress={() => void microphone.stop()}
          />
        )}
        <RoundButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'mic' : 'pause'}
          tone="action"
          size={54}
          disabled={!isLive}
          onPress={() => (isPaused ? microphone.resume() : microphone.pause())}
        />
      </Row>
    </Row>
  );
}
