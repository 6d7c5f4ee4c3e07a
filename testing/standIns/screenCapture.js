const state = require('./state');

const setHidden = (isHidden) => async () => void (state.isHiddenFromSwitcher = isHidden);

module.exports = {
  enableAppSwitcherProtectionAsync: setHidden(true),
  disableAppSwitcherProtectionAsync: setHidden(false),
  preventScreenCaptureAsync: setHidden(true),
  allowScreenCaptureAsync: setHidden(false),
};
