const { requestPermission } = require('./permissions');
const state = require('./state');

const resultOf = (assets) => ({ canceled: !assets, assets: assets ?? null });

async function launch(source, options) {
  state.pickerLaunches.push({ source, ...options });
  if (!state.permissions[source]) throw new Error(`Missing ${source} permission`);
  return resultOf(await state.picks.shift());
}

module.exports = {
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  launchCameraAsync: (options) => launch('camera', options),
  launchImageLibraryAsync: (options) => launch('library', options),
  async getPendingResultAsync() {
    const assets = state.interruptedPick;
    state.interruptedPick = null;
    return assets && resultOf(assets);
  },
};
