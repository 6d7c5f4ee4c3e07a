import { Platform } from 'react-native';

import { replacePin } from '@/services/pin';
import phone from '@/testing/phone';
import {
  alerts,
  givenShelf,
  leaveApp,
  maybeControl,
  openApp,
  returnAfter,
  settle,
  tap,
  tapAll,
  textBox,
  type,
  wait,
} from '@/testing/ui/app';

async function enter(pin) {
  await type('PIN', pin);
  await tap('Unlock');
}

beforeEach(async () => {
  await givenShelf([{ Name: 'Ranger', Photos: 1 }]);
  await replacePin('', '1234');
  await openApp();
});

test('setting the clock forward does not end a wait, and nothing is left to say after it', async () => {
  for (let tries = 0; tries < 5; tries++) await enter('9999');
  jest.setSystemTime(Date.now() + 3_600_000);
  await wait(1_000);
  expect(textBox('PIN')).toBeDisabled();
  await wait(30_000);
  expect(textBox('PIN')).toBeEnabled();
  expect(alerts()).toEqual([]);
});

test('leaving at the last erase question comes back to PIN entry', async () => {
  await tapAll('Forgot PIN', 'Erase all data');
  await leaveApp();
  await returnAfter(3_600_000);
  expect(maybeControl('Yes, erase everything')).toBeNull();
  expect(textBox('PIN')).toBeVisible();
});

test('a share sheet left open above the lock has nothing to send', async () => {
  await enter('1234');
  const send = phone.willLeaveShareSheetOpen();
  await tapAll('Settings', 'Back up');
  await leaveApp();
  await returnAfter(61_000);
  send();
  await settle();
  await enter('1234');
  // On Android the app was in the background because another app had been given the file.
  expect([phone.state.shared.length, alerts()]).toEqual(
    Platform.select({ ios: [0, [expect.stringMatching(/^The app locked/)]], android: [1, []] }),
  );
});
