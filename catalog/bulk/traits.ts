// What acting on many items needs to know of a field.
import { rulesOf } from '../fields';
import type { FieldDef } from '../types';

type Typed = Pick<FieldDef, 'type'>;

export const holdsFiles = (field: Typed): boolean => Boolean(rulesOf(field).mediaKind);

export const hasOptions = (field: Typed): boolean => rulesOf(field).settings === 'options';

export const mustHoldValue = (field: FieldDef): boolean =>
  field.required && !rulesOf(field).isYesOrNo;
