// One change to one field of many items.
import { mustHoldValue } from '../fields/traits';
import { isSameValue } from '../history/entries';
import type { FieldDef, Value } from '../types';

/** To set no value clears the field. */
export type Setting =
  { kind: 'set'; value: Value | undefined } | { kind: 'add' | 'remove'; options: string[] };

export interface Outcome {
  changed: number;
  /** Of those, how many hold a value that is lost. */
  replaced: number;
  /** Left alone because the field is required and would be empty. */
  spared: number;
}

function wanted(held: Value | undefined, field: FieldDef, setting: Setting): Value | undefined {
  if (setting.kind === 'set') return setting.value;
  const chosen = (held ?? []) as string[];
  const options = field.options.filter((option) =>
    setting.options.includes(option) ? setting.kind === 'add' : chosen.includes(option),
  );
  return options.length ? options : undefined;
}

/** The value that an item gets. It is `held` itself where nothing changes. */
export function valueAfter(
  held: Value | undefined,
  field: FieldDef,
  setting: Setting,
): Value | undefined {
  const value = wanted(held, field, setting);
  return isSameValue(held, value) || (value === undefined && mustHoldValue(field)) ? held : value;
}

/** Each distinct value, with how many items hold it. */
export type Holdings = [value: Value | undefined, items: number][];

export function holdingsOf(values: (Value | undefined)[]): Holdings {
  const byText = new Map<unknown, Holdings[number]>();
  for (const value of values) {
    const key = typeof value === 'object' ? JSON.stringify(value) : value;
    const holding = byText.get(key);
    if (holding) holding[1]++;
    else byText.set(key, [value, 1]);
  }
  return [...byText.values()];
}

export function outcomeOf(holdings: Holdings, field: FieldDef, setting: Setting): Outcome {
  const outcome = { changed: 0, replaced: 0, spared: 0 };
  for (const [held, items] of holdings) {
    if (valueAfter(held, field, setting) !== held) {
      outcome.changed += items;
      if (held !== undefined && setting.kind === 'set') outcome.replaced += items;
    } else if (held !== undefined && wanted(held, field, setting) === undefined) {
      outcome.spared += items;
    }
  }
  return outcome;
}
