import type { Write } from '@/device/files/writeFile';
import { giveWay, type Job } from '@/utils/job';

import type { WriteBytes } from './readZip';

export function cancellable(write: Write, job: Job): Write {
  return (bytes) => giveWay(job).then(() => write(bytes));
}

export const zipSink = (write: WriteBytes) => new WritableStream<Uint8Array>({ write });
