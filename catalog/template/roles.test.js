import { withRoleMovedTo, withRolesSettled, withUsualRoles } from './roles';
import { fieldSpec } from './templates';

const rolesOf = (fields) => fields.map(({ role }) => role);

test('a role stays with its first holder, and only on a type that can hold it', () => {
  const claims = [
    ['date', 'title'],
    ['text', 'title'],
    ['text', 'title'],
    ['choices', 'series'],
  ];
  const fields = claims.map(([type, role], at) => fieldSpec(`Field ${at}`, type, { role }));
  expect(rolesOf(withRolesSettled(fields))).toEqual([null, 'title', null, 'series']);
  expect(rolesOf(withRolesSettled(withRoleMovedTo(fields[2], fields)))).toEqual([
    null,
    null,
    'title',
    'series',
  ]);
});

test('usual names give the vacant roles, and Paid is money whatever its decimals', () => {
  const fields = withUsualRoles([
    fieldSpec('Character', 'text', { role: 'title' }),
    fieldSpec('Name', 'text'),
    fieldSpec('Value', 'number'),
    fieldSpec('current value', 'number'),
    fieldSpec('Purchase price', 'number'),
    fieldSpec('Quantity', 'text'),
  ]);
  expect(rolesOf(fields)).toEqual(['title', null, null, 'value', 'paid', null]);
  expect(fields.map(({ isMoney }) => isMoney)).toEqual([false, false, false, true, true, false]);
});
