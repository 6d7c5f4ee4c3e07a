/** A phone runs one copy of the app, so its storage is always free to use. */
export function claimStorage(): Promise<void> {
  return Promise.resolve();
}
