// Runs the whole app and acts on it as a collector does: by role and accessible name.
import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Animated } from 'react-native';
import InstantAnimated from 'react-native/Libraries/Animated/AnimatedMock';

import { App } from '@/app/App';
import { createShelf, launch, saveItems } from '@/testing/catalog';
import phone from '@/testing/phone';

import { audio } from './standIns/audio';
import { changeAppState, pressBackButton } from './standIns/system';

/** Enough for a query to be delivered and drawn, and for a sheet to close. */
const SETTLE_STEPS_MS = [0, 0, 20, 20, 60, 250];

let complaints;

beforeEach(() => {
  // A transition on the native driver would leave its screen transparent here.
  jest.spyOn(Animated, 'timing').mockImplementation(InstantAnimated.timing);
  jest.spyOn(Animated, 'spring').mockImplementation(InstantAnimated.spring);
  audio.reset();
  setOnline(true);
  complaints = jest.spyOn(console, 'error');
});

afterEach(() => {
  jest.useRealTimers();
  const { calls } = complaints.mock;
  jest.restoreAllMocks();
  expect(calls).toEqual([]);
});

/** For a test in which React is meant to report a crash. */
export function expectCrashReports() {
  complaints.mockImplementation(() => complaints.mockClear());
}

export async function settle() {
  for (const ms of SETTLE_STEPS_MS) await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Lets time pass, drawing once a minute and at the end. */
export async function wait(ms) {
  for (let left = ms; left > 0; left -= 60_000)
    await act(() => jest.advanceTimersByTime(Math.min(left, 60_000)));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** No frame is drawn until the returned step is called. */
export function holdFrames() {
  const waiting = [];
  const frames = jest.spyOn(global, 'requestAnimationFrame').mockImplementation((draw) => {
    waiting.push(draw);
  });
  return async () => {
    frames.mockRestore();
    waiting.forEach((draw) => requestAnimationFrame(draw));
    await settle();
  };
}

export async function openApp() {
  phone.relaunch();
  if (!setTimeout.clock)
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await render(<App />);
  await settle();
}

/** The process dies with no chance to write anything, and the app is opened again. */
export async function killAndReopen() {
  phone.state.isKilled = true;
  await screen.unmount();
  await settle();
  await openApp();
}

/** Stores a collection without going through the screens. Returns its id and its items' ids. */
export async function givenShelf(items = [], specs = undefined, name = undefined) {
  await launch();
  const shelf = await createShelf(specs, name);
  return { shelf, ids: await saveItems(shelf, items) };
}

export async function openShelf(items, specs) {
  const stored = await givenShelf(items, specs);
  await openApp();
  await tap(/^Shelf, /);
  return stored;
}

export async function openNewItem(items, specs) {
  const stored = await openShelf(items, specs);
  await tap('Add item');
  return stored;
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });
export const maybeControl = (name, role = 'button') => screen.queryByRole(role, { name });

export function textBox(label) {
  const boxes = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
  expect(boxes).toHaveLength(1);
  return boxes[0];
}

export async function fire(element, event, ...args) {
  await fireEvent(element, event, ...args);
  await settle();
}

export const tap = (name, role) => fire(control(name, role), 'press');
export const tick = (name) => tap(name, 'checkbox');
export const select = (name) => tap(name, 'radio');

export async function tapAll(...names) {
  for (const name of names) await tap(name);
}

/** Opens a field that a long form shows as a small control. Any other is left as it is. */
export async function unfold(name) {
  const folded = screen.queryAllByTestId('folded-field');
  const control = folded.find(({ props }) => props.accessibilityLabel === name);
  if (control) await fire(control, 'press');
}

export async function type(label, text) {
  await unfold(label);
  await fireEvent(textBox(label), 'focus');
  await fire(textBox(label), 'changeText', text);
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

export const textsOf = (testId) => screen.queryAllByTestId(testId).map(textOf);
export const alerts = () => screen.queryAllByRole('alert').map(textOf);

/** FlashList recycles its cells, so their order on screen is in their positions. */
export function titles() {
  const placeOf = (node) => {
    let cell = node;
    while (cell.props.index === undefined) cell = cell.parent;
    return cell.props.index;
  };
  return screen
    .queryAllByTestId('item-title')
    .sort((one, other) => placeOf(one) - placeOf(other))
    .map(textOf);
}

export const openItem = (title) => tap(new RegExp(title));

export function picturesIn(element) {
  return within(element)
    .queryAllByTestId('picture', { includeHiddenElements: true })
    .map(({ props }) => props.source.uri.split('/').pop());
}

export async function sortBy(field, direction) {
  await tap(/^Sort: /);
  await select(field);
  await select(direction);
  await tap('Done');
}

/** Fills in the open field form. */
export async function describeField(name, typeLabel, settings = {}) {
  await type('Field name', name);
  await tap(/^Type: /);
  await select(typeLabel);
  for (const [label, text] of Object.entries(settings)) await type(label, text);
}

export function setOnline(isConnected) {
  useNetInfo.mockReturnValue({ isConnected });
}

export async function leaveApp() {
  await act(() => {
    audio.suspend();
    changeAppState('background');
  });
  await settle();
}

export async function returnAfter(ms) {
  await wait(ms);
  await act(() => {
    audio.wake();
    changeAppState('active');
  });
  await settle();
}

export async function pressAndroidBack() {
  await act(pressBackButton);
  await settle();
}
