import { useDispatch } from 'react-redux';

import type { FieldEdit } from '@/catalog/template/fieldForm';
import type { FieldDef } from '@/catalog/types';
import * as changes from '@/services/templateChanges';
import { filterSet, optionsChanged } from '@/store/criteria';
import type { Job } from '@/utils/job';

import { useWrite } from './queryClient';

export function useTemplateWrites() {
  const dispatch = useDispatch();
  const editAndFollow = async (field: FieldDef, edit: FieldEdit, job: Job) => {
    await changes.editField(field, edit, job);
    const { collectionId, id: fieldId } = field;
    if (edit.spec.type !== field.type) dispatch(filterSet({ collectionId, fieldId, filter: null }));
    dispatch(
      optionsChanged({
        collectionId,
        fieldId,
        options: edit.spec.options,
        renames: [...edit.renames],
      }),
    );
  };
  return {
    add: useWrite(changes.addField),
    reorder: useWrite(changes.reorderFields),
    edit: useWrite(editAndFollow),
    remove: useWrite(changes.deleteField),
    countUsage: changes.countUsage,
    countLosses: changes.countLosses,
  };
}
