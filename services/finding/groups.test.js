import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

import {
  DOUBLES,
  NOT_OWNED,
  describeFilter,
  isFilter,
  narrowedTo,
} from '@/catalog/finding/filters';
import { GAIN, PROFIT } from '@/catalog/order/gain';
import { groupFacts } from '@/catalog/order/groupFacts';
import { sortLevels, sortablesOf, sortedValue } from '@/catalog/order/sorting';
import { DEFAULT_VIEW } from '@/catalog/order/views';
import { fieldSpec } from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { readRows } from '@/db/items';
import { inputOf, seededDraw, valueOrEmpty } from '@/testing/arbitraries';
import { deleteItem } from '@/testing/bulk';
import {
  changeField,
  createShelf,
  fieldOf,
  launch,
  queryOf,
  saveItem,
  saveItems,
} from '@/testing/catalog';
import { setClock } from '@/testing/clock';
import { expectConsistent } from '@/testing/contents';
import { ENGLISH, EVERY_TYPE } from '@/testing/fields';
import { belongsUnder } from '@/testing/referenceGroups';
import { inReferenceOrder } from '@/testing/referenceOrder';
import { storeItems } from '@/testing/shelfToQuery';

import { changeKind } from '../collections';
import { computeTotals } from '../totals/totals';
import { browse } from './browsing';

const money = (name, role) => fieldSpec(name, 'number', { role, isMoney: true, decimals: 2 });
const SPECS = [
  fieldSpec('Name', 'text', { role: 'title' }),
  fieldSpec('Series', 'text', { role: 'series' }),
  fieldSpec('Number', 'number', { role: 'boxNumber' }),
  money('Price', 'paid'),
  money('Worth', 'value'),
  money('Postage', null),
  fieldSpec('Quantity', 'number', { role: 'quantity' }),
  fieldSpec('Bought', 'date', { role: 'boughtOn' }),
];

let shelf;

beforeEach(async () => {
  await launch();
  shelf = await createShelf(SPECS);
});

/** Sorted by the field of that name, or by Gain or Profit. */
async function listed(by, { direction = 'asc', ignoresArticles = false, ...rest } = {}) {
  const id = [GAIN, PROFIT].includes(by) ? by : (await fieldOf(shelf, by)).id;
  const order = { ...DEFAULT_VIEW, sort: [{ id, direction }], ignoresArticles };
  const filters = rest.filter ? { [id]: rest.filter } : {};
  return browse({ ...(await queryOf(shelf)), order, filters, ...rest });
}

const rowsOf = ({ seqs }) => withSql((sql) => readRows(sql, seqs));
const titlesOf = async (listing) =>
  (await rowsOf(listing)).map(({ values }) => values[listing.query.template.fields[0].id]);
const headingsOf = (listing) =>
  listing.groups.map((group) =>
    [group.label, ...Object.values(groupFacts(listing, group, ENGLISH))].join(' · '),
  );

test('a year’s filter is the year, so that a later figure is listed and counted', async () => {
  await saveItems(shelf, [
    { Name: 'March', Price: '1500', Bought: '2026-03-01' },
    { Name: 'June', Price: '2000', Bought: '2026-06-01' },
    { Name: 'Earlier', Price: '7', Bought: '2025-12-31' },
  ]);
  const { filter } = (await computeTotals(await queryOf(shelf))).years.bars.find(
    ({ label }) => label === '2026',
  );
  await saveItem(shelf, { Name: 'September', Price: '5000', Bought: '2026-09-01' });
  const totals = await computeTotals(await queryOf(shelf, { filters: { Bought: filter } }));
  expect([totals.count, totals.money[0].sum]).toEqual([3, '8500.00']);
  const field = await fieldOf(shelf, 'Bought');
  expect(describeFilter({ field, filter }, ENGLISH)).toBe('Bought: 2026');
});

test('a symbol or an article makes another group and another bar', async () => {
  const names = ['The Batman', 'Disney+', 'Batman', 'Disney', 'the batman', 'DISNEY'];
  await saveItems(
    shelf,
    names.map((Series) => ({ Name: 'Figure', Series })),
  );
  const listing = await listed('Series', { ignoresArticles: true });
  expect(headingsOf(listing)).toEqual([
    'Batman · 1',
    'The Batman · 2',
    'Disney · 2',
    'Disney+ · 1',
  ]);
  expect((await computeTotals(listing.query)).breakdown.bars).toHaveLength(4);
});

describe('with amounts', () => {
  beforeEach(() =>
    saveItems(shelf, [
      { Name: 'Up', Number: '1', Price: '10', Worth: '25.5', Quantity: '2', Postage: '3' },
      { Name: 'Down', Number: '2', Price: '9999', Worth: '190.07', Quantity: '1' },
      { Name: 'Gift', Worth: '40' },
      { Name: 'Even', Number: '2', Price: '0.3', Worth: '0.30' },
    ]),
  );

  test('a heading’s sum names its field, which is the sorted one if that is money', async () => {
    expect(headingsOf(await listed('Price', { direction: 'desc' }))[0]).toBe(
      '5,000 – 9,999.99 · 1 · Paid 9,999.00',
    );
    expect(headingsOf(await listed('Postage'))).toEqual([
      '2 – 4.99 · 1 · Postage 6.00',
      'No postage · 3',
    ]);
    expect(headingsOf(await listed('Quantity')).slice(0, 2)).toEqual([
      'Qty 1 · 1 · Value 190.07',
      'Qty 2 · 1 · Value 51.00',
    ]);
    expect(headingsOf(await listed('Number'))[1]).toBe('#2 · 2 · Value 190.37');
    await changeKind(shelf, 'wishlist');
    expect(headingsOf(await listed('Price'))[0]).toBe('0 – 0.99 · 0 of 1 owned · Price 0.30');
  });

  test('Gain sorts by one copy, without either amount last, and follows the roles', async () => {
    expect(await titlesOf(await listed(GAIN))).toEqual(['Down', 'Even', 'Up', 'Gift']);
    const listing = await listed(GAIN, { direction: 'desc' });
    const [level] = sortLevels(listing.query.template.fields, listing.query.order.sort);
    expect((await rowsOf(listing)).map((row) => sortedValue(level, row, ENGLISH))).toEqual([
      '+15.50',
      '0.00',
      '-9,808.93',
      '',
    ]);
    expect(headingsOf(listing)).toEqual([
      '10 – 19.99 · 1 · Gain +31.00',
      '0 – 0.99 · 1 · Gain 0.00',
      'Below 0 · 1 · Gain -9,808.93',
      'No price or value · 1',
    ]);
    expect(await titlesOf(await listed(GAIN, { filter: listing.groups[2].filter }))).toEqual([
      'Down',
    ]);

    await changeField(shelf, 'Postage', { role: 'paid' });
    expect(headingsOf(await listed(GAIN))).toEqual([
      '20 – 49.99 · 1 · Gain +45.00',
      'No price or value · 3',
    ]);
    await expectConsistent();
  });
});

test.each([
  ['owned', GAIN, 'Worth'],
  ['sold', PROFIT, 'Fetched'],
])('a collection that is %s sorts by %s as a plain comparator does', async (kind, id, returned) => {
  shelf = await createShelf([...SPECS, money('Fetched', 'soldFor')], 'Mixed');
  const draw = seededDraw();
  const cents = () => draw(fc.constantFrom(undefined, 0, 10, 20, 30, 1999, 2009));
  const drawn = Array.from({ length: 60 }, () => ({
    Price: cents(),
    Worth: cents(),
    Fetched: cents(),
  }));
  const ids = await storeItems(
    shelf,
    drawn.map((all) => mapValues(all, (one) => one && one / 100)),
  );
  const items = drawn.map((all, at) => {
    const margin = all[returned] - all.Price;
    return { id: ids[at], values: isNaN(margin) ? {} : { margin } };
  });
  for (const direction of ['asc', 'desc']) {
    const listing = await listed(id, { direction });
    const level = { field: { name: 'margin', type: 'number' }, direction };
    expect((await rowsOf(listing)).map((row) => row.id)).toEqual(
      inReferenceOrder(items, [level]).map((item) => item.id),
    );
    const offered = sortablesOf(listing.query.template.fields, kind).filter(
      ({ standIn }) => standIn,
    );
    expect(offered.map((sortable) => sortable.id)).toEqual([id]);
  }
});

test('doubles, what is not owned, and ticked rows each narrow a list', async () => {
  const owned = shelf;
  const [batman] = await saveItems(owned, [{ Name: 'Batman', Series: 'DC' }]);
  shelf = await createShelf(SPECS, 'Everything');
  await saveItems(
    shelf,
    ['Batman', 'Robin', 'robin'].map((Name) => ({ Name, Series: 'DC' })),
  );
  const flagged = async (id) =>
    titlesOf(await listed('Name', { filters: { [id]: { kind: 'flag' } } }));
  expect(headingsOf(await listed('Series'))).toEqual(['DC · 3']);
  expect(await flagged(DOUBLES)).toEqual(['Robin', 'robin']);

  await changeKind(shelf, 'checklist');
  expect(headingsOf(await listed('Series'))).toEqual(['DC · 1 of 3 owned']);
  expect(await flagged(NOT_OWNED)).toEqual(['Robin', 'robin']);
  await saveItem(owned, { Name: 'Robin' }, batman);
  expect(await flagged(NOT_OWNED)).toEqual(['Batman']);
  await changeKind(owned, 'sold');
  expect(headingsOf(await listed('Series'))).toEqual(['DC · 0 of 3 owned']);

  // The first row is the other collection's.
  const ticked = [1, (await listed('Name')).seqs[1]];
  expect(await titlesOf(await listed('Name', { among: ticked }))).toEqual(['Robin']);
  expect(await titlesOf(await listed('Name', { except: ticked }))).toEqual(['Batman', 'robin']);
});

test('every group and bar agrees with its own filter, and its sum, after later writes', async () => {
  // Or a running stopwatch may overtake another between two queries.
  setClock('2026-03-04T10:00:00Z');
  const draw = seededDraw();
  const specs = [
    ...EVERY_TYPE,
    fieldSpec('series', 'text', { role: 'series' }),
    money('paid', 'paid'),
  ];
  shelf = await createShelf(specs, 'Every type');
  const items = new Map();
  const valueFor = (spec) =>
    draw(spec.isMoney ? fc.nat(9000).map((cents) => cents / 100) : valueOrEmpty(spec));
  async function save(id) {
    const values = Object.fromEntries(specs.map((spec) => [spec.name, valueFor(spec)]));
    const inputs = specs.map((spec) => [spec.name, inputOf(spec, values[spec.name])]);
    items.set(await saveItem(shelf, Object.fromEntries(inputs), id), { values });
  }
  const idsOf = async (listing) => (await rowsOf(listing)).map(({ id }) => id).sort();

  for (let count = 0; count < 16; count++) await save();
  const opened = [];
  for (const [at, field] of specs.entries()) {
    const level = { field, direction: 'asc', ignoresArticles: at % 2 === 0 };
    const listing = await listed(field.name, level);
    const { bars } = (await computeTotals(listing.query, (await fieldOf(shelf, field.name)).id))
      .breakdown;
    const ids = (await rowsOf(listing)).map(({ id }) => id);
    // Through JSON, as a saved view keeps them.
    const kept = (filter) => JSON.parse(JSON.stringify(filter));
    for (const group of listing.groups) {
      const belongs = belongsUnder(group, items.get(ids[group.start]), level);
      opened.push({ level, belongs, filter: kept(group.filter) });
    }
    for (const { filter, count, amount } of bars) {
      const totals = await computeTotals(
        await queryOf(shelf, { filters: { [field.name]: kept(filter) } }),
      );
      expect([filter, totals.count, totals.money[0].sum]).toEqual([filter, count, amount.sum]);
    }
  }

  for (const id of [...items.keys()].slice(0, 4)) await deleteItem(id).then(() => items.delete(id));
  for (const id of [...items.keys()].slice(0, 6)) await save(id);
  for (let count = 0; count < 16; count++) await save();
  for (const { level, belongs, filter } of opened) {
    const { name } = level.field;
    const expected = [...items].filter(([, item]) => belongs(item));
    const listing = await listed(name, { filter });
    expect([name, filter, isFilter(filter), await idsOf(listing)]).toEqual([
      name,
      filter,
      true,
      expected.map(([id]) => id).sort(),
    ]);
    const cents = expected.reduce((sum, [, { values }]) => sum + Math.round(values.paid * 100), 0);
    expect((await computeTotals(listing.query)).money[0].sum).toBe((cents / 100).toFixed(2));
    // A group of what is listed now, opened in its turn.
    const inner = listing.groups.at(-1);
    if (!inner) continue;
    const narrowed = await listed(name, { filter: narrowedTo(filter, inner.filter) });
    expect([...narrowed.seqs]).toEqual([...listing.seqs.subarray(inner.start)]);
  }
});
