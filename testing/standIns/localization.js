const state = require('./state');

module.exports = {
  getLocales() {
    const languageTag = state.locale ?? 'en-US';
    const decimalSeparator = (1.5).toLocaleString(languageTag)[1];
    return [{ languageTag, decimalSeparator, currencyCode: state.currency ?? null }];
  },
};
