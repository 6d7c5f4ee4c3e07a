const state = require('./state');

async function requestPermission(name) {
  state.permissionsAsked.push(name);
  const granted = state.permissions[name];
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
}

module.exports = { requestPermission };
