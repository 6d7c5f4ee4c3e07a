// Touches as the phones report them, to React Native's responders and to gesture-handler.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, View } from 'react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

/** Where the view under test stands on the page. Points are given from its corner. */
const CORNER = { x: 25, y: 140 };
const SLIDE_IN = Platform.OS === 'ios' ? 390 : 96;

/** The system, or on iOS the navigator, takes a drag that starts this near the left side. */
export const BACK_ZONE = Platform.OS === 'android' ? 40 : 20;

/** The least that a view stands in from the side: the margins and padding around it, added up. */
export function distanceFromLeft(view) {
  const leftOf = (style, kind) => {
    const all = StyleSheet.flatten(style) ?? {};
    return Number(all[`${kind}Left`] ?? all[`${kind}Horizontal`] ?? all[kind]) || 0;
  };
  let distance = leftOf(view.props.style, 'margin');
  for (let around = view.parent; around; around = around.parent) {
    const { style, contentContainerStyle } = around.props;
    distance +=
      leftOf(style, 'margin') + leftOf(style, 'padding') + leftOf(contentContainerStyle, 'padding');
  }
  return distance;
}

const layOut = (element, size) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });

/** Lays out a responder, and returns `down`, `move` and `up` for any number of fingers on it. */
export async function fingersOn(testId, size) {
  const touches = new Map();
  await layOut(screen.getByTestId(testId), size);

  function touchAt([x, y], identifier) {
    const page = { identifier, pageX: CORNER.x + x, pageY: CORNER.y + y };
    const isOutside = x < 0 || y < 0 || x > size.width || y > size.height;
    // Android measures from whichever view is under the finger: here one of 44 points around it.
    return Platform.OS === 'android' && isOutside
      ? { ...page, locationX: 22, locationY: 22 }
      : { ...page, locationX: x, locationY: y };
  }

  const send = (handler, touch) =>
    act(() => {
      const nativeEvent = { ...touch, changedTouches: [touch], touches: [...touches.values()] };
      screen.getByTestId(testId).props[handler]?.({ nativeEvent });
    });

  const fingers = {
    async down(point, finger = 0) {
      touches.set(finger, touchAt(point, finger));
      if (touches.size === 1) await send('onResponderGrant', touches.get(finger));
      await send('onResponderStart', touches.get(finger));
    },
    async move(point, finger = 0) {
      touches.set(finger, touchAt(point, finger));
      await send('onResponderMove', touches.get(finger));
    },
    async up(finger = 0) {
      const touch = touches.get(finger);
      touches.delete(finger);
      await send('onResponderEnd', touch);
      if (!touches.size) await send('onResponderRelease', touch);
    },
    async stroke(first, ...rest) {
      await fingers.down(first);
      for (const point of rest) await fingers.move(point);
      await fingers.up();
    },
  };
  return fingers;
}

const isBeyond = (distance, start = -Infinity, end = Infinity) =>
  distance < start || distance > end;

/** Answers a view's own measuring, which includes how far its screen has yet to slide in. */
function standAt(shift, { width, height }) {
  const [x, y] = [CORNER.x + shift, CORNER.y];
  View.prototype.measure.mockImplementation((answer) => answer(0, 0, width, height, x, y));
  View.prototype.measureInWindow.mockImplementation((answer) => answer(x, y, width, height));
}

afterEach(() => {
  View.prototype.measure.mockReset();
  View.prototype.measureInWindow.mockReset();
});

/** A screen is laid out before it slides in, and not again when it has arrived. */
export async function layOutSlider(label, width, { isSlidingIn = false } = {}) {
  const size = { width, height: 44 };
  standAt(isSlidingIn ? SLIDE_IN : 0, size);
  await layOut(screen.getByLabelText(label), size);
  standAt(0, size);
}

/** What a screen reader's swipe does. It reaches only what the phone takes to be adjustable. */
export function swipeAsReader(element, actionName) {
  const { role, accessibilityRole } = element.props;
  // Android knows both names. iOS looks for this one alone, and `role` overrides the other prop.
  const names = Platform.OS === 'ios' ? ['adjustable'] : ['adjustable', 'slider'];
  if (!names.includes(role ?? accessibilityRole)) return undefined;
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** One finger on a slider. As on a phone, a drag counts only once its own thresholds say so. */
export async function slide(label, first, ...rest) {
  const name = `${rest.length ? 'drag' : 'tap'} ${label}`;
  const { config } = getByGestureTestId(name);
  const gesture = createGestureController(name);
  const send = (step, [x, y]) =>
    act(() => gesture[step]({ x, y, absoluteX: CORNER.x + x, absoluteY: CORNER.y + y }));
  await send('begin', first);
  let isActive = !rest.length;
  if (isActive) await send('activate', first);
  for (const point of rest) {
    const [dx, dy] = [point[0] - first[0], point[1] - first[1]];
    if (isActive) await send('update', point);
    else if (isBeyond(dy, config.failOffsetYStart, config.failOffsetYEnd)) break;
    else if ((isActive = isBeyond(dx, config.activeOffsetXStart, config.activeOffsetXEnd)))
      await send('activate', point);
  }
  await send(isActive ? 'end' : 'fail', rest.at(-1) ?? first);
}

/** A press with the place and the time that a real one carries. */
export const pressAt = (element, [pageX, pageY]) =>
  fireEvent(element, 'press', { nativeEvent: { pageX, pageY, timestamp: performance.now() } });

/**
 * A tap whose finger wavers, on a control that the native driver has moved by `shift`. Android
 * measures the control where it was until a finger has scrolled, and checks each move against that.
 */
export async function tapShifted(element, shift) {
  const currentTarget = { measure: (answer) => answer(0, 0, 44, 44, CORNER.x - shift, CORNER.y) };
  const nativeEvent = { pageX: CORNER.x + 20, pageY: CORNER.y + 20 };
  for (const handler of ['onResponderGrant', 'onResponderMove', 'onResponderRelease'])
    await act(() => element.props[handler]({ currentTarget, nativeEvent, persist() {} }));
}

function isGesture(testId) {
  try {
    return Boolean(getByGestureTestId(testId));
  } catch {
    return false;
  }
}

/**
 * A drag along a scroller that lies inside a pan. Android lets the pan have it as well, unless
 * gesture-handler knows the scroller as a gesture of its own.
 */
export async function scrollSideways(scrollerId, panId, translationX) {
  const nativeEvent = { contentOffset: { x: -translationX, y: 0 } };
  await fireEvent.scroll(screen.getByTestId(scrollerId), { nativeEvent });
  if (Platform.OS !== 'android' || isGesture(scrollerId)) return;
  const pan = createGestureController(panId);
  for (const step of ['begin', 'activate', 'update', 'end'])
    await act(() => pan[step]({ translationX, velocityX: 0 }));
}
