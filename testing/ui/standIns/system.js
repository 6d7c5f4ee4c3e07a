// React Native's AppState and BackHandler, with the events that its own mocks never send.
function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const stateListeners = new Set();
const backListeners = new Set();

export const AppState = {
  currentState: 'active',
  addEventListener: (event, listener) =>
    subscribe(event === 'change' ? stateListeners : new Set(), listener),
};

export const BackHandler = {
  exitApp: jest.fn(),
  addEventListener: (_event, listener) => subscribe(backListeners, listener),
};

export function changeAppState(state) {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}

export function pressBackButton() {
  if (![...backListeners].reverse().some((listener) => listener())) BackHandler.exitApp();
}
