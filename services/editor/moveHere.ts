// A figure that is being entered turns out to be stored in another collection, such as a wishlist.
import { emptyDraft } from '@/catalog/editor/drafts';
import { mergedDraft } from '@/catalog/editor/mergedDraft';
import { readStoredDraft } from '@/db/drafts';
import type { StoredItem } from '@/db/items';
import { deviceLocale } from '@/device/system/locale';

import { moveItems } from '../bulk/moving';
import { write } from '../writing';
import { takeOverDraft } from './draftKeeper';
import { readStored } from './opening';
import type { EditorSession } from './session';

/** Moves the stored figure here, and ends the session by making what it holds that figure's draft. */
export async function moveHere(session: EditorSession, item: StoredItem): Promise<void> {
  const { collectionId } = session;
  await session.setAside();
  await takeOverDraft(item.id);
  const move = { collectionId: item.collectionId, seqs: [item.seq], to: { collectionId } };
  await (await moveItems({ ...move, addsMissing: true })).undo.end();
  await session.endWith((entered) =>
    write(async (sql) => {
      const { template, values } = await readStored(sql, collectionId, item.id);
      const before = (await readStoredDraft(sql, item.id)) ?? undefined;
      const own = before ?? emptyDraft(collectionId, item.id, false, entered.updatedAt);
      const after = mergedDraft(entered, own, { fields: template.fields, values }, deviceLocale());
      return { drafts: [{ before: entered }, { before, after }] };
    }),
  );
}
