// Reaches into the browser's stored media.

/** Runs in the page, and leaves `storedMedia()` there. */
function install() {
  window.storedMedia = async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('media', { create: true });
    const blobs = new Map();
    for await (const [name, handle] of folder) {
      // A file may be deleted between being listed and being read.
      const read = handle.getFile().then((file) => file.arrayBuffer());
      await read.then((bytes) => blobs.set(name, new Blob([bytes]))).catch(() => null);
    }
    return { blobs, folder };
  };
}

/** Runs `work` in the page, where it can call `storedMedia()`. */
async function withStoredMedia(page, work, argument) {
  await page.evaluate(install);
  return page.evaluate(work, argument);
}

module.exports = { withStoredMedia };
