// Pictures in the editor, through the screens.
import fs from 'node:fs';

import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { loadItem } from '@/services/items';
import { expectConsistent } from '@/testing/contents';
import phone from '@/testing/phone';
import { holdEncoder } from '@/testing/standIns/imageManipulator';
import { readPicture } from '@/testing/standIns/mediaFormats';
import {
  alerts,
  control,
  fire,
  killAndReopen,
  maybeControl,
  openItem,
  openNewItem,
  openShelf,
  select,
  settle,
  tap,
  tapAll,
  textsOf,
  type,
  unfold,
  wait,
} from '@/testing/ui/app';
import { BACK_ZONE, distanceFromLeft } from '@/testing/ui/standIns/fingers';

const Reanimated = require('react-native-reanimated');

const HIDDEN = { includeHiddenElements: true };
const WITH_MEDIA = [
  ...FIGURE_DEFAULT,
  fieldSpec('Video', 'videos'),
  fieldSpec('Sketch', 'sketch'),
  fieldSpec('Voice', 'audio'),
];

async function editRex(inputs, specs) {
  const { ids } = await openShelf([{ Name: 'Rex', ...inputs }], specs);
  await openItem('Rex');
  await tap('Edit');
  return async () => Object.values((await loadItem(ids[0])).media);
}

const sizeOf = ({ localUri }) => readPicture(phone.mediaPath(localUri));

test('picked photos have their tiles before they are stored, and then a count', async () => {
  await openNewItem();
  expect(screen.getByText('Start with a photo')).toBeVisible();
  const encoder = holdEncoder();
  phone.willPick(phone.photo(), phone.photo(), phone.photo());
  await tap('Library for Photos');
  expect(screen.getAllByTestId('arriving')).toHaveLength(3);
  expect(screen.getByText('Adding 1 of 3')).toBeVisible();

  encoder.release();
  await settle();
  expect(screen.queryByTestId('arriving')).toBeNull();
  expect(screen.getByText(/^3 photos/)).toBeVisible();
});

test('five turns in the viewer are one encoding', async () => {
  const storedMedia = await editRex({ Photos: 1 });
  const encodings = phone.state.cachedFiles;
  await tapAll('Photos 1 of 1', ...Array(5).fill('Rotate Photos 1'));
  expect(phone.state.cachedFiles).toBe(encodings);
  await tapAll('Close', 'Save');
  expect(phone.state.cachedFiles - encodings).toBe(['photo', 'thumbnail'].length);
  expect((await storedMedia()).map(sizeOf)).toEqual([{ width: 3000, height: 4000 }]);
  await expectConsistent();
});

test('a turn made in the open viewer outlives a kill', async () => {
  const storedMedia = await editRex({ Photos: 1 });
  await tapAll('Photos 1 of 1', 'Rotate Photos 1');
  await killAndReopen();
  await tapAll(/^Shelf, /, /Continue draft/, 'Save');
  expect((await storedMedia()).map(sizeOf)).toEqual([{ width: 3000, height: 4000 }]);
  await expectConsistent();
});

test('a photo has all of its pixels while it is zoomed, which a turn ends', async () => {
  const reactions = jest.spyOn(Reanimated, 'useAnimatedReaction');
  await editRex({ Photos: 2 });
  await tap('Photos 1 of 2');
  const inViewer = () => within(screen.getByTestId('pager'));
  // A phone decodes a picture at the size of its view, unless it is told not to.
  const areWhole = () =>
    inViewer()
      .getAllByTestId('picture', HIDDEN)
      .map(({ props }) => props.allowDownscaling === false);
  expect(areWhole()).toEqual([false, false]);

  const [, onZoomChange] = reactions.mock.calls[0];
  await act(() => onZoomChange(true, false));
  await settle();
  expect(areWhole()).toEqual([true, false]);
  await tap('Rotate Photos 1');
  expect(areWhole()).toEqual([false, false]);
  reactions.mockRestore();
});

test('no picture is copied to the disk cache, where it would outlive its item', async () => {
  await openShelf([{ Name: 'Rex', Photos: 1 }]);
  await openItem('Rex');
  const pictures = screen.container.queryAll(({ type }) => type === 'Picture');
  // Phones cache a placeholder on the disk whatever the policy.
  const isCached = ({ props }) => props.placeholder || !/^(memory|none)$/.test(props.cachePolicy);
  expect(pictures.length).toBeGreaterThan(0);
  expect(pictures.filter(isCached).map(({ props }) => props)).toEqual([]);
});

test('the crop frame’s corners are clear of the system’s Back swipe', async () => {
  await editRex({ Photos: 1 });
  await tapAll('Photos 1 of 1', 'Crop Photos 1');
  expect(distanceFromLeft(screen.getByTestId('crop-frame'))).toBeGreaterThanOrEqual(BACK_ZONE);
});

test('a square crop follows a finger, and Cancel changes nothing', async () => {
  const storedMedia = await editRex({ Photos: 1 });
  await tapAll('Photos 1 of 1', 'Crop Photos 1');
  await select('Square');
  await tapAll('Cancel', 'Crop Photos 1');
  expect(screen.getByLabelText('Crop frame, 100% wide, 100% high')).toBeOnTheScreen();

  await select('Square');
  const corner = { x: 0, y: 0 };
  const far = { x: 2000, y: 2000 };
  await act(() => fireGestureHandler(getByGestureTestId('crop'), [corner, corner, far, far]));
  await fire(screen.getByLabelText(/^Crop frame, 11% wide, 15% high/), 'accessibilityAction', {
    nativeEvent: { actionName: '-' },
  });
  await tapAll('Done', 'Close', 'Save');
  expect((await storedMedia()).map(sizeOf)).toEqual([{ width: 450, height: 450 }]);
});

test('a crop that cannot be stored goes back to the field, which says why', async () => {
  await editRex({ Photos: 1 });
  await tapAll('Photos 1 of 1', 'Crop Photos 1');
  await select('Square');
  phone.fillDisk();
  await tap('Done');
  expect(alerts()).toEqual([expect.stringMatching(/^Not enough storage/)]);
});

test('a caption shows under its photo, and discarding it spares the stored files', async () => {
  const storedMedia = await editRex({ Photos: 1 });
  const before = await storedMedia();
  async function caption() {
    await tapAll('Photos 1 of 1', 'Add a caption');
    await type('Caption', 'crease, top left');
    await tapAll('Set caption', 'Close');
  }
  await caption();
  await tapAll('Cancel', 'Discard');
  expect(await storedMedia()).toEqual(before);
  await expectConsistent();

  await tap('Edit');
  await caption();
  await tap('Save');
  expect(screen.getByText('crease, top left')).toBeVisible();
  await expectConsistent();
});

test('removing a photo, video, sketch or recording can be undone', async () => {
  const storedMedia = await editRex({ Photos: 2, Video: 1, Sketch: 1, Voice: 1 }, WITH_MEDIA);
  const before = await storedMedia();
  const nouns = { Photos: 'photo', Video: 'video', Sketch: 'sketch', Voice: 'voice note' };
  for (const [field, noun] of Object.entries(nouns)) {
    await tap(`Remove ${field} 1`);
    expect(textsOf('notice')).toEqual([expect.stringContaining(`Removed ${noun}`)]);
    await tap('Undo');
  }
  // With nothing changed, Cancel has nothing to ask.
  await tap('Cancel');
  expect(control('Edit')).toBeVisible();
  expect(await storedMedia()).toEqual(before);
});

test('a new photo’s files go when its Undo ends, or with the editor', async () => {
  await openNewItem();
  phone.willPick(phone.photo(), phone.photo());
  await tapAll('Library for Photos', 'Photos 1 of 2', 'Remove Photos 1');
  expect(phone.mediaFiles()).toHaveLength(4);
  await wait(11_000);
  await settle();
  expect(phone.mediaFiles()).toHaveLength(2);

  await tapAll('Remove Photos 1', 'Cancel');
  expect(maybeControl('Undo')).toBeNull();
  expect(phone.mediaFiles()).toEqual([]);
});

test('a sketch’s tile shows the whole drawing', async () => {
  await editRex({ Sketch: 1 }, WITH_MEDIA);
  const drawn = within(control('Sketch 1 of 1')).getByTestId('picture', HIDDEN);
  expect(drawn.props.contentFit).toBe('contain');
});

test('a refused video is named, and Save says that it was left out', async () => {
  await openNewItem([], WITH_MEDIA);
  await type('Name', 'Rex');
  phone.willPick(phone.video({ durationMs: 125_000, fileName: 'long.mp4' }));
  await unfold('Video');
  await tap('Library for Video');
  expect(alerts()).toEqual(['“long.mp4” is 2:05 long. Videos can be up to 2 minutes.']);
  await tap('Save');
  expect(textsOf('notice')).toEqual([expect.stringContaining('without 1 file')]);
});

test('a video whose file has gone says so in the viewer', async () => {
  const storedMedia = await editRex({ Video: 1 }, WITH_MEDIA);
  fs.rmSync(phone.mediaPath((await storedMedia())[0].localUri));
  await tap(/^Video 1 of 1/);
  expect(screen.getByText(/^This video is missing/)).toBeVisible();
});
