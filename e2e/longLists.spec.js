const { openShelfOf } = require('./support/backup');
const { expect, test } = require('./support/test');
const { Touch } = require('./support/touch');

const COUNT = 5000;
/** Several screens of rows, and far fewer than lie between two frames of a drag. */
const MOST_MOUNTED = 120;
const FIELDS = [{ name: 'Name', type: 'text' }];
// Some names take two lines, so that rows differ in height.
const FIGURES = Array.from({ length: COUNT }, (_, index) => ({
  Name: `Figure ${index}${index % 7 < 2 ? ' in the glow-in-the-dark convention edition' : ''}`,
}));

/** Moves to each share of the list's height in turn, one a frame. Returns the most rows mounted. */
function dragScrollbar(page, shares) {
  return page.evaluate(async (shares) => {
    const rows = () => document.querySelectorAll('[data-testid="item-row"],[aria-label="Loading"]');
    let list = document.querySelector('[data-testid="item-row"]');
    while (!/auto|scroll/.test(getComputedStyle(list).overflowY)) list = list.parentElement;
    let most = 0;
    for (const share of shares) {
      list.scrollTop = list.scrollHeight * share;
      await new Promise(requestAnimationFrame);
      most = Math.max(most, rows().length);
    }
    return most;
  }, shares);
}

async function numberInView(page) {
  const text = await page.evaluate(
    () => document.elementFromPoint(60, 400).closest('[data-testid="item-row"]')?.textContent,
  );
  return Number(/Figure (\d+)/.exec(text)?.[1]);
}

for (const view of ['List', 'Grid', 'Table']) {
  test(`the scroll bar of a long ${view.toLowerCase()} is true, and dragging it mounts few rows`, async ({
    app,
    page,
  }) => {
    await openShelfOf(app, FIELDS, FIGURES);
    await app.sortBy('Name', 'Ascending');
    await app.chooseView(view);
    await expect(app.control('dialog', 'View')).toHaveCount(0);

    await dragScrollbar(page, [0.5]);
    await expect.poll(() => numberInView(page)).toBeGreaterThan(COUNT * 0.35);
    expect(await numberInView(page)).toBeLessThan(COUNT * 0.65);

    const down = Array.from({ length: 21 }, (_, step) => step / 20);
    const mounted = await dragScrollbar(page, [...down, ...down.toReversed(), ...down]);
    expect(mounted).toBeLessThan(MOST_MOUNTED);
    await expect(async () => {
      await dragScrollbar(page, [1]);
      await expect(app.text(`Figure ${COUNT - 1}`)).toBeInViewport({ timeout: 500 });
    }).toPass();
  });
}

test('dragging the jump index with a mouse does not also open its list', async ({ app, page }) => {
  await openShelfOf(
    app,
    FIELDS,
    [...'ABCDEFGHIJKLMNOP'].map((Name) => ({ Name })),
  );
  await app.sortBy('Name', 'Ascending');
  const handle = app.button('Jump to a group');
  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(370, page.viewportSize().height - 20, { steps: 60 });
  await page.mouse.up();
  await expect(app.text(/^P$/).last()).toBeInViewport();
  await handle.click();
  await expect(app.byTestId('jump-stop')).toHaveCount(16);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  const WAVE_FIELDS = ['Name', 'Series', 'Stored in', 'Gift from'].map((name) => ({
    name,
    type: 'text',
    showInList: true,
  }));
  // 290 waves of ten, and a hundred figures without a series.
  const WAVES = Array.from({ length: 3000 }, (_, index) => ({
    Name: `Figure ${index}`,
    ...(index < 2900 && { Series: `Wave ${Math.floor(index / 10)}` }),
  }));

  async function openWaves(app) {
    await openShelfOf(app, WAVE_FIELDS, WAVES);
    await app.sortBy('Series', 'Ascending');
  }

  /** The heading that is drawn uppermost, and the first title that shows whole under it. */
  const atTop = (page) =>
    page.evaluate(() => {
      const uncovered = (id) =>
        [...document.querySelectorAll(`[data-testid="${id}"]`)]
          .map((node) => ({ node, box: node.getBoundingClientRect() }))
          .filter(({ node, box }) =>
            node.contains(document.elementFromPoint(box.x + 5, box.y + box.height / 2)),
          )
          .sort((one, other) => one.box.y - other.box.y || one.box.x - other.box.x)[0]?.node
          .textContent;
      return [uncovered('group-header')?.replace(/\s/g, ' '), uncovered('item-title')];
    });

  test('the jump index lands on a group in every view, and a change of view stays there', async ({
    app,
    page,
  }) => {
    const touch = new Touch(page);
    const handle = app.button('Jump to a group');
    await openWaves(app);
    for (const view of ['List', 'Grid', 'Table']) {
      await app.chooseView(view);
      await touch.tap(handle);
      await touch.tap(app.button('No series · 100'));
      await expect.poll(() => atTop(page)).toEqual(['No series · 100', 'Figure 2900']);

      await touch.down(handle);
      await touch.move({ dy: -200 });
      await touch.move({ dx: -120 });
      const bubble = app.byTestId('jump-bubble');
      const wave = Number(/Wave (\d+)10 items/.exec(await bubble.textContent())[1]);
      await touch.move({ dy: -36 });
      await expect(bubble).toContainText(`Wave ${wave - 2}`);
      await touch.up();
      await expect
        .poll(() => atTop(page))
        .toEqual([`Wave ${wave - 2} · 10`, `Figure ${(wave - 2) * 10}`]);
    }

    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 4 * 44);
    await expect.poll(async () => (await atTop(page))[1]).toMatch(/4$/);
    const place = await atTop(page);
    for (const view of ['Grid', 'Large grid', 'List']) await app.chooseView(view);
    await expect.poll(() => atTop(page)).toEqual(place);
  });

  test('turning the phone keeps the place and a whole tile in view', async ({ app, page }) => {
    await openWaves(app);
    for (const view of ['List', 'Large grid', 'Table']) {
      await app.chooseView(view);
      await app.tap('Jump to a group', 'No series · 100');
      await expect.poll(() => atTop(page)).toEqual(['No series · 100', 'Figure 2900']);
      for (const [width, height] of [
        [844, 390],
        [390, 844],
      ]) {
        await page.setViewportSize({ width, height });
        await expect(app.text(/^Figure 2900$/)).toBeInViewport({ ratio: 1 });
        await expect.poll(async () => (await atTop(page))[1]).toBe('Figure 2900');
      }
    }
  });

  test('the table’s title column stays as the rest slides, and its last row clears the + button', async ({
    app,
    page,
  }) => {
    const touch = new Touch(page);
    await openWaves(app);
    await app.chooseView('Table');
    await touch.swipe(app.text(/^Figure 5$/), { dx: -70 });
    const leftOf = async (locator) => (await locator.boundingBox()).x;
    await expect.poll(() => leftOf(app.button(/^Series column/))).toBeLessThan(120);
    await expect.poll(() => leftOf(app.text(/^Figure 5$/))).toBeCloseTo(13, 0);

    await app.sortBy('Gift from', 'Ascending');
    await expect(app.button(/^Gift from column/)).toBeInViewport({ ratio: 0.99 });
    const last = app.text(/^Figure 2999$/);
    await expect(async () => {
      await dragScrollbar(page, [1]);
      const [row, plus] = [
        await last.boundingBox({ timeout: 500 }),
        await app.button('Add item').boundingBox(),
      ];
      expect(row.y + row.height).toBeLessThan(plus.y);
    }).toPass();
  });

  test('a hold selects, a swipe does not, and the browser’s Back leaves selecting', async ({
    app,
    page,
  }) => {
    const touch = new Touch(page);
    await openWaves(app);
    const held = app.text(/^Figure 1$/);
    await held.hover();
    const place = await held.boundingBox();
    await touch.hold(held);
    await expect(app.text('1 selected')).toBeVisible();
    expect(await held.boundingBox()).toEqual(place);
    await touch.tap(app.text(/^Figure 3$/));
    await expect(app.text('2 selected')).toBeVisible();
    await touch.drag(app.text(/^Figure 5$/), { x: 100, y: 300 }, 0);
    await expect(app.text('2 selected')).toBeVisible();
    await touch.tap(app.button('Select all 3,000'));
    await expect(app.text('3,000 selected')).toBeVisible();
    await page.goBack();
    await expect(app.button('Add item')).toBeVisible();
  });
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a search typed far down the list keeps the cursor, until the list is dragged', async ({
    app,
    page,
  }) => {
    await openShelfOf(app, FIELDS, FIGURES.slice(0, 200));
    await expect(app.byTestId('item-row').first()).toBeVisible();
    await dragScrollbar(page, [0.5]);
    await app.box('Search').pressSequentially('glow', { delay: 200 });
    await expect(app.box('Search')).toHaveValue('glow');
    await new Touch(page).swipe({ x: 150, y: 500 }, { dy: -200 });
    await expect(app.box('Search')).not.toBeFocused();
  });
});
