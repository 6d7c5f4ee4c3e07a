// A collection's rows, kept as text beside its indexes, so that a list is drawn with no trip to SQLite.
import { MEMBER_INDEX } from '@/catalog/index/entries';

import type { Sql } from './connection';
import { recall, remember, type Place } from './index/cache';
import { readExtent, readIndex } from './index/read';
import { readRowTexts, readRows, type ItemRow } from './items';

/** A larger collection needs the cache for its indexes. */
export const MOST_KEPT_ROWS = 25_000;
/** A phone may take two bytes for each. */
export const MOST_KEPT_CHARACTERS = 20_000_000;
/** A tap that comes meanwhile waits for no more than these. */
const ROWS_AT_ONCE = 200;

interface Kept {
  texts: Map<number, string>;
  characters: number;
}

const placeOf = (collectionId: string): Place => ({ collectionId, index: 'rows', part: 'texts' });

const keptOf = (collectionId: string): Kept =>
  recall(placeOf(collectionId)) ?? { texts: new Map(), characters: 0 };

export async function isWorthKeeping(sql: Sql, collectionId: string): Promise<boolean> {
  const [total] = await readExtent(sql, collectionId);
  return total <= MOST_KEPT_ROWS;
}

export async function findUnkeptRows(sql: Sql, collectionId: string): Promise<number[]> {
  const { rows } = await readIndex(sql, collectionId, MEMBER_INDEX);
  const { texts } = keptOf(collectionId);
  return texts.size === rows.length ? [] : rows.filter((seq) => !texts.has(seq));
}

/** Returns the rows that are left for a later turn. Never call it inside a transaction. */
export async function keepSomeRows(
  sql: Sql,
  collectionId: string,
  seqs: number[],
): Promise<number[]> {
  const kept = keptOf(collectionId);
  if (kept.characters >= MOST_KEPT_CHARACTERS) return [];
  for (const [seq, text] of await readRowTexts(sql, collectionId, seqs.slice(0, ROWS_AT_ONCE))) {
    if (!kept.texts.has(seq)) kept.characters += text.length;
    kept.texts.set(seq, text);
  }
  remember(placeOf(collectionId), kept, 2 * kept.characters);
  return seqs.slice(ROWS_AT_ONCE);
}

/** For a row of the collection that is changed, moved or deleted. */
export function forgetRow(collectionId: string, seq: number): void {
  const kept = keptOf(collectionId);
  kept.characters -= kept.texts.get(seq)?.length ?? 0;
  kept.texts.delete(seq);
}

/** As `readRows`, which it calls only for those that are not kept. */
export async function recallRows(
  sql: Sql,
  collectionId: string,
  seqs: number[],
): Promise<(ItemRow | null)[]> {
  const { texts } = keptOf(collectionId);
  const unkept = seqs.filter((seq) => !texts.has(seq));
  const fresh = unkept.length ? await readRows(sql, unkept) : [];
  return seqs.map((seq) => {
    const text = texts.get(seq);
    return text ? (JSON.parse(text) as ItemRow) : fresh.shift()!;
  });
}
