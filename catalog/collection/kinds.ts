// What a collection is: figures that are owned, wanted or sold, or a list of what exists.
import { orderBy, sortBy } from 'es-toolkit';

import type { TintName } from '@/constants/tints';

import { searchWords } from '../finding/search';
import type { CollectionKind, Template } from '../types';

export const KIND_LABELS: Record<CollectionKind, string> = {
  owned: 'Owned',
  wishlist: 'Wishlist',
  sold: 'Sold',
  checklist: 'Checklist',
};

export const KINDS = Object.keys(KIND_LABELS) as CollectionKind[];

const USUAL_WORDS: [CollectionKind, RegExp][] = [
  ['wishlist', /\b(wish ?lists?|wishes|wants?|wanted|want ?lists?|to buy)\b/],
  ['owned', /\b((be|not|never) sold|sold out)\b/],
  ['sold', /\bsold\b/],
  ['checklist', /\bcheck ?lists?\b/],
];

export function kindProposedFor(name: string): CollectionKind {
  const words = searchWords(name).join(' ');
  return USUAL_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'owned';
}

export const KIND_HELP: Record<CollectionKind, string> = {
  owned: 'Figures that you have. Only these count as owned, or as worth.',
  wishlist: 'Figures that you want. Those that you own are marked.',
  sold: 'Figures that you have sold, with their profit.',
  checklist: 'Everything that exists. It shows what you lack, and fills in scanned figures.',
};

/** What is said of one figure in a collection of each kind. */
export const STANDINGS: Record<CollectionKind, { label: string; tint: TintName }> = {
  owned: { label: 'Owned', tint: 'green' },
  wishlist: { label: 'On your wishlist', tint: 'blue' },
  sold: { label: 'Sold', tint: 'orange' },
  checklist: { label: 'On your checklist', tint: 'yellow' },
};

export function ownedFirst(templates: Template[]): Template[] {
  return sortBy(templates, [({ collection }) => KINDS.indexOf(collection.kind)]);
}

/** The one that was changed last comes first: it is where the next figure most likely goes. */
export function templatesOfKind(kind: CollectionKind, templates: Template[]): Template[] {
  return orderBy(
    templates.filter(({ collection }) => collection.kind === kind),
    [({ collection }) => Date.parse(collection.updatedAt)],
    ['desc'],
  );
}
