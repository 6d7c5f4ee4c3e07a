// Which sheet is read, or where a text file's rows are split.
import type { ReactNode } from 'react';

import type { SheetChoice } from '@/catalog/spreadsheet/cells';
import { SEPARATORS } from '@/catalog/spreadsheet/readCsv';
import { choose, runOrTell, withProgress } from '@/components/overlay';
import { RadioChips } from '@/components/RadioChips';
import { Button, Labelled, Row } from '@/components/themed';

import type { PartProps } from './parts';

const DIALOG_AFTER_MS = 300;

/** Reading can take long, or be refused, and the preview then stays as it was. */
function reread({ file, choices, ...part }: PartProps, source: Partial<SheetChoice>): void {
  const change = { ...source, headerAt: undefined, columns: {}, isFigure: {}, isSame: {} };
  runOrTell('Could not read it', async () => {
    await withProgress('Reading the file', (job) => file.preview({ ...choices, ...change }, job), {
      cancellable: true,
      dialogAfterMs: DIALOG_AFTER_MS,
    });
    part.choose(change);
  });
}

export function SheetChips(props: PartProps): ReactNode {
  const { sheetNames } = props.file.spreadsheet;
  if (sheetNames.length < 2) return null;
  return (
    <Labelled label="Sheet">
      <RadioChips
        label="Sheet"
        options={[...sheetNames.keys()]}
        nameOf={(at) => sheetNames[at]!}
        selected={props.choices.sheetAt}
        onChange={(sheetAt) => sheetAt !== props.choices.sheetAt && reread(props, { sheetAt })}
      />
    </Labelled>
  );
}

export function SeparatorButton(props: PartProps): ReactNode {
  const found = props.file.spreadsheet.separator;
  if (!found) return null;
  const { separator: current = found } = props.choices;
  async function change(): Promise<void> {
    const entries = Object.entries(SEPARATORS).map(([value, label]) => ({
      label,
      value,
      selected: value === current,
    }));
    const separator = await choose('What divides the columns?', entries);
    if (separator && separator !== current) reread(props, { separator });
  }
  return (
    <Row>
      <Button
        small
        tone="neutral"
        icon="cut"
        label={`Separator: ${SEPARATORS[current]?.toLowerCase() ?? current}`}
        onPress={() => void change()}
      />
    </Row>
  );
}
