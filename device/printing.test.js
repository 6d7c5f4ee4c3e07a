import { printToFileAsync } from 'expo-print';

import { startPdf } from './printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('a printer that never answers ends in advice to export fewer items', async () => {
  printToFileAsync.mockReturnValue(new Promise(() => {}));
  const job = await startPdf((body) => body);
  jest.useFakeTimers();
  const outcome = job.add('<p>Rex</p>').catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBe('The PDF took too long to make. Try fewer items.');
});
