import { useState, type ReactNode } from 'react';

import type { Stroke } from '@/catalog/media/strokes';
import { SPACE } from '@/constants/theme';

import { Button, IconButton, Row } from '../themed';

export interface StrokeHistory {
  strokes: Stroke[];
  redraw(strokes: Stroke[]): void;
  undo?(): void;
  redo?(): void;
}

/** Each page is the whole drawing after one step, so Undo brings back a cleared page too. */
export function useStrokeHistory(
  initial: Stroke[],
  onChange: (strokes: Stroke[]) => void,
): StrokeHistory {
  const [{ pages, shown }, setHistory] = useState({ pages: [initial], shown: 0 });
  function show(index: number, among = pages): void {
    setHistory({ pages: among, shown: index });
    onChange(among[index]!);
  }
  return {
    strokes: pages[shown]!,
    redraw: (strokes) => show(shown + 1, [...pages.slice(0, shown + 1), strokes]),
    undo: pages[shown - 1] && (() => show(shown - 1)),
    redo: pages[shown + 1] && (() => show(shown + 1)),
  };
}

export function HistoryButtons({ strokes, redraw, undo, redo }: StrokeHistory): ReactNode {
  return (
    <Row gap={SPACE.hair} paddingHorizontal={SPACE.hair}>
      <IconButton label="Undo" icon="arrow-undo" disabled={!undo} onPress={undo} />
      <IconButton label="Redo" icon="arrow-redo" disabled={!redo} onPress={redo} />
      <Button
        label="Clear"
        icon="trash"
        tone="clear"
        marginLeft="auto"
        disabled={!strokes.length}
        onPress={() => redraw([])}
      />
    </Row>
  );
}
