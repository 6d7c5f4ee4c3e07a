// Config plugin: expo-camera's own plugin can leave out its barcode scanner, but not its document
// scanner or the manifest entry that makes Google Play fetch one. Both are ML Kit, which reports to
// Google. The properties count only because package.json has the module built from source.
const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

function leaveOutDocumentScanner(config) {
  config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    config.modResults,
    'expo.camera.document-scanner-enabled',
    'false',
  );
  return config;
}

function fetchNoScanner(config) {
  const name = 'com.google.mlkit.vision.DEPENDENCIES';
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
  (application['meta-data'] ??= []).push({ $: { 'android:name': name, 'tools:node': 'remove' } });
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withGradleProperties(config, leaveOutDocumentScanner), fetchNoScanner);
