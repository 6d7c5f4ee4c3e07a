// Which field stands where on an item's page, and what may be said of the item to others.
import { dotted } from '@/utils/words';

import { fieldsHolding, subtitleOf, titleOf } from './items';
import { fieldWithRole } from '../template/roles';
import type { FieldDef, Locale, Values } from '../types';

export interface PageLayout {
  gallery: FieldDef[];
  title?: FieldDef;
  series?: FieldDef;
  number?: FieldDef;
  condition?: FieldDef;
  /** Every other field that has a value, in template order. */
  facts: FieldDef[];
}

export function layoutOf(values: Values, fields: FieldDef[]): PageLayout {
  const filled = fields.filter(({ id }) => values[id] !== undefined);
  const heading = {
    title: fieldWithRole('title', fields),
    series: fieldWithRole('series', filled),
    number: fieldWithRole('boxNumber', filled) ?? fieldWithRole('boxCode', filled),
    condition: fieldWithRole('condition', filled),
  };
  const gallery = [...fieldsHolding('photo', filled), ...fieldsHolding('video', filled)];
  const placed = [...gallery, ...Object.values(heading)];
  return { ...heading, gallery, facts: filled.filter((field) => !placed.includes(field)) };
}

/** "Batman · DC Heroes · #1". Made of these three alone, so no price or place can get into it. */
export function sharedLine(values: Values, fields: FieldDef[], locale: Locale): string {
  return dotted(titleOf(values, { fields }), subtitleOf(values, fields, locale));
}
