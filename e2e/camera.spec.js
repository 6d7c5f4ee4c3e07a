// The app's own camera, on a feed that the test draws.
const { default: AxeBuilder } = require('@axe-core/playwright');

const { isCameraRunning, showToCamera } = require('./support/camera');
const { inspect, photo } = require('./support/media');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

test.use({ hasTouch: true });

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

test.beforeEach(async ({ app }) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Robot' });
});

test('four photos take six taps, offline, and are in the draft before Done', async ({
  app,
  page,
}) => {
  const touch = new Touch(page);
  await showToCamera(page, { photo: (await photo(page, { shape: 0.75 })).buffer });
  await page.context().setOffline(true);
  await touch.tap(app.button('Take photo'));
  await touch.doubleTap(app.button('Shutter'));
  await touch.doubleTap(app.button('Shutter'));
  await app.expectFileCount(8);
  await touch.pinch(app.byTestId('viewfinder'));
  expect(await page.evaluate(() => window.visualViewport.scale)).toBe(1);
  await expectAccessible(page);
  await touch.tap(app.button('Done'));
  await expect.poll(() => isCameraRunning(page)).toBe(false);

  await page.context().setOffline(false);
  await page.reload();
  const first = app.button('Photos 1 of 4').locator('img');
  expect((await inspect(first)).quarters).toEqual(['red', 'white', 'white', 'white']);
});

test('the browser’s own camera works, and a refusal gives the reason', async ({ app, page }) => {
  await app.tap('Take photo', 'Shutter', 'Shutter', 'Remove last shot', 'Done');
  await expect(app.button('Photos 1 of 1')).toBeVisible();
  await app.expectFileCount(2);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await app.tap('Take photo');
  await expect(page.getByRole('alert')).toHaveText(/^Camera access is off/);
  await expect(app.button('Open settings')).toBeVisible();
  await expect(app.button('Shutter')).toBeDisabled();
});

test('a mark stays on its spot through a turn and a crop', async ({ app, page }) => {
  const touch = new Touch(page);
  await app.upload('Choose photos', await photo(page));
  await app.tap('Photos 1 of 1', 'Mark Photos 1');
  await app.control('radio', 'Blue').click();
  await app.control('radio', 'Thick').click();
  // Through the middle of the top left quarter, which is red.
  const paper = await app.byTestId('sketch-surface').boundingBox();
  await touch.swipe({ x: paper.x + paper.width / 8, y: paper.y + paper.height / 4 }, { dx: 90 });
  await expectAccessible(page);
  await app.tap('Done', 'Rotate Photos 1', 'Crop Photos 1');
  const { x, y, width, height } = await app.byTestId('crop-frame').boundingBox();
  await touch.swipe({ x, y: y + height }, { dx: width / 3, dy: -height / 3 });
  await app.tap('Done', 'Close');
  await app.save();
  await app.openItem('Robot');

  // The turn took it to 3/4 across and 1/4 down, and the crop kept the top right two thirds.
  const marks = app.button('Photos 1 of 1, marked').getByTestId('marks').locator('img');
  const inked = await marks.evaluate(async (node) => {
    await node.decode();
    const context = new OffscreenCanvas(80, 80).getContext('2d');
    context.drawImage(node, 0, 0, 80, 80);
    return [
      [50, 30],
      [30, 30],
      [50, 60],
    ].map((at) => context.getImageData(...at, 1, 1).data[3] > 128);
  });
  expect(inked).toEqual([true, false, false]);
});
