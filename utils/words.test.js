import { counted, groupCountsAs, thousands } from './words';

test.each([
  ['en-US', '1,234,567'],
  ['de-DE', '1.234.567'],
  ['en-IN', '12,34,567'],
  ['ar-EG', '1,234,567'],
])('counts in %s read %s, as amounts do', (tag, expected) => {
  groupCountsAs({ tag });
  expect(thousands(1_234_567)).toBe(expected);
  expect(counted(1_234_567, 'item')).toBe(`${expected} items`);
  expect(counted(1, 'item')).toBe('1 item');
});
