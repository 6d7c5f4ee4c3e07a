import { useState, type ReactNode } from 'react';

import { ROLE_RULES } from '@/catalog/template/roles';
import type { FieldDef } from '@/catalog/types';

import { Button, Row } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import { TypedInput } from './text';
import type { FieldViews, InputProps } from './types';

const mayBeNegative = ({ isMoney, role }: FieldDef) =>
  !isMoney && !(role && ROLE_RULES[role].isNeverNegative);

/** Number pads have no minus key, and no letters for a box code such as SE. */
function NumberInput(props: InputProps<'number'>): ReactNode {
  const { field, value, isActive, onChange } = props;
  const [hasLetters, setHasLetters] = useState(false);
  const numberPad = field.decimals ? 'decimal-pad' : 'number-pad';
  const extraKey =
    field.role === 'boxNumber'
      ? {
          label: hasLetters ? '123' : 'ABC',
          'aria-label': `Type ${hasLetters ? 'digits' : 'letters'} in ${field.name}`,
          onPress: () => setHasLetters(!hasLetters),
        }
      : {
          label: '±',
          'aria-label': `Change the sign of ${field.name}`,
          onPress: () =>
            onChange(value.trimStart().startsWith('-') ? value.replace('-', '') : `-${value}`),
        };
  return (
    <Row>
      <TypedInput
        {...props}
        box={{ grow: true, autoCorrect: false, keyboardType: hasLetters ? 'default' : numberPad }}
      />
      {isActive && (field.role === 'boxNumber' || mayBeNegative(field)) && (
        <Button tone="neutral" tabIndex={-1} {...extraKey} />
      )}
    </Row>
  );
}

export const number: FieldViews<'number'> = {
  Input: NumberInput,
  Display: PlainDisplay,
  leastWidth: () => 130,
};
