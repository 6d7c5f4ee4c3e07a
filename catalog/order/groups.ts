// Divides a sorted list into the groups that its first level's type asks for.
import { firstPast } from '@/utils/lists';

import { rulesOf } from '../fields';
import { byPeriod } from '../fields/groupings';
import type { Grouping, SortKey, Spread } from '../fields/rules';
import type { Filter } from '../finding/filters';
import type { KeyList } from '../index/keyList';
import type { Sortable } from './sorting';

export interface Group {
  label: string;
  /** The position of its first item in the listing. */
  start: number;
  count: number;
  /** Its heading is the very value of its items, which their rows need not repeat. */
  isOneValue: boolean;
  /** Its items have no value to sort by. It is the last group. */
  isEmpties: boolean;
  /** On the sorted field, this shows the group's items alone. */
  filter: Filter;
}

export interface Bands {
  /** Where each band starts among the keys, and after the last where they end. */
  edges: number[];
  /** Undefined where the value itself is the heading. */
  labels: (string | undefined)[];
}

function localMonth(instant: SortKey): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

function groupingOf({ field }: Sortable, spread: Spread): Grouping {
  return field ? rulesOf(field).grouping(spread, field) : byPeriod(spread, localMonth);
}

/** Found by halving, so that few keys are looked at. */
function endOfBand(keys: SortKey[], from: number, bandOf: (key: SortKey) => SortKey): number {
  const band = bandOf(keys[from]!);
  return firstPast(from + 1, keys.length, (at) => bandOf(keys[at]!) !== band);
}

/** From the lowest key up. */
export function bandsOf(
  sortable: Sortable,
  { keys, rows }: KeyList,
  wishes: Pick<Spread, 'locale' | 'isBroad'>,
): Bands {
  const bands: Bands = { edges: [0], labels: [] };
  if (!keys.length) return bands;
  const { bandOf, label } = groupingOf(sortable, { ...wishes, keys, holders: rows.length });
  for (let from = 0; from < keys.length;) {
    bands.labels.push(label?.(keys[from]!));
    from = bandOf ? endOfBand(keys, from, bandOf) : from + 1;
    bands.edges.push(from);
  }
  return bands;
}

/** "Gift from", "Where I got it", "Bought" and "#" cannot follow "No". */
const IS_NO_NOUN =
  /^(?:where|when|who|how) | (?:in|to|from|by|for|at|on)$|(?:ed|bought|paid|sold|^#)$/i;

/** "No purchase price", but "No EU release". */
export function emptiesLabel({ name, field }: Sortable): string {
  if (field && rulesOf(field).isYesOrNo) return `${name}: no`;
  if (IS_NO_NOUN.test(name)) return `${name}: empty`;
  const noun = name.replace(/^my /i, '');
  return `No ${/^\p{Lu}(?!\p{Lu}| )/u.test(noun) ? noun.charAt(0).toLowerCase() + noun.slice(1) : noun}`;
}
