// The screen of a run along a shelf: the camera, or one field under the figure that it is for.
import { useEffect, type ReactNode } from 'react';

import { holdsFiles } from '@/catalog/fields/traits';
import { likenessOf } from '@/catalog/finding/likeness';
import { subtitleOf, titleOf, type MediaFiles } from '@/catalog/item/items';
import type { FieldSpec } from '@/catalog/template/templates';
import type { Template } from '@/catalog/types';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useShelfRun } from '@/hooks/useFieldEdit';
import { useObservable } from '@/hooks/useObservable';
import type { RunState, ShelfRun } from '@/services/editor/shelfRun';
import { counted, dotted, thousands } from '@/utils/words';

import { PhotoCamera } from '../camera/PhotoCamera';
import { fieldLabel } from '../fields/fieldLabel';
import { LoneInput } from '../fields/LoneInput';
import { ItemSummary } from '../items/ItemSummary';
import { KeyboardBar, useKeyboardBarHeight } from '../KeyboardBar';
import { FullScreen, confirmLoss, showNotice } from '../overlay';
import { Problem } from '../Problem';
import { ScrollBody } from '../Screen';
import { Button, Card, Column, IconButton, Meter, Row, Text } from '../themed';

export interface RunPlan {
  template: Template;
  seqs: Int32Array | number[];
  spec: FieldSpec;
}

interface StepProps {
  run: ShelfRun;
  state: RunState;
  count: number;
}

const placeOf = ({ state, count }: StepProps) =>
  `${thousands(Math.max(state.index, 0) + 1)} of ${thousands(count)}`;

function Steps({ run, state: { index, edit } }: StepProps): ReactNode {
  async function skip(): Promise<void> {
    const losesShots = edit && holdsFiles(edit.field) && edit.isTouched;
    const message = 'The photos just taken of it will be lost.';
    if (!losesShots || (await confirmLoss('Skip this item?', message, 'Skip'))) await run.skip();
  }
  return (
    <Row>
      <IconButton
        label="Previous"
        icon="chevron-back"
        tone="neutral"
        disabled={index <= 0}
        onPress={() => void run.previous()}
      />
      <Button label="Skip" tone="neutral" flex={1} onPress={() => void skip()} />
      <Button
        label="Next"
        icon="arrow-forward"
        tone="confirm"
        flex={2}
        onPress={() => void run.next()}
      />
    </Row>
  );
}

function CameraStep(props: StepProps): ReactNode {
  const { run, state } = props;
  const { edit, isBusy, failure } = state;
  if (!edit) return <FieldStep {...props} />;
  const { template, values } = edit.session.stored;
  const { variant } = likenessOf(values, template.fields);
  return (
    <PhotoCamera
      // A shot taken while the item is being saved would belong to neither.
      attachments={isBusy ? undefined : edit.session.attachments}
      field={edit.field}
      title={titleOf(values, template)}
      subtitle={dotted(
        placeOf(props),
        variant,
        subtitleOf(values, template.fields, deviceLocale()),
      )}
      onClose={() => void run.finish()}
    >
      <Problem error={failure} />
      <Steps {...props} />
    </PhotoCamera>
  );
}

function FieldStep(props: StepProps): ReactNode {
  const { run, state, count } = props;
  const { edit, index, isRefused, failure } = state;
  const barHeight = useKeyboardBarHeight();
  const finish = () => void run.finish();
  const stored = edit?.session.stored;
  const files: MediaFiles = stored?.media.map((one) => [one.id, one.localUri, one.thumbUri]) ?? [];
  return (
    <FullScreen
      title={placeOf(props)}
      left={false}
      action={<Button label="Done" tone="confirm" onPress={finish} />}
      onClose={finish}
    >
      <Meter share={(index + 1) / count} height={3} />
      <ScrollBody barHeight={barHeight}>
        {edit && stored && (
          <>
            <Card padding={0} overflow="hidden">
              <ItemSummary values={stored.values} fields={stored.template.fields} files={files} />
            </Card>
            <Column key={index} gap={SPACE.tight}>
              <Text small quiet>
                {fieldLabel(edit.field)}
              </Text>
              <LoneInput
                edit={edit}
                showsError={isRefused}
                submitKey="next"
                onSubmit={() => void run.next()}
              />
            </Column>
          </>
        )}
        <Problem error={failure} />
      </ScrollBody>
      <KeyboardBar>
        <Steps {...props} />
      </KeyboardBar>
    </FullScreen>
  );
}

export function Run({ template, seqs, spec, onOver }: RunPlan & { onOver(): void }): ReactNode {
  const run = useShelfRun(template.collection.id, seqs, spec);
  const state = useObservable(run.state);
  useEffect(() => {
    if (!state.isOver) return;
    onOver();
    if (run.savedCount) showNotice({ message: `Saved ${counted(run.savedCount, 'item')}` });
  }, [state.isOver, run, onOver]);
  const Step = holdsFiles(spec) ? CameraStep : FieldStep;
  return <Step run={run} state={state} count={seqs.length} />;
}
