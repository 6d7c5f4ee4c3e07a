// What a collection is: figures that are owned, wanted or sold, or a list of what exists.
import { searchWords } from '../finding/search';
import type { CollectionKind } from '../types';

export const KIND_LABELS: Record<CollectionKind, string> = {
  owned: 'Owned',
  wishlist: 'Wishlist',
  sold: 'Sold',
  checklist: 'Checklist',
};

export const KINDS = Object.keys(KIND_LABELS) as CollectionKind[];

const USUAL_WORDS: [CollectionKind, RegExp][] = [
  ['wishlist', /\b(wish ?lists?|wishes|wants?|wanted|want ?lists?|to buy)\b/],
  ['sold', /\bsold\b/],
  ['checklist', /\bcheck ?lists?\b/],
];

export function kindProposedFor(name: string): CollectionKind {
  const words = searchWords(name).join(' ');
  return USUAL_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'owned';
}
