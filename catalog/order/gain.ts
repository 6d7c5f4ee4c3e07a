// Gain is Value less Paid, for one copy. It sorts, groups and filters as a money field would.
import { fieldWithRole } from '../template/roles';
import type { FieldDef, Values } from '../types';
import { currenciesDiffer } from '../values/numbers';

export const GAIN = 'gain';

/** Reads an item's gain, which is undefined where it lacks either amount. */
export function gainReader(fields: FieldDef[]): (values: Values) => number | undefined {
  const [paid, value] = [fieldWithRole('paid', fields), fieldWithRole('value', fields)];
  const scale = 10 ** Math.max(paid?.decimals ?? 0, value?.decimals ?? 0);
  return (values) => {
    const gain = paid && value ? Number(values[value.id]) - Number(values[paid.id]) : NaN;
    return isNaN(gain) ? undefined : Math.round(gain * scale) / scale || 0;
  };
}

/** A stand-in that no item holds a value for. Undefined unless there are two amounts to compare. */
export function gainField(fields: FieldDef[]): FieldDef | undefined {
  const [paid, value] = [fieldWithRole('paid', fields), fieldWithRole('value', fields)];
  if (!paid || !value || currenciesDiffer(paid, value)) return undefined;
  return {
    ...value,
    id: GAIN,
    name: 'Gain',
    role: null,
    decimals: Math.max(paid.decimals, value.decimals),
    currency: value.currency ?? paid.currency,
  };
}
