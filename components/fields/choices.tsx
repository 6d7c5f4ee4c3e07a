import type { ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';

import { CheckChips } from '../CheckChips';
import { NameDialog, present } from '../overlay';
import { Chip, Column, Row, Text } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

function ChoicesInput({ field, value, onChange, onAddOption }: InputProps<'choices'>): ReactNode {
  const addOption = () =>
    present((close) => (
      <NameDialog
        title={`New option for ${field.name}`}
        label="Option"
        action="Add option"
        onSubmit={(name) => onAddOption?.(name)}
        onClose={close}
      />
    ));
  return (
    <CheckChips label={field.name} options={field.options} selected={value} onChange={onChange}>
      {onAddOption && (
        <Chip
          label="New"
          aria-label={`New option for ${field.name}`}
          icon="add"
          tone="action"
          onPress={() => void addOption()}
        />
      )}
    </CheckChips>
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
