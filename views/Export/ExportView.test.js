import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { addFigures, pagesOf } from '@/testing/pdf';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  fire,
  givenShelf,
  killAndReopen,
  maybeControl,
  openApp,
  openShelf,
  select,
  settle,
  tap,
  tapAll,
  tick,
  type,
} from '@/testing/ui/app';

const FIGURES = [
  { Name: 'Cowboy', Series: 'Toys', 'Purchase price': '5', Photos: 1 },
  { Name: 'Rex', Series: 'Toys' },
  { Name: 'Knight', 'Purchase price': '12.50' },
];

const ticked = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map((box) => box.props.accessibilityLabel);

async function settleUntil(isDone) {
  for (let turn = 0; turn < 200 && !isDone(); turn++) await settle();
  expect(isDone()).toBe(true);
}

async function exportAndShare() {
  await tap('Export and share');
  await settleUntil(() => phone.state.shared.length > 0);
  return phone.state.shared.pop();
}

test('a PDF has the chosen fields of the searched items, and the owner', async () => {
  await openShelf(FIGURES);
  await type('Search', 'toys');
  await tapAll('Menu', 'Export');
  await select('PDF');
  await tick('Purchase price');
  await type('Owner', 'Policy 44');
  expect(screen.getByText('2 of 3 items, in the current sort order.')).toBeVisible();
  expect((await exportAndShare()).mimeType).toBe('application/pdf');
  const holds = (text) => phone.state.printed[0].includes(text);
  const wanted = ['Cowboy', 'Rex', 'data:image/jpeg', '2 of 3 items', 'Owner: Policy 44'];
  expect([...wanted, 'Knight', '5.00'].filter(holds)).toEqual(wanted);
});

test('each layout keeps its own fields, and a photo sheet starts without money', async () => {
  await openShelf(FIGURES);
  await tapAll('Menu', 'Export');
  await tick('Notes');
  await select('PDF');
  await select('Photo sheet');
  expect(ticked()).toEqual(['Name', 'Series', 'Number', 'Condition', 'Photos']);
  await tick('Series');
  await tick('Purchase date');

  await killAndReopen();
  await tapAll(/^Shelf, /, 'Menu', 'Export');
  expect(ticked()).toEqual(['Name', 'Number', 'Condition', 'Purchase date', 'Photos']);
  await select('Excel');
  expect([ticked().length, ticked().includes('Notes')]).toEqual([7, false]);
  expect((await exportAndShare()).name).toMatch(/\.xlsx$/);
});

test('the call for a field goes once one is chosen', async () => {
  await openShelf(FIGURES);
  await tapAll('Menu', 'Export');
  for (const name of ticked()) await tick(name);
  await tap('Export and share');
  expect(alerts()).toEqual(['Choose at least one field to export.']);
  await tick('Name');
  expect(alerts()).toEqual([]);
});

test('a selection is exported whatever the search is by then', async () => {
  await openShelf(FIGURES);
  await tapAll('Menu', 'Select');
  await type('Search', 'toys');
  await tap(/^Select all/);
  await type('Search', 'knight');
  await tap('Export');
  expect(screen.getByText('2 selected items, in the current sort order.')).toBeVisible();
  expect(maybeControl('Apply the current filter', 'switch')).toBeNull();
  const { bytes } = await exportAndShare();
  expect(
    bytes
      .toString()
      .match(/Cowboy|Rex|Knight/g)
      .sort(),
  ).toEqual(['Cowboy', 'Rex']);
});

test('a PDF of several chunks can be cancelled between them, and then made whole', async () => {
  const { shelf } = await givenShelf();
  await addFigures(shelf, 850);
  await openApp();
  await tapAll(/^Shelf, /, 'Menu', 'Export');
  await select('PDF');

  let finishSecondChunk;
  phone.state.printAnswers = [null, new Promise((resolve) => (finishSecondChunk = resolve))];
  await tap('Export and share');
  await settleUntil(() => phone.state.printed.length === 2);
  expect(screen.getByText(/^9\d%$/)).toBeVisible();
  await fire(control('Cancel'), 'press');
  finishSecondChunk();
  await settleUntil(() => !maybeControl('Cancel'));
  const { printed, shared } = phone.state;
  expect([printed.length, shared, phone.cacheFiles(), alerts()]).toEqual([2, [], [], []]);

  const pages = await pagesOf((await exportAndShare()).bytes);
  expect(pages.flatMap(({ titles }) => titles)).toEqual(range(850).map((at) => `Figure ${at}`));
  expect(pages.at(-1).footer).toBe(`Page ${pages.length} of ${pages.length}`);
});
