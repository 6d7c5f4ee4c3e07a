// Each take goes into the draft the moment it ends. Keep and Discard only decide which one stays.
import { useEffect, useState, type ReactNode } from 'react';

import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import type { FieldDef, Media } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { tick } from '@/device/haptics';
import type { Take } from '@/device/microphone';
import { useMicrophone } from '@/device/useMicrophone';
import type { Attachments } from '@/hooks/useEditor';
import { useObservable } from '@/hooks/useObservable';
import { clockTime } from '@/utils/time';
import { until } from '@/utils/until';

import { Spinner } from '../Loaded';
import { Sheet, present, tell } from '../overlay';
import { Problem } from '../Problem';
import { Button, Column, Meter, Row, Text } from '../themed';
import { VoiceNote } from './VoiceNote';

const ENDINGS: Record<Take['ending'], string> = {
  stopped: '',
  limit: `Recording stopped at the limit of ${LIMITS.audioMs / 60_000} minutes.`,
  interrupted: 'Recording was interrupted. What was recorded is here.',
};

function Recorder({
  attachments,
  field,
  onClose,
}: {
  attachments: Attachments;
  field: FieldDef;
  onClose(): void;
}): ReactNode {
  const [takes, setTakes] = useState<{ media: Media; ending: Take['ending'] }[]>([]);
  const [failure, setFailure] = useState<unknown>(null);
  const microphone = useMicrophone({
    onFailure: setFailure,
    onTake: (take) =>
      void attachments
        .addTake(field, take)
        .then(
          (media) => media && setTakes((earlier) => [...earlier, { media, ending: take.ending }]),
          setFailure,
        ),
  });
  const { phase, durationMs, level } = useObservable(microphone.state);
  const isStoring = useObservable(attachments.progress, (all) => field.id in all);
  const latest = takes[takes.length - 1];

  useEffect(() => void microphone.start().then(tick), [microphone]);

  function record(): void {
    setFailure(null);
    void microphone.start().then(tick);
  }

  function keep(): void {
    for (const { media } of takes.slice(0, -1)) attachments.remove(field, media.id);
    onClose();
  }

  function discard(): void {
    if (latest) attachments.remove(field, latest.media.id);
    setTakes(takes.slice(0, -1));
    if (takes.length <= 1) onClose();
  }

  async function close(): Promise<void> {
    await microphone.abandon();
    // Stop may have been tapped a moment ago, and its take is still on the way.
    await until(microphone.state, (state) => state.phase !== 'stopping');
    onClose();
  }

  function body(): ReactNode {
    if (phase === 'recording' || phase === 'paused') {
      const isPaused = phase === 'paused';
      return (
        <Column gap={SPACE.inset}>
          <Column alignItems="center">
            <Text bold fontSize={44} role="timer" fontVariant={['tabular-nums']}>
              {clockTime(durationMs)}
            </Text>
            <Text
              small
              quiet
            >{`${isPaused ? 'Paused' : 'Recording'} · up to ${clockTime(LIMITS.audioMs)}`}</Text>
          </Column>
          <Meter testID="level" share={level} />
          <Row>
            <Button
              grow
              label={isPaused ? 'Resume' : 'Pause'}
              icon={isPaused ? 'mic' : 'pause'}
              onPress={() => (isPaused ? microphone.resume() : microphone.pause())}
            />
            <Button
              grow
              label="Stop"
              icon="stop"
              tone="confirm"
              onPress={() => void microphone.stop()}
            />
          </Row>
        </Column>
      );
    }
    if (phase !== 'idle' || isStoring) return <Spinner />;
    if (!latest) return <Button label="Record" icon="mic" onPress={record} />;
    return (
      <Column gap={SPACE.inset}>
        {ENDINGS[latest.ending] ? <Text quiet>{ENDINGS[latest.ending]}</Text> : null}
        <VoiceNote key={latest.media.id} name="this take" media={latest.media} />
        <Row wrap>
          <Button grow label="Discard" icon="trash" tone="danger" onPress={discard} />
          <Button grow label="Record again" icon="mic" onPress={record} />
        </Row>
        <Button label="Keep" icon="checkmark" tone="confirm" onPress={keep} />
      </Column>
    );
  }

  return (
    <Sheet title="Voice note" closeLabel="Close" isPinned onClose={() => void close()}>
      <Problem error={failure} />
      <Column minHeight={180} justifyContent="center">
        {body()}
      </Column>
    </Sheet>
  );
}

export async function recordInto(attachments: Attachments, field: FieldDef): Promise<void> {
  if (attachments.roomIn(field) <= 0) return tell(`${field.name} is full`, MEDIA_FIELD_IS_FULL);
  await present((close) => (
    <Recorder attachments={attachments} field={field} onClose={() => close()} />
  ));
}
