const { withCheckDigit } = require('../testing/barcodes');
const { isCameraRunning, showToCamera } = require('./support/camera');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

test.use({ hasTouch: true });

const ANSWER_MS = 2000;
const [OWL, FOX, UNKNOWN] = ['88969800001', '88969800002', '88969800003'].map(withCheckDigit);

async function importRows(app, name, rows) {
  const buffer = Buffer.from(['Name,Series,Number,Barcode', ...rows].join('\n'));
  await app.upload('Import spreadsheet', { name: `${name}.csv`, mimeType: 'text/csv', buffer });
  await app.tap(/^Import \d+ item/);
  await expect(app.button('Add item')).toBeVisible();
  await app.tap('Back');
}

test('one tap answers a box, the next box needs none, and a listed figure is added with a photo in six', async ({
  app,
  page,
}) => {
  const touch = new Touch(page);
  await app.startShelf();
  await app.addItem({ Name: 'Owl', Series: 'Woods' });
  await app.tap('Back');
  await importRows(app, 'Checklist', [`Owl,Woods,1,${OWL}`, `Fox,Woods,2,${FOX}`]);

  await showToCamera(page, { barcode: OWL });
  await touch.tap(app.button('Scan barcode'));
  await expect(app.byTestId('scan-card')).toContainText(/^Owned/, { timeout: ANSWER_MS });
  await showToCamera(page, { barcode: UNKNOWN });
  await expect(app.byTestId('scan-answer')).toContainText('1 figure that you own has no barcode');
  await touch.tap(app.button('Done'));
  await expect.poll(() => isCameraRunning(page)).toBe(false);

  await showToCamera(page, { barcode: FOX });
  for (const name of ['Scan barcode', 'Add to Shelf', 'Take photo', 'Shutter', 'Done', 'Save'])
    await touch.tap(app.button(name));
  await app.openCollection();
  await app.expectTitles(['Fox', 'Owl']);
  const row = app.byTestId('item-row').filter({ hasText: 'Fox' });
  await expect(row).toContainText('#2 · Woods');
  await expect(row.getByTestId('picture')).toHaveCount(1);
  // The photo and its thumbnail, and none of the scanner's stills.
  await app.expectFileCount(2);

  await app.tap('Back');
  await expect(app.button(/^Checklist, 2 items, 2 owned/)).toBeVisible();
});

test('double taps buy a scanned wish once, and Undo puts it back under the open camera', async ({
  app,
  page,
}) => {
  const touch = new Touch(page);
  await importRows(app, 'Wishlist', [`Fox,Woods,2,${FOX}`]);
  await showToCamera(page, { barcode: FOX });
  await touch.doubleTap(app.button('Scan barcode'));
  await touch.doubleTap(app.button('Got it'));
  await app.fill({ 'Purchase price': '9' });
  await touch.doubleTap(app.button('Move to Shelf'));
  await expect(app.byTestId('scan-card')).toHaveText(/^OwnedIn Shelf/);
  await touch.tap(app.button('Undo'));
  await expect(app.byTestId('scan-card')).toHaveText(/^On your wishlist/);
  await touch.tap(app.button('Done'));
  await expect(app.button(/^Wishlist, 1 item,/)).toBeVisible();
  await expect(app.button(/^Shelf,/)).toBeHidden();
});
