// Listing makes a handle for each file. Thousands hold up the page, and its next load as they go.
import type { Folder } from './fileTypes';

// As text, since a worker's own script cannot be fetched once the browser has gone offline.
const SCRIPT = `onmessage = async ({ data: folder }) => {
  try {
    const root = await navigator.storage.getDirectory();
    const names = [];
    for await (const name of (await root.getDirectoryHandle(folder)).keys()) names.push(name);
    postMessage(names);
  } catch (error) {
    postMessage(error);
  }
}`;
const ADDRESS = URL.createObjectURL(new Blob([SCRIPT], { type: 'text/javascript' }));

export function listInWorker(folder: Folder): Promise<string[]> {
  const worker = new Worker(ADDRESS);
  return new Promise<string[]>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<string[] | DOMException>) =>
      Array.isArray(data) ? resolve(data) : reject(data);
    worker.onerror = () => reject(new Error('The browser could not list the app’s files.'));
    worker.postMessage(folder);
  }).finally(() => worker.terminate());
}
