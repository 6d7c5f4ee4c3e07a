// What History keeps of one change to one item. It holds values, never files.
import { isEqual } from 'es-toolkit';

import type { FieldDef, Value, Values } from '../types';

export const CAUSES = ['editor', 'setField', 'import', 'move', 'sale', 'revert'] as const;
export type Cause = (typeof CAUSES)[number];

/** Null stands for empty. */
export type ValuePair = [before: Value | null, after: Value | null];

/** By field id. After a move, some may be of fields that stayed behind. */
export type ValuePairs = Record<string, ValuePair>;

export interface HistoryEntry {
  /** In milliseconds. The entries that one write made share it, and are one action. */
  at: number;
  cause: Cause;
  values: ValuePairs;
  /** The id of the collection that the item left, or null once that has been deleted. */
  movedFrom?: string | null;
  /** The `at` of the entry that this one reverts. */
  reverts?: number;
}

/** An entry as it stands alone, in a backup. */
export interface HistoryRecord extends HistoryEntry {
  itemId: string;
}

type Held = Value | null | undefined;

export const isSameValue = (one: Held, other: Held): boolean =>
  (one ?? null) === (other ?? null) || (typeof one === 'object' && isEqual(one, other));

/** Undefined where none of the fields differs. */
export function changedValues(
  before: Values,
  after: Values,
  fields: FieldDef[],
): ValuePairs | undefined {
  let pairs: ValuePairs | undefined;
  for (let at = 0, count = fields.length; at < count; at++) {
    const { id } = fields[at]!;
    const old = before[id];
    const fresh = after[id];
    if (old !== fresh && !isSameValue(old, fresh))
      (pairs ??= {})[id] = [old ?? null, fresh ?? null];
  }
  return pairs;
}

export const saysAnything = ({ values, movedFrom }: HistoryEntry): boolean =>
  movedFrom !== undefined || Object.keys(values).length > 0;
