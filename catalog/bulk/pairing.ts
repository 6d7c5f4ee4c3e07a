// Which field of another collection stands for each of this one's.
import { holdsFiles } from '../fields/traits';
import { sameName } from '../template/naming';
import { isSingleRole } from '../template/roles';
import { currenciesDiffer } from '../values/numbers';
import type { FieldDef } from '../types';

type Match = (from: FieldDef, to: FieldDef) => boolean;

const areNamesakes: Match = (from, to) =>
  sameName(from.name, to.name) && (!from.role || !to.role || from.role === to.role);

/** The name of an amount that has come from a collection with another currency. */
export const labelledName = ({ name, currency }: FieldDef): string => `${name} (${currency})`;

/** By preference. */
const MATCHES: Match[] = [
  (from, to) => isSingleRole(from.role) && from.role === to.role,
  (from, to) => areNamesakes(from, to) && from.type === to.type,
  (from, to) => from.isMoney && to.isMoney && sameName(labelledName(from), to.name),
  (from, to) => areNamesakes(from, to) && !holdsFiles(from) && !holdsFiles(to),
  (from, to) => holdsFiles(from) && from.type === to.type,
];

/** By the id of the field that is left. No field is in two pairs. */
export function pairFields(source: FieldDef[], target: FieldDef[]): Map<string, FieldDef> {
  const pairs = new Map<string, FieldDef>();
  const free = new Set(target);
  for (const matches of MATCHES) {
    for (const from of source.filter(({ id }) => !pairs.has(id))) {
      const to = [...free].find((other) => matches(from, other) && !currenciesDiffer(from, other));
      if (!to) continue;
      pairs.set(from.id, to);
      free.delete(to);
    }
  }
  return pairs;
}
