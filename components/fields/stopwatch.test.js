import { screen } from '@testing-library/react-native';

import { fieldSpec } from '@/catalog/template/templates';
import { moveClock, setClock } from '@/testing/clock';
import { control, openNewItem, tap } from '@/testing/ui/app';

test('a stopwatch counts only while it runs, and is reset to nothing', async () => {
  setClock('2026-01-02T10:00:00Z');
  await openNewItem([], [fieldSpec('Queue', 'stopwatch')]);
  for (const reading of ['1:05', '2:10']) {
    await tap('Start Queue');
    moveClock(65_000);
    await tap('Stop Queue');
    moveClock(9_000);
    expect(screen.getByRole('timer')).toHaveTextContent(reading);
  }
  await tap('Reset Queue');
  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  expect(control('Reset Queue')).toBeDisabled();
});
