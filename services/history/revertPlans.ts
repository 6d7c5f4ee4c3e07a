// The writes that take a recorded action back.
import { chunk, pick } from 'es-toolkit';

import { fitter } from '@/catalog/bulk/fitting';
import { isSameValue } from '@/catalog/history/entries';
import { Reverter, isSaleOfSomeCopies } from '@/catalog/history/reverting';
import { valuesRejoined } from '@/catalog/shopping/deals';
import type { Template } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { readActionEntries, readMovedSince, type NumberedEntry } from '@/db/historyQueries';
import { BATCH_SIZE, readRecords, type StoredRecord } from '@/db/items';
import { findTemplate, readAllTemplates } from '@/db/templates';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

import { planMove, type PlannedMove } from '../bulk/moving';
import type { Batch, ItemChange } from '../writing';

export const CHANGE_IS_GONE = 'This change is no longer in the history.';
const ALL_CHANGED_SINCE = 'All of it has been changed since, so nothing was reverted.';

interface Planned extends Batch {
  items: ItemChange[];
  /** Items with a value that is not put back. */
  leftAlone: number;
}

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

/** Sold copies join those that were kept, unless something has come to tell them apart. */
async function planRejoining(
  sql: Sql,
  { collection, fields }: Template,
  at: number,
  sold: PlannedMove['items'][number],
): Promise<Planned | null> {
  const entry = (await readActionEntries(sql, collection.id, at)).find(isSaleOfSomeCopies);
  const [kept] = entry ? await readRecords(sql, [entry.seq]) : [];
  const values = kept && valuesRejoined(kept, sold.after, fields);
  if (!values) return null;
  return {
    items: [{ before: kept, after: { ...kept, values } }, { before: sold.before }],
    leftAlone: 0,
  };
}

/** What the move set is taken out first, and what it could not carry is put back afterwards. */
export async function planMovingBack(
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
  const isSale = entries[0]!.cause === 'sale';
  const rejoined =
    isSale && !drafts.length && (await planRejoining(sql, origin, entries[0]!.at, items[0]!));
  if (rejoined) return rejoined;
  const templates = [{ before: target.before, after: there.template }];
  return { templates, items, drafts, fieldPairs, leftAlone: partlyKept.size };
}

/** It leaves alone each value that has changed since, and each item that has moved again. */
export async function planRevertingAction(
  sql: Sql,
  template: Template,
  at: number,
  job: Job,
): Promise<Planned> {
  const { id } = template.collection;
  const all = await readActionEntries(sql, id, at);
  if (!all[0]) throw new Refusal(CHANGE_IS_GONE);
  const ofSale = isSaleOfSomeCopies(all[0]) && (await planReturningSoldCopies(sql, id, at));
  if (ofSale) return ofSale;
  const { movedFrom } = all[0];
  const isMove = movedFrom !== undefined;
  const movedSince = new Set(isMove ? await readMovedSince(sql, id, at) : []);
  const entries = all.filter((one) => one.movedFrom === movedFrom && !movedSince.has(one.seq));
  const planned = await (isMove ? planMovingBack : planChangingBack)(sql, template, entries, job);
  return { ...planned, leftAlone: planned.leftAlone + all.length - entries.length };
}

/** Null once they have been deleted: then only the quantity is left to put back. */
export async function planReturningSoldCopies(
  sql: Sql,
  shelfId: string,
  at: number,
): Promise<Planned | null> {
  const [keptIn, sales] = [
    new Set<unknown>(),
    [] as { template: Template; entry: NumberedEntry }[],
  ];
  for (const template of await readAllTemplates(sql)) {
    for (const entry of await readActionEntries(sql, template.collection.id, at)) {
      if (isSaleOfSomeCopies(entry)) keptIn.add(template.collection.id);
      else sales.push({ template, entry });
    }
  }
  // The kept copies may have moved since, and a restored copy of the shelf has a sale of its own.
  const sold = sales.find(
    ({ entry }) => entry.movedFrom === shelfId || !keptIn.has(entry.movedFrom),
  );
  if (!sold) return null;
  if (sold.entry.movedFrom === sold.template.collection.id)
    throw new Refusal('The sold copies are back already, as an item of their own.');
  return planMovingBack(sql, sold.template, [sold.entry], {});
}
