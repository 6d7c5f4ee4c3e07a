// Reaches into the browser's stored media: files, and small pictures as IndexedDB records.

/** Runs in the page, and leaves `storedMedia()` there. */
function install() {
  const answered = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

  window.storedMedia = async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('media', { create: true });
    const opening = indexedDB.open('media');
    opening.onupgradeneeded = () => opening.result.createObjectStore('smallPictures');
    const database = await answered(opening);
    const records = () =>
      database.transaction('smallPictures', 'readwrite').objectStore('smallPictures');
    const store = records();
    const [names, contents] = await Promise.all([store.getAllKeys(), store.getAll()].map(answered));
    const blobs = new Map(names.map((name, at) => [name, new Blob([contents[at]])]));
    for await (const [name, handle] of folder) {
      // A file may be deleted between being listed and being read.
      const read = handle.getFile().then((file) => file.arrayBuffer());
      await read.then((bytes) => blobs.set(name, new Blob([bytes]))).catch(() => null);
    }
    return { blobs, folder, clearRecords: () => answered(records().clear()) };
  };
}

/** Runs `work` in the page, where it can call `storedMedia()`. */
async function withStoredMedia(page, work, argument) {
  await page.evaluate(install);
  return page.evaluate(work, argument);
}

module.exports = { withStoredMedia };
