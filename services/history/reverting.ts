// Reverting a change or a whole action, which is itself a change, and clearing History.
import { isSameValue } from '@/catalog/history/entries';
import { Reverter, isSaleOfSomeCopies } from '@/catalog/history/reverting';
import type { RevertOutcome } from '@/catalog/history/wording';
import { transact, type Sql } from '@/db/connection';
import { addToCounter } from '@/db/counters';
import { eraseDeletedText } from '@/db/deletedText';
import { removeHistory } from '@/db/history';
import { readItemEntries } from '@/db/historyQueries';
import { readTemplate } from '@/db/templates';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';

import { requireRecord } from '../items';
import { despiteFullDisk } from '../space';
import { endUndo, writeUndoably, type Batch, type Undo } from '../writing';
import {
  CHANGE_IS_GONE,
  planMovingBack,
  planReturningSoldCopies,
  planRevertingAction,
} from './revertPlans';

function writeRevert(at: number, plan: (sql: Sql) => Promise<Batch>, job?: Job): Promise<Undo> {
  return writeUndoably(
    async (sql) => ({ ...(await plan(sql)), cause: 'revert', reverts: at }),
    job,
  );
}

async function locate(sql: Sql, itemId: string, at: number) {
  const before = await requireRecord(sql, itemId);
  const entry = (await readItemEntries(sql, before.seq)).find((one) => one.at === at);
  if (!entry) throw new Refusal(CHANGE_IS_GONE);
  return { before, entry, template: await readTemplate(sql, before.collectionId) };
}

/** Puts one old value back, whatever the field holds now. Copies that were sold come back with it. */
export function revertValue(itemId: string, at: number, fieldId: string): Promise<Undo> {
  return writeRevert(at, async (sql) => {
    const { before, entry, template } = await locate(sql, itemId, at);
    const ofSale =
      isSaleOfSomeCopies(entry) && (await planReturningSoldCopies(sql, before.collectionId, at));
    if (ofSale) return ofSale;
    const pair = entry.values[fieldId];
    if (!pair) throw new Refusal(CHANGE_IS_GONE);
    const reverter = new Reverter(template);
    const values = reverter.withOld(before.values, fieldId, pair[0]);
    if (typeof values === 'string') throw new Refusal(values);
    if (isSameValue(values[fieldId], before.values[fieldId]))
      throw new Refusal('It has that value already.');
    return {
      templates: [{ before: template, after: reverter.template }],
      items: [{ before, after: { ...before, values } }],
    };
  });
}

/** Takes the item back to the collection that this move took it from. */
export function revertMove(itemId: string, at: number): Promise<Undo> {
  return writeRevert(at, async (sql) => {
    const { entry, template } = await locate(sql, itemId, at);
    if (entry.movedFrom === template.collection.id) throw new Refusal('It is back there already.');
    return planMovingBack(sql, template, [entry], {});
  });
}

export async function revertAction(
  collectionId: string,
  at: number,
  job: Job = {},
): Promise<RevertOutcome & { undo: Undo }> {
  let outcome!: RevertOutcome;
  async function plan(sql: Sql): Promise<Batch> {
    const template = await readTemplate(sql, collectionId);
    const { leftAlone, ...batch } = await planRevertingAction(sql, template, at, job);
    outcome = { reverted: batch.items.filter(({ after }) => after).length, leftAlone };
    return batch;
  }
  const undo = await writeRevert(at, plan, job);
  return { ...outcome, undo };
}

/** Of one item, or of all in the collection. The items stay as they are. */
export async function clearHistory(collectionId: string, itemId?: string): Promise<void> {
  // An Undo would bring some of it back.
  await endUndo();
  await despiteFullDisk(() =>
    transact(async (sql) => {
      await removeHistory(sql, collectionId, itemId);
      await addToCounter(sql, 'deletionsToErase', 1);
    }),
  );
  await eraseDeletedText();
}
