const { PDFDocument } = require('@cantoo/pdf-lib');

const { openShelfOf } = require('./support/backup');
const { GPS_MARK, expectUpright, photo } = require('./support/media');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

const FIELDS = [
  { name: 'Name', type: 'text' },
  { name: 'Series', type: 'text' },
  { name: 'Purchase price', type: 'number', decimals: 2 },
  { name: 'Purchase date', type: 'date' },
];
const FIGURES = Array.from({ length: 24 }, (_, at) => ({
  Name: `Figure ${at}`,
  Series: at < 2 ? 'Toys' : 'Castle',
  'Purchase price': 100.1,
  'Purchase date': `${2000 + at}-06-01`,
}));

test.use({ hasTouch: true });

/** A headless browser has no print dialog, so the call is noted instead. Gives the printed frame. */
async function printedFrame(app) {
  await app.page.evaluate(() => {
    document.addEventListener(
      'load',
      ({ target }) =>
        target.contentWindow &&
        (target.contentWindow.print = () => (target.dataset.printed = 'yes')),
      true,
    );
  });
  await app.tap('Export and share');
  return app.page.frameLocator('iframe[data-printed]');
}

test('a swipe scrolls Totals without opening a bar, early years are offered, and a tap opens its items', async ({
  app,
  page,
}) => {
  const touch = new Touch(page);
  await openShelfOf(app, FIELDS, FIGURES);
  await app.tap('Menu', 'Totals');
  await expect(app.text('2,402.40')).toBeVisible();
  await expect(app.button(/^2023, /)).toBeInViewport();
  await touch.swipe(app.button(/^2022, /), { dx: 0, dy: -400 });
  await expect(app.text('2,402.40')).not.toBeInViewport();
  await app.tap('Show 16 more');
  await expect(app.button(/^2000, /)).toBeVisible();

  await touch.doubleTap(app.button('Toys, 200.20, 2 items'));
  await app.expectTitles(['Figure 1', 'Figure 0']);
  await expect(app.button(/^Remove filter Series/)).toBeVisible();
});

test('a PDF keeps text as text, and its photo upright and without its position', async ({
  app,
  page,
}) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: '<b>x</b>' });
  await app.upload('Choose photos', [await photo(page, { orientation: 8 })]);
  await app.save();
  await app.tap('Menu', 'Export');
  await app.control('radio', 'PDF').click();
  const printed = await printedFrame(app);
  await expect(printed.locator('header')).toHaveText(/^Shelf.*1 item$/);
  await expect(printed.locator('h3')).toHaveText('<b>x</b>');
  await expectUpright(printed.locator('img'));
  const bytes = await printed
    .locator('img')
    .evaluate(async ({ src }) =>
      new TextDecoder('latin1').decode(await (await fetch(src)).arrayBuffer()),
    );
  expect(bytes).toContain('JFIF');
  expect(bytes).not.toContain(GPS_MARK);
});

test('a note of several pages starts on the page of its item', async ({ app, page, context }) => {
  const fields = [FIELDS[0], { name: 'Notes', type: 'notes' }];
  await openShelfOf(app, fields, [{ Name: 'Rex', Notes: 'Dented.\n'.repeat(75).trim() }]);
  await app.tap('Menu', 'Export');
  await app.control('radio', 'PDF').click();
  await expect((await printedFrame(app)).locator('h3')).toHaveText('Rex');

  const paper = await context.newPage();
  await paper.setContent(await page.locator('iframe[data-printed]').getAttribute('srcdoc'));
  // Its 75 lines fill a page and a half. Held together, they would leave the first page empty.
  expect((await PDFDocument.load(await paper.pdf())).getPageCount()).toBe(2);
});
