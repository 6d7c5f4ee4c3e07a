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
