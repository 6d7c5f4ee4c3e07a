// Finds the same figure among many without comparing every pair: a real list has hundreds of Batmans.
import { uniq } from 'es-toolkit';

import { haveSameKeys, type FigureKeys } from './likeness';

export interface Keyed {
  keys: FigureKeys;
}

const PARTS = ['variant', 'series', 'number', 'barcode'] as const;
/** So few are quicker to compare than to divide further. */
const FEW = 6;

/** Entries that share a title, or a barcode. They are divided by a part when it is first asked for. */
export class Namesakes<T extends Keyed> {
  private readonly byPart: Map<string, Namesakes<T>>[] = [];

  constructor(readonly entries: T[] = []) {}

  sameAs(asked: FigureKeys, depth = 0): T[] {
    const part = PARTS[depth];
    if (!part || this.entries.length <= FEW)
      return this.entries.filter(({ keys }) => haveSameKeys(keys, asked));
    const isOptional = part !== 'variant';
    if (isOptional && !asked[part]) return this.sameAs(asked, depth + 1);
    const groups = (this.byPart[depth] ??= dividedBy(part, this.entries));
    const among = (key: string) => groups.get(key)?.sameAs(asked, depth + 1) ?? [];
    return isOptional ? among(asked[part]).concat(among('')) : among(asked[part]);
  }
}

function dividedBy<T extends Keyed>(part: keyof FigureKeys, entries: T[]) {
  const groups = new Map<string, Namesakes<T>>();
  for (const entry of entries) {
    const key = entry.keys[part];
    const group = groups.get(key);
    if (group) group.entries.push(entry);
    else groups.set(key, new Namesakes([entry]));
  }
  return groups;
}

/** For entries that are not stored, such as a file's rows. */
export function sameFigureFinder<T extends Keyed>(entries: T[]): (asked: FigureKeys) => T[] {
  const leads = (['title', 'barcode'] as const).map(
    (lead) => [lead, dividedBy(lead, entries)] as const,
  );
  return (asked) =>
    uniq(
      leads.flatMap(
        ([lead, groups]) => (asked[lead] && groups.get(asked[lead])?.sameAs(asked)) || [],
      ),
    );
}
