import { screen } from '@testing-library/react-native';

import { fieldSpec } from '@/catalog/template/templates';
import {
  control,
  maybeControl,
  openNewItem,
  openShelf,
  settle,
  tap,
  textBox,
  type,
  wait,
} from '@/testing/ui/app';
import {
  BACK_ZONE,
  distanceFromLeft,
  layOutSlider,
  pressAt,
  slide,
  swipeAsReader,
} from '@/testing/ui/standIns/fingers';

describe('a slider', () => {
  // Its track runs from 12 to 212, so a step is 20 wide.
  const WIDTH = 224;
  const slideShine = (...points) => slide('Shine slider', ...points);
  const shine = () => textBox('Shine').props.value;

  beforeEach(async () => {
    await openNewItem([], [fieldSpec('Shine', 'slider', { min: 0, max: 10, step: 1 })]);
    await layOutSlider('Shine slider', WIDTH);
  });

  test('follows the finger along its own track, and stops at the ends', async () => {
    await slideShine([12, 20], [40, 22], [152, 60]);
    expect(shine()).toBe('7');
    await slideShine([152, 20], [170, 20], [400, 20]);
    expect(shine()).toBe('10');
  });

  test('starts clear of the system’s Back swipe', () => {
    const slider = screen.getByLabelText('Shine slider');
    const [track] = slider.children;
    expect(distanceFromLeft(track)).toBeGreaterThanOrEqual(BACK_ZONE);
  });

  test('is set by a tap, even at its start', async () => {
    await slideShine([5, 20]);
    expect(shine()).toBe('0');
    await slideShine([72, 20]);
    expect(shine()).toBe('3');
  });

  test('is under the finger although it was laid out while its screen slid in', async () => {
    await layOutSlider('Shine slider', WIDTH, { isSlidingIn: true });
    await slideShine([12, 20], [40, 20], [152, 20]);
    expect(shine()).toBe('7');
    await slideShine([72, 20]);
    expect(shine()).toBe('3');
  });

  test('is moved by a screen reader’s swipes', async () => {
    await type('Shine', '4');
    for (const action of ['increment', 'increment', 'decrement'])
      await swipeAsReader(screen.getByLabelText('Shine slider'), action);
    expect(shine()).toBe('5');
  });

  test('keeps its value when a scroll starts on it', async () => {
    await type('Shine', '10');
    await slideShine([52, 20], [55, 35], [90, 200]);
    expect(shine()).toBe('10');
  });
});

describe('the second of two taps', () => {
  const SPOT = [300, 700];

  async function tapAt(name, point, thenMs) {
    await pressAt(control(name), point);
    await wait(thenMs);
  }

  async function isEditorOpenAfter(gapMs, point) {
    await openShelf();
    await tapAt('Add item', SPOT, gapMs);
    await tapAt('Cancel', point, 0);
    await settle();
    return maybeControl('Add a detail') !== null;
  }

  test('is ignored by a control that has just come under the finger', async () => {
    expect(await isEditorOpenAfter(200, [306, 692])).toBe(true);
  });

  test.each([
    ['a moment later', 450, SPOT],
    ['somewhere else', 200, [256, 700]],
  ])('counts %s', async (_when, gapMs, point) => {
    expect(await isEditorOpenAfter(gapMs, point)).toBe(false);
  });

  test('is ignored by a date’s box too', async () => {
    await openNewItem([], [fieldSpec('Bought', 'date')]);
    await tapAt('Today', SPOT, 100);
    await tapAt('Bought', SPOT, 500);
    expect(screen.queryByTestId('calendar-picker')).toBeNull();
    await tapAt('Bought', SPOT, 0);
    expect(screen.getByTestId('calendar-picker')).toBeOnTheScreen();
  });

  test('counts on the same control, unless that has become another', async () => {
    await openNewItem([], [fieldSpec('Boxed', 'checkbox')]);
    const boxed = () => screen.getByLabelText('Boxed');
    for (const isOn of [true, false, true]) {
      await pressAt(boxed(), SPOT);
      expect(boxed().props.accessibilityState.checked).toBe(isOn);
    }
    await tap('Record voice note');
    await tapAt('Pause', SPOT, 100);
    await tapAt('Resume', SPOT, 0);
    expect(control('Resume')).toBeVisible();
  });
});
