// What a scanned code is answered with: one card for each figure, or why none was found.
import { groupBy } from 'es-toolkit';

import { counted, dotted, thousands } from '@/utils/words';

import { KINDS, STANDINGS } from '../collection/kinds';
import { haveSameKeys, keysOf, likenessOf, type FigureKeys } from '../finding/likeness';
import { isSharedCode } from '../finding/sharedCodes';
import type { CollectionKind, Template, Values } from '../types';
import { copiesOf } from './deals';

export interface Entry {
  template: Template;
  item: { values: Values };
}

export interface FigureCard<E extends Entry> {
  /** The first of the kinds that hold it: owned before wanted, sold and listed. */
  kind: CollectionKind;
  /** "Owned ×2 · On your wishlist". */
  standing: string;
  /** In the order of their kinds. */
  entries: E[];
}

export const NONE_LEFT = 'None left';

const kindOf = ({ template }: Entry) => template.collection.kind;

export function standingOf(entries: Entry[]): string {
  const held = KINDS.filter((kind) => entries.some((entry) => kindOf(entry) === kind));
  // Everything that exists is on a checklist, so that is said only where nothing else can be.
  const told = held.length > 1 ? held.filter((kind) => kind !== 'checklist') : held;
  const copies = entries
    .filter((entry) => kindOf(entry) === 'owned')
    .reduce((sum, { item, template }) => sum + copiesOf(item.values, template.fields), 0);
  const owned = STANDINGS.owned.label + (copies === 1 ? '' : ` ×${thousands(copies)}`);
  const wordsFor = (kind: CollectionKind) =>
    kind !== 'owned' ? STANDINGS[kind].label : copies ? owned : NONE_LEFT;
  return dotted(...told.map(wordsFor));
}

const keysOfEntry = ({ item, template }: Entry) => keysOf(likenessOf(item.values, template.fields));

/** Whether one collection has several names among these, which all have one code. */
export function areMysteryBoxes(coded: Entry[]): boolean {
  return Object.values(groupBy(coded, ({ template }) => template.collection.id)).some((own) =>
    isSharedCode(own.map((entry) => keysOfEntry(entry).title)),
  );
}

/** Takes the entries in the order of their kinds. A chase and the common one get a card each. */
export function figureCards<E extends Entry>(entries: E[]): FigureCard<E>[] {
  const keyed = entries.map((entry) => ({ entry, keys: keysOfEntry(entry) }));
  const namesCount = areMysteryBoxes(entries);
  const areOne = (one: FigureKeys, other: FigureKeys) =>
    haveSameKeys(one, other) && (!namesCount || one.title === other.title);
  const groups: (typeof keyed)[] = [];
  for (const one of keyed) {
    // With all of the group, since an entry that says little matches figures that differ.
    const group = groups.find((all) => all.every(({ keys }) => areOne(keys, one.keys)));
    if (group) group.push(one);
    else groups.push([one]);
  }
  return groups.map((group) => {
    const same = group.map(({ entry }) => entry);
    return { kind: kindOf(same[0]!), standing: standingOf(same), entries: same };
  });
}

/** The last digit checks the others, however many zeros lead. */
function hasRightCheckDigit(code: string): boolean {
  const digits = [...code.replace(/\D/g, '')].reverse();
  const sum = digits.reduce((all, digit, at) => all + Number(digit) * (at % 2 ? 3 : 1), 0);
  return digits.length >= 8 && sum % 10 === 0;
}

/** "Not owned" is said only when it is certain. */
export function unknownCodeWords(code: string, ownedWithoutCode: number): [string, string] {
  if (!hasRightCheckDigit(code))
    return ['Check the digits', 'They are not a whole barcode, and no figure has them.'];
  if (!ownedWithoutCode)
    return ['Not owned', 'Every figure that you own has a barcode, and none has this one.'];
  return ['No figure has this code', uncodedWords(ownedWithoutCode)];
}

export function uncodedWords(ownedWithoutCode: number): string {
  const [verb, which] = ownedWithoutCode === 1 ? ['has', 'that one'] : ['have', 'one of them'];
  return `${counted(ownedWithoutCode, 'figure')} that you own ${verb} no barcode, so it may be ${which}.`;
}
