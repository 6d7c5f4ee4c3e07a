// What the collector takes from a backup, of which some is here already.
import { sum } from 'es-toolkit';

import { counted } from '@/utils/words';

import { isAllNew, type Comparison } from './matching';

/** For one collection: the whole as a copy, its missing items with these ids, or nothing. */
export type RestoreChoice = 'copy' | ReadonlySet<string> | null;

export const allMissing = ({ missing }: Comparison): Set<string> =>
  new Set(missing.map(({ id }) => id));

/** A collection that has gone is added for the sake of its items, or if the backup has it empty. */
export function takesAny(
  comparison: Comparison,
  choice: RestoreChoice,
): choice is NonNullable<RestoreChoice> {
  return choice === 'copy' || (choice !== null && (choice.size > 0 || isAllNew(comparison)));
}

/** Null when nothing is chosen. */
export function restoreLabel(comparisons: Comparison[], choices: RestoreChoice[]): string | null {
  const counts = comparisons.flatMap((comparison, at) => {
    const choice = choices[at] ?? null;
    if (!takesAny(comparison, choice)) return [];
    return choice === 'copy' ? comparison.shelf.items.length : choice.size;
  });
  if (!counts.length) return null;
  return `Restore ${sum(counts) ? counted(sum(counts), 'item') : counted(counts.length, 'collection')}`;
}
