// The two ways to keep a box code that Number refuses.
import { fieldWithRole } from '@/catalog/template/roles';
import { BOX_CODE, TYPE_IS_LOCKED, withFields } from '@/catalog/template/templates';
import type { FieldDef } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readHolders } from '@/db/matches';
import { readTemplate } from '@/db/templates';
import { Refusal } from '@/utils/errors';

import { write } from '../writing';
import type { EditorSession } from './session';

const AS_TEXT = { type: 'text', decimals: 0, isMoney: false, currency: null } as const;

/** Drafts are no obstacle: they hold a number as it was typed, which is text already. */
export async function canBecomeText(session: EditorSession, field: FieldDef): Promise<boolean> {
  return !session.isAdded(field) && !(await withSql((sql) => readHolders(sql, field))).length;
}

/** Changes the template at once, whatever becomes of the draft. */
export async function turnIntoText(session: EditorSession, field: FieldDef): Promise<void> {
  await write(async (sql) => {
    if ((await readHolders(sql, field)).length) throw new Refusal(TYPE_IS_LOCKED);
    const before = await readTemplate(sql, field.collectionId);
    const fields = before.fields.map((own) => (own.id === field.id ? { ...own, ...AS_TEXT } : own));
    return { templates: [{ before, after: withFields(before.collection, fields) }] };
  });
  await session.keeper.reread();
}

/** Returns the field that now holds the code. */
export function moveToBoxCode(session: EditorSession, field: FieldDef): FieldDef {
  const holder = fieldWithRole('boxCode', session.fields) ?? session.addField(BOX_CODE);
  session.setInput(holder, session.inputOf(field));
  session.setInput(field, '');
  return holder;
}
