// Reads a position in the forms that maps, photos and GPS devices give it.
import { round } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';

import { plainNumber } from './numbers';
import type { Place } from '../types';

export type Coordinates = Pick<Place, 'lat' | 'lng'>;

/** About ten centimetres. */
export const DEGREE_DECIMALS = 6;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DECIMAL = String.raw`[+-]?${NUMBER} ?°?`;
const MARKED = String.raw`[+-]?\d+ ?°[^°]*?`;
const ANGLE = new RegExp(
  String.raw`^([+-]?)(${NUMBER})(?:[° ]+(${NUMBER})(?:[' ]+(${NUMBER}))?)?[°'" ]*$`,
);

const DEGREES = String.raw`(-?\d+\.\d+)`;
const LINKED_PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20| )?${DEGREES}`;

/** A map's link may name both a place and the centre of the view, so the place is tried first. */
const IN_LINKS = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `.*[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `.*?(?:[?&](?:q|query|coordinate|daddr|destination)=|/(?:place|search)/)${LINKED_PAIR}`,
  `(?!.*/dir/).*?[@=]${LINKED_PAIR}`,
  String.raw`.*#map=[\d.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(`^(?:geo|https?):${pattern}`, 'i'));

/** Each gives a latitude and a longitude, with their compass letters if it has any. */
const PAIRS = [
  ...IN_LINKS,
  // A search for an address has 0,0 in the place of a position.
  /^geo:(?!0,0\?)(-?[\d.]+),(-?[\d.]+)(?:[,;?]|$)/i,
  /^([^NSEW]+[NS])[,; ]*([^NSEW]+[EW])$/i,
  /^([NS][^NSEW]+?)[,; ]*([EW][^NSEW]+)$/i,
  new RegExp(`^(${DECIMAL} ?[NS]?)(?: ?[,;] ?| )(${DECIMAL} ?[EW]?)$`, 'i'),
  new RegExp(`^(${MARKED})[,; ]+(${MARKED})$`),
];

export function isOnEarth({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Degrees, with or without minutes and seconds. NaN if it is no angle. */
function readAngle(text: string): number {
  const [, sign, ...parts] = ANGLE.exec(text.replace(/[NSEW]/i, '').trim()) ?? [];
  const amounts = parts.filter(Boolean).map((part) => Number(part.replace(',', '.')));
  const [degrees = NaN, minutes = 0, seconds = 0] = amounts;
  if (minutes >= 60 || seconds >= 60 || !amounts.slice(0, -1).every(Number.isInteger)) return NaN;
  const size =
    amounts.length > 1 ? round(degrees + minutes / 60 + seconds / 3600, DEGREE_DECIMALS) : degrees;
  return size && (sign === '-' || /[SW]/i.test(text)) ? -size : size;
}

/** Reads "48.85, 2.35", "48,85 2,35", "48°51'N 2°21'E", "N 48° 51.2 E 2° 21", geo: and map links. */
export function readCoordinates(typed: string): Coordinates | null {
  const text = typed
    .trim()
    .replace(/^\((.*)\)$/, '$1')
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"');
  // "48,85" is as likely half a position as a whole one.
  if (/^[+-]?\d+,\d+$/.test(text) || text.length > LIMITS.textLength) return null;
  const [, lat, lng] = PAIRS.map((pair) => pair.exec(text)).find(Boolean) ?? [];
  if (!lat || !lng) return null;
  const coordinates = { lat: readAngle(lat), lng: readAngle(lng) };
  return isOnEarth(coordinates) ? coordinates : null;
}

export function showCoordinates({ lat, lng }: Coordinates, separator = ', '): string {
  return `${plainNumber(lat)}${separator}${plainNumber(lng)}`;
}
