// The sheet reads its file only when the collector sends it, and resolves alike when dismissed.
const fs = require('node:fs');
const path = require('node:path');

const { pathOf } = require('./fileSystem');
const state = require('./state');

module.exports = {
  async shareAsync(uri, { mimeType }) {
    const file = pathOf(uri);
    fs.accessSync(file);
    const sends = await (state.shareAnswers.shift() ?? true);
    if (!sends || !fs.existsSync(file)) return;
    state.shared.push({ name: path.basename(file), mimeType, bytes: fs.readFileSync(file) });
  },
};
