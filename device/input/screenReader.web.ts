/** A browser does not tell. */
export async function isScreenReaderOn(): Promise<boolean> {
  return false;
}

/** A browser reads live regions instead. */
export function announce(_message: string): void {}
