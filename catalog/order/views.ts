// How a collection is sorted and shown. It is kept apart from the template, so neither disturbs the other.
import { filtersWithFieldIds, type Filters } from '../finding/filters';
import type { Direction, FieldDef, ViewMode } from '../types';

export interface SortChoice {
  /** A field, DATE_ADDED or LAST_EDITED. */
  id: string;
  direction: Direction;
}

export interface Order {
  /** Up to three levels. None is the default: Date added, newest first. */
  sort: SortChoice[];
  isGrouped: boolean;
  /** A leading The, A or An. */
  ignoresArticles: boolean;
}

/** It may name fields that have gone, which are passed over. */
export interface Arrangement extends Order {
  viewMode: ViewMode;
  gridSize: 'large' | 'small';
  tableFieldIds: string[];
}

/** Applied only by a tap on its name. */
export interface SavedView extends Arrangement {
  name: string;
  filters: Filters;
}

export interface View extends Arrangement {
  recentSorts: SortChoice[][];
  savedViews: SavedView[];
}

export const DEFAULT_VIEW: View = {
  sort: [],
  isGrouped: true,
  ignoresArticles: false,
  recentSorts: [],
  savedViews: [],
  viewMode: 'list',
  gridSize: 'small',
  tableFieldIds: [],
};

export function withFieldIds(view: View, newIdOf: (id: string) => string): View {
  const follow = (sort: SortChoice[]) => sort.map((level) => ({ ...level, id: newIdOf(level.id) }));
  const followed = ({ sort, tableFieldIds }: Arrangement) => ({
    sort: follow(sort),
    tableFieldIds: tableFieldIds.map(newIdOf),
  });
  return {
    ...view,
    ...followed(view),
    recentSorts: view.recentSorts.map(follow),
    savedViews: view.savedViews.map((saved) => ({
      ...saved,
      ...followed(saved),
      filters: filtersWithFieldIds(saved.filters, newIdOf),
    })),
  };
}

/** The chosen columns. Until some are chosen: the title and what else the list shows. */
export function tableColumns(
  fields: FieldDef[],
  { tableFieldIds }: Pick<View, 'tableFieldIds'>,
): FieldDef[] {
  const chosen = fields.filter((field) => tableFieldIds.includes(field.id));
  if (chosen.length) return chosen;
  const usual = fields.filter(
    ({ role, showInList }) => showInList || role === 'title' || role === 'variant',
  );
  return usual.length ? usual : fields.slice(0, 3);
}
