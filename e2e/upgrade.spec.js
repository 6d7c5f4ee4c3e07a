// The frozen catalogue of release 1.1.0, stored as that release stored it in a browser.
const fs = require('node:fs');
const path = require('node:path');

const { expect, test } = require('./support/test');

const fixture = (...names) => path.join(__dirname, '../testing/fixtures/1.1.0/documents', ...names);
const numbersIn = (...names) => [...fs.readFileSync(fixture(...names))];

/** Runs in a page of the app's origin where the database is not open. */
async function install({ database, media }) {
  const root = await navigator.storage.getDirectory();
  async function write(handle, position, bytes) {
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.truncate(position);
    await writable.write({ type: 'write', position, data: new Uint8Array(bytes) });
    await writable.close();
  }
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    if ((await (await handle.getFile()).text()).startsWith('/catalog.db\0'))
      await write(handle, 4096, database);
  }

  const opening = indexedDB.open('media');
  opening.onupgradeneeded = () => opening.result.createObjectStore('smallPictures');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const folder = await root.getDirectoryHandle('media', { create: true });
  for (const [name, bytes] of media) {
    if (name.endsWith('.webm'))
      await write(await folder.getFileHandle(name, { create: true }), 0, bytes);
    else {
      const transaction = opening.result.transaction('smallPictures', 'readwrite');
      transaction.objectStore('smallPictures').put(new Uint8Array(bytes), name);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    }
  }
  opening.result.close();
}

test('the pictures that 1.1.0 kept in IndexedDB become files, and that store goes', async ({
  app,
  page,
}) => {
  const media = fs.readdirSync(fixture('media')).map((name) => [name, numbersIn('media', name)]);
  await expect(app.text('No collections yet')).toBeVisible();
  await page.goto('/metadata.json');
  // A browser's database has no write-ahead log, which these two bytes of the header name.
  const database = numbersIn('SQLite', 'catalog.db').fill(1, 18, 20);
  await expect(() => page.evaluate(install, { database, media })).toPass();

  await page.goto('/');
  await app.enterPin('1234');
  await expect(app.button(/, 2 items/)).toBeVisible();
  const lengths = (files) => files.map(([name, { length }]) => [name, length]).sort();
  const stored = await app.storedFiles();
  expect(lengths(Object.entries(stored))).toEqual(lengths(media));
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
});
