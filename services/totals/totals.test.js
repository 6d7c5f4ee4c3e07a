import fc from 'fast-check';

import { sharesOf } from '@/catalog/totals/charts';
import { fieldSpec } from '@/catalog/template/templates';
import { showCount, showGain, showTotal, whyNoGain } from '@/catalog/totals/totals';
import {
  changeField,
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
import { listCollectionValues } from './collectionValues';
import { computeTotals, filterForBar } from './totals';
import { write } from '../writing';

const OPTIONS = ['Mint', 'Near mint', 'Loose'];
const money = (name, role, extra) =>
  fieldSpec(name, 'number', { role, isMoney: true, decimals: 2, searchable: false, ...extra });

const templateWith = ({ paid, value, quantity } = {}) => [
  fieldSpec('Name', 'text', { role: 'title' }),
  fieldSpec('Series', 'text', { role: 'series' }),
  fieldSpec('Condition', 'choices', { options: OPTIONS, optionColors: ['green'] }),
  money('Paid', 'paid', paid),
  money('Value', 'value', value),
  money('Postage', null),
  fieldSpec('Quantity', 'number', { role: 'quantity', searchable: false, ...quantity }),
  fieldSpec('Bought', 'date'),
  fieldSpec('For trade', 'checkbox'),
];

async function totalsOf(items, settings) {
  const shelf = await createShelf(templateWith(settings));
  await saveItems(shelf, items);
  return computeTotals(await queryOf(shelf));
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
  expect(whyNoGain(totals)).toMatch(/paid in JPY and the value is in USD/);
});

test('series go from the most valuable down, and options keep their order and colours', async () => {
  const { breakdown, choices } = await totalsOf([
    { Value: '500' },
    { Series: 'Anime', Value: '5', Condition: ['Loose'] },
    { Series: 'Marvel', Value: '20', Condition: ['Mint', 'Loose'] },
  ]);
  expect(breakdown.bars.map(({ label }) => label)).toEqual(['Marvel', 'Anime', 'No series']);
  expect(sharesOf(breakdown.bars, 'amount')).toEqual([0.04, 0.01, 1]);
  expect(choices[0].bars.map(({ label, count, tint }) => [label, count, tint])).toEqual([
    ['Mint', 1, 'green'],
    ['Loose', 2, undefined],
    ['No condition', 1, undefined],
  ]);
});

test('a collection’s value is its Value, or else what was paid, and follows each change', async () => {
  await createShelf(templateWith(), 'Empty');
  const shelf = await createShelf(templateWith());
  const values = async () =>
    Object.values(await listCollectionValues()).map(({ field, sum }) => [field.name, sum]);
  const first = await saveItem(shelf, { Paid: '4.50' });
  expect(await values()).toEqual([['Paid', '4.50']]);
  await saveItem(shelf, { Quantity: '2' }, first);
  expect(await values()).toEqual([['Paid', '9.00']]);
  await changeField(shelf, 'Paid', { decimals: '3' });
  expect(await values()).toEqual([['Paid', '9.000']]);
  await saveItem(shelf, { Value: '1' });
  expect(await values()).toEqual([['Value', '1.00']]);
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
    Series: sometimes(fc.constantFrom('Marvel', 'Star Wars', 'Star Trek')),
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

  async function shelfOf(items) {
    const settings = { value: { decimals: 0 }, quantity: { decimals: 1 } };
    const shelf = await createShelf(templateWith(settings));
    const { fields } = await loadTemplate(shelf);
    const records = items.map((held, at) => ({
      id: `${shelf} ${at}`,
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

  async function check(items, search, conditions, breakdownName) {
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

    const worth = having('Value', items).length ? 'Value' : 'Paid';
    expect(totals.highest?.rows.map(({ values }) => values[totals.highest.field.id]) ?? []).toEqual(
      having(worth, matching)
        .map((held) => held[worth])
        .sort((one, other) => other - one)
        .slice(0, 5),
    );

    const charts = [totals.breakdown, totals.spending, ...totals.choices].filter(Boolean);
    for (const chart of charts) {
      const { field, bars } = chart;
      const measured = chart === totals.spending ? 'Paid' : worth;
      const covered = [];
      for (const bar of bars) {
        const narrowed = { ...filters, [field.name]: await filterForBar(query, field, bar) };
        const rows = await listedRows(shelf, { search, filters: narrowed });
        const opened = rows.map(({ id }) => items[id.split(' ')[1]]);
        expect([bar.count, bar.amount ? thousandths(bar.amount) : 0n]).toEqual([
          opened.length,
          plainSum(measured, opened),
        ]);
        if (chart === totals.spending && !bar.isEmpties) {
          expect(opened.filter(({ Bought }) => !Bought.startsWith(bar.label))).toEqual([]);
        }
        covered.push(...opened.map((held) => items.indexOf(held)));
      }
      const timesCounted = (held) =>
        totals.choices.includes(chart) ? (held.Condition?.length ?? 1) : 1;
      expect(covered.sort()).toEqual(
        matching.flatMap((held) => Array(timesCounted(held)).fill(items.indexOf(held))).sort(),
      );
    }
  }

  test('figures and bars agree under any search and filters, and each bar opens its items', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(item, { maxLength: 30, size: 'max' }),
        fc.constantFrom('', '', 'bat', 'dog', 'cat'),
        fc.subarray(FILTERS, { maxLength: 2 }),
        fc.constantFrom(...templateWith().map(({ name }) => name)),
        check,
      ),
      { seed: SEED, numRuns: 120 },
    ));
});
