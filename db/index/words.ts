// Finds typed text in word indexes, reading no more of long notes than it must.
import { range, uniq } from 'es-toolkit';

import { wordsIn } from '@/catalog/finding/folding';
import type { TextTerm } from '@/catalog/finding/search';
import { MEMBER_INDEX } from '@/catalog/index/entries';
import { startsOf, type KeyList, type KeySpan } from '@/catalog/index/keyList';
import { ROWS_PER_PAGE, numbersIn } from '@/catalog/index/pages';
import { Prose, commonestAmong } from '@/catalog/index/prose';
import type { Sieve } from '@/catalog/index/sieve';
import {
  admitWordsContaining,
  joinAsSpaced,
  joinsSpelling,
  secondWordOf,
  wordsContaining,
  wordsSpelling,
  type Join,
} from '@/catalog/index/wordMatching';

import type { Sql } from '../connection';
import { IN_LIST } from '../records';
import { readIndexRows, readParts, wordsOf } from './read';
import { phraseId } from './tables';

type Words = KeyList | Prose;

const readWords = (sql: Sql, collectionId: string, indexes: string[]) =>
  readParts(sql, collectionId, indexes.map(wordsOf)) as Promise<Words[]>;

/** The distinct words of each index. */
export async function readVocabularies(
  sql: Sql,
  collectionId: string,
  indexes: string[],
): Promise<Pick<KeyList, 'keys'>[]> {
  const all = await readWords(sql, collectionId, indexes);
  return all.map((words) => (words instanceof Prose ? words.list : words));
}

async function readPages(sql: Sql, prose: Prose, pages: number[]): Promise<void> {
  if (!pages.length) return;
  const rows = await sql.json<Record<number, string>>(
    `SELECT json_group_object(CAST(id AS TEXT), "rows") FROM indexPages WHERE id ${IN_LIST}`,
    [JSON.stringify(pages.map((page) => prose.idOf(page)))],
  );
  for (const page of pages) prose.hold(page, numbersIn(rows[prose.idOf(page)]!));
}

/** The rows whose phrase really has the words of its join side by side. */
function readJoined(
  sql: Sql,
  collectionId: string,
  joins: (Join & { index: string })[],
): Promise<number[]> {
  // instr, unlike LIKE, has no wildcards to escape.
  return sql.json(
    `WITH asked AS MATERIALIZED (
       SELECT indexes.id AS indexId, value ->> 'needle' AS needle, value -> 'rows' AS candidates
       FROM json_each(?) CROSS JOIN indexes ON collectionId = ? AND name = value ->> 'index')
     SELECT json_group_array(candidate.value)
     FROM asked CROSS JOIN json_each(candidates) AS candidate
     CROSS JOIN phrases ON phrases.id = ${phraseId('indexId', 'candidate.value')}
     WHERE instr(text, needle)`,
    [JSON.stringify(joins), collectionId],
  );
}

/** With this many rows for each item, the commonest words leave about one item in fifty unsettled. */
const ROWS_PER_ITEM = 4;
/** Looking through a note costs about as much as reading a third of its rows. */
const SCANNING_COST = 1 / 3;

/**
 * A letter or two is in thousands of words. The commonest of them settle most items, and the few
 * left over are returned, to be looked for in their phrases.
 */
async function admitFromProse(
  sql: Sql,
  text: string,
  prose: Prose,
  members: number[],
  sieve: Sieve,
): Promise<Join[]> {
  const { list } = prose;
  async function admit(some: number[]): Promise<void> {
    await readPages(sql, prose, prose.missingPages(some));
    const starts = startsOf(list);
    for (let at = 0; at < some.length && !sieve.isFull; at++)
      sieve.admitRows(list.rows, starts[some[at]!], starts[some[at]! + 1]);
  }
  const words = wordsContaining(text, list);
  if (!words.length) return [];
  const commonest = commonestAmong(words, list, members.length * ROWS_PER_ITEM);
  if (commonest.length < words.length) await admit(commonest);
  if (sieve.isFull) return [];
  const rows = sieve.awaiting(members);
  const scanning = rows.length * (list.rows.length / members.length) * SCANNING_COST;
  // A phrase has no punctuation.
  if (wordsIn(text).length && scanning < prose.missingPages(words).length * ROWS_PER_PAGE)
    return [{ needle: text, rows }];
  await admit(words);
  return [];
}

async function joinsIn(sql: Sql, words: Words, { text, spaced }: TextTerm, sieve: Sieve) {
  const list = words instanceof Prose ? words.list : words;
  let isHeld: (span: KeySpan) => boolean = () => true;
  if (words instanceof Prose) {
    const spans = [...wordsSpelling(text, list), ...(spaced ? [secondWordOf(spaced, list)] : [])];
    const missingFor = (span: KeySpan) => words.missingPages(range(...span));
    await readPages(sql, words, uniq(spans.flatMap(missingFor)));
    isHeld = (span) => !missingFor(span).length;
  }
  const joins = joinsSpelling(text, list, sieve, isHeld);
  return spaced ? [...joins, joinAsSpaced(spaced, list, sieve)] : joins;
}

/** Admits the rows that have the term in any of the indexes. */
export async function admitText(
  sql: Sql,
  collectionId: string,
  indexes: string[],
  term: TextTerm,
  sieve: Sieve,
): Promise<void> {
  const all = await readWords(sql, collectionId, indexes);
  for (const words of all)
    if (!(words instanceof Prose) && !sieve.isFull) admitWordsContaining(term.text, words, sieve);
  const unconfirmed: (Join & { index: string })[] = [];
  for (const [at, words] of all.entries()) {
    const joins: Join[] = [];
    if (words instanceof Prose && !sieve.isFull) {
      const members = await readIndexRows(sql, collectionId, MEMBER_INDEX);
      joins.push(...(await admitFromProse(sql, term.text, words, members, sieve)));
    }
    if (sieve.isFull) return;
    joins.push(...(await joinsIn(sql, words, term, sieve)));
    unconfirmed.push(...joins.map((join) => ({ ...join, index: indexes[at]! })));
  }
  if (unconfirmed.length) sieve.admitRows(await readJoined(sql, collectionId, unconfirmed));
}
