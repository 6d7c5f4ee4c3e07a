// What an editor reads before it opens.
import { draftKey, emptyDraft, reconciled, type Draft } from '@/catalog/editor/drafts';
import { givenBarcode, givenTitle, type GivenFigure } from '@/catalog/editor/givenFigure';
import type { Media, Template, Values } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readStoredDraft } from '@/db/drafts';
import { readEditorHints, type EditorHints } from '@/db/editorHints';
import { readItem, readRecord } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';
import { together } from '@/utils/together';

import { ITEM_IS_GONE } from '../items';
import { takeOverDraft } from './draftKeeper';

export interface Stored {
  template: Template;
  values: Values;
  media: Media[];
}

/** What is known of a new item's figure. */
export interface Given {
  title?: string;
  barcode?: string;
  /** A stored item, such as a checklist's, that is the same figure. */
  entryId?: string;
}

export interface Opening extends EditorHints {
  stored: Stored;
  draft: Draft;
  isDraftStored: boolean;
  /** Later ones win. */
  figures: GivenFigure[];
}

export async function readStored(sql: Sql, collectionId: string, itemId?: string): Promise<Stored> {
  const template = await readTemplate(sql, collectionId);
  if (!itemId) return { template, values: {}, media: [] };
  const record = await readRecord(sql, itemId);
  if (!record) throw new Refusal(ITEM_IS_GONE);
  if (record.collectionId !== collectionId)
    throw new Refusal('This item is now in another collection, with any unsaved changes.');
  return { template, values: record.values, media: record.media };
}

async function readFigures(sql: Sql, { title, barcode, entryId }: Given): Promise<GivenFigure[]> {
  const figures = title ? [givenTitle(title)] : [];
  const entry = entryId ? await readItem(sql, entryId) : null;
  if (entry) figures.push({ ...(await readTemplate(sql, entry.collectionId)), ...entry });
  return barcode ? [...figures, givenBarcode(barcode)] : figures;
}

type Basis = [stored: Stored, kept: Draft | null, hints: EditorHints];

let readAhead: { key: string; stamp: symbol; basis: Basis } | undefined;

async function readBasis(sql: Sql, collectionId: string, itemId?: string): Promise<Basis> {
  const [key, stamp] = [`${collectionId} ${itemId}`, sql.stamp()];
  if (readAhead?.key !== key || readAhead.stamp !== stamp) {
    const basis = await together(
      readStored(sql, collectionId, itemId),
      readStoredDraft(sql, draftKey(collectionId, itemId)),
      readEditorHints(sql, collectionId),
    );
    readAhead = { key, stamp, basis };
  }
  return readAhead.basis;
}

/** Unless something is written first, that editor then opens with no trip to SQLite. */
export async function readOpeningAhead(collectionId: string, itemId?: string): Promise<void> {
  await withSql((sql) => readBasis(sql, collectionId, itemId));
}

export async function readOpening(
  collectionId: string,
  itemId: string | undefined,
  given: Given,
): Promise<Opening> {
  await takeOverDraft(draftKey(collectionId, itemId));
  return withSql(async (sql) => {
    const [stored, kept, hints] = await readBasis(sql, collectionId, itemId);
    const { template } = stored;
    const draft = kept ?? emptyDraft(collectionId, itemId ?? newId(), !itemId, nowIso());
    return {
      stored,
      draft: reconciled(draft, template.fields),
      isDraftStored: kept !== null,
      figures: await readFigures(sql, given),
      ...hints,
    };
  });
}
