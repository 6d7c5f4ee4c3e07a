import type { ReactNode } from 'react';

import { today } from '@/utils/time';

import { CalendarField } from '../CalendarField';
import { Button } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import type { FieldViews, InputProps } from './types';

function DateInput({ field, input, invalid, onChange }: InputProps<'date'>): ReactNode {
  return (
    <CalendarField
      mode="date"
      label={field.name}
      value={input}
      invalid={invalid}
      onChange={onChange}
    >
      <Button small label="Today" onPress={() => onChange(today())} />
    </CalendarField>
  );
}

function TimeInput({ field, input, invalid, onChange }: InputProps<'time'>): ReactNode {
  return (
    <CalendarField
      mode="time"
      label={field.name}
      value={input}
      invalid={invalid}
      onChange={onChange}
    />
  );
}

export const date: FieldViews<'date'> = { Input: DateInput, Display: PlainDisplay };
export const time: FieldViews<'time'> = { Input: TimeInput, Display: PlainDisplay };
