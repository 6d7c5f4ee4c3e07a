import { fieldsHolding } from '@/catalog/item/items';
import type { FieldDef, Item, Template } from '@/catalog/types';
import { photographInto } from '@/components/camera/PhotoCamera';
import { viewsOf } from '@/components/fields';
import { present, runOrTell } from '@/components/overlay';
import { useOpenEditor } from '@/hooks/useEditorSession';
import { useFieldVisit } from '@/hooks/useFieldEdit';
import { useEditorReadAhead } from '@/hooks/useReadingAhead';
import type { FieldEdit } from '@/services/editor/fieldEdit';

import { ValueSheet } from './ValueSheet';

export interface PageEdits {
  openEditor(field?: FieldDef): void;
  editValue(field: FieldDef): void;
  /** Left out where the collection has no field for photos. */
  addPhoto?(): void;
}

async function photograph(edit: FieldEdit): Promise<void> {
  const { attachments } = edit.session;
  await photographInto(attachments, edit.field);
  await attachments.settled();
  const [problem] = attachments.problems.get()[edit.fieldId] ?? [];
  await edit.save();
  if (problem) throw problem;
}

/** With a draft waiting, a value may no longer be what the page shows, so the editor opens instead. */
export function usePageEdits({ fields }: Template, item: Item, hasDraft: boolean): PageEdits {
  const open = useOpenEditor();
  useEditorReadAhead(item);
  const visit = useFieldVisit();
  const [photos] = fieldsHolding('photo', fields);

  const openEditor = (field?: FieldDef) =>
    open({
      collectionId: item.collectionId,
      itemId: item.id,
      ...(field && { fieldId: field.id }),
    });

  function editValue(field: FieldDef): void {
    if (hasDraft || viewsOf(field).isLong) return openEditor(field);
    runOrTell(`Could not edit ${field.name}`, () =>
      visit(item, field, (edit) => present((close) => <ValueSheet edit={edit} onClose={close} />)),
    );
  }

  return {
    openEditor,
    editValue,
    addPhoto:
      photos && (() => runOrTell('Could not add a photo', () => visit(item, photos, photograph))),
  };
}
