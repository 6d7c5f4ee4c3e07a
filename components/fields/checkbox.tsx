import type { ReactNode } from 'react';

import { SwitchRow } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import type { FieldViews, InputProps } from './types';

function CheckboxInput({ field, value, onChange }: InputProps<'checkbox'>): ReactNode {
  return (
    <SwitchRow
      tone="card"
      aria-label={field.name}
      label={value ? 'Yes' : 'No'}
      isOn={value}
      onChange={onChange}
    />
  );
}

export const checkbox: FieldViews<'checkbox'> = {
  Input: CheckboxInput,
  Display: PlainDisplay,
  leastWidth: () => 130,
};
