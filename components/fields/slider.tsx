import type { ReactNode } from 'react';

import { lastStep, nearestStep, slider as rules, valueAtStep } from '@/catalog/fields/slider';
import { readNumber } from '@/catalog/values/numbers';
import { deviceLocale } from '@/device/system/locale';
import { SIGNED_KEYPAD } from '@/device/input/textInput';

import { IconButton, Row, StepSlider, Text } from '../themed';
import { PlainDisplay } from './PlainDisplay';
import { TypedInput } from './text';
import type { FieldViews, InputProps } from './types';

function SliderInput(props: InputProps<'slider'>): ReactNode {
  const { field, value, onChange } = props;
  const locale = deviceLocale();
  const show = (value: number) => rules.toInput(value, field, locale);
  const parsed = rules.parse(value, field, locale);
  const snapped = parsed.error === undefined ? parsed.value : undefined;
  const isOffStep = snapped !== undefined && snapped !== readNumber(value, locale)?.value;
  const range = `${show(field.min)} to ${show(field.max)}, in steps of ${show(field.step)}`;
  return (
    <>
      <Row>
        <StepSlider
          label={`${field.name} slider`}
          step={snapped === undefined ? 0 : nearestStep(snapped, field)}
          last={lastStep(field)}
          spoken={snapped === undefined ? 'Not set' : show(snapped)}
          isUnset={snapped === undefined}
          onChange={(step) => onChange(show(valueAtStep(step, field)))}
        />
        <TypedInput
          {...props}
          box={{
            keyboardType: field.min < 0 ? SIGNED_KEYPAD : 'decimal-pad',
            width: 80,
            onBlur: () => isOffStep && onChange(show(snapped)),
          }}
        />
        <IconButton
          label={`Clear ${field.name}`}
          icon="close"
          disabled={!value}
          onPress={() => onChange('')}
        />
      </Row>
      <Text small quiet>
        {isOffStep ? `Snaps to ${show(snapped)}` : range}
      </Text>
    </>
  );
}

export const slider: FieldViews<'slider'> = { Input: SliderInput, Display: PlainDisplay };
