// The one passing message, such as "Saved" or "Deleted 3 items", with at most one action.
import { reportError } from '@/hooks/queryClient';
import { observable } from '@/utils/observable';

import { runOrTell } from './questions';

export interface Notice {
  message: string;
  action?: { label: string; run(): unknown };
  /** Called once when the notice goes without its action having run. */
  onEnd?(): unknown;
}

export const currentNotice = observable<Notice | null>(null);

export function endNotice(notice = currentNotice.get()): void {
  if (!notice || notice !== currentNotice.get()) return;
  currentNotice.set(null);
  (async () => notice.onEnd?.())().catch(reportError);
}

export function actOnNotice(notice: Notice): void {
  const { action } = notice;
  if (!action || notice !== currentNotice.get()) return;
  currentNotice.set(null);
  runOrTell(`${action.label} did not work`, () => action.run());
}

/** Ends the notice before it. Returns a function that ends this one, if it is still up. */
export function showNotice(given: Notice): () => void {
  const notice = { ...given };
  // The end of one notice may show another.
  while (currentNotice.get()) endNotice();
  currentNotice.set(notice);
  return () => endNotice(notice);
}
