import { act, screen } from '@testing-library/react-native';

import { forgetOpenDrafts } from '@/services/editor/draftKeeper';
import { loadItem } from '@/services/items';
import { replacePin } from '@/services/pin';
import { withCheckDigit } from '@/testing/barcodes';
import { listedRows } from '@/testing/catalog';
import { expectConsistent } from '@/testing/contents';
import phone from '@/testing/phone';
import { holdEncoder } from '@/testing/standIns/imageManipulator';
import {
  alerts,
  control,
  killAndReopen,
  leaveApp,
  maybeControl,
  openApp,
  openNewItem,
  returnAfter,
  settle,
  tap,
  tapAll,
  type,
} from '@/testing/ui/app';
import { camera } from '@/testing/ui/standIns/camera';
import { pressAt } from '@/testing/ui/standIns/fingers';
import { changeAppState } from '@/testing/ui/standIns/system';

import { present } from '../overlay';
import { BarcodeScanner } from './BarcodeScanner';

const [UPC, EAN] = ['88969812345', '454587102938'].map(withCheckDigit);

const shotsInStrip = () => screen.queryByTestId('shots')?.props['aria-label'];

async function openCamera() {
  const stored = await openNewItem();
  await tap('Camera for Photos');
  return stored;
}

test('takes shot after shot without waiting, and each outlives a kill', async () => {
  await openCamera();
  const [releaseShutter, encoder] = [camera.holdShutter(), holdEncoder()];
  await tapAll('Shutter', 'Shutter', 'Shutter', 'Remove last shot');
  expect(shotsInStrip()).toBe('2 photos');
  await act(releaseShutter);
  await tap('Shutter');
  await act(encoder.release);
  await tapAll('Shutter', 'Remove last shot');
  await tap('Torch', 'switch');
  expect([shotsInStrip(), alerts(), camera.isLit()]).toEqual(['3 photos', [], true]);
  expect([phone.mediaFiles().length, phone.cacheFiles()]).toEqual([6, []]);

  await killAndReopen();
  if (!maybeControl('Photos 3 of 3')) await tapAll(/^Shelf, /, 'Add item');
  expect(control('Photos 3 of 3')).toBeTruthy();
});

test('shots that a kill caught before they were encoded come back, upright and in order', async () => {
  const { shelf } = await openCamera();
  holdEncoder();
  await tap('Shutter');
  camera.isHeldSideways();
  await tapAll('Shutter', 'Shutter', 'Remove last shot');
  // Neither the work in hand nor its editor outlives a kill.
  holdEncoder().release();
  forgetOpenDrafts();
  await killAndReopen();
  if (!maybeControl('Photos 2 of 2')) await tapAll(/^Shelf, /, 'Add item');
  await type('Name', 'Rex');
  await tap('Save');
  const [{ id }] = await listedRows(shelf);
  const { item, media } = await loadItem(id);
  const photoIds = Object.values(item.values).find(Array.isArray);
  expect(photoIds.map((photoId) => media[photoId].width)).toEqual([3000, 4000]);
  await expectConsistent();
});

test('a double tap removes one shot, and opens the system camera once', async () => {
  await openCamera();
  await tapAll('Shutter', 'Shutter');
  for (let taps = 0; taps < 2; taps++) await pressAt(control('Remove last shot'), [300, 700]);
  await settle();
  expect(shotsInStrip()).toBe('1 photo');

  const release = camera.holdShutter();
  phone.state.picks.push([phone.photo()], [phone.photo()]);
  await tap('Shutter');
  const button = control('System camera');
  for (let taps = 0; taps < 2; taps++) await pressAt(button, [50, 700]);
  await act(release);
  await settle();
  expect(shotsInStrip()).toBe('3 photos');
});

test('Done waits for the shot being taken, and the system camera has the lens to itself', async () => {
  await openCamera();
  let answer;
  phone.state.picks.push(new Promise((resolve) => (answer = resolve)));
  await tap('System camera');
  expect(camera.running()).toBeUndefined();
  await act(() => answer([phone.photo()]));
  await settle();
  await settle();

  const release = camera.holdShutter();
  await tapAll('Shutter', 'Done');
  await act(release);
  await settle();
  expect([camera.running(), alerts()]).toEqual([undefined, []]);
  expect(control('Photos 2 of 2')).toBeTruthy();
});

test('stops in the background and under the lock, and says so of a shot that was cut off', async () => {
  await openCamera();
  await act(() => replacePin('', '1234'));
  camera.holdShutter();
  await tap('Torch', 'switch');
  await tap('Shutter');
  await leaveApp();
  expect(camera.running()).toBeUndefined();
  await returnAfter(1_000);
  await settle();
  expect(camera.isLit()).toBe(true);
  expect(alerts()).toEqual(['The camera stopped before the photo was taken.']);

  await leaveApp();
  await returnAfter(61_000);
  expect(camera.running()).toBeUndefined();
});

test('explains a refusal, a camera that will not start and a full disk, and recovers from each', async () => {
  phone.deny('camera');
  await openCamera();
  expect(alerts()).toEqual([expect.stringMatching(/^Camera access is off/)]);
  expect(control('Open settings')).toBeTruthy();
  expect(phone.state.permissionsAsked).toEqual(['camera']);

  await leaveApp();
  phone.allow('camera');
  camera.failsToStart();
  await returnAfter(1_000);
  expect(alerts()).toEqual([expect.stringMatching(/^The camera could not be started/)]);
  camera.failsToStart(false);
  await tap('Try again');

  phone.fillDisk();
  await tap('Shutter');
  expect(alerts()).toEqual([expect.stringMatching(/^Not enough storage/)]);
  phone.mend();
  await tap('Shutter');
  expect([alerts(), shotsInStrip()]).toEqual([[], '1 photo']);
});

test('the scanner reports each box once, in silence, and leaves no still behind', async () => {
  const codes = [];
  await openApp();
  await act(
    () => void present((close) => <BarcodeScanner onCode={(c) => codes.push(c)} onClose={close} />),
  );
  for (const [code, stills] of [
    [UPC, 3],
    [EAN, 2],
    [null, 2],
    [EAN, 2],
    [null, 9],
    [EAN, 1],
  ]) {
    camera.sees(code);
    const before = camera.stills().length;
    while (camera.stills().length <= before + stills) await settle();
  }
  expect(codes).toEqual([UPC, EAN, EAN]);
  expect(camera.running().animateShutter).toBe(false);

  // As under iOS's Control Centre.
  await act(() => changeAppState('inactive'));
  await settle();
  await settle();
  await act(() => changeAppState('active'));
  await settle();
  await settle();
  expect([alerts(), camera.running()]).toEqual([[], expect.anything()]);

  await tap('Done');
  expect([camera.running(), phone.cacheFiles()]).toEqual([undefined, []]);
  expect(camera.stills().filter((still) => still.shutterSound || !still.isReleased)).toEqual([]);
});
