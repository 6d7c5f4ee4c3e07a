import { delay } from 'es-toolkit';

import { Cancelled } from './errors';

/** How a long operation reports its progress and learns that it was cancelled. */
export interface Job {
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}

export function stopIfCancelled(job: Job): void {
  if (job.signal?.aborted) throw new Cancelled();
}

export function advance(job: Job, done: number, total: number): void {
  stopIfCancelled(job);
  job.onProgress?.(done, total);
}

const LONGEST_STRETCH_MS = 50;
let lastTurnAt = 0;

/** The screen has just had a turn, so short work need not wait for a timer, which Android may hold. */
export function startStretch(): void {
  lastTurnAt = performance.now();
}

/** For long loops: lets the screen draw, and Cancel be pressed, if it has waited long enough. */
export async function giveWay(job: Job = {}): Promise<void> {
  if (performance.now() - lastTurnAt > LONGEST_STRETCH_MS) {
    await delay(0);
    startStretch();
  }
  stopIfCancelled(job);
}
