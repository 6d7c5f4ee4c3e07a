const state = require('./state');

module.exports = {
  /** As on an iPhone, the separators are the region's, which may not be the language's. */
  getLocales() {
    const languageTag = state.locale ?? 'en-US';
    const parts = new Intl.NumberFormat(state.region ?? languageTag).formatToParts(12_345.5);
    const mark = (wanted) => parts.find(({ type }) => type === wanted).value;
    return [
      {
        languageTag,
        decimalSeparator: mark('decimal'),
        digitGroupingSeparator: mark('group'),
        currencyCode: state.currency ?? null,
      },
    ];
  },
};
