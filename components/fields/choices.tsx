import type { ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { toggled } from '@/utils/lists';

import { NameDialog, present } from '../overlay';
import { Chip, Column, Row, Text } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

function ChoicesInput({ field, input, session, onChange }: InputProps<'choices'>): ReactNode {
  // In the template's order, so that ticking and unticking again is no change.
  const toggle = (option: string) =>
    onChange(field.options.filter((other) => toggled(input, option).includes(other)));
  const addOption = () =>
    present((close) => (
      <NameDialog
        title={`New option for ${field.name}`}
        label="Option"
        action="Add option"
        onSubmit={(name) => session.addOption(field, name)}
        onClose={close}
      />
    ));
  return (
    <Row wrap role="group" aria-label={field.name}>
      {field.options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={option}
          selected={input.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
      <Chip
        label="New"
        aria-label={`New option for ${field.name}`}
        icon="add"
        tone="action"
        onPress={() => void addOption()}
      />
    </Row>
  );
}

function ChoicesDisplay({ value }: DisplayProps<'choices'>): ReactNode {
  return (
    <Row wrap>
      {value.map((option) => (
        <Column
          key={option}
          maxWidth="100%"
          backgroundColor="confirm"
          borderRadius={RADIUS.chip}
          paddingHorizontal={SPACE.gap}
          paddingVertical={SPACE.hair}
        >
          <Text>{option}</Text>
        </Column>
      ))}
    </Row>
  );
}

export const choices: FieldViews<'choices'> = { Input: ChoicesInput, Display: ChoicesDisplay };
