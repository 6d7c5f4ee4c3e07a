import type { ReactNode } from 'react';

import type { FieldDef } from '@/catalog/types';
import { useSuggestions } from '@/hooks/useEditor';

import { Chip, ChipLine, TextField, type TextFieldProps } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import type { FieldViews, InputProps } from './types';

type Typed = Pick<InputProps<'text'>, 'field' | 'value' | 'invalid' | 'keyboard' | 'onChange'>;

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

function Suggestions({
  field,
  typed,
  onPick,
}: {
  field: FieldDef;
  typed: string;
  onPick(value: string): void;
}): ReactNode {
  const values = useSuggestions(field, typed);
  return (
    values.length > 0 && (
      <ChipLine>
        {values.map((value) => (
          <Chip
            key={value}
            label={value}
            aria-label={`Use ${value}`}
            tone="action"
            tabIndex={-1}
            style={{ maxWidth: 260 }}
            onPress={() => onPick(value)}
          />
        ))}
      </ChipLine>
    )
  );
}

function TextInput(props: InputProps<'text'>): ReactNode {
  const { field, value, isActive, onChange } = props;
  return (
    <>
      {/* Autocorrect rewrites the names of characters and series. */}
      <TypedInput {...props} box={{ autoCapitalize: 'words', autoCorrect: false }} />
      {isActive && field.role !== 'title' && (
        <Suggestions field={field} typed={value} onPick={onChange} />
      )}
    </>
  );
}

function NotesInput(props: InputProps<'notes'>): ReactNode {
  return <TypedInput {...props} box={{ multiline: true }} />;
}

export const text: FieldViews<'text'> = { Input: TextInput, Display: PlainDisplay };
export const notes: FieldViews<'notes'> = { Input: NotesInput, Display: PlainDisplay };
