import { useState, type ReactNode } from 'react';

import type { ListRow } from '@/catalog/types';
import { newId } from '@/device/crypto';
import { SPACE } from '@/constants/theme';

import { ReorderList } from './ReorderList';
import { Button, Column, ErrorText, IconButton, Row, TextField } from './themed';

interface TextRowsProps {
  /** Such as "Option". Rows are named "Option 1", "Option 2" and so on. */
  rowName: string;
  addLabel: string;
  rows: ListRow[];
  most: number;
  fullMessage: string;
  onChange(rows: ListRow[]): void;
}

/** Lines of text that can be added, reordered and removed. */
export function TextRows({
  rowName,
  addLabel,
  rows,
  most,
  fullMessage,
  onChange,
}: TextRowsProps): ReactNode {
  const [addedKey, setAddedKey] = useState<string>();
  const isFull = rows.length >= most;
  const nameOf = (_: ListRow, index: number) => `${rowName} ${index + 1}`;

  function add(): void {
    if (isFull) return;
    const key = newId();
    setAddedKey(key);
    onChange([...rows, { key, text: '' }]);
  }

  return (
    <Column gap={SPACE.tight}>
      <ReorderList
        rows={rows}
        keyOf={(row) => row.key}
        nameOf={nameOf}
        onReorder={onChange}
        renderRow={(row, index) => (
          <Row gap={0}>
            {/* Uncontrolled: the list draws its rows a moment late, which would move the caret. */}
            <TextField
              grow
              label={nameOf(row, index)}
              defaultValue={row.text}
              autoFocus={row.key === addedKey}
              returnKeyType="next"
              onChangeText={(text) =>
                onChange(rows.map((other) => (other.key === row.key ? { ...other, text } : other)))
              }
              onSubmitEditing={() => index === rows.length - 1 && row.text.trim() && add()}
            />
            <IconButton
              label={`Remove ${nameOf(row, index)}`}
              icon="close"
              onPress={() => onChange(rows.filter(({ key }) => key !== row.key))}
            />
          </Row>
        )}
      />
      <Row>
        <Button small label={addLabel} icon="add" disabled={isFull} onPress={add} />
      </Row>
      <ErrorText>{isFull ? fullMessage : undefined}</ErrorText>
    </Column>
  );
}
