// The one write that carries out a preview.
import { chunk, isEqual } from 'es-toolkit';

import { notesFieldOf } from '@/catalog/item/keptInNotes';
import { updateOf } from '@/catalog/spreadsheet/updates';
import { withFields } from '@/catalog/template/templates';
import type { ItemRecord, Media, Template } from '@/catalog/types';
import type { Sql } from '@/db/connection';
import { BATCH_SIZE, readRecords } from '@/db/items';
import { findTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

import type { NameFile } from '../media/mediaFiles';
import type { Batch, Change } from '../writing';
import type { Choices, Part } from './openImport';
import { planStatusMoves, type StatusMoves } from './statusMoves';
import type { AddedPhoto, Photos, Write } from './storePictures';

interface Importing {
  parts: Part[];
  choices: Choices;
  photos: Photos;
  nameFile: NameFile;
  onStored(rows: number): void;
}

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

/** What a moved item holds once its row has updated it. It keeps its own photos, if it has any. */
function updatedAfterMove(
  item: ItemRecord,
  write: Write,
  { columns, fields }: Part,
  { choices, photos }: Importing,
) {
  const setting = { plans: columns, fields, notes: notesFieldOf(fields) };
  const row = { ...write, values: write.rowValues };
  const { values, pictures } = updateOf(row, item.values, setting, choices);
  return withRow(item, { ...write, values }, pictures.length ? photos.get(write) : undefined);
}

async function checkUnchanged(sql: Sql, id: string, known: Template | undefined) {
  if (isEqual(await findTemplate(sql, id), known)) return;
  throw new Refusal('The collection changed meanwhile. Check the preview, then import again.');
}

export async function importBatch(sql: Sql, importing: Importing): Promise<Batch> {
  const { parts, choices, photos, nameFile, onStored } = importing;
  const templates: Change<Template>[] = [];
  const moves = new Map<Part, StatusMoves>();
  for (const part of parts) {
    const { target, fields, statusChanges } = part;
    const before = target.isNew ? undefined : target.template;
    const template = withFields(target.template.collection, fields);
    await checkUnchanged(sql, template.collection.id, before);
    if (statusChanges && choices.moves) {
      await checkUnchanged(sql, statusChanges.from.collection.id, statusChanges.from);
      moves.set(part, await planStatusMoves(sql, statusChanges, { ...target, template }, nameFile));
    }
    templates.push({ before, after: moves.get(part)?.template ?? template });
  }

  const now = nowIso();
  async function changesFor(part: Part, writes: Write[]) {
    const collectionId = part.target.template.collection.id;
    const blank = { collectionId, values: {}, media: [], createdAt: now, updatedAt: now };
    const seqs = writes.flatMap(({ seq }) => seq ?? []);
    const records = seqs.length ? await readRecords(sql, seqs) : [];
    const bySeq = new Map(records.map((record) => [record.seq, record]));
    return writes.map((write) => {
      const moved = moves.get(part)?.arriving.get(write.number);
      if (moved) return { ...moved, after: updatedAfterMove(moved.after, write, part, importing) };
      const stored = bySeq.get(write.seq ?? -1);
      const item = stored ?? { ...blank, id: newId() };
      return { before: stored, after: withRow(item, write, photos.get(write)) };
    });
  }

  const allMoves = [...moves.values()];
  return {
    templates,
    cause: 'import',
    drafts: allMoves.flatMap(({ drafts }) => drafts),
    fieldPairs: Object.fromEntries(
      allMoves.flatMap(({ fieldPairs }) => Object.entries(fieldPairs)),
    ),
    async items(apply) {
      for (const part of parts) {
        for (const writes of chunk(part.writes, BATCH_SIZE)) {
          await apply(await changesFor(part, writes));
          onStored(writes.length);
        }
        for (const some of chunk(moves.get(part)?.staying ?? [], BATCH_SIZE)) await apply(some);
      }
    },
  };
}
