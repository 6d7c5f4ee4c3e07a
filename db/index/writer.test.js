import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { rulesOf } from '@/catalog/fields';
import { orderIndex } from '@/catalog/index/entries';
import { ROWS_PER_PAGE } from '@/catalog/index/pages';
import { fieldSpec } from '@/catalog/template/templates';
import { loadTemplate } from '@/services/collections';
import { changing, write } from '@/services/writing';
import { seededDraw } from '@/testing/arbitraries';
import { createShelf, launch } from '@/testing/catalog';
import { expectConsistent } from '@/testing/contents';
import { ENGLISH } from '@/testing/fields';

import { applyBatch } from '../changes';
import { transact, withSql } from '../connection';
import { readRecords, readSeqs } from '../items';
import { readOrder } from '../order';
import { readIndex } from './read';

const NOW = '2024-01-02T10:00:00.000Z';
const LETTERS = ['a', 'b', 'я', '日', '𠮷'];

test('indexes of many pages list what the items hold, after any batches', async () => {
  await launch();
  await withSql((sql) => sql.exec('PRAGMA reverse_unordered_selects = ON'));
  const shelf = await createShelf([fieldSpec('text', 'text'), fieldSpec('number', 'number')]);
  const template = await loadTemplate(shelf);
  const { fields } = template;
  const draw = seededDraw();
  // Some keys fill several pages, and some are held once.
  const valuesFor = (at, spread) => ({
    [fields[0].id]: LETTERS[(at * at) % Math.min(spread, 5)] + LETTERS[(at % spread) % 5],
    ...(at % 7 && { [fields[1].id]: ((at * 7919) % spread) / 4 - 1 }),
  });
  const stored = () => withSql(async (sql) => readRecords(sql, await readSeqs(sql, shelf)));

  for (const step of range(8)) {
    const [spread, every] = [draw.oneOf([1, 2, 50, 5000]), draw(fc.integer({ min: 1, max: 900 }))];
    const added = range(step % 2 ? 3 : ROWS_PER_PAGE).map((at) => ({
      after: {
        id: `${step} ${at}`,
        collectionId: shelf,
        values: valuesFor(at, spread),
        media: [],
        createdAt: NOW,
        updatedAt: NOW,
      },
    }));
    await write(() => ({ items: added }));
    await write(async (sql) => ({
      items: changing(sql, await readSeqs(sql, shelf), {}, (before) => {
        if (before.seq % every < every / 8)
          return before.seq % 3
            ? { before, after: { ...before, values: valuesFor(before.seq, spread) } }
            : { before };
        return null;
      }),
    }));

    for (const field of fields) {
      const { id } = field;
      const holders = (await stored()).filter(({ values }) => id in values);
      const { keys, sizes, rows } = await withSql((sql) => readIndex(sql, shelf, orderIndex(id)));
      const expected = sortBy(holders, [({ values }) => values[id], 'seq']);
      expect(rows).toEqual(expected.map(({ seq }) => seq));
      expect(keys.flatMap((key, at) => Array(sizes[at]).fill(key))).toEqual(
        expected.map(({ values }) => rulesOf(field).sortKey(values[id], field, ENGLISH)),
      );
      expect(new Set(keys).size).toBe(keys.length);

      const order = { sort: [{ id, direction: 'asc' }] };
      const { seqs } = await withSql((sql) => readOrder(sql, template, order));
      const empties = (await stored()).filter(({ values }) => !(id in values));
      expect([...seqs]).toEqual([...expected, ...empties].map(({ seq }) => seq));
    }
  }
  expect((await stored()).length).toBeGreaterThan(3 * ROWS_PER_PAGE);
  await expectConsistent();
});

test('a cached index follows a small write without being read, and forgets one that failed', async () => {
  await launch();
  const shelf = await createShelf([fieldSpec('number', 'number')]);
  const [{ id }] = (await loadTemplate(shelf)).fields;
  const adding = (number) => ({
    after: {
      id: `${number}`,
      collectionId: shelf,
      values: { [id]: number },
      media: [],
      createdAt: NOW,
      updatedAt: NOW,
    },
  });
  const keysThrough = async (sql) => (await readIndex(sql, shelf, orderIndex(id))).keys;
  await write(() => ({ items: [3, 1].map(adding) }));
  expect(await withSql(keysThrough)).toEqual([1, 3]);

  await write(() => ({ items: [adding(2)] }));
  expect(await keysThrough(null)).toEqual([1, 2, 3]);

  const failing = transact(async (sql) => {
    await applyBatch(sql, { items: [adding(4)] });
    throw new Error('No room');
  });
  await expect(failing).rejects.toThrow('No room');
  expect(await withSql(keysThrough)).toEqual([1, 2, 3]);
});
