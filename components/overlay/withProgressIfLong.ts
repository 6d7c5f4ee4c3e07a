import type { Job } from '@/utils/job';

import { withProgress } from './withProgress';

/** For work that is usually quick, and can be cancelled when it is not. */
export function withProgressIfLong<T>(title: string, work: (job: Job) => Promise<T>): Promise<T> {
  return withProgress(title, work, { cancellable: true, dialogAfterMs: 300 });
}
