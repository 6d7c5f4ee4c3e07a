const fs = require('node:fs');
const path = require('node:path');

const { GPS_MARK, expectUpright, inspect, photo, transparentPng } = require('./support/media');
const { withStoredMedia } = require('./support/mediaStore');
const { expect, test } = require('./support/test');

const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const tile = (app, name) => app.button(name).locator('img');

test.beforeEach(async ({ app }) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Robot' });
});

test('every EXIF orientation is stored upright, without GPS tags', async ({ app, page }) => {
  const photos = await Promise.all(ORIENTATIONS.map((orientation) => photo(page, { orientation })));
  expect(photos[0].buffer.includes(GPS_MARK)).toBe(true);
  await app.upload('Choose photos', photos.reverse());
  for (const index of ORIENTATIONS) {
    await app.button(`Photos ${index} of 8`).scrollIntoViewIfNeeded();
    await expectUpright(tile(app, `Photos ${index} of 8`));
  }
  await app.save();
  await expectUpright(app.byTestId('item-row').locator('img'));
  await app.openItem('Robot');
  await expectUpright(tile(app, 'Photos 1 of 8'));
  const files = Object.values(await app.storedFiles());
  expect(files).toHaveLength(16);
  expect(files.filter((content) => content.includes(GPS_MARK) || content.includes('Exif'))).toEqual(
    [],
  );
});

test('real photos in all eight orientations show the same scene', async ({ app }) => {
  const folder = path.join(process.env.REAL_DATA_DIR ?? '', 'orientation');
  test.skip(!fs.existsSync(folder), 'REAL_DATA_DIR is not set');
  await app.upload(
    'Choose photos',
    ORIENTATIONS.map((number) => path.join(folder, `Landscape_${number}.jpg`)),
  );
  const seen = [];
  for (const index of ORIENTATIONS) {
    await app.button(`Photos ${index} of 8`).scrollIntoViewIfNeeded();
    seen.push(await inspect(tile(app, `Photos ${index} of 8`)));
  }
  for (const { width, height, pixels } of seen) {
    expect(width).toBeGreaterThan(height);
    const differences = pixels
      .flat()
      .map((level, at) => Math.abs(level - seen[0].pixels.flat()[at]));
    expect(Math.max(...differences)).toBeLessThan(30);
  }
});

test('a huge photo is cut to 4,096 px, the list loads its thumbnail, and a bad file is named', async ({
  app,
  page,
}) => {
  const broken = {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  };
  await app.upload('Choose photos', [broken, await photo(page, { width: 6000 })]);
  await expect(page.getByRole('alert')).toHaveText('“broken.jpg” could not be read as a picture.');
  await app.save();
  expect((await inspect(app.byTestId('item-row').locator('img'))).width).toBe(480);
  await app.openItem('Robot');
  // Its thumbnail stands in until it has loaded.
  await expect(tile(app, 'Photos 1 of 1').last()).toHaveJSProperty('naturalWidth', 4096);
});

test('a file that is no picture leaves the rest, and a clear background turns white', async ({
  app,
  page,
}) => {
  const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Wants') };
  await page.context().setOffline(true);
  await app.upload('Choose photos', [await photo(page), notes, await transparentPng(page)]);
  await expect(page.getByRole('alert')).toHaveText('“notes.txt” could not be read as a picture.');
  await expectUpright(tile(app, 'Photos 1 of 2'));
  await expectUpright(tile(app, 'Photos 2 of 2'));
});

test('a photo can be added although the browser went offline before any editor opened', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.openCollection();
  await expect.poll(() => page.workers().some((one) => /imageWorker/.test(one.url()))).toBe(true);
  await page.context().setOffline(true);
  await app.tap('Add item');
  await app.upload('Choose photos', [await photo(page)]);
  await expectUpright(tile(app, 'Photos 1 of 1'));
});

test('a refused video’s message is in view, and Save does not close without a word', async ({
  app,
  page,
}) => {
  await app.tap('Add a detail', 'Video');
  const broken = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('no video') };
  await app.upload('Library for Video', broken);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await app.save();
  await expect(app.byTestId('notice')).toContainText('without 1 file');
});

test('a missing file says so, and the item can still be duplicated', async ({ app, page }) => {
  await app.upload('Choose photos', await photo(page));
  await app.save();
  await withStoredMedia(page, async () => {
    const { folder } = await window.storedMedia();
    for (const name of await Array.fromAsync(folder.keys())) await folder.removeEntry(name);
  });
  await page.reload();
  await app.openItem('Robot');
  await expect(app.button('Photos 1 of 1')).toHaveText(/File missing/);
  await app.tap('Menu', 'Duplicate');
  await expect(app.button('Add a photo')).toBeVisible();
});

test('photos drag, rotate and are removed, and the files follow on Save', async ({ app, page }) => {
  await app.upload('Choose photos', [await photo(page), await photo(page, { color: 'blue' })]);
  await app.button('Photos 2 of 2').scrollIntoViewIfNeeded();
  await app.drag(app.button('Photos 2 of 2'), app.button('Photos 1 of 2'));
  await expectUpright(tile(app, 'Photos 1 of 2'), 'blue');
  await app.save();
  await expectUpright(app.byTestId('item-row').locator('img'), 'blue');
  await app.openItem('Robot');
  await app.tap('Edit', 'Remove Photos 1', 'Photos 1 of 1', 'Rotate Photos 1', 'Close');
  await expect
    .poll(async () => (await inspect(tile(app, 'Photos 1 of 1')).catch(() => ({}))).quarters)
    .toEqual(['white', 'red', 'white', 'white']);
  await app.expectFileCount(6);
  await app.save();
  await app.expectFileCount(2);
});

test('the gallery swipes, a duplicate outlives its original, and a photo becomes the cover', async ({
  app,
  page,
}) => {
  await app.upload('Choose photos', [await photo(page), await photo(page, { color: 'blue' })]);
  await app.save();
  await app.openItem('Robot');
  await app.tap('Menu', 'Duplicate');
  await expect(app.text('This is the new copy')).toBeVisible();
  await app.tap('Back');
  await app.byTestId('item-row').last().click();
  await app.tap('Menu', 'Delete', 'Delete item');
  await app.expectFileCount(4);
  await app.expectTitles(['Robot']);
  await app.openItem('Robot');
  await app.tap('Photos 1 of 2', 'Make collection cover', 'OK');
  const { x, y, width } = await app.button('Photos 1 of 2').boundingBox();
  await page.mouse.move(x + width - 20, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 50, { steps: 12 });
  await page.mouse.up();
  // By role, so it is also the slide that a screen reader is given.
  const second = tile(app, 'Photos 2 of 2');
  await expect(app.button('Photos 1 of 2')).toBeHidden();
  await expect(second).toBeInViewport({ ratio: 0.9 });
  await expectUpright(second, 'blue');
  await app.tap('Back', 'Back');
  await expect(app.button(/^Shelf,/)).toBeVisible();
  await expectUpright(page.locator('img:visible').first(), 'red');
  await app.tap('Actions for Shelf', 'Delete', 'Delete collection');
  await app.expectFileCount(0);
});

test('recording again keeps one take, seeks, and only one note plays at a time', async ({
  app,
}) => {
  await app.tap('Record voice note');
  await app.record();
  await app.tap('Record again', 'Pause', 'Resume');
  await app.record(5);
  await app.expectFileCount(2);
  await app.tap('Keep');
  await app.expectFileCount(1);
  await app.tap('Record voice note');
  await app.record(5);
  await app.tap('Keep', 'Play Voice notes 1', 'Play Voice notes 2');
  await expect(app.button('Play Voice notes 1')).toBeVisible();
  await app.tap('Pause Voice notes 2');
  const position = app.control('slider', 'Position in Voice notes 2');
  await position.press('Home');
  for (let step = 0; step < 15; step++) await position.press('ArrowRight');
  await expect(position).toHaveAttribute('aria-valuetext', /^0:03/);
  await app.tap('Play Voice notes 2');
  await expect(position).not.toHaveAttribute('aria-valuetext', /^0:03/);
  expect(await position.getAttribute('aria-valuetext')).toMatch(/^0:0[045]/);
});

test('the recorder’s buttons are in view on a small phone, turned either way', async ({
  app,
  page,
}) => {
  await app.tap('Record voice note');
  for (const [width, height] of [
    [320, 568],
    [568, 320],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(app.button('Stop')).toBeInViewport({ ratio: 1 });
  }
});

test('a sketch is undone, cleared and saved as a PNG', async ({ app }) => {
  await app.tap('Add a detail', 'Sketch', 'Draw for Sketch');
  await app.draw();
  await app.tap('Clear');
  await expect(app.button('Keep')).toBeDisabled();
  await app.tap('Undo', 'Keep');
  await app.save();
  const [, png] = Object.entries(await app.storedFiles()).find(([name]) => name.endsWith('.png'));
  expect(png.slice(1, 4)).toBe('PNG');
});
