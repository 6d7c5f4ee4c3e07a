import { aField } from '@/testing/fields';

import { ItemForm, inputName } from './itemForm';

test('fields keep their own inputs and errors, whatever their ids and names hold', async () => {
  const fields = ['a', 'a.b', 'a[0]', 'a_46_b', '0', '__proto__'].map((id) =>
    aField('text', { id, name: `\${path} ${id}` }),
  );
  const form = new ItemForm({
    fields: () => fields,
    errorOf: (field, input) => (input === 'a.b' ? field.name : undefined),
    onInput: () => {},
  });
  for (const field of fields) form.hold(field, '');
  for (const field of fields) form.set(field, field.id);
  expect(fields.map((field) => form.get(field))).toEqual(fields.map(({ id }) => id));
  expect(await form.validate()).toEqual([fields[1]]);
  expect(form.control.getFieldState(inputName(fields[1])).error.message).toBe('${path} a.b');
});
