/** A failure whose message is written for the collector and shown as it stands. */
export class Refusal extends Error {}

/** Thrown through a long job when the collector presses Cancel. */
export class Cancelled extends Error {}

export const NOT_ENOUGH_STORAGE = 'Not enough storage';

const FULL_DISK =
  /disk is full|ENOSPC|no space left|not enough (storage|space)|out of space|quota/i;

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isStorageFull(error: unknown): boolean {
  return FULL_DISK.test(messageOf(error));
}

export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isStorageFull(error)) return `${NOT_ENOUGH_STORAGE}. Free some space, then try again.`;
  return `Something went wrong: ${messageOf(error)}`;
}
