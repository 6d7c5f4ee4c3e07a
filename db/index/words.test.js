import { range } from 'es-toolkit';
import fc from 'fast-check';

import { ROWS_PER_PAGE } from '@/catalog/index/pages';
import { DEFAULT_VIEW } from '@/catalog/order/views';
import { FIGURE_DEFAULT } from '@/catalog/template/templates';
import { loadTemplate } from '@/services/collections';
import { seededDraw } from '@/testing/arbitraries';
import { createShelf, launch, named } from '@/testing/catalog';
import { storeItems } from '@/testing/shelfToQuery';

import { withSql } from '../connection';
import { runQuery } from '../query';
import { forgetIndexes } from './cache';
import { MOST_PAGES_READ_WHOLE } from './parts';

const WORDS_PER_NOTE = 300;

const wordAt = (rank) => rank.toString(7).replace(/\d/g, (digit) => 'aeiknst'[digit]);

/** Its words are as unevenly common as those of prose. Some notes are one word, or have a mark. */
function noteFor(item) {
  if (item % 10 === 0) return wordAt(item * 13);
  const rankAt = (at) => Math.floor(9000 ** (((item * 7919 + at * at * 104_729) % 9973) / 9973));
  return range(WORDS_PER_NOTE)
    .map(rankAt)
    .map(wordAt)
    .join(item % 7 ? ' ' : '! ');
}

let template, notes;

beforeEach(launch);

async function fillShelf(count) {
  template = await loadTemplate(await createShelf(FIGURE_DEFAULT));
  notes = range(count).map(noteFor);
  await storeItems(
    template.collection.id,
    notes.map((Notes) => ({ Notes })),
  );
}

/** The rows that it finds, and how long each of SQLite's answers was. */
function traced(query) {
  const answers = [];
  const noting = (read) => async (source, params) => {
    const answer = await read(source, params);
    answers.push(JSON.stringify(answer).length);
    return answer;
  };
  return withSql(async (sql) => {
    const { seqs } = await runQuery(
      { json: noting(sql.json), text: noting(sql.text) },
      { template, order: DEFAULT_VIEW, search: '', filters: {}, ...query },
    );
    return { seqs: [...seqs].sort((one, other) => one - other), answers };
  });
}

test('long notes are searched as short ones are, without reading all of their index', async () => {
  await fillShelf(800);
  const wordsOfEach = notes.map((note) => note.match(/[a-z]+/g));
  const rows = wordsOfEach.reduce((sum, words) => sum + new Set(words).size, 0);
  expect(rows).toBeGreaterThan(MOST_PAGES_READ_WHOLE * ROWS_PER_PAGE);
  const seqsOf = (holds) => wordsOfEach.flatMap((words, at) => (holds(words, at) ? at + 1 : []));
  const has = (words, typed) =>
    words.some(
      (word, at) =>
        word.includes(typed) ||
        (typed.startsWith(word) &&
          words
            .slice(at, at + 9)
            .join('')
            .startsWith(typed)),
    );

  forgetIndexes();
  const { answers } = await traced({ search: 'k' });
  expect(answers.reduce((sum, length) => sum + length)).toBeLessThan(rows * 2);

  const draw = seededDraw();
  const typed = fc.string({ unit: fc.constantFrom(...'aeiknst'), minLength: 1, maxLength: 7 });
  for (const step of range(60)) {
    if (step % 3 === 0) forgetIndexes();
    const words = draw(fc.array(typed, { minLength: 1, maxLength: 2 }));
    const { seqs } = await traced({ search: words.join(' '), needsEveryWord: true });
    expect([words, seqs]).toEqual([words, seqsOf((held) => words.every((one) => has(held, one)))]);
  }
  forgetIndexes();
  expect((await traced({ search: '!' })).seqs).toEqual(seqsOf((_, at) => notes[at].includes('!')));
  const text = wordsOfEach[1].slice(5, 8).join(' ');
  const filters = { [named(template.fields, 'Notes').id]: { kind: 'text', text } };
  expect((await traced({ filters })).seqs).toEqual(
    seqsOf((words) => words.join(' ').includes(text) || has(words, text.replaceAll(' ', ''))),
  );
});

test('a new sort with a search and a filter reads its indexes in one trip, and a keystroke in none', async () => {
  await fillShelf(3);
  const [price, date] = ['Purchase price', 'Purchase date'].map((name) =>
    named(template.fields, name),
  );
  const query = {
    order: { ...DEFAULT_VIEW, sort: [{ id: price.id, direction: 'desc' }] },
    filters: { [date.id]: { kind: 'presence', hasValue: false } },
  };
  forgetIndexes();
  expect((await traced({ ...query, search: 'k' })).answers).toHaveLength(1);
  expect((await traced({ ...query, search: 'ke' })).answers).toHaveLength(0);
});
