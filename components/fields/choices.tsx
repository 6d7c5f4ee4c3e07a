import type { ReactNode } from 'react';

import { colorOfOption } from '@/catalog/fields/choices';

import { CheckChips } from '../CheckChips';
import { NameDialog, present } from '../overlay';
import { Chip, Row } from '../themed';
import { OptionLabel } from './OptionLabel';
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
    <CheckChips
      label={field.name}
      options={field.options}
      colorOf={(option) => colorOfOption(option, field)}
      chooseOne={field.chooseOne}
      selected={value}
      onChange={onChange}
    >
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

function ChoicesDisplay({ field, value }: DisplayProps<'choices'>): ReactNode {
  return (
    <Row wrap>
      {value.map((option) => (
        <OptionLabel key={option} field={field} option={option} />
      ))}
    </Row>
  );
}

export const choices: FieldViews<'choices'> = { Input: ChoicesInput, Display: ChoicesDisplay };
