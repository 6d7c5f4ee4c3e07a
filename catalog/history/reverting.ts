// Putting earlier values back into the items of one collection.
import { uniq } from 'es-toolkit';

import { withOptionsFor } from '../bulk/fitting';
import { hasOptions, mustHoldValue } from '../fields/traits';
import { withValue } from '../item/items';
import { nameKey } from '../template/naming';
import type { FieldDef, Template, Value, Values } from '../types';
import { isSameValue, type HistoryEntry, type ValuePairs } from './entries';

/** Null where the entry can be reverted. */
export function whyNotRevertible({
  cause,
  movedFrom,
}: Pick<HistoryEntry, 'cause'> & { movedFrom?: unknown }): string | null {
  // The copies that were sold are an item of their own, and would be counted twice.
  return cause === 'sale' && movedFrom === undefined
    ? 'The sold copies are now an item of their own. To take the sale back, delete that item and change the quantity here.'
    : null;
}

export class Reverter {
  private readonly fields: Map<string, FieldDef>;

  constructor(private readonly given: Template) {
    this.fields = new Map(given.fields.map((field) => [field.id, field]));
  }

  /** With the options that the values put back need. It is the given one while they need none. */
  get template(): Template {
    const fields = [...this.fields.values()];
    const isGrown = fields.some((field, at) => field !== this.given.fields[at]);
    return isGrown ? { ...this.given, fields } : this.given;
  }

  /** Gives the reason instead, where the field can no longer hold the value. */
  withOld(values: Values, fieldId: string, old: Value | null): Values | string {
    const field = this.fields.get(fieldId);
    if (!field) return 'This collection does not have that field.';
    if (old === null && mustHoldValue(field)) return `${field.name} is required.`;
    if (old === null || !hasOptions(field)) return withValue(values, field, old ?? undefined);
    const offered = field.options.filter((option) => (old as string[]).includes(option));
    if (offered.length === (old as string[]).length) return withValue(values, field, offered);

    const grown = withOptionsFor([old], field, field);
    const wanted = uniq((old as string[]).map(nameKey));
    const chosen = grown.options.filter((option) => wanted.includes(nameKey(option)));
    if (chosen.length < wanted.length) return `${field.name} has no room for another option.`;
    this.fields.set(fieldId, grown);
    return withValue(values, field, chosen);
  }

  /** Puts back each value that is still as the change left it. `values` is the given one if none is. */
  withoutChange(given: Values, pairs: ValuePairs): { values: Values; isWhole: boolean } {
    let [values, isWhole] = [given, true];
    for (const id in pairs) {
      const [old, fresh] = pairs[id]!;
      const reverted = isSameValue(values[id], fresh) ? this.withOld(values, id, old) : '';
      if (typeof reverted === 'string') isWhole = false;
      else values = reverted;
    }
    return { values, isWhole };
  }
}
