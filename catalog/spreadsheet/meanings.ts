// What a column's name says about it.
import { LIMITS } from '@/constants/limits';

import { fold } from '../finding/folding';
import {
  BARCODE,
  BOX_CODE,
  FIGURE_DEFAULT,
  READY_MADE_DETAILS,
  SOLD_FOR,
  SOLD_ON,
  fieldSpec,
  type FieldSpec,
} from '../template/templates';
import type { FieldDef, FieldType, Role } from '../types';

const USUAL_FIELDS = [...FIGURE_DEFAULT, ...READY_MADE_DETAILS];
const withRole = (role: Role) => USUAL_FIELDS.find((spec) => spec.role === role)!;
const ofType = (type: FieldType) => USUAL_FIELDS.find((spec) => spec.type === type)!;

/** Other names of each usual field, the likeliest first. */
const SYNONYMS: [usual: FieldSpec, names: string][] = [
  [
    withRole('title'),
    'title, figure name, item name, product name, pop name, character name, character, figure, titel, nom, nombre, nome, naam, 名前',
  ],
  [
    withRole('series'),
    'line, franchise, product line, license, licence, collection, serie, reihe, シリーズ',
  ],
  [
    withRole('boxNumber'),
    'box number, box #, box no, pop number, pop #, pop no, figure number, figure #, item number, item #, ref number, #, no, nr, num, nummer, numero',
  ],
  [BOX_CODE, 'box code'],
  [withRole('condition'), 'grade, box condition, cond, zustand, etat, estado'],
  [
    withRole('paid'),
    'paid, price paid, amount paid, paid price, buy price, bought for, purchased for, cost, spent, kaufpreis, bezahlt, price, preis, prix, precio, prezzo, preco, prijs, 価格',
  ],
  [
    withRole('boughtOn'),
    'bought, acquired, purchased, date bought, date acquired, date purchased, bought on, purchased on, acquired on, date of purchase, collecting date, gekauft, gekauft am, kaufdatum, date d’achat, date, datum, fecha, 購入日',
  ],
  [
    withRole('value'),
    'value, estimated value, est value, market value, current price, market price, worth, ppg, wert, valeur, valor',
  ],
  [withRole('quantity'), 'qty, copies, count, anzahl, menge, quantite, cantidad'],
  [withRole('variant'), 'variants, variation, variante, finish'],
  [
    fieldSpec('Exclusive', 'text', { role: 'variant' }),
    'exclusives, exclusivity, exclusive to, sticker, edition, version, exklusiv',
  ],
  [
    fieldSpec('Chase', 'checkbox', { role: 'variant' }),
    'is chase, flocked, glow, glow in the dark, gitd, metallic',
  ],
  [
    BARCODE,
    'upc, ean, jan, gtin, upc code, ean code, jan code, ean13, upc ean, strichcode, code barres',
  ],
  [withRole('lentTo'), 'loaned to, on loan to, borrowed by, borrower, verliehen an'],
  [SOLD_FOR, 'sold price, price sold, sale price, selling price, verkaufspreis'],
  [SOLD_ON, 'date sold, sold date, sale date, date of sale, verkauft am'],
  [ofType('photos'), 'photo, pictures, picture, images, image, fotos, foto, bilder, bild'],
  [
    ofType('notes'),
    'note, comments, comment, remarks, notizen, notiz, bemerkung, kommentar, notas',
  ],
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
  SYNONYMS.flatMap(([usual, names]) =>
    [usual.name, ...names.split(', ')].map(
      (name, remoteness) => [headingKey(name), { usual, remoteness }] as const,
    ),
  ),
);

/** Price guides and shops lend their names: "PPG value", "eBay value". */
const SOMEONES_VALUE: Meaning = { usual: withRole('value'), remoteness: 100 };
const VALUE = /^(?!(?:total|line|retail|face|list|original)\b)\S+ value$/i;

export function meaningOf(name: string): Meaning | undefined {
  if (name.length > LIMITS.nameLength) return undefined;
  // "Price (€)" and "Price in EUR" are a price.
  const bare = name.replace(/\s*(?:\(.*\)|\[.*\]|(?: in)? (?:USD|EUR|GBP))$/i, '');
  return MEANINGS.get(headingKey(bare)) ?? (VALUE.test(bare) ? SOMEONES_VALUE : undefined);
}

/** Whether the field is a collection's own version of the usual one. */
export function standsFor(usual: FieldSpec, field: FieldDef): boolean {
  return field.role ? field.role === usual.role : meaningOf(field.name)?.usual === usual;
}

const naming = (words: RegExp) => (name: string) => words.test(fold(name));

export const namesCodes = naming(/\b(?:barcode|upc|ean|jan|gtin|isbn|sku|serial|code|zip)\b/);
export const namesTitles = naming(/\b(?:name|title|item|pop)$/);
export const namesDates = naming(/\b(?:date|datum)\b/);
export const namesPhones = naming(/phone|\b(?:tel|telefon|mobile)\b/);
export const namesRatings = naming(/\b(?:rating|stars)\b/);
export const namesStatus = naming(/\b(?:status|ownership|own(?:ed)?|have|want|list)\b/);
export const namesMoney = naming(/\b(?:price|cost|paid|value|msrp|rrp|shipping|preis)\b/);
