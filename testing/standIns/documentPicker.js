const { cacheFile } = require('./fileSystem');
const state = require('./state');

module.exports = {
  async getDocumentAsync() {
    const content = state.documentPicks.shift();
    if (content === undefined) return { canceled: true, assets: null };
    return { canceled: false, assets: [{ uri: cacheFile('zip', content), name: 'picked.zip' }] };
  },
};
