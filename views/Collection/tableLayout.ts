import { sum } from 'es-toolkit';

import { rulesOf } from '@/catalog/fields';
import { DATE_ADDED, sortLevels, sortablesOf, type Sortable } from '@/catalog/order/sorting';
import type { SortChoice } from '@/catalog/order/views';
import type { FieldDef } from '@/catalog/types';

export interface TableColumn extends Sortable {
  left: number;
  width: number;
}

const WORDS_WIDTH = 150;
const FIGURES_WIDTH = 115;
/** The fixed column leaves the rest of the screen to those that slide. */
const MOST_FIXED_SHARE = 0.45;

/** The title leads, where it is shown. A first sort level that is not a column becomes the second. */
export function columnsOf(fields: FieldDef[], shown: FieldDef[], sort: SortChoice[]): Sortable[] {
  const isTitle = ({ field }: Sortable) => Number(field?.role === 'title');
  const columns = sortablesOf(fields)
    .filter(({ id }) => shown.some((field) => field.id === id))
    .sort((one, other) => isTitle(other) - isTitle(one));
  const [level] = sortLevels(fields, sort);
  const isUsual = level.id === DATE_ADDED && level.direction === 'desc';
  if (!isUsual && !columns.some(({ id }) => id === level.id))
    columns.splice(isTitle(level) ? 0 : 1, 0, level);
  return columns;
}

/** Columns that leave room to spare share it. */
export function layOutColumns(columns: Sortable[], room: number, fontScale: number): TableColumn[] {
  const widths = columns.map(({ field }, at) => {
    const isWords = field && rulesOf(field).filter === 'text';
    const width = (isWords ? WORDS_WIDTH : FIGURES_WIDTH) * fontScale;
    return at ? width : Math.min(width, room * MOST_FIXED_SHARE);
  });
  const stretch = Math.max(1, room / sum(widths));
  return columns.map((column, at) => ({
    ...column,
    left: sum(widths.slice(0, at)) * stretch,
    width: widths[at]! * stretch,
  }));
}

/** The least sideways scroll from `offset` that shows the column beside the fixed one. */
export function offsetShowing(
  { left, width }: TableColumn,
  fixed: TableColumn,
  room: number,
  offset: number,
): number {
  return left ? Math.min(left - fixed.width, Math.max(offset, left + width - room)) : offset;
}

/**
 * For a control that is held still while the table slides. After a slide that no finger made,
 * Android measures it where it would otherwise be, and drops a tap that wavers outside that place.
 */
export const ANYWHERE_ACROSS = { left: 1e5, right: 1e5 };
