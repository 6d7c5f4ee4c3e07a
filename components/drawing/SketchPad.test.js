import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { fieldSpec } from '@/catalog/template/templates';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  killAndReopen,
  maybeControl,
  openNewItem,
  select,
  settle,
  tap,
  tapAll,
} from '@/testing/ui/app';
import { fingersOn } from '@/testing/ui/standIns/fingers';
import { Skia, loadSkia } from '@/testing/ui/standIns/skia';

const strokeCount = () => screen.queryAllByTestId('stroke').length;

async function openPad() {
  await openNewItem([], [fieldSpec('Doodle', 'sketch')]);
  await tap('Draw for Doodle');
  return fingersOn('sketch-surface', { width: 100, height: 150 });
}

/** Keeps the sketch, and says of each point whether the stored picture has ink there. */
async function keptInkAt(...points) {
  await tap(maybeControl('Keep') ? 'Keep' : 'Save');
  const name = phone.mediaFiles().find((file) => file.endsWith('.png'));
  const bytes = new Uint8Array(fs.readFileSync(phone.mediaPath(name)));
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  expect([image.width(), image.height()]).toEqual([200, 300]);
  const pixels = image.readPixels();
  return points.map(([x, y]) => pixels[(y * 2 * image.width() + x * 2) * 4] < 128);
}

beforeAll(loadSkia);

test('undoes and redoes strokes and clearing, and asks before a drawing is lost', async () => {
  const { stroke } = await openPad();
  expect(control('Keep')).toBeDisabled();
  await stroke([0, 0], [9, 9]);
  await stroke([5, 0], [5, 9]);
  await tap('Clear');
  expect(strokeCount()).toBe(0);
  await tapAll('Undo', 'Undo', 'Undo', 'Redo', 'Cancel', 'Keep drawing');
  expect(strokeCount()).toBe(1);
  await stroke([50, 50]);
  expect(control('Redo')).toBeDisabled();
  await tapAll('Cancel', 'Discard');
  expect(phone.mediaFiles()).toEqual([]);
});

test('saves a PNG with the ink, a dot for a tap, and paper where it was erased', async () => {
  const { stroke } = await openPad();
  await select('Thick');
  await stroke([10, 50], [90, 50]);
  await stroke([20, 120]);
  await select('Eraser');
  await stroke([80, 0], [80, 100]);
  expect(await keptInkAt([20, 54], [20, 120], [20, 70], [80, 50])).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a stroke that leaves the paper stops at its edge', async () => {
  const { stroke } = await openPad();
  await stroke([80, 100], [80, 140], [80, 170], [80, 190]);
  expect(await keptInkAt([80, 147], [51, 81], [22, 22])).toEqual([true, false, false]);
});

test('a second finger neither draws nor ends the stroke', async () => {
  const { down, move, up } = await openPad();
  await down([10, 20]);
  await move([40, 20]);
  await down([40, 100], 1);
  await move([70, 100], 1);
  await up(1);
  await move([90, 20]);
  await up();
  expect(await keptInkAt([70, 20], [55, 100], [55, 60])).toEqual([true, false, false]);
});

test('a palm that lands first leaves no mark, and the finger writes beside it', async () => {
  const { down, move, up, stroke } = await openPad();
  await down([80, 130], 1);
  await move([82, 131], 1);
  await stroke([10, 20], [60, 20]);
  await move([60, 130], 1);
  await stroke([10, 60]);
  await up(1);
  expect(await keptInkAt([35, 20], [10, 60], [80, 130], [65, 130])).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('with storage full the drawing stays, and can be kept later', async () => {
  const { stroke } = await openPad();
  await stroke([10, 50], [90, 50]);
  phone.fillDisk();
  await tap('Keep');
  expect(alerts()).toEqual([expect.stringMatching(/^Not enough storage/)]);
  phone.mend();
  expect(await keptInkAt([50, 50])).toEqual([true]);
});

test('a drawing that is not yet kept outlives a kill, can be continued, and is saved', async () => {
  await (await openPad()).stroke([10, 50], [90, 50]);
  await settle();
  await killAndReopen();
  await tapAll(/^Shelf, /, 'Add item', 'Continue drawing');
  await (await fingersOn('sketch-surface', { width: 100, height: 100 })).stroke([20, 80]);
  await settle();
  await killAndReopen();
  await tapAll(/^Shelf, /, 'Add item');
  expect(await keptInkAt([50, 50], [20, 80], [50, 120])).toEqual([true, true, false]);
});
