// Counts the writes to the database and to files, and breaks the one that a test has chosen.
const state = require('./state');

function requireAlive() {
  if (state.isKilled) throw new Error('The app was killed');
}

/** The error that this write meets, or null. Without `fullMessage` the write needs no space. */
function nextFault(fullMessage) {
  requireAlive();
  state.writes += 1;
  if (state.fault?.atWrite === state.writes) {
    const { kind } = state.fault;
    state.faultStruck = true;
    if (kind === 'fail') return new Error('disk I/O error');
    if (kind === 'full') state.isDiskFull = true;
    if (kind === 'kill') {
      state.isKilled = true;
      return new Error('The app was killed');
    }
  }
  return state.isDiskFull && fullMessage ? new Error(fullMessage) : null;
}

function countWrite(fullMessage) {
  const fault = nextFault(fullMessage);
  if (fault) throw fault;
}

module.exports = { requireAlive, nextFault, countWrite };
