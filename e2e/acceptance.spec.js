const fs = require('node:fs/promises');

const Papa = require('papaparse');

const { expectUpright, photo } = require('./support/media');
const { expect, test } = require('./support/test');

async function addThree(app) {
  await app.startShelf();
  await app.addItem({ Name: 'Space Ranger', 'Purchase price': '5' });
  await app.addItem({ Name: 'Dragon', 'Purchase price': '12' });
  await app.addItem({ Name: 'Lone RANGER' });
}

async function expectSnapping(app) {
  await app.fill({ Name: 'Robot', Shine: '11' });
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText('Enter a number from 0 to 10.');
  await app.fill({ Shine: '3' });
  await app.box('Shine').blur();
  await expect(app.box('Shine')).toHaveValue('4');
  await app.control('slider', 'Shine slider').press('ArrowRight');
  await expect(app.box('Shine')).toHaveValue('6');
  await app.fill({ Shine: '7' });
  await app.save();
  await app.openItem('Robot');
  await expect(app.text(/^8$/)).toBeVisible();
}

const SLIDER = { Minimum: '0', Maximum: '10', Step: '2' };

test('acceptance check 1: a fresh install shows no collections and a Create button', async ({
  app,
}) => {
  await expect(app.text('No collections yet')).toBeVisible();
  await expect(app.button('Create')).toBeVisible();
});

test('acceptance check 2: a default collection has 0 items and 8 fields', async ({ app }) => {
  await app.addCollection();
  await app.tap(/^Shelf, 0 items/, 'Menu', 'Edit template');
  await expect(app.byTestId('template-field')).toHaveCount(8);
});

test('acceptance check 3: the first photo is the thumbnail, and a voice note plays after a reload', async ({
  app,
  page,
}) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Space Ranger', Notes: 'From the flea market' });
  await app.control('checkbox', 'Mint').click();
  await app.upload('Choose photos', [
    await photo(page, { orientation: 6 }),
    await photo(page, { color: 'blue' }),
  ]);
  await app.tap('Record voice note');
  await app.record(3);
  await app.tap('Keep');
  await app.save();
  await page.reload();
  await expect(app.byTestId('item-row')).toContainText('Mint');
  await expectUpright(app.byTestId('item-row').locator('img'));
  await app.openItem('Space Ranger');
  await expect(app.text('From the flea market')).toBeVisible();
  await app.tap('Play Voice notes 1');
  await expect(app.text(/^0:0[1-9] \//)).toBeVisible();
});

test('acceptance check 4: search ignores case', async ({ app }) => {
  await addThree(app);
  await app.box('Search').pressSequentially('ranger');
  await app.expectTitles(['Lone RANGER', 'Space Ranger']);
  await app.box('Search').pressSequentially('x');
  await expect(app.text('No matches')).toBeVisible();
  await app.tap('Clear filters');
  await expect(app.byTestId('item-count')).toHaveText('3 items');
});

test('acceptance check 5: an empty price sorts last both ways', async ({ app, page }) => {
  await addThree(app);
  await app.sortBy('Purchase price', 'Descending');
  await app.expectTitles(['Dragon', 'Space Ranger', 'Lone RANGER']);
  await expect(app.text('No purchase price · 1')).toBeVisible();
  await app.sortBy('Purchase price', 'Ascending');
  await app.expectTitles(['Space Ranger', 'Dragon', 'Lone RANGER']);
  await app.addItem({ Name: 'Knight', 'Purchase price': '7,5' });
  await page.reload();
  await app.expectTitles(['Space Ranger', 'Knight', 'Dragon', 'Lone RANGER']);
});

test('acceptance check 6: a slider from the template editor snaps to its step', async ({ app }) => {
  await app.startShelf();
  await app.tap('Menu', 'Edit template', 'Add field');
  await app.defineField('Shine', 'Slider', SLIDER);
  await app.tap('Back', 'Add item');
  await expectSnapping(app);
});

test('acceptance check 6: a slider from "Add a detail" snaps to its step', async ({ app }) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.addDetail('Shine', 'Slider', SLIDER);
  await expectSnapping(app);
});

test('acceptance check 7: a bad email is an inline error and nothing is saved', async ({
  app,
  page,
}) => {
  await app.startShelf();
  await app.tap('Add item', 'Add a detail', "Seller's email");
  await app.fill({ "Seller's email": 'abc', Name: 'Robot' });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(/user@example.com/);
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(app.box("Seller's email")).toHaveValue('abc');
  await app.tap('Cancel', 'Discard');
  await expect(app.text('No items')).toBeVisible();
});

test.describe('without the microphone', () => {
  test.use({ permissions: [] });

  test('acceptance check 8: the recorder explains and offers "Open settings"', async ({ app }) => {
    await app.startShelf();
    await app.tap('Add item', 'Record voice note');
    await expect(app.text('Microphone access is off')).toBeVisible();
    await app.tap('Open settings', 'Close');
    await expect(app.byTestId('field-row')).toHaveCount(8);
    await app.fill({ Name: 'Robot' });
    await app.save();
    await app.expectTitles(['Robot']);
  });
});

test('acceptance check 9: add, edit and delete work offline and last', async ({
  app,
  page,
  context,
}) => {
  await app.startShelf();
  await context.setOffline(true);
  await app.addItem({ Name: 'Robot' });
  await app.addItem({ Name: 'Dragon' });
  await app.openItem('Robot');
  await app.tap('Edit');
  await app.fill({ Name: 'Robot King' });
  await app.save();
  await app.tap('Back');
  await app.openItem('Dragon');
  await app.tap('Menu', 'Delete', 'Delete item');
  await app.expectTitles(['Robot King']);
  // Only to load the page again.
  await context.setOffline(false);
  await page.reload();
  await app.expectTitles(['Robot King']);
});

test('acceptance check 10: CSV has a header and a row per item', async ({ app }) => {
  await addThree(app);
  await app.tap('Menu', 'Export');
  await app.control('radio', 'CSV').click();
  const download = await app.download('Export and share');
  const { data } = Papa.parse(await fs.readFile(await download.path(), 'utf8'), {
    skipEmptyLines: true,
  });
  expect(download.suggestedFilename()).toMatch(/^Shelf .*\.csv$/);
  expect(data.map((row) => [row[0], row[4]])).toEqual([
    ['Name', 'Purchase price'],
    ['Lone RANGER', ''],
    ['Dragon', '12.00'],
    ['Space Ranger', '5.00'],
  ]);
});

test('acceptance check 11: five wrong PINs lock input for 30 s, across a restart', async ({
  app,
  page,
}) => {
  await app.setPin('1234');
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await page.reload();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try', 'Try again in 30 s']) {
    await app.enterPin('9999');
    await expect(page.getByRole('alert')).toContainText(left);
  }
  await page.clock.setFixedTime(start + 29_000);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('1 s');
  await expect(app.box('PIN')).not.toBeEditable();
  await page.clock.setFixedTime(start + 30_000);
  await app.enterPin('1234');
  await expect(app.text('No collections yet')).toBeVisible();
});

test('acceptance check 12: deleting a field warns of 2 items and removes the values', async ({
  app,
}) => {
  await addThree(app);
  await app.tap('Menu', 'Edit template', 'Delete Purchase price');
  await expect(app.text('values in 2 items')).toBeVisible();
  await app.tap('Delete field');
  await expect(app.byTestId('template-field')).toHaveCount(7);
  await app.tap('Back');
  await app.openItem('Dragon');
  await expect(app.button('Edit')).toBeVisible();
  await expect(app.text('12.00')).toHaveCount(0);
});
