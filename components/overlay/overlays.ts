// Sheets and dialogs are drawn inside the app, never as native modals, so the lock covers them.
import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { observable } from '@/utils/observable';

export interface Overlay {
  id: number;
  content: ReactNode;
  /** Answered, and on its way out. */
  isClosing: boolean;
  dismiss(): void;
}

export type Close<T> = (answer?: T) => void;

export const overlays = observable<Overlay[]>([]);
/** The overlay that a component is drawn in, if any. */
export const Layer = createContext<{ overlay: Overlay; isOnTop: boolean } | null>(null);
let lastId = 0;

/** Resolves with the overlay's answer, or with nothing if it was dismissed. */
export function present<T = void>(render: (close: Close<T>) => ReactNode): Promise<T | undefined> {
  const id = ++lastId;
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const close: Close<T> = (answer) => {
      overlays.set(
        overlays
          .get()
          .map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
      resolve(answer);
    };
    overlays.set([
      ...overlays.get(),
      { id, content: render(close), isClosing: false, dismiss: () => close() },
    ]);
  });
}

export function removeOverlay(id: number): void {
  overlays.set(overlays.get().filter((overlay) => overlay.id !== id));
}

export function dismissOverlays(): void {
  overlays.get().forEach((overlay) => overlay.dismiss());
}
