import { ENGLISH } from '@/testing/fields';

import { readFieldForm, toFieldForm } from './fieldForm';
import { withCurrencyOf } from './money';
import { withRole, withRoleMovedTo, withRolesSettled } from './roles';
import { fieldSpec } from './templates';

const number = (name, extra) => fieldSpec(name, 'number', extra);

function givenRole(before, role) {
  const form = toFieldForm(before, ENGLISH);
  const context = { before, otherNames: [], locale: ENGLISH };
  return readFieldForm({ ...form, ...withRole(before, role) }, context).edit.spec;
}

test.each([null, 'boxNumber', 'quantity'])(
  'made Paid and then %s, a number is no money',
  (role) => {
    const paid = givenRole(number('Number'), 'paid');
    expect([paid.isMoney, givenRole(paid, role).isMoney]).toEqual([true, false]);
  },
);

test('a field with a currency stays money without its role, unless it counts things', () => {
  const paid = number('Price', { role: 'paid', isMoney: true, currency: 'JPY' });
  expect(givenRole(paid, null)).toMatchObject({ isMoney: true, currency: 'JPY' });
  expect(givenRole(paid, 'boxNumber')).toMatchObject({ isMoney: false, currency: null });
});

test('money goes with a role that another field takes over', () => {
  const [old, taker] = ['Number', 'Price'].map((name) =>
    number(name, { role: 'paid', isMoney: true }),
  );
  expect(withRoleMovedTo(taker, [old, taker])[0]).toMatchObject({ role: null, isMoney: false });
});

test('a box number that was stored as money is mended', () => {
  const stored = number('Number', { role: 'boxNumber', isMoney: true });
  expect(withRolesSettled([stored])[0].isMoney).toBe(false);
});

test('a currency chosen for one field labels the money fields that have none', () => {
  const before = number('Paid', { isMoney: true });
  const after = { ...before, currency: 'EUR' };
  const others = [
    number('Value', { isMoney: true }),
    number('Import', { isMoney: true, currency: 'JPY' }),
    number('Height'),
  ];
  const currencies = (from) => withCurrencyOf(from, after, others).map(({ currency }) => currency);
  expect(currencies(before)).toEqual(['EUR', 'JPY', null]);
  expect(currencies(after)).toEqual([null, 'JPY', null]);
});
