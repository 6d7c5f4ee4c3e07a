import { screen } from '@testing-library/react-native';

import { fieldSpec } from '@/catalog/template/templates';
import { fieldOf, listedRows, valuesOf } from '@/testing/catalog';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  maybeControl,
  fire,
  openNewItem,
  tap,
  tapAll,
  textBox,
  textsOf,
  tick,
  titles,
  type,
} from '@/testing/ui/app';

async function newestOf(shelf) {
  return valuesOf((await listedRows(shelf))[0].id);
}

test('the essentials stand first, and the others in template order', async () => {
  await openNewItem();
  const [first, ...rest] = textsOf('field-row');
  expect(first).toMatch(/Camera/);
  expect(rest.map((text) => /^[A-Z][a-z ]+[a-z]/.exec(text)[0])).toEqual([
    'Name',
    'Series',
    'Number',
    'Condition',
    'Notes',
    'Purchase price',
    'Purchase date',
  ]);
});

describe('ready-made details', () => {
  test('"Where I got it" takes eBay, and suggests it next time', async () => {
    await openNewItem();
    await type('Name', 'Rex');
    await tapAll('Add a detail', 'Where I got it');
    await type('Where I got it', 'eBay');
    await tap('Save and add another');
    await type('Where I got it', 'e');
    await tap('Use eBay');
    expect(textBox('Where I got it')).toHaveDisplayValue('eBay');
  });

  test('a location that is called "Where I got it" stays one', async () => {
    const { shelf } = await openNewItem([], [fieldSpec('Where I got it', 'location')]);
    await tap('Add a detail');
    expect(maybeControl('Where I got it')).toBeNull();
    await tapAll('Close', 'Current position', 'Save');
    expect((await newestOf(shelf))['Where I got it']).toMatchObject(phone.state.position);
  });

  test('Box condition holds one option, and Current value the device’s currency', async () => {
    phone.state.currency = 'SEK';
    const { shelf } = await openNewItem();
    await type('Name', 'Rex');
    await tapAll('Add a detail', 'Box condition', 'Add a detail', 'Current value');
    await tick('Creased');
    await tick('Crushed');
    await tap('Save');
    expect(await newestOf(shelf)).toEqual({ Name: 'Rex', 'Box condition': ['Crushed'] });
    expect(await fieldOf(shelf, 'Current value')).toMatchObject({ role: 'value', currency: 'SEK' });
  });

  test('none becomes the title of a blank collection, where Name is offered', async () => {
    await openNewItem([], []);
    await tapAll('Add a detail', 'Gift from');
    await type('Gift from', 'Grandma');
    await tap('Save');
    expect(titles()).toEqual(['Untitled']);
    await tapAll('Add item', 'Add a detail', 'Name');
    await type('Name', 'Rex');
    await tap('Save');
    expect(titles()).toEqual(['Rex', 'Untitled']);
  });
});

describe('a box code that Number refuses', () => {
  test('makes Number text while no item has a number', async () => {
    const { shelf } = await openNewItem([{ Name: 'Knight' }]);
    await type('Name', 'Rex');
    await type('Number', '027a');
    await tap('Type letters in Number');
    expect(textBox('Number')).toHaveProp('keyboardType', 'default');
    await tap('Save');
    expect(alerts()).toEqual(['Enter a whole number, like 57.']);
    await tap('Make Number a text field');
    expect(alerts()).toEqual([]);
    await tap('Save');
    expect(await newestOf(shelf)).toEqual({ Name: 'Rex', Number: '027a' });
    expect(await fieldOf(shelf, 'Number')).toMatchObject({ type: 'text', role: 'boxNumber' });
  });

  test('otherwise goes to Lettered number, which the row shows in the number’s place', async () => {
    const { shelf } = await openNewItem([{ Name: 'Knight', Number: '7' }]);
    for (const [name, code, save] of [
      ['Rex', 'SE', 'Save and add another'],
      ['Cowboy', '027a', 'Save'],
    ]) {
      await type('Name', name);
      await type('Number', code);
      await tapAll('Keep as lettered number', save);
    }
    expect(await newestOf(shelf)).toEqual({ Name: 'Cowboy', 'Lettered number': '027a' });
    expect(control(/Rex.*#SE/)).toBeVisible();
  });
});

test('pasted values are read, and the phone is dialled without its (0)', async () => {
  const pasted = {
    url: 'Deal: Space Ranger https://example.com/d/2Io',
    email: 'Sam <sam@example.com>',
    phone: '+44 (0)20 7946 0000',
    location: `40°26'46.3"N 79°58'56.0"W`,
    number: '120,-',
  };
  const { shelf } = await openNewItem(
    [],
    Object.keys(pasted).map((name) => fieldSpec(name, name)),
  );
  await type('url', '19.99');
  await type('email', 'a..b@example.com');
  await tap('Save');
  expect(alerts()).toEqual([expect.stringMatching(/link/), expect.stringMatching(/address/)]);
  for (const [name, text] of Object.entries(pasted)) await type(name, text);
  await tap('Save');
  expect(await newestOf(shelf)).toEqual({
    url: 'https://example.com/d/2Io',
    email: 'sam@example.com',
    phone: pasted.phone,
    location: { lat: 40.446194, lng: -79.982222, label: '' },
    number: 120,
  });
  await fire(screen.getByTestId('item-row'), 'press');
  await tap(pasted.phone, 'link');
  expect(phone.state.openedLinks).toEqual(['tel:+442079460000']);
});
