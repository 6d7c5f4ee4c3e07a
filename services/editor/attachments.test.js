import fs from 'node:fs';

import { keyBy } from 'es-toolkit';
import fc from 'fast-check';

import { hasChanges } from '@/catalog/editor/drafts';
import { filesOf } from '@/catalog/item/items';
import { WHOLE } from '@/catalog/media/photoEdit';
import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import {
  aTake,
  backupBytes,
  createShelf,
  fillIn,
  launch,
  listedTitles,
  named,
  saveItem,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { expectConsistent } from '@/testing/contents';
import phone from '@/testing/phone';
import { BLACKENED, readPicture } from '@/testing/standIns/mediaFormats';
import { showing } from '@/testing/standIns/scenes';
import { Skia, loadSkia } from '@/testing/ui/standIns/skia';
import { describeError } from '@/utils/errors';
import { until } from '@/utils/until';

import { chooseCover, listCollections } from '../collections';
import { loadItem } from '../items';
import { EditorSession } from './session';

let shelf, session, photos, videos, voice;

const mediaIn = (field) => session.attachments.idsIn(field).map((id) => session.media.get()[id]);
const problemsIn = (field) =>
  (session.attachments.problems.get()[field.id] ?? []).map(describeError);
const sizeOf = (name) => readPicture(phone.mediaPath(name));

function pick(field, ...files) {
  phone.willPick(...files);
  return session.attachments.pick(field, 'library');
}

function turn(times, index = 0) {
  for (let turns = 0; turns < times; turns++)
    session.attachments.turn(photos, mediaIn(photos)[index].id);
  return session.attachments.applyEdits(photos);
}

function cropTo(crop) {
  const { edits } = session.attachments;
  const [photo] = mediaIn(photos);
  return session.attachments.edit(photos, photo.id, { ...edits.of(photos, photo).shown, crop });
}

async function editSaved(inputs) {
  const id = await saveItem(shelf, { Name: 'Ranger', ...inputs });
  session = await EditorSession.open(shelf, id);
  return id;
}

beforeEach(async () => {
  await launch();
  shelf = await createShelf([
    ...FIGURE_DEFAULT,
    fieldSpec('Videos', 'videos'),
    fieldSpec('Voice', 'audio'),
  ]);
  session = await startDraft(shelf, { Name: 'Ranger' });
  [photos, videos, voice] = ['Photos', 'Videos', 'Voice'].map((name) =>
    named(session.fields, name),
  );
});

describe('photos', () => {
  test('are stored in order, within 4,096 px, with a thumbnail and no leftovers', async () => {
    await pick(
      photos,
      phone.photo({ width: 8192, height: 6144 }),
      phone.photo({ width: 300, height: 400 }),
    );
    expect(
      mediaIn(photos).map(({ localUri, thumbUri }) => [localUri, thumbUri].map(sizeOf)),
    ).toEqual([
      [
        { width: 4096, height: 3072 },
        { width: 480, height: 360 },
      ],
      [
        { width: 300, height: 400 },
        { width: 300, height: 400 },
      ],
    ]);
    expect(phone.cacheFiles()).toEqual([]);
  });

  test('are always encoded afresh, so no tag of the picked file reaches a backup', async () => {
    await pick(photos, phone.photo({ width: 100, height: 100, comment: 'GPS 47.979' }));
    await session.save();
    expect(mediaIn(photos)).toHaveLength(1);
    expect((await backupBytes()).includes('GPS 47.979')).toBe(false);
  });

  test('a transparent one gets white behind it, whatever it is called', async () => {
    await loadSkia();
    const surface = Skia.Surface.Make(32, 16);
    const red = Skia.Paint();
    red.setColor(Skia.Color('red'));
    surface.getCanvas().drawRect(Skia.XYWHRect(16, 0, 16, 16), red);
    const uri = phone.cacheFile('jpeg', surface.makeImageSnapshot().encodeToBytes());
    await pick(photos, { uri, fileName: 'stock.jpeg', mimeType: 'image/jpeg' });

    const stored = fs.readFileSync(phone.mediaPath(mediaIn(photos)[0].localUri));
    expect(stored.includes(BLACKENED)).toBe(false);
    const pixels = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(stored)).readPixels();
    const colorAt = (x) => [...pixels.subarray(4 * x, 4 * x + 3)].map((level) => level > 240);
    expect([colorAt(4), colorAt(28)]).toEqual([
      [true, true, true],
      [true, false, false],
    ]);
    expect(phone.cacheFiles()).toEqual([]);
  });

  test('one that cannot be read is named, and the others are kept', async () => {
    await pick(photos, phone.photo(), phone.unreadableFile('box.heic'), phone.photo());
    expect(problemsIn(photos)).toEqual(['“box.heic” could not be read as a picture.']);
    expect(mediaIn(photos)).toHaveLength(2);
    expect(session.attachments.leftOutCount).toBe(1);
    await session.flush();
    await expectConsistent();
  });

  test('a field takes 30, and says how many did not fit', async () => {
    await pick(photos, ...Array.from({ length: LIMITS.mediaPerField + 2 }, () => phone.photo()));
    expect(mediaIn(photos)).toHaveLength(30);
    expect(problemsIn(photos)).toEqual(['A field holds up to 30 files. 2 files did not fit.']);
    await pick(photos, phone.photo());
    expect(problemsIn(photos)).toEqual(['A field holds up to 30 files.']);
    expect(phone.state.pickerLaunches).toHaveLength(1);
    session.attachments.addShot(photos, Promise.resolve(phone.photo().uri));
    await session.attachments.settled();
    expect([mediaIn(photos).length, problemsIn(photos).length]).toEqual([30, 1]);
    session.attachments.remove(photos, mediaIn(photos)[0].id);
    expect(problemsIn(photos)).toEqual([]);
  });

  test('Save waits for an import, and typing during it is kept', async () => {
    void session.attachments.addPicked(photos, [phone.photo(), phone.photo()]);
    expect(session.attachments.progress.get()).toEqual({ [photos.id]: { done: 0, total: 2 } });
    session.setInput(named(session.fields, 'Notes'), 'Typed meanwhile');
    await session.save();
    expect(await valuesOf(session.draft.get().itemId)).toMatchObject({
      Notes: 'Typed meanwhile',
      Photos: [expect.any(String), expect.any(String)],
    });
  });

  test('discarding during an import leaves no file', async () => {
    const importing = session.attachments.addPicked(photos, [phone.photo(), phone.photo()]);
    await session.discard();
    await importing;
    expect([...phone.mediaFiles(), ...phone.cacheFiles()]).toEqual([]);
  });

  test('a stored one that is removed stays on disk until Save', async () => {
    const id = await editSaved({ Photos: 2 });
    await fillIn(session, { Photos: 1 });
    await launch();
    expect(phone.mediaFiles()).toHaveLength(4);
    session = await EditorSession.open(shelf, id);
    await session.save();
    expect(phone.mediaFiles()).toHaveLength(2);
    await expectConsistent();
  });

  test('a turned photo replaces the stored one on Save, and stays the cover', async () => {
    const id = await editSaved({ Photos: 2 });
    const [cover] = session.attachments.idsIn(photos);
    await chooseCover(shelf, cover);
    await turn(3);
    expect((await loadItem(id)).media[cover]).toMatchObject({ width: 4000, height: 3000 });

    await session.save();
    const turned = (await loadItem(id)).media[cover];
    expect(sizeOf(turned.localUri)).toEqual({ width: 3000, height: 4000 });
    expect(await listCollections()).toMatchObject([{ coverThumb: turned.thumbUri }]);
    await expectConsistent();
  });

  test('a full disk is reported as such, whichever write meets it', async () => {
    await pick(photos, phone.photo());
    for (let nth = 1; phone.state.faultStruck || nth === 1; nth++) {
      const [picked, held] = [phone.photo(), mediaIn(photos).length];
      session.attachments.problems.set({});
      await session.flush();
      phone.breakWrite('full', nth);
      await session.attachments.addPicked(photos, [picked]);
      const isKept = mediaIn(photos).length > held;
      expect(problemsIn(photos)).toEqual(isKept ? [] : [expect.stringMatching(/^Not enough/)]);
      phone.mend();
      await session.flush();
      await expectConsistent();
      expect(phone.cacheFiles()).toEqual([]);
    }
  });

  test('a denied camera gives the reason, and the rest of the editor works', async () => {
    phone.deny('camera');
    await session.attachments.pick(photos, 'camera');
    expect(problemsIn(photos)).toEqual([expect.stringMatching(/^Camera access is off/)]);
    expect(Object.values(await session.save())).toEqual(['Ranger']);
  });

  test('one taken while the app was killed behind the camera reaches its draft', async () => {
    phone.state.picks.push(new Promise(() => {}));
    void session.attachments.pick(photos, 'camera');
    await session.flush();
    phone.state.interruptedPick = [phone.photo()];
    await launch();
    session = await EditorSession.open(shelf);
    expect(mediaIn(photos)).toHaveLength(1);
    expect(session.draft.get().pickingFor).toBeNull();
    await expectConsistent();
  });
});

test('a barcode is picked up from a shot', async () => {
  const { attachments } = session;
  const shot = (barcode) => Promise.resolve(phone.photo({ comment: showing(barcode) }).uri);
  attachments.addShot(photos, shot(null));
  attachments.addShot(photos, shot('036000291452'));
  await until(attachments.seenBarcode, Boolean);
  expect([attachments.seenBarcode.get(), mediaIn(photos).length]).toEqual(['036000291452', 2]);
});

describe('turning and cropping', () => {
  const LEFT_HALF = { ...WHOLE, right: 0.5 };

  test('any number of turns is encoded once, and four are no change at all', async () => {
    await editSaved({ Photos: 1 });
    const encodings = phone.state.cachedFiles;
    await turn(4);
    expect(phone.state.cachedFiles).toBe(encodings);
    await turn(7);
    expect(phone.state.cachedFiles - encodings).toBe(['photo', 'thumbnail'].length);
    await turn(1);
    expect(hasChanges(session.draft.get())).toBe(false);
  });

  test('a crop turns with the photo, and can be widened again', async () => {
    await pick(photos, phone.photo());
    const [original] = mediaIn(photos);
    await cropTo(LEFT_HALF);
    expect(sizeOf(mediaIn(photos)[0].localUri)).toEqual({ width: 2000, height: 3000 });
    await turn(1);
    expect(mediaIn(photos)).toMatchObject([{ width: 3000, height: 2000 }]);
    await turn(3);
    await cropTo(WHOLE);
    expect(mediaIn(photos)).toEqual([original]);
    await cropTo(LEFT_HALF);
    await session.save();
    expect(phone.mediaFiles()).toHaveLength(2);
    await expectConsistent();
  });

  test('a draft that is set aside keeps only the latest version', async () => {
    await pick(photos, phone.photo());
    await cropTo(LEFT_HALF);
    await session.setAside();
    await session.close();
    expect(phone.mediaFiles()).toEqual(filesOf(mediaIn(photos)).sort());
  });

  test.each([
    ['its file is missing', (photo) => fs.rmSync(phone.mediaPath(photo.localUri)), /is missing/],
    ['the disk is full', phone.fillDisk, /^Not enough storage/],
  ])('when %s, the photo stays as it was and the reason is given', async (_, harm, reason) => {
    await editSaved({ Photos: 1 });
    const [photo] = mediaIn(photos);
    harm(photo);
    await turn(1);
    expect(problemsIn(photos)).toEqual([expect.stringMatching(reason)]);
    expect(mediaIn(photos)).toEqual([photo]);
    expect(hasChanges(session.draft.get())).toBe(false);
  });
});

describe('captions', () => {
  const caption = (text) =>
    session.attachments.setCaption(photos, session.attachments.idsIn(photos)[0], text);

  test('are tidied, survive a turn, and are found by search', async () => {
    await editSaved({ Photos: 1 });
    await saveItem(shelf, { Name: 'Other' });
    caption('  crease,\n top left ');
    await turn(1);
    await session.save();
    expect(mediaIn(photos)).toMatchObject([{ caption: 'crease, top left', width: 3000 }]);
    expect(await listedTitles(shelf, { search: 'crease' })).toEqual(['Ranger']);
  });

  test('have a limit, and one that is taken back leaves no draft', async () => {
    await editSaved({ Photos: 1 });
    caption('🚀'.repeat(LIMITS.captionLength));
    expect(() => caption('x'.repeat(LIMITS.captionLength + 1))).toThrow('at most 200');
    caption(' ');
    expect(hasChanges(session.draft.get())).toBe(false);
  });
});

describe('a removal', () => {
  const removeAt = (index) =>
    session.attachments.removeUndoably(photos, session.attachments.idsIn(photos)[index]);

  test('keeps a new photo’s files only while it can be undone', async () => {
    await fillIn(session, { Photos: 3 });
    const before = mediaIn(photos);
    const removal = removeAt(1);
    await session.flush();
    removal.undo();
    await session.flush();
    expect(mediaIn(photos)).toEqual(before);
    await expectConsistent();

    removeAt(1).confirm();
    await session.flush();
    expect(phone.mediaFiles()).toHaveLength(4);
  });

  test('cannot be undone into a field that has filled up', async () => {
    await fillIn(session, { Photos: 1 });
    const removal = removeAt(0);
    await fillIn(session, { Photos: LIMITS.mediaPerField });
    expect(removal.undo).toThrow('up to 30 files');
  });
});

test('whatever is done to a draft’s photos, Save keeps what was shown and Discard what was stored', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'turn', 'crop', 'caption', 'remove', 'undo'),
    fc.nat(),
  );
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 10 }),
    fc.boolean(),
    async (steps, saves) => {
      const id = await editSaved({ Photos: 2 });
      const { attachments } = session;
      const stored = mediaIn(photos);
      let removal;
      for (const [action, number] of steps) {
        const index = number % mediaIn(photos).length;
        const photo = mediaIn(photos)[index];
        if (action === 'add') await pick(photos, phone.photo());
        else if (action === 'undo') removal?.undo();
        else if (!photo) continue;
        else if (action === 'turn') await turn(1 + (number % 3), index);
        else if (action === 'crop') await cropTo({ ...WHOLE, top: (number % 3) / 4 });
        else if (action === 'caption') attachments.setCaption(photos, photo.id, `${number}`);
        else {
          removal?.confirm();
          removal = attachments.removeUndoably(photos, photo.id);
        }
        await session.flush();
      }
      const expected = saves ? mediaIn(photos) : stored;
      await (saves ? session.save() : session.discard());
      expect((await loadItem(id)).media).toEqual(keyBy(expected, (media) => media.id));
      await expectConsistent();
    },
  );
  await fc.assert(property, { seed: 13, numRuns: 40 });
});

describe('videos', () => {
  test('two minutes are kept with a poster, and more are refused', async () => {
    await pick(
      videos,
      phone.video({ durationMs: LIMITS.videoMs }),
      phone.video({ durationMs: 125_000, fileName: 'long.mp4' }),
      phone.unreadableFile('broken.mp4'),
    );
    expect(mediaIn(videos)).toMatchObject([{ durationMs: 120_000, thumbUri: expect.any(String) }]);
    expect(problemsIn(videos)).toEqual([
      '“long.mp4” is 2:05 long. Videos can be up to 2 minutes.',
      '“broken.mp4” could not be read as a video.',
    ]);
    expect(phone.cacheFiles()).toEqual([]);
  });
});

describe('voice notes', () => {
  test('a take that met a full disk can be kept later', async () => {
    const take = aTake();
    phone.fillDisk();
    await expect(session.attachments.addTake(voice, take)).rejects.toThrow('Not enough storage');
    phone.mend();
    await session.attachments.addTake(voice, take);
    expect(mediaIn(voice)).toMatchObject([{ kind: 'audio', durationMs: 20_000, bytes: 5 }]);
  });

  test('an empty take is refused', async () => {
    await expect(session.attachments.addTake(voice, aTake(''))).rejects.toThrow('Nothing was');
    expect(phone.mediaFiles()).toEqual([]);
  });
});
