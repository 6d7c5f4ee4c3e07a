// The write path's part that records an action, and keeps what was recorded true.
import { chunk, omit } from 'es-toolkit';

import { holdsFiles } from '@/catalog/fields/traits';
import { changedValues, type HistoryRecord } from '@/catalog/history/entries';
import { FieldCrossing, conformedPairs } from '@/catalog/history/following';
import type { FieldDef, Template } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { giveWay, type Job } from '@/utils/job';

import type { Batch, Change } from './batch';
import type { Sql } from './connection';
import {
  addAction,
  addHistory,
  readHistoryOf,
  removeAction,
  rewriteHistory,
  type NewEntry,
} from './history';
import { BATCH_SIZE, type StoredRecord } from './items';

/** A clock that is further behind the last action than this has been set back. */
const LONGEST_LEAD_MS = 10_000;
let lastActionAt = 0;

/** Its time names an action, so no two may share one. */
function nextActionTime(): number {
  const lead = lastActionAt - Date.now();
  return (lastActionAt = lead >= 0 && lead < LONGEST_LEAD_MS ? lastActionAt + 1 : Date.now());
}

export class HistoryWriter {
  /** Null where the write records nothing. */
  readonly at: number | null;
  /** For an undo: what the deleted and the moved items had. */
  readonly earlier: HistoryRecord[] = [];
  private readonly recordedFields = new Map<string, FieldDef[]>();
  private readonly crossings = new Map<string, FieldCrossing>();

  constructor(
    private readonly sql: Sql,
    private readonly batch: Batch,
    private readonly templates: ReadonlyMap<string, Change<Template>>,
    private readonly keepsUndo: boolean,
  ) {
    this.at = batch.cause ? nextActionTime() : null;
  }

  /** `store` writes the items' rows: a deleted item's history goes with its row. */
  async around(changes: Change<StoredRecord>[], store: () => Promise<void>): Promise<void> {
    if (this.batch.undoes) return store();
    const entries: NewEntry[] = [];
    const leaving: number[] = [];
    const moves = new Map<string, FieldCrossing>();
    for (const { before, after } of changes) {
      if (!before) this.noteAdded(after!, entries);
      else if (after?.collectionId === before.collectionId) this.noteEdit(before, after, entries);
      else if (after || this.keepsUndo) {
        leaving.push(before.seq);
        if (after) moves.set(after.id, this.noteMove(before, after, entries));
      }
    }
    const earlier = leaving.length ? await readHistoryOf(this.sql, leaving) : [];
    await store();
    const carried: HistoryRecord[] = [];
    for (const record of earlier) {
      if (this.keepsUndo) this.earlier.push(record);
      const values = moves.get(record.itemId)?.carriedPairs(record.values);
      if (values) carried.push({ ...record, values });
    }
    await addHistory(this.sql, carried);
    if (this.at !== null) await addAction(this.sql, this.at, entries, LIMITS.historyPerItem);
  }

  /** Call it once the items are written and removed collections have gone. */
  async finish(job: Job): Promise<void> {
    const { undoes, conforming } = this.batch;
    if (undoes) {
      if (undoes.at !== null) await removeAction(this.sql, [...this.templates.keys()], undoes.at);
      for (const some of chunk(undoes.history, BATCH_SIZE)) {
        await addHistory(this.sql, some);
        await giveWay(job);
      }
      return;
    }
    for (const [collectionId, change] of this.templates)
      await this.forget(collectionId, change, job);
    if (!conforming) return;
    const { collectionId, id } = conforming.after;
    await rewriteHistory(this.sql, { collectionId, ids: [id] }, job, (record) => ({
      ...record,
      values: conformedPairs(record.values, conforming),
    }));
  }

  private noteAdded({ seq, collectionId }: StoredRecord, entries: NewEntry[]): void {
    const { cause, entryOfAdded } = this.batch;
    if (cause && entryOfAdded) entries.push([seq, collectionId, { cause, ...entryOfAdded }]);
  }

  private noteEdit(before: StoredRecord, after: StoredRecord, entries: NewEntry[]): void {
    const { cause, reverts } = this.batch;
    const values = cause && changedValues(before.values, after.values, this.fieldsOf(after));
    if (values) entries.push([after.seq, after.collectionId, { cause, values, reverts }]);
  }

  private noteMove(before: StoredRecord, after: StoredRecord, entries: NewEntry[]): FieldCrossing {
    const { cause, reverts, fieldPairs = {} } = this.batch;
    const [movedFrom, to] = [before.collectionId, after.collectionId];
    let crossing = this.crossings.get(movedFrom + to);
    if (!crossing) {
      const [source, target] = [this.templates.get(movedFrom)!, this.templates.get(to)!];
      crossing = new FieldCrossing(source.before!.fields, target.after!.fields, fieldPairs);
      this.crossings.set(movedFrom + to, crossing);
    }
    if (cause) {
      const values = crossing.changesOfMove(before.values, after.values);
      entries.push([after.seq, to, { cause, values, movedFrom, reverts }]);
    }
    return crossing;
  }

  private fieldsOf({ collectionId }: StoredRecord): FieldDef[] {
    let fields = this.recordedFields.get(collectionId);
    if (!fields) {
      fields = this.templates.get(collectionId)!.after!.fields.filter((one) => !holdsFiles(one));
      this.recordedFields.set(collectionId, fields);
    }
    return fields;
  }

  /** The values of a field that has gone, or has another type now, and a collection that has gone. */
  private async forget(collectionId: string, { before, after }: Change<Template>, job: Job) {
    if (!before || before === after) return;
    const isKept = ({ id, type }: FieldDef) =>
      after?.fields.some((field) => field.id === id && field.type === type);
    const ids = before.fields.filter((field) => !isKept(field)).map(({ id }) => id);
    if (!after) ids.push(collectionId);
    if (!ids.length) return;
    await rewriteHistory(this.sql, { collectionId, ids }, job, (record) => ({
      ...record,
      values: omit(record.values, ids),
      ...(!after && record.movedFrom === collectionId && { movedFrom: null }),
    }));
  }
}
