const { version } = require('../package.json');
const { openShelfOf } = require('./support/backup');
const { expect, test } = require('./support/test');

const FIELDS = [
  { name: 'Name', type: 'text' },
  { name: 'Series', type: 'text', showInList: true },
  { name: 'Number', type: 'number', showInList: true },
  { name: 'Condition', type: 'choices', options: ['Mint', 'Loose'] },
  { name: 'Price', type: 'number', decimals: 2 },
];
const FIGURES = [
  { Name: 'Spider-Man', Series: 'Wave 10', Number: 1, Condition: ['Mint'], Price: 0.1 },
  { Name: 'Spider-Woman', Series: 'Wave 2', Number: 9, Condition: ['Loose'], Price: 0.2 },
  { Name: 'Pokémon', Series: 'wave 2', Number: 57, Condition: ['Mint'] },
  { Name: 'O’Hara', Number: 4, Price: 100 },
];

test('"Then by" breaks ties, and a table heading sorts', async ({ app, page }) => {
  await openShelfOf(app, FIELDS, FIGURES);
  await app.tap(/^Sort/);
  await app.control('radio', 'Series').click();
  await app.tap(/^Level 2: Number/);
  await app.control('radio', 'Price').click();
  await app.tap('Then by');
  await app.control('radio', 'Number').click();
  await app.tap('Done');
  await expect(app.button(/^Sort: Series, Price, Number/)).toBeVisible();
  await app.expectTitles(['Spider-Woman', 'Pokémon', 'Spider-Man', 'O’Hara']);
  await app.chooseView('Grid');
  await app.expectTitles(['Spider-Woman', 'Pokémon', 'Spider-Man', 'O’Hara']);
  await app.chooseView('Table');
  await app.tap(/^Number column/, /^Number column/, /^View/, 'Table columns');
  await app.control('checkbox', 'Price').click();
  await app.tap('Done');
  await expect(app.button('Price column')).toBeVisible();
  // The count is read behind the view, which has then been stored.
  await app.fill({ Search: 'spider' });
  await expect(app.byTestId('item-count')).toHaveText('2 of 4');
  await page.reload();
  await app.expectTitles(['Pokémon', 'Spider-Woman', 'O’Hara', 'Spider-Man']);
  await expect(app.button('Price column')).toBeVisible();
});

test('search and filters combine', async ({ app }) => {
  await openShelfOf(app, FIELDS, FIGURES);
  for (const [Search, title] of [
    ['pokemon', 'Pokémon'],
    ["o'hara", 'O’Hara'],
    ['spiderman', 'Spider-Man'],
    ['#57', 'Pokémon'],
  ]) {
    await app.fill({ Search });
    await app.expectTitles([title]);
  }
  await app.fill({ Search: 'spider' });
  await app.tap('Filter');
  await app.control('checkbox', 'Mint').click();
  await app.tap('Price');
  await app.fill({ 'Price to': '0,15' });
  await app.tap('Done');
  await app.expectTitles(['Spider-Man']);
  await expect(app.text('1 more match hidden by filters')).toBeVisible();
  await app.tap(/^Remove filter Condition/, /^Remove filter Price/);
  await expect(app.byTestId('item-count')).toHaveText('2 of 4');
});

test('coming back from an edit keeps the scroll position, and a new sort starts at the top', async ({
  app,
  page,
}) => {
  await openShelfOf(
    app,
    FIELDS,
    Array.from({ length: 600 }, (_, index) => ({ Name: `Figure ${index}` })),
  );
  await app.byTestId('item-row').first().hover();
  await page.mouse.wheel(0, 88 * 300);
  const row = app.byTestId('item-row').filter({ hasText: 'Figure 296' });
  await expect(row).toBeInViewport();
  // A hover waits until the row has stopped moving.
  await row.hover();
  const { y } = await row.boundingBox();
  await row.click();
  await app.tap('Edit');
  await app.fill({ Series: 'Edited' });
  await app.save();
  await app.tap('Back');
  await expect(row).toContainText('Edited');
  expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
  await app.sortBy('Name', 'Ascending');
  await expect(app.text(/^Figure 0$/)).toBeInViewport();
});

test('renaming an option carries items and filters, and removing one warns first', async ({
  app,
}) => {
  await openShelfOf(app, FIELDS, FIGURES);
  await app.tap('Filter');
  await app.control('checkbox', 'Mint').click();
  await app.tap('Done', 'Menu', 'Edit template', /^Condition/);
  await expect(app.button(/^Type:/)).toBeDisabled();
  await app.fill({ 'Option 1': 'Sealed' });
  await app.tap('Remove Option 2', 'Save');
  await expect(app.text('1 item will lose an option')).toBeVisible();
  await app.tap('Change anyway');
  await app.drag(app.button('Move Number'), app.button('Move Series'));
  await app.tap('Back');
  await expect(app.button('Remove filter Condition: Sealed')).toBeVisible();
  await app.fill({ Search: 'sealed' });
  await app.expectTitles(['Pokémon', 'Spider-Man']);
  await expect(app.byTestId('item-row').filter({ hasText: 'Pokémon' })).toContainText(
    /wave 2.*#57/,
  );
});

test('collections are renamed, copied, switched and deleted', async ({ app }) => {
  await openShelfOf(app, FIELDS, FIGURES);
  await app.tap('Back');
  await app.button(/^Shelf,/).click({ delay: 900 });
  await app.tap(/^Duplicate template/);
  await app.fill({ 'Collection name': 'x'.repeat(61) });
  await app.tap('Create collection');
  await expect(app.page.getByRole('alert')).toContainText('at most 60');
  await app.fill({ 'Collection name': 'Wishlist' });
  await app.tap('Create collection', 'Actions for Shelf', 'Rename');
  await app.fill({ 'Collection name': 'Cabinet' });
  await app.tap('Rename', /^Wishlist, 0 items/, /^Switch collection/);
  await app.control('radio', 'Cabinet').click();
  await expect(app.byTestId('item-count')).toHaveText('4 items');
  await app.tap('Back', 'Actions for Cabinet', 'Delete');
  await expect(app.text('its 4 items')).toBeVisible();
  await app.tap('Delete collection');
  await expect(app.button(/^(Cabinet|Wishlist),/)).toHaveText([/Wishlist/]);
});

test('a theme applies at once and lasts', async ({ app, page }) => {
  const titleColor = () => expect(app.control('heading', 'Settings'));
  await app.tap('Settings');
  await app.control('radio', 'Dark').click();
  await titleColor().toHaveCSS('color', 'rgb(255, 255, 255)');
  await app.control('switch', 'Crash reports').click();
  await expect(app.control('switch', 'Crash reports')).toBeChecked();
  await page.reload();
  await titleColor().toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(app.control('switch', 'Crash reports')).toBeChecked();
  await app.control('radio', 'Blue').click();
  await titleColor().toHaveCSS('color', 'rgb(23, 23, 23)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await titleColor().toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(app.text(`Collectible Catalog ${version}`)).toBeVisible();
});

test('a second tab says that the catalogue is open elsewhere', async ({ app, page, context }) => {
  await app.addCollection();
  await expect(app.button(/^Shelf,/)).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: /^Shelf,/ })).toBeVisible();
});

test('a sheet stays on the bottom edge when a control is scrolled to', async ({ app, page }) => {
  await openShelfOf(app, FIELDS, FIGURES);
  await app.tap(/^Sort/);
  const last = app.control('switch', 'Ignore The, A and An');
  await app.button('Done').hover();
  await last.evaluate((node) => node.scrollIntoView());
  const roomBelow = async () => {
    const { y, height } = await last.boundingBox();
    return page.viewportSize().height - y - height;
  };
  await expect.poll(roomBelow).toBeCloseTo(18, -1);
});

test('a name of one long word stays in its column of the table, beside a tick', async ({ app }) => {
  await app.startShelf();
  await app.addItem({ Name: 'Supercalifragilisticexpialidocious', Series: 'Songs' });
  await app.chooseView('Table');
  await app.tap('Menu', 'Select');
  const title = await app.byTestId('item-title').boundingBox();
  const next = await app.button('Series column').boundingBox();
  expect(title.x + title.width).toBeLessThanOrEqual(next.x);
});
