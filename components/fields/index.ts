// The input and display of each field type. The compiler checks that all 20 are here.
import type { FieldDef, FieldType } from '@/catalog/types';

import { date, time } from './calendar';
import { checkbox } from './checkbox';
import { choices } from './choices';
import { color } from './color';
import { email, phone, url } from './links';
import { list } from './list';
import { location } from './location';
import { audio, photos, sketch, videos } from './media';
import { number } from './number';
import { rating } from './rating';
import { slider } from './slider';
import { stopwatch } from './stopwatch';
import { notes, text } from './text';
import type { FieldViews } from './types';

const FIELD_VIEWS: { [T in FieldType]: FieldViews<T> } = {
  text,
  notes,
  number,
  choices,
  checkbox,
  date,
  time,
  rating,
  slider,
  photos,
  videos,
  audio,
  sketch,
  location,
  url,
  phone,
  email,
  color,
  stopwatch,
  list,
};

/** The field's type ties its views to its values, which the compiler cannot follow. */
export function viewsOf(field: FieldDef): FieldViews<FieldType> {
  return FIELD_VIEWS[field.type] as FieldViews<FieldType>;
}
