// The drawing is in the draft after every stroke, and becomes a picture when it is kept.
import { useRef, useState, type ReactNode } from 'react';

import type { Size } from '@/catalog/media/photoEdit';
import type { FieldDef } from '@/catalog/types';
import { PAPER, RADIUS, SPACE } from '@/constants/theme';
import { useSubmit } from '@/hooks/useSubmit';
import type { Attachments } from '@/services/editor/attachments';

import { FullScreen, confirmLoss, present } from '../overlay';
import { Problem } from '../Problem';
import { Button, Column } from '../themed';
import { DrawingLayout } from './DrawingLayout';
import { DrawingSurface } from './DrawingSurface';
import { FIRST_PEN, inkOf } from './PenTools';
import { useStrokeHistory } from './useStrokeHistory';

interface SketchPadProps {
  attachments: Attachments;
  field: FieldDef;
  onClose(): void;
}

const QUESTION = ['Discard this sketch?', 'It has not been added to the item.'] as const;

function SketchPad({ attachments, field, onClose }: SketchPadProps): ReactNode {
  const [begun] = useState(() => attachments.sketchIn(field));
  const [pen, setPen] = useState(FIRST_PEN);
  const paper = useRef<Size>({ width: begun?.width ?? 0, height: begun?.height ?? 0 });
  const history = useStrokeHistory(begun?.strokes ?? [], (strokes) =>
    attachments.setSketch(field, strokes.length ? { ...paper.current, strokes } : undefined),
  );
  const { strokes } = history;

  const { submit, failure } = useSubmit(async () => {
    await attachments.keepSketch(field);
    onClose();
  });

  // The largest it has been, so that turning the phone crops nothing.
  function notePaper({ width, height }: Size): void {
    paper.current = {
      width: Math.max(width, paper.current.width),
      height: Math.max(height, paper.current.height),
    };
  }

  async function cancel(): Promise<void> {
    if (strokes.length && !(await confirmLoss(...QUESTION, 'Discard', 'Keep drawing'))) return;
    attachments.setSketch(field, undefined);
    onClose();
  }

  return (
    <FullScreen
      title="Sketch pad"
      onClose={() => void cancel()}
      action={
        <Button label="Keep" tone="confirm" disabled={!strokes.length} onPress={() => submit()} />
      }
    >
      <Problem error={failure} />
      <DrawingLayout history={history} pen={pen} onPen={setPen}>
        <Column flex={1} margin={SPACE.gap} borderRadius={RADIUS.card} raised>
          <Column flex={1} overflow="hidden" borderRadius={RADIUS.card} backgroundColor={PAPER}>
            <DrawingSurface
              strokes={strokes}
              ink={inkOf(pen, PAPER)}
              hint="Draw or write with a finger"
              onStroke={(stroke) => history.redraw([...strokes, stroke])}
              onSize={notePaper}
            />
          </Column>
        </Column>
      </DrawingLayout>
    </FullScreen>
  );
}

/** Takes up a drawing that was left unfinished. */
export function drawInto(attachments: Attachments, field: FieldDef): Promise<void> {
  return present((close) => (
    <SketchPad attachments={attachments} field={field} onClose={() => close()} />
  ));
}
