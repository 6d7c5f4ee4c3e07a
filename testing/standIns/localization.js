const state = require('./state');

module.exports = {
  getLocales() {
    const languageTag = state.locale ?? 'en-US';
    return [{ languageTag, decimalSeparator: (1.5).toLocaleString(languageTag)[1] }];
  },
};
