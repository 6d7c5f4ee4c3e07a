// A collection of twenty columns: its editor, and going along its shelf with a finger.
const fs = require('node:fs');
const path = require('node:path');

const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

const SHEET = path.join(process.env.REAL_DATA_DIR ?? '', 'spreadsheets/twenty-columns.csv');

test.skip(!fs.existsSync(SHEET), 'Needs REAL_DATA_DIR');
test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
  await app.upload('Import spreadsheet', SHEET);
  await app.tap(/^Import \d+ items/, 'Dismiss');
});

const topOf = async (locator) => (await locator.boundingBox()).y;

test('the form is under two screens, and nothing moves under a finger', async ({ app, page }) => {
  const touch = new Touch(page);
  await touch.tap(app.button('Add item'));
  await expect(app.byTestId('folded-field').first()).toBeAttached();
  await expect(app.control('group', 'Condition')).toBeInViewport({ ratio: 1 });
  await expect(app.box('Notes')).toBeInViewport({ ratio: 0.5 });
  const screens = await app.box('Name').evaluate((input) => {
    let body = input.parentElement;
    while (getComputedStyle(body).overflowY !== 'auto') body = body.parentElement;
    return body.scrollHeight / body.clientHeight;
  });
  expect(screens).toBeLessThan(2);

  const number = await topOf(app.box('Pop #'));
  await app.fill({ Name: 'Space Ranger' });
  await expect(app.byTestId('already-owned')).toContainText('Already owned');
  expect(await topOf(app.box('Pop #'))).toBe(number);

  await app.button('Protector').scrollIntoViewIfNeeded();
  const above = await topOf(app.text('More details'));
  await touch.tap(app.button('Protector'));
  await expect(app.control('switch', 'Protector')).toBeAttached();
  expect(await topOf(app.text('More details'))).toBe(above);

  await touch.tap(app.button('Lent to'));
  await expect(app.box('Lent to')).toBeFocused();
  await page.keyboard.type('Sam');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.box('Lent to')).toBeFocused();
  await expect(app.box('Lent to')).toHaveValue('Sam');
});

test('along a shelf a value takes one tap a figure, and a photo two', async ({ app, page }) => {
  const touch = new Touch(page);
  const tap = async (...names) => {
    for (const name of names) await touch.tap(app.button(name));
  };
  await tap('Menu', /^Go through/, 'PPG value');
  for (const place of [1, 2, 3]) {
    await expect(app.control('heading', `${place} of 51`)).toBeVisible();
    await expect(app.box('PPG value')).toBeFocused();
    await page.keyboard.type(`10${place}`);
    await tap('Next');
  }
  await tap('Done', 'Menu', /^Go through/, /^Take photos/);
  for (const place of [1, 2, 3]) {
    await expect(app.text(`${place} of 51`)).toBeVisible();
    await tap('Shutter', 'Next');
  }
  await expect(app.text('4 of 51')).toBeVisible();
  await tap('Done');
  await expect(app.byTestId('notice')).toContainText('Saved 3 items');

  await page.reload();
  await touch.tap(app.byTestId('item-row').first());
  for (const place of [1, 2, 3]) {
    await expect(app.button(`PPG value: $10${place}.00`)).toBeVisible();
    await expect(app.button('Photos 1 of 1')).toBeVisible();
    await tap('Next item');
  }
  await tap('Add a photo', 'Shutter', 'Done');
  await expect(app.button('Photos 1 of 1')).toBeVisible();
  await tap(/^Paid: /);
  await expect(app.box('Paid')).toBeFocused();
  await page.keyboard.type('7\n');
  await expect(app.button('Paid: $7.00')).toBeVisible();
});
