import fc from 'fast-check';

import { filterForBar, sharesOf } from '@/catalog/totals/charts';
import { FIGURE_DEFAULT, SOLD_FOR, SOLD_ON, fieldSpec } from '@/catalog/template/templates';
import { gainLabel, showCount, showGain, showTotal, whyNoGain } from '@/catalog/totals/totals';
import {
  changeField,
  chooseView,
  createShelf,
  fieldOf,
  launch,
  listedRows,
  named,
  queryOf,
  saveItem,
  saveItems,
} from '@/testing/catalog';
import { ENGLISH, SEED } from '@/testing/fields';

import { loadTemplate } from '../collections';
import { listCollectionGlances } from './collectionGlances';
import { findGaps } from './gaps';
import { computeTotals } from './totals';
import { write } from '../writing';

const OPTIONS = ['Mint', 'Near mint', 'Loose'];
const money = (name, role, extra) =>
  fieldSpec(name, 'number', { role, isMoney: true, decimals: 2, searchable: false, ...extra });

const templateWith = ({ paid, value, quantity } = {}) => [
  fieldSpec('Name', 'text', { role: 'title' }),
  fieldSpec('Series', 'text', { role: 'series' }),
  fieldSpec('Condition', 'choices', {
    role: 'condition',
    options: OPTIONS,
    optionColors: ['green'],
  }),
  money('Paid', 'paid', paid),
  money('Value', 'value', value),
  money('Postage', null),
  fieldSpec('Quantity', 'number', { role: 'quantity', searchable: false, ...quantity }),
  fieldSpec('Bought', 'date', { role: 'boughtOn' }),
  fieldSpec('For trade', 'checkbox'),
];

async function filled(name, items, fields = templateWith()) {
  const shelf = await createShelf(fields, name);
  await saveItems(shelf, items);
  return shelf;
}

async function totalsOf(items, settings) {
  return computeTotals(await queryOf(await filled('Shelf', items, templateWith(settings))));
}

const shown = ({ money: sums }) => sums.map((sum) => showTotal(sum, ENGLISH));

beforeEach(launch);

test('whole amounts are grouped', async () => {
  const totals = await totalsOf([{ Paid: '1500' }, { Paid: '2200' }], { paid: { decimals: 0 } });
  expect(shown(totals)[0]).toBe('3,700');
});

test('an amount is per copy, and no quantity is one copy', async () => {
  const totals = await totalsOf([{ Paid: '12.50', Quantity: '3' }, { Paid: '5' }]);
  expect([shown(totals)[0], showCount(totals, 2)]).toEqual(['42.50', '2 items, 4 copies']);
});

test('sums stay exact past what a double holds', async () => {
  const huge = { Paid: '9999999999999.99', Quantity: '999' };
  const totals = await totalsOf([huge, huge, { Paid: '0.1' }, { Paid: '0.2' }]);
  expect(totals.money[0].sum).toBe('19979999999999980.32');
});

test('gain counts only the items that have both figures', async () => {
  const { gain } = await totalsOf(
    [{ Paid: '10', Value: '25.50', Quantity: '2' }, { Paid: '99' }, { Value: '7' }],
    { value: { currency: 'EUR' } },
  );
  expect([showGain(gain, ENGLISH), gain.holders]).toEqual(['+€31.00', 1]);
});

test('different currencies are never added together', async () => {
  const totals = await totalsOf([{ Paid: '1500', Value: '20' }], {
    paid: { currency: 'JPY', decimals: 0 },
    value: { currency: 'USD' },
  });
  expect([totals.gain, ...shown(totals)]).toEqual([null, '¥1,500', '$20.00', '0.00']);
  expect(whyNoGain(totals, 'owned')).toMatch(/paid in JPY and the value is in USD/);
});

test('series go from the most valuable down, and options keep their order and colours', async () => {
  const { breakdown, condition } = await totalsOf([
    { Value: '500' },
    { Series: 'Anime', Value: '5', Condition: ['Loose'] },
    { Series: 'Marvel', Value: '20', Condition: ['Mint', 'Loose'] },
  ]);
  expect(breakdown.bars.map(({ label }) => label)).toEqual(['Marvel', 'Anime', 'No series']);
  expect(sharesOf(breakdown.bars, 'amount')).toEqual([0.04, 0.01, 1]);
  expect(condition.bars.map(({ label, count, tint }) => [label, count, tint])).toEqual([
    ['Mint', 1, 'green'],
    ['Loose', 2, undefined],
    ['No condition', 1, undefined],
  ]);
});

test('a collection’s value is its Value, or else what was paid, and follows each change', async () => {
  await createShelf(templateWith(), 'Empty');
  const shelf = await createShelf(templateWith());
  const values = async () =>
    Object.values(await listCollectionGlances()).flatMap(({ amount }) =>
      amount ? [[amount.field.name, amount.sum]] : [],
    );
  const first = await saveItem(shelf, { Paid: '4.50' });
  expect(await values()).toEqual([['Paid', '4.50']]);
  await saveItem(shelf, { Quantity: '2' }, first);
  expect(await values()).toEqual([['Paid', '9.00']]);
  await changeField(shelf, 'Paid', { decimals: '3' });
  expect(await values()).toEqual([['Paid', '9.000']]);
  await saveItem(shelf, { Value: '1' });
  expect(await values()).toEqual([['Value', '1.00']]);
});

const labelsAndSums = ({ bars }) => bars.map(({ label, amount }) => [label, amount?.sum]);

test('series that differ in a symbol or an article have a bar each, however the list sorts', async () => {
  const series = ['Disney', 'Disney+', 'Batman', 'The Batman', 'batman'];
  const shelf = await filled(
    'Shelf',
    series.map((Series) => ({ Series })),
  );
  await chooseView(shelf, { ignoresArticles: true });
  const { breakdown } = await computeTotals(await queryOf(shelf));
  expect(breakdown.bars.map(({ count }) => count)).toEqual([2, 1, 1, 1]);
});

test('years go by the role and skip none, and one that was opened takes in a later purchase', async () => {
  const fields = [fieldSpec('Purchase date', 'date'), ...templateWith()];
  const days = ['2019-05-01', '2024-01-01', '2026-03-01', '2026-06-01'];
  const items = days.map((Bought) => ({ Bought, Paid: '5', 'Purchase date': '2001-01-01' }));
  const shelf = await filled('Shelf', items, fields);
  const { years } = await computeTotals(await queryOf(shelf));
  expect(labelsAndSums(years)).toEqual([
    ['2026', '10.00'],
    ['2025', undefined],
    ['2024', '5.00'],
    ['2020 – 2023', undefined],
    ['2019', '5.00'],
  ]);
  await saveItem(shelf, { Bought: '2026-09-01', Paid: '50' });
  const filters = { Bought: filterForBar({}, years.field, years.bars[0]) };
  expect(shown(await computeTotals(await queryOf(shelf, { filters })))[0]).toBe('60.00');
});

test('where no listed item has a value, the charts add up what was paid', async () => {
  const shelf = await filled('Shelf', [
    { Name: 'Ant', Series: 'Bugs', Paid: '4' },
    { Name: 'Bat', Value: '9' },
  ]);
  const { breakdown } = await computeTotals(await queryOf(shelf, { search: 'ant' }));
  expect([breakdown.money.name, labelsAndSums(breakdown)]).toEqual(['Paid', [['Bugs', '4.00']]]);
});

test('wishes have no worth or gain and count what is owned, and sales have a profit', async () => {
  const ant = { Name: 'Ant', Series: 'Bugs', Paid: '4', Value: '9' };
  await filled('Shelf', [ant, { Name: 'Cat' }]);
  const wishlist = await filled('Wishlist', [ant, { ...ant, Name: 'Bee' }, { Name: 'Cat' }]);
  const sale = { ...ant, Name: 'Bee', Quantity: '2', 'Sold for': '10', 'Sold on': '2025-01-01' };
  const sold = await filled('Sold', [sale], [...templateWith(), SOLD_FOR, SOLD_ON]);

  const wishes = await computeTotals(await queryOf(wishlist));
  expect(wishes).toMatchObject({ ownedCount: 2, gain: null, years: null, highest: null });
  expect(wishes.breakdown.bars).toMatchObject([
    { label: 'Bugs', count: 2, ownedCount: 1 },
    { label: 'No series', count: 1, ownedCount: 1 },
  ]);
  const sales = await computeTotals(await queryOf(sold));
  expect([gainLabel(sales.gain), showGain(sales.gain, ENGLISH)]).toEqual(['Profit', '+12.00']);
  expect(sales.money.map(({ field }) => field.name)).toEqual(['Paid', 'Sold for', 'Postage']);
  expect(labelsAndSums(sales.years)).toEqual([['2025', '20.00']]);
  const glances = Object.values(await listCollectionGlances());
  expect(glances.map(({ amount, ownedCount }) => [amount?.sum, ownedCount])).toEqual([
    ['9.00', 0],
    [undefined, 2],
    ['20.00', 0],
  ]);
});

test('a short gap is one that no shelf fills, whatever the search, in a series without a checklist', async () => {
  const figures = (Series, ...numbers) =>
    numbers.map((number) => ({ Name: `No ${number}`, Series, Number: String(number) }));
  const items = [...figures('Woods', 1, 2, 6, 8, 13), ...figures('Sea', 4, 6)];
  const shelf = await filled('Shelf', items, FIGURE_DEFAULT);
  await filled('Office', figures('woods', 4), FIGURE_DEFAULT);
  await filled('Wishlist', figures('Woods', 3), FIGURE_DEFAULT);
  const quantity = fieldSpec('Quantity', 'number', { role: 'quantity' });
  const noneLeft = { ...figures('Woods', 5)[0], Quantity: '0' };
  await filled('Attic', [noneLeft], [...FIGURE_DEFAULT, quantity]);
  const gaps = async (search = '') => findGaps(await queryOf(shelf, { search }));
  const woods = { series: 'Woods', missing: [3, 5, 7] };
  expect(await gaps()).toEqual([{ series: 'Sea', missing: [5] }, woods]);
  expect(await gaps('#13')).toEqual([woods]);
  await filled('Checklist', figures('Sea', 5), FIGURE_DEFAULT);
  expect(await gaps()).toEqual([woods]);
});

describe('against a plain model', () => {
  const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
  const cents = fc.oneof(
    { weight: 9, arbitrary: fc.integer({ min: -500, max: 3_000 }) },
    { weight: 1, arbitrary: fc.integer({ min: -3e8, max: 3e8 }) },
    { weight: 1, arbitrary: fc.integer({ min: 1e13, max: 9e14 }) },
  );
  const amount = cents.map((units) => units / 100);
  const item = fc.record({
    Name: fc.constantFrom('Ant', 'Bat', 'Cat', 'Dog'),
    Series: sometimes(fc.constantFrom('Marvel', 'Marvel+', 'The Marvel', 'Star Wars', 'Star Trek')),
    Condition: sometimes(fc.subarray(OPTIONS, { minLength: 1 })),
    Paid: sometimes(amount),
    Value: sometimes(fc.integer({ min: 0, max: 60 })),
    Postage: sometimes(amount),
    Quantity: sometimes(fc.constantFrom(0, 1, 2, 2.5, 40)),
    Bought: sometimes(fc.constantFrom('2019-12-31', '2020-01-01', '2020-07-04', '2024-02-29')),
    'For trade': sometimes(fc.constant(true)),
  });

  const FILTERS = [
    ['Paid', { kind: 'numberRange', from: 3, to: 15 }, (paid) => paid >= 3 && paid <= 15],
    ['Condition', { kind: 'choices', options: ['Loose'] }, (held) => held?.includes('Loose')],
    ['Bought', { kind: 'dateRange', from: '2020-03-01' }, (day) => day >= '2020-03-01'],
    ['Series', { kind: 'text', text: 'star' }, (series) => series?.startsWith('Star')],
    ['Value', { kind: 'presence', hasValue: false }, (value) => value === undefined],
    ['For trade', { kind: 'checkbox', ticked: false }, (ticked) => !ticked],
  ];

  const having = (name, items) => items.filter((held) => held[name] !== undefined);
  /** In thousandths. */
  const plainSum = (name, items) =>
    having(name, items).reduce(
      (sum, held) =>
        sum + BigInt(held[name].toFixed(2).replace('.', '')) * BigInt((held.Quantity ?? 1) * 10),
      0n,
    );
  const thousandths = ({ sum }) => {
    const [whole, fraction = ''] = sum.split('.');
    return BigInt(whole + fraction.padEnd(3, '0'));
  };

  let shelfCount = 0;
  async function shelfOf(items) {
    const settings = { value: { decimals: 0 }, quantity: { decimals: 1 } };
    return addTo(await createShelf(templateWith(settings), `Shelf ${++shelfCount}`), items, 0);
  }

  async function addTo(shelf, items, firstNumber) {
    const { fields } = await loadTemplate(shelf);
    const records = items.map((held, at) => ({
      id: `${shelf} ${firstNumber + at}`,
      collectionId: shelf,
      values: Object.fromEntries(
        Object.entries(held)
          .filter(([, value]) => value !== undefined)
          .map(([name, value]) => [named(fields, name).id, value]),
      ),
      createdAt: '2024-01-02T00:00:00.000Z',
      updatedAt: '2024-01-02T00:00:00.000Z',
      media: [],
    }));
    await write(() => ({ items: records.map((after) => ({ after })) }));
    return shelf;
  }

  async function check(items, search, conditions, breakdownName, later) {
    const shelf = await shelfOf(items);
    const filters = Object.fromEntries(conditions);
    const matching = items.filter(
      (held) =>
        held.Name.toLowerCase().includes(search) &&
        conditions.every(([name, , passes]) => passes(held[name])),
    );
    const query = await queryOf(shelf, { search, filters });
    const totals = await computeTotals(query, (await fieldOf(shelf, breakdownName)).id);

    expect([totals.count, totals.total, Number(totals.copies)]).toEqual([
      matching.length,
      items.length,
      matching.reduce((copies, { Quantity = 1 }) => copies + Quantity, 0),
    ]);
    expect(totals.money.map((sum) => [sum.field.name, thousandths(sum), sum.holders])).toEqual(
      ['Paid', 'Value', 'Postage'].map((name) => [
        name,
        plainSum(name, matching),
        having(name, matching).length,
      ]),
    );
    const both = having('Paid', having('Value', matching));
    expect([thousandths(totals.gain), totals.gain.holders]).toEqual([
      plainSum('Value', both) - plainSum('Paid', both),
      both.length,
    ]);

    const worth = having('Value', matching).length ? 'Value' : 'Paid';
    expect(totals.highest?.rows.map(({ values }) => values[totals.highest.field.id]) ?? []).toEqual(
      having(worth, matching)
        .map((held) => held[worth])
        .sort((one, other) => other - one)
        .slice(0, 5),
    );

    const charts = [totals.breakdown, totals.years, totals.condition].filter(Boolean);
    for (const chart of charts) {
      const { field, bars } = chart;
      const measured = chart === totals.years ? 'Paid' : worth;
      const covered = [];
      for (const bar of bars.filter(({ count }) => count)) {
        const narrowed = { ...filters, [field.name]: filterForBar(query.filters, field, bar) };
        const rows = await listedRows(shelf, { search, filters: narrowed });
        const opened = rows.map(({ id }) => items[id.split(' ')[1]]);
        expect([bar.count, bar.amount ? thousandths(bar.amount) : 0n]).toEqual([
          opened.length,
          plainSum(measured, opened),
        ]);
        if (chart === totals.years && !bar.isEmpties) {
          expect(opened.filter(({ Bought }) => !Bought.startsWith(bar.label))).toEqual([]);
        }
        covered.push(...opened.map((held) => items.indexOf(held)));
      }
      const timesCounted = (held) =>
        field.name === 'Condition' ? (held.Condition?.length ?? 1) : 1;
      expect(covered.sort()).toEqual(
        matching.flatMap((held) => Array(timesCounted(held)).fill(items.indexOf(held))).sort(),
      );
    }

    // A bar that was opened before a write lists, after it, what the bar of that name then counts.
    await addTo(shelf, later, items.length);
    const now = await computeTotals(query, totals.breakdown.field.id);
    for (const part of ['breakdown', 'years'].filter((name) => totals[name])) {
      const { field, bars } = totals[part];
      for (const bar of bars.filter(({ count }) => count).slice(0, 4)) {
        const counted = now[part].bars.find(({ label }) => label === bar.label);
        const opened = { ...filters, [field.name]: filterForBar(query.filters, field, bar) };
        const { length } = await listedRows(shelf, { search, filters: opened });
        // Later values may divide the field into other bands. The filter then loses no item.
        if (counted) expect(length).toBe(counted.count);
        else expect(length).toBeGreaterThanOrEqual(bar.count);
      }
    }
  }

  test('figures and bars agree under any search and filters, and each bar opens its items', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(item, { maxLength: 30, size: 'max' }),
        fc.constantFrom('', '', 'bat', 'dog', 'cat'),
        fc.subarray(FILTERS, { maxLength: 2 }),
        fc.constantFrom(...templateWith().map(({ name }) => name)),
        fc.array(item, { maxLength: 5 }),
        check,
      ),
      { seed: SEED, numRuns: 80 },
    ));
});
