// Puts the stand-ins in place of the phone's native modules, and gives each test a new phone.
const phone = require('./phone');

jest.mock('../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./standIns/sqlite'));
jest.mock('../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-crypto', () => require('./standIns/crypto'));
jest.mock('expo-document-picker', () => require('./standIns/documentPicker'));
jest.mock('expo-file-system', () => require('./standIns/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./standIns/fileSystem'));
jest.mock('expo-image-manipulator', () => require('./standIns/imageManipulator'));
jest.mock('expo-image-picker', () => require('./standIns/imagePicker'));
jest.mock('expo-linking', () => require('./standIns/linking'));
jest.mock('expo-localization', () => require('./standIns/localization'));
jest.mock('expo-location', () => require('./standIns/location'));
jest.mock('expo-print', () => require('./standIns/print'));
jest.mock('expo-screen-capture', () => require('./standIns/screenCapture'));
jest.mock('expo-secure-store', () => require('./standIns/secureStore'));
jest.mock('expo-sharing', () => require('./standIns/sharing'));

// Like a browser, Node has streams that phones lack.
require('@/device/files/installStreams.web');

phone.state.skipsSync = true;
beforeEach(phone.reset);
afterAll(phone.dispose);
