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

export async function readOpening(
  collectionId: string,
  itemId: string | undefined,
  given: Given,
): Promise<Opening> {
  const key = draftKey(collectionId, itemId);
  await takeOverDraft(key);
  return withSql(async (sql) => {
    const [stored, kept, hints] = await together(
      readStored(sql, collectionId, itemId),
      readStoredDraft(sql, key),
      readEditorHints(sql, collectionId),
    );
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
