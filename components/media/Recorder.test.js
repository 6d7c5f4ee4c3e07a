import fs from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { reasons as awakeReasons } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { fieldSpec } from '@/catalog/template/templates';
import { listedRows } from '@/testing/catalog';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  killAndReopen,
  leaveApp,
  maybeControl,
  openItem,
  openNewItem,
  returnAfter,
  settle,
  tap,
  tapAll,
  type,
  wait,
} from '@/testing/ui/app';
import { audio } from '@/testing/ui/standIns/audio';
import { pressAt } from '@/testing/ui/standIns/fingers';
import { videoPlayers } from '@/testing/ui/standIns/video';

const lengths = () => screen.getAllByText(/^0:00 \//).map(({ children }) => children[0]);

const storedSeconds = () =>
  phone
    .mediaFiles()
    .map((name) => JSON.parse(fs.readFileSync(phone.mediaPath(name), 'utf8')))
    .map(({ durationMillis }) => Math.floor(durationMillis / 1000));

describe('the recorder', () => {
  async function startRecording() {
    const stored = await openNewItem([], [fieldSpec('Name', 'text', { role: 'title' })]);
    await type('Name', 'Rex');
    await tap('Record voice note');
    return stored;
  }

  test('pauses and resumes, and plays the take before it is kept', async () => {
    await startRecording();
    await wait(3_000);
    await tap('Pause');
    await wait(10_000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
    await tap('Resume');
    await wait(2_000);
    expect([...awakeReasons]).toEqual(['recorder']);
    await tapAll('Stop', 'Play this take');
    expect(screen.getByText('0:00 / 0:05')).toBeVisible();
    expect(audio.playing()).toHaveLength(1);
    expect(audio.mode).toEqual({ playsInSilentMode: true, allowsRecording: false });
    expect([...awakeReasons]).toEqual([]);
    await tap('Keep');
    expect(audio.playing()).toEqual([]);
  });

  test('Record again keeps only the last take', async () => {
    await startRecording();
    await tapAll('Stop', 'Record again');
    await wait(7_000);
    await tapAll('Stop', 'Keep');
    expect(lengths()).toEqual(['0:00 / 0:07']);
    expect(phone.mediaFiles()).toHaveLength(1);
  });

  test('a name is in the draft as it is typed, and passes to the next take', async () => {
    await startRecording();
    await tap('Stop');
    await type('Voice note name', 'At the fair');
    await tapAll('Record again', 'Stop');
    await killAndReopen();
    await tapAll(/^Shelf, /, 'Add item');
    expect(screen.getByText('At the fair')).toBeVisible();
  });

  test('a discarded take leaves no file and no field', async () => {
    await startRecording();
    await tapAll('Stop', 'Discard');
    expect(screen.getAllByTestId('field-row')).toHaveLength(1);
    expect(phone.mediaFiles()).toEqual([]);
  });

  test('stops by itself at 10 minutes, not counting a pause', async () => {
    await startRecording();
    await tap('Pause');
    await wait(60_000);
    await tap('Resume');
    await wait(598_000);
    expect(screen.getByRole('timer')).toHaveTextContent('9:58');
    await wait(3_000);
    await settle();
    expect(screen.getByText('Recording stopped at the limit of 10 minutes.')).toBeVisible();
    expect(screen.getByText('0:00 / 10:00')).toBeVisible();
  });

  test('20 s recorded before the app goes to the background survive a kill', async () => {
    await startRecording();
    await wait(20_000);
    await leaveApp();
    await killAndReopen();
    await tapAll(/^Shelf, /, /^Continue draft/, 'Play Voice notes 1');
    await wait(19_000);
    expect(screen.getByText('0:19 / 0:20')).toBeVisible();
  });

  test('a call that is answered after 20 s ends the take, which is saved with the item', async () => {
    const { shelf } = await startRecording();
    await wait(20_000);
    audio.ring();
    await leaveApp();
    await returnAfter(30_000);
    expect(screen.getByText(/^Recording was interrupted/)).toBeVisible();
    await tapAll('Keep', 'Save');
    expect(await listedRows(shelf)).toHaveLength(1);
    expect(storedSeconds()).toEqual([20]);
  });

  test('a call that only rings loses nothing: iOS ends the take, and Android records on', async () => {
    await startRecording();
    await wait(20_000);
    audio.ring();
    await wait(5_000);
    audio.wake();
    await settle();
    expect(maybeControl('Stop') !== null).toBe(Platform.OS === 'android');
    await tap('Close');
    expect(storedSeconds()).toEqual([Platform.OS === 'android' ? 25 : 20]);
  });

  async function recordTwice() {
    await startRecording();
    await wait(3_000);
    await tapAll('Stop', 'Record again');
    await wait(7_000);
  }

  test.each([
    [['Stop', 'Close'], 7],
    [['Close'], 7],
    [['Stop', 'Discard', 'Close'], 3],
    [['Cancel', 'Keep'], 3],
  ])('after a second take, %j attaches one of %i s', async (taps, seconds) => {
    await recordTwice();
    await tapAll(...taps);
    expect(lengths()).toEqual([`0:00 / 0:0${seconds}`]);
    expect(storedSeconds()).toEqual([seconds]);
    expect(phone.cacheFiles()).toEqual([]);
  });

  test('a kill after a second take leaves only that one in the draft', async () => {
    await recordTwice();
    await tap('Stop');
    await killAndReopen();
    await tapAll(/^Shelf, /, /^Continue draft/);
    expect(lengths()).toEqual(['0:00 / 0:07']);
  });

  test('a double tap on Discard loses one take, not both', async () => {
    await recordTwice();
    await tap('Stop');
    await pressAt(control('Discard'), [80, 700]);
    await pressAt(control('Discard'), [80, 700]);
    await settle();
    expect(lengths()).toEqual(['0:00 / 0:03']);
  });

  test('Cancel ends a recording in one step, and leaves nothing', async () => {
    await startRecording();
    await wait(3_000);
    await tap('Cancel');
    expect(screen.getAllByTestId('field-row')).toHaveLength(1);
    expect([...phone.mediaFiles(), ...phone.cacheFiles(), ...awakeReasons]).toEqual([]);
  });

  test.each(['Stop', 'Close'])('with storage full, %s holds the take for a retry', async (end) => {
    await startRecording();
    await wait(6_000);
    phone.fillDisk();
    await tap(end);
    expect(alerts()).toEqual([expect.stringMatching(/^Not enough storage/)]);
    await tapAll('Try again', 'Close', 'Go back', 'Play this take');
    expect(audio.playing()).toHaveLength(1);
    phone.mend();
    await tapAll('Try again', 'Keep');
    expect(lengths()).toEqual(['0:00 / 0:06']);
    expect(storedSeconds()).toEqual([6]);
  });

  test('a note is named as it is kept, and renamed later', async () => {
    await startRecording();
    await tap('Stop');
    await type('Voice note name', '  Flea market ');
    await tap('Keep');
    expect(screen.getByText('Flea market')).toBeVisible();
    await tap('Rename Voice notes 1');
    await type('Voice note name', 'Comic con');
    await tapAll('Save name', 'Save');
    await openItem('Rex');
    expect(screen.getByText('Comic con')).toBeVisible();
  });

  test('a note whose file has gone says so', async () => {
    await startRecording();
    await tapAll('Stop', 'Keep', 'Save');
    fs.rmSync(phone.mediaPath(phone.mediaFiles()[0]));
    await openItem('Rex');
    expect(screen.getByText(/^This recording’s file is missing/)).toBeVisible();
    expect(maybeControl('Play Voice notes 1')).toBeNull();
  });

  test('records again after a start that failed, and after an error part-way', async () => {
    audio.isMicrophoneBusy = true;
    await startRecording();
    expect(alerts()).toEqual([expect.stringContaining('start failed')]);
    audio.isMicrophoneBusy = false;
    await tap('Record');
    await act(audio.crashRecorders);
    await settle();
    expect(alerts()).toEqual(['The recording failed. The media server has crashed']);
    await tapAll('Record', 'Stop', 'Keep');
    expect(control('Play Voice notes 1')).toBeVisible();
  });
});

describe('playing', () => {
  async function playFirstOfTwo() {
    await openNewItem([], [fieldSpec('Voice', 'audio'), fieldSpec('Clips', 'videos')]);
    for (const ms of [4_000, 9_000]) {
      await tap('Record for Voice');
      await wait(ms);
      await tapAll('Stop', 'Keep');
    }
    await tap('Play Voice 1');
    expect(audio.playing()).toHaveLength(1);
  }

  test('one sound plays at a time, and none while recording', async () => {
    await playFirstOfTwo();
    await tap('Play Voice 2');
    expect(audio.playing()).toHaveLength(1);
    expect(control('Play Voice 1')).toBeVisible();

    phone.willPick(phone.video());
    await tapAll('Library for Clips', /^Clips 1 of 1/);
    expect([...videoPlayers].map(({ playing }) => playing)).toEqual([true]);
    expect(audio.playing()).toEqual([]);
    await tapAll('Close', 'Play Voice 1', 'Record for Voice');
    expect([videoPlayers.size, audio.playing().length]).toEqual([0, 0]);
  });

  test('a note carries on from its pause, and starts over once finished', async () => {
    await playFirstOfTwo();
    await wait(2_000);
    await tapAll('Pause Voice 1', 'Play Voice 1');
    expect(screen.getByText('0:02 / 0:04')).toBeVisible();
    await wait(3_000);
    await tap('Play Voice 1');
    await wait(1_000);
    expect(screen.getByText('0:01 / 0:04')).toBeVisible();
  });

  test('a note stays paused after the background and after a call', async () => {
    await playFirstOfTwo();
    await leaveApp();
    await returnAfter(5_000);
    expect(audio.playing()).toEqual([]);

    await tap('Play Voice 1');
    await act(audio.suspend);
    await act(audio.wake);
    expect(audio.playing()).toEqual([]);
    expect(control('Play Voice 1')).toBeVisible();
  });
});
