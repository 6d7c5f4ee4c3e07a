/** A browser has no keychain, so the database holds the only copy. */
export function keepSecureCopy(): Promise<void> {
  return Promise.resolve();
}
