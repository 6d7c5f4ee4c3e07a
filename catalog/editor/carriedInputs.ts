// A carried input stays filled from one new item to the next. The screens call that pinning.
import type { Renames } from '../fields/rules';
import { hasOptions, holdsFiles } from '../fields/traits';
import type { FieldDef, FieldType, Input } from '../types';

/** By field id. The type tells whether the input still fits its field. */
export type CarriedInputs = Record<string, { type: FieldType; input: Input }>;

export function canBeCarried(field: FieldDef): boolean {
  return field.role !== 'title' && !holdsFiles(field);
}

/** Those that the template still has a place for. */
export function fittingCarried(carried: CarriedInputs, fields: FieldDef[]): CarriedInputs {
  const fitting: CarriedInputs = {};
  for (const field of fields) {
    const entry = carried[field.id];
    if (entry?.type !== field.type || !canBeCarried(field)) continue;
    fitting[field.id] = withOptionsFollowed(entry, field.options, new Map());
  }
  return fitting;
}

export function withOptionsFollowed(
  entry: CarriedInputs[string],
  options: string[],
  renames: Renames,
): CarriedInputs[string] {
  if (!hasOptions(entry)) return entry;
  const chosen = (entry.input as string[]).map((option) => renames.get(option) ?? option);
  return { ...entry, input: options.filter((option) => chosen.includes(option)) };
}
