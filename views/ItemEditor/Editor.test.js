import fs from 'node:fs';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { reasons as awakeReasons } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { fieldSpec } from '@/catalog/templates';
import { viewsOf } from '@/components/fields';
import { loadTemplate } from '@/services/collections';
import { EVERY_INPUT, listedRows, listedTitles, valuesOf } from '@/testing/catalog';
import { setTimeZone } from '@/testing/clock';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { readPicture } from '@/testing/standIns/mediaFormats';
import {
  alerts,
  control,
  fire,
  killAndReopen,
  leaveApp,
  maybeControl,
  openItem,
  openNewItem,
  openShelf,
  picturesIn,
  pressAndroidBack,
  returnAfter,
  select,
  settle,
  tap,
  tapAll,
  textBox,
  tick,
  titles,
  type,
  wait,
} from '@/testing/ui/app';
import { audio } from '@/testing/ui/standIns/audio';
import { Skia, loadSkia } from '@/testing/ui/standIns/skia';
import { videoPlayers } from '@/testing/ui/standIns/video';

const NAME = fieldSpec('Name', 'text');
const FIFTY_FIELDS = range(50).map((index) => fieldSpec(`Field ${index}`, 'text'));
const isAndroid = Platform.OS === 'android';

async function onlyItemOf(shelf) {
  const rows = await listedRows(shelf);
  expect(rows).toHaveLength(1);
  return valuesOf(rows[0].id);
}

async function pickInCalendar(label, moment) {
  await tap(label);
  await fire(screen.getByTestId('calendar-picker'), 'valueChange', {}, moment);
  if (!isAndroid) await tap(label);
}

async function drawLine(from, to) {
  const { props } = screen.getByTestId('sketch-surface');
  const at = ([locationX, locationY]) => ({ nativeEvent: { locationX, locationY } });
  expect(props.onStartShouldSetResponder()).toBe(true);
  await fire(screen.getByTestId('sketch-surface'), 'responderGrant', at(from));
  await fire(screen.getByTestId('sketch-surface'), 'responderMove', at(to));
}

async function openSketchPad(field) {
  await tap(`Draw for ${field}`);
  const layout = { width: 100, height: 150 };
  await fire(screen.getByTestId('sketch-surface'), 'layout', { nativeEvent: { layout } });
}

beforeAll(loadSkia);

describe('typing', () => {
  test('in a template of 50 fields a keystroke renders only its own field', async () => {
    const views = viewsOf({ type: 'text' });
    const input = jest.spyOn(views, 'Input');
    await openNewItem([], FIFTY_FIELDS);
    const renderedFields = () => [...new Set(input.mock.calls.map(([{ field }]) => field.name))];
    expect(renderedFields()).toHaveLength(50);
    await fire(textBox('Field 25'), 'focus');
    // The first keystroke also arms the question that Cancel asks.
    for (const text of ['a', 'ab', '']) {
      input.mockClear();
      await fire(textBox('Field 25'), 'changeText', text);
      expect(renderedFields()).toEqual(['Field 25']);
    }
  });

  test('an error appears on Save and clears as it is fixed', async () => {
    await openNewItem();
    await type('Number', '1x');
    expect(alerts()).toEqual([]);
    await tap('Save');
    expect(alerts()).toHaveLength(2);
    await type('Name', 'Rex');
    expect(alerts()).toEqual([expect.stringMatching(/number/)]);
    await type('Number', '12');
    expect(alerts()).toEqual([]);
    await type('Purchase price', '12');
    await tap('Change the sign of Purchase price');
    expect(textBox('Purchase price')).toHaveDisplayValue('-12');
  });

  test('earlier values are suggested', async () => {
    await openNewItem([
      { Name: 'Space Ranger', Series: 'Toy Tales', Number: '57' },
      { Name: 'Knight', Series: 'Castle' },
    ]);
    await type('Series', 'toy');
    expect(maybeControl('Use Castle')).toBeNull();
    await tap('Use Toy Tales');
    expect(textBox('Series')).toHaveDisplayValue('Toy Tales');
  });

  test('a date stays the same through three saves in Honolulu', async () => {
    setTimeZone('Pacific/Honolulu');
    const { shelf } = await openNewItem();
    await type('Name', 'Rex');
    await pickInCalendar('Purchase date', new Date(2024, 0, 2, 23, 30));
    await tap('Save');
    await openItem('Rex');
    for (const note of ['second', 'third']) {
      await tapAll('Edit', 'Purchase date');
      const picker = screen.getByTestId('calendar-picker');
      await fire(picker, 'valueChange', {}, picker.props.value);
      await type('Notes', note);
      await tap('Save');
    }
    expect(new Date().getTimezoneOffset()).toBe(600);
    expect(await onlyItemOf(shelf)).toMatchObject({
      'Purchase date': '2024-01-02',
      Notes: 'third',
    });
    expect(screen.getByText('Jan 2, 2024')).toBeVisible();
  });
});

describe('saving and leaving', () => {
  test('a draft is offered back after the app is killed', async () => {
    const { shelf } = await openNewItem();
    await type('Name', 'Space Ranger');
    phone.willPick(phone.photo());
    await tap('Take photo');
    await killAndReopen();

    await tapAll(/^Shelf, 0 items, 1 draft/, 'Continue draft: Space Ranger');
    expect(textBox('Name')).toHaveDisplayValue('Space Ranger');
    expect(picturesIn(control('Photos 1 of 1'))).toHaveLength(1);
    await tap('Save');
    expect((await onlyItemOf(shelf)).Photos).toHaveLength(1);
    expect(maybeControl(/draft/)).toBeNull();
  });

  test('Cancel asks only when something has changed', async () => {
    await openNewItem();
    await tick('Mint');
    await tick('Mint');
    await tapAll('Cancel', 'Add item');

    await type('Name', 'Rex');
    phone.willPick(phone.photo());
    await tapAll('Take photo', 'Cancel', 'Keep editing');
    expect(textBox('Name')).toHaveDisplayValue('Rex');
    await tapAll('Cancel', 'Discard');
    expect(screen.getByText('No items')).toBeVisible();
    expect(maybeControl(/draft/)).toBeNull();
    expect(phone.mediaFiles()).toEqual([]);
  });

  test('the back button asks too, and can keep a draft', async () => {
    await openNewItem();
    await type('Name', 'Rex');
    await pressAndroidBack();
    await pressAndroidBack();
    expect(textBox('Name')).toHaveDisplayValue('Rex');
    await pressAndroidBack();
    await tapAll('Keep as draft', 'Continue draft: Rex', 'Start over', 'Discard');
    expect(textBox('Name')).toHaveDisplayValue('');
  });

  test('a double tap on Save adds one item and goes back one screen', async () => {
    const { shelf } = await openNewItem();
    await type('Name', 'Rex');
    const save = control('Save');
    await fireEvent.press(save);
    await fireEvent.press(save);
    await settle();
    expect(await listedTitles(shelf)).toEqual(['Rex']);
    expect(titles()).toEqual(['Rex']);
  });

  test('on a full disk the draft stays open, and saves once there is room', async () => {
    await openNewItem();
    await type('Name', 'Rex');
    phone.fillDisk();
    await type('Series', 'Toys');
    await tap('Save');
    expect(alerts()).toEqual([expect.stringContaining('Not enough storage')]);
    expect(textBox('Series')).toHaveDisplayValue('Toys');
    phone.mend();
    await tap('Save');
    expect(control(/Rex.*Toys/)).toBeVisible();
  });
});

describe('the composer', () => {
  test('asks which field when two take photos', async () => {
    await openNewItem([], [NAME, fieldSpec('Front', 'photos'), fieldSpec('Box', 'photos')]);
    phone.willPick(phone.photo());
    await tapAll('Choose photos', 'Box');
    expect(control('Box 1 of 1')).toBeVisible();
    expect(maybeControl('Front 1 of 1')).toBeNull();
  });

  test('refuses a new field in a template of 50', async () => {
    await openNewItem([], FIFTY_FIELDS);
    for (const button of ['Add a detail', 'Record voice note']) {
      await tap(button);
      expect(screen.getByText(/^A template holds up to 50 fields/)).toBeVisible();
      await tap('OK');
    }
    expect(screen.getAllByTestId('field-row')).toHaveLength(50);
  });

  test('a detail joins the template only when the item is saved', async () => {
    const { shelf } = await openNewItem([], [NAME]);
    const names = async () => (await loadTemplate(shelf)).fields.map(({ name }) => name);
    await tapAll('Add a detail', 'Stored in', 'Add a detail', 'Gift from');
    await tap('Remove the detail Stored in');
    await type('Gift from', 'Grandma');
    expect(await names()).toEqual(['Name']);
    await tap('Save');
    expect(await names()).toEqual(['Name', 'Gift from']);
    expect(await onlyItemOf(shelf)).toEqual({ 'Gift from': 'Grandma' });
  });

  test.each([
    ['camera', ['Take photo'], /^Camera access is off/],
    ['library', ['Choose photos'], /^Photo access is off/],
    [
      'location',
      ['Add a detail', 'Place on the map', 'Current position'],
      /^Location access is off/,
    ],
  ])('a denied %s is explained, and the item still saves', async (permission, taps, reason) => {
    phone.deny(permission);
    await openNewItem();
    await tapAll(...taps);
    expect(alerts()).toEqual([expect.stringMatching(reason)]);
    await tap('Open settings');
    expect(phone.state.openedLinks).toEqual(['app-settings:']);
    await type('Name', 'Rex');
    await tap('Save');
    expect(titles()).toEqual(['Rex']);
  });
});

describe('photos', () => {
  test('can be rotated, made first and removed, and a broken file is named', async () => {
    await openNewItem();
    await type('Name', 'Rex');
    phone.willPick(phone.photo(), phone.unreadableFile('odd.jpg'), phone.photo(), phone.photo());
    await tap('Choose photos');
    expect(alerts()).toEqual(['“odd.jpg” could not be read as a picture.']);
    await tap('Rotate Photos 3');
    const rotated = picturesIn(control('Photos 3 of 3'));
    await tapAll('Photos 3 of 3', 'Make first', 'Remove Photos 2', 'Save');
    expect(picturesIn(control(/Rex/))).toEqual(rotated);
    expect(readPicture(`file://${phone.mediaPath(rotated[0])}`)).toEqual({
      width: 360,
      height: 480,
    });
    expect(phone.mediaFiles()).toHaveLength(4);
  });
});

describe('every field type', () => {
  test('takes its value through its own input', async () => {
    const { shelf } = await openNewItem([], EVERY_TYPE);
    for (const name of ['text', 'notes', 'number', 'url', 'phone', 'email', 'color'])
      await type(name, EVERY_INPUT[name]);
    await tick('Loose');
    await tap('New option for choices');
    await type('Option', 'Signed');
    await tap('Add option');
    await tap('checkbox', 'switch');
    await pickInCalendar('date', new Date(2024, 1, 29, 12));
    await pickInCalendar('time', new Date(2000, 0, 1, 9, 5));
    await select('4 stars');
    await fire(screen.getByLabelText('slider slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    phone.willPick(phone.photo());
    await tap('Camera for photos');
    phone.willPick(phone.video());
    await tapAll('Camera for videos', 'Record for audio', 'Stop', 'Keep');
    await openSketchPad('sketch');
    await drawLine([10, 10], [50, 50]);
    await tapAll('Keep', 'Current position');
    await type('location label', 'Fair');
    await tap('Start stopwatch');
    await wait(61_000);
    await tap('Stop stopwatch');
    for (const [index, text] of ['Helmet', 'Stand'].entries()) {
      await tap('Add to list');
      await type(`list row ${index + 1}`, text);
    }
    await tapAll('Move list row 2', 'Move up', 'Save');

    const oneFile = [expect.any(String)];
    expect(await onlyItemOf(shelf)).toEqual({
      text: EVERY_INPUT.text,
      notes: EVERY_INPUT.notes,
      number: 1234.56,
      url: 'https://example.com/pop?id=57',
      phone: EVERY_INPUT.phone,
      email: EVERY_INPUT.email,
      color: '#FF8800',
      choices: ['Loose', 'Signed'],
      checkbox: true,
      date: '2024-02-29',
      time: '09:05',
      rating: 4,
      slider: -0.9,
      photos: oneFile,
      videos: oneFile,
      audio: oneFile,
      sketch: oneFile,
      location: { ...phone.state.position, label: 'Fair' },
      stopwatch: { elapsedMs: expect.closeTo(61_400, -3), runningSince: null },
      list: ['Stand', 'Helmet'],
    });
  });

  test('shows its value on the item, in template order', async () => {
    await openShelf([EVERY_INPUT], EVERY_TYPE);
    await openItem('Ranger');
    const names = EVERY_TYPE.map(({ name }) => name).filter((name) => name !== 'text');
    const labels = screen.getAllByText(new RegExp(`^(${names.join('|')})$`));
    expect(labels.map(({ children }) => children[0])).toEqual(names);
    const shown = {
      notes: /the box is dented/,
      number: '1,234.56',
      choices: 'Loose',
      checkbox: 'Yes',
      date: 'Jan 2, 2024',
      time: /9:05\sAM/,
      rating: '0 stars',
      slider: '0.3',
      photos: '1 of 2',
      videos: '0:05',
      audio: '0:00 / 0:20',
      location: 'Sydney fair',
      color: '#FF8800',
      stopwatch: '1:01',
      list: 'Helmet',
    };
    for (const [name, text] of Object.entries(shown))
      expect(within(labels[names.indexOf(name)].parent).getByText(text)).toBeVisible();
    expect(picturesIn(control('sketch 1 of 1'))).toEqual([expect.stringMatching(/\.png$/)]);

    for (const link of [/example.com\/pop/, EVERY_INPUT.phone, EVERY_INPUT.email])
      await tap(link, 'link');
    expect(phone.state.openedLinks).toEqual([
      'https://example.com/pop?id=57',
      'tel:+442079460000',
      'mailto:seller@example.com',
    ]);
  });
});

describe('the sketch pad', () => {
  const strokeCount = () => screen.queryAllByTestId('stroke').length;

  test('undoes strokes and clearing, and asks before a drawing is lost', async () => {
    await openNewItem([], [fieldSpec('Doodle', 'sketch')]);
    await openSketchPad('Doodle');
    expect(control('Keep')).toBeDisabled();
    await drawLine([0, 0], [9, 9]);
    await drawLine([5, 0], [5, 9]);
    await tap('Clear');
    expect(strokeCount()).toBe(0);
    await tapAll('Undo', 'Undo', 'Cancel', 'Keep drawing');
    expect(strokeCount()).toBe(1);
    await tapAll('Cancel', 'Discard');
    expect(phone.mediaFiles()).toEqual([]);
  });

  test('saves a PNG with the ink, and paper where it was erased', async () => {
    await openNewItem([], [fieldSpec('Doodle', 'sketch')]);
    await openSketchPad('Doodle');
    await select('Thick');
    await drawLine([10, 50], [90, 50]);
    await select('Eraser');
    await drawLine([80, 0], [80, 100]);
    await tap('Keep');

    const name = phone.mediaFiles().find((file) => file.endsWith('.png'));
    const bytes = new Uint8Array(fs.readFileSync(phone.mediaPath(name)));
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    const pixels = image.readPixels();
    const isInked = (x, y) => pixels[(y * 2 * image.width() + x * 2) * 4] < 128;
    expect([image.width(), image.height()]).toEqual([200, 300]);
    expect([isInked(20, 54), isInked(20, 70), isInked(80, 50)]).toEqual([true, false, false]);
  });
});

describe('the recorder', () => {
  async function startRecording() {
    const stored = await openNewItem([], [NAME]);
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
    expect(screen.getAllByText(/^0:00 \//).map(({ children }) => children[0])).toEqual([
      '0:00 / 0:07',
    ]);
    expect(phone.mediaFiles()).toHaveLength(1);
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

  test('a call after 20 s ends the take and keeps it', async () => {
    await startRecording();
    await wait(20_000);
    audio.suspend();
    await wait(5_000);
    audio.wake();
    await settle();
    expect(screen.getByText(/^Recording was interrupted/)).toBeVisible();
    expect(screen.getByText('0:00 / 0:20')).toBeVisible();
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
