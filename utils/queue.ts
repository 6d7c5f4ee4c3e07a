import { limitAsync } from 'es-toolkit';

export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. The cast keeps each task's own result type. */
export const oneAtATime = (): Queue =>
  limitAsync((task: () => Promise<unknown>) => task(), 1) as Queue;
