import fs from 'node:fs';

import { act, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Dimensions, Platform, Share } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { transact, withSql } from '@/db/connection';
import { loadItem } from '@/services/items';
import { holdEncoder } from '@/testing/standIns/imageManipulator';
import { pathOf } from '@/testing/standIns/fileSystem';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  fire,
  leaveApp,
  maybeControl,
  openItem,
  openShelf,
  picturesIn,
  returnAfter,
  settle,
  sortBy,
  tap,
  tapAll,
  textBox,
  textsOf,
  tick,
  titles,
  type,
} from '@/testing/ui/app';

const HIDDEN = { includeHiddenElements: true };
const REX = {
  Name: 'Rex',
  Series: 'Toys',
  Number: '57',
  Condition: ['Mint'],
  'Purchase price': '12.50',
  Photos: 2,
  Notes: 'Bought at the harbour fair, from the stall by the gate.',
};
const FIGURES = [
  REX,
  { Name: 'Buzz', Series: 'Toys' },
  { Name: 'Knight' },
  { Name: 'Woody', Series: 'Toys' },
];

const heading = () => within(screen.getByRole('heading')).getByText(/./).props.children;
const shown = () => [heading(), ...textsOf('item-place')];

async function swipe(translationX) {
  const moves = [0, 0, translationX, translationX].map((x) => ({ translationX: x, velocityX: 0 }));
  await act(() => fireGestureHandler(getByGestureTestId('item-swipe'), moves));
  await settle();
}

async function openRex(inputs = REX, specs = undefined) {
  const { ids } = await openShelf([inputs], specs);
  await openItem('Rex');
  return Object.values((await loadItem(ids[0])).media);
}

describe('the page', () => {
  test('leads with photos and videos, then says what the figure is, then the rest in order', async () => {
    await openRex({ ...REX, Video: 1 }, [fieldSpec('Video', 'videos'), ...FIGURE_DEFAULT]);
    const buttons = within(screen.getByTestId('item-page')).getAllByRole('button');
    const names = buttons.map(({ props }) => props.accessibilityLabel);
    expect(names.filter((name) => !name.startsWith('Show'))).toEqual([
      'Photos 1 of 2',
      'Photos 2 of 2',
      'Video 1 of 1, 0:05',
      'Series: Toys',
      'Number: 57',
      'Condition: Mint',
      'Purchase price: 12.50',
      `Notes: ${REX.Notes}`,
    ]);
    expect(control(/^Purchase price/)).toHaveStyle({ width: '50%' });
    expect(control(/^Notes/)).toHaveStyle({ width: '100%' });
  });

  test('gives a photo of unknown size half the screen', async () => {
    await openShelf([REX]);
    await transact((sql) => sql.run('UPDATE media SET width = NULL, height = NULL'));
    await openItem('Rex');
    const [picture] = within(control('Photos 1 of 2')).getAllByTestId('picture', HIDDEN);
    expect(picture.parent).toHaveStyle({ height: Dimensions.get('window').height / 2 });
  });

  test('is left on the picture last seen in the viewer', async () => {
    await openRex();
    await tapAll('Photos 1 of 2', 'Next', 'Close');
    expect(control('Show Photos 2')).toBeSelected();
  });

  test('edits a short value in a sheet, the title and the number each in their own', async () => {
    await openRex();
    await tap('Rex', 'heading');
    await type('Name', '');
    await tap('Save');
    expect(alerts()).toEqual(['Name is required.']);
    await type('Name', 'T. Rex');
    await tapAll('Save', 'Number: 57');
    await type('Number', '58');
    await tapAll('Cancel', 'Condition: Mint');
    await tick('Loose');
    await tap('Save');
    expect(heading()).toBe('T. Rex');
    for (const name of ['Number: 57', 'Condition: Mint, Loose'])
      expect(control(name)).toBeVisible();
    expect(maybeControl('Continue draft')).toBeNull();
  });

  test('opens the editor at a long value, and at any while a draft waits', async () => {
    await openRex();
    await tap(/^Notes/);
    expect(textBox('Purchase price').props.value).toBe('12.50');
    await type('Purchase price', '15');
    await tapAll('Cancel', 'Keep as draft', 'Purchase price: 12.50');
    expect(textBox('Purchase price').props.value).toBe('15');
    await tapAll('Cancel', 'Keep as draft', 'Continue draft', 'Save');
    expect(control('Purchase price: 15.00')).toBeVisible();
    expect(maybeControl('Continue draft')).toBeNull();
  });

  test('opens the camera at once to add a photo', async () => {
    await openRex({ Name: 'Rex' });
    await tapAll('Add a photo', 'Shutter', 'Done', 'Menu', 'Add a photo', 'Shutter', 'Done');
    expect(control('Photos 1 of 2')).toBeVisible();
    expect(maybeControl('Continue draft')).toBeNull();
  });

  test('says that a file is missing, and duplicates the item without it', async () => {
    const media = await openRex();
    const [file] = picturesIn(control('Photos 1 of 2'));
    fs.rmSync(phone.mediaPath(media.find(({ localUri }) => localUri === file).localUri));
    await fire(within(control('Photos 1 of 2')).getByTestId('picture', HIDDEN), 'error');
    expect(within(control('Photos 1 of 2')).getByText('File missing', HIDDEN)).toBeOnTheScreen();
    await tapAll('Menu', 'Duplicate');
    expect(control('Photos 1 of 1')).toBeVisible();
  });
});

describe('next and previous', () => {
  test('follow the list’s order by button and by swipe, and stop at its ends', async () => {
    await openShelf(FIGURES);
    await sortBy('Name', 'Ascending');
    await openItem('Knight');
    expect(shown()).toEqual(['Knight', '2 of 4']);
    await tap('Next item');
    expect(shown()).toEqual(['Rex', '3 of 4']);
    await swipe(-40);
    expect(shown()).toEqual(['Rex', '3 of 4']);
    await swipe(-150);
    await swipe(-150);
    expect(shown()).toEqual(['Woody', '4 of 4']);
    expect(control('Next item')).toBeDisabled();
    await swipe(150);
    await tapAll('Previous item', 'Previous item');
    expect(shown()).toEqual(['Buzz', '1 of 4']);
    expect(control('Previous item')).toBeDisabled();
    await tap('Back');
    expect(control('Add item')).toBeVisible();
  });

  test('keep to a search, and go on from an item that an edit took out of it', async () => {
    await openShelf(FIGURES);
    await type('Search', 'toys');
    await openItem('Buzz');
    expect(shown()).toEqual(['Buzz', '2 of 3']);
    await tap('Series: Toys');
    await type('Series', 'Space');
    await tap('Save');
    expect(shown()).toEqual(['Buzz', 'Not in the current list']);
    await tap('Next item');
    expect(shown()).toEqual(['Rex', '2 of 2']);
  });
});

test('two taps on Menu while the database is busy open one menu', async () => {
  await openRex();
  let release;
  void withSql(() => new Promise((resolve) => (release = resolve)));
  await tapAll('Menu', 'Menu');
  release();
  await settle();
  await tap('Close');
  expect(maybeControl('Duplicate')).toBeNull();
});

test('Delete asks first, returns to the list, and can be undone', async () => {
  await openRex();
  await tapAll('Menu', 'Delete', 'Cancel');
  expect(heading()).toBe('Rex');
  await tapAll('Menu', 'Delete', 'Delete item');
  expect(titles()).toEqual([]);
  await tap('Undo');
  expect(titles()).toEqual(['Rex']);
  expect(phone.mediaFiles()).toHaveLength(4);
});

describe('Share', () => {
  const LINE = 'Rex · Toys · #57';
  let sheets;
  beforeEach(() => {
    sheets = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    sheets.mockClear();
  });

  test('sends a copy of the photo and a line with no price', async () => {
    await openRex();
    await tapAll('Menu', 'Share');
    if (Platform.OS === 'ios') {
      const [[{ message, url }]] = sheets.mock.calls;
      expect(message).toBe(LINE);
      expect(pathOf(url)).toBe(`${phone.state.cache}/exports/Rex Toys 57 photo.jpeg`);
      expect(fs.statSync(pathOf(url)).size).toBeGreaterThan(0);
    } else {
      expect(phone.state.shared).toMatchObject([{ name: 'Rex Toys 57 photo.jpeg' }]);
      expect(setStringAsync).toHaveBeenLastCalledWith(LINE);
    }
  });

  test('sends the line alone for a figure without a photo', async () => {
    await openRex({ ...REX, Photos: 0 });
    await tapAll('Menu', 'Share');
    expect(sheets.mock.calls).toEqual([[{ message: LINE }]]);
  });

  test('opens no sheet once the app has been left, since it may have locked', async () => {
    await openRex();
    const encoder = holdEncoder();
    await tapAll('Menu', 'Share');
    await leaveApp();
    await returnAfter(61_000);
    encoder.release();
    await settle();
    expect([...sheets.mock.calls, ...phone.state.shared]).toEqual([]);
  });
});
