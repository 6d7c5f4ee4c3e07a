import { useRef, useState, type ReactNode } from 'react';

import { SPACE } from '@/constants/theme';
import type { Drawing, Stroke } from '@/device/sketch/sketchTypes';
import { useSubmit } from '@/hooks/useSubmit';

import { FullScreen, confirmLoss } from '../overlay';
import { Problem } from '../Problem';
import { Button, Column, IconButton, Row } from '../themed';
import { SketchPaper, type SketchPaperHandle } from './SketchPaper';
import { FIRST_PEN, SketchTools, inkOf } from './SketchTools';

export function SketchPad({
  onSave,
  onClose,
}: {
  onSave(drawing: Drawing): Promise<unknown>;
  onClose(): void;
}): ReactNode {
  const paper = useRef<SketchPaperHandle>(null);
  const [pen, setPen] = useState(FIRST_PEN);
  // Each page is the whole drawing after one step, so Undo brings back a cleared page too.
  const [history, setHistory] = useState({ pages: [[]] as Stroke[][], shown: 0 });
  const strokes = history.pages[history.shown] ?? [];

  const { submit, failure } = useSubmit(async () => {
    const drawing = paper.current?.toDrawing();
    if (!drawing) return;
    await onSave(drawing);
    onClose();
  });

  function redraw(change: (page: Stroke[]) => Stroke[]): void {
    setHistory(({ pages, shown }) => ({
      pages: [...pages.slice(0, shown + 1), change(pages[shown] ?? [])],
      shown: shown + 1,
    }));
  }

  const turnPage = (by: number) => setHistory({ ...history, shown: history.shown + by });

  async function cancel(): Promise<void> {
    if (
      !strokes.length ||
      (await confirmLoss(
        'Discard this sketch?',
        'It has not been added to the item.',
        'Discard',
        'Keep drawing',
      ))
    )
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
      <Column paddingHorizontal={SPACE.gap} paddingTop={SPACE.hair} marginBottom={-SPACE.tight}>
        <Problem error={failure} />
        <Row gap={SPACE.hair}>
          <IconButton
            label="Undo"
            icon="arrow-undo"
            disabled={!history.shown}
            onPress={() => turnPage(-1)}
          />
          <IconButton
            label="Redo"
            icon="arrow-redo"
            disabled={history.shown === history.pages.length - 1}
            onPress={() => turnPage(1)}
          />
          <Button
            label="Clear"
            icon="trash"
            tone="clear"
            marginLeft="auto"
            disabled={!strokes.length}
            onPress={() => redraw(() => [])}
          />
        </Row>
      </Column>
      <SketchPaper
        strokes={strokes}
        ink={inkOf(pen)}
        handle={paper}
        onStroke={(stroke) => redraw((page) => [...page, stroke])}
      />
      <SketchTools pen={pen} onChange={setPen} />
    </FullScreen>
  );
}
