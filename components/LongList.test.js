import { render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Text } from 'react-native';

import { LongList } from './LongList';

test('a covered entry waits for the next frame, unless a heading and a row change places', async () => {
  const drawn = [];
  const list = (name, headings) => (
    <LongList
      data={range(6)}
      stickyHeaderIndices={headings}
      coveredFrom={1}
      renderItem={({ item }) => {
        drawn.push(`${name} ${item}`);
        return <Text>{`${name} ${item}`}</Text>;
      }}
    />
  );
  await render(list('old', [0, 4]));
  drawn.length = 0;

  await screen.rerender(list('new', [0, 2]));
  expect(drawn).not.toContain('old 2');
  expect(drawn).not.toContain('old 4');
  expect(drawn.indexOf('new 4')).toBeLessThan(drawn.indexOf('new 1'));
  for (const at of range(6)) expect(screen.getByText(`new ${at}`)).toBeTruthy();
});
