const { requireAlive } = require('./faults');
const state = require('./state');

module.exports = {
  async setItemAsync(key, value) {
    requireAlive();
    state.keychain.set(key, value);
  },
  async getItemAsync(key) {
    return state.keychain.get(key) ?? null;
  },
  async deleteItemAsync(key) {
    requireAlive();
    state.keychain.delete(key);
  },
};
