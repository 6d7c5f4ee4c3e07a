const { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } = require('@zip.js/zip.js');

/** A backup of one collection, "Shelf", that has only the properties a backup must have. */
async function backupOf(fields, rows) {
  const instant = (second) => new Date(Date.UTC(2020, 0, 1, 0, 0, second)).toISOString();
  const dated = (second) => ({ createdAt: instant(second), updatedAt: instant(second) });
  const catalog = {
    format: 1,
    collections: [{ id: 'shelf', name: 'Shelf', ...dated(0) }],
    fields: fields.map((field, order) => ({
      id: field.name,
      collectionId: 'shelf',
      order,
      searchable: true,
      ...field,
    })),
    items: rows.map((values, index) => ({
      id: `item ${index}`,
      collectionId: 'shelf',
      values,
      ...dated(index),
    })),
    media: [],
  };
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  await zip.add('catalog.json', new Uint8ArrayReader(Buffer.from(JSON.stringify(catalog))));
  return {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(await zip.close()),
  };
}

async function openShelfOf(app, fields, rows) {
  await app.tap('Settings');
  await app.upload('Restore backup', await backupOf(fields, rows));
  await app.tap('OK', 'Back');
  await app.openCollection();
}

module.exports = { backupOf, openShelfOf };
