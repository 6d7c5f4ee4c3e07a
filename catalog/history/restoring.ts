// History as a backup gives it, made fit for the items that are restored.
import { isPlainObject } from 'es-toolkit';

import { rulesOf } from '../fields';
import type { FieldDef } from '../types';
import { CAUSES, saysAnything, type HistoryRecord, type ValuePair } from './entries';

/** Each takes an id as the backup has it, and gives nothing for what is not on this device. */
export interface Counterparts {
  itemIdOf(id: string): string | undefined;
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

/** Nothing for a record of the wrong shape, or one that has nothing left to say. */
export function restoredRecord(raw: unknown, here: Counterparts): HistoryRecord | undefined {
  if (!isPlainObject(raw)) return undefined;
  const { at, cause, values, movedFrom, reverts, ...rest } = raw as Partial<HistoryRecord>;
  const itemId = typeof rest.itemId === 'string' && here.itemIdOf(rest.itemId);
  if (!itemId || !isInstant(at) || !cause || !CAUSES.includes(cause)) return undefined;
  const record: HistoryRecord = { itemId, at, cause, values: {} };
  for (const [id, pair] of Object.entries(isPlainObject(values) ? values : {})) {
    const field = here.fieldOf(id);
    if (field && isPair(field, pair)) record.values[field.id] = pair;
  }
  if (movedFrom !== undefined)
    record.movedFrom = (typeof movedFrom === 'string' && here.collectionIdOf(movedFrom)) || null;
  if (isInstant(reverts)) record.reverts = reverts;
  return saysAnything(record) ? record : undefined;
}
