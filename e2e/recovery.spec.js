// A full disk and a damaged database, in the browser's own storage.
const fs = require('node:fs/promises');

const { backupOf, openShelfOf } = require('./support/backup');
const { photo } = require('./support/media');
const { expect, test } = require('./support/test');

/** Leaves the origin this much room, or with no figure its usual quota. */
async function leaveRoom(page, bytes) {
  const origin = new URL(page.url()).origin;
  const tools = (page.quotaTools ??= await page.context().newCDPSession(page));
  const { usage } = await tools.send('Storage.getUsageAndQuota', { origin });
  await tools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: bytes && usage + bytes });
}

/** `from` is a place in the database's file, or a text whose first page is meant. Ends with a launch. */
async function zeroDatabase(page, span) {
  // Another page of the same origin, where the database is not open.
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(async ({ from, length }) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of pool.values()) {
        const content = new TextDecoder('latin1').decode(
          await (await handle.getFile()).arrayBuffer(),
        );
        if (!content.startsWith('/catalog.db\0')) continue;
        const HEADER = 4096;
        const start = typeof from === 'string' ? content.indexOf(from) - HEADER : from;
        const writable = await handle.createWritable({ keepExistingData: true });
        const position = HEADER + start - (start % length);
        await writable.write({ type: 'write', position, data: new Uint8Array(length) });
        await writable.close();
      }
    }, span),
  ).toPass();
  await page.goto('/');
}

const asFile = (buffer) => ({ name: 'backup.zip', mimeType: 'application/zip', buffer });

test('a full disk during Restore or Save says so, and both work once there is room', async ({
  app,
  page,
}) => {
  const notes = (at) => `${at} `.repeat(9_000);
  const rows = Array.from({ length: 200 }, (_, at) => ({ Name: `Rex ${at}`, Notes: notes(at) }));
  const fields = [
    { name: 'Name', type: 'text' },
    { name: 'Notes', type: 'notes' },
  ];
  const backup = await backupOf(fields, rows);
  await app.addCollection('Wishlist');
  await expect(app.button(/^Wishlist, /)).toBeVisible();
  await leaveRoom(page, 1_000);
  // The browser grants room in advance to a file that is open.
  await page.reload();
  await app.tap('Settings');
  await app.upload('Restore backup', backup);
  await expect(page.getByRole('alert')).toContainText('Not enough storage');

  await app.tap('Back', /^Wishlist, /, 'Add item');
  await app.fill({ Name: 'Ranger', Notes: notes(1234) });
  await leaveRoom(page, 1);
  await app.tap('Save');
  await expect(page.getByRole('alert').last()).toContainText('Not enough storage');

  await leaveRoom(page);
  await app.save();
  await app.tap('Back', 'Settings');
  await app.upload('Restore backup', backup);
  await app.tap('OK', 'Back');
  await page.reload();
  await expect(app.button(/^Wishlist, 1 item/)).toBeVisible();
  await expect(app.button(/^Shelf, 200 items/)).toBeVisible();

  const usage = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
  expect(await usage()).toBeGreaterThan(5e6);
  await app.tap('Actions for Shelf', 'Delete', 'Delete collection');
  // 2 MB stay, as the reserve for deleting.
  await expect.poll(usage, { timeout: 60_000 }).toBeLessThan(3e6);
});

test('a restore whose pictures do not fit says so, and leaves none behind', async ({
  app,
  page,
}) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Ranger' });
  await app.upload('Choose photos', [await photo(page)]);
  await app.save();
  await app.tap('Back', 'Settings');
  const buffer = await fs.readFile(await (await app.download('Back up')).path());
  await page.reload();
  await leaveRoom(page, 1);
  await app.upload('Restore backup', asFile(buffer));
  await app.control('radio', 'Add as a copy').click();
  await app.tap('Restore 1 item');
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await app.expectFileCount(2);
});

test('a backup that met a full disk works once there is room, without a reload', async ({
  app,
  page,
}) => {
  await app.addCollection();
  await expect(app.button(/^Shelf, /)).toBeVisible();
  await leaveRoom(page, 1);
  await page.reload();
  await app.tap('Settings', 'Back up');
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await leaveRoom(page);
  expect((await app.download('Back up')).suggestedFilename()).toMatch(/\.zip$/);
});

test('a zeroed page costs its items, is told until dismissed, and a backup brings them back', async ({
  app,
  page,
}) => {
  const rows = Array.from({ length: 12 }, (_, at) => ({
    Name: `Rex ${at}`,
    Notes: `${at % 10} `.repeat(1_200),
  }));
  await openShelfOf(
    app,
    [
      { name: 'Name', type: 'text' },
      { name: 'Notes', type: 'notes' },
    ],
    rows,
  );
  await app.tap('Back', 'Settings');
  const buffer = await fs.readFile(await (await app.download('Back up')).path());
  await zeroDatabase(page, { from: '"Rex 7"', length: 8192 });
  await expect(app.text('3 items of Shelf')).toBeVisible();
  await app.tap('Later');
  await page.reload();
  await expect(app.button(/^Shelf, 9 items/)).toBeVisible();
  await app.tap(/^Some of the catalogue was lost/);
  await app.upload('Restore a backup', asFile(buffer));
  await app.tap('Restore 3 items', /^Some of the catalogue was lost/, 'Dismiss');
  await expect(app.button(/^Shelf, 12 items/)).toBeVisible();
  await expect(app.text('Some of the catalogue was lost')).toHaveCount(0);
});

test('a database with its header zeroed is set aside behind its PIN', async ({ app, page }) => {
  await app.startShelf();
  await app.tap('Add item');
  await app.fill({ Name: 'Ranger' });
  await app.upload('Choose photos', [await photo(page)]);
  await app.save();
  await app.tap('Back');
  await app.setPin('1234');
  const buffer = await fs.readFile(await (await app.download('Back up')).path());

  await zeroDatabase(page, { from: 0, length: 100 });
  await app.tap('Set aside and start again');
  await app.enterPin('1234');
  await app.upload('Restore a backup', asFile(buffer));
  await app.tap('OK');
  await page.reload();
  await app.enterPin('1234');
  await expect(app.button(/^Shelf, 1 item/)).toBeVisible();
  await app.tap('Settings');
  await expect(app.text('3 files')).toBeVisible();
  const setAside = await fs.readFile(await (await app.download('Share as ZIP')).path());
  expect(setAside.includes('Ranger')).toBe(true);
});
