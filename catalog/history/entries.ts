// What History keeps of one change to one item.
import type { Value } from '../types';

export const CAUSES = ['editor', 'setField', 'import', 'move', 'sale', 'revert'] as const;
export type Cause = (typeof CAUSES)[number];

/** Null stands for empty. */
export type ValuePair = [before: Value | null, after: Value | null];

export interface HistoryEntry {
  /** In milliseconds. The entries that one write made share it, and are one action. */
  at: number;
  cause: Cause;
  /** When the item had last been edited, and so the earliest that its old values are known for. */
  since: number;
  /** By field id. */
  values: Record<string, ValuePair>;
  /** The id of the collection that the item left, or null once that has been deleted. */
  movedFrom?: string | null;
  /** The `at` of the entry that this one reverts. */
  reverts?: number;
}

/** An entry as it stands alone, in a backup. */
export interface HistoryRecord extends HistoryEntry {
  itemId: string;
}
