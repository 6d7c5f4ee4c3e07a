// No browser has the phone's text size, so these check what the screens ask of the phone's layout.
import { screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';

import { control, openItem, openShelf, select, tap, type } from '@/testing/ui/app';

const USUAL = Dimensions.get('window');
const WIDTH = 390;

function openWithText(fontScale) {
  Dimensions.set({ window: { ...USUAL, width: WIDTH, fontScale } });
  return openShelf([{ Name: 'Rex' }]);
}

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const mostScaleOf = (words) => screen.getByText(words).props.maxFontSizeMultiplier ?? Infinity;

test.each([
  ['Grid', 0.8, 3],
  ['Grid', 1, 3],
  ['Grid', 1.5, 2],
  ['Grid', 3.5, 1],
  ['Large grid', 1, 2],
  ['Large grid', 2, 1],
])('%s, with text at %s times its size, has %i tiles across', async (view, fontScale, tiles) => {
  await openWithText(fontScale);
  await tap(/^View: /);
  await select(view);
  expect(Math.round(WIDTH / styleOf(screen.getByTestId('item-row')).width)).toBe(tiles);
});

test('the editor’s bars keep room for all their words, and its fields grow freely', async () => {
  await openWithText(2);
  await tap('Add item');
  for (const words of ['Cancel', 'New item', 'Save', /^(Another|Save and add)$/])
    expect(mostScaleOf(words)).toBeLessThanOrEqual(1.2);
  for (const words of ['Series', 'Camera']) expect(mostScaleOf(words)).toBe(Infinity);
});

test('the bar under a stored item keeps Add a detail on one line', async () => {
  await openWithText(2);
  await openItem('Rex');
  await tap('Edit');
  expect(mostScaleOf('Detail')).toBeLessThanOrEqual(1.2);
});

test.each([
  [1, 21],
  [2, 25.2],
])('with text at %s times its size, a line in a bar is %s high', async (fontScale, height) => {
  await openWithText(fontScale);
  await tap('Add item');
  // Android limits the size of the letters, and not the height of their lines.
  const scale = Platform.OS === 'android' ? fontScale : Math.min(fontScale, mostScaleOf('Save'));
  expect(styleOf(screen.getByText('Save')).lineHeight * scale).toBeCloseTo(height, 0);
});

test('Camera starts as wide as its word, so that it wraps whole', async () => {
  await openWithText(2);
  await tap('Add item');
  expect(styleOf(control('Camera for Photos')).flexBasis).toBeUndefined();
});

test('the two directions stay side by side, and a notice stays above a sheet’s Done', async () => {
  await openWithText(2);
  await tap('Add item');
  await type('Name', 'Cowboy');
  await tap('Save');
  expect(mostScaleOf(/^Saved/)).toBe(Infinity);
  await tap(/^Sort: /);
  for (const words of ['Descending', /^Saved/]) expect(mostScaleOf(words)).toBeLessThanOrEqual(1.2);
  expect(screen.getByText(/^Saved/)).toHaveProp('numberOfLines', 2);
});
