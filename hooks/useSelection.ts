// The rows that are ticked, all in one collection. A row that watches it renders only when its own tick changes.
import { useMemo } from 'react';

import {
  NO_ROWS,
  areAllMarked,
  isMarked,
  markedRows,
  withRowsMarked,
} from '@/catalog/item/rowMarks';
import { observable } from '@/utils/observable';

import { useObservable } from './useObservable';

const NONE = { collectionId: null as string | null, rows: NO_ROWS };
const selection = observable(NONE);

const rowsIn = (collectionId: string, current = selection.get()) =>
  current.collectionId === collectionId ? current.rows : NO_ROWS;

/** Starts selecting if need be, also with no rows. */
export function selectRows(collectionId: string, seqs: ArrayLike<number>, isOn = true): void {
  selection.set({ collectionId, rows: withRowsMarked(rowsIn(collectionId), seqs, isOn) });
}

export function toggleRow(collectionId: string, seq: number): void {
  selectRows(collectionId, [seq], !isMarked(rowsIn(collectionId), seq));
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
