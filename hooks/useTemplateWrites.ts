import { useDispatch } from 'react-redux';

import type { FieldEdit } from '@/catalog/fieldForm';
import type { FieldDef } from '@/catalog/types';
import * as changes from '@/services/templateChanges';
import { filterSet, optionsChanged } from '@/store/criteria';
import type { Job } from '@/utils/job';

import { CATALOG, useWrite } from './queryClient';

export type { Affected } from '@/services/templateChanges';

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
    add: useWrite(changes.addField, CATALOG),
    reorder: useWrite(changes.reorderFields, CATALOG),
    edit: useWrite(editAndFollow, CATALOG),
    remove: useWrite(changes.deleteField, CATALOG),
    countUsage: changes.countUsage,
    countLosses: changes.countLosses,
  };
}
