// Dates and times are calendar values. They are checked and shown in UTC so no zone shifts them.
import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';

import { remembering } from '@/utils/remembering';
import { DATE_FORMAT } from '@/utils/time';

import type { Locale } from '../types';

const dateFormat = memoize(
  (tag: string) =>
    new Intl.DateTimeFormat(tag, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    }),
);
const timeFormat = memoize(
  (tag: string) =>
    new Intl.DateTimeFormat(tag, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
);

const noonOn = (date: string) => new Date(`${date}T12:00:00Z`);

// Engines differ in what they refuse: Hermes reads month 13 as the next January.
const isOnCalendar = remembering(
  (text) =>
    /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && noonOn(text).toJSON() === `${text}T12:00:00.000Z`,
);

export function isDate(value: unknown): value is string {
  return typeof value === 'string' && isOnCalendar(value);
}

export function isTime(value: unknown): value is string {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function isInstant(value: unknown): value is string {
  if (typeof value !== 'string') return false;
  const [, date, time = '00:00'] = /^(.{10})(?:$|[T ](.{5})(?!:[6-9]))/.exec(value) ?? [];
  return isDate(date) && isTime(time) && !isNaN(Date.parse(value));
}

export function showDate(date: string, locale: Locale): string {
  return dateFormat(locale.tag).format(noonOn(date));
}

export function showTime(time: string, locale: Locale): string {
  return timeFormat(locale.tag).format(new Date(`2000-01-01T${time}:00Z`));
}

/** The day on which an instant falls where the device is. */
export function showDayOf(instant: string, locale: Locale): string {
  return showDate(dayjs(instant).format(DATE_FORMAT), locale);
}
