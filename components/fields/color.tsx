import type { ReactNode } from 'react';

import { color as rules } from '@/catalog/fields/color';
import { deviceLocale } from '@/device/system/locale';

import { ColorDot, Swatches } from '../Swatches';
import { IconButton, Row } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import { TypedInput } from './text';
import type { DisplayProps, FieldViews, InputProps } from './types';

function ColorInput(props: InputProps<'color'>): ReactNode {
  const { field, value, onChange } = props;
  const parsed = rules.parse(value, field, deviceLocale());
  const hex = parsed.error === undefined ? parsed.value : undefined;
  return (
    <>
      <Row wrap gap={0} role="radiogroup" aria-label={`${field.name} palette`}>
        <Swatches selected={hex} onSelect={onChange} />
      </Row>
      <Row>
        <TypedInput
          {...props}
          box={{
            grow: true,
            placeholder: '#RRGGBB',
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
        />
        {hex && <ColorDot color={hex} />}
        {value !== '' && (
          <IconButton label={`Clear ${field.name}`} icon="close" onPress={() => onChange('')} />
        )}
      </Row>
    </>
  );
}

function ColorDisplay({ field, value }: DisplayProps<'color'>): ReactNode {
  return (
    <Row>
      <ColorDot color={value} size={24} />
      <PlainDisplay field={field} value={value} />
    </Row>
  );
}

export const color: FieldViews<'color'> = { Input: ColorInput, Display: ColorDisplay };
