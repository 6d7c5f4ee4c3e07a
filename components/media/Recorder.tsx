import { useEffect, useState, type ReactNode } from 'react';

import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import type { FieldDef } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { tick } from '@/device/input/haptics';
import type { Take } from '@/device/sound/microphone';
import { useMicrophone } from '@/device/sound/useMicrophone';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useObservable } from '@/hooks/useObservable';
import { useTakes } from '@/hooks/useTakes';
import type { Attachments } from '@/services/editor/attachments';
import type { HeardTake } from '@/services/editor/takes';
import { until } from '@/utils/until';

import { Sheet, confirmLoss, present, tell } from '../overlay';
import { Problem } from '../Problem';
import { Button, Column, Labelled, Row, Text, TextField } from '../themed';
import { Playback } from './Playback';
import { RecordingPanel } from './RecordingPanel';

const ENDINGS: Partial<Record<Take['ending'], string>> = {
  limit: `Recording stopped at the limit of ${LIMITS.audioMs / 60_000} minutes.`,
  interrupted: 'Recording was interrupted. What was recorded is here.',
};

function remarkOn({ take, stored, replaced }: HeardTake): string {
  if (!stored) return 'This take is not saved yet. It waits here while you make room.';
  const replacing = replaced && 'This take replaces the one before. Discard goes back to that one.';
  return [ENDINGS[take.ending], replacing].filter(Boolean).join(' ');
}

function TakeCard({ heard }: { heard: HeardTake }): ReactNode {
  const { take, stored } = heard;
  const storedUri = useMediaUri(stored?.localUri);
  const remark = remarkOn(heard);
  return (
    <>
      {remark ? <Text quiet>{remark}</Text> : null}
      <Column backgroundColor="input" borderRadius={RADIUS.card} padding={SPACE.gap}>
        <Playback
          name="this take"
          uri={stored ? storedUri : take.uri}
          durationMs={take.durationMs}
          levels={take.levels}
        />
      </Column>
    </>
  );
}

interface RecorderProps {
  attachments: Attachments;
  field: FieldDef;
  onClose(): void;
}

function Recorder({ attachments, field, onClose }: RecorderProps): ReactNode {
  const takes = useTakes(attachments, field);
  const microphone = useMicrophone({
    onTake: (take) => void takes.add(take),
    onFailure: (error) => takes.setFailure(error),
  });
  const isIdle = useObservable(microphone.state, ({ phase }) => phase === 'idle');
  const { takes: heard, isStoring, failure } = useObservable(takes.state);
  const [name, setName] = useState('');
  const latest = heard.at(-1);

  useEffect(() => void microphone.start().then(tick), [microphone]);

  function record(): void {
    takes.setFailure(null);
    void microphone.start().then(tick);
  }

  function leave(): void {
    // It may still be starting, and must not record while the sheet slides away.
    void microphone.abandon();
    takes.end();
    onClose();
  }

  async function cancel(): Promise<void> {
    await microphone.stop('cancelled');
    // Android fails to stop a very short take, which is of no interest here.
    takes.setFailure(null);
    if (!takes.latest) leave();
  }

  function discard(): void {
    takes.discardLatest();
    if (!takes.latest) leave();
  }

  async function close(): Promise<void> {
    if (latest && !latest.stored) {
      const question = ['Discard this take?', 'It could not be saved yet.'] as const;
      if (!(await confirmLoss(...question, 'Discard', 'Go back'))) return;
      takes.discardLatest();
    }
    await microphone.stop();
    // Stop may have been tapped a moment ago, and its take is still on the way.
    await until(microphone.state, ({ phase }) => phase !== 'stopping');
    await until(takes.state, (state) => !state.isStoring);
    const hasJustFailed = ![null, failure].includes(takes.state.get().failure);
    if (!hasJustFailed) leave();
  }

  return (
    <Sheet title="Voice note" closeLabel="Close" isPinned onClose={() => void close()}>
      <Problem error={failure} />
      {!latest || !isIdle || isStoring ? (
        <RecordingPanel
          microphone={microphone}
          isStoring={isStoring}
          onRecord={record}
          onCancel={() => void cancel()}
        />
      ) : (
        <Column key={latest.take.uri} gap={SPACE.inset}>
          <TakeCard heard={latest} />
          <Labelled label="Name (optional)">
            <TextField
              label="Voice note name"
              placeholder="Where I found it"
              value={name}
              maxLength={LIMITS.captionLength}
              returnKeyType="done"
              onChangeText={(text) => {
                setName(text);
                takes.rename(text);
              }}
            />
          </Labelled>
          <Row wrap>
            <Button grow label="Discard" icon="trash" tone="danger" onPress={discard} />
            {latest.stored && <Button grow label="Record again" icon="mic" onPress={record} />}
          </Row>
          {latest.stored ? (
            <Button label="Keep" icon="checkmark" tone="confirm" onPress={leave} />
          ) : (
            <Button
              label="Try again"
              icon="refresh"
              tone="confirm"
              onPress={() => void takes.storeAgain()}
            />
          )}
        </Column>
      )}
    </Sheet>
  );
}

export async function recordInto(attachments: Attachments, field: FieldDef): Promise<void> {
  if (attachments.roomIn(field) <= 0) return tell(`${field.name} is full`, MEDIA_FIELD_IS_FULL);
  await present((close) => (
    <Recorder attachments={attachments} field={field} onClose={() => close()} />
  ));
}
