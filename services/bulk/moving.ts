// Moving and copying items to another collection. The forecast is the same plan, left unwritten.
import { chunk } from 'es-toolkit';

import { movedDraft } from '@/catalog/bulk/movedDraft';
import { MovePlan, type Forecast } from '@/catalog/bulk/movePlan';
import type { Draft } from '@/catalog/editor/drafts';
import type { ItemRecord, Template } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { BATCH_SIZE, visitRecords, type StoredRecord } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { deviceLocale } from '@/device/system/locale';
import { Refusal } from '@/utils/errors';
import { advance, giveWay, type Job } from '@/utils/job';

import { newTemplate } from '../collections';
import { copyOf } from '../copying';
import { addingFiles } from '../media/mediaFiles';
import { writeUndoably, type Batch, type Change, type Undo } from '../writing';
import { readChosen, type Chosen } from './chosen';

/** A new collection starts with the fields of the one that the items come from. */
export type Destination = { collectionId: string } | { newName: string };

export interface Move extends Chosen {
  to: Destination;
  addsMissing: boolean;
}

export interface Moved {
  undo: Undo;
  template: Template;
  /** The first item as it arrived, or its copy. */
  item: ItemRecord;
}

interface PlannedMove {
  template: { before?: Template; after: Template };
  items: { before: StoredRecord; after: ItemRecord }[];
  drafts: Change<Draft>[];
  forecast: Forecast;
}

async function planMove(sql: Sql, move: Move, { signal }: Job): Promise<PlannedMove> {
  const { to, collectionId } = move;
  const source = await readTemplate(sql, collectionId);
  const isNew = 'newName' in to;
  const target = isNew
    ? newTemplate(to.newName, source.fields)
    : await readTemplate(sql, to.collectionId);
  if (target.collection.id === collectionId) throw new Refusal('Choose another collection.');

  const records: StoredRecord[] = [];
  await visitRecords(
    sql,
    await readChosen(sql, move),
    { signal },
    (some) => void records.push(...some),
  );
  const choices = { addsMissing: move.addsMissing, locale: deviceLocale(), newId };
  const movePlan = new MovePlan(
    source,
    target,
    records.map(({ values }) => values),
    choices,
  );

  const draftOf = new Map(
    (await readDrafts(sql, collectionId)).map((draft) => [draft.itemId, draft]),
  );
  const items: PlannedMove['items'] = [];
  const drafted: [Draft, lines: string[]][] = [];
  for (const some of chunk(records, BATCH_SIZE)) {
    for (const before of some) {
      const { values, lines } = movePlan.carry(before.values);
      items.push({ before, after: { ...before, collectionId: target.collection.id, values } });
      const draft = draftOf.get(before.id);
      if (draft) drafted.push([draft, lines]);
    }
    await giveWay({ signal });
  }
  return {
    template: { before: isNew ? undefined : target, after: movePlan.template },
    items,
    drafts: drafted.map(([before, lines]) => ({
      before,
      after: movedDraft(before, source, movePlan, lines, choices),
    })),
    forecast: movePlan.forecast,
  };
}

export function forecastMove(move: Move, job: Job = {}): Promise<Forecast> {
  return withSql(async (sql) => (await planMove(sql, move, job)).forecast);
}

async function carryOut(
  move: Move,
  job: Job,
  batchFor: (
    plan: PlannedMove,
  ) => Promise<Pick<PlannedMove, 'drafts'> & { items: Change<ItemRecord>[] }>,
): Promise<Moved> {
  let outcome!: Omit<Moved, 'undo'>;
  const undo = await writeUndoably(async (sql): Promise<Batch> => {
    const plan = await planMove(sql, move, job);
    const { items, drafts } = await batchFor(plan);
    outcome = { template: plan.template.after, item: items[0]!.after! };
    return { templates: [plan.template], items, drafts };
  }, job);
  return { ...outcome, undo };
}

export function moveItems(move: Move, job: Job = {}): Promise<Moved> {
  return carryOut(move, job, async (plan) => plan);
}

export function copyItems(move: Move, job: Job = {}): Promise<Moved> {
  // Copying the files takes nearly all of the time, so the progress is theirs.
  return addingFiles((nameFile) =>
    carryOut(move, { signal: job.signal }, async ({ items, drafts, template }) => {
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
