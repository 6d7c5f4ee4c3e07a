// Moving and copying items to another collection. The forecast is the same plan, left unwritten.
import { chunk } from 'es-toolkit';

import { movedDraft } from '@/catalog/bulk/movedDraft';
import { MovePlan, type Forecast } from '@/catalog/bulk/movePlan';
import type { Draft } from '@/catalog/editor/drafts';
import type { CollectionKind, ItemRecord, Template, Values } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { BATCH_SIZE, visitRecords, type StoredRecord } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import { advance, giveWay, type Job } from '@/utils/job';

import { newTemplate, unusedName } from '../collections';
import { copyOf } from '../copying';
import { addingFiles } from '../media/mediaFiles';
import { writeUndoably, type Batch, type Change, type Undo } from '../writing';
import { readChosen, type Chosen } from './chosen';

/** A new collection starts with the fields of the one that the items come from. */
export type Destination = { collectionId: string } | { newName: string; kind?: CollectionKind };

export interface Move extends Chosen {
  to: Destination;
  addsMissing: boolean;
  /** Changes the target's fields before any is paired. */
  reshapeTarget?(target: Template, source: Template): Template;
  /** What an item carries in place of its own values. */
  valuesOf?(record: StoredRecord, source: Template): Values;
}

export interface Moved {
  undo: Undo;
  template: Template;
  /** The first item as it arrived, or its copy. */
  item: ItemRecord;
}

export interface PlannedMove {
  source: Template;
  template: { before?: Template; after: Template };
  items: { before: StoredRecord; after: ItemRecord }[];
  drafts: Change<Draft>[];
  fieldPairs: Record<string, string>;
  forecast: Forecast;
}

export async function planMove(sql: Sql, move: Move, { signal }: Job): Promise<PlannedMove> {
  const { to, collectionId } = move;
  const source = await readTemplate(sql, collectionId);
  const isNew = 'newName' in to;
  const target = isNew
    ? newTemplate(await unusedName(sql, to.newName), source.fields, to.kind)
    : await readTemplate(sql, to.collectionId);
  if (target.collection.id === collectionId) throw new Refusal('Choose another collection.');

  const records: StoredRecord[] = [];
  await visitRecords(
    sql,
    await readChosen(sql, move),
    { signal },
    (some) => void records.push(...some),
  );
  const carriedBy = (record: StoredRecord) => move.valuesOf?.(record, source) ?? record.values;
  const choices = { addsMissing: move.addsMissing, locale: deviceLocale(), newId };
  const plan = new MovePlan(
    source,
    move.reshapeTarget?.(target, source) ?? target,
    records.map(carriedBy),
    choices,
  );

  const draftOf = new Map(
    (await readDrafts(sql, collectionId)).map((draft) => [draft.itemId, draft]),
  );
  const items: PlannedMove['items'] = [];
  const drafted: [Draft, lines: string[]][] = [];
  for (const some of chunk(records, BATCH_SIZE)) {
    for (const before of some) {
      const { values, lines } = plan.carry(carriedBy(before));
      items.push({ before, after: { ...before, collectionId: target.collection.id, values } });
      const draft = draftOf.get(before.id);
      if (draft) drafted.push([draft, lines]);
    }
    await giveWay({ signal });
  }
  return {
    source,
    template: { before: isNew ? undefined : target, after: plan.template },
    items,
    drafts: drafted.map(([before, lines]) => ({
      before,
      after: movedDraft(before, source, plan, lines, choices),
    })),
    fieldPairs: plan.fieldPairs,
    forecast: plan.forecast,
  };
}

export function forecastMove(move: Move, job: Job = {}): Promise<Forecast> {
  return withSql(async (sql) => (await planMove(sql, move, job)).forecast);
}

/** Its first item is the one that arrives. */
type MoveBatch = Omit<Batch, 'templates' | 'items'> & { items: Change<ItemRecord>[] };

export async function carryOutMove(
  move: Move,
  job: Job,
  batchFor: (plan: PlannedMove) => Promise<MoveBatch> | MoveBatch,
): Promise<Moved> {
  let outcome!: Omit<Moved, 'undo'>;
  const undo = await writeUndoably(async (sql) => {
    const plan = await planMove(sql, move, job);
    const batch = await batchFor(plan);
    outcome = { template: plan.template.after, item: batch.items[0]!.after! };
    return { cause: 'move', fieldPairs: plan.fieldPairs, templates: [plan.template], ...batch };
  }, job);
  return { ...outcome, undo };
}

export function moveItems(move: Move, job: Job = {}): Promise<Moved> {
  return carryOutMove(move, job, ({ items, drafts }) => ({ items, drafts }));
}

export function copyItems(move: Move, job: Job = {}): Promise<Moved> {
  // Copying the files takes nearly all of the time, so the progress is theirs.
  return addingFiles((nameFile) =>
    carryOutMove(move, { signal: job.signal }, async ({ items, drafts, template }) => {
      const copies: Change<ItemRecord>[] = [];
      const copiedDrafts: Change<Draft>[] = [];
      for (const { after } of items) {
        const draft = drafts.find((change) => change.after?.itemId === after.id)?.after;
        const copy = await copyOf(after, template.after.fields, nameFile, draft);
        copies.push({ after: copy.item });
        if (copy.draft) copiedDrafts.push({ after: copy.draft });
        advance(job, copies.length, items.length);
        await giveWay(job);
      }
      return { items: copies, drafts: copiedDrafts };
    }),
  );
}
