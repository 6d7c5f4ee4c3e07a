import type { ComponentType } from 'react';

import type { FieldDef, FieldType, InputByType, MediaById, ValueByType } from '@/catalog/types';
import type { Attachments } from '@/services/editor/attachments';

import type { TextFieldProps } from '../themed';

interface PropsForInput<I> {
  field: FieldDef;
  value: I;
  onChange(value: I): void;
  invalid?: boolean;
  /** For the field's text box: it joins the box to the keyboard's Next key. */
  keyboard?: Partial<TextFieldProps>;
  /** The cursor is in this field, or was last. */
  isActive?: boolean;
  /** This field supplies the item's thumbnail: it stands first in the editor, and large. */
  isLeading?: boolean;
  /** It is one of many in a long form. */
  isCompact?: boolean;
  /** Without it, a media field shows nothing. */
  attachments?: Attachments;
  /** Adds the typed option to the field and selects it. Without it, none can be added. */
  onAddOption?(typed: string): void;
}

interface PropsForValue<V> {
  field: FieldDef;
  value: V;
  media: MediaById;
}

export interface Views<I, V> {
  Input: ComponentType<PropsForInput<I>>;
  Display: ComponentType<PropsForValue<V>>;
  /** The display has controls of its own, so a tap on it does not open the editor. */
  hasControls?: boolean;
  /** Its input needs more room than a sheet has, so a tap on its value opens the editor. */
  isLong?: boolean;
  /** Given where the input can share a line: the width that it needs. */
  leastWidth?(field: FieldDef): number | undefined;
}

export type InputProps<T extends FieldType> = PropsForInput<InputByType[T]>;
export type DisplayProps<T extends FieldType> = PropsForValue<ValueByType[T]>;
export type FieldViews<T extends FieldType> = Views<InputByType[T], ValueByType[T]>;
