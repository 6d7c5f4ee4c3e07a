import { useState } from 'react';

import { tick } from '@/device/input/haptics';

export interface Dragging {
  lift(): void;
  drop(hasMoved: boolean): void;
  noteMovement(): void;
  unlessDragged(tap: () => void): () => void;
}

const TAP_AFTER_DRAG_MS = 300;

/** Haptics for a drag, and a guard against the tap that a browser sends when one ends. */
export function useDragging(): Dragging {
  const [dragging] = useState((): Dragging => {
    let busyUntil = 0;
    const noteMovement = () => void (busyUntil = Date.now() + TAP_AFTER_DRAG_MS);
    return {
      noteMovement,
      lift: tick,
      drop(hasMoved) {
        if (hasMoved) noteMovement();
        tick();
      },
      unlessDragged: (tap) => () => {
        if (Date.now() >= busyUntil) tap();
      },
    };
  });
  return dragging;
}
