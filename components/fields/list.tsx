import type { ReactNode } from 'react';

import { LIST_IS_FULL } from '@/catalog/fields/list';
import { LIMITS } from '@/constants/limits';

import { TextRows } from '../TextRows';
import { Row, Text } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

function ListInput({ field, value, onChange }: InputProps<'list'>): ReactNode {
  return (
    <TextRows
      rowName={`${field.name} row`}
      addLabel={`Add to ${field.name}`}
      rows={value}
      most={LIMITS.listRows}
      fullMessage={LIST_IS_FULL}
      onChange={onChange}
    />
  );
}

function ListDisplay({ value }: DisplayProps<'list'>): ReactNode {
  return value.map((row, index) => (
    <Row key={index} alignItems="flex-start">
      <Text quiet aria-hidden>
        •
      </Text>
      <Text flex={1} userSelect="text">
        {row}
      </Text>
    </Row>
  ));
}

export const list: FieldViews<'list'> = { Input: ListInput, Display: ListDisplay, isLong: true };
