import type { ReactNode } from 'react';

import { Button, Row } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import { TypedInput } from './text';
import type { FieldViews, InputProps } from './types';

function NumberInput(props: InputProps<'number'>): ReactNode {
  const { field, value, isActive, onChange } = props;
  const flipped = value.trimStart().startsWith('-') ? value.replace('-', '') : `-${value}`;
  return (
    <Row>
      <TypedInput
        {...props}
        box={{ grow: true, keyboardType: field.decimals ? 'decimal-pad' : 'number-pad' }}
      />
      {/* Number pads have no minus key. */}
      {isActive && (
        <Button
          label="±"
          aria-label={`Change the sign of ${field.name}`}
          tone="neutral"
          tabIndex={-1}
          onPress={() => onChange(flipped)}
        />
      )}
    </Row>
  );
}

export const number: FieldViews<'number'> = { Input: NumberInput, Display: PlainDisplay };
