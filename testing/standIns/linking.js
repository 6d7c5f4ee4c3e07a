const state = require('./state');

module.exports = {
  createURL: (path) => `catalog://${path.replace(/^\//, '')}`,
  async openURL(url) {
    if (!state.canOpenLinks) throw new Error(`Unable to open URL: ${url}`);
    state.openedLinks.push(url);
    return true;
  },
  openSettings: async () => void state.openedLinks.push('app-settings:'),
};
