import type { KeyboardEvent } from 'react';

const PAGES_ACROSS = 10;

/** What lets a slider be moved without dragging it: here, the keyboard. */
export function adjustable(step: number, last: number, moveTo: (step: number) => void): object {
  const page = Math.ceil(last / PAGES_ACROSS);
  const targets: Record<string, number> = {
    ArrowRight: step + 1,
    ArrowUp: step + 1,
    ArrowLeft: step - 1,
    ArrowDown: step - 1,
    PageUp: step + page,
    PageDown: step - page,
    Home: 0,
    End: last,
  };
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': 0,
    'aria-valuemax': last,
    'aria-valuenow': step,
    onKeyDown(event: KeyboardEvent) {
      const target = targets[event.key];
      if (target === undefined) return;
      event.preventDefault();
      moveTo(target);
    },
  };
}
