// What the import cannot put where it belongs, or does not read at all.
import type { ReactNode } from 'react';

import { cellText } from '@/catalog/spreadsheet/cells';
import { isPictureName } from '@/catalog/spreadsheet/pictures';
import { keptLines } from '@/catalog/spreadsheet/rows';
import { Section } from '@/components/Section';
import { Text } from '@/components/themed';
import { counted } from '@/utils/words';

import type { PartProps } from './parts';
import { RowList, inRowOrder } from './RowList';

export function Findings({ preview: { parts, main, table } }: PartProps): ReactNode {
  const kept = parts.flatMap(({ writes }) =>
    writes.flatMap(({ number: row, kept: all }) => {
      // Photos lists the names of pictures.
      const cells = all.filter(
        ({ field, text }) => field?.type !== 'photos' || !isPictureName(text),
      );
      return cells.length ? [{ row, cells }] : [];
    }),
  );
  return (
    <>
      {main.columns.map(({ column, ruined: [ruined] = [] }) =>
        ruined === undefined ? null : (
          <Section
            key={column.index}
            title={`Barcodes in ${column.name} are lost`}
            help={`A spreadsheet has rounded them to numbers such as ${cellText(ruined)}. Use the original export, or scan those boxes later.`}
          />
        ),
      )}
      {kept.length > 0 && (
        <Section
          title={`Kept in the notes of ${counted(kept.length, 'item')}`}
          help="These cells do not wholly fit their field, or are in another currency."
        >
          <RowList
            entries={inRowOrder(kept)}
            lineOf={({ row, cells }) => [row, keptLines(cells).join(' · ')]}
          />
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
      {table.unread.length > 0 && (
        <Section title="Not read" help="To bring any of this in, put it in cells of its own.">
          <Text small>{table.unread.join('\n')}</Text>
        </Section>
      )}
    </>
  );
}
