import { screen } from '@testing-library/react-native';

import { loadItem } from '@/services/items';
import { expectConsistent } from '@/testing/contents';
import { control, openItem, openShelf, select, tap, tapAll } from '@/testing/ui/app';
import { fingersOn } from '@/testing/ui/standIns/fingers';

const marksShown = () => screen.queryAllByTestId('marks').length;
const surface = () => fingersOn('sketch-surface', { width: 700, height: 500 });

test('marks are drawn, erased, turned with the photo, hidden and removed, and spare its file', async () => {
  const { ids } = await openShelf([{ Name: 'Rex', Photos: 1 }]);
  const stored = async () => Object.values((await loadItem(ids[0])).media)[0];
  const unmarked = await stored();
  await openItem('Rex');
  await tapAll('Edit', /^Photos 1 of 1/, 'Mark Photos 1');
  const { stroke } = await surface();
  await stroke([100, 50], [200, 50]);
  await stroke([100, 300], [200, 300]);
  await select('Eraser');
  await stroke([150, 250], [150, 350]);
  await tapAll('Done', 'Close', 'Save');
  const marked = await stored();
  const [{ points }] = marked.marks.strokes;
  expect({ ...marked, marks: null }).toEqual(unmarked);
  expect([marked.marks.strokes.length, points[0] / points[1]]).toEqual([1, expect.closeTo(2)]);

  // On the item's page, a look under the marks changes nothing.
  await tapAll('Photos 1 of 1, marked', 'Hide marks');
  expect(marksShown()).toBe(0);
  await tap('Close');
  expect(marksShown()).toBe(1);

  await tapAll('Edit', /^Photos 1 of 1/, 'Rotate Photos 1', 'Mark Photos 1', 'Clear', 'Cancel');
  await tapAll('Discard', 'Hide marks', 'Close', 'Save');
  const turned = (await stored()).marks;
  expect([turned.isHidden, marksShown()]).toEqual([true, 0]);
  expect(turned.strokes[0].points.slice(0, 2)).toEqual(
    [1 - (points[1] * 4) / 3, (points[0] * 4) / 3].map((share) => expect.closeTo(share, 3)),
  );

  await tapAll('Edit', /^Photos 1 of 1/, 'Mark Photos 1', 'Clear', 'Done', 'Close', 'Save');
  expect((await stored()).marks).toBeNull();
  expect(control('Photos 1 of 1')).toBeVisible();
  await expectConsistent();
});
