// Carries out a preview: first the pictures' files, then one write that can be undone.
import { chunk, isEqual, range, sumBy } from 'es-toolkit';

import { filesOf } from '@/catalog/item/items';
import { notesFieldOf } from '@/catalog/item/keptInNotes';
import type { RowWrite } from '@/catalog/spreadsheet/plan';
import { updateOf } from '@/catalog/spreadsheet/updates';
import { checkedName } from '@/catalog/template/naming';
import { withFields } from '@/catalog/template/templates';
import type { ItemRecord, Media, Template } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { BATCH_SIZE, readRecords } from '@/db/items';
import { findTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { Refusal, isStorageFull } from '@/utils/errors';
import { advance, stopIfCancelled, type Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { planMove, type Move } from '../bulk/moving';
import { loadTemplates, newTemplate } from '../collections';
import { holdingFiles, type FileHold } from '../media/mediaFiles';
import type { NewMedia } from '../media/mediaImport';
import { writeUndoably, type Change, type Plan, type Undo } from '../writing';
import type { Choices, Part, Preview } from './openImport';
import type { PictureFile } from './pictureFiles';

export interface Imported {
  collectionId: string;
  added: number;
  updated: number;
  /** Why each picture that could not be imported was left out. */
  unreadable: string[];
  undo: Undo;
}

type Write = RowWrite<PictureFile>;
type AddedPhoto = [fieldId: string, photo: NewMedia];
type Photos = Map<Write, AddedPhoto[]>;

/** For the progress bar: a picture takes about as long as this many rows. */
const ROWS_PER_PICTURE = 1_000;

/** The browser encodes this many side by side. A phone takes them in turn, while the next unpacks. */
const PICTURES_AT_ONCE = 3;

const picturesOf = (write: Write) =>
  write.pictures.flatMap(({ field, files }) => files.map((file) => ({ write, field, file })));

type Wanted = ReturnType<typeof picturesOf>[number];

function withRow(item: ItemRecord, write: Write, added: AddedPhoto[] | undefined): ItemRecord {
  if (!added) return { ...item, values: write.values };
  const values = { ...write.values };
  const media: Media[] = [...item.media];
  for (const [fieldId, photo] of added) {
    values[fieldId] = [...((values[fieldId] as string[] | undefined) ?? []), photo.id];
    media.push({ ...photo, itemId: item.id });
  }
  return { ...item, values, media };
}

/** The items that follow their rows into this part's collection, by row number. */
async function planArrivals(sql: Sql, { target, arrivals }: Part, after: Template) {
  const { from, items } = arrivals!;
  const { id: collectionId, name: newName } = after.collection;
  const move: Move = {
    collectionId: from.collection.id,
    seqs: items.map(({ seq }) => seq),
    to: target.isNew ? { newName } : { collectionId },
    addsMissing: true,
    reshapeTarget: () => after,
  };
  const planned = await planMove(sql, move, {});
  const bySeq = new Map(planned.items.map((change) => [change.before.seq, change]));
  return { ...planned, byRow: new Map(items.map(({ row, seq }) => [row, bySeq.get(seq)!])) };
}

/** What a moved item holds once its row has updated it. It keeps its own photos, if it has any. */
function updatedOnArrival(
  item: ItemRecord,
  write: Write,
  { columns, fields }: Part,
  choices: Choices,
  photos: Photos,
) {
  const setting = { plans: columns, fields, notes: notesFieldOf(fields) };
  const { values, pictures } = updateOf(write, item.values, setting, choices);
  return pictures.length
    ? withRow(item, { ...write, values }, photos.get(write))
    : { ...item, values };
}

function planOf(
  parts: Part[],
  choices: Choices,
  photos: Photos,
  onStored: (rows: number) => void,
): Plan {
  return async (sql) => {
    async function checkUnchanged(id: string, known: Template | undefined) {
      if (isEqual(await findTemplate(sql, id), known)) return;
      throw new Refusal('The collection changed meanwhile. Check the preview, then import again.');
    }
    const templates: Change<Template>[] = [];
    const moves = new Map<Part, Awaited<ReturnType<typeof planArrivals>>>();
    for (const part of parts) {
      const { target, fields, arrivals } = part;
      const before = target.isNew ? undefined : target.template;
      const after = withFields(target.template.collection, fields);
      await checkUnchanged(after.collection.id, before);
      if (arrivals && choices.moves) {
        await checkUnchanged(arrivals.from.collection.id, arrivals.from);
        moves.set(part, await planArrivals(sql, part, after));
      }
      templates.push({ before, after: moves.get(part)?.template.after ?? after });
    }

    const now = nowIso();
    return {
      templates,
      cause: 'import',
      drafts: [...moves.values()].flatMap(({ drafts }) => drafts),
      fieldPairs: Object.fromEntries(
        [...moves.values()].flatMap(({ fieldPairs }) => Object.entries(fieldPairs)),
      ),
      async items(apply) {
        for (const part of parts) {
          const collectionId = part.target.template.collection.id;
          const blank = { collectionId, values: {}, media: [], createdAt: now, updatedAt: now };
          for (const some of chunk(part.writes, BATCH_SIZE)) {
            const seqs = some.flatMap(({ seq }) => seq ?? []);
            const records = seqs.length ? await readRecords(sql, seqs) : [];
            const bySeq = new Map(records.map((record) => [record.seq, record]));
            await apply(
              some.map((write) => {
                const moved = moves.get(part)?.byRow.get(write.number);
                if (moved) {
                  const item = { ...moved.after, collectionId };
                  return {
                    before: moved.before,
                    after: updatedOnArrival(item, write, part, choices, photos),
                  };
                }
                const stored = bySeq.get(write.seq ?? -1);
                const item = stored ?? { ...blank, id: newId() };
                return { before: stored, after: withRow(item, write, photos.get(write)) };
              }),
            );
            onStored(some.length);
          }
        }
      },
    };
  };
}

async function renamed(part: Part, name: string): Promise<Part> {
  const { template, isNew, isKindKnown } = part.target;
  if (!isNew) return part;
  checkedName(
    name,
    (await loadTemplates()).map(({ collection }) => collection.name),
  );
  const { id, kind } = template.collection;
  const collection = { ...newTemplate(name, []).collection, id, ...(isKindKnown && { kind }) };
  return { ...part, target: { ...part.target, template: { ...template, collection } } };
}

/** Resolves once none is under way any more, so that the hold has every file that was made. */
async function storePictures(wanted: Wanted[], hold: FileHold, job: Job, onStored: () => void) {
  const stored = new Map<Wanted, NewMedia>();
  const unreadable = new Set<string>();
  const waiting = [...wanted].reverse();
  async function work() {
    for (let next; (next = waiting.pop());) {
      try {
        stopIfCancelled(job);
        const photo = await next.file.store(job);
        hold.add(filesOf([photo]));
        stored.set(next, photo);
        onStored();
      } catch (error) {
        // One bad picture must not cost the whole import.
        if (error instanceof Refusal && !isStorageFull(error)) unreadable.add(error.message);
        else {
          waiting.length = 0;
          throw error;
        }
      }
    }
  }
  const workers = range(PICTURES_AT_ONCE).map(work);
  await Promise.allSettled(workers);
  await Promise.all(workers);

  const photos: Photos = new Map();
  for (const one of wanted) {
    const photo = stored.get(one);
    if (photo) photos.set(one.write, [...(photos.get(one.write) ?? []), [one.field.id, photo]]);
  }
  return { photos, unreadable: [...unreadable] };
}

/** `name` is for the main collection, if that is new. */
export async function storeImport(
  preview: Preview,
  name: string,
  job: Job = {},
): Promise<Imported> {
  const obstacle = preview.parts.find((part) => part.obstacle)?.obstacle;
  if (obstacle) throw new Refusal(obstacle);
  const main = await renamed(preview.main, name);
  const parts = [main, ...preview.parts.slice(1).filter(({ writes }) => writes.length)];
  const writes = parts.flatMap((part) => part.writes);

  const wanted = writes.filter(({ pictures }) => pictures.length).flatMap(picturesOf);
  const total = writes.length + wanted.length * ROWS_PER_PICTURE;
  let done = 0;
  const proceed = (rows: number) => advance(job, (done += rows), total);
  return holdingFiles(async (hold) => {
    const { photos, unreadable } = await storePictures(wanted, hold, job, () =>
      proceed(ROWS_PER_PICTURE),
    );
    const undo = await writeUndoably(planOf(parts, preview.choices, photos, proceed), {
      signal: job.signal,
    });
    const moved = preview.choices.moves
      ? sumBy(parts, ({ arrivals }) => arrivals?.items.length ?? 0)
      : 0;
    const added = writes.filter(({ seq }) => seq === undefined).length - moved;
    const collectionId = main.target.template.collection.id;
    return { collectionId, added, updated: writes.length - added, unreadable, undo };
  });
}
