import { ENGLISH } from '@/testing/fields';

import { FIGURE_DEFAULT, fieldSpec } from '../template/templates';
import { rowWording } from './rowText';

const FIELDS = [
  ...FIGURE_DEFAULT,
  fieldSpec('Exclusive', 'text', { role: 'variant' }),
  fieldSpec('Chase', 'checkbox', { role: 'variant', showInList: true }),
  fieldSpec('Qty', 'number', { role: 'quantity', showInList: true }),
  fieldSpec('Value', 'number', { role: 'value', isMoney: true, decimals: 2 }),
  fieldSpec('Lent to', 'text', { role: 'lentTo' }),
  fieldSpec('Voice', 'audio'),
].map((spec) => ({ ...spec, id: spec.name }));
const BATMAN = { Name: 'Batman', Series: 'Heroes', Number: 1, Condition: ['Mint'] };

function rowOf(values, sortedBy, isHeaded) {
  const sort = sortedBy ? [{ id: sortedBy, direction: 'asc' }] : [];
  return rowWording(FIELDS, ENGLISH, sort, isHeaded)({ values: { ...BATMAN, ...values } });
}

test('a plain row has no marks', () => {
  expect(rowOf({ Qty: 1 })).toEqual({
    title: 'Batman',
    variant: '',
    boxNumber: '#1',
    details: 'Heroes',
    option: 'Mint',
    optionTint: 'green',
    sorted: '',
    copies: '',
    hasNote: false,
    hasRecording: false,
    isLent: false,
    lettering: '#1',
    faceTint: expect.any(String),
  });
});

test('every variant tells namesakes apart, once, whether or not it is listed', () => {
  const values = { Exclusive: 'Comic fair', Chase: true };
  const said = { variant: 'Comic fair · Chase', details: 'Heroes', sorted: '' };
  expect(rowOf(values)).toMatchObject(said);
  expect(rowOf(values, 'Exclusive')).toMatchObject(said);
  expect(rowOf(values, 'Exclusive', true).variant).toBe('Chase');
});

test.each([
  [{ Qty: 2 }, { copies: '×2', details: 'Heroes' }],
  [{ Qty: 0 }, { copies: '×0' }],
  [{ Notes: 'Dent' }, { hasNote: true, hasRecording: false }],
  [{ Voice: ['take'] }, { hasNote: false, hasRecording: true }],
  [{ 'Lent to': 'Sam' }, { isLent: true }],
])('%j is marked as %j', (values, marks) => {
  expect(rowOf(values)).toMatchObject(marks);
});

test('the sorted value is said once', () => {
  const values = { 'Purchase price': 10, Value: 12.5 };
  expect(rowOf(values, 'Purchase price').sorted).toBe('10.00');
  expect(rowOf(values, 'gain').sorted).toBe('+2.50');
  for (const name of ['Name', 'Series', 'Number', 'Condition'])
    expect(rowOf(values, name).sorted).toBe('');
  expect(rowOf(values, 'Series', true).details).toBe('');
  expect(rowOf({ Condition: ['Mint', 'Loose'] }, 'Condition')).toMatchObject({
    option: '',
    details: 'Heroes',
    sorted: 'Mint, Loose',
  });
});
