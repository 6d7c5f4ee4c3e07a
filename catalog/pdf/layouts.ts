// The three ways of setting items on a page.
import { escape, partition, sortBy, sum } from 'es-toolkit';

import { paletteOf } from '@/constants/theme';
import { TINTS } from '@/constants/tints';

import { faceOf } from '../item/face';
import { displayValue, rulesOf } from '../fields';
import { holdsFiles, isDateField } from '../fields/traits';
import { briefValue, fieldsHolding, mediaIdsIn, titleOf } from '../item/items';
import type { FieldDef, Locale, Role, Values } from '../types';

export type LayoutName = 'blocks' | 'table' | 'sheet';

export interface Picture {
  uri: string;
  caption: string | null;
  /** SVG that lies over the picture. */
  marks: string | null;
}

export interface Entry {
  values: Values;
  pictures: Picture[];
}

export interface Layout {
  /** How many items stand side by side in one piece. */
  across: number;
  /** `heading` is HTML, and empty but for the first piece of a group. */
  piece(entries: Entry[], heading: string): string;
  around(pieces: string): string;
}

/** Past this, a value runs on under its item and may break across pages. */
const LONG = { characters: 160, lines: 4 };
/** A short value with more than this takes two of a block's columns. */
const COLUMN_CHARACTERS = 24;

const isLong = (text: string) =>
  text.length > LONG.characters || text.split('\n').length > LONG.lines;
const isWritten = (field: FieldDef) => !holdsFiles(field);

/** Photos lead, then sketches. */
export const pictureFields = (fields: FieldDef[]): FieldDef[] => [
  ...fieldsHolding('photo', fields),
  ...fieldsHolding('sketch', fields),
];

export const pictureIdsOf = (values: Values, fields: FieldDef[]): string[] =>
  mediaIdsIn(values, pictureFields(fields));

/** Paper cannot show a video or a voice note. */
export const isPrintable = (field: FieldDef): boolean =>
  isWritten(field) || pictureFields([field]).length > 0;

interface Fact {
  field: FieldDef;
  text: string;
}

const factsOf = (values: Values, fields: FieldDef[], locale: Locale): Fact[] =>
  fields.map((field) => ({ field, text: displayValue(field, values[field.id], locale) }));

const inFull = ({ field, text }: Fact) => `<b>${escape(field.name)}</b>${escape(text)}`;
const image = (picture: Picture | undefined) =>
  picture
    ? `<span class="frame"><img alt="" src="${escape(picture.uri)}">${picture.marks ?? ''}</span>`
    : '';

/** The title as a heading, if it is among the fields, and the other fields that hold text. */
function titleAndRest(fields: FieldDef[]): [(values: Values) => string, FieldDef[]] {
  const [title, rest] = partition(fields.filter(isWritten), ({ role }) => role === 'title');
  return [
    (values) => (title.length ? `<h3>${escape(titleOf(values, { fields }))}</h3>` : ''),
    rest,
  ];
}

function blocks(fields: FieldDef[], locale: Locale): Layout {
  const [titleIn, rest] = titleAndRest(fields);
  function block({ values, pictures: [first, ...others] }: Entry, heading: string): string {
    const facts = factsOf(values, rest, locale).filter(({ text }) => text);
    const [long, short] = partition(facts, ({ text }) => isLong(text));
    const cells = short.map(
      ({ field, text }) =>
        `<div${text.length > COLUMN_CHARACTERS ? ' class="wide"' : ''}><dt>${escape(field.name)}</dt><dd>${escape(text)}</dd></div>`,
    );
    const below = [
      ...long.map((fact) => `<p class="long">${inFull(fact)}</p>`),
      ...others.map(
        (picture) =>
          `<figure class="whole">${image(picture)}<figcaption>${escape(picture.caption ?? '')}</figcaption></figure>`,
      ),
    ];
    const article = `<article><div>${titleIn(values)}<dl>${cells.join('')}</dl></div>${image(first)}</article>`;
    return `<section><div class="whole">${heading}${article}</div>${below.join('')}</section>`;
  }
  return { across: 1, piece: ([entry], heading) => block(entry!, heading), around: String };
}

const isNumeric = (field: FieldDef) => rulesOf(field).settings === 'decimals';

/** Any more, and amounts would break across lines. */
const MOST_COLUMNS = 8;

/** By their claim to a column. */
const COLUMN_ROLES: (Role | null)[] = [
  'title',
  'series',
  'boxNumber',
  'paid',
  'value',
  'soldFor',
  'quantity',
  'condition',
  'variant',
  'boxCode',
  'boughtOn',
  'soldOn',
];

function shareOfWidth(field: FieldDef): number {
  if (field.role === 'title') return 6.5;
  if (field.isMoney) return 3.7;
  return rulesOf(field).filter === 'text' ? 4.5 : isNumeric(field) ? 2.9 : 3.6;
}

/** Fields that find no column go on a line under their item. */
function table(fields: FieldDef[], locale: Locale): Layout {
  const written = fields.filter(isWritten);
  const ranked = sortBy(written, [
    ({ role }) => COLUMN_ROLES.indexOf(role) + 1 || COLUMN_ROLES.length + 1,
    (field) => (IS_USUAL_IN.table(field) ? 0 : 1),
  ]);
  const [columns, others] = partition(written, (field) => ranked.indexOf(field) < MOST_COLUMNS);
  const hasPictures = pictureFields(fields).length > 0;
  const shares = [...(hasPictures ? [2.5] : []), ...columns.map(shareOfWidth)];
  const widths = shares.map(
    (share) => `<col width="${((100 * share) / sum(shares)).toFixed(1)}%">`,
  );
  const cell = (tag: string, field: FieldDef, html: string) =>
    `<${tag}${isNumeric(field) ? ' class="number"' : ''}>${html}</${tag}>`;
  const wide = (html: string, look = '') =>
    `<tr><td colspan="${shares.length}" class="${look}">${html}</td></tr>`;
  const names = columns.map((field) => cell('th', field, escape(field.name)));

  function row({ values, pictures }: Entry, heading: string): string {
    const facts = factsOf(values, columns, locale);
    const cells = facts.map(({ field, text }) =>
      cell('td', field, isLong(text) ? '<span class="quiet">See below</span>' : escape(text)),
    );
    if (hasPictures) cells.unshift(`<td rowspan="2">${image(pictures[0])}</td>`);
    const rest = factsOf(values, others, locale).filter(({ text }) => text);
    const long = [...facts, ...rest].filter(({ text }) => isLong(text));
    const short = rest.filter(({ text }) => !isLong(text)).map(inFull);
    const beside = `<tr><td colspan="${columns.length}" class="long rest">${short.join(' · ')}</td></tr>`;
    const line = `<tr class="item">${cells.join('')}</tr>${beside}`;
    const under = long.length ? `<tbody>${wide(long.map(inFull).join(' · '), 'long')}</tbody>` : '';
    return `<tbody class="whole">${heading && wide(heading)}${line}</tbody>${under}`;
  }
  return {
    across: 1,
    piece: ([entry], heading) => row(entry!, heading),
    around: (pieces) =>
      `<table class="items">${widths.join('')}<thead><tr>${hasPictures ? '<th></th>' : ''}${names.join('')}</tr></thead>${pieces}</table>`,
  };
}

function sheet(fields: FieldDef[], locale: Locale): Layout {
  const [titleIn, rest] = titleAndRest(fields);
  const hasPictures = pictureFields(fields).length > 0;
  function face(values: Values): string {
    const { text, tint } = faceOf(values, fields, locale);
    const fill = tint ? TINTS[tint].light.fill : paletteOf('light').neutral;
    return `<div class="face" style="background: ${fill}">${escape(text)}</div>`;
  }
  function tile({ values, pictures }: Entry): string {
    const facts = rest.map((field) => briefValue(field, values, locale)).filter(Boolean);
    const letters = [...facts.join(' · ')];
    const line = letters.slice(0, LONG.characters).join('');
    const picture = hasPictures ? image(pictures[0]) || face(values) : '';
    return `<div>${picture}${titleIn(values)}<p class="quiet">${escape(line)}${letters.length > LONG.characters ? '…' : ''}</p></div>`;
  }
  return {
    across: 4,
    piece: (entries, heading) =>
      `<section class="whole">${heading}<div class="tiles">${entries.map(tile).join('')}</div></section>`,
    around: String,
  };
}

export const LAYOUTS: Record<LayoutName, (fields: FieldDef[], locale: Locale) => Layout> = {
  blocks,
  table,
  sheet,
};

/** Which fields start out ticked. A sheet is for a friend, so it has only what describes the figure. */
export const IS_USUAL_IN: Record<LayoutName, (field: FieldDef) => boolean> = {
  blocks: () => true,
  table: (field) =>
    isWritten(field)
      ? COLUMN_ROLES.includes(field.role) || field.showInList || field.isMoney || isDateField(field)
      : rulesOf(field).mediaKind === 'photo',
  sheet: (field) =>
    ['title', 'series', 'boxNumber', 'boxCode', 'variant'].includes(field.role ?? '') ||
    rulesOf(field).mediaKind === 'photo' ||
    (field.showInList && rulesOf(field).filter === 'choices'),
};

/** The owner's line may be a policy number, which is not for a friend. */
export const namesOwner = (layout: LayoutName): boolean => layout !== 'sheet';
