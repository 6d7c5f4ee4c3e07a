// The strip, the viewer, the crop frame and the item's page under real fingers.
const { inspect, photo, video } = require('./support/media');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

let touch;

const topOf = async (locator) => (await locator.boundingBox()).y;
const widthOf = async (locator) => (await locator.boundingBox())?.width;

async function addPhotos(app, count, total = count) {
  await app.upload('Choose photos', Array(count).fill(await photo(app.page)));
  await expect(app.button(`Photos ${total} of ${total}`)).toBeAttached();
}

async function expectToScrollUp(locator, from) {
  const before = await topOf(locator);
  await touch.down(from);
  await touch.move({ dy: -100 });
  await expect.poll(() => topOf(locator)).toBeLessThan(before - 60);
  // At rest, so that the page does not glide on to its end.
  await touch.move({ dy: 0 });
  await touch.up();
}

test.beforeEach(async ({ app, page }) => {
  touch = new Touch(page);
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Robot' });
});

test('a finger scrolls the strip and the page from it, and a new photo is scrolled to', async ({
  app,
}) => {
  await addPhotos(app, 4);
  await addPhotos(app, 1, 5);
  await expect(app.button('Photos 5 of 5')).toBeInViewport({ ratio: 0.95 });
  await expect(app.text(/^5 photos/)).toBeVisible();
  await touch.swipe(app.button('Photos 5 of 5'), { dx: 200 });
  await expect(app.button('Photos 4 of 5')).toBeInViewport({ ratio: 0.3 });
  await expectToScrollUp(app.box('Name'), { x: 200, y: 240 });
});

test('a held photo is dragged to the front, and a double tap removes only one', async ({
  app,
  page,
}) => {
  const upright = (color) => photo(page, { color, shape: 0.6 });
  await app.upload('Choose photos', [await upright('red'), await upright('blue')]);
  await touch.drag(app.button('Photos 2 of 2'), app.button('Photos 1 of 2'));
  const firstColor = async () =>
    (await inspect(app.button(/^Photos 1 of/).locator('img'))).quarters[0];
  await expect.poll(firstColor).toBe('blue');
  await touch.doubleTap(app.button('Remove Photos 1'));
  await expect.poll(firstColor).toBe('red');
  await touch.tap(app.button('Undo'));
  await expect.poll(firstColor).toBe('blue');
});

test('a turned photo is cropped to what the frame holds', async ({ app }) => {
  await addPhotos(app, 1);
  await app.tap('Photos 1 of 1', 'Rotate Photos 1', 'Crop Photos 1');
  // The red quarter is now at the top right.
  const { x, y, width, height } = await app.byTestId('crop-frame').boundingBox();
  await touch.swipe({ x, y: y + height }, { dx: width / 2, dy: -height / 2 });
  await app.tap('Done', 'Close');
  await app.save();
  const stored = await inspect(app.byTestId('item-row').locator('img'));
  expect(stored.quarters).toEqual(['red', 'red', 'red', 'red']);
  expect(stored.width / 200).toBeCloseTo(1, 1);
  expect(stored.height / 300).toBeCloseTo(1, 1);
  await app.expectFileCount(2);
});

test('the viewer swipes and zooms, and closes on the picture last seen', async ({ app, page }) => {
  await addPhotos(app, 3);
  await app.save();
  await app.openItem('Robot');
  await touch.tap(app.button('Photos 1 of 3'));
  const middle = { x: 195, y: 280 };
  await expect(app.control('dialog', 'Photos 1 of 3')).toBeVisible();
  await touch.swipe({ ...middle, x: 330 }, { dx: -280 });
  const second = app.control('img', 'Photos 2 of 3');
  await expect(second).toBeInViewport({ ratio: 0.99 });

  await touch.pinch(middle);
  await expect.poll(() => widthOf(second)).toBeGreaterThan(700);
  await touch.swipe({ ...middle, x: 330 }, { dx: -280 });
  await (await second.elementHandle()).waitForElementState('stable');
  await expect(app.control('dialog', 'Photos 2 of 3')).toBeVisible();
  await touch.doubleTap(middle);
  await expect.poll(() => widthOf(second)).toBe(390);

  // A drag that comes to rest past the middle turns the page too.
  await touch.down({ ...middle, x: 330 });
  await touch.move({ dx: -280 });
  await touch.move({ dx: 6 });
  await touch.up();
  await expect(app.control('img', 'Photos 3 of 3')).toBeInViewport({ ratio: 0.99 });
  await app.tap('Previous');
  await expect(second).toBeInViewport({ ratio: 0.99 });
  await app.tap('Close');
  await expect(app.button('Photos 2 of 3')).toBeInViewport({ ratio: 0.99 });
});

test('a picture opens while it is still sliding in from its thumbnail', async ({ app, page }) => {
  await addPhotos(app, 2);
  await app.save();
  await app.openItem('Robot');
  const { x, y, height } = await app.byTestId('pager').boundingBox();
  await app.tap('Show Photos 2');
  await expect(app.button('Photos 2 of 2')).toBeInViewport({ ratio: 0.5 });
  await page.touchscreen.tap(x + 280, y + height / 2);
  await expect(app.control('dialog', 'Photos 2 of 2')).toBeVisible();
});

test('a swipe turns the gallery on a picture, the item beside it, and scrolls from either', async ({
  app,
  page,
}) => {
  await addPhotos(app, 1);
  await app.tap('Add a detail', 'Video');
  await app.upload('Library for Video', await video(page));
  await app.fill({ Notes: 'A line.\n'.repeat(14) });
  await app.save();
  await app.addItem({ Name: 'Knight' });
  await app.openItem('Knight');
  const place = app.byTestId('item-place');
  await expect(place).toHaveText('1 of 2');
  await touch.swipe({ x: 330, y: 150 }, { dx: -200 });
  await expect(place).toHaveText('2 of 2');

  await app.byTestId('pager').waitFor();
  await touch.swipe({ x: 330, y: 150 }, { dx: -270 });
  const clip = app.button(/^Video 1 of 1/);
  await expect(clip).toBeInViewport({ ratio: 0.99 });
  await touch.swipe({ x: 60, y: 150 }, { dx: 270 });
  await expect(app.button('Photos 1 of 1')).toBeInViewport({ ratio: 0.99 });
  await expect(place).toHaveText('2 of 2');

  await expectToScrollUp(app.control('heading', 'Robot'), app.button('Photos 1 of 1'));
  await expectToScrollUp(app.control('heading', 'Robot'), app.control('heading', 'Robot'));
  await touch.swipe(app.button(/^Notes:/), { dx: 170 });
  await expect(place).toHaveText('1 of 2');
  await touch.doubleTap(app.button('Next item'));
  await expect(app.control('heading', 'Robot')).toBeVisible();
  await touch.tap(app.button(/^Notes:/));
  await expect(app.box('Notes')).toBeFocused();
});

test('without a share sheet, the photo is downloaded and the line copied', async ({
  app,
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await addPhotos(app, 1);
  await app.fill({ Series: 'Toys', Number: '57', 'Purchase price': '12.50' });
  await app.save();
  await app.openItem('Robot');
  await app.tap('Menu');
  expect((await app.download('Share')).suggestedFilename()).toBe('Robot Toys 57 photo.jpeg');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Robot · Toys · #57');
});

test('turning the phone keeps the picture, and Remove takes the one on show', async ({
  app,
  page,
}) => {
  const colors = ['red', 'red', 'blue', 'red'];
  await app.upload(
    'Choose photos',
    await Promise.all(colors.map((color) => photo(page, { color }))),
  );
  await expect(app.button('Photos 4 of 4')).toBeAttached();
  await app.save();
  await app.openItem('Robot');
  async function expectToStay(picture) {
    for (const viewport of [
      { width: 844, height: 390 },
      { width: 390, height: 640 },
    ]) {
      await expect(picture).toBeInViewport({ ratio: 0.95 });
      const before = await widthOf(picture);
      await page.setViewportSize(viewport);
      await expect.poll(async () => (await widthOf(picture)) ?? before).not.toBe(before);
    }
    await expect(picture).toBeInViewport({ ratio: 0.95 });
  }
  await app.tap('Show Photos 3');
  await expectToStay(app.button('Photos 3 of 4'));

  await app.tap('Edit', 'Photos 1 of 4', 'Next', 'Next');
  const shown = app.control('img', 'Photos 3 of 4');
  await expectToStay(shown);
  await touch.pinch({ x: 195, y: 280 });
  await expect.poll(() => widthOf(shown)).toBeGreaterThan(700);
  await app.tap('Rotate Photos 3');
  await expect.poll(() => widthOf(shown)).toBe(390);
  await app
    .control('dialog', 'Photos 3 of 4')
    .getByRole('button', { name: /^Remove/ })
    .click();
  const third = app.button('Photos 3 of 3').locator('img');
  expect((await inspect(third)).quarters[0]).toBe('red');
});

test('full screen, a swipe goes on from the last photo to the next figure, and back', async ({
  app,
}) => {
  await addPhotos(app, 1);
  await app.save();
  await app.tap('Add item');
  await app.fill({ Name: 'Knight' });
  await addPhotos(app, 2);
  await app.save();
  await app.openItem('Knight');
  await app.tap('Photos 1 of 2');
  for (const [dx, picture, figure] of [
    [-280, 'Photos 2 of 2', 'Knight'],
    [-280, 'Photos 1 of 1', 'Robot'],
    [280, 'Photos 2 of 2', 'Knight'],
  ]) {
    await touch.swipe({ x: 195 - dx / 2, y: 280 }, { dx });
    await expect(app.control('img', picture)).toBeInViewport({ ratio: 0.99 });
    await expect(app.control('dialog', picture)).toContainText(figure);
  }
});
