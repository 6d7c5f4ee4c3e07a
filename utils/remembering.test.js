import fc from 'fast-check';

import { remembering } from './remembering';

test('it answers as the work does, and works a repeated text out once', () => {
  const work = jest.fn((text) => text.toUpperCase());
  const remembered = remembering(work);
  for (const text of fc.sample(fc.string({ maxLength: 300, size: 'max' }), {
    numRuns: 5000,
    seed: 7,
  }))
    expect(remembered(text)).toBe(text.toUpperCase());
  work.mockClear();
  expect(['Marvel', 'Marvel', 'Marvel'].map(remembered)).toEqual(Array(3).fill('MARVEL'));
  expect(work).toHaveBeenCalledTimes(1);
});
