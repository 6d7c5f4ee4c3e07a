import { useController } from 'react-hook-form';

import type { FieldDef, Input } from '@/catalog/types';
import { inputName } from '@/services/editor/itemForm';
import type { EditorSession } from '@/services/editor/session';

export interface ItemInput {
  value: Input;
  error: string | undefined;
  onChange(value: Input): void;
}

/** One field of the session's form. A change to any other field draws nothing here. */
export function useItemInput({ form }: EditorSession, field: FieldDef): ItemInput {
  const controller = useController({ name: inputName(field), control: form.control });
  const { value, onChange } = controller.field;
  return { value, onChange, error: controller.fieldState.error?.message };
}
