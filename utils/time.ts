import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

export function nowIso(): string {
  return new Date().toISOString();
}

export function today(): string {
  return dayjs().format(DATE_FORMAT);
}

export function timeAgo(iso: string): string {
  // A timestamp ahead of the clock would otherwise read "in a few seconds".
  return dayjs(Math.min(Date.parse(iso), Date.now())).fromNow();
}

/** 0:07, 12:40 or 26:03:09. Hours keep counting past a day. */
export function clockTime(ms: number): string {
  const total = Math.floor(ms / 1000);
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  const pad = (part: number) => String(part).padStart(2, '0');
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(total % 60)}`;
}
