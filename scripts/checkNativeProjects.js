// Generates the Android and iOS projects in a temporary folder and checks what they ask for.
// Permissions that Gradle merges in from Maven dependencies are out of its sight.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { AndroidConfig, IOSConfig, XML } = require('expo/config-plugins');

const ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'scripts'];

const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'location fields',
  ACCESS_FINE_LOCATION: 'location fields',
  ACCESS_NETWORK_STATE: "the map's offline banner",
  CAMERA: 'photos, videos and barcodes',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture registers for it at launch on Android 14 and later',
  INTERNET: 'map tiles',
  MODIFY_AUDIO_SETTINGS: 'playing voice notes through the loudspeaker',
  RECORD_AUDIO: 'voice notes',
  VIBRATE: 'haptics',
  WRITE_EXTERNAL_STORAGE: 'expo-image-picker refuses the camera without it before Android 10',
};

const IOS_PURPOSES = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function expoTool(bin, args, cwd) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${bin}`), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function prebuild(folder) {
  for (const name of PREBUILD_INPUTS)
    fs.cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  expoTool('cli', ['prebuild', '--no-install'], folder);
}

/** The libraries that autolinking builds into the Android app. */
function androidLibraries() {
  const ask = (command) =>
    JSON.parse(expoTool('autolinking', [command, '--platform', 'android', '--json'], ROOT));
  const { modules, configuration } = ask('resolve');
  const fromSource = (configuration?.buildFromSource ?? []).map((name) => RegExp(`^${name}$`));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(ask('react-native-config').dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ].map(({ name, sourceDir, publication }) => ({
    sourceDir,
    isPrebuilt: Boolean(publication) && !fromSource.some((pattern) => pattern.test(name)),
  }));
}

const filesOf = (libraries, name) =>
  libraries
    .map(({ sourceDir }) => path.join(sourceDir, name))
    .filter((file) => fs.existsSync(file));

const textOf = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

const readXml = (file) => XML.readXMLAsync({ path: file });

async function checkAndroidPermissions(main, libraries) {
  const files = [
    path.join(main, 'AndroidManifest.xml'),
    ...filesOf(libraries, 'src/main/AndroidManifest.xml'),
  ];
  const requests = (await Promise.all(files.map(readXml)))
    .flatMap(({ manifest }) => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
    .flatMap((entries) => entries ?? [])
    .map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      isRemoved: $['tools:node'] === 'remove',
    }));
  const removed = requests.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const merged = new Set(
    requests.map(({ name }) => name).filter((name) => !removed.includes(name)),
  );
  assert.deepEqual([...merged].sort(), Object.keys(ANDROID_PERMISSIONS));
}

async function checkAndroidApplication(main) {
  const manifest = await readXml(path.join(main, 'AndroidManifest.xml'));
  const { $: settings, service } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(service, undefined, 'The app declares a service');
  assert.equal(settings['android:supportsRtl'], 'false', 'The layout would be mirrored');
  assert.equal(settings['android:allowBackup'], 'true', 'Transfer needs allowBackup');

  const rules = (setting, folder) =>
    readXml(path.join(main, 'res', folder, `${settings[setting].replace('@xml/', '')}.xml`));
  const attributes = (entries = []) => entries.map(({ $ }) => ({ ...$ }));
  // The database and the media both live in the app's files folder.
  const catalogue = { domain: 'file', path: '.' };
  const assertNothingKept = ({ include, exclude }) => {
    assert.equal(include, undefined, 'Cloud backup includes something');
    assert.deepEqual(
      attributes(exclude).map(({ domain, path: excluded }) => `${domain}/${excluded}`),
      ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.'],
    );
  };

  const since12 = (await rules('android:dataExtractionRules', 'xml'))['data-extraction-rules'];
  assertNothingKept(since12['cloud-backup'][0]);
  assert.deepEqual(attributes(since12['device-transfer'][0].include), [catalogue]);
  const since9 = (await rules('android:fullBackupContent', 'xml-v28'))['full-backup-content'];
  assert.deepEqual(attributes(since9.include), [
    { ...catalogue, requireFlags: 'deviceToDeviceTransfer' },
  ]);
  assertNothingKept((await rules('android:fullBackupContent', 'xml'))['full-backup-content']);
}

/** ML Kit reports to Google. Only expo-camera may name it, and only behind its two switches. */
function checkNoMlKit(folder, libraries) {
  const ML_KIT = /mlkit|play-services-code-scanner/i;
  const isSwitched = (line) => /^\s*add\(\w+DependencyConfiguration, /.test(line);
  for (const library of libraries) {
    const lines = ['build.gradle', 'build.gradle.kts']
      .flatMap((name) => filesOf([library], name))
      .flatMap((file) => textOf(file).split('\n'))
      .filter((line) => ML_KIT.test(line));
    const isLinked = lines.some((line) => library.isPrebuilt || !isSwitched(line));
    assert.ok(!isLinked, `ML Kit is linked by ${library.sourceDir}`);
  }
  const properties = textOf(folder, 'android/gradle.properties').split('\n');
  for (const scanner of ['barcode', 'document']) {
    const isOff = properties.includes(`expo.camera.${scanner}-scanner-enabled=false`);
    assert.ok(isOff, `ML Kit is linked by expo-camera's ${scanner} scanner`);
  }
  assert.match(
    textOf(folder, 'android/app/src/main/AndroidManifest.xml'),
    /mlkit\.vision\.DEPENDENCIES" tools:node="remove"/,
    'Google Play is asked to fetch ML Kit',
  );
  const pods = JSON.parse(textOf(folder, 'ios/Podfile.properties.json'));
  assert.equal(pods['expo.camera.barcode-scanner-enabled'], 'false', 'iOS links a scanner');
}

function checkIos(folder) {
  const info = fs.readFileSync(IOSConfig.Paths.getInfoPlistPath(folder), 'utf8');
  const purposes = [
    ...info.matchAll(/<key>(\w*UsageDescription\w*)<\/key>\s*(?:<string>([^<]*))?/g),
  ];
  assert.deepEqual(purposes.map(([, key]) => key).sort(), IOS_PURPOSES);
  for (const [, key, text] of purposes)
    assert.doesNotMatch(text, /^$|^Allow |\$\(/, `${key} does not say what the access is for`);
  assert.ok(!info.includes('UIBackgroundModes'), 'The app asks to run in the background');
  for (const file of IOSConfig.Paths.getAllEntitlementsPaths(folder))
    assert.doesNotMatch(fs.readFileSync(file, 'utf8'), /<key>/, 'The app has an entitlement');
}

async function main() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'native-projects-'));
  try {
    prebuild(folder);
    const androidMain = path.join(folder, 'android/app/src/main');
    const libraries = androidLibraries();
    await checkAndroidPermissions(androidMain, libraries);
    checkNoMlKit(folder, libraries);
    await checkAndroidApplication(androidMain);
    checkIos(folder);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
  for (const [name, reason] of Object.entries(ANDROID_PERMISSIONS))
    console.log(`Android ${name}: ${reason}`);
  console.log(`iOS ${IOS_PURPOSES.join(', ')}`);
  console.log(
    'No background modes and no ML Kit. Android cloud backup is off and phone transfer is on.',
  );
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
