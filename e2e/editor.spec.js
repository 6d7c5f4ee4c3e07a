const { fillAllTypes } = require('./support/fullItem');
const { photo } = require('./support/media');
const { expect, test } = require('./support/test');

const detailText = (app) => app.byTestId('item-page').innerText();

test.beforeEach(async ({ app }) => {
  await app.startShelf();
  await app.tap('Add item');
});

test('an item with all 20 types is saved, reloaded, and saved again unchanged', async ({
  app,
  page,
}) => {
  await fillAllTypes(app);
  await app.save();
  await page.reload();
  await app.openItem('Space Ranger');
  await expect(app.text('Helmet')).toBeVisible();
  const [shown, files] = [await detailText(app), await app.storedFiles()];
  for (const value of [
    '1,234.50',
    'Jan 2, 2024',
    'Second line 🚀',
    'Camden Market',
    'https://example.com/pop',
    '2:05',
    '#FF8800',
  ]) {
    expect(shown).toContain(value);
  }
  await expect(app.control('button', /: 4 stars$/)).toBeVisible();
  await app.tap('Edit');
  await expect(app.box('Purchase price')).toHaveValue('1234.50');
  await app.save();
  await page.reload();
  await expect.poll(() => detailText(app)).toBe(shown);
  expect(await app.storedFiles()).toEqual(files);
  await app.tap('Show Video 1', /^Video 1 of 1/);
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a draft and its photo are offered back after a reload, and discarding leaves no file', async ({
  app,
  page,
}) => {
  await app.fill({ Name: 'Half typed', 'Purchase price': '1,2,' });
  await app.upload('Choose photos', [await photo(page)]);
  await expect(app.button('Photos 1 of 1')).toBeVisible();
  await app.tap('Cancel', 'Keep as draft');
  await expect(app.button(/^Continue draft/)).toBeVisible();
  await page.reload();
  await app.tap(/^Continue draft: Half typed/);
  await app.box('Series').pressSequentially('Myths');
  await app.expectStored('expo-sqlite', /"Myths"/);
  // A write is final once its journal has gone.
  await app.expectStored('expo-sqlite', /^\/catalog\.db-journal/, false);
  await page.reload();
  await expect(app.box('Series')).toHaveValue('Myths');
  await expect(app.box('Purchase price')).toHaveValue('1,2,');
  await expect(app.button('Photos 1 of 1')).toBeVisible();
  await app.tap('Cancel', 'Discard');
  await expect(app.text('No items')).toBeVisible();
  await app.expectFileCount(0);
});

test('Back asks only when something changed', async ({ app, page }) => {
  await app.fill({ Name: 'Robot' });
  await page.goBack();
  await app.tap('Keep editing');
  await expect(app.box('Name')).toHaveValue('Robot');
  await app.fill({ Name: '' });
  await app.tap('Cancel');
  await expect(app.text('No items')).toBeVisible();
});

test('a reload straight after Save does not open the editor again', async ({ app, page }) => {
  await app.fill({ Name: 'Robot' });
  // The browser goes back in its own time, which here is never.
  await page.evaluate(() => void (history.go = () => {}));
  await app.save();
  await page.reload();
  await app.expectTitles(['Robot']);
});

test('a double tap saves once', async ({ app }) => {
  await app.fill({ Name: 'Robot' });
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.byTestId('item-count')).toHaveText('1 item');
});

test('Save scrolls to the first error, and a half-typed date is refused', async ({ app, page }) => {
  for (const detail of ['Where I got it', 'Gift from', 'Stored in', 'Link', 'Video'])
    await app.tap('Add a detail', detail);
  await app.fill({ Name: 'Robot', Link: 'ftp://example.com' });
  await app.box('Purchase date').pressSequentially('0102');
  await app.box('Link').click();
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([/four-digit year/, /http or https/]);
  await expect(page.getByRole('alert').first()).toBeInViewport();
});

test('notes grow with their text, and list rows reorder', async ({ app }) => {
  const heightOfNotes = async () => (await app.box('Notes').boundingBox()).height;
  const empty = await heightOfNotes();
  await app.fill({ Name: 'Space Ranger', Notes: 'line\n'.repeat(12) });
  expect(await heightOfNotes()).toBeGreaterThan(2 * empty);
  await app.addDetail('Extras', 'List');
  await app.tap('Add to Extras');
  await app.box('Extras row 1').pressSequentially('Helmet\n');
  await app.box('Extras row 2').pressSequentially('Cape');
  await app.drag(app.button('Move Extras row 2'), app.button('Move Extras row 1'));
  await expect(app.box('Extras row 1')).toHaveValue('Cape');
  await app.save();
  await app.openItem('Space Ranger');
  expect(await detailText(app)).toMatch(/Cape\W+Helmet/);
});

test('a stopwatch keeps counting across a reload', async ({ app, page }) => {
  await app.addDetail('Queue', 'Stopwatch');
  await app.fill({ Name: 'Robot' });
  await app.tap('Start Queue');
  await app.save();
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await page.reload();
  await app.openItem('Robot');
  await expect(page.getByRole('timer')).toHaveText(/^2:00:\d\d$/);
});

test('a full disk says so and keeps the draft open', async ({ app, page, baseURL }) => {
  const devTools = await page.context().newCDPSession(page);
  await app.fill({ Name: 'Robot' });
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await app.upload('Choose photos', [await photo(page)]);
  await expect(page.getByRole('alert').first()).toContainText('Not enough storage');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await app.save();
  await app.expectTitles(['Robot']);
});

test.describe('in Honolulu', () => {
  test.use({
    timezoneId: 'Pacific/Honolulu',
    permissions: ['geolocation'],
    geolocation: { latitude: 21.3069, longitude: -157.8583 },
  });

  test('2 January stays 2 January through three saves', async ({ app }) => {
    await app.fill({ Name: 'Robot', 'Purchase date': '2024-01-02' });
    await app.save();
    await app.openItem('Robot');
    for (const Series of ['One', 'Two']) {
      await app.tap('Edit');
      await app.fill({ Series });
      await app.save();
    }
    await expect(app.text('Jan 2, 2024')).toBeVisible();
  });

  test('the current position is listed on the map screen and opens its item', async ({
    app,
    context,
  }) => {
    await app.fill({ Name: 'Robot' });
    await app.tap('Add a detail', 'Place on the map', 'Current position');
    await expect(app.box('Place on the map')).toHaveValue('21.3069, -157.8583');
    await app.save();
    await app.tap('Menu', 'Map');
    await expect(app.text('Maps are drawn in the phone app')).toBeVisible();
    await context.setOffline(true);
    await expect(app.text('Map unavailable offline')).toBeVisible();
    await app.byTestId('pin-row').click();
    await expect(app.control('heading', 'Robot')).toBeVisible();
  });
});

test('the list already shows a saved item when the editor closes', async ({ app, page }) => {
  await app.fill({ Name: 'Robot' });
  const firstSeen = page.getByTestId('item-count').evaluate(
    (count) =>
      new Promise((resolve) => {
        const isShown = () => count.checkVisibility({ visibilityProperty: true });
        const observer = new MutationObserver(() => isShown() && resolve(count.textContent));
        observer.observe(document.body, { subtree: true, attributes: true });
      }),
  );
  await app.save();
  expect(await firstSeen).toBe('1 item');
});
