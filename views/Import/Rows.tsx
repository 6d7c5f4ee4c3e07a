// Which rows are figures. Any row can be put back or taken out.
import { useState, type ReactNode } from 'react';

import { fold } from '@/catalog/finding/folding';
import { rowText } from '@/catalog/spreadsheet/cells';
import { possibleHeaders } from '@/catalog/spreadsheet/header';
import type { LeftOutRow } from '@/catalog/spreadsheet/table';
import { choose as chooseFrom, runOrTell } from '@/components/overlay';
import { Section } from '@/components/Section';
import { Button, Row, Text, TextField } from '@/components/themed';
import { oneLine } from '@/utils/words';

import type { PartProps } from './parts';
import { RowList } from './RowList';

const REASONS: Record<LeftOutRow['reason'], string> = {
  empty: 'Empty',
  separatorHint: 'Names the separator',
  aboveHeader: 'Above the header',
  repeatedHeader: 'The header again',
  signsOnly: 'Only signs',
  totals: 'Totals',
  heading: 'Heading, used as the series',
  footnote: 'A remark',
  nameless: 'Names no figure',
  takenOut: 'Taken out',
};
const MOST_FOUND = 100;

/** A run of rows without a figure, such as a formula filled down, takes one line until it is opened. */
function inRuns(leftOut: LeftOutRow[], isOpen: boolean): (LeftOutRow & { last: number })[] {
  const runs: (LeftOutRow & { last: number })[] = [];
  for (const { row, reason } of leftOut) {
    const run = runs.at(-1);
    const joins = reason === 'empty' || (reason === 'nameless' && !isOpen);
    if (joins && run?.reason === reason && run.last === row - 1) run.last = row;
    else runs.push({ row, reason, last: row });
  }
  return runs;
}

function RowFinder({
  preview: { sheet, table },
  onTakeOut,
}: Pick<PartProps, 'preview'> & { onTakeOut(row: number): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const wanted = fold(typed.trim());
  const textOf = (row: number) => rowText(sheet.rows[row - 1]!);
  const found: number[] = [];
  for (const row of table.rowNumbers) {
    if (String(row) === wanted) found.unshift(row);
    else if (found.length < MOST_FOUND && fold(textOf(row)).includes(wanted)) found.push(row);
  }
  return (
    <>
      <TextField
        label="Find a row"
        placeholder="A name or row number"
        returnKeyType="search"
        onChangeText={setTyped}
      />
      <RowList
        entries={found}
        lineOf={(row) => [row, textOf(row)]}
        beside={(row) => (
          <Button
            small
            tone="neutral"
            label="Leave out"
            aria-label={`Leave out row ${row}`}
            onPress={() => onTakeOut(row)}
          />
        )}
      />
    </>
  );
}

export function Rows({ preview, choices, choose }: PartProps): ReactNode {
  const [isFinding, setFinding] = useState(false);
  const [areRunsOpen, setRunsOpen] = useState(false);
  const { headerAt, leftOut, emptyColumns } = preview.table;
  const { rows } = preview.sheet;
  const decide = (row: number, isFigure: boolean) => {
    const { [row]: earlier, ...others } = choices.isFigure;
    choose({ isFigure: earlier === !isFigure ? others : { ...others, [row]: isFigure } });
  };
  const changeHeader = () =>
    runOrTell('Could not change the header', async () => {
      const entries = [...possibleHeaders(rows), null].map((at) => ({
        label: at === null ? 'No header row' : `Row ${at + 1}`,
        help: at === null ? undefined : oneLine(rowText(rows[at]!)),
        selected: at === headerAt,
        value: at,
      }));
      const at = await chooseFrom('Which row names the columns?', entries);
      if (at !== undefined && at !== headerAt) choose({ headerAt: at, columns: {}, isFigure: {} });
    });

  return (
    <Section title={leftOut.length || emptyColumns.length ? 'Left out' : 'No row is left out'}>
      <RowList
        entries={inRuns(leftOut, areRunsOpen)}
        lineOf={({ row, last, reason }) => {
          const text =
            last > row
              ? `, down to row ${last}`
              : rows[row - 1]!.length
                ? `: ${rowText(rows[row - 1]!)}`
                : '';
          return [row, REASONS[reason] + text];
        }}
        beside={({ row, last, reason }) => {
          if (reason === 'empty') return null;
          const [label, onPress] =
            last > row ? ['Show', () => setRunsOpen(true)] : ['Put back', () => decide(row, true)];
          return (
            <Button
              small
              tone="neutral"
              label={label}
              aria-label={`${label} row ${row}`}
              onPress={onPress}
            />
          );
        }}
      />
      {emptyColumns.length > 0 && <Text small>{`Empty columns: ${emptyColumns.join(', ')}`}</Text>}
      <Row wrap>
        <Button
          small
          tone="neutral"
          label={headerAt === null ? 'Header: none' : `Header: row ${headerAt + 1}`}
          icon="swap-vertical"
          onPress={changeHeader}
        />
        {!isFinding && (
          <Button
            small
            tone="neutral"
            label="Leave rows out"
            icon="remove-circle"
            onPress={() => setFinding(true)}
          />
        )}
      </Row>
      {isFinding && <RowFinder preview={preview} onTakeOut={(row) => decide(row, false)} />}
    </Section>
  );
}
