// Every change to the catalogue: one transaction, then its files, and on request a way back.
import type { Draft } from '@/catalog/editor/drafts';
import type { Applied, Batch } from '@/db/batch';
import { applyBatch } from '@/db/changes';
import { transact, type Sql } from '@/db/connection';
import { storeDraft } from '@/db/drafts';
import { eraseDeletedText } from '@/db/deletedText';
import type { Job } from '@/utils/job';

import { announceDepartures } from './departures';
import { releaseFiles } from './media/mediaFiles';
import {
  endUndoForNext,
  endUndoIfOverwritten,
  endUndoIfStranding,
  openUndo,
  type Undo,
} from './undo';

export { changing, type Batch, type Change, type Feed, type ItemChange } from '@/db/batch';
export { endUndo, type Undo } from './undo';

/** It runs inside the transaction, so what it reads is what gets changed. */
export type Plan = (sql: Sql) => Promise<Batch> | Batch;

async function commit(plan: Plan, job: Job, options?: { keepsUndo: true }): Promise<Applied> {
  const applied = await transact(async (sql) => {
    const batch = await plan(sql);
    const applied = await applyBatch(sql, batch, job, options);
    if (options?.keepsUndo) endUndoForNext();
    else endUndoIfOverwritten(batch, applied);
    return applied;
  });
  announceDepartures(applied);
  return applied;
}

export async function write(plan: Plan, job: Job = {}): Promise<void> {
  const { releasedFiles, hasDeleted } = await commit(plan, job);
  await releaseFiles(releasedFiles, job);
  if (hasDeleted) await eraseDeletedText();
}

/** For part of a deletion, whose last write erases the text of them all. */
export async function writeStep(plan: Plan): Promise<void> {
  await releaseFiles((await commit(plan, {})).releasedFiles);
}

export async function writeUndoably(plan: Plan, job: Job = {}): Promise<Undo> {
  return openUndo(await commit(plan, job, { keepsUndo: true }), write);
}

/** Stores what the editor holds. */
export function keepDraft(sql: Sql, draft: Draft): Promise<void> {
  endUndoIfStranding(draft);
  return storeDraft(sql, draft);
}
