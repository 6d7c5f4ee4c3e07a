import type { Job } from '@/utils/job';
import { asRunningJob } from '@/utils/runningJobs';

import { withProgress } from './withProgress';

const QUICK_MS = 300;

/** Like `withProgress` with Cancel, but work that is quickly done flashes no dialog. */
export async function withProgressIfLong<T>(
  title: string,
  work: (job: Job) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let shown: Job = {};
  const outcome = asRunningJob(
    () => work({ signal: controller.signal, onProgress: (...step) => shown.onProgress?.(...step) }),
    controller,
  );
  const follow = async (job: Job) => {
    shown = job;
    job.signal?.addEventListener('abort', () => controller.abort());
    await Promise.allSettled([outcome]);
  };
  const timer = setTimeout(() => void withProgress(title, follow, { cancellable: true }), QUICK_MS);
  try {
    return await outcome;
  } finally {
    clearTimeout(timer);
  }
}
