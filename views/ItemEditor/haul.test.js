import { screen, within } from '@testing-library/react-native';

import { createShelf, listedRows, saveItem, valuesOf } from '@/testing/catalog';
import phone from '@/testing/phone';
import {
  control,
  fire,
  givenShelf,
  killAndReopen,
  maybeControl,
  openApp,
  openNewItem,
  picturesIn,
  tap,
  tapAll,
  textBox,
  tick,
  titles,
  type,
} from '@/testing/ui/app';

const pin = (name) => tap(`Pin ${name}`, 'switch');
const ownedCard = () => screen.queryByTestId('already-owned');

async function enter(inputs) {
  for (const [name, text] of Object.entries(inputs)) await type(name, text);
}

describe('a pinned field', () => {
  test('stays filled for the next figure and after a restart, and is no draft', async () => {
    const { shelf } = await openNewItem();
    expect(['Name', 'Photos'].map((name) => maybeControl(`Pin ${name}`, 'switch'))).toEqual([
      null,
      null,
    ]);
    await pin('Series');
    await enter({ Name: 'Rex', Series: 'Toys', Number: '1', 'Purchase price': '12.5' });
    await pin('Purchase price');
    await tap('Save and add another');
    expect(screen.getByText('Saved “Rex”')).toBeVisible();
    expect(textBox('Name')).toHaveDisplayValue('');
    expect(textBox('Number')).toHaveDisplayValue('');
    expect(textBox('Series')).toHaveDisplayValue('Toys');

    await killAndReopen();
    await tap(/^Shelf, 1 item/);
    expect(maybeControl(/draft/)).toBeNull();
    await tapAll('Add item', 'Cancel', 'Add item');
    await pin('Series');
    await enter({ Name: 'Cowboy' });
    await tap('Save and add another');
    expect(textBox('Series')).toHaveDisplayValue('');
    const saved = await Promise.all((await listedRows(shelf)).map(({ id }) => valuesOf(id)));
    expect(saved).toContainEqual({ Name: 'Cowboy', Series: 'Toys', 'Purchase price': 12.5 });
  });

  test('takes the last figure’s value when it is pinned too late', async () => {
    await openNewItem();
    await enter({ Name: 'Rex', Series: 'Toys' });
    await tap('Save and add another');
    await pin('Series');
    expect(textBox('Series')).toHaveDisplayValue('Toys');
    await tap('Cancel');
    expect(titles()).toEqual(['Rex']);
  });

  test('follows a renamed option, and goes with its field', async () => {
    const { shelf } = await openNewItem();
    await tick('Mint');
    await enter({ Series: 'Toys' });
    await pin('Condition');
    await pin('Series');
    await tapAll('Cancel', 'Menu', 'Edit template', 'Condition');
    await type('Option 1', 'Sealed');
    await tapAll('Save', 'Delete Series', 'Delete field', 'Back', 'Add item');
    await enter({ Name: 'Rex' });
    await tap('Save');
    const [{ id }] = await listedRows(shelf);
    expect(await valuesOf(id)).toEqual({ Name: 'Rex', Condition: ['Sealed'] });
  });
});

describe('a figure that is already owned', () => {
  test('is told by its title, series and number', async () => {
    await openNewItem([
      { Name: 'Batman', Series: 'DC Heroes', Number: '1' },
      { Name: 'Spider-Man' },
      { Name: 'Gandalf the White', Series: 'Rings', Number: '845' },
    ]);
    await enter({ Name: 'Batman', Series: 'Batman 1966', Number: '1' });
    expect(ownedCard()).toBeNull();
    await enter({ Name: 'Spiderman' });
    expect(control('Look at Spider-Man, In Shelf')).toBeVisible();
    await enter({ Name: 'Gandalf White', Series: 'Rings', Number: '845' });
    expect(control('Look at Gandalf the White, Rings · #845, In Shelf')).toBeVisible();
    await tap('Save');
    expect(titles()).toHaveLength(4);
  });

  test('shows its photo, and can be looked at and moved without losing the draft', async () => {
    await givenShelf();
    await saveItem(await createShelf(undefined, 'Attic'), { Name: 'Rex', Photos: 1 });
    await openApp();
    await tapAll(/^Shelf, /, 'Add item');
    await enter({ Name: 'rex', Notes: 'From the fair' });
    expect(picturesIn(ownedCard())).toHaveLength(1);
    await fire(within(ownedCard()).getByRole('button', { name: 'Look at Rex, In Attic' }), 'press');
    expect(control('Edit')).toBeVisible();
    await tap('Back');
    expect(textBox('Notes')).toHaveDisplayValue('From the fair');

    await tapAll('Move here: Rex, from Attic', 'Move 1 item');
    expect(control('Look at Rex, In Shelf')).toBeVisible();
  });
});

test('after Save the list offers to view the item, also when a search hides it', async () => {
  await givenShelf([{ Name: 'Knight' }]);
  await openApp();
  await tap(/^Shelf, /);
  await type('Search', 'knight');
  await tap('Add item');
  await enter({ Name: 'Rex' });
  phone.willPick(phone.photo());
  await tapAll('Take photo', 'Save');
  expect(titles()).toEqual(['Knight']);
  expect(screen.getByTestId('notice')).toHaveTextContent(/Saved “Rex”/);
  await tap('View');
  expect(control('Rex', 'heading')).toBeVisible();
});
