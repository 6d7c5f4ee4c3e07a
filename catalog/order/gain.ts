// Gain is Value less Paid for one copy, and Profit is Sold for less Paid. Each sorts, groups and
// filters as a money field would.
import { fieldWithRole } from '../template/roles';
import type { CollectionKind, FieldDef, Role, Values } from '../types';
import { currenciesDiffer } from '../values/numbers';

export const GAIN = 'gain';
export const PROFIT = 'profit';

export interface Margin {
  id: string;
  name: string;
  /** The amount that Paid is taken from. */
  role: Role;
  /** Heads the items that lack either amount. “No gain” would be a claim about them. */
  lacking: string;
}

export const MARGINS: Margin[] = [
  { id: GAIN, name: 'Gain', role: 'value', lacking: 'No price or value' },
  { id: PROFIT, name: 'Profit', role: 'soldFor', lacking: 'No price or sale price' },
];

export const marginWithId = (id: string): Margin | undefined =>
  MARGINS.find((margin) => margin.id === id);

/** Reads an item's margin, which is undefined where it lacks either amount. */
export function marginReader(
  { role }: Margin,
  fields: FieldDef[],
): (values: Values) => number | undefined {
  const [paid, returned] = [fieldWithRole('paid', fields), fieldWithRole(role, fields)];
  if (!paid || !returned) return () => undefined;
  const scale = 10 ** Math.max(paid.decimals, returned.decimals);
  return (values) => {
    const margin = Number(values[returned.id]) - Number(values[paid.id]);
    return isNaN(margin) ? undefined : Math.round(margin * scale) / scale || 0;
  };
}

/**
 * Stand-ins that no item holds a value for, where there are two amounts to compare. With a kind,
 * only the one that such a collection offers.
 */
export function marginFields(fields: FieldDef[], kind?: CollectionKind): FieldDef[] {
  const paid = fieldWithRole('paid', fields);
  const offered = MARGINS.filter(({ id }) => !kind || id === (kind === 'sold' ? PROFIT : GAIN));
  return offered.flatMap(({ id, name, role }) => {
    const returned = fieldWithRole(role, fields);
    if (!paid || !returned || currenciesDiffer(paid, returned)) return [];
    const decimals = Math.max(paid.decimals, returned.decimals);
    const currency = returned.currency ?? paid.currency;
    return { ...returned, id, name, role: null, decimals, currency };
  });
}
