import { fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';

import { fieldSpec } from '@/catalog/template/templates';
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
  holdFrames,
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
  unfold,
  wait,
} from '@/testing/ui/app';
import { camera } from '@/testing/ui/standIns/camera';
import { fingersOn } from '@/testing/ui/standIns/fingers';
import { loadSkia } from '@/testing/ui/standIns/skia';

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

beforeAll(loadSkia);

describe('typing', () => {
  test('in a template of 50 fields a keystroke renders only its own field', async () => {
    const views = viewsOf({ type: 'text' });
    const input = jest.spyOn(views, 'Input');
    await openNewItem(
      [Object.fromEntries(FIFTY_FIELDS.map(({ name }) => [name, 'x']))],
      FIFTY_FIELDS,
    );
    const renderedFields = () => [...new Set(input.mock.calls.map(([{ field }]) => field.name))];
    expect(renderedFields()).toHaveLength(50);
    await fire(textBox('Field 25'), 'focus');
    // The first keystroke also arms the question that Cancel asks.
    for (const text of ['a', 'ab', '']) {
      input.mockClear();
      await fire(textBox('Field 25'), 'changeText', text);
      expect(renderedFields()).toEqual(['Field 25']);
    }
    await fire(textBox('Field 25'), 'changeText', 'a'.repeat(2_001));
    await tap('Save');
    expect([alerts().length, renderedFields()]).toEqual([1, ['Field 25']]);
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
    expect(maybeControl(/^Change the sign/)).toBeNull();
  });

  test('an untouched form saves nothing, and a plain number has a sign key', async () => {
    const { shelf } = await openNewItem([], [fieldSpec('Score', 'number')]);
    await tap('Save');
    expect(alerts()).toEqual([expect.stringMatching(/nothing to save/)]);
    await type('Score', '12');
    expect(alerts()).toEqual([]);
    await tapAll('Change the sign of Score', 'Save');
    expect(await onlyItemOf(shelf)).toEqual({ Score: -12 });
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
    await tapAll('Take photo', 'Shutter');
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
    await tapAll('Take photo', 'Shutter', 'Done', 'Cancel', 'Keep editing');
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
    await leaveApp();
    await returnAfter(5_000);
    expect(alerts()).toEqual([]);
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
    expect(screen.getAllByTestId('folded-field')).toHaveLength(50);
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
    if (permission === 'camera') await tap('Done');
    await type('Name', 'Rex');
    await tap('Save');
    expect(titles()).toEqual(['Rex']);
  });

  test('offers the barcode that the camera saw', async () => {
    const { shelf } = await openNewItem();
    await type('Name', 'Rex');
    camera.sees('889698123457');
    await tapAll('Take photo', 'Shutter', 'Done', 'Keep barcode', 'Take photo', 'Shutter', 'Done');
    expect(screen.queryByTestId('barcode-offer')).toBeNull();
    await tap('Save');
    expect((await onlyItemOf(shelf)).Barcode).toMatch(/889698123457$/);
  });
});

describe('photos', () => {
  test('can be rotated, made first and removed, and a broken file is named', async () => {
    await openNewItem();
    await type('Name', 'Rex');
    phone.willPick(phone.photo(), phone.unreadableFile('odd.jpg'), phone.photo(), phone.photo());
    await tap('Choose photos');
    expect(alerts()).toEqual(['“odd.jpg” could not be read as a picture.']);
    await tapAll('Photos 3 of 3', 'Rotate Photos 3', 'Close');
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
    for (const { name } of EVERY_TYPE) await unfold(name);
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
    await tapAll('Camera for photos', 'Shutter', 'Done');
    phone.willPick(phone.video());
    await tapAll('Camera for videos', 'Record for audio', 'Stop', 'Keep');
    await tap('Draw for sketch');
    const { stroke } = await fingersOn('sketch-surface', { width: 100, height: 150 });
    await stroke([10, 10], [50, 50]);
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
    const atTheTop = ['text', 'photos', 'videos'];
    const names = EVERY_TYPE.map(({ name }) => name).filter((name) => !atTheTop.includes(name));
    const labels = screen.getAllByText(new RegExp(`^(${names.join('|')})$`));
    expect(labels.map(({ children }) => children[0])).toEqual(names);
    const shown = {
      notes: /the box is dented/,
      number: '1,234.56',
      choices: 'Loose',
      checkbox: 'Yes',
      date: 'Jan 2, 2024',
      time: /9:05\sAM/,
      slider: '0.3',
      audio: '0:00 / 0:20',
      location: 'Sydney fair',
      color: '#FF8800',
      stopwatch: '1:01',
      list: 'Helmet',
    };
    for (const [name, text] of Object.entries(shown))
      expect(within(labels[names.indexOf(name)].parent).getByText(text)).toBeVisible();
    expect(within(control('rating: 0 stars')).getByLabelText('0 stars')).toBeVisible();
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

test('no row can be tapped until the list has the saved item', async () => {
  await openNewItem([{ Name: 'Robot' }]);
  await type('Name', 'Dragon');
  const drawFrames = holdFrames();
  await tap('Save');
  await openItem('Robot');
  expect(maybeControl('Edit')).toBeNull();
  await drawFrames();
  expect(titles()).toEqual(['Dragon', 'Robot']);
  await openItem('Robot');
  expect(control('Edit')).toBeVisible();
});
