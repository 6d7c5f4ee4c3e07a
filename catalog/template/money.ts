// One choice of currency serves all of a collection's money fields that have none.
import type { FieldDef } from '../types';

type Amounts = Pick<FieldDef, 'isMoney' | 'currency'>;

export const lacksCurrency = ({ isMoney, currency }: Amounts): boolean => isMoney && !currency;

/** For an edit of one field, from `before` to `after`. */
export function withCurrencyOf<F extends Amounts>(
  before: Amounts,
  after: Amounts,
  fields: F[],
): F[] {
  const { currency } = after;
  if (!currency || currency === before.currency) return fields;
  return fields.map((field) => (lacksCurrency(field) ? { ...field, currency } : field));
}
