import { isTime, showTime } from '../calendar';
import type { RulesOf } from './rules';
import { typedText } from './typedText';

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
  directions: () => ['Earliest first', 'Latest first'],
  display: (value, _field, locale) => showTime(value, locale),
};
