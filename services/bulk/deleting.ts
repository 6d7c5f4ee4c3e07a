import type { Job } from '@/utils/job';

import { changing, writeUndoably, type Undo } from '../writing';
import { readChosen, type Chosen } from './chosen';

export function deleteItems(chosen: Chosen, job: Job = {}): Promise<Undo> {
  return writeUndoably(
    async (sql) => ({
      items: changing(sql, await readChosen(sql, chosen), job, (before) => ({ before })),
    }),
    job,
  );
}
