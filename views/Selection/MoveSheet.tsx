// Move or copy: first where to, then what that will do.
import { useState, type ReactNode } from 'react';

import { Spinner } from '@/components/Loaded';
import { Sheet } from '@/components/overlay';
import { withProgressIfLong } from '@/components/overlay/withProgressIfLong';
import { Problem } from '@/components/Problem';
import { RadioChips } from '@/components/RadioChips';
import { Button, Column, ListRow, SwitchRow, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { copyItems, moveItems, useForecast } from '@/hooks/useBulkWrites';
import { useSubmit } from '@/hooks/useSubmit';
import type { Chosen } from '@/services/bulk/chosen';
import type { Moved } from '@/services/bulk/moving';
import { counted } from '@/utils/words';

import { CollectionPicker, type Picked } from './CollectionPicker';
import { MoveForecast } from './MoveForecast';

const WAYS = {
  Move: { run: moveItems, doing: 'Moving', done: 'Moved' },
  Copy: { run: copyItems, doing: 'Copying', done: 'Copied' },
};
type Way = keyof typeof WAYS;

export interface MoveDone extends Moved {
  message: string;
  isCopy: boolean;
  opensItem: boolean;
}

interface MoveProps {
  chosen: Chosen;
  /** "3 items", or one item's title. */
  what: string;
  onDone(done: MoveDone): Promise<void>;
}

function Confirmation({
  chosen,
  what,
  way,
  picked,
  onDone,
}: MoveProps & { way: Way; picked: Picked }): ReactNode {
  const [addsMissing, setAddsMissing] = useState(true);
  const move = { ...chosen, to: picked.to, addsMissing };
  const { data: forecast, error, isPending } = useForecast(move);
  const { run, doing, done } = WAYS[way];
  const { submit, isBusy, failure } = useSubmit(async (opensItem: boolean) => {
    const moved = await withProgressIfLong(doing, (job) => run(move, job));
    // Over the editor the notice stays one line high, clear of the field being filled in.
    const message = opensItem ? done : `${done} ${what} to ${picked.name}`;
    await onDone({ ...moved, message, isCopy: way === 'Copy', opensItem });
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
  suggested,
  onClose,
  ...props
}: MoveProps & { suggested?: Picked; onClose(): void }): ReactNode {
  const [way, setWay] = useState<Way>('Move');
  const [picked, setPicked] = useState(suggested);
  return (
    <Sheet title={`${way} ${props.what}`} closeLabel="Cancel" onClose={onClose}>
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
