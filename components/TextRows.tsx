import { memo, useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';

import type { OptionRow } from '@/catalog/template/fieldForm';
import { SPACE } from '@/constants/theme';
import { newId } from '@/device/privacy/crypto';

import { ReorderList } from './ReorderList';
import { Button, Column, ErrorText, IconButton, Row, TextField } from './themed';
import { TintButton } from './TintButton';

interface TextRowsProps {
  /** Such as "Option". Rows are named "Option 1", "Option 2" and so on. */
  rowName: string;
  addLabel: string;
  rows: OptionRow[];
  most: number;
  fullMessage: string;
  hasColors?: boolean;
  onChange(rows: OptionRow[]): void;
}

interface LinesProps extends Pick<TextRowsProps, 'rowName' | 'rows' | 'hasColors'> {
  addedKey: string | undefined;
  update(change: (rows: OptionRow[]) => OptionRow[]): void;
  /** Adds a row if this one is the last, and has text. */
  continueAfter(key: string): void;
}

function Lines({
  rowName,
  rows,
  hasColors,
  addedKey,
  update,
  continueAfter,
}: LinesProps): ReactNode {
  const nameOf = (_: OptionRow, index: number) => `${rowName} ${index + 1}`;
  const patch = (key: string, part: Partial<OptionRow>) =>
    update((current) => current.map((row) => (row.key === key ? { ...row, ...part } : row)));
  return (
    <ReorderList
      rows={rows}
      keyOf={(row) => row.key}
      nameOf={nameOf}
      onReorder={(ordered) =>
        update((current) => ordered.flatMap(({ key }) => current.filter((row) => row.key === key)))
      }
      renderRow={(row, index) => (
        <Row gap={0}>
          <TextField
            grow
            label={nameOf(row, index)}
            defaultValue={row.text}
            autoFocus={row.key === addedKey}
            returnKeyType="next"
            onChangeText={(text) => patch(row.key, { text })}
            onSubmitEditing={() => continueAfter(row.key)}
          />
          {hasColors && (
            <TintButton
              name={nameOf(row, index)}
              color={row.color ?? null}
              onChange={(color) => patch(row.key, { color })}
            />
          )}
          <IconButton
            label={`Remove ${nameOf(row, index)}`}
            icon="close"
            onPress={() => update((current) => current.filter(({ key }) => key !== row.key))}
          />
        </Row>
      )}
    />
  );
}

/** Each box keeps its own text, so a keystroke draws none of the rows again. */
const SteadyLines = memo(
  Lines,
  (before, after) =>
    before.rowName === after.rowName &&
    before.rows.length === after.rows.length &&
    before.rows.every(
      ({ key, color }, at) => key === after.rows[at]?.key && color === after.rows[at].color,
    ),
);

/** Lines of text that can be added, reordered and removed. */
export function TextRows(props: TextRowsProps): ReactNode {
  const { rowName, addLabel, rows, most, fullMessage, hasColors } = props;
  const [addedKey, setAddedKey] = useState<string>();
  const isFull = rows.length >= most;
  const latest = useRef(props);
  useLayoutEffect(() => void (latest.current = props));

  const update: LinesProps['update'] = useCallback(
    (change) => latest.current.onChange(change(latest.current.rows)),
    [],
  );
  const add = useCallback(() => {
    const key = newId();
    setAddedKey(key);
    update((current) => (current.length < most ? [...current, { key, text: '' }] : current));
  }, [update, most]);
  const continueAfter = useCallback(
    (key: string) => {
      const last = latest.current.rows.at(-1);
      if (last?.key === key && last.text.trim()) add();
    },
    [add],
  );

  return (
    <Column gap={SPACE.tight}>
      <SteadyLines {...{ rowName, rows, hasColors, addedKey, update, continueAfter }} />
      <Row>
        <Button small label={addLabel} icon="add" disabled={isFull} onPress={add} />
      </Row>
      <ErrorText>{isFull ? fullMessage : undefined}</ErrorText>
    </Column>
  );
}
