// Export, backup and the PIN lock.
const fs = require('node:fs/promises');

const { fillAllTypes } = require('./support/fullItem');
const { GPS_MARK, photo } = require('./support/media');
const { expect, test } = require('./support/test');

async function leaveFor(page, ms) {
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await setVisibility('hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
  await setVisibility('visible');
}

test('back up, wipe and restore gives the same values and bytes for all 20 types', async ({
  app,
  page,
}) => {
  const exportedCsv = async () => {
    await app.tap('Menu', 'Export');
    const csv = await fs.readFile(await (await app.download('Export and share')).path(), 'utf8');
    await app.tap('Back', 'Back');
    return csv.replace(/[\da-f-]{36}/g, 'name');
  };
  await app.startShelf();
  await app.tap('Add item');
  await fillAllTypes(app);
  await app.save();
  const [csv, contents] = [await exportedCsv(), Object.values(await app.storedFiles()).sort()];
  await app.setPin('1234');
  const buffer = await fs.readFile(await (await app.download('Back up')).path());
  await app.tap('Yes, it is saved');
  await expect(app.text('Last backup made')).toBeVisible();
  expect(buffer.includes(GPS_MARK)).toBe(false);

  await page.reload();
  await app.tap('Forgot PIN', 'Erase all data', 'Yes, erase everything');
  await app.expectFileCount(0);
  await expect(app.text('No collections yet')).toBeVisible();
  await app.tap('Settings');
  const file = { name: 'backup.zip', mimeType: 'application/zip' };
  await app.upload('Restore backup', { ...file, buffer: buffer.subarray(0, buffer.length / 2) });
  await expect(page.getByRole('alert')).toContainText('cut short');
  await app.upload('Restore backup', { ...file, buffer });
  await expect(app.text('Added 1 collection with 1 item and 4 media files')).toBeVisible();
  await app.tap('OK', 'Back');
  await app.openCollection();
  expect(await exportedCsv()).toBe(csv);
  expect(Object.values(await app.storedFiles()).sort()).toEqual(contents);
});

test('a deleted figure comes back with its photo in four taps, and Back does not leave the job', async ({
  app,
  page,
}) => {
  await app.startShelf();
  await app.addItem({ Name: 'Rex' });
  await app.tap('Add item');
  await app.fill({ Name: 'Ranger' });
  await app.upload('Choose photos', [await photo(page)]);
  await app.save();
  await app.tap('Back', 'Settings');
  const file = await (await app.download('Back up')).path();
  await app.tap('Yes, it is saved', 'Back');
  await app.openCollection();
  await app.openItem('Ranger');
  await app.tap('Menu', 'Delete', 'Delete item');
  await app.expectTitles(['Rex']);
  await page.goto('/');

  await app.tap('Settings');
  await app.upload('Restore backup', file);
  const missing = app.byTestId('missing-item');
  await expect(missing).toContainText(['Ranger']);
  await expect(missing.locator('img')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/settings$/);
  await app.tap('Restore 1 item');
  await expect(app.text('Brought 1 item back to Shelf.')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^Shelf, 2 items/)).toBeVisible();
  await app.expectFileCount(2);
});

test('after a minute away the lock hides an open sheet, and the draft is still there', async ({
  app,
  page,
}) => {
  await app.setPin('123456');
  await app.tap('Back');
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Secret figure' });
  await app.tap('Add a detail');
  await leaveFor(page, 30_000);
  await expect(app.button('Gift from')).toBeVisible();
  await leaveFor(page, 61_000);
  await expect(app.button('Unlock')).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Secret|Gift from|Shelf/);
  await expect(app.text('Gift from')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await app.enterPin('123456');
  await app.tap('Gift from');
  await expect(app.box('Name')).toHaveValue('Secret figure');

  await leaveFor(page, -3_600_000);
  await expect(app.button('Unlock')).toBeVisible();
  await page.reload();
  await app.enterPin('123456');
  await expect(app.button(/^Shelf, 0 items, 1 draft/)).toBeVisible();
});

test('removing the PIN needs the current one', async ({ app, page }) => {
  await app.setPin('1234');
  await app.tap('Remove PIN');
  await app.fill({ 'Current PIN': '4321' });
  await app.tap('Remove');
  await expect(page.getByRole('alert')).toContainText('4 tries left');
  await app.fill({ 'Current PIN': '1234' });
  await app.tap('Remove');
  await expect(app.button('Set PIN')).toBeVisible();
  await page.reload();
  await expect(app.button('Set PIN')).toBeVisible();
});

test('a backup that finishes behind the lock is shared only after unlocking', async ({
  app,
  page,
}) => {
  await app.addCollection();
  await app.setPin('1234');
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await leaveFor(page, 61_000);
  await expect(app.button('Unlock')).toBeVisible();
  // Stands for a long backup that was started before the collector left.
  await page.locator('[aria-label="Back up"]').dispatchEvent('click');
  await app.expectStored('exports', /^PK/);
  await app.enterPin('4321');
  await expect(page.getByRole('alert')).toContainText('4 tries left');
  expect(downloads).toEqual([]);
  await app.enterPin('1234');
  await expect.poll(() => downloads).toEqual([expect.stringMatching(/\.zip$/)]);
});
