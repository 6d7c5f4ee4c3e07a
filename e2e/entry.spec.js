// Entering figures with a finger: a haul, pasted values, and errors that must be seen.
const { expect, test: base } = require('./support/test');
const { Touch } = require('./support/touch');

/** Taps by name, and counts its taps. */
class Finger {
  taps = 0;

  constructor(app) {
    this.app = app;
    this.touch = new Touch(app.page);
  }

  async tap(...targets) {
    for (const target of targets) {
      this.taps++;
      await this.touch.tap(typeof target === 'string' ? this.app.button(target) : target);
    }
  }

  async enter(values) {
    for (const [name, text] of Object.entries(values)) {
      await this.tap(this.app.box(name));
      await expect(this.app.box(name)).toBeFocused();
      await this.app.box(name).fill(text);
    }
  }

  async save() {
    await this.tap('Save');
    await expect(this.app.button('Add a detail')).toBeHidden();
  }
}

const test = base.extend({ finger: ({ app }, provide) => provide(new Finger(app)) });
test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app, finger }) => {
  await app.startShelf();
  // By finger, so that a quick tap on the bar that takes its place is not half of a double tap.
  await finger.tap('Add item');
});

async function expectInSight(app, message) {
  const alert = app.page.getByRole('alert').filter({ hasText: message });
  await expect(alert).toBeInViewport({ ratio: 1 });
}

test('in a haul of eight, each figure after the second takes six taps', async ({
  app,
  page,
  finger,
}) => {
  const taps = [];
  for (let figure = 1; figure <= 8; figure++) {
    finger.taps = 0;
    await finger.tap('Take photo', 'Shutter', 'Done');
    await expect(app.button('Photos 1 of 1')).toBeVisible();
    await finger.enter({ Name: `Robot ${figure}`, Number: String(figure) });
    if (figure === 1) {
      await finger.enter({ Series: 'Galaxy Patrol', 'Purchase price': '12,50' });
      await finger.tap(app.control('checkbox', 'Mint'), 'Today');
    }
    if (figure === 2) {
      for (const name of ['Series', 'Condition', 'Purchase price', 'Purchase date'])
        await finger.tap(app.control('switch', `Pin ${name}`));
    }
    await expect(app.button('Save and add another')).toBeInViewport({ ratio: 1 });
    await finger.tap('Save and add another');
    await expect(app.box('Name')).toHaveValue('');
    taps.push(finger.taps);
  }
  expect(taps.slice(2)).toEqual(Array(6).fill(6));

  await finger.tap('Cancel');
  await expect(app.byTestId('item-count')).toHaveText('8 items');
  await page.reload();
  await app.openItem('Robot 8');
  for (const shown of ['Galaxy Patrol · #8', 'Mint', '12.50'])
    await expect(app.text(shown).last()).toBeVisible();
  await app.tap('Back', 'Add item');
  await expect(app.box('Series')).toHaveValue('Galaxy Patrol');
  await page.keyboard.type('Robot 9\n');
  await expect(app.box('Number')).toBeFocused();
});

test('a figure that is owned is shown, and looked at without losing the draft', async ({
  app,
  finger,
}) => {
  for (const [Name, Series, Number] of [
    ['Batman', 'DC Heroes', '1'],
    ['Spider-Man', '', ''],
    ['Gandalf the White', 'Rings', '845'],
  ]) {
    await app.fill({ Name, Series, Number });
    await finger.tap('Save and add another');
    await expect(app.box('Name')).toHaveValue('');
  }
  const card = app.byTestId('already-owned');
  await finger.enter({ Name: 'Batman' });
  await expect(card).toContainText('Already owned');
  await finger.enter({ Series: 'Batman 1966', Number: '1' });
  await expect(card).toBeHidden();
  await finger.enter({ Name: 'Spiderman' });
  await expect(card).toContainText('Already owned');
  await finger.enter({ Name: 'Gandalf White', Series: 'Rings', Number: '845' });
  await finger.tap(card, app.byTestId('match').getByRole('button', { name: /Gandalf the White/ }));
  await expect(app.control('heading', 'Gandalf the White')).toBeVisible();
  await finger.tap('Back');
  await expect(app.box('Name')).toHaveValue('Gandalf White');
  await finger.save();
  await finger.tap('View');
  await expect(app.control('heading', 'Gandalf White')).toBeVisible();
});

test('pasted values are read, and a shop’s name is suggested next time', async ({
  app,
  page,
  finger,
}) => {
  const pasted = {
    'Where I got it': 'eBay',
    'Place on the map': 'N 40° 26.767 W 79° 58.933',
    Link: 'Deal: Space Ranger https://example.com/d/2Io',
    "Seller's phone": '+49 30/123456',
    "Seller's email": 'mailto:sam@example.com',
  };
  for (const name of Object.keys(pasted)) await app.tap('Add a detail', name);
  await finger.enter({ Name: 'Robot', 'Purchase price': '1,2,3', Link: '19.99' });
  await finger.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([/Enter a number/, /http or https/]);
  await expect(app.box('Purchase price')).toHaveValue('1,2,3');
  await finger.enter({ 'Purchase price': 'US $12.99', ...pasted });
  await finger.save();
  await finger.tap('View');
  for (const link of ['https://example.com/d/2Io', '+49 30 123456', 'sam@example.com'])
    await expect(app.control('link', link)).toBeVisible();
  for (const shown of ['12.99', '40.446117, -79.982217'])
    await expect(app.text(shown)).toBeVisible();

  await finger.tap('Back', 'Add item', app.box('Where I got it'), 'Use eBay');
  await expect(app.box('Where I got it')).toHaveValue('eBay');
});

test('a lettered number is kept in one tap', async ({ app, finger }) => {
  await finger.enter({ Name: 'Robot', Number: 'SE' });
  await finger.tap('Save');
  await expectInSight(app, 'Enter a whole number');
  await finger.tap('Make Number a text field');
  await expect(app.page.getByRole('alert')).toBeHidden();
  await finger.save();
  await expect(app.byTestId('item-row')).toContainText('#SE');
});

test('the editor opens at the field that its address names, and with the title', async ({
  app,
  page,
}) => {
  await expect(page).toHaveURL(/\/edit/);
  await page.goto(`${page.url()}?title=Robot`);
  await expect(app.box('Name')).toHaveValue('Robot');
  await app.fill({ Notes: 'From the fair' });
  await app.save();
  await app.tap('View');
  await app.text('From the fair').click();
  await expect(app.box('Notes')).toBeFocused();
  await expect(app.box('Notes')).toBeInViewport({ ratio: 1 });
});

test.describe('an error is seen where it happens', () => {
  test('under a very long note', async ({ app, finger }) => {
    await app.fill({ Notes: 'A long story. '.repeat(4000), Name: 'Robot' });
    await finger.tap('Save');
    await expectInSight(app, 'Use at most 50,000 characters');
  });

  test('for a refused video, which Save then names', async ({ app, finger }) => {
    await app.fill({ Name: 'Robot' });
    await app.tap('Add a detail', 'Video');
    const chooser = app.page.waitForEvent('filechooser');
    await finger.tap('Library for Video');
    await app.box('Name').focus();
    const broken = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('no video') };
    await (await chooser).setFiles(broken);
    await expectInSight(app, 'clip.mp4');
    await finger.save();
    await expect(app.byTestId('notice')).toContainText('Saved “Robot” without 1 file');
  });

  test('in the field form, below its options and above them', async ({ app, finger }) => {
    await app.tap('Cancel', 'Menu', 'Edit template', /^Condition/);
    await app.fill({ 'Option 4': 'mint' });
    await app.box('Field name').focus();
    await finger.tap('Save');
    await expectInSight(app, 'Option 4: “mint” is already an option.');
    await app.fill({ 'Field name': 'Series', 'Option 4': 'Loose' });
    await app.control('switch', 'Searchable').scrollIntoViewIfNeeded();
    await finger.tap('Save');
    await expectInSight(app, 'There is already a field called “Series”.');
  });
});

test('on a small phone, series suggestions have the whole line and a rating keeps to one', async ({
  app,
  finger,
}) => {
  await finger.enter({ Name: 'Aang', Series: 'Avatar The Last Airbender' });
  await finger.tap('Add a detail', 'My rating', app.control('radio', '4 stars'));
  const tops = [app.control('radio', '4 stars'), app.button('Clear My rating')].map(
    async (control) => (await control.boundingBox()).y,
  );
  expect(new Set(await Promise.all(tops)).size).toBe(1);

  await finger.tap('Save and add another');
  await expect(app.box('Name')).toHaveValue('');
  await finger.enter({ Series: 'ava' });
  const suggestion = app.button('Use Avatar The Last Airbender');
  await suggestion.scrollIntoViewIfNeeded();
  await expect(suggestion).toBeInViewport({ ratio: 0.99 });
});
