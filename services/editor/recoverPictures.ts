import { withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';

import { EditorSession } from './session';

/** The app may have been killed behind the camera, or just after a shot. */
export async function recoverPictures(): Promise<void> {
  for (const draft of await withSql((sql) => readDrafts(sql))) {
    const hasShots = Object.values(draft.unfinished ?? {}).some(({ shots }) => shots);
    if (!draft.pickingFor && !hasShots) continue;
    const session = await EditorSession.open(
      draft.collectionId,
      draft.isNew ? undefined : draft.itemId,
    );
    await session.attachments.recover();
    await session.flush();
  }
}
