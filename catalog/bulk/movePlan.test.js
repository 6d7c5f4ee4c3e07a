import fc from 'fast-check';
import { range } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { valueOf } from '@/testing/arbitraries';
import { ENGLISH, EVERY_TYPE, SEED } from '@/testing/fields';

import { emptyDraft, fieldsWithDraft, readDraft } from '../editor/drafts';
import { rulesOf } from '../fields';
import { fieldSpec, blankCollection, withFields } from '../template/templates';
import { wholeText } from './fitting';
import { movedDraft } from './movedDraft';
import { MovePlan } from './movePlan';

let lastId = 0;
const choicesOf = (addsMissing) => ({
  addsMissing,
  locale: ENGLISH,
  newId: () => `new${++lastId}`,
});

/** A source's fields have their names as ids. */
const templateOf = (id, specs, prefix = '') =>
  withFields(
    blankCollection(id, id, '2024-01-02T10:00:00.000Z'),
    specs.map((spec) => ({ ...spec, id: prefix + spec.name, collectionId: id })),
  );

const byName = (values, fields) =>
  Object.fromEntries(fields.flatMap(({ id, name }) => (id in values ? [[name, values[id]]] : [])));

function carry(from, to, held, addsMissing = true) {
  const [source, target] = [templateOf('Shelf', from), templateOf('Sold', to, 'sold ')];
  const movePlan = new MovePlan(source, target, held, choicesOf(addsMissing));
  const carried = held.map((values) => movePlan.carry(values));
  const { fields } = movePlan.template;
  const items = carried.map(({ values }) => byName(values, fields));
  return { source, movePlan, carried, fields, items, ...movePlan.forecast };
}

const text = (name, extra) => fieldSpec(name, 'text', extra);
const choices = (name, options, extra) => fieldSpec(name, 'choices', { options, ...extra });
const money = (name, currency, extra) =>
  fieldSpec(name, 'number', { role: 'paid', isMoney: true, decimals: 2, currency, ...extra });
const NOTES = fieldSpec('Notes', 'notes');
const fillers = (count) => range(count).map((at) => text(`Filler ${at}`));

test('variants pair by name, since several fields have that role', () => {
  const role = 'variant';
  const { items, fields } = carry(
    [
      text('Exclusive', { role }),
      fieldSpec('Chase', 'checkbox', { role }),
      text('Finish', { role }),
    ],
    [fieldSpec('Glow', 'checkbox', { role }), choices('Finish', ['Flocked'], { role })],
    [{ Exclusive: 'Toy Barn', Chase: true, Finish: 'Flocked' }],
  );
  expect(items).toEqual([{ Exclusive: 'Toy Barn', Chase: true, Finish: ['Flocked'] }]);
  expect(fields.map((field) => field.role)).toEqual(Array(4).fill(role));
});

test('fields pair by role before name, and two roles never pair by name', () => {
  const { items, addedFields } = carry(
    [text('Name', { role: 'title' }), text('Shop'), money('Price', null)],
    [
      text('Name'),
      text('Figure', { role: 'title' }),
      text(' shop'),
      money('Price', null, { role: 'value' }),
    ],
    [{ Name: 'Ranger', Shop: 'Fair', Price: 5 }],
  );
  expect(items).toEqual([{ Figure: 'Ranger', ' shop': 'Fair', 'Price 2': 5 }]);
  expect(addedFields).toEqual(['Price 2']);
});

test('only fields and options in use are added, with their roles and colours, and never as required', () => {
  const variants = choices('Variant', ['Chase', 'Glow', 'Flocked'], {
    optionColors: ['yellow', 'teal', 'pink'],
  });
  const { fields, items, addedOptions } = carry(
    [text('Name', { role: 'title', required: true }), text('Unused'), variants],
    [choices('Variant', ['glow'])],
    [{ Name: 'Ranger', Variant: ['Glow', 'Flocked'] }],
  );
  expect(fields).toMatchObject([
    { options: ['glow', 'Flocked'], optionColors: [null, 'pink'] },
    { name: 'Name', role: 'title', required: false, collectionId: 'Sold' },
  ]);
  expect(items).toEqual([{ Name: 'Ranger', Variant: ['glow', 'Flocked'] }]);
  expect(addedOptions).toEqual([{ name: 'Variant', options: ['Flocked'] }]);
});

test('on request nothing is added but a place for files and for the notes', () => {
  const { items, addedFields, keptInNotes } = carry(
    [text('Shop'), choices('Variant', ['Chase', 'Glow']), fieldSpec('Photos', 'photos')],
    [choices('Variant', ['Glow'])],
    [{ Shop: 'Fair', Variant: ['Chase', 'Glow'], Photos: ['p'] }],
    false,
  );
  expect(items).toEqual([
    { Variant: ['Glow'], Photos: ['p'], Notes: 'Shop: Fair\nVariant: Chase, Glow' },
  ]);
  expect(addedFields).toEqual(['Photos', 'Notes']);
  expect(keptInNotes.map(({ name }) => name)).toEqual(['Shop', 'Variant']);
});

test('files go to a field of their type whatever its name', () => {
  const { items } = carry(
    [fieldSpec('Photos', 'photos')],
    [text('Photos'), fieldSpec('Pictures', 'photos')],
    [{ Photos: ['p'] }],
  );
  expect(items).toEqual([{ Pictures: ['p'] }]);
});

const PLACE = { lat: 51.5, lng: -0.12, label: 'Fair' };

test.each([
  ['text', '57', 'number', {}, { A: 57 }],
  ['text', 'SE', 'number', {}, { Notes: 'A: SE' }],
  ['number', 5.5, 'text', {}, { A: '5.50' }],
  ['number', 12.5, 'number', { decimals: 0 }, { Notes: 'A: 12.50' }],
  ['number', 3, 'slider', { step: 2 }, { Notes: 'A: 3.00' }],
  ['text', 'marvel', 'choices', { options: ['DC', 'Marvel'] }, { A: ['Marvel'] }],
  ['text', 'Tom; Jerry', 'choices', {}, { A: ['Tom; Jerry'] }],
  ['choices', ['Mint', 'Loose'], 'text', {}, { A: 'Mint; Loose' }],
  [
    'choices',
    ['Mint', 'Loose'],
    'choices',
    { chooseOne: true },
    { A: ['Mint'], Notes: 'A: Mint, Loose' },
  ],
  ['location', PLACE, 'date', {}, { Notes: 'A: Fair (51.5,-0.12)' }],
  ['location', PLACE, 'text', {}, { A: '51.5,-0.12', Notes: 'A: Fair (51.5,-0.12)' }],
  ['notes', 'One\nTwo', 'text', {}, { Notes: 'A: One\nTwo' }],
])('%s %j into %s %j', (fromType, value, toType, settings, expected) => {
  const from = { ...EVERY_TYPE.find(({ type }) => type === fromType), name: 'A', role: null };
  const to = fieldSpec('A', toType, settings);
  const { items } = carry([from], [to, NOTES], [{ A: value }]);
  expect(items).toEqual([expected]);
});

test('an amount never changes its currency, and later ones join it', () => {
  const [from, held] = [[money('Price', 'EUR')], [{ Price: 12.5 }]];
  const first = carry(from, [money('Price', 'USD')], held);
  expect(first.items).toEqual([{ 'Price (EUR)': 12.5 }]);
  expect(first.fields[1]).toMatchObject({ currency: 'EUR', role: null });
  expect(carry(from, first.fields, held)).toMatchObject({ items: first.items, addedFields: [] });
  expect(carry(from, [money('Price', 'USD')], held, false).items).toEqual([
    { Notes: 'Price: €12.50' },
  ]);
  expect(carry(from, [money('Price', null)], held).items).toEqual([{ Price: 12.5 }]);
});

test('options past the limit are kept in the notes', () => {
  const full = range(LIMITS.options - 1).map(String);
  const { items, keptInNotes } = carry(
    [text('Series')],
    [choices('Series', full)],
    [{ Series: 'DC' }, { Series: 'Marvel' }],
  );
  expect(items).toEqual([{ Series: ['DC'] }, { Notes: 'Series: Marvel' }]);
  expect(keptInNotes).toEqual([{ name: 'Series', items: 1 }]);
});

test('the last places for fields go to files and to the notes', () => {
  const from = [text('Shop'), text('Gift'), fieldSpec('Photos', 'photos')];
  const held = [{ Shop: 'Fair', Gift: 'Yes', Photos: ['p'] }];
  expect(carry(from, fillers(LIMITS.fields - 3), held).items).toEqual([
    { Photos: ['p'], Shop: 'Fair', Notes: 'Gift: Yes' },
  ]);
  expect(() => carry(from, fillers(LIMITS.fields - 1), held)).toThrow(
    /“Sold” has no room for notes/,
  );
  expect(() => carry(from, fillers(LIMITS.fields), held)).toThrow(
    /no room for the files in Photos/,
  );
});

test('notes are never cut to make room', () => {
  const held = [{ Name: 'Ranger', Notes: 'a'.repeat(LIMITS.notesLength) }];
  expect(() => carry([text('Name', { role: 'title' }), NOTES], [NOTES], held, false)).toThrow(
    /notes of “Ranger” past 50,000/,
  );
});

test('required fields that stay empty are named', () => {
  const { lackingRequired } = carry(
    [text('Shop')],
    [text('Shop', { required: true })],
    [{}, { Shop: 'Fair' }],
  );
  expect(lackingRequired).toEqual([{ name: 'Shop', items: 1 }]);
});

test('a draft saves the same things in the other collection', () => {
  const { source, movePlan, carried, fields } = carry(
    [
      text('Series'),
      text('Code'),
      text('Shop'),
      text('Number'),
      choices('Variant', ['Chase']),
      NOTES,
    ],
    [
      choices('Series', ['DC']),
      fieldSpec('Code', 'number'),
      fieldSpec('Number', 'number'),
      choices('Variant', []),
      NOTES,
    ],
    [{ Number: 'SE' }],
  );
  const inputs = { Series: 'dc', Code: 'X1', Shop: 'Fair', Variant: ['Chase'], Notes: 'Dented' };
  const [{ values, lines }] = carried;
  const draft = movedDraft(
    { ...emptyDraft('Shelf', 'item', false, ''), inputs },
    source,
    movePlan,
    lines,
    choicesOf(true),
  );
  const saved = fieldsWithDraft(fields, draft);
  expect(byName(readDraft(draft, saved, values, ENGLISH).values, saved)).toEqual({
    Series: ['DC'],
    'Code 2': 'X1',
    Shop: 'Fair',
    Variant: ['Chase'],
    Notes: 'Dented\nNumber: SE',
  });
});

test('between any two types a value arrives valid, and is either in its field or whole in the notes', () => {
  const spec = fc
    .constantFrom(...EVERY_TYPE.filter((one) => !rulesOf(one).mediaKind))
    .map((one) => ({ ...one, name: 'A', role: null }));
  const holding = spec.chain((from) => fc.tuple(fc.constant(from), valueOf(from)));
  fc.assert(
    fc.property(holding, spec, fc.boolean(), ([from, value], to, addsMissing) => {
      const { items, fields, keptInNotes } = carry(
        [from],
        [to, NOTES],
        [{ A: value }],
        addsMissing,
      );
      const [{ A: arrived, Notes: notes }] = items;
      const rules = rulesOf(to);
      if (arrived !== undefined) {
        expect(rules.parse(rules.toInput(arrived, fields[0], ENGLISH), fields[0], ENGLISH)).toEqual(
          { value: arrived },
        );
      }
      if (from.type === to.type) expect(arrived).toEqual(value);
      expect(notes).toBe(keptInNotes.length ? `A: ${wholeText(value, from, ENGLISH)}` : undefined);
      expect(arrived ?? notes).toBeDefined();
    }),
    { seed: SEED, numRuns: 1000 },
  );
});
