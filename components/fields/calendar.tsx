import type { ReactNode } from 'react';

import { today } from '@/utils/time';

import { CalendarField } from '../CalendarField';
import { Button } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import type { InputProps, Views } from './types';

function calendarViews(mode: 'date' | 'time'): Views<string, string> {
  function Input({ field, value, invalid, onChange }: InputProps<typeof mode>): ReactNode {
    return (
      <CalendarField
        mode={mode}
        label={field.name}
        value={value}
        invalid={invalid}
        onChange={onChange}
      >
        {mode === 'date' && <Button small label="Today" onPress={() => onChange(today())} />}
      </CalendarField>
    );
  }
  return { Input, Display: PlainDisplay, leastWidth: () => 216 };
}

export const date = calendarViews('date');
export const time = calendarViews('time');
