// What fingers do and a mouse does not: scrolls, double taps and a second touch.
const { photo } = require('./support/media');
const { withStoredMedia } = require('./support/mediaStore');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

test.use({ hasTouch: true });

const SMALL_PHONE = { width: 320, height: 568 };

async function openEditor(app) {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Robot' });
}

async function openSketchPad(app) {
  await openEditor(app);
  await app.addDetail('Doodle', 'Sketch');
  await app.tap('Draw for Doodle');
  await app.byTestId('sketch-surface').waitFor();
  const { x, y } = await app.byTestId('sketch-surface').boundingBox();
  return (right, down) => ({ x: x + right, y: y + down });
}

/** Whether the stored sketch has ink at each point of the paper. */
async function inkAt(app, points) {
  await app.expectFileCount(2);
  const name = Object.keys(await app.storedFiles()).find((file) => file.endsWith('.png'));
  return withStoredMedia(
    app.page,
    async ([file, places]) => {
      const image = await createImageBitmap((await window.storedMedia()).blobs.get(file));
      const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
      pen.drawImage(image, 0, 0);
      return places.map(([x, y]) => pen.getImageData(x * 2, y * 2, 1, 1).data[0] < 128);
    },
    [name, points],
  );
}

test('a slider follows a sideways drag and a tap, and lets a scroll pass', async ({
  app,
  page,
}) => {
  const touch = new Touch(page);
  await page.setViewportSize(SMALL_PHONE);
  await openEditor(app);
  await app.addDetail('Shine', 'Slider', { Minimum: '0', Maximum: '10', Step: '2' });
  await app.fill({ Shine: '10' });
  await app.box('Shine').blur();
  await app.box('Shine').hover();
  const box = await app.box('Shine').boundingBox();
  const onTrack = (share) => ({ x: 25 + (box.x - 44) * share, y: box.y + box.height / 2 });

  await touch.swipe(onTrack(1), { dx: onTrack(0.4).x - onTrack(1).x, dy: 12 });
  await expect(app.box('Shine')).toHaveValue('4');
  await touch.tap(onTrack(0.8));
  await expect(app.box('Shine')).toHaveValue('8');

  await touch.swipe(onTrack(0.2), { dx: 6, dy: 120 });
  await expect(app.box('Shine')).toHaveValue('8');
  expect((await app.box('Shine').boundingBox()).y).toBeGreaterThan(box.y + 50);
});

test('a second finger leaves no mark on a sketch', async ({ app, page }) => {
  const touch = new Touch(page);
  const onPaper = await openSketchPad(app);
  await touch.down(onPaper(40, 60));
  await touch.move({ dx: 80 });
  await touch.down(onPaper(120, 300), 1);
  await touch.move({ dx: 60 }, 1);
  await touch.up(1);
  await touch.move({ dx: 120 });
  await touch.up();
  await app.tap('Keep');
  const points = [
    [80, 60],
    [220, 60],
    [120, 180],
    [150, 300],
  ];
  expect(await inkAt(app, points)).toEqual([true, true, false, false]);
});

test('every sketch tool and width is in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openSketchPad(app);
  await app.control('radio', 'White').click();
  for (const name of ['Pen', 'Eraser', 'Thin', 'Medium', 'Thick'])
    await expect(app.control('radio', name)).toBeInViewport({ ratio: 1 });
});

test.describe('a double tap', () => {
  test('removes one photo, and on Save does not reopen the editor', async ({ app, page }) => {
    const touch = new Touch(page);
    await openEditor(app);
    await app.upload('Choose photos', await Promise.all([1, 2, 3].map(() => photo(page))));
    await app.expectFileCount(6);
    await touch.doubleTap(app.button('Remove Photos 1'), 300);
    await app.save();
    await app.openItem('Robot');
    await expect(app.button('Photos 1 of 2')).toBeVisible();

    await app.tap('Edit');
    await app.fill({ Name: 'Tin robot' });
    const { x, y, height } = await app.button('Save').boundingBox();
    // Edit stands under the left end of Save.
    await touch.doubleTap({ x: x + 6, y: y + height / 2 }, 350);
    await expect(app.control('heading', 'Tin robot')).toBeVisible();
    await expect(app.button('Add a detail')).toBeHidden();
  });

  test('on Keep does not go on to save the item', async ({ app, page }) => {
    await openSketchPad(app);
    await app.draw();
    await new Touch(page).doubleTap(app.button('Keep'), 300);
    await app.expectFileCount(2);
    await expect(app.box('Name')).toHaveValue('Robot');
    await app.tap('Cancel', 'Discard');
    await app.expectTitles([]);
  });

  test('on Forgot PIN stops at the first warning, as a double click does', async ({
    app,
    page,
  }) => {
    await app.setPin('2468');
    await page.reload();
    await app.tap('Forgot PIN');
    const firstWarning = await page.getByRole('heading').last().textContent();
    const doubles = [(button) => new Touch(page).doubleTap(button), (button) => button.dblclick()];
    for (const double of doubles) {
      await app.tap('Keep my data');
      await double(app.button('Forgot PIN'));
      await expect(app.control('heading', firstWarning)).toBeVisible();
    }
  });

  test('on Menu leaves the menu open, and a later tap outside closes it', async ({ app, page }) => {
    const touch = new Touch(page);
    await app.startShelf();
    const { x, y } = await app.button('Menu').boundingBox();
    await touch.doubleTap(app.button('Menu'));
    // A sheet that was closing would never come to rest.
    await app.button('Close').tap({ trial: true });
    await touch.tap({ x: x + 22, y: y + 22 });
    await expect(app.button('Close')).toBeHidden();
  });
});

test('a very long name leaves a dialog’s buttons in view', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.startShelf();
  await app.addItem({ Name: 'The Glow in the Dark Robot '.repeat(60) });
  await app.openItem('The Glow');

  await app.tap('Menu', 'Delete');
  const dialog = page.getByRole('dialog', { name: /^Delete/ });
  for (const name of ['Delete item', 'Cancel'])
    await expect(dialog.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
});
