/** A failure whose message is written for the collector and shown as it stands. */
export class Refusal extends Error {}

/** Thrown through a long job when the collector presses Cancel. */
export class Cancelled extends Error {}

export const NOT_ENOUGH_STORAGE = 'Not enough storage';

const FULL_DISK =
  /disk is full|ENOSPC|no space (left|available)|not enough (storage|space)|out of space|quota/i;
const DAMAGE = /malformed|not a database|no such table|unsupported file format/i;

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isStorageFull(error: unknown): boolean {
  return FULL_DISK.test(messageOf(error));
}

/** SQLite's words for a damaged file. A SyntaxError comes from a stored value that is not JSON. */
export function isDamage(error: unknown): boolean {
  return error instanceof SyntaxError || DAMAGE.test(messageOf(error));
}

/** For `catch`: answers with `instead` where the database is damaged, and lets all else through. */
export function ifDamaged<T>(instead: T): (error: unknown) => T {
  return (error) => {
    if (isDamage(error)) return instead;
    throw error;
  };
}

export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isStorageFull(error)) return `${NOT_ENOUGH_STORAGE}. Free some space, then try again.`;
  return `Something went wrong: ${messageOf(error)}`;
}
