// An item's pictures, on its page and on the whole screen.
import { screen } from '@testing-library/react-native';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import {
  control,
  fire,
  maybeControl,
  openItem,
  openShelf,
  tap,
  tapAll,
  textsOf,
} from '@/testing/ui/app';
import { scrollSideways } from '@/testing/ui/standIns/fingers';
import { videoPlayers } from '@/testing/ui/standIns/video';

test('scrolling the thumbnails does not turn to the next item', async () => {
  await openShelf([{ Name: 'Bo' }, { Name: 'Ace', Photos: 20 }]);
  await openItem('Ace');
  await scrollSideways('thumbnails', 'item-swipe', -200);
  expect(textsOf('item-place')).toEqual(['1 of 2']);
});

test('the full screen goes on to the next figure, and back to the last photo of the one before', async () => {
  await openShelf([{ Name: 'Cy' }, { Name: 'Bo', Photos: 1 }, { Name: 'Ace', Photos: 2 }]);
  await openItem('Ace');
  await tap('Photos 1 of 2');
  expect(control('Previous')).toBeDisabled();
  await tapAll('Next', 'Next');
  expect(control('Photos 1 of 1', 'heading')).toBeVisible();
  expect(screen.getByText('Bo')).toBeVisible();
  await tap('Previous');
  expect(control('Photos 2 of 2', 'heading')).toBeVisible();

  // A figure without pictures has only its page.
  await tapAll('Next', 'Next');
  expect([maybeControl('Close'), textsOf('item-place')]).toEqual([null, ['3 of 3']]);
});

test('a video goes on from its place when the phone is turned', async () => {
  await openShelf([{ Name: 'Ace', Video: 1 }], [...FIGURE_DEFAULT, fieldSpec('Video', 'videos')]);
  await openItem('Ace');
  await tap(/^Video 1 of 1/);
  const [upright] = videoPlayers;
  upright.seekBy(3);
  await fire(screen.getByTestId('pager'), 'layout', {
    nativeEvent: { layout: { width: 844, height: 260 } },
  });
  expect([...videoPlayers]).toMatchObject([{ currentTime: 3, playing: true }]);
  expect(upright.isReleased).toBe(true);
});
