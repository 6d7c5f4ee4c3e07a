const { default: AxeBuilder } = require('@axe-core/playwright');

const { openShelfOf } = require('./support/backup');
const { expect, test } = require('./support/test');

const FIELDS = [
  { name: 'Name', type: 'text' },
  { name: 'Shelf', type: 'text' },
  { name: 'Value', type: 'number', decimals: 2 },
  { name: 'Notes', type: 'notes' },
];
const FIGURES = ['Ranger', 'Robot', 'Owl'].map((Name) => ({ Name, Shelf: 'Hall', Value: 10 }));

test.use({ hasTouch: true });

async function look(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  await page.screenshot({ path: `test-results/screens/history-${name}.png` });
}

test('a wrong value and a wrong Set field are put right later', async ({ app, page }) => {
  await openShelfOf(app, FIELDS, FIGURES);
  await expect(app.byTestId('item-row')).toHaveCount(3);
  await app.tap('Menu', /^Select/, /^Select all/, 'Set field');
  await app.control('radio', 'Shelf').click();
  await app.fill({ Shelf: 'Loft' });
  await app.tap(/^Apply/);

  await app.openItem('Ranger');
  await app.tap('Edit');
  await app.fill({ Shelf: 'Desk', Value: '1200', Notes: 'A crease on the lid. '.repeat(12) });
  await app.save();
  const line = app.control('img', /^Value over time: from 10.00 .* to 1,200.00/);
  await line.scrollIntoViewIfNeeded();
  await look(page, 'item');
  await app.tap('Back', 'Menu', 'Totals');
  await expect(app.control('img', /from 30.00 .* to 1,220.00/)).toBeVisible();
  await look(page, 'totals');
  await app.tap('Back');

  await app.openItem('Ranger');
  await app.tap('Menu', 'History');
  await expect(app.text('10.00 → 1,200.00')).toBeVisible();
  await look(page, 'changes');
  await app.button('Revert Value').dblclick();
  await expect(app.text('1,200.00 → 10.00')).toBeVisible();
  await expect(app.byTestId('history-entry')).toHaveCount(3);
  await app.tap('Back');
  await expect(app.button('Edit')).toBeVisible();
  await expect(line).toBeHidden();

  await app.tap('Back', 'Menu', 'Recent changes', 'Show the items');
  await expect(app.text('Hall → Loft')).toHaveCount(3);
  await app.tap('Revert “Set Shelf on 3 items”');
  await expect(app.text(/Reverted 2 items.* 1 item/)).toBeVisible();
  await look(page, 'recent');
  await app.tap('Undo');
  await expect(app.byTestId('history-action')).toHaveCount(3);
  await app.tap('Clear history', 'Clear');
  await expect(app.text('No changes yet')).toBeVisible();
});
