// Spreadsheets in and out, through the screens.
const fs = require('node:fs');
const path = require('node:path');

const { default: AxeBuilder } = require('@axe-core/playwright');

const RESULTS = require('../testing/spreadsheets/results');
const { expect, test } = require('./support/test');

const SAMPLES = path.join(process.env.REAL_DATA_DIR ?? '', 'spreadsheets');

const fileOf = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });
const sums = (app) => app.byTestId('import-sums');
const itemPage = async (app, title) => {
  await app.openItem(title);
  return app.page.locator('body');
};

async function importAll(app, count, listed = count) {
  await app.tap(`Import ${count} ${count === 1 ? 'item' : 'items'}`);
  await expect(app.byTestId('item-row')).toHaveCount(listed);
}

async function pickInCollection(app, file) {
  await app.tap('Menu');
  const chooser = app.page.waitForEvent('filechooser');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Import spreadsheet' }).click();
  await (await chooser).setFiles(file);
}

test('a list with pictures comes in, goes out to Excel, and is then already owned', async ({
  app,
  page,
}) => {
  const list = 'Name;Barcode;Paid;Photo\nOwl;0412;12,50;owl.png\nEel;0413;7;eel.png\n';
  await app.upload('Import spreadsheet', fileOf('Attic.csv', Buffer.from(list)));
  const picture = fs.readFileSync(path.join(__dirname, '../assets/favicon.png'));
  await app.upload('Choose pictures', fileOf('Owl.png', picture));
  await expect(app.text('1 picture to add, 1 name not found.')).toBeVisible();
  await expect(app.byTestId('import-row').locator('img')).toHaveCount(1);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
  await importAll(app, 2);
  await expect.poll(async () => Object.keys(await app.storedFiles()).length).toBe(2);

  await app.tap('Menu', 'Export');
  await app.control('radio', 'Excel').click();
  const download = await app.download('Export and share');
  const workbook = fileOf(download.suggestedFilename(), fs.readFileSync(await download.path()));
  expect(workbook.name).toMatch(/^Attic .*\.xlsx$/);
  await app.tap('Back', 'Menu');
  await app.upload('Import spreadsheet', workbook);
  await expect(app.text('2 rows are already owned')).toBeVisible();

  await page.reload();
  await expect(app.button('Choose a file')).toBeVisible();
});

test('a later list moves the figures whose status has changed, with their photos', async ({
  app,
}) => {
  const list = (...rows) =>
    fileOf('Attic.csv', Buffer.from(['Name,Status,Qty,Photo', ...rows].join('\n')));
  await app.upload(
    'Import spreadsheet',
    list('Owl,Have,1,owl.png', 'Fox,Have,3,fox.png', 'Eel,Want,1,'),
  );
  const picture = fs.readFileSync(path.join(__dirname, '../assets/favicon.png'));
  await app.upload('Choose pictures', [fileOf('owl.png', picture), fileOf('fox.png', picture)]);
  await expect(app.text('2 pictures to add.')).toBeVisible();
  await importAll(app, 3, 2);

  await pickInCollection(app, list('Owl,Sold,1,owl.png', 'Fox,Sold,1,fox.png', 'Eel,Have,1,'));
  await expect(app.control('group', '3 figures have a new status')).toContainText(
    /Owl.*Attic → Sold.*Fox.*Attic → Sold · 1 of 3 copies.*Eel.*Wishlist → Attic/,
  );
  await app.control('radio', 'Move and update').click();
  await app.tap('Import 3 items');
  await expect.poll(async () => (await app.titles()).sort()).toEqual(['Eel', 'Fox']);
  await expect(app.byTestId('item-row').filter({ hasText: 'Fox' })).toContainText('×2');
  await app.expectFileCount(6);
  await app.tap('Back', /^Sold,/);
  await expect(app.byTestId('item-row').locator('img')).toHaveCount(2);
});

test('the browser’s Back during an import loses none of its pictures', async ({ app, page }) => {
  const names = Array.from({ length: 40 }, (_, at) => `figure${at}.png`);
  const list = ['Name,Photo', ...names.map((name, at) => `Figure ${at},${name}`)].join('\n');
  await app.upload('Import spreadsheet', fileOf('Attic.csv', Buffer.from(list)));
  const picture = fs.readFileSync(path.join(__dirname, '../assets/icon.png'));
  await app.upload(
    'Choose pictures',
    names.map((name) => fileOf(name, picture)),
  );
  await expect(app.text('40 pictures to add.')).toBeVisible();
  await app.tap('Import 40 items');
  await expect(app.control('dialog', 'Importing')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(app.byTestId('item-count')).toContainText('40', { timeout: 60_000 });
  expect(Object.keys(await app.storedFiles())).toHaveLength(80);
});

test('sheets that are kept by hand show their sums, and come in whole', async ({ app }) => {
  test.slow();
  for (const [name, result] of Object.entries(RESULTS)) {
    await test.step(result.layout, async () => {
      await app.upload(
        'Import spreadsheet',
        path.join(__dirname, `../testing/spreadsheets/${name}.xlsx`),
      );
      await expect(sums(app).first()).toContainText(result.sums);
      await importAll(app, result.items.length, parseInt(result.sums, 10));
      await app.tap('Back');
    });
  }
});

test.describe('the sample file', () => {
  test.skip(!fs.existsSync(SAMPLES), 'REAL_DATA_DIR is not set');
  const pick = (app, name) => app.upload('Import spreadsheet', path.join(SAMPLES, name));

  async function pickForShelf(app, name) {
    await app.startShelf();
    await pickInCollection(app, path.join(SAMPLES, name));
  }

  test('plain.csv fills the default template with nothing to ask', async ({ app }) => {
    await pickForShelf(app, 'plain.csv');
    await expect(app.button(/ Into /)).toHaveCount(7);
    await expect(app.control('radio', /./)).toHaveCount(0);
    await importAll(app, 4);
    await app.tap('Menu', 'Totals');
    await expect(app.text(/1,247\.48/).last()).toBeVisible();
  });

  test('german-excel.csv loses its title, empty row and totals', async ({ app }) => {
    await pick(app, 'german-excel.csv');
    await expect(sums(app)).toHaveText('3 items · Preis €1,319.50');
    await expect(app.control('group', 'Left out')).toContainText(
      /Row 1\s+Above the header.*Row 2\s+Empty.*Row 7\s+Totals/,
    );
    await importAll(app, 3);
    await expect(await itemPage(app, 'Waldhexe')).toContainText(/12\.50.*Mar 25, 2024/);
  });

  test('site-export.csv keeps both prices, the partial dates and the barcode', async ({ app }) => {
    await pick(app, 'site-export.csv');
    for (const column of [
      /^Price 17000.* New Number/,
      /^Price 2.* New Number/,
      /^Release date.* New Text/,
      /^Collecting date.* New Date/,
    ]) {
      await expect(app.button(column)).toBeVisible();
    }
    await app.control('radio', /^Price 2/).click();
    await expect(sums(app)).toContainText([/2 items · Price\s2\s.?70\.23/, '1 item']);
    await importAll(app, 3, 2);
    await app.tap('Back', /^Wishlist/);
    await expect(await itemPage(app, 'Star Pilot - 1/8')).toContainText('0412345678903');
    await expect(app.text('Collecting date')).toBeHidden();
  });

  test('hand-kept.xlsx has four figures among its headings, sums and formulas', async ({ app }) => {
    await pick(app, 'hand-kept.xlsx');
    await expect(sums(app)).toHaveText('4 items · 5 copies · Price paid $57.04');
    await importAll(app, 4);
    await expect(app.byTestId('item-row').filter({ hasText: 'Total Eclipse' })).toContainText(
      'Old Tales',
    );
    await expect(await itemPage(app, 'Space Ranger')).toContainText(
      /\$16\.23.*example\.com\/item\/57/,
    );
  });

  test('currency-formats.xlsx keeps its yen apart', async ({ app }) => {
    await pick(app, 'currency-formats.xlsx');
    await expect(sums(app)).toHaveText('3 items · Price €36.50');
    await expect(app.control('group', 'Kept in the notes of 1 item')).toContainText('¥17,000');
    await importAll(app, 3);
  });

  test('twenty-columns.csv becomes a shelf, a wishlist and a list of sales', async ({ app }) => {
    await pick(app, 'twenty-columns.csv');
    await expect(sums(app)).toContainText([
      '51 items · Paid $689.50 · PPG value',
      '6 items',
      '3 items',
    ]);
    await app.tap('Import 60 items');
    await expect(app.byTestId('item-count')).toContainText('51');
  });

  test('box-codes.csv sorts by a box number that is text', async ({ app }) => {
    await pick(app, 'box-codes.csv');
    await expect(app.button(/^NUMBER.* New Text field.*used as Box number/)).toBeVisible();
    await importAll(app, 5);
    await app.sortBy('Number', 'Ascending');
    await expect
      .poll(() => app.titles())
      .toEqual(['Twin Knights', 'Secret Agent', 'Snow Singer', 'Tin Robot', 'Convention Mascot']);
  });

  test('box-codes.csv keeps its codes in the notes of a default collection', async ({ app }) => {
    await pickForShelf(app, 'box-codes.csv');
    await expect(app.control('group', 'Kept in the notes of 3 items')).toContainText(
      /027a.*SE.*2-Pack/,
    );
    await importAll(app, 5);
    await app.openItem('Twin Knights');
    await expect(app.text('NUMBER: 2-Pack')).toBeVisible();
  });

  test('ambiguous-dates.csv asks for the order', async ({ app }) => {
    await pick(app, 'ambiguous-dates.csv');
    await expect(app.control('radio', /2024/)).toHaveText([/Apr 3, 2024/, /Mar 4, 2024/]);
    await app.control('radio', 'Mar 4, 2024').click();
    await importAll(app, 2);
    await expect(await itemPage(app, 'Tin Robot')).toContainText('Nov 12, 2023');
  });

  for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
    test.describe(() => {
      test.use({ timezoneId });
      test(`two-sheets.xlsx offers both sheets, in ${timezoneId}`, async ({ app }) => {
        await pick(app, 'two-sheets.xlsx');
        await app.control('radio', 'Wishlist').click();
        await expect(app.button('Import 1 item')).toBeVisible();
        await app.control('radio', 'Shelf').click();
        await importAll(app, 2);
        await expect(await itemPage(app, 'Tin Robot')).toContainText(/25\.00.*Dec 31, 2024/);
        await app.tap('Back');
        await expect(await itemPage(app, 'Zoë the Brave')).toContainText('Jan 2, 2024');
      });
    });
  }
});
