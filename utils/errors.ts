/** A failure whose message is written for the collector and shown as it stands. */
export class Refusal extends Error {}

/** Thrown through a long job when the collector presses Cancel. */
export class Cancelled extends Error {}

const NOT_ENOUGH_STORAGE = 'Not enough storage';

export class StorageFull extends Error {
  constructor(cause: unknown) {
    super(NOT_ENOUGH_STORAGE, { cause });
  }
}

/** The database's file does not hold what was written to it. */
export class DatabaseDamaged extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Browsers name the failure, and Android's modules pass on the system's code for it. */
export function isStorageFull(error: unknown): boolean {
  if (error instanceof Refusal) return false;
  const { name } = (error ?? {}) as { name?: string };
  return (
    error instanceof StorageFull ||
    name === 'QuotaExceededError' ||
    /\bENOSPC \(/.test(messageOf(error))
  );
}

/** For what a query throws. A SyntaxError comes from a stored value that is no longer JSON. */
export function isDamage(error: unknown): boolean {
  return error instanceof DatabaseDamaged || error instanceof SyntaxError;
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
  if (error instanceof DatabaseDamaged)
    return 'The catalogue is damaged. Close the app and open it again.';
  return `Something went wrong: ${messageOf(error)}`;
}
