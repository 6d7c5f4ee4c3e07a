import { emptiesLabel } from './groups';

test.each([
  ['Purchase price', 'No purchase price'],
  ['EU release', 'No EU release'],
  ['My rating', 'No rating'],
  ['Bought', 'Bought: empty'],
  ['Acquired', 'Acquired: empty'],
  ['#', '#: empty'],
  ['Stored in', 'Stored in: empty'],
  ['Where I got it', 'Where I got it: empty'],
])('the items without %s stand under “%s”', (name, label) => {
  expect(emptiesLabel({ name })).toBe(label);
});
