// Every change to the catalogue: one transaction, then its files, and on request a way back.
import type { Draft } from '@/catalog/editor/drafts';
import type { Applied, Batch } from '@/db/batch';
import { applyBatch } from '@/db/changes';
import { transact, type Sql } from '@/db/connection';
import { storeDraft } from '@/db/drafts';
import type { Job } from '@/utils/job';

import { announceDepartures } from './departures';
import { releaseFiles } from './media/mediaFiles';
import { endUndoIfOverwritten, endUndoIfStranding, openUndo, type Undo } from './undo';

export { changing, type Batch, type Change, type Feed, type ItemChange } from '@/db/batch';
export { endUndo, type Undo } from './undo';

/** It runs inside the transaction, so what it reads is what gets changed. */
export type Plan = (sql: Sql) => Promise<Batch> | Batch;

async function commit(plan: Plan, job: Job, options?: { keepsUndo: true }): Promise<Applied> {
  const applied = await transact(async (sql) => {
    const batch = await plan(sql);
    const applied = await applyBatch(sql, batch, job, options);
    endUndoIfOverwritten(batch, applied);
    return applied;
  });
  announceDepartures(applied);
  return applied;
}

export async function write(plan: Plan, job: Job = {}): Promise<void> {
  await releaseFiles((await commit(plan, job)).releasedFiles, job);
}

export async function writeUndoably(plan: Plan, job: Job = {}): Promise<Undo> {
  return openUndo(await commit(plan, job, { keepsUndo: true }), write);
}

/** Stores what the editor holds. */
export function keepDraft(sql: Sql, draft: Draft): Promise<void> {
  endUndoIfStranding(draft);
  return storeDraft(sql, draft);
}
