import { Refusal, describeError, isDamage, isStorageFull } from './errors';

test.each(['Malformed box', 'quotation.jpg', 'Out of space', 'ENOSPC (No space left on device)'])(
  'a refusal that names “%s” is neither damage nor a full disk',
  (name) => {
    const error = new Refusal(`“${name}” could not be read.`);
    expect([isDamage(error), isStorageFull(error)]).toEqual([false, false]);
  },
);

test.each([
  new DOMException('', 'QuotaExceededError'),
  new Error('write failed: ENOSPC (No space left on device)'),
])('%s is a full disk', (error) => {
  expect(describeError(error)).toMatch(/^Not enough storage/);
});
