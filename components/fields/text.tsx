import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Role } from '@/catalog/types';
import { FONT, FONT_SIZE } from '@/constants/theme';

import { TextField, type TextFieldProps } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import { Suggestions } from './Suggestions';
import type { FieldViews, InputProps } from './types';

type Typed = Pick<InputProps<'text'>, 'field' | 'value' | 'invalid' | 'keyboard' | 'onChange'>;

/** Each item has its own, so earlier values are no help. */
const UNREPEATED: (Role | null)[] = ['title', 'boxNumber', 'boxCode', 'barcode'];

const styles = StyleSheet.create({
  title: { fontFamily: FONT.bold, fontSize: FONT_SIZE.large },
});

/** The text box of any type that is typed. */
export function TypedInput({
  field,
  value,
  invalid,
  keyboard,
  onChange,
  box,
}: Typed & { box?: Partial<TextFieldProps> }): ReactNode {
  return (
    <TextField
      label={field.name}
      value={value}
      invalid={invalid}
      onChangeText={onChange}
      {...keyboard}
      {...box}
    />
  );
}

function TextInput(props: InputProps<'text'>): ReactNode {
  const { field, value, isActive, onChange } = props;
  return (
    <>
      {/* Autocorrect rewrites the names of characters and series. */}
      <TypedInput
        {...props}
        box={{
          autoCapitalize: 'words',
          autoCorrect: false,
          keyboardType: field.role === 'barcode' ? 'number-pad' : undefined,
          style: field.role === 'title' ? styles.title : undefined,
        }}
      />
      {isActive && !UNREPEATED.includes(field.role) && (
        <Suggestions field={field} typed={value} onPick={onChange} />
      )}
    </>
  );
}

function NotesInput(props: InputProps<'notes'>): ReactNode {
  return <TypedInput {...props} box={{ multiline: true }} />;
}

export const text: FieldViews<'text'> = {
  Input: TextInput,
  Display: PlainDisplay,
  // Others need the whole line for their suggestions.
  leastWidth: ({ role }) => (role === 'barcode' ? 160 : undefined),
};
export const notes: FieldViews<'notes'> = {
  Input: NotesInput,
  Display: PlainDisplay,
  isLong: true,
};
