// Real boxes carry codes such as SE and 027a, which a number field cannot hold.
import { rulesOf } from '../fields';
import type { FieldDef, Input, Locale } from '../types';

const CODE = /^#?[\p{L}\p{N}][\p{L}\p{N} ./-]{0,11}$/u;

/** What was typed, if it is a code that the box number's field refuses. */
export function refusedCode(field: FieldDef, input: Input, locale: Locale): string | undefined {
  if (field.role !== 'boxNumber' || typeof input !== 'string') return undefined;
  const typed = input.trim();
  return CODE.test(typed) && rulesOf(field).parse(typed, field, locale).error ? typed : undefined;
}
