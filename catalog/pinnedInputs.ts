// A pinned field stays filled from one new item to the next.
import { rulesOf } from './fields';
import type { Renames } from './fields/rules';
import type { FieldDef, FieldType, Input } from './types';

/** By field id. The type tells whether the input still fits its field. */
export type PinnedInputs = Record<string, { type: FieldType; input: Input }>;

export function canBePinned(field: FieldDef): boolean {
  return field.role !== 'title' && !rulesOf(field).mediaKind;
}

/** The pins that the template still has a place for. */
export function fittingPins(pins: PinnedInputs, fields: FieldDef[]): PinnedInputs {
  const fitting: PinnedInputs = {};
  for (const field of fields) {
    const pin = pins[field.id];
    if (pin?.type !== field.type || !canBePinned(field)) continue;
    const isChoice = rulesOf(field).settings === 'options';
    fitting[field.id] = isChoice ? withOptionsFollowed(pin, field.options, new Map()) : pin;
  }
  return fitting;
}

export function withOptionsFollowed(
  pin: PinnedInputs[string],
  options: string[],
  renames: Renames,
): PinnedInputs[string] {
  if (rulesOf(pin).settings !== 'options') return pin;
  const chosen = (pin.input as string[]).map((option) => renames.get(option) ?? option);
  return { ...pin, input: options.filter((option) => chosen.includes(option)) };
}
