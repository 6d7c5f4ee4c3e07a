import { createShelf, listedTitles, queryOf, saveItems, sortShelf } from '@/testing/catalog';
import { EVERY_TYPE } from '@/testing/fields';
import { launchWithShelf, saveNamed } from '@/testing/shelfToQuery';

import { KEPT_PAGES, PAGE_SIZE, browse } from './browsing';

let shelf;

beforeEach(async () => {
  shelf = await launchWithShelf();
});

describe('filters', () => {
  const range = (from, to) => ({ kind: 'numberRange', from, to });

  beforeEach(async () => {
    shelf = await createShelf(EVERY_TYPE);
    await saveItems(shelf, [
      { text: 'Ant', number: '0.1', choices: ['Mint'], checkbox: true, date: '2024-01-02' },
      { text: 'Bat', number: '0.2', choices: ['Mint', 'Loose'], rating: 0, slider: '0.3' },
      { text: 'Cat', number: '-5', choices: ['Near mint'], date: '2023-12-31', rating: 5 },
      { text: 'Rat', notes: 'Café in Köln, Spider-Man 2' },
    ]);
    await sortShelf(shelf, 'text');
  });

  test.each([
    [{ choices: { kind: 'choices', options: ['Loose', 'Near mint'] } }, ['Bat', 'Cat']],
    [{ checkbox: { kind: 'checkbox', ticked: true } }, ['Ant']],
    [{ checkbox: { kind: 'checkbox', ticked: false } }, ['Bat', 'Cat', 'Rat']],
    [{ number: range(0.1, 0.2) }, ['Ant', 'Bat']],
    [{ number: range(undefined, 0) }, ['Cat']],
    [{ rating: range(0, 0) }, ['Bat']],
    [{ slider: range(0.3) }, ['Bat']],
    [{ date: { kind: 'dateRange', from: '2024-01-02' } }, ['Ant']],
    [{ notes: { kind: 'text', text: 'CAFE in' } }, ['Rat']],
    [{ notes: { kind: 'text', text: 'spiderman' } }, ['Rat']],
    [{ notes: { kind: 'text', text: 'in cafe' } }, []],
    [{ notes: { kind: 'text', text: 'fe in koln spiderman' } }, []],
    [{ notes: { kind: 'text', text: 'in koln spiderman' } }, ['Rat']],
    [{ notes: { kind: 'text', text: 'fe in kol' } }, ['Rat']],
    [{ notes: { kind: 'presence', hasValue: true } }, ['Rat']],
    [{ rating: { kind: 'presence', hasValue: false } }, ['Ant', 'Rat']],
    [{ photos: { kind: 'presence', hasValue: false }, rating: range(0, 0) }, ['Bat']],
    [{ text: { kind: 'text', text: 'at' }, number: range(0) }, ['Bat']],
    [{ text: { kind: 'text', text: ' ' }, number: range() }, ['Ant', 'Bat', 'Cat', 'Rat']],
  ])('%j keeps %j', async (filters, titles) => {
    expect(await listedTitles(shelf, { filters })).toEqual(titles);
  });

  test('a search counts the matches that the filters hide', async () => {
    const query = await queryOf(shelf, { search: 'at', filters: { number: range(0) } });
    expect(await browse(query)).toMatchObject({ hiddenByFilters: 2, total: 4 });
  });
});

test('scrolling holds a bounded window of the right rows', async () => {
  const count = PAGE_SIZE * (KEPT_PAGES + 3);
  const ids = await saveNamed(
    shelf,
    Array.from({ length: count }, (_, index) => `Figure ${index}`),
  );
  await sortShelf(shelf, 'Name');
  const { rows } = await browse(await queryOf(shelf));
  for (let index = 0; index < count; index += 7) {
    await rows.reach(index);
    expect(rows.rowAt(index).id).toBe(ids[index]);
    expect(rows.pages.get().size).toBeLessThanOrEqual(KEPT_PAGES);
  }
  expect(rows.rowAt(0)).toBeUndefined();
  await rows.reach(0);
  expect(rows.rowAt(0).id).toBe(ids[0]);
});

test('a row on screen loads and stays although a distant row is asked for after it', async () => {
  const count = PAGE_SIZE * (KEPT_PAGES + 3);
  const ids = await saveNamed(
    shelf,
    Array.from({ length: count }, (_, index) => `Figure ${index}`),
  );
  await sortShelf(shelf, 'Name');
  const { rows } = await browse(await queryOf(shelf), [count - 1]);
  const visitTheRest = async () => {
    for (let index = 2 * PAGE_SIZE; index < count; index += PAGE_SIZE) await rows.reach(index);
  };
  const release = rows.hold(0);
  await Promise.all([rows.reach(0), rows.reach(count - 1)]);
  await visitTheRest();
  expect(rows.rowAt(0).id).toBe(ids[0]);
  release();
  await visitTheRest();
  expect(rows.rowAt(0)).toBeUndefined();
});

test('a listing arrives with every row that is about to be shown, and none parked far away', async () => {
  const count = PAGE_SIZE * KEPT_PAGES;
  const ids = await saveNamed(
    shelf,
    Array.from({ length: count }, (_, index) => `Figure ${index}`),
  );
  await sortShelf(shelf, 'Name');
  const shown = Array.from({ length: 2 * PAGE_SIZE }, (_, index) => index + 5);
  const { rows } = await browse(await queryOf(shelf), [count + 10, ...shown]);
  expect(shown.map((index) => rows.rowAt(index).id)).toEqual(shown.map((index) => ids[index]));
  expect(rows.rowAt(count - 1)).toBeUndefined();
});
