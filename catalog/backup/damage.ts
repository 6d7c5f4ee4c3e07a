// Finds the records in a backup's text however it is damaged, and counts what the damage took.
import { sumBy } from 'es-toolkit';

import type { Found } from '@/utils/jsonLists';
import { counted } from '@/utils/words';

import type { BackedUpCollection } from './format';

/** Each list, and a property that none of the later lists' records has. */
const TELLING_PROPERTIES = Object.entries({
  history: 'cause',
  drafts: 'inputs',
  media: 'localUri',
  fields: 'order',
  items: 'values',
  collections: 'name',
});

/** No record is this short, and no sound text between two records this long. */
const SHORTEST_RECORD = 80;
const OVERWRITTEN = /[\0-\x08\ufffd]{8}|(?:\ufffd[^]{0,4}){8}/;

/** Past damage, the text may no longer say which list it is in. Null for what is no record. */
export function listOf({ record, list }: Found): string | null {
  const told = TELLING_PROPERTIES.find(([, property]) => property in record)?.[0];
  // A saved view has a name too.
  if (told && (told !== 'collections' || 'createdAt' in record)) return told;
  return list;
}

/** Is shown the records in order, with the text between them. */
export class DamageTally {
  private lastList: string | null = null;
  private readonly touchedLists = new Set<string | null>();
  private readonly itemGaps: string[] = [];
  private items = 0;
  private itemLength = 0;

  /** The end of the text comes last, with no list. */
  note(list: string | null, { gap, length }: Pick<Found, 'gap' | 'length'>): void {
    if (list === 'items')
      [this.items, this.itemLength] = [this.items + 1, this.itemLength + length];
    if (gap.length > SHORTEST_RECORD && gap.replace(/\s+/g, '').length > SHORTEST_RECORD) {
      // At the border of two lists, what is left of the text tells which of them it was in.
      const isAmong = (name: string, mark: RegExp) =>
        (this.lastList === name && list === name) ||
        mark.test(gap) ||
        (OVERWRITTEN.test(gap) && [this.lastList, list].includes(name));
      if (isAmong('items', /\{"values":\{|"values":\{[^]*"createdAt"|"createdAt"[^]*"values":\{/))
        this.itemGaps.push(gap);
      if (isAmong('history', /"cause":/)) this.touchedLists.add('history');
      if (isAmong('drafts', /"inputs":/)) this.touchedLists.add('drafts');
    }
    this.lastList = list;
  }

  /** The counts that a backup states are trusted only where its text has changed since. */
  losses(shelves: BackedUpCollection[], unreadableItems: number, isIntact: boolean): string[] {
    const history = this.touchedLists.has('history') ? ['Some changes in History'] : [];
    if (!isIntact && shelves.every(({ counts }) => counts)) {
      const short = shelves.flatMap(({ collection, counts, items, drafts }) =>
        [
          [counts!.items - items.length, 'item'] as const,
          [counts!.drafts - drafts.length, 'draft'] as const,
        ]
          .filter(([count]) => count > 0)
          .map(([count, noun]) => `${counted(count, noun)} of ${collection.name}`),
      );
      return [...short, ...history];
    }
    const drafts = this.touchedLists.has('drafts') ? ['One or more drafts'] : [];
    return [...this.estimatedItems(unreadableItems), ...drafts, ...history];
  }

  /** Text that was overwritten can only be measured against the items that are left. */
  private estimatedItems(unreadableItems: number): string[] {
    const usualLength = this.itemLength / (this.items || 1) || Infinity;
    const inGaps = sumBy(this.itemGaps, (gap) =>
      Math.max(
        1,
        OVERWRITTEN.test(gap)
          ? Math.round(gap.length / usualLength)
          : gap.split('"updatedAt"').length - 1,
      ),
    );
    const count = counted(unreadableItems + inGaps, 'item');
    if (this.itemGaps.some((gap) => OVERWRITTEN.test(gap)))
      return [`About ${count}. This backup does not say how many it held`];
    return unreadableItems + inGaps ? [count] : [];
  }
}
