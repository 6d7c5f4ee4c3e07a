// Groups as chips, for the jump index and the filters.
import { squashed } from '@/catalog/finding/likeness';
import { oneLine, thousands } from '@/utils/words';

/** A sheet draws all of its chips at once. */
export const MOST_CHIPS = 80;

export const countedLabel = (label: string, count: number): string =>
  `${oneLine(label)} · ${thousands(count)}`;

export function withLabelContaining<G extends { label?: string }>(typed: string, groups: G[]): G[] {
  const wanted = squashed(typed);
  return wanted ? groups.filter(({ label = '' }) => squashed(label).includes(wanted)) : groups;
}
