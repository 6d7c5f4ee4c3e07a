import type { Sql } from '@/db/connection';
import type { Job } from '@/utils/job';

import { despiteFullDisk, type Steps } from '../space';
import { changing, writeStep, writeUndoably, type Batch, type Undo } from '../writing';
import { readChosen, type Chosen } from './chosen';

const deleting = (sql: Sql, seqs: number[], job: Job): Batch => ({
  items: changing(sql, seqs, job, (before) => ({ before })),
});

export const deletingInSteps = (readSeqs: Steps['readSeqs']): Steps => ({
  readSeqs,
  take: (seqs) => writeStep((sql) => deleting(sql, seqs, {})),
});

/** Where the disk is so full that it goes in steps, it cannot be undone. */
export async function deleteItems(chosen: Chosen, job: Job = {}): Promise<Undo> {
  let countInSteps = 0;
  const undo = await despiteFullDisk(
    () => writeUndoably(async (sql) => deleting(sql, await readChosen(sql, chosen), job), job),
    deletingInSteps(async (sql) => {
      const seqs = await readChosen(sql, chosen);
      countInSteps = seqs.length;
      return seqs;
    }),
  );
  if (countInSteps <= 1) return undo;
  await undo.end();
  return { ...undo, itemCount: countInSteps };
}
