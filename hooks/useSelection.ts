// The rows that are ticked, all in one collection. A row that watches it renders only when its own tick changes.
import { useMemo } from 'react';

import {
  NO_ROWS,
  areAllMarked,
  countMarked,
  isMarked,
  markedRows,
  withRowsMarked,
} from '@/catalog/item/rowMarks';
import { observable } from '@/utils/observable';

import { useObservable } from './useObservable';

/** Which rows the list shows while selecting. */
export type Showing = 'all' | 'ticked' | 'unticked';

const NONE = { collectionId: null as string | null, rows: NO_ROWS, showing: 'all' as Showing };
const selection = observable(NONE);

const rowsIn = (collectionId: string, current = selection.get()) =>
  current.collectionId === collectionId ? current.rows : NO_ROWS;

const showingIn = (collectionId: string, current = selection.get()) =>
  current.collectionId === collectionId ? current.showing : 'all';

/** Starts selecting if need be, also with no rows. */
export function selectRows(collectionId: string, seqs: ArrayLike<number>, isOn = true): void {
  const rows = withRowsMarked(rowsIn(collectionId), seqs, isOn);
  selection.set({ collectionId, rows, showing: showingIn(collectionId) });
}

export function toggleRow(collectionId: string, seq: number): void {
  selectRows(collectionId, [seq], !isMarked(rowsIn(collectionId), seq));
}

export function showOnly(showing: Showing): void {
  selection.set({ ...selection.get(), showing });
}

export function endSelection(): void {
  selection.set(NONE);
}

export function useIsSelecting(collectionId: string): boolean {
  return useObservable(selection, (current) => current.collectionId === collectionId);
}

export function useSelectedCount(collectionId: string): number {
  return useObservable(selection, (current) => rowsIn(collectionId, current).count);
}

export function useIsSelected(seq: number | undefined): boolean {
  return useObservable(selection, ({ rows }) => seq !== undefined && isMarked(rows, seq));
}

/** For a group, or for all that match. */
export function useAreSelected(seqs: ArrayLike<number>): boolean {
  return useObservable(selection, ({ rows }) => areAllMarked(rows, seqs));
}

export function selectedSeqs(collectionId: string): number[] {
  return markedRows(rowsIn(collectionId));
}

export function useSelectedSeqs(collectionId: string): number[] {
  const rows = useObservable(selection, (current) => rowsIn(collectionId, current));
  return useMemo(() => markedRows(rows), [rows]);
}

/** How many of the selected rows are not among these. */
export function countSelectedBeyond(collectionId: string, seqs: ArrayLike<number>): number {
  const rows = rowsIn(collectionId);
  return rows.count - countMarked(rows, seqs);
}

export function useShowing(collectionId: string): Showing {
  return useObservable(selection, (current) => showingIn(collectionId, current));
}

/** What a query adds in order to list only the ticked or only the unticked rows. */
export function useShownRows(collectionId: string): { among?: number[]; except?: number[] } {
  const showing = useShowing(collectionId);
  const rows = useObservable(selection, (current) => (showing === 'all' ? NO_ROWS : current.rows));
  return useMemo(() => {
    if (showing === 'all') return {};
    return showing === 'ticked' ? { among: markedRows(rows) } : { except: markedRows(rows) };
  }, [showing, rows]);
}
