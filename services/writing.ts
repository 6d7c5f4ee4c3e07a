// Every change to the catalogue: one transaction, then its files, and on request a way back.
import { isEqual } from 'es-toolkit';

import type { Draft } from '@/catalog/drafts';
import { applyBatch, type Applied, type Batch } from '@/db/changes';
import { transact, type Sql } from '@/db/connection';
import { storeDraft } from '@/db/drafts';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { observable, type Observable } from '@/utils/observable';

import { deleteFiles } from './mediaFiles';

export { changing, type Batch, type Change, type Feed, type ItemChange } from '@/db/changes';

/** It runs inside the transaction, so what it reads is what gets changed. */
export type Plan = (sql: Sql) => Promise<Batch> | Batch;

export interface Undo {
  /** False once it has run or ended, or a later write has clashed with it. */
  isOpen: Observable<boolean>;
  run(job?: Job): Promise<void>;
  /** Lets the files that the write left unused go. Never fails. */
  end(): Promise<void>;
}

interface Offer extends Undo {
  applied: Applied;
}

/** At most one is open. Its files stay on disk, and after a kill the sweep takes them. */
let offer: Offer | null = null;

export function filesHeldForUndo(): string[] {
  return offer?.applied.unusedFiles ?? [];
}

export async function endUndo(): Promise<void> {
  await offer?.end();
}

export async function write(plan: Plan, job: Job = {}): Promise<void> {
  let ending: Promise<void> | undefined;
  const { unusedFiles } = await transact(async (sql) => {
    const applied = await applyBatch(sql, await plan(sql), job);
    // Before the queue moves on, since the undo may be next in it.
    if (applied.collectionIds.some((id) => offer?.applied.collectionIds.includes(id)))
      ending = endUndo();
    return applied;
  });
  await Promise.all([ending, deleteFiles(unusedFiles, job)]);
}

function offerFor(applied: Applied): Offer {
  const isOpen = observable(true);
  const close = () => {
    if (offer?.applied === applied) offer = null;
    isOpen.set(false);
  };
  let isRunning = false;
  let hasEnded = false;
  async function end(): Promise<void> {
    hasEnded = true;
    if (!isOpen.get() || isRunning) return;
    close();
    await deleteFiles(applied.unusedFiles);
  }
  async function run(job: Job = {}): Promise<void> {
    try {
      const { unusedFiles } = await transact((sql) => {
        if (!isOpen.get()) throw new Refusal('This can no longer be undone.');
        isRunning = true;
        return applyBatch(sql, applied.undo, job);
      });
      close();
      await deleteFiles(unusedFiles);
    } finally {
      isRunning = false;
      if (hasEnded) await end();
    }
  }
  return { applied, isOpen, run, end };
}

export async function writeUndoably(plan: Plan, job: Job = {}): Promise<Undo> {
  const applied = await transact(async (sql) => {
    const done = await applyBatch(sql, await plan(sql), job, { keepsUndo: true });
    void endUndo();
    return done;
  });
  return (offer = offerFor(applied));
}

function clashesWith(draft: Draft, { undo }: Applied): boolean {
  const change = undo.templates.find(({ before }) => before?.collection.id === draft.collectionId);
  if (!change) return false;
  if (!isEqual(change.before?.fields, change.after?.fields)) return true;
  return undo.items.some(({ before }) => before?.id === draft.itemId);
}

/** Stores what the editor holds. Undo would strand it if it took away its item or its fields. */
export function keepDraft(sql: Sql, draft: Draft): Promise<void> {
  if (offer && clashesWith(draft, offer.applied)) void endUndo();
  return storeDraft(sql, draft);
}
