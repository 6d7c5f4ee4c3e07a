// Carries out a preview: first the pictures' files, then one write that can be undone.
import { movedRows } from '@/catalog/spreadsheet/statusChanges';
import { checkedName } from '@/catalog/template/naming';
import { Refusal } from '@/utils/errors';
import { advance, type Job } from '@/utils/job';

import { loadTemplates, newTemplate } from '../collections';
import { addingFiles, holdingFiles } from '../media/mediaFiles';
import { writeUndoably, type Undo } from '../writing';
import { importBatch } from './importBatch';
import type { Part, Preview } from './openImport';
import { picturesOf, storePictures } from './storePictures';

export interface Imported {
  collectionId: string;
  added: number;
  updated: number;
  /** Why each picture that could not be imported was left out. */
  unreadable: string[];
  undo: Undo;
}

/** For the progress bar: a picture takes about as long as this many rows. */
const ROWS_PER_PICTURE = 1_000;

async function renamed(part: Part, name: string, others: Part[]): Promise<Part> {
  const { template, isNew, isKindKnown } = part.target;
  if (!isNew) return part;
  const templates = [...(await loadTemplates()), ...others.map(({ target }) => target.template)];
  checkedName(
    name,
    templates.map(({ collection }) => collection.name),
  );
  const { id, kind } = template.collection;
  const collection = { ...newTemplate(name, []).collection, id, ...(isKindKnown && { kind }) };
  return { ...part, target: { ...part.target, template: { ...template, collection } } };
}

/** `name` is for the main collection, if that is new. */
export async function storeImport(
  preview: Preview,
  name: string,
  job: Job = {},
): Promise<Imported> {
  const obstacle = preview.parts.find((part) => part.obstacle)?.obstacle;
  if (obstacle) throw new Refusal(obstacle);
  const others = preview.parts.slice(1).filter(({ writes }) => writes.length);
  const main = await renamed(preview.main, name, others);
  const parts = [main, ...others];
  const writes = parts.flatMap((part) => part.writes);

  const wanted = writes.filter(({ pictures }) => pictures.length).flatMap(picturesOf);
  const total = writes.length + wanted.length * ROWS_PER_PICTURE;
  let done = 0;
  const proceed = (rows: number) => advance(job, (done += rows), total);
  return holdingFiles(async (hold) => {
    const { photos, unreadable } = await storePictures(wanted, hold, job, () =>
      proceed(ROWS_PER_PICTURE),
    );
    const importing = { parts, choices: preview.choices, photos, onStored: proceed };
    const undo = await addingFiles((nameFile) =>
      writeUndoably((sql) => importBatch(sql, { ...importing, nameFile }), { signal: job.signal }),
    );
    const added = writes.filter(({ seq }) => seq === undefined).length - movedRows(preview).size;
    const collectionId = main.target.template.collection.id;
    return { collectionId, added, updated: writes.length - added, unreadable, undo };
  });
}
