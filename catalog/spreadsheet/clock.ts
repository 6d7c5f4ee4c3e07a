// Times of day and durations, which a workbook stores alike: as a part of a day.
export const DAY_MS = 86_400_000;
/** From here on a workbook's count of days is a date, and Excel's calendar is off by one. */
export const LONGEST_DURATION_MS = 59 * DAY_MS;

const TIME = /^(\d\d?)(?::([0-5]\d)(?::00)?)?\s*(?:([ap])\.?m\.?)?$/i;
const DURATION = /^(\d{1,9}):([0-5]\d):([0-5]\d)(?:[.,](\d{1,3}))?$/;

/** 0:01:01.500: always with hours, and with milliseconds where there are any. */
export function durationText(ms: number): string {
  const rest = new Date(ms % 3_600_000).toISOString().slice(14, 23);
  return `${Math.floor(ms / 3_600_000)}:${rest.replace('.000', '')}`;
}

export function readDuration(text: string): number | null {
  const [, hours, minutes, seconds, fraction = ''] = DURATION.exec(text) ?? [];
  if (!hours) return null;
  const wholeSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Number(fraction.padEnd(3, '0'));
}

/** Reads 9:05, 09:05:00 and 9:05 pm, as HH:mm. */
export function readTime(text: string): string | null {
  const [, hours, minutes, half] = TIME.exec(text) ?? [];
  if (!hours || !(minutes || half) || Number(hours) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
}
