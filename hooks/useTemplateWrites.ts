import { useDispatch } from 'react-redux';

import type { FieldEdit } from '@/catalog/template/fieldForm';
import type { FieldDef } from '@/catalog/types';
import * as changes from '@/services/templateChanges';
import { fieldEmptied, optionsChanged } from '@/store/criteria';
import type { Job } from '@/utils/job';

import { useWrite } from './queryClient';

export function useTemplateWrites() {
  const dispatch = useDispatch();
  const editAndFollow = async (field: FieldDef, edit: FieldEdit, job: Job) => {
    await changes.editField(field, edit, job);
    const { collectionId, id: fieldId } = field;
    if (edit.spec.type !== field.type) dispatch(fieldEmptied({ collectionId, fieldId }));
    dispatch(
      optionsChanged({
        collectionId,
        fieldId,
        options: edit.spec.options,
        renames: [...edit.renames],
      }),
    );
  };
  const deleteAndFollow: typeof changes.deleteField = async (field, ...rest) => {
    await changes.deleteField(field, ...rest);
    dispatch(fieldEmptied({ collectionId: field.collectionId, fieldId: field.id }));
  };
  return {
    add: useWrite(changes.addField),
    reorder: useWrite(changes.reorderFields),
    edit: useWrite(editAndFollow),
    remove: useWrite(deleteAndFollow),
    countUsage: changes.countUsage,
    countLosses: changes.countLosses,
  };
}
