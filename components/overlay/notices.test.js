import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { replacePin } from '@/services/pin';
import {
  control,
  givenShelf,
  leaveApp,
  openApp,
  openShelf,
  returnAfter,
  settle,
  tap,
  textsOf,
  wait,
} from '@/testing/ui/app';
import { Refusal } from '@/utils/errors';

import { FullScreen, present, showMenu, showNotice, tell, useBottomBar } from '.';

const isUp = (message) => textsOf('notice').some((text) => text.startsWith(message));

async function offerUndo(message = 'Deleted 3 items', run = jest.fn()) {
  const onEnd = jest.fn();
  let takeDown;
  await act(() => void (takeDown = showNotice({ message, action: { label: 'Undo', run }, onEnd })));
  return { run, onEnd, takeDown };
}

async function open(overlay) {
  await act(() => void overlay());
  await settle();
}

function place() {
  let node = screen.getByTestId('notice');
  while (StyleSheet.flatten(node.props.style)?.position !== 'absolute') node = node.parent;
  return StyleSheet.flatten(node.props.style);
}

test('an offer is announced, outlives its screen, and ends once after ten seconds', async () => {
  await openShelf();
  const { run, onEnd, takeDown } = await offerUndo();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Deleted 3 items. Undo is available.',
    { queue: true },
  );
  await tap('Back');
  await wait(9_500);
  expect(isUp('Deleted 3 items')).toBe(true);

  await wait(500);
  expect(isUp('Deleted 3 items')).toBe(false);
  takeDown();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(run).not.toHaveBeenCalled();
});

test('a screen reader gets a minute', async () => {
  await openApp();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const { onEnd } = await offerUndo();
  await wait(59_000);
  expect(onEnd).not.toHaveBeenCalled();
  await wait(1_000);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a new notice ends the last, whose handle then does nothing', async () => {
  await openApp();
  const first = await offerUndo('First');
  const second = await offerUndo('Second');
  await act(first.takeDown);
  expect(first.onEnd).toHaveBeenCalledTimes(1);

  await tap('Undo');
  await wait(20_000);
  expect(second.run).toHaveBeenCalledTimes(1);
  expect(second.onEnd).not.toHaveBeenCalled();
  expect(textsOf('notice')).toEqual([]);
});

test('an action that fails says why', async () => {
  await openApp();
  await offerUndo('Moved', () => Promise.reject(new Refusal('That collection is gone.')));
  await tap('Undo');
  expect(control('Undo did not work', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('That collection is gone.')).toBeOnTheScreen();
});

test('it stands clear of a sheet and of a bottom bar, and waits for a dialog', async () => {
  function WithBar({ onClose }) {
    useBottomBar(200);
    return <FullScreen title="Pad" onClose={onClose} />;
  }
  await openApp();
  const { onEnd } = await offerUndo();
  await open(() => present((close) => <WithBar onClose={close} />));
  expect(place().bottom).toBeGreaterThan(200);

  await open(() => showMenu('Menu', []));
  expect(place()).not.toHaveProperty('bottom');

  await open(() => tell('Question', 'Well?'));
  await wait(30_000);
  expect(textsOf('notice')).toEqual([]);
  await tap('OK');
  await tap('Close');
  await tap('Cancel');
  expect(place().bottom).toBeLessThan(200);
  expect(onEnd).not.toHaveBeenCalled();
});

test('the lock hides it', async () => {
  await givenShelf();
  await openApp();
  await replacePin('', '2468');
  await leaveApp();
  await returnAfter(61_000);
  expect(control('Unlock')).toBeOnTheScreen();
  await offerUndo();
  expect(screen.queryByTestId('notice', { includeHiddenElements: true })).toBeNull();
});
