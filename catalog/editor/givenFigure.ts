// Fills a draft with what is known of its figure from elsewhere: a search, a scan or a checklist.
import { difference, omit } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { fitter, withOptionsFor } from '../bulk/fitting';
import { pairFields } from '../bulk/pairing';
import { displayValue, inputFor, rulesOf } from '../fields';
import { freeName, sameName } from '../template/naming';
import { BARCODE, TITLE, type FieldSpec } from '../template/templates';
import type { FieldDef, Locale, Role, Values } from '../types';
import { fieldsWithDraft, type Draft } from './drafts';

/** Values, with the fields that say what they mean. */
export interface GivenFigure {
  fields: FieldDef[];
  values: Values;
}

const TELLS_NAMESAKES_APART: (Role | null)[] = ['boxNumber', 'boxCode', 'variant'];
const NAMES_A_FIGURE: (Role | null)[] = ['title', 'series', 'barcode', ...TELLS_NAMESAKES_APART];

function givenText(spec: FieldSpec, text: string): GivenFigure {
  return {
    fields: [{ ...spec, id: 'given', collectionId: '', order: 0 }],
    values: { given: text },
  };
}

export const givenTitle = (title: string): GivenFigure => givenText(TITLE, title);
export const givenBarcode = (digits: string): GivenFigure => givenText(BARCODE, digits);

/** Several fields may be variants, so there a namesake comes before any other. */
function partnersOf(given: FieldDef[], fields: FieldDef[]): Map<string, FieldDef> {
  const namesakes = new Map<string, FieldDef>();
  for (const { id, name, role } of given) {
    const to = fields.find((field) => field.role === role && sameName(field.name, name));
    if (to) namesakes.set(id, to);
  }
  const others = given.filter(({ id }) => !namesakes.has(id));
  return new Map([
    ...namesakes,
    ...pairFields(others, difference(fields, [...namesakes.values()])),
  ]);
}

/** A value without a field here brings its own as a new detail, while there is room. */
export function withFigure(
  draft: Draft,
  stored: FieldDef[],
  { fields: givenFields, values }: GivenFigure,
  { locale, newId }: { locale: Locale; newId(): string },
): Draft {
  const given = givenFields.filter(
    ({ id, role }) => NAMES_A_FIGURE.includes(role) && values[id] !== undefined,
  );
  const partners = partnersOf(given, fieldsWithDraft(stored, draft));
  const next = { ...draft, inputs: { ...draft.inputs } };
  for (const from of given) {
    const value = values[from.id]!;
    const partner = partners.get(from.id);
    const to = partner && withOptionsFor([value], from, partner);
    const fit = fitter(from, to)(value);
    if (to && fit.isWhole) {
      next.inputs[to.id] = inputFor(to, fit.value, locale);
      const options = difference(to.options, partner.options);
      const before = next.addedOptions[to.id] ?? [];
      if (options.length)
        next.addedOptions = { ...next.addedOptions, [to.id]: [...before, ...options] };
    } else if (to?.role === from.role && rulesOf(to).singleLine) {
      // As if typed, so that the field says what is wrong with it.
      next.inputs[to.id] = displayValue(from, value, locale);
    } else {
      const names = [...stored, ...next.addedFields].map(({ name }) => name);
      if (names.length >= LIMITS.fields) continue;
      const detail = {
        ...from,
        id: newId(),
        collectionId: draft.collectionId,
        name: freeName(from.name, names),
        order: names.length,
        required: false,
      };
      next.addedFields = [...next.addedFields, detail];
      next.inputs[detail.id] = inputFor(detail, value, locale);
    }
  }
  return next;
}

/** So that a chase picked by mistake leaves nothing behind when the common one is picked. */
export function withoutVariantOrNumber(draft: Draft, fields: FieldDef[]): Draft {
  const ids = fields.filter(({ role }) => TELLS_NAMESAKES_APART.includes(role)).map(({ id }) => id);
  return { ...draft, inputs: omit(draft.inputs, ids) };
}
