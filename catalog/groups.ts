// Divides a sorted list into the groups that its first level's type asks for.
import { firstPast } from '@/utils/lists';

import { rulesOf } from './fields';
import { byPeriod } from './fields/groupings';
import type { Grouping, SortKey, Spread } from './fields/rules';
import type { Filter } from './filters';
import type { KeyList, KeySpan } from './index/keyList';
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

export interface Band {
  span: KeySpan;
  /** Undefined where the value itself is the heading. */
  label: string | undefined;
}

function localMonth(instant: SortKey): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

function groupingOf({ field }: Sortable, spread: Spread): Grouping {
  return field ? rulesOf(field).grouping(spread, field) : byPeriod(spread, localMonth);
}

/** From the lowest key up. Each band's end is found by halving, so few keys are looked at. */
export function bandsOf(
  sortable: Sortable,
  { keys, rows }: KeyList,
  wishes: Pick<Spread, 'locale' | 'isBroad'>,
): Band[] {
  if (!keys.length) return [];
  const { bandOf, label } = groupingOf(sortable, { ...wishes, keys, holders: rows.length });
  const bands: Band[] = [];
  for (let from = 0; from < keys.length;) {
    const band = bandOf?.(keys[from]!);
    const below = bandOf
      ? firstPast(from + 1, keys.length, (at) => bandOf(keys[at]!) !== band)
      : from + 1;
    bands.push({ span: [from, below], label: label?.(keys[from]!) });
    from = below;
  }
  return bands;
}

/** "No purchase price", but "No EU release". */
export function emptiesLabel({ name, field }: Sortable): string {
  if (field && rulesOf(field).isYesOrNo) return `${name}: no`;
  return `No ${/^\p{Lu}(?!\p{Lu}| )/u.test(name) ? name.charAt(0).toLowerCase() + name.slice(1) : name}`;
}
