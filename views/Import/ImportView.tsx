// The one screen between picking a spreadsheet and having it in a collection.
import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { nameError } from '@/catalog/template/naming';
import { EmptyState } from '@/components/EmptyState';
import { LoadedScreen, Spinner } from '@/components/Loaded';
import { RadioChips } from '@/components/RadioChips';
import { Screen, ScrollBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Button, Labelled, Text, TextField } from '@/components/themed';
import { useOpenImport, usePreview } from '@/hooks/useImport';
import type { OpenImport } from '@/services/importing/openImport';
import { Refusal } from '@/utils/errors';
import { counted } from '@/utils/words';

import { Columns } from './Columns';
import { LeftOut, Unread } from './Findings';
import { FirstRows } from './FirstRows';
import { BAR_HEIGHT, ImportBar } from './ImportBar';
import type { PartProps } from './parts';
import { Pictures } from './Pictures';
import { AlreadyOwned, ColumnsToKeep, Readings } from './Questions';
import { Statuses } from './Statuses';
import { useFinishImport } from './useFinishImport';
import { useImportSpreadsheet } from './useImportSpreadsheet';

const TITLE = 'Import spreadsheet';

function Sheets({ file, choices, choose }: PartProps & { file: OpenImport }): ReactNode {
  if (file.sheets.length < 2) return null;
  return (
    <Labelled label="Sheet">
      <RadioChips
        label="Sheet"
        options={file.sheets}
        nameOf={({ name }) => name}
        selected={choices.sheet}
        onChange={(sheet) =>
          sheet !== choices.sheet &&
          choose({ sheet, headerAt: undefined, keepsTotals: undefined, columns: {} })
        }
      />
    </Labelled>
  );
}

function ImportForm({ file, ...part }: PartProps & { file: OpenImport }): ReactNode {
  const { preview, choices } = part;
  const { main, parts, table } = preview;
  const { target } = main;
  const obstacle = parts.find((one) => one.obstacle)?.obstacle;
  const [name, setName] = useState(target.template.collection.name);
  const { submit, failure } = useFinishImport(file, part);
  const error = nameError(name);
  const place = target.isNew ? 'a new collection' : `“${target.template.collection.name}”`;
  return (
    <Screen title={TITLE} right={preview.choices !== choices && <Spinner label="Reading" />}>
      <ScrollBody barHeight={BAR_HEIGHT}>
        <Section title={file.fileName} help={`${counted(table.rows.length, 'row')}, for ${place}`}>
          {target.isNew && (
            <Labelled label="Collection name" error={error}>
              <TextField
                label="Collection name"
                value={name}
                invalid={Boolean(error)}
                returnKeyType="done"
                onChangeText={setName}
              />
            </Labelled>
          )}
          <Sheets file={file} {...part} />
          {!table.rows.length && <Text>There is nothing under this header to import.</Text>}
        </Section>
        <Statuses {...part} />
        <Readings {...part} />
        <ColumnsToKeep {...part} />
        <AlreadyOwned {...part} />
        <Pictures file={file} {...part} />
        <FirstRows preview={preview} />
        <Unread preview={preview} />
        <Columns {...part} />
        <LeftOut {...part} />
      </ScrollBody>
      <ImportBar
        count={sumBy(parts, ({ writes }) => writes.length)}
        failure={obstacle ? new Refusal(obstacle) : failure}
        onImport={() => submit(name)}
      />
    </Screen>
  );
}

function OpenFile({ file }: { file: OpenImport }): ReactNode {
  const { query, ...chosen } = usePreview(file);
  return (
    <LoadedScreen query={query}>
      {(preview) => <ImportForm file={file} preview={preview} {...chosen} />}
    </LoadedScreen>
  );
}

export function ImportView({ collectionId }: { collectionId?: string }): ReactNode {
  const file = useOpenImport();
  const { pickAndImport } = useImportSpreadsheet();
  if (file) return <OpenFile key={file.id} file={file} />;
  // A link or a browser's reload arrives here without a file.
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="document-attach"
        title="No file is open"
        help="Choose a CSV, TSV or Excel file."
      >
        <Button label="Choose a file" tone="confirm" onPress={() => pickAndImport(collectionId)} />
      </EmptyState>
    </Screen>
  );
}
