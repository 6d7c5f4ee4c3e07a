import type { Sql } from '@/db/connection';
import { readSeqs } from '@/db/items';
import { Refusal } from '@/utils/errors';

import { ITEM_IS_GONE } from '../items';

/** The items that an action is for. */
export interface Chosen {
  collectionId: string;
  seqs: number[];
}

/** Ascending, and without any that have left the collection since they were chosen. */
export async function readChosen(sql: Sql, { collectionId, seqs }: Chosen): Promise<number[]> {
  const wanted = new Set(seqs);
  const present = (await readSeqs(sql, collectionId)).filter((seq) => wanted.has(seq));
  if (present.length) return present;
  throw new Refusal(seqs.length === 1 ? ITEM_IS_GONE : 'These items no longer exist.');
}
