import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/templates';
import { LIMITS } from '@/constants/limits';
import {
  aTake,
  backupBytes,
  createShelf,
  fillIn,
  launch,
  named,
  saveItem,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { expectConsistent } from '@/testing/contents';
import phone from '@/testing/phone';
import { readPicture } from '@/testing/standIns/mediaFormats';
import { describeError } from '@/utils/errors';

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

  test('one that cannot be read is named, and the others are kept', async () => {
    await pick(photos, phone.photo(), phone.unreadableFile('box.heic'), phone.photo());
    expect(problemsIn(photos)).toEqual(['“box.heic” could not be read as a picture.']);
    expect(mediaIn(photos)).toHaveLength(2);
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
    await editSaved({ Photos: 2 });
    await fillIn(session, { Photos: 1 });
    await launch();
    expect(phone.mediaFiles()).toHaveLength(4);
    await session.save();
    expect(phone.mediaFiles()).toHaveLength(2);
    await expectConsistent();
  });

  test('a turned photo replaces the stored one on Save, and stays the cover', async () => {
    const id = await editSaved({ Photos: 2 });
    const [cover] = session.attachments.idsIn(photos);
    await chooseCover(shelf, cover);
    for (let turn = 0; turn < 3; turn++) await session.attachments.rotate(photos, cover);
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
