const fs = require('node:fs');
const path = require('node:path');

const { pathOf } = require('./fileSystem');
const state = require('./state');

module.exports = {
  async shareAsync(uri, { mimeType }) {
    const file = pathOf(uri);
    state.shared.push({ name: path.basename(file), mimeType, bytes: fs.readFileSync(file) });
  },
};
