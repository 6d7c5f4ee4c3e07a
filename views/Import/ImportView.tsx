// The one screen between picking a spreadsheet and having it in a collection.
import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { KINDS, KIND_LABELS, kindProposedFor } from '@/catalog/collection/kinds';
import { collectionNameError } from '@/catalog/template/naming';
import { EmptyState } from '@/components/EmptyState';
import { LoadedScreen, Spinner } from '@/components/Loaded';
import { RadioChips } from '@/components/RadioChips';
import { Screen, ScrollBody } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Button, Labelled, Text, TextField } from '@/components/themed';
import { useTemplates } from '@/hooks/useCatalog';
import { useOpenImport, usePreview } from '@/hooks/useImport';
import type { OpenImport } from '@/services/importing/openImport';
import { Refusal } from '@/utils/errors';
import { counted } from '@/utils/words';

import { AlreadyOwned } from './AlreadyOwned';
import { Columns } from './Columns';
import { Findings } from './Findings';
import { BAR_HEIGHT, ImportBar } from './ImportBar';
import { NearMatches } from './NearMatches';
import { NewStatuses } from './NewStatuses';
import type { PartProps } from './parts';
import { Pictures } from './Pictures';
import { ColumnQuestions, ColumnsToKeep } from './Questions';
import { Rows } from './Rows';
import { SheetChips } from './Source';
import { Summary } from './Summary';
import { useFinishImport } from './useFinishImport';
import { useImportSpreadsheet } from './useImportSpreadsheet';

const TITLE = 'Import spreadsheet';

function ImportForm(part: PartProps): ReactNode {
  const { file, preview, choices } = part;
  const { main, parts, table } = preview;
  const { isNew, isKindKnown, template } = main.target;
  const obstacle = parts.find((one) => one.obstacle)?.obstacle;
  const [typedName, setName] = useState<string>();
  const name = typedName ?? template.collection.name;
  const { submit, failure } = useFinishImport(part);
  const taken = useTemplates(isNew).data?.map(({ collection }) => collection.name) ?? [];
  const error = collectionNameError(name, taken);
  const isDivided = main.columns.some(({ destination }) => destination.kind === 'status');
  const place = isNew ? 'a new collection' : `“${template.collection.name}”`;
  return (
    <Screen title={TITLE} right={preview.choices !== choices && <Spinner label="Reading" />}>
      <ScrollBody barHeight={BAR_HEIGHT}>
        <Section title={file.fileName} help={`${counted(table.rows.length, 'row')}, for ${place}`}>
          {isNew && (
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
          {isNew && !isDivided && taken.length > 0 && (
            <RadioChips
              label="Kind of collection"
              options={KINDS}
              nameOf={(kind) => KIND_LABELS[kind]}
              selected={
                choices.kind ?? (isKindKnown ? template.collection.kind : kindProposedFor(name))
              }
              onChange={(kind) => part.choose({ kind })}
            />
          )}
          <SheetChips {...part} />
          {!table.rows.length && <Text>There is no figure under this header.</Text>}
        </Section>
        <ColumnQuestions {...part} />
        <ColumnsToKeep {...part} />
        <NearMatches {...part} />
        <NewStatuses {...part} />
        <AlreadyOwned {...part} />
        <Pictures {...part} />
        <Summary {...part} />
        <Findings {...part} />
        <Rows {...part} />
        <Columns {...part} />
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
