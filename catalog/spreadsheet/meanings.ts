// What a column's name says about it.
import { LIMITS } from '@/constants/limits';

import { fold } from '../finding/folding';
import { ROLE_RULES } from '../template/roles';
import {
  FIGURE_DEFAULT,
  READY_MADE_DETAILS,
  fieldSpec,
  type FieldSpec,
} from '../template/templates';
import type { FieldDef, Role } from '../types';

/** By the usual field's name, the likeliest first. */
const SYNONYMS: Record<string, string> = {
  Name: 'title, figure name, item name, product name, pop name, character name, character, figure, titel, nom, nombre, nome, naam, 名前',
  Series: 'line, franchise, product line, license, licence, collection, serie, reihe, シリーズ',
  Number:
    '#, no, nr, num, box number, box #, box no, pop number, pop #, item number, item #, figure number, ref number, nummer, numero',
  'Box code': '',
  Condition: 'box condition, zustand, etat, estado',
  'Purchase price':
    'paid, price paid, amount paid, cost, price, kaufpreis, preis, prix, precio, prezzo, preco, prijs, 価格',
  'Purchase date':
    'bought, acquired, purchased, date bought, date acquired, date purchased, bought on, purchased on, date of purchase, collecting date, gekauft, kaufdatum, date, datum, fecha, 購入日',
  'Current value': 'value, estimated value, est value, market value, worth, wert, valeur, valor',
  Quantity: 'qty, copies, count, anzahl, menge, quantite, cantidad',
  Photos: 'photo, pictures, picture, images, image, fotos, foto, bilder, bild',
  Notes: 'note, comments, comment, remarks, notizen, notiz, bemerkung, kommentar, notas',
};

const withRole = (role: Role, type: 'text' | 'number') =>
  fieldSpec(ROLE_RULES[role].usualNames[0]!, type, { role });

const USUAL_FIELDS = [
  ...FIGURE_DEFAULT,
  ...READY_MADE_DETAILS,
  withRole('boxCode', 'text'),
  withRole('quantity', 'number'),
];

/** The same whatever the case, spaces, punctuation and accents. */
export function headingKey(name: string): string {
  return fold(name).replace(/[^\p{L}\p{M}\p{N}#]/gu, '') || name;
}

export interface Meaning {
  usual: FieldSpec;
  /** 0 for the usual name itself. */
  remoteness: number;
}

const MEANINGS = new Map<string, Meaning>(
  Object.entries(SYNONYMS).flatMap(([name, synonyms]) => {
    const usual = USUAL_FIELDS.find((spec) => spec.name === name)!;
    return [name, ...synonyms.split(', ').filter(Boolean)].map(
      (synonym, remoteness) => [headingKey(synonym), { usual, remoteness }] as const,
    );
  }),
);

export function meaningOf(name: string): Meaning | undefined {
  if (name.length > LIMITS.nameLength) return undefined;
  // "Price (€)" and "Price in EUR" are a price.
  const withoutUnit = name.replace(/\s*(?:\(.*\)|\[.*\]|(?: in)? (?:USD|EUR|GBP))$/i, '');
  return MEANINGS.get(headingKey(withoutUnit));
}

/** Whether the field is a collection's own version of the usual one. */
export function standsFor(usual: FieldSpec, field: FieldDef): boolean {
  return usual.role ? field.role === usual.role : meaningOf(field.name)?.usual === usual;
}

const naming = (words: RegExp) => (name: string) => words.test(fold(name));

export const namesCodes = naming(/\b(?:barcode|upc|ean|jan|gtin|isbn|sku|serial|code|zip)\b/);
export const namesTitles = naming(/\b(?:name|title|item|pop)$/);
export const namesDates = naming(/\b(?:date|datum)\b/);
export const namesPhones = naming(/phone|\b(?:tel|telefon|mobile)\b/);
export const namesRatings = naming(/\b(?:rating|stars)\b/);
export const namesMoney = naming(/\b(?:price|cost|paid|value|msrp|rrp|shipping|preis)\b/);
export const namesLooks = naming(/\b(?:size|scale|colou?r)\b/);
export const namesVariants = naming(
  /\b(?:variante?|variation|version|edition|chase|exclusive|exclusivity|sticker|finish|flocked|glow|gitd|metallic)\b/,
);
