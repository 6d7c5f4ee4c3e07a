// How a tap in the sort sheet or on a table's heading changes the sort, and the sorts used before.
import { uniqBy } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { sortLevels, sortStartingWith, type SortLevel, type Sortable } from './sorting';
import type { Direction, FieldDef } from '../types';
import type { SortChoice, View } from './views';

const RECENT_SORTS = 4;

const idsOf = (sort: SortChoice[]) => sort.map(({ id }) => id).join();
const asChoices = (sort: SortChoice[]) => sort.map(({ id, direction }) => ({ id, direction }));

/** The levels as the collector sees them, without the title that breaks ties unasked. */
export function chosenLevels(fields: FieldDef[], sort: SortChoice[]): [SortLevel, ...SortLevel[]] {
  const [first, ...rest] = sortLevels(fields, sort);
  return [first, ...rest.filter((level) => sort.some(({ id }) => id === level.id))];
}

/** Puts a field at a level, or after the last. What the field it replaces brought along goes too. */
export function withFieldAt(
  levels: SortLevel[],
  at: number,
  sortable: Sortable,
  fields: FieldDef[],
): SortChoice[] {
  const replaced = levels[at];
  const brought = replaced ? sortStartingWith(replaced, fields) : [];
  const before = levels.slice(0, at).filter(({ id }) => id !== sortable.id);
  const after = levels.slice(at + 1).filter((level, next) => level.id !== brought[next + 1]?.id);
  const sort = [...before, ...sortStartingWith(sortable, fields), ...after];
  return asChoices(uniqBy(sort, ({ id }) => id).slice(0, LIMITS.sortLevels));
}

export function withDirection(sort: SortChoice[], id: string, direction: Direction): SortChoice[] {
  return asChoices(sort.map((level) => (level.id === id ? { id, direction } : level)));
}

export function withoutLevel(sort: SortChoice[], at: number): SortChoice[] {
  return asChoices(sort.filter((_, index) => index !== at));
}

/** Newest first, and none by the same fields as another or as the present sort. */
export function recentSortsOf(
  { sort, recentSorts }: Pick<View, 'sort' | 'recentSorts'>,
  fields: FieldDef[],
): SortLevel[][] {
  const usable = recentSorts
    .map((recent) => chosenLevels(fields, recent))
    .filter(([first], at) => first.id === recentSorts[at]![0]?.id);
  return uniqBy([chosenLevels(fields, sort), ...usable], idsOf).slice(1, 1 + RECENT_SORTS);
}

/** The choice of a new sort, which makes the one in `view` the most recent. */
export function sortedBy(
  sort: SortChoice[],
  view: View,
  fields: FieldDef[],
): Pick<View, 'sort' | 'recentSorts'> {
  const recentSorts = [chosenLevels(fields, view.sort), ...view.recentSorts];
  return {
    sort: asChoices(sort),
    recentSorts: recentSortsOf({ sort, recentSorts }, fields).map(asChoices),
  };
}

export function sortName(levels: SortLevel[]): string {
  return levels.map(({ name }) => name).join(', ');
}
