// Puts a collection's rows through a search: every word, or else as many as some item has.
import { difference, intersection, uniq } from 'es-toolkit';

import { closestOf, partialMatches } from '@/catalog/finding/closest';
import { figureIndex, figuresLedBy, rowsOf, type Lead } from '@/catalog/finding/figureIndex';
import { barcodeKey, squashed } from '@/catalog/finding/likeness';
import { boxNumberIn, typedWords } from '@/catalog/finding/search';
import { CAPTION_INDEX, isSearched, orderIndex, wordIndex } from '@/catalog/index/entries';
import { Sieve } from '@/catalog/index/sieve';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef, Template } from '@/catalog/types';

import type { Sql } from './connection';
import { readFigureList } from './index/figures';
import { listOf, wordsOf, type Wanted } from './index/read';
import { admitText } from './index/words';
import { boxFields, readNumbered } from './matches';

export function searchedIndexes(fields: FieldDef[]): string[] {
  return [...fields.filter(isSearched).map(wordIndex), CAPTION_INDEX];
}

/** What any search of these fields reads. */
export function partsSearched(fields: FieldDef[]): Wanted[] {
  return [
    ...searchedIndexes(fields).map(wordsOf),
    listOf(figureIndex('title')),
    ...boxFields(fields).map(({ id }) => listOf(orderIndex(id))),
  ];
}

export function wordsFor(search: string, fields: FieldDef[]): string[] {
  return typedWords(search, boxFields(fields).length > 0);
}

async function readLedBy(sql: Sql, { collection }: Template, lead: Lead, key: string) {
  const list = await readFigureList(sql, collection.id, lead);
  return figuresLedBy(list, key).flatMap((figure) => rowsOf(list, figure));
}

const MAY_BE_BARCODE = /^\d{6,}$/;

export async function applySearch(
  sql: Sql,
  template: Template,
  words: string[],
  sieve: Sieve,
): Promise<void> {
  const { collection, fields } = template;
  // The longest first, since it leaves the fewest rows for the others.
  for (const word of uniq(words).sort((one, other) => other.length - one.length)) {
    const number = boxNumberIn(word);
    if (MAY_BE_BARCODE.test(word) && fieldWithRole('barcode', fields))
      sieve.admitRows(await readLedBy(sql, template, 'barcode', barcodeKey(word)));
    if (number) sieve.admitRows(await readNumbered(sql, fields, number));
    else await admitText(sql, collection.id, searchedIndexes(fields), { text: word }, sieve);
    sieve.finish();
  }
}

/** The rows whose title is the words, or whose box number is, or whose title and number are. */
async function readNamed(sql: Sql, template: Template, words: string[]): Promise<number[]> {
  const titled = (title: string[]) => readLedBy(sql, template, 'title', squashed(title.join(' ')));
  let rows = await titled(words);
  for (const word of words.filter((one) => words.length === 1 || /\d/.test(one))) {
    const numbered = await readNumbered(sql, template.fields, boxNumberIn(word) ?? word);
    const title = difference(words, [word]);
    rows = rows.concat(title.length ? intersection(await titled(title), numbered) : numbered);
  }
  return rows;
}

export interface Found {
  /** It has let through the rows that match. */
  sieve: Sieve;
  /** The rows that the words name exactly, whether or not they match. */
  exact: number[];
  setAside: string[];
}

interface Members {
  seqs: Int32Array;
  lastSeq: number;
}

async function findClosest(
  sql: Sql,
  template: Template,
  words: string[],
  { seqs, lastSeq }: Members,
): Promise<Found | undefined> {
  const distinct = uniq(words);
  const rowsOfEach = [];
  for (const word of distinct) {
    const sieve = new Sieve(lastSeq, seqs.length);
    await applySearch(sql, template, [word], sieve);
    rowsOfEach.push(sieve.sift(seqs, []).rows);
  }
  const matches = [];
  for (const match of partialMatches(distinct, rowsOfEach)) {
    const exact = await readNamed(sql, template, intersection(words, match.words));
    matches.push({ ...match, exact, isExact: intersection(exact, match.rows).length > 0 });
  }
  const closest = closestOf(matches, distinct);
  if (!closest) return undefined;
  const sieve = new Sieve(lastSeq, seqs.length);
  sieve.keep(closest.rows);
  return { sieve, exact: closest.exact, setAside: difference(distinct, closest.words) };
}

export async function find(
  sql: Sql,
  {
    template,
    search,
    needsEveryWord,
  }: { template: Template; search: string; needsEveryWord?: boolean },
  members: Members,
): Promise<Found> {
  const words = wordsFor(search, template.fields);
  const sieve = new Sieve(members.lastSeq, members.seqs.length);
  await applySearch(sql, template, words, sieve);
  const found = { sieve, exact: [], setAside: [] };
  if (!words.length) return found;
  if (sieve.remaining) {
    // As typed too, since the words have lost the plus of Disney+.
    const asTyped = await readLedBy(sql, template, 'title', squashed(search.trim()));
    return { ...found, exact: asTyped.concat(await readNamed(sql, template, words)) };
  }
  if (needsEveryWord || words.length < 2) return found;
  return (await findClosest(sql, template, words, members)) ?? found;
}
