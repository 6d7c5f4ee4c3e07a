import type { ReactNode } from 'react';

import { CalendarInput, type CalendarInputProps } from '@/device/input/CalendarInput';

import { IconButton, Row, useInputStyle, usePalette } from './themed';

type CalendarFieldProps = Omit<CalendarInputProps, 'style' | 'placeholderColor'> & {
  invalid?: boolean;
  children?: ReactNode;
};

/** A date or time picker that can be cleared. `children` stand in for the clear button while it is empty. */
export function CalendarField({ invalid, children, ...input }: CalendarFieldProps): ReactNode {
  return (
    <Row alignItems="flex-start">
      <CalendarInput
        {...input}
        style={useInputStyle(invalid)}
        placeholderColor={usePalette().quiet}
      />
      {input.value ? (
        <IconButton
          label={`Clear ${input.label}`}
          icon="close"
          onPress={() => input.onChange('')}
        />
      ) : (
        children
      )}
    </Row>
  );
}
