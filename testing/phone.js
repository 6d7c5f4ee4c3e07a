// Controls the stand-in phone. It needs no test runner, so the benchmarks use it too.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { cacheFile } = require('./standIns/fileSystem');
const { jpegBytes, videoBytes } = require('./standIns/mediaFormats');
const state = require('./standIns/state');

/** Ends any fault and frees the disk. */
function mend() {
  Object.assign(state, { fault: null, isDiskFull: false, isKilled: false });
}

/** Ends the app's process: an open transaction is lost, and files stay as they are. */
function relaunch() {
  state.connections?.splice(0).forEach((connection) => connection.close());
  mend();
}

function dispose() {
  relaunch();
  if (state.root) fs.rmSync(state.root, { recursive: true, force: true });
}

/** A new phone with nothing installed. */
function reset() {
  dispose();
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'));
  Object.assign(state, {
    root,
    documents: path.join(root, 'documents'),
    cache: path.join(root, 'cache'),
    provider: path.join(root, 'provider'),
    providerCanSeek: true,
    picksFolder: false,
    addressesParsed: 0,
    cachedFiles: 0,
    connections: [],
    writes: 0,
    faultStruck: false,
    keychain: new Map(),
    locale: 'en-US',
    region: null,
    currency: null,
    permissions: { camera: true, library: true, microphone: true, location: true },
    permissionsAsked: [],
    picks: [],
    pickerLaunches: [],
    interruptedPick: null,
    documentPicks: [],
    shareAnswers: [],
    shared: [],
    printAnswers: [],
    printed: [],
    openedLinks: [],
    canOpenLinks: true,
    isHiddenFromSwitcher: false,
    hasLocationServices: true,
    position: { lat: 47.979, lng: -122.2021 },
    lastKnownPosition: null,
  });
  for (const folder of [state.documents, state.cache, state.provider]) fs.mkdirSync(folder);
}

/** Breaks the nth write from now: 'fail' breaks that one, 'full' and 'kill' those after it too. */
function breakWrite(kind, nth = 1) {
  Object.assign(state, { fault: { kind, atWrite: state.writes + nth }, faultStruck: false });
}

/** As iOS does when it updates the app. */
function moveDocuments() {
  relaunch();
  const moved = `${state.documents}-moved`;
  fs.renameSync(state.documents, moved);
  state.documents = moved;
}

function filesUnder(folder) {
  if (!fs.existsSync(folder)) return [];
  const names = fs.readdirSync(folder, { recursive: true });
  return Array.from(names)
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .sort();
}

const mediaPath = (name = '') => path.join(state.documents, 'media', name);

function photo({ width = 4000, height = 3000, fileName = 'photo.jpg', comment = fileName } = {}) {
  const uri = cacheFile('jpg', jpegBytes({ width, height, comment }));
  return { uri, fileName, mimeType: 'image/jpeg', width, height };
}

function video({ durationMs = 5000, width = 1920, height = 1080, fileName = 'video.mp4' } = {}) {
  const uri = cacheFile('mp4', videoBytes({ durationMs, width, height }));
  return { uri, fileName, mimeType: 'video/mp4', duration: durationMs, width, height };
}

function unreadableFile(fileName = 'broken.jpg') {
  return { uri: cacheFile('jpg', 'not a picture'), fileName, mimeType: 'image/jpeg' };
}

/** Takes each file's content by its name. With nothing queued, the collector cancels. */
function willPickDocuments(contents) {
  state.documentPicks.push(Object.entries(contents).map(([name, content]) => ({ name, content })));
}

/** The next share sheet stays up until the returned step sends its file. */
function willLeaveShareSheetOpen() {
  let answer;
  state.shareAnswers.push(new Promise((resolve) => (answer = resolve)));
  return () => answer(true);
}

module.exports = {
  state,
  reset,
  relaunch,
  dispose,
  mend,
  breakWrite,
  fillDisk: () => void (state.isDiskFull = true),
  moveDocuments,
  deny: (permission) => void (state.permissions[permission] = false),
  allow: (permission) => void (state.permissions[permission] = true),
  photo,
  video,
  unreadableFile,
  cacheFile,
  /** What the camera or the library returns next. With nothing queued, the collector cancels. */
  willPick: (...assets) => void state.picks.push(assets),
  willPickDocument: (content, name = 'picked.zip') => willPickDocuments({ [name]: content }),
  willPickDocuments,
  willDismissShareSheet: () => void state.shareAnswers.push(false),
  willLeaveShareSheetOpen,
  databasePath: () => path.join(state.documents, 'SQLite', 'catalog.db'),
  mediaPath,
  mediaFiles: () => filesUnder(mediaPath()),
  cacheFiles: () => filesUnder(state.cache),
  allFiles: () => filesUnder(state.root),
};
