// Sheets and the keyboard change the list behind them. What they hide of it need not be drawn first.
import type { ReactNode } from 'react';

import { present } from '@/components/overlay';
import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/utils/observable';

/** Of the screen's height. Few keyboards take less. */
const KEYBOARD_SHARE = 0.35;

const shares = observable({ sheet: 0, keyboard: 0 });

const cover = (part: keyof ReturnType<typeof shares.get>, share: number) =>
  shares.set({ ...shares.get(), [part]: share });

export const noteTyping = (isTyping: boolean): void =>
  cover('keyboard', isTyping ? KEYBOARD_SHARE : 0);

/** `share` is how much of the screen's height the sheet takes. */
export function presentOverList(share: number, render: (close: () => void) => ReactNode): void {
  cover('sheet', share);
  void present((close) => render(() => close())).finally(() => cover('sheet', 0));
}

export function useCoveredShare(): number {
  return useObservable(shares, ({ sheet, keyboard }) => Math.max(sheet, keyboard));
}
