// What a write asks for, and what it leaves behind.
import type { Draft } from '@/catalog/editor/drafts';
import type { Cause, HistoryEntry, HistoryRecord } from '@/catalog/history/entries';
import type { Conforming } from '@/catalog/history/following';
import type { ItemRecord, Template } from '@/catalog/types';
import type { Job } from '@/utils/job';

import type { Sql } from './connection';
import { visitRecords, type Seqs, type StoredRecord } from './items';

/** Without `before` it is added, and without `after` it is removed. */
export interface Change<T> {
  before?: T;
  after?: T;
}

/** `before` must have been read in the same transaction. An item may appear once in a batch. */
export type ItemChange = Change<ItemRecord>;

/** Hands changes over some at a time, so that they need not all be in memory. */
export type Feed = (apply: (changes: ItemChange[]) => Promise<void>) => Promise<void>;

/** What a write added to the counters. */
export interface Counted {
  changes: number;
  deletions: number;
}

export interface Batch {
  /**
   * Where a field’s change alters its keys (see `indexesAlike`), `items` must list its holders.
   * One just read and given as both sides is neither read nor written again.
   */
  templates?: Change<Template>[];
  items?: ItemChange[] | Feed;
  /** A removed item's draft goes with it, unasked. */
  drafts?: Change<Draft>[];
  /** What History says made the change. Without it, none is recorded. */
  cause?: Cause;
  /** For a revert: the time of the action that it reverts. */
  reverts?: number;
  /** For sold copies: how History says that the added item came. Otherwise it starts without any. */
  entryOfAdded?: Pick<HistoryEntry, 'movedFrom' | 'values'>;
  /** For a change of a field's settings that alters its values: History's follow. */
  conforming?: Conforming;
  /** For a move: by the id of each field left behind, the id of the one that takes its values. */
  fieldPairs?: Record<string, string>;
  /** Otherwise changed items and their collections are dated now. */
  keepsEditDates?: boolean;
  /** Otherwise each changed item counts towards the reminder to back up. */
  skipsBackupReminder?: boolean;
  /** The write that an undo takes back, as if it had never been: items get their row numbers again. */
  undoes?: Counted & { at: number | null; history: HistoryRecord[] };
}

export interface UndoBatch extends Batch {
  templates: Change<Template>[];
  items: ItemChange[];
  drafts: Change<Draft>[];
}

export interface Applied {
  /** Files that lost a record. Another may still claim them. */
  releasedFiles: string[];
  collectionIds: string[];
  removedCollectionIds: string[];
  /** Deleted, or moved to another collection. */
  departedItemIds: Set<string>;
  /** An item, a field or a collection was deleted. */
  hasDeleted: boolean;
  /** Its items are listed only when asked for. It cannot bring back a removed collection. */
  undo: UndoBatch;
}

/** A feed of what `change` makes of each stored row. It answers null to leave one out. */
export function changing(
  sql: Sql,
  seqs: Seqs,
  job: Job,
  change: (record: StoredRecord) => ItemChange | null,
): Feed {
  return (apply) =>
    visitRecords(sql, seqs, job, (records) =>
      apply(records.map(change).filter((one) => one !== null)),
    );
}
