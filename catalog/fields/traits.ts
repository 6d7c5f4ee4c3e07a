// The questions that are most often put to the table of field types.
import type { FieldDef } from '../types';
import { rulesOf } from './index';

type Typed = Pick<FieldDef, 'type'>;

export const holdsFiles = (field: Typed): boolean => Boolean(rulesOf(field).mediaKind);

export const hasOptions = (field: Typed): boolean => rulesOf(field).settings === 'options';

export const mustHoldValue = (field: FieldDef): boolean =>
  field.required && !rulesOf(field).isYesOrNo;

export const isDateField = (field: Typed): boolean => rulesOf(field).filter === 'dateRange';
