// The way back from the latest write. Its files stay on disk meanwhile; after a kill the sweep takes them.
import { isEqual } from 'es-toolkit';

import { keyOfDraft, type Draft } from '@/catalog/editor/drafts';
import type { Applied, Batch } from '@/db/batch';
import { eraseDeletedText } from '@/db/deletedText';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { observable, type Observable } from '@/utils/observable';

import { holdFiles } from './media/mediaFiles';

export interface Undo {
  /** How many items the write changed. */
  itemCount: number;
  /** False once it has run or ended, or a later write has clashed with it. */
  isOpen: Observable<boolean>;
  /** If it fails or is cancelled, the offer stays open. */
  run: (job?: Job) => Promise<void>;
  /** Resolves once the files left unused, by the write or by its undoing, have gone. Never fails. */
  end: () => Promise<void>;
  /** Whether running it takes this collection away. */
  removes(collectionId: string): boolean;
  /** Whether running it changes this collection's fields, or this item. */
  alters(collectionId: string, itemId?: string): boolean;
}

/** At most one is open. */
let offer: (Undo & { applied: Applied }) | null = null;

type Write = (plan: () => Batch, job: Job) => Promise<void>;

export async function endUndo(): Promise<void> {
  await offer?.end();
}

/** For a write that makes an offer of its own, before the queue moves on. */
export function endUndoForNext(): void {
  const earlier = offer;
  offer = null;
  void earlier?.end();
}

export function openUndo(applied: Applied, write: Write): Undo {
  const { templates, items } = applied.undo;
  const isOpen = observable(true);
  const hold = holdFiles();
  hold.add(applied.releasedFiles);
  let [isRunning, hasEnded] = [false, false];
  let clearing = Promise.resolve();

  function end(): Promise<void> {
    hasEnded = true;
    if (isOpen.get() && !isRunning) {
      // Of a run of deletions, only the last offer's end has the file rewritten.
      const isLatest = offer?.applied === applied;
      if (isLatest) offer = null;
      clearing = hold.end().then(isLatest ? eraseDeletedText : undefined);
      isOpen.set(false);
    }
    return clearing;
  }
  async function run(job: Job = {}): Promise<void> {
    let isThisRun = false;
    try {
      await write(() => {
        if (!isOpen.get() || isRunning) throw new Refusal('This can no longer be undone.');
        isRunning = isThisRun = true;
        return applied.undo;
      }, job);
      hasEnded = true;
    } finally {
      if (isThisRun) isRunning = false;
      if (hasEnded) await end();
    }
  }
  const templateOf = (id: string) => templates.find(({ before }) => before?.collection.id === id);
  function removes(collectionId: string): boolean {
    const change = templateOf(collectionId);
    return change !== undefined && !change.after;
  }
  function alters(collectionId: string, itemId?: string): boolean {
    const change = templateOf(collectionId);
    if (!change) return false;
    if (!isEqual(change.before?.fields, change.after?.fields)) return true;
    return items.some(({ before }) => before !== undefined && before.id === itemId);
  }

  offer = { applied, itemCount: items.length, isOpen, run, end, removes, alters };
  return offer;
}

/** For a later write, before the queue moves on: the undo may be next in it. */
export function endUndoIfOverwritten(
  batch: Batch,
  { collectionIds, hasDeleted, undo }: Applied,
): void {
  if (!offer || batch === offer.applied.undo) return;
  const draftKeys = ({ drafts }: Applied['undo']) =>
    drafts.flatMap(({ before, after }) =>
      [before, after].flatMap((one) => (one ? keyOfDraft(one) : [])),
    );
  const offered = { ids: offer.applied.collectionIds, keys: draftKeys(offer.applied.undo) };
  // Undoing brings back history, which may name what another collection has just lost.
  if (
    hasDeleted ||
    collectionIds.some((id) => offered.ids.includes(id)) ||
    draftKeys(undo).some((key) => offered.keys.includes(key))
  )
    void endUndo();
}

/** Undoing must not take away the item or the fields that a draft is about. */
export function endUndoIfStranding({ collectionId, itemId }: Draft): void {
  if (offer?.alters(collectionId, itemId)) void endUndo();
}
