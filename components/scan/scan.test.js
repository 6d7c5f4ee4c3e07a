import { screen } from '@testing-library/react-native';

import { BARCODE, FIGURE_DEFAULT, READY_MADE_DETAILS } from '@/catalog/template/templates';
import { createShelf, saveItems, valuesOf } from '@/testing/catalog';
import {
  alerts,
  control,
  givenShelf,
  maybeControl,
  openApp,
  settle,
  tap,
  tapAll,
  textBox,
  textsOf,
  type,
} from '@/testing/ui/app';
import { camera } from '@/testing/ui/standIns/camera';
import { today } from '@/utils/time';

const QUANTITY = READY_MADE_DETAILS.find(({ role }) => role === 'quantity');
const FIELDS = [...FIGURE_DEFAULT, BARCODE, QUANTITY];
const [OWNED, WISHED, UNKNOWN] = ['040000000006', '040000000013', '040000000020'];

async function scan(code) {
  camera.sees(code);
  await settle();
  await settle();
}

const answer = () => textsOf('scan-answer').join();

test('the camera stays open from box to box, and a wish is bought without leaving it', async () => {
  await givenShelf([{ Name: 'Owl', Barcode: OWNED, Quantity: '2' }], FIELDS);
  const wishlist = await createShelf(FIELDS, 'Wishlist');
  const [wish] = await saveItems(wishlist, [
    { Name: 'Yeti', Barcode: WISHED, 'Purchase price': '20' },
  ]);
  await openApp();
  await tap('Scan barcode');
  await scan(OWNED);
  expect(answer()).toMatch(/^Owned ×2In ShelfOwl/);
  await scan(UNKNOWN);
  expect(answer()).toMatch(/^Not owned/);

  await scan(WISHED);
  expect(answer()).toMatch(/^On your wishlist/);
  await tap('Got it');
  expect(textBox('Purchase price')).toHaveDisplayValue('20.00');
  await type('Purchase price', '1,2,3');
  await tap('Move to Shelf');
  expect(alerts()).toEqual([expect.stringMatching(/^Enter a number/)]);
  await type('Purchase price', '12,5');
  await tap('Move to Shelf');
  expect(await valuesOf(wish)).toMatchObject({ 'Purchase price': 12.5, 'Purchase date': today() });
  expect(answer()).toMatch(/^OwnedIn ShelfYeti/);
});

test('a typed code that no figure has can be given to one, or start a new one', async () => {
  const { ids } = await givenShelf([{ Name: 'Owl' }, { Name: 'Fox' }]);
  await openApp();
  await tapAll('Scan barcode', 'Look up');
  expect(alerts()).toEqual(['Enter the digits that stand under the bars.']);
  await type('Barcode digits', '0 40000 00000 6');
  await tap('Look up');
  expect(answer()).toContain('2 figures that you own have no barcode');
  expect(answer()).not.toMatch(/not owned/i);

  await tap('Give the code to a figure');
  await type('Name, series or number', 'owl');
  expect(maybeControl(/^Fox/)).toBeNull();
  await tap(/^Owl/);
  expect(await valuesOf(ids[0])).toEqual({ Name: 'Owl', Barcode: OWNED });
  expect(answer()).toMatch(/^Owned/);

  await type('Barcode digits', UNKNOWN);
  await tapAll('Look up', 'Add to Shelf');
  expect(control('Save')).toBeVisible();
  expect(screen.getByDisplayValue(UNKNOWN)).toBeTruthy();
});
