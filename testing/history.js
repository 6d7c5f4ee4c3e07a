// Reads History as its screens do. Fields are given by name.
import { listActions, loadItemHistory } from '@/services/history/reading';
import { revertAction, revertValue } from '@/services/history/reverting';

/** Newest first, each as its cause and its old and new values, with `from` for a move. */
export async function historyOf(itemId) {
  return (await loadItemHistory(itemId)).entries.map(({ cause, changes, movedFrom }) => ({
    cause,
    ...(movedFrom !== undefined && { from: movedFrom?.name ?? null }),
    ...Object.fromEntries(changes.map(({ field, pair }) => [field.name, pair])),
  }));
}

export const actionsOf = async (shelf) =>
  (await listActions(shelf, 1000)).map(({ summary }) => summary);

/** The newest change is 0. */
export async function revertChange(itemId, name, nth = 0) {
  const { at, changes } = (await loadItemHistory(itemId)).entries[nth];
  return revertValue(itemId, at, changes.find(({ field }) => field.name === name).field.id);
}

export async function revertNthAction(shelf, nth = 0, job) {
  return revertAction(shelf, (await listActions(shelf, nth + 1))[nth].entry.at, job);
}
