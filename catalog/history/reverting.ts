// Putting earlier values back into the items of one collection.
import { uniq } from 'es-toolkit';

import { withOptionsFor } from '../bulk/fitting';
import { hasOptions, mustHoldValue } from '../fields/traits';
import { withValue } from '../item/items';
import { nameKey } from '../template/naming';
import type { FieldDef, Template, Value, Values } from '../types';
import { isSameValue, type Cause, type ValuePairs } from './entries';

/** Such an entry is the kept copies'. The sold ones are another item, with a move of the same time. */
export function isSaleOfSomeCopies(entry: { cause: Cause; movedFrom?: unknown }): boolean {
  return entry.cause === 'sale' && entry.movedFrom === undefined;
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
