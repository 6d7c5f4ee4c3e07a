import { useState } from 'react';

import type { Stroke } from '@/catalog/media/strokes';

export interface StrokeHistory {
  strokes: Stroke[];
  redraw(strokes: Stroke[]): void;
  undo?(): void;
  redo?(): void;
}

/** Each version is the whole drawing after one step, so Undo also covers Clear. */
export function useStrokeHistory(
  initial: Stroke[],
  onChange: (strokes: Stroke[]) => void,
): StrokeHistory {
  const [{ versions, shown }, setHistory] = useState({ versions: [initial], shown: 0 });
  function show(index: number, among = versions): void {
    setHistory({ versions: among, shown: index });
    onChange(among[index]!);
  }
  return {
    strokes: versions[shown]!,
    redraw: (strokes) => show(shown + 1, [...versions.slice(0, shown + 1), strokes]),
    undo: versions[shown - 1] && (() => show(shown - 1)),
    redo: versions[shown + 1] && (() => show(shown + 1)),
  };
}
