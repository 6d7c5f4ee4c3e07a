// Visits every screen at three sizes and themes. Each is checked with axe and saved as a picture.
const path = require('node:path');

const { default: AxeBuilder } = require('@axe-core/playwright');

const { fillAllTypes } = require('./support/fullItem');
const { expect, test } = require('./support/test');

const LOOKS = [
  { name: 'light', viewport: { width: 390, height: 844 }, theme: 'Light' },
  { name: 'dark', viewport: { width: 320, height: 640 }, theme: 'Dark' },
  { name: 'tablet', viewport: { width: 820, height: 1100 }, theme: 'Purple' },
];
const LONG_NAME = 'Intergalactic Space Ranger with Jetpack (Glow in the Dark Chase)';
const SPREADSHEET = {
  name: 'Haul.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Name,No.,Bought,Shop\nDragon,3,03/04/2024,Fair\nKnight,SE,05/06/2024,Fair\n',
  ),
};
const realPhotos =
  process.env.REAL_DATA_DIR &&
  [6, 3].map((number) =>
    path.join(process.env.REAL_DATA_DIR, `orientation/Landscape_${number}.jpg`),
  );

/** Resolves once sheets have finished rising, or soon after where a timer keeps running. */
async function cameToRest() {
  let stillFrames = 0;
  const observer = new MutationObserver(() => (stillFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < 60 && stillFrames++ < 5; frame++)
    await new Promise(requestAnimationFrame);
  observer.disconnect();
}

for (const { name, viewport, theme } of LOOKS) {
  test(`every screen is accessible and fits: ${name}`, async ({ app, page }) => {
    test.setTimeout(420_000);
    let count = 0;
    async function check(screen) {
      await page.evaluate(cameToRest);
      await page.screenshot({
        path: `test-results/screens/${name}-${String(++count).padStart(2, '0')}-${screen}.png`,
      });
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
      expect
        .soft(await page.evaluate(() => document.documentElement.scrollWidth), screen)
        .toBe(viewport.width);
    }
    async function visit(screen, taps, leave) {
      await app.tap(...taps);
      await check(screen);
      await app.tap(...leave);
    }
    async function scrollThrough(screen, labels) {
      for (const label of labels) {
        await app
          .text(new RegExp(`^${label}`))
          .first()
          .evaluate((node) => node.scrollIntoView());
        await check(screen);
      }
    }

    await page.setViewportSize(viewport);
    await app.tap('Settings');
    await app.control('radio', theme).click();
    await check('settings');
    await app.tap('Back');
    await check('no-collections');
    await visit('create', ['Create'], ['Cancel']);
    await app.addCollection('Wishlist of convention exclusives and other grails', 'Blank');
    await app.startShelf();
    await check('no-items');
    await app.addItem(
      { Name: 'Dragon', Series: 'Myths', Number: '3', 'Purchase price': '12' },
      'Box damage',
    );
    for (const Name of ['Robot', 'Pilot', 'Cadet', 'Scout'])
      await app.addItem({ Name, Series: 'Galaxy Patrol' }, 'Loose');
    await app.tap('Add item', 'Save');
    await check('editor-error');
    await visit('add-detail', ['Add a detail'], []);
    await visit('field-form', ['Something else'], ['Cancel']);
    await fillAllTypes(app, { title: LONG_NAME, photos: realPhotos });
    await scrollThrough('editor', ['Name', 'Notes', 'Link', 'Boxed']);
    await app.tap(/^Photos 1 of/);
    await visit('crop', ['Crop Photos 1'], ['Cancel']);
    await visit('photo', [], ['Close']);
    await app.tap('Draw for Sketch');
    await app.draw();
    await visit('sketch-pad', [], ['Cancel', 'Discard']);
    await visit('camera', ['Take photo'], ['Done']);
    await visit('recording', ['Record voice note'], ['Stop']);
    await visit('recorded', [], ['Discard']);
    await app.save();
    await app.sortBy('Purchase price', 'Descending');
    await check('list');
    await visit('sort', [/^Sort/], ['Done']);
    await visit('filter', ['Filter'], ['Done']);
    for (const view of ['Grid', 'Table']) {
      await app.chooseView(view);
      await check(view.toLowerCase());
    }
    await app.openItem('Intergalactic');
    await scrollThrough('detail', ['Galaxy Patrol', 'Notes', 'Sketch']);
    await visit('viewer', [/^Photos 1 of/], ['Close']);
    await visit('sold', ['Menu', 'Sold'], ['Cancel']);
    await app.tap(/^Number: /);
    await app.fill({ Number: '58' });
    await visit('value', [], ['Save']);
    await visit('history', ['Menu', 'History'], ['Back', 'Back']);
    await app.tap('Scan barcode');
    await app.fill({ 'Barcode digits': '040000000006' });
    await visit('scan', ['Look up'], ['Done']);
    await visit('recent-changes', ['Menu', 'Recent changes'], ['Back']);
    await app.fill({ Search: 'drogon' });
    await check('no-matches');
    await app.tap('Clear filters');
    await visit('menu', ['Menu'], []);
    await visit('selecting', ['Select', /^Select all/], []);
    await visit('go-through', ['Go through', 'Series'], ['Done']);
    await visit('set-field', ['Set field'], ['Cancel']);
    await visit('move', ['Move'], ['Cancel', 'Cancel']);
    await visit('totals', ['Menu', 'Totals'], ['Back', 'Menu']);
    await app.upload('Import spreadsheet', SPREADSHEET);
    await expect(app.button('Import 1 item')).toBeVisible();
    await visit('import', [], ['Back']);
    await visit('template', ['Menu', 'Edit template'], []);
    await visit('edit-field', [/^Condition/], ['Cancel', 'Back']);
    await visit('map', ['Menu', 'Map'], ['Back']);
    await visit('export', ['Menu', 'Export'], ['Back', 'Back']);
    await check('collections');
    await app.fill({ 'Search all collections': 'ra' });
    await check('search-all');
    await app.setPin('1234');
    await visit('change-pin', ['Change PIN'], ['Cancel']);
    await page.reload();
    await expect(app.button('Unlock')).toBeVisible();
    await check('lock');
    await visit('forgot-pin', ['Forgot PIN'], ['Erase all data']);
    await check('erase');
  });
}

test('a chip keeps its width when it is ticked', async ({ app }) => {
  await app.tap('Settings');
  const chip = app.control('radio', 'Dark');
  const widthOf = () => chip.evaluate((node) => node.offsetWidth);
  const unticked = await widthOf();
  await chip.click();
  await expect(chip).toBeChecked();
  expect(await widthOf()).toBe(unticked);
});
