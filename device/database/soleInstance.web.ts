import { Refusal } from '@/utils/errors';

const RELOAD_GRACE_MS = 1_500;
let isClaimed = false;

/** Only one tab can open the database. The lock is held until this tab closes. */
export function claimStorage(): Promise<void> {
  if (isClaimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('catalog', { signal: AbortSignal.timeout(RELOAD_GRACE_MS) }, () => {
        isClaimed = true;
        // Asks the browser not to evict the catalogue when disk space runs low.
        void navigator.storage.persist();
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() =>
        reject(
          new Refusal('The catalogue is open in another tab. Close that tab, then try again.'),
        ),
      );
  });
}
