// A pinned field stays filled from one new item to the next.
import type { Renames } from '../fields/rules';
import { hasOptions, holdsFiles } from '../fields/traits';
import type { FieldDef, FieldType, Input } from '../types';

/** By field id. The type tells whether the input still fits its field. */
export type PinnedInputs = Record<string, { type: FieldType; input: Input }>;

export function canBePinned(field: FieldDef): boolean {
  return field.role !== 'title' && !holdsFiles(field);
}

/** The pins that the template still has a place for. */
export function fittingPins(pins: PinnedInputs, fields: FieldDef[]): PinnedInputs {
  const fitting: PinnedInputs = {};
  for (const field of fields) {
    const pin = pins[field.id];
    if (pin?.type !== field.type || !canBePinned(field)) continue;
    fitting[field.id] = withOptionsFollowed(pin, field.options, new Map());
  }
  return fitting;
}

export function withOptionsFollowed(
  pin: PinnedInputs[string],
  options: string[],
  renames: Renames,
): PinnedInputs[string] {
  if (!hasOptions(pin)) return pin;
  const chosen = (pin.input as string[]).map((option) => renames.get(option) ?? option);
  return { ...pin, input: options.filter((option) => chosen.includes(option)) };
}
