// Reverting a change or a whole action, which is itself a change, and clearing History.
import { chunk, pick } from 'es-toolkit';

import { fitter } from '@/catalog/bulk/fitting';
import { isSameValue } from '@/catalog/history/entries';
import { Reverter, whyNotRevertible } from '@/catalog/history/reverting';
import type { RevertOutcome } from '@/catalog/history/wording';
import type { Template } from '@/catalog/types';
import { transact, type Sql } from '@/db/connection';
import { addToCounter } from '@/db/counters';
import { removeHistory } from '@/db/history';
import {
  readActionEntries,
  readItemEntries,
  readMovedSince,
  type NumberedEntry,
} from '@/db/historyQueries';
import { BATCH_SIZE, readRecords, type StoredRecord } from '@/db/items';
import { eraseDeletedText } from '@/db/deletedText';
import { findTemplate, readTemplate } from '@/db/templates';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

import { planMove } from '../bulk/moving';
import { requireRecord } from '../items';
import { despiteFullDisk } from '../space';
import { endUndo, writeUndoably, type Batch, type ItemChange, type Undo } from '../writing';

const CHANGE_IS_GONE = 'This change is no longer in the history.';
const ALL_CHANGED_SINCE = 'All of it has been changed since, so nothing was reverted.';

function requireRevertible(entry: NumberedEntry | undefined): NumberedEntry {
  if (!entry) throw new Refusal(CHANGE_IS_GONE);
  const obstacle = whyNotRevertible(entry);
  if (obstacle) throw new Refusal(obstacle);
  return entry;
}

async function locate(sql: Sql, itemId: string, at: number) {
  const before = await requireRecord(sql, itemId);
  const entry = requireRevertible(
    (await readItemEntries(sql, before.seq)).find((one) => one.at === at),
  );
  return { before, entry, template: await readTemplate(sql, before.collectionId) };
}

/** Puts one old value back, whatever the field holds now. */
export function revertValue(itemId: string, at: number, fieldId: string): Promise<Undo> {
  return writeUndoably(async (sql) => {
    const { before, entry, template } = await locate(sql, itemId, at);
    const pair = entry.values[fieldId];
    if (!pair) throw new Refusal(CHANGE_IS_GONE);
    const reverter = new Reverter(template);
    const values = reverter.withOld(before.values, fieldId, pair[0]);
    if (typeof values === 'string') throw new Refusal(values);
    if (isSameValue(values[fieldId], before.values[fieldId]))
      throw new Refusal('It has that value already.');
    return {
      cause: 'revert',
      reverts: at,
      templates: [{ before: template, after: reverter.template }],
      items: [{ before, after: { ...before, values } }],
    };
  });
}

type Planned = Batch & Pick<RevertOutcome, 'leftAlone'>;

async function planChangingBack(
  sql: Sql,
  template: Template,
  entries: NumberedEntry[],
  job: Job,
): Promise<Planned> {
  const reverter = new Reverter(template);
  const items: ItemChange[] = [];
  let leftAlone = 0;
  for (const some of chunk(entries, BATCH_SIZE)) {
    const records = await readRecords(
      sql,
      some.map(({ seq }) => seq),
    );
    records.forEach((before, at) => {
      const { values, isWhole } = reverter.withoutChange(before.values, some[at]!.values);
      if (values !== before.values) items.push({ before, after: { ...before, values } });
      if (!isWhole) leftAlone++;
    });
    await giveWay(job);
  }
  if (!items.length) throw new Refusal(ALL_CHANGED_SINCE);
  return { templates: [{ before: template, after: reverter.template }], items, leftAlone };
}

/** What the move set is taken out first, and what it could not carry is put back afterwards. */
async function planMovingBack(
  sql: Sql,
  template: Template,
  entries: NumberedEntry[],
  job: Job,
): Promise<Planned> {
  if (!entries.length) throw new Refusal(ALL_CHANGED_SINCE);
  const origin = await findTemplate(sql, entries[0]!.movedFrom ?? '');
  if (!origin) throw new Refusal('The earlier collection has been deleted.');
  const pairsOf = new Map(entries.map(({ seq, values }) => [seq, values]));
  const [here, ownIds] = [new Reverter(template), template.fields.map(({ id }) => id)];
  const partlyKept = new Set<number>();
  const valuesOf = ({ seq, values }: StoredRecord) => {
    const reverted = here.withoutChange(values, pick(pairsOf.get(seq)!, ownIds));
    if (!reverted.isWhole) partlyKept.add(seq);
    return reverted.values;
  };
  const move = {
    collectionId: template.collection.id,
    seqs: [...pairsOf.keys()],
    to: { collectionId: origin.collection.id },
    addsMissing: true,
    valuesOf,
  };
  const { items, drafts, fieldPairs, template: target } = await planMove(sql, move, job);

  const there = new Reverter(target.after);
  for (const field of origin.fields) {
    const partner = template.fields.find(({ id }) => fieldPairs[id] === field.id);
    const fit = fitter(field, partner);
    for (const { before, after } of items) {
      const old = pairsOf.get(before.seq)![field.id]?.[0] ?? null;
      if (old === null) continue;
      const isUnchanged = !partner || isSameValue(valuesOf(before)[partner.id], fit(old).value);
      const values = isUnchanged ? there.withOld(after.values, field.id, old) : '';
      if (typeof values === 'string') partlyKept.add(before.seq);
      else after.values = values;
    }
  }
  const templates = [{ before: target.before, after: there.template }];
  return { templates, items, drafts, fieldPairs, leftAlone: partlyKept.size };
}

/** Takes the item back to the collection that this move took it from. */
export function revertMove(itemId: string, at: number): Promise<Undo> {
  return writeUndoably(async (sql) => {
    const { entry, template } = await locate(sql, itemId, at);
    if (entry.movedFrom === template.collection.id) throw new Refusal('It is back there already.');
    return { ...(await planMovingBack(sql, template, [entry], {})), cause: 'revert', reverts: at };
  });
}

/** It leaves alone each value that has changed since, and each item that has moved again. */
export async function revertAction(
  collectionId: string,
  at: number,
  job: Job = {},
): Promise<RevertOutcome & { undo: Undo }> {
  let leftAlone = 0;
  const undo = await writeUndoably(async (sql) => {
    const template = await readTemplate(sql, collectionId);
    const all = await readActionEntries(sql, collectionId, at);
    const { movedFrom } = requireRevertible(all[0]);
    const isMove = movedFrom !== undefined;
    const movedSince = new Set(isMove ? await readMovedSince(sql, collectionId, at) : []);
    const entries = all.filter((one) => one.movedFrom === movedFrom && !movedSince.has(one.seq));
    const batch = await (isMove ? planMovingBack : planChangingBack)(sql, template, entries, job);
    leftAlone = batch.leftAlone + all.length - entries.length;
    return { ...batch, cause: 'revert', reverts: at };
  }, job);
  return { undo, reverted: undo.itemCount, leftAlone };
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
