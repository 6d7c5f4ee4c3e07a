// How recorded values follow a changed field and a moved item.
import { uniq } from 'es-toolkit';

import { fitter, withOptionsFor } from '../bulk/fitting';
import { rulesOf } from '../fields';
import type { Renames } from '../fields/rules';
import { hasOptions, holdsFiles } from '../fields/traits';
import type { FieldDef, Value, Values } from '../types';
import { changedValues, isSameValue, type ValuePair, type ValuePairs } from './entries';

/** A field's settings changed, and its values with them. */
export interface Conforming {
  before: FieldDef;
  after: FieldDef;
  renames: Renames;
}

function conformed(value: Value, { before, after, renames }: Conforming): Value | null {
  // An option that came with a move, and that the field never had, was not removed from it.
  const foreign = hasOptions(after)
    ? (value as string[]).filter((option) => !before.options.includes(option))
    : [];
  const field = { ...after, options: uniq([...after.options, ...foreign]) };
  return rulesOf(after).conform?.(value, field, renames) ?? null;
}

/** A pair whose sides have become the same is dropped. */
export function conformedPairs(pairs: ValuePairs, conforming: Conforming): ValuePairs {
  const { [conforming.after.id]: pair, ...others } = pairs;
  if (!pair) return pairs;
  const [old, fresh] = pair.map((side) => (side === null ? null : conformed(side, conforming)));
  return isSameValue(old, fresh) ? others : { ...pairs, [conforming.after.id]: [old!, fresh!] };
}

/** Restates values of one collection's fields for those of another. */
export class FieldCrossing {
  private readonly sources: FieldDef[];
  private readonly targets: FieldDef[];
  private readonly partners = new Map<
    string,
    { from: FieldDef; to: FieldDef; fit: ReturnType<typeof fitter> }
  >();

  constructor(sources: FieldDef[], targets: FieldDef[], fieldPairs: Record<string, string>) {
    this.sources = sources.filter((field) => !holdsFiles(field));
    this.targets = targets.filter((field) => !holdsFiles(field));
    for (const from of this.sources) {
      const to = this.targets.find(({ id }) => id === fieldPairs[from.id]);
      if (to) this.partners.set(from.id, { from, to, fit: fitter(from, to) });
    }
  }

  /** A pair that the other field cannot hold stays with the field that it was made in. */
  carriedPairs(pairs: ValuePairs): ValuePairs {
    const carried: ValuePairs = {};
    for (const [id, pair] of Object.entries(pairs)) {
      const across = pair.map((side) => (side === null ? null : this.wholeValue(id, side)));
      if (across.includes(undefined)) carried[id] = pair;
      else carried[this.partners.get(id)!.to.id] = across as ValuePair;
    }
    return carried;
  }

  /** What a move did besides carrying values: those that it left behind, and those that it set. */
  changesOfMove(before: Values, after: Values): ValuePairs {
    const leftBehind: ValuePairs = {};
    const carried: Values = {};
    for (const { id } of this.sources) {
      const held = before[id];
      if (held === undefined) continue;
      const partner = this.partners.get(id);
      const fit = partner?.fit(held);
      if (fit?.value !== undefined) carried[partner!.to.id] = fit.value;
      if (!fit?.isWhole) leftBehind[id] = [held, null];
    }
    return { ...leftBehind, ...changedValues(carried, after, this.targets) };
  }

  /** An old value may name an option that either field lacks. */
  private wholeValue(id: string, value: Value): Value | undefined {
    const partner = this.partners.get(id);
    if (!partner) return undefined;
    let fit = partner.fit(value);
    if (!fit.isWhole) {
      const widened = (field: FieldDef) =>
        withOptionsFor([value], partner.from, { ...field, chooseOne: false });
      fit = fitter(widened(partner.from), widened(partner.to))(value);
    }
    return fit.isWhole ? fit.value : undefined;
  }
}
