import { screen, within } from '@testing-library/react-native';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { createShelf, listedRows, saveItem, saveItems, valuesOf } from '@/testing/catalog';
import phone from '@/testing/phone';
import {
  control,
  fire,
  givenShelf,
  holdFrames,
  killAndReopen,
  maybeControl,
  openApp,
  openNewItem,
  openShelf,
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

async function saveAndAddAnother(inputs) {
  await enter(inputs);
  await tap('Save and add another');
}

describe('a pinned field', () => {
  test('is offered once a run has begun, and stays filled and named until it is cleared', async () => {
    const { shelf } = await openNewItem();
    expect(screen.queryAllByRole('switch')).toEqual([]);
    await saveAndAddAnother({ Name: 'Rex', Series: 'Toys', Number: '1' });
    expect(screen.getByText('Saved “Rex”')).toBeVisible();
    for (const name of ['Name', 'Photos']) expect(maybeControl(`Pin ${name}`, 'switch')).toBeNull();
    await pin('Series');
    expect(textBox('Series')).toHaveDisplayValue('Toys');
    await pin('Purchase price');
    await saveAndAddAnother({ Name: 'Buzz', Number: '2', 'Purchase price': '12.5' });
    for (const name of ['Name', 'Number']) expect(textBox(name)).toHaveDisplayValue('');
    expect(textBox('Series')).toHaveDisplayValue('Toys');

    await killAndReopen();
    await tap(/^Shelf, 2 items/);
    expect(maybeControl(/draft/)).toBeNull();
    await tapAll('Add item', 'Cancel', 'Add item');
    expect(screen.getByText('Series: Toys · Purchase price: 12.50')).toBeVisible();
    const [series, number] = ['Series', 'Number'].map((name) => screen.getByText(name).parent);
    expect(number.props.style).toEqual(series.props.style);
    await pin('Series');
    await saveAndAddAnother({ Name: 'Cowboy' });
    expect(textBox('Series')).toHaveDisplayValue('');
    const saved = await Promise.all((await listedRows(shelf)).map(({ id }) => valuesOf(id)));
    expect(saved).toContainEqual({ Name: 'Cowboy', Series: 'Toys', 'Purchase price': 12.5 });

    await tap('Clear pinned values');
    expect(textBox('Purchase price')).toHaveDisplayValue('');
    await tapAll('Cancel', 'Add item');
    expect(screen.queryByTestId('carried-in')).toBeNull();
  });

  test('outlasts a kill on a detail that only the draft has', async () => {
    await openNewItem();
    await saveAndAddAnother({ Name: 'Rex' });
    await tapAll('Add a detail', 'Gift from');
    await enter({ 'Gift from': 'May' });
    await pin('Gift from');
    await killAndReopen();
    await tapAll(/^Shelf, /, 'Add item');
    expect(control('Pin Gift from', 'switch')).toBeChecked();
  });

  test('follows a renamed option, and goes with its field', async () => {
    const { shelf } = await openNewItem();
    await tick('Mint');
    await saveAndAddAnother({ Name: 'Buzz', Series: 'Toys' });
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

describe('a figure that is stored already', () => {
  test('is told by its title, series and number, and a near one by what differs', async () => {
    await openNewItem(
      [
        { Name: 'Batman', Series: 'DC Heroes', Number: '1', Exclusive: 'Fair' },
        { Name: 'Spider-Man' },
        { Name: 'Gandalf the White', Series: 'Rings', Number: '845' },
      ],
      [...FIGURE_DEFAULT, fieldSpec('Exclusive', 'text', { role: 'variant' })],
    );
    await enter({ Name: 'Batman' });
    await tap('Similar owned');
    expect(screen.getByText('In Shelf · Other variant: Fair')).toBeVisible();
    await tap('Close');
    await enter({ Series: 'Batman 1966', Number: '1' });
    expect(ownedCard()).toBeNull();
    await enter({ Name: 'Spiderman' });
    expect(control('Already owned')).toBeVisible();
    await enter({ Name: 'Gandalf White', Series: 'Rings', Number: '845' });
    await tap('Already owned');
    expect(control(/Gandalf the White/)).toBeVisible();
    await tapAll('Close', 'Save');
    expect(titles()).toHaveLength(4);
  });

  test('on a wishlist shows its photo, can be looked at, and moves here with what was entered', async () => {
    const { shelf } = await givenShelf();
    const wish = { Name: 'Rex', Series: 'Toys', Photos: 1 };
    const id = await saveItem(await createShelf(undefined, 'Wishlist'), wish);
    await openApp();
    await tapAll(/^Shelf, /, 'Add item');
    await enter({ Name: 'rex', Notes: 'From the fair' });
    expect(picturesIn(ownedCard())).toHaveLength(1);
    await tapAll('On your wishlist', /Rex.*Toys/);
    expect(control('Edit')).toBeVisible();
    await tap('Back');
    expect(textBox('Notes')).toHaveDisplayValue('From the fair');

    await tapAll('On your wishlist', 'Move here: Rex, from Wishlist', 'Save');
    expect((await listedRows(shelf)).map((row) => row.id)).toEqual([id]);
    expect(await valuesOf(id)).toMatchObject({
      Name: 'Rex',
      Series: 'Toys',
      Notes: 'From the fair',
    });
  });

  test('leads to a second editor of the same item, and then to its deletion', async () => {
    await openShelf([
      { Name: 'Rex', Notes: 'Twin' },
      { Name: 'Rex', Series: 'Toys' },
    ]);
    await tapAll(/Rex.*Toys/, 'Edit', 'Take photo', 'Shutter', 'Done');
    const visitOwnPage = async () => {
      await tap('Already owned');
      await fire(within(screen.getByTestId('match')).getByRole('button'), 'press');
      await tap('Previous item');
    };
    await visitOwnPage();
    await tapAll('Edit', 'Cancel', 'Discard', 'Back');
    expect([maybeControl('Photos 1 of 1'), phone.mediaFiles()]).toEqual([null, []]);

    await enter({ Notes: 'Unsaved' });
    await visitOwnPage();
    await tapAll('Menu', 'Delete', 'Delete item');
    expect(screen.getByText('This item no longer exists.')).toBeVisible();
    expect(maybeControl('Save')).toBeNull();
  });

  test('on a checklist is suggested, and fills in the rest', async () => {
    const { shelf } = await givenShelf();
    const specs = [...FIGURE_DEFAULT, fieldSpec('Chase', 'checkbox', { role: 'variant' })];
    const rex = { Name: 'Rex', Series: 'Toys', Number: '7' };
    await saveItems(await createShelf(specs, 'Checklist'), [rex, { ...rex, Chase: true }]);
    await openApp();
    await tapAll(/^Shelf, /, 'Add item');
    await enter({ Name: 're' });
    await tapAll('Use Rex · Chase · Toys · #7', 'Use Rex · Toys · #7');
    expect(ownedCard()).toBeNull();
    await tap('Save');
    expect(await valuesOf((await listedRows(shelf))[0].id)).toEqual({ ...rex, Number: 7 });
  });
});

test('the last item’s lower rows take no tap while the next item’s are on their way', async () => {
  await openNewItem();
  const drawFrames = holdFrames();
  await saveAndAddAnother({ Name: 'Rex' });
  expect(textBox('Name')).toHaveDisplayValue('');
  await tick('Mint');
  expect(control('Mint', 'checkbox')).not.toBeChecked();
  await drawFrames();
  await tick('Mint');
  expect(control('Mint', 'checkbox')).toBeChecked();
});

test('after Save the list offers to view the item, also when a search hides it', async () => {
  await givenShelf([{ Name: 'Knight' }]);
  await openApp();
  await tap(/^Shelf, /);
  await type('Search', 'knight');
  await tap('Add item');
  await enter({ Name: 'Rex' });
  await tapAll('Take photo', 'Shutter', 'Done', 'Save');
  expect(titles()).toEqual(['Knight']);
  expect(screen.getByTestId('notice')).toHaveTextContent(/Saved “Rex”/);
  await tap('View');
  expect(control('Rex', 'heading')).toBeVisible();
});
