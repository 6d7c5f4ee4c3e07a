import { sum } from 'es-toolkit';

import { rulesOf } from '@/catalog/fields';
import { sortablesOf, type Sortable } from '@/catalog/order/sorting';
import type { FieldDef } from '@/catalog/types';

export interface TableColumn extends Sortable {
  field: FieldDef;
  left: number;
  width: number;
}

const WORDS_WIDTH = 150;
const FIGURES_WIDTH = 115;
/** The fixed column leaves the rest of the screen to those that slide. */
const MOST_FIXED_SHARE = 0.45;

/** The title leads, where it is shown. Columns that leave room to spare share it. */
export function layOutColumns(shown: FieldDef[], room: number, fontScale: number): TableColumn[] {
  const fields = [...shown].sort(
    (one, other) => Number(other.role === 'title') - Number(one.role === 'title'),
  );
  const widths = fields.map((field, at) => {
    const width = (rulesOf(field).filter === 'text' ? WORDS_WIDTH : FIGURES_WIDTH) * fontScale;
    return at ? width : Math.min(width, room * MOST_FIXED_SHARE);
  });
  const stretch = Math.max(1, room / sum(widths));
  const sortables = sortablesOf(fields);
  return fields.map((field, at) => ({
    ...sortables[at]!,
    field,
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
