// What a heading says after its name.
import { thousands } from '@/utils/words';

import type { Amounts } from '../totals/amounts';
import { moneyLabel, showGain, showTotal, totalOf } from '../totals/totals';
import type { Locale } from '../types';
import { marginWithId } from './gain';
import type { Group } from './groups';

export interface GroupFacts {
  /** "20", or "12 of 20 owned". */
  count: string;
  /** "Paid $190.07". Absent where none of its items has an amount. */
  sum?: string;
}

export function ownedAmong(seqs: ArrayLike<number>, owned: Uint8Array): number {
  let count = 0;
  for (let at = 0; at < seqs.length; at++) count += owned[seqs[at]!]!;
  return count;
}

export function groupFacts(
  listing: { seqs: Int32Array; worth: Amounts | null; owned: Uint8Array | null },
  { start, count }: Pick<Group, 'start' | 'count'>,
  locale: Locale,
): GroupFacts {
  const { worth, owned } = listing;
  const seqs = listing.seqs.subarray(start, start + count);
  const all = thousands(count);
  const counted = owned ? `${thousands(ownedAmong(seqs, owned))} of ${all} owned` : all;
  const total = worth && totalOf(worth, seqs);
  if (!total?.holders) return { count: counted };
  const show = marginWithId(total.field.id) ? showGain : showTotal;
  // Nothing has been paid for a wish, and it is worth nothing yet.
  const name = owned ? total.field.name : moneyLabel(total.field);
  return { count: counted, sum: `${name} ${show(total, locale)}` };
}
