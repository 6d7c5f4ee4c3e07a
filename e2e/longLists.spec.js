const { openShelfOf } = require('./support/backup');
const { expect, test } = require('./support/test');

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
    await page.waitForTimeout(1000);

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
