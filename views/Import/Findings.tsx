// What the import leaves out or cannot read, by row.
import { type ReactNode } from 'react';

import { rowText } from '@/catalog/spreadsheet/cells';
import { possibleHeaders } from '@/catalog/spreadsheet/header';
import type { LeftOutRow } from '@/catalog/spreadsheet/table';
import { choose as chooseFrom, runOrTell } from '@/components/overlay';
import { Section } from '@/components/Section';
import { Button, Column, SwitchRow, Text } from '@/components/themed';
import type { Preview } from '@/services/importing/openImport';
import { counted, oneLine } from '@/utils/words';

import type { PartProps } from './parts';
import { RowList } from './RowList';

const REASONS: Record<LeftOutRow['reason'], string> = {
  empty: 'Empty',
  separatorHint: 'Names the separator',
  aboveHeader: 'Above the header',
  repeatedHeader: 'The header again',
  signsOnly: 'Only signs',
  totals: 'Totals',
};

export function Unread({ preview: { parts, main } }: { preview: Preview }): ReactNode {
  const kept = parts.flatMap(({ writes }) => writes.filter((write) => write.kept.length));
  return (
    <>
      {kept.length > 0 && (
        <Section
          title={`Kept in the notes of ${counted(kept.length, 'item')}`}
          help="These cells do not fit their field, which stays empty."
        >
          <RowList entries={kept} lineOf={(write) => [write.number, write.kept.join(' · ')]} />
        </Section>
      )}
      {main.missingRequired.map(({ field, rows }) => (
        <Section
          key={field.name}
          title={`${counted(rows.length, 'row has', 'rows have')} no ${field.name}`}
          help="It is a required field. The rows are imported all the same."
        >
          <RowList entries={rows} lineOf={(row) => [row, `No ${field.name}`]} />
        </Section>
      ))}
    </>
  );
}

export function LeftOut({ preview: { table }, choices, choose }: PartProps): ReactNode {
  const { headerAt, leftOut, emptyColumns } = table;
  const { rows } = choices.sheet;
  const changeHeader = () =>
    runOrTell('Could not change the header', async () => {
      const entries = [...possibleHeaders(rows), null].map((at) => ({
        label: at === null ? 'No header row' : `Row ${at + 1}`,
        help: at === null ? undefined : oneLine(rowText(rows[at]!)),
        selected: at === headerAt,
        value: at,
      }));
      const at = await chooseFrom('Which row names the columns?', entries);
      if (at !== undefined && at !== headerAt) choose({ headerAt: at, columns: {} });
    });

  const isWhole = !leftOut.length && !emptyColumns.length;
  return (
    <Section title={isWhole ? 'No row is left out' : 'Left out'}>
      {leftOut.length > 0 && (
        <RowList
          entries={leftOut}
          lineOf={({ row, reason, text }) => [row, REASONS[reason] + (text && `: ${text}`)]}
        />
      )}
      {emptyColumns.length > 0 && <Text small>{`Empty columns: ${emptyColumns.join(', ')}`}</Text>}
      <Column>
        {(choices.keepsTotals || leftOut.at(-1)?.reason === 'totals') && (
          <SwitchRow
            label="The last row is an item"
            paddingHorizontal={0}
            isOn={Boolean(choices.keepsTotals)}
            onChange={(keepsTotals) => choose({ keepsTotals })}
          />
        )}
        <Button
          tone="neutral"
          label={headerAt === null ? 'Header: none' : `Header: row ${headerAt + 1}`}
          icon="swap-vertical"
          onPress={changeHeader}
        />
      </Column>
    </Section>
  );
}
