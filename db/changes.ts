// The one write path. It owns rows, derived tables, media records, covers and dates.
import { chunk } from 'es-toolkit';

import { keyOfDraft, type Draft } from '@/catalog/editor/drafts';
import { filesOf } from '@/catalog/item/items';
import type { FieldDef, Template } from '@/catalog/types';
import { advance, giveWay, type Job } from '@/utils/job';
import { nowIso } from '@/utils/time';
import { together } from '@/utils/together';

import type { Applied, Batch, Change, Counted, ItemChange } from './batch';
import type { Sql } from './connection';
import { addToCounter } from './counters';
import { readDrafts, removeDraft, storeDraft } from './drafts';
import { HistoryWriter } from './historyWriter';
import { forgetIndexes } from './index/cache';
import { IndexWriter } from './index/writer';
import { BATCH_SIZE, readLastSeq, type StoredRecord } from './items';
import { readFileNames } from './media';
import {
  findTemplate,
  readTemplate,
  removeCollection,
  settleCollection,
  writeTemplate,
} from './templates';
import { writeRecords } from './writeRecords';

interface Touched {
  before: Template | undefined;
  after: Template | undefined;
  /** Absent for a collection that is being removed. */
  indexes: IndexWriter | undefined;
  /** Read once an item is removed. */
  drafts?: Draft[];
}

const reversed = <T>({ before, after }: Change<T>): Change<T> => ({ before: after, after: before });

class BatchWriter {
  private readonly touched = new Map<string, Touched>();
  private readonly released = new Set<string>();
  private readonly departed = new Set<string>();
  private readonly draftChanges: Change<Draft>[];
  private readonly undoItems: ItemChange[] = [];
  private readonly history: HistoryWriter;
  private readonly now = nowIso();
  private lastSeq: number | undefined;
  private changedItems = 0;
  private hasDeleted = false;

  constructor(
    private readonly sql: Sql,
    private readonly batch: Batch,
    private readonly job: Job,
    private readonly keepsUndo: boolean,
  ) {
    this.draftChanges = [...(batch.drafts ?? [])];
    this.history = new HistoryWriter(sql, batch, this.touched, keepsUndo);
  }

  async run(): Promise<Applied> {
    const { templates = [], items = [] } = this.batch;
    for (const { before, after } of templates) {
      const { id } = (after ?? before)!.collection;
      // An undo must write the template back even so: it holds the earlier date and cover.
      const isUnchanged = before === after && !this.batch.undoes;
      this.touch(id, isUnchanged ? before : await findTemplate(this.sql, id), after);
      if (after && !isUnchanged) await writeTemplate(this.sql, after);
    }
    for (const { before } of this.draftChanges) this.release(before);
    if (typeof items === 'function') await items((changes) => this.writeItems(changes, {}));
    else await this.writeItems(items, this.job);
    await this.writeDrafts();

    const undoTemplates: Change<Template>[] = [];
    for (const [id, touched] of this.touched) {
      await this.settle(id, touched);
      undoTemplates.push(reversed(touched));
    }
    await this.history.finish(this.job);
    const counted = await this.count();
    const drafts = this.draftChanges.map(reversed);
    return {
      releasedFiles: [...this.released],
      collectionIds: [...this.touched.keys()],
      removedCollectionIds: [...this.touched].flatMap(([id, { after }]) => (after ? [] : id)),
      departedItemIds: this.departed,
      hasDeleted: this.hasDeleted,
      undo: {
        templates: undoTemplates,
        items: this.undoItems,
        drafts,
        keepsEditDates: true,
        undoes: { at: this.history.at, history: this.history.earlier, ...counted },
      },
    };
  }

  private touch(id: string, before: Template | undefined, after: Template | undefined): void {
    const fields = { before: before?.fields ?? [], after: after?.fields ?? [] };
    const indexes = after && new IndexWriter(this.sql, id, fields, this.job);
    this.touched.set(id, { before, after, indexes });
    if (before === after) return;
    const isKept = ({ id }: FieldDef) => fields.after.some((field) => field.id === id);
    this.hasDeleted ||= !after || !fields.before.every(isKept);
  }

  private release(holder: Pick<Draft, 'media'> | undefined): void {
    if (holder?.media.length) for (const name of filesOf(holder.media)) this.released.add(name);
  }

  private async writeItems(changes: ItemChange[], job: Job): Promise<void> {
    let done = 0;
    for (const some of chunk(changes, BATCH_SIZE)) {
      const ids = new Set(
        some.flatMap(({ before, after }) => [before?.collectionId, after?.collectionId]),
      );
      for (const id of ids) {
        if (!id || this.touched.has(id)) continue;
        const template = await readTemplate(this.sql, id);
        this.touch(id, template, template);
      }
      if (some.some(({ before }) => !before)) this.lastSeq ??= await this.prepareToAdd();
      const stored = some.map((change) => this.accept(change));
      for (const { before, after } of stored) if (!after) await this.dropDraftOf(before!);
      await this.history.around(stored, () => writeRecords(this.sql, stored));
      for (const { indexes } of this.touched.values()) await indexes?.keepUp();
      advance(job, (done += some.length), changes.length);
      await giveWay(this.job);
    }
  }

  /** Resolves with the highest row number so far. */
  private async prepareToAdd(): Promise<number> {
    const ids = [...this.touched.values()].flatMap(({ indexes }) => indexes?.readIds() ?? []);
    const [lastSeq] = await together(readLastSeq(this.sql), ...ids);
    return lastSeq;
  }

  /** Numbers and dates the change, and notes all that follows from it. */
  private accept({ before: given, after: wanted }: ItemChange): Change<StoredRecord> {
    const before = given as StoredRecord | undefined;
    const seq = before?.seq ?? (this.batch.undoes ? wanted?.seq : undefined) ?? ++this.lastSeq!;
    const isDated = before && !this.batch.keepsEditDates;
    const after = wanted && { ...wanted, seq, updatedAt: isDated ? this.now : wanted.updatedAt };
    const from = before && this.touched.get(before.collectionId);
    const to = after && this.touched.get(after.collectionId);
    if (from === to) from?.indexes?.note(seq, before, after);
    else {
      from?.indexes?.note(seq, before, undefined);
      to?.indexes?.note(seq, undefined, after);
    }
    if (before && from !== to) this.departed.add(before.id);
    if (before?.media !== after?.media) this.release(before);
    if (!after) this.hasDeleted = true;
    this.changedItems++;
    if (this.keepsUndo) this.undoItems.push({ before: after, after: before });
    return { before, after };
  }

  private async dropDraftOf({ id: itemId, collectionId }: StoredRecord): Promise<void> {
    const touched = this.touched.get(collectionId)!;
    touched.drafts ??= await readDrafts(this.sql, collectionId);
    const draft = touched.drafts.find((candidate) => candidate.itemId === itemId);
    if (!draft || this.draftChanges.some(({ before }) => before?.itemId === itemId)) return;
    this.draftChanges.push({ before: draft });
    this.release(draft);
  }

  private async writeDrafts(): Promise<void> {
    for (const { before } of this.draftChanges)
      if (before) await removeDraft(this.sql, keyOfDraft(before));
    for (const { after } of this.draftChanges) if (after) await storeDraft(this.sql, after);
  }

  private async settle(id: string, { after, indexes }: Touched): Promise<void> {
    await indexes?.finish();
    if (after) return settleCollection(this.sql, id, this.batch.keepsEditDates ? null : this.now);
    for (const name of await readFileNames(this.sql, id)) this.released.add(name);
    for (const draft of await readDrafts(this.sql, id)) this.release(draft);
    forgetIndexes(id);
    await removeCollection(this.sql, id);
  }

  /** An undo takes back what its write counted. */
  private async count(): Promise<Counted> {
    const { undoes, skipsBackupReminder } = this.batch;
    const changes = undoes || skipsBackupReminder ? 0 : this.changedItems;
    const deletions = Number(this.hasDeleted);
    await addToCounter(this.sql, 'changesSinceBackup', changes - (undoes?.changes ?? 0));
    await addToCounter(this.sql, 'deletionsToErase', deletions - (undoes?.deletions ?? 0));
    return { changes, deletions };
  }
}

/** Call it inside a transaction. */
export function applyBatch(
  sql: Sql,
  batch: Batch,
  job: Job = {},
  { keepsUndo = false } = {},
): Promise<Applied> {
  return new BatchWriter(sql, batch, job, keepsUndo).run();
}
