// A sort, filters and a view, kept under a name.
import { isEqual } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { cleanText } from '@/utils/words';

import { activeFilters, type Filter, type Filters } from '../finding/filters';
import { nameError, sameName } from '../template/naming';
import type { FieldDef } from '../types';
import { sortLevels } from './sorting';
import type { Arrangement, SavedView } from './views';

/** All that a saved view holds but its name. */
export type Shown = Omit<SavedView, 'name'>;

export function arrangementOf(view: Arrangement): Arrangement {
  const { sort, isGrouped, ignoresArticles, viewMode, gridSize, tableFieldIds } = view;
  return { sort, isGrouped, ignoresArticles, viewMode, gridSize, tableFieldIds };
}

/** Without the filters that say nothing, and as it will be once it has been stored. */
export function shownBy(view: Arrangement, filters: Filters, fields: FieldDef[]): Shown {
  const active = activeFilters(filters, fields).map(({ field, filter }) => [field.id, filter]);
  const stored = JSON.stringify(Object.fromEntries(active));
  return { ...arrangementOf(view), filters: JSON.parse(stored) as Filters };
}

/** Only what can be seen counts: a list is the same whatever the size of the grid's tiles. */
export function showsTheSame(one: Shown, other: Shown, fields: FieldDef[]): boolean {
  const seen = (shown: Shown) => ({
    ...shownBy(shown, shown.filters, fields),
    sort: sortLevels(fields, shown.sort).map(({ id, direction }) => [id, direction]),
    gridSize: shown.viewMode === 'grid' && shown.gridSize,
    tableFieldIds: shown.viewMode === 'table' && shown.tableFieldIds,
  });
  return one.viewMode === other.viewMode && isEqual(seen(one), seen(other));
}

function checkedViewName(typed: string, others: SavedView[]): string {
  const error = nameError(typed, LIMITS.viewName);
  if (error) throw new Refusal(error);
  const name = cleanText(typed);
  if (others.some((other) => sameName(other.name, name)))
    throw new Refusal(`There is already a view called “${name}”.`);
  return name;
}

export function withViewAdded(views: SavedView[], name: string, shown: Shown): SavedView[] {
  if (views.length >= LIMITS.savedViews)
    throw new Refusal(`A collection keeps up to ${LIMITS.savedViews} views. Delete one first.`);
  return [...views, { ...shown, name: checkedViewName(name, views) }];
}

export function withViewRenamed(views: SavedView[], renamed: SavedView, name: string): SavedView[] {
  const others = views.filter((view) => view !== renamed);
  const checked = checkedViewName(name, others);
  return views.map((view) => (view === renamed ? { ...view, name: checked } : view));
}

/** Follows a change of one field in every saved filter on it. */
export function withFilterChanged(
  views: SavedView[],
  fieldId: string,
  change: (filter: Filter) => Filter | null,
): SavedView[] {
  return views.map((view) => {
    const { [fieldId]: filter, ...others } = view.filters;
    const changed = filter && change(filter);
    return { ...view, filters: changed ? { ...others, [fieldId]: changed } : others };
  });
}
