import { act, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Text } from 'react-native';

import { LongList } from './LongList';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function nextFrames() {
  for (const ms of [50, 50]) await act(() => jest.advanceTimersByTimeAsync(ms));
}

test('a covered entry waits for the next frame, unless a heading and a row change places', async () => {
  const list = (name, headings) => (
    <LongList
      data={range(6)}
      stickyHeaderIndices={headings}
      coveredFrom={1}
      renderItem={({ item }) => <Text>{`${name} ${item}`}</Text>}
    />
  );
  await render(list('old', [0, 4]));
  await nextFrames();

  await screen.rerender(list('new', [0, 2]));
  const shown = () => screen.getAllByText(/\d/).map(({ children }) => children[0]);
  expect(shown().sort()).toEqual(['new 0', 'new 2', 'new 4', 'old 1', 'old 3', 'old 5']);
  await nextFrames();
  expect(shown().sort()).toEqual(range(6).map((at) => `new ${at}`));
});
