// The two ways to keep a box code that Number refuses.
import { fieldWithRole } from '@/catalog/roles';
import { BOX_CODE } from '@/catalog/templates';
import type { FieldDef } from '@/catalog/types';

import { countUsage, editField } from '../templateChanges';
import type { EditorSession } from './session';

/** True while nothing but the session's own draft has a value in the field. */
export async function canBecomeText(session: EditorSession, field: FieldDef): Promise<boolean> {
  if (session.isAdded(field)) return false;
  await session.flush();
  const { items, drafts } = await countUsage(field);
  return !items && drafts <= 1;
}

/** Changes the template at once, whatever becomes of the draft. */
export async function turnIntoText(session: EditorSession, field: FieldDef): Promise<void> {
  const typed = session.inputOf(field);
  // A field's type is locked while any draft has a value in it.
  session.setInput(field, '');
  try {
    await session.flush();
    const spec = { ...field, type: 'text' as const, decimals: 0, isMoney: false, currency: null };
    await editField(field, { spec, renames: new Map() });
    await session.rereadTemplate();
  } finally {
    session.setInput(field, typed);
  }
}

export function moveToBoxCode(session: EditorSession, field: FieldDef): void {
  const holder = fieldWithRole('boxCode', session.fields) ?? session.addField(BOX_CODE);
  session.setInput(holder, session.inputOf(field));
  session.setInput(field, '');
}
