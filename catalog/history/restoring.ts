// An item's history as a backup gives it, made fit for the collection that the item joins.
import { isPlainObject } from 'es-toolkit';

import { rulesOf } from '../fields';
import type { FieldDef } from '../types';
import { CAUSES, type HistoryEntry, type ValuePair } from './entries';

/** Each takes an id as the backup has it, and gives nothing for what is not on this device. */
export interface Counterparts {
  fieldOf(id: string): FieldDef | undefined;
  collectionIdOf(id: string): string | undefined;
}

const LATEST_INSTANT = 8.64e15;

const isInstant = (raw: unknown): raw is number =>
  Number.isInteger(raw) && Math.abs(raw as number) <= LATEST_INSTANT;

function isPair(field: FieldDef, raw: unknown): raw is ValuePair {
  const { isValue, mediaKind } = rulesOf(field);
  const isSide = (side: unknown) => side === null || isValue(side);
  return !mediaKind && Array.isArray(raw) && raw.length === 2 && raw.every(isSide);
}

function restoredEntry(raw: unknown, { fieldOf, collectionIdOf }: Counterparts): HistoryEntry[] {
  if (!isPlainObject(raw)) return [];
  const { at, cause, since, values, movedFrom, reverts } = raw as Partial<HistoryEntry>;
  if (!isInstant(at) || !isInstant(since) || !cause || !CAUSES.includes(cause)) return [];
  const entry: HistoryEntry = { at, cause, since, values: {} };
  for (const [id, pair] of Object.entries(isPlainObject(values) ? values : {})) {
    const field = fieldOf(id);
    if (field && isPair(field, pair)) entry.values[field.id] = pair;
  }
  if (movedFrom !== undefined) entry.movedFrom = (movedFrom && collectionIdOf(movedFrom)) || null;
  if (isInstant(reverts)) entry.reverts = reverts;
  return movedFrom !== undefined || Object.keys(entry.values).length ? [entry] : [];
}

/** What has the wrong shape is left out, since it is not worth losing the item for. */
export function restoredHistory(raw: unknown, counterparts: Counterparts): HistoryEntry[] {
  return Array.isArray(raw) ? raw.flatMap((entry) => restoredEntry(entry, counterparts)) : [];
}
