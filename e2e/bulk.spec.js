const { openShelfOf } = require('./support/backup');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

test.use({ hasTouch: true });

const MOST_TAPS = 8;
const FIELDS = [
  { name: 'Name', type: 'text' },
  { name: 'Series', type: 'text' },
  { name: 'Condition', type: 'choices', options: ['Mint', 'Loose'] },
];
const seriesAt = (at) => (at < 40 ? 'Space Patrol' : at < 65 ? 'Marvle' : 'Other');
const FIGURES = Array.from({ length: 120 }, (_, at) => ({
  Name: `Figure ${at}`,
  Series: seriesAt(at),
  Condition: [seriesAt(at) === 'Marvle' ? 'Loose' : 'Mint'],
}));

/** Counts every finger that lands, a hold too. Typing goes wherever the cursor already is. */
function countingFinger(app, page) {
  const touch = new Touch(page);
  const finger = {
    taps: 0,
    async tap(...places) {
      for (const place of places) {
        finger.taps++;
        await touch.tap(place);
      }
    },
    holdRow() {
      finger.taps++;
      return touch.hold(app.byTestId('item-row').first());
    },
    async type(box, text) {
      await expect(app.box(box)).toBeFocused();
      await page.keyboard.type(text);
    },
  };
  return finger;
}

const expectCount = (app, count) =>
  expect(app.byTestId('item-count')).toHaveText(new RegExp(`^${count}\\b`));

async function holdingFound(app, page) {
  const finger = countingFinger(app, page);
  await finger.tap(app.box('Search'));
  await finger.type('Search', 'patrol');
  await expectCount(app, 40);
  await finger.holdRow();
  return finger;
}

test.beforeEach(({ app }) => openShelfOf(app, FIELDS, FIGURES));

test('40 figures that a search finds are put in Box 3, a new detail, within 8 taps', async ({
  app,
  page,
}) => {
  const finger = await holdingFound(app, page);
  await finger.tap(app.button('Select all 40'), app.button('Set field'));
  await finger.tap(app.button('Add a detail'), app.button('Stored in'));
  await finger.type('Stored in', 'Box 3');
  await finger.tap(app.button('Apply to 40 items'));
  await expect(app.byTestId('notice')).toContainText('Set “Stored in” on 40 items');
  expect(finger.taps).toBeLessThanOrEqual(MOST_TAPS);

  await page.reload();
  await app.fill({ Search: 'box 3' });
  await expectCount(app, 40);
});

test('a series is mended on 25 figures that a filter finds within 8 taps, and undone', async ({
  app,
  page,
}) => {
  const finger = countingFinger(app, page);
  await finger.tap(app.button(/^Filter/), app.control('checkbox', 'Loose'), app.button('Done'));
  await expectCount(app, 25);
  await finger.holdRow();
  await finger.tap(
    app.button('Select all 25'),
    app.button('Set field'),
    app.control('radio', 'Series'),
  );
  await finger.type('Series', 'Marvel');
  await expect(app.text('25 items will change. 25 hold another value now.')).toBeVisible();
  await finger.tap(app.button('Apply to 25 items'));
  await expect(app.byTestId('notice')).toContainText('Set “Series” on 25 items');
  expect(finger.taps).toBeLessThanOrEqual(MOST_TAPS);

  await app.fill({ Search: 'marvel' });
  await expectCount(app, 25);
  await finger.tap(app.button('Undo'));
  await expect(app.text('No matches')).toBeVisible();
});

test('40 figures move to a new collection within 8 taps, and a double tap moves them once', async ({
  app,
  page,
}) => {
  const finger = await holdingFound(app, page);
  await finger.tap(
    app.button('Select all 40'),
    app.button('Move'),
    app.box('Find or name a collection'),
  );
  await finger.type('Find or name a collection', 'Box 3');
  await finger.tap(app.button('New collection “Box 3”'));
  await expect(app.text('Everything fits.')).toBeVisible();
  await new Touch(page).doubleTap(app.button('Move 40 items'));
  await expect(app.byTestId('notice')).toContainText('Moved 40 items to Box 3');
  expect(finger.taps + 1).toBeLessThanOrEqual(MOST_TAPS);

  await finger.tap(app.button('Back'));
  await expect(app.button(/^Box 3, 40 items/)).toHaveCount(1);
  await finger.tap(app.button('Undo'));
  await expect(app.button(/^Shelf, 120 items/)).toBeVisible();
  await expect(app.button(/^Box 3/)).toBeHidden();
});
