import { range } from 'es-toolkit';

import { fieldSpec } from '@/catalog/template/templates';
import * as reordering from '@/components/ReorderList';
import { fieldOf } from '@/testing/catalog';
import {
  alerts,
  control,
  describeField,
  maybeControl,
  openShelf,
  select,
  tap,
  tapAll,
  titles,
  type,
} from '@/testing/ui/app';

async function openTemplate(items, specs) {
  const { shelf } = await openShelf(items, specs);
  await tapAll('Menu', 'Edit template');
  return shelf;
}

describe('the title', () => {
  const REX = [{ Name: 'Rex', Series: 'Toys' }];

  test('passes to the field that is chosen when it is deleted', async () => {
    await openTemplate(REX);
    await tapAll('Delete Name', 'Close');
    expect(maybeControl('Delete field')).toBeNull();
    await tapAll('Delete Name', 'Series', 'Delete field', 'Back');
    expect(titles()).toEqual(['Toys']);
  });

  test('is won back by a new text field', async () => {
    const shelf = await openTemplate(REX);
    await tapAll('Delete Name', 'No title', 'Delete field', 'Add field');
    await type('Field name', 'Character');
    expect(control('Use as: Title')).toBeVisible();
    await tap('Add');
    expect(await fieldOf(shelf, 'Character')).toMatchObject({ role: 'title' });
  });
});

test('"Use as" moves a role, and Paid is money in the currency given', async () => {
  const shelf = await openTemplate();
  await tap('Add field');
  await describeField('Cost', 'Number');
  await tap(/^Use as/);
  await select('Paid');
  await type('Currency', 'yens');
  await tap('Add');
  expect(alerts()).toEqual([expect.stringMatching(/three letters/)]);
  await type('Currency', ' jpy');
  await type('Decimals', '0');
  await tap('Add');
  expect(await fieldOf(shelf, 'Cost')).toMatchObject({
    role: 'paid',
    isMoney: true,
    currency: 'JPY',
    decimals: 0,
  });
  expect(await fieldOf(shelf, 'Purchase price')).toMatchObject({ role: null, isMoney: true });
});

test('an option keeps its colour and its typed name when it is moved', async () => {
  const shelf = await openTemplate();
  await tapAll('Condition', 'Colour of Option 1: green');
  await select('Blue');
  await type('Option 2', 'Good');
  await tapAll('Move Option 2', 'Move up', 'Remove Option 3');
  await tap('Choose one', 'switch');
  await tap('Save');
  expect(await fieldOf(shelf, 'Condition')).toMatchObject({
    options: ['Good', 'Mint', 'Loose'],
    optionColors: ['lime', 'blue', 'red'],
    chooseOne: true,
  });
});

test('a keystroke in an option draws none of the rows again', async () => {
  const list = jest.spyOn(reordering, 'ReorderList');
  await openTemplate([], [fieldSpec('Tag', 'choices', { options: range(20).map(String) })]);
  await tap('Tag');
  expect(list).toHaveBeenCalled();
  list.mockClear();
  await type('Option 7', 'Seven');
  expect(list).not.toHaveBeenCalled();
});
