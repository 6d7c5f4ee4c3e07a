import { isTime, showTime } from '../values/calendar';
import type { RulesOf, SortKey } from './rules';
import { typedText } from './typedText';

const hourOf = (key: SortKey) => String(key).slice(0, 2);

export const time: RulesOf<'time'> = {
  ...typedText((value) =>
    isTime(value) ? { value } : { error: 'Enter both the hour and the minutes.' },
  ),
  label: 'Time',
  icon: 'time',
  filter: undefined,
  singleLine: false,
  isValue: isTime,
  sortKey: (value) => value,
  grouping: ({ locale }) => ({
    bandOf: hourOf,
    label: (key) =>
      `${showTime(`${hourOf(key)}:00`, locale)} – ${showTime(`${hourOf(key)}:59`, locale)}`,
  }),
  directions: () => ['Earliest first', 'Latest first'],
  display: (value, _field, locale) => showTime(value, locale),
};
