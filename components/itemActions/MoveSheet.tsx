// Move or copy: first where to, then what that will do.
import { useState, type ReactNode } from 'react';

import { SPACE } from '@/constants/theme';
import { useBulkWrites, useForecast } from '@/hooks/useBulkWrites';
import { useSubmit } from '@/hooks/useSubmit';
import type { Chosen } from '@/services/bulk/chosen';
import type { Moved } from '@/services/bulk/moving';
import { counted } from '@/utils/words';

import { Spinner } from '../Loaded';
import { Sheet } from '../overlay';
import { withProgressIfLong } from '../overlay/withProgressIfLong';
import { Problem } from '../Problem';
import { RadioChips } from '../RadioChips';
import { Button, Column, ListRow, SwitchRow, Text } from '../themed';
import { CollectionPicker, type Picked } from './CollectionPicker';
import { MoveForecast } from './MoveForecast';

const WAYS = {
  Move: { write: 'move', doing: 'Moving', done: 'Moved' },
  Copy: { write: 'copy', doing: 'Copying', done: 'Copied' },
} as const;
type Way = keyof typeof WAYS;

export interface MoveDone extends Moved {
  message: string;
  opensItem: boolean;
}

interface MoveProps {
  chosen: Chosen;
  /** "3 items", or one item's title. */
  what: string;
  onStored(outcome: { hasLeft: boolean }): void;
  onDone(done: MoveDone): void;
}

function Confirmation({
  chosen,
  what,
  way,
  picked,
  onStored,
  onDone,
}: MoveProps & { way: Way; picked: Picked }): ReactNode {
  const [addsMissing, setAddsMissing] = useState(true);
  const move = { ...chosen, to: picked.to, addsMissing };
  const { data: forecast, error, isPending } = useForecast(move);
  const writes = useBulkWrites();
  const { write, doing, done } = WAYS[way];
  const { submit, isBusy, failure } = useSubmit(async (opensItem: boolean) => {
    const moved = await withProgressIfLong(doing, (job) =>
      writes[write](move, job, () => onStored({ hasLeft: way === 'Move' })),
    );
    // Over the editor the notice stays one line high, clear of the field being filled in.
    const message = opensItem ? done : `${done} ${what} to ${picked.name}`;
    onDone({ ...moved, message, opensItem });
  });
  const itemCount = chosen.seqs.length;
  const disabled = isBusy || !forecast;
  const hasAdditions = Boolean(forecast?.addedFields.length || forecast?.addedOptions.length);

  return (
    <>
      {isPending && <Spinner label="Checking what fits" />}
      {forecast && <MoveForecast forecast={forecast} itemCount={itemCount} />}
      {(hasAdditions || !addsMissing) && (
        <SwitchRow
          label="Add what is missing"
          help="Or else keep it in the notes"
          isOn={addsMissing}
          onChange={setAddsMissing}
        />
      )}
      <Problem error={failure ?? error} />
      <Column gap={SPACE.tight}>
        <Button
          label={`${way} ${counted(itemCount, 'item')}`}
          icon="checkmark"
          tone="confirm"
          disabled={disabled}
          onPress={() => submit(false)}
        />
        {itemCount === 1 && (
          <Button
            label={`${way} and edit price and date`}
            icon="pencil"
            disabled={disabled}
            onPress={() => submit(true)}
          />
        )}
      </Column>
    </>
  );
}

export function MoveSheet({
  note,
  onClose,
  ...props
}: MoveProps & { note: string; onClose(): void }): ReactNode {
  const [way, setWay] = useState<Way>('Move');
  const [picked, setPicked] = useState<Picked>();
  return (
    <Sheet title={`${way} ${props.what}`} closeLabel="Cancel" onClose={onClose}>
      {note !== '' && <Text quiet>{note}</Text>}
      <RadioChips
        grow
        label="Move or copy"
        options={['Move', 'Copy']}
        selected={way}
        onChange={setWay}
      />
      {picked ? (
        <>
          <ListRow
            label={`To ${picked.name}`}
            help={'newName' in picked.to ? 'A new collection with the same fields' : undefined}
            tone="current"
            onPress={() => setPicked(undefined)}
          >
            <Text small>Change</Text>
          </ListRow>
          <Confirmation {...props} way={way} picked={picked} />
        </>
      ) : (
        <CollectionPicker exceptId={props.chosen.collectionId} onPick={setPicked} />
      )}
    </Sheet>
  );
}
