import { useState, type ReactNode } from 'react';

import { fold } from '@/catalog/finding/folding';
import { checkedName, collectionNameError } from '@/catalog/template/naming';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { useOverviews } from '@/hooks/useCatalog';
import type { Destination } from '@/services/bulk/moving';
import { cleanText, counted } from '@/utils/words';

import { Picture } from '../media/Picture';
import { NameDialog, present } from '../overlay';
import { Problem } from '../Problem';
import { Column, ListRow, TextField } from '../themed';

export interface Picked {
  to: Destination;
  name: string;
}

const COVER = { width: TOUCH, height: TOUCH, borderRadius: RADIUS.tile };

/** What is typed finds a collection, or names a new one. */
export function CollectionPicker({
  exceptId,
  onPick,
}: {
  exceptId: string;
  onPick(picked: Picked): void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const { data: all = [], error } = useOverviews();
  const sought = cleanText(typed);
  const found = all.filter(({ id, name }) => id !== exceptId && fold(name).includes(fold(sought)));
  const taken = all.map(({ name }) => name);
  const isNewName = !collectionNameError(sought, taken);

  function pickNew(given: string): void {
    onPick({ to: { newName: given }, name: checkedName(given, taken) });
  }
  const askName = () =>
    present((close) => (
      <NameDialog
        title="New collection"
        label="Collection name"
        action="Continue"
        initial={sought}
        onSubmit={pickNew}
        onClose={close}
      />
    ));

  return (
    <Column gap={SPACE.tight}>
      <TextField
        label="Find or name a collection"
        placeholder="Find or name a collection"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setTyped}
      />
      <Problem error={error} />
      {found.map(({ id, name, itemCount, coverThumb }) => (
        <ListRow
          key={id}
          label={name}
          help={counted(itemCount, 'item')}
          onPress={() => onPick({ to: { collectionId: id }, name })}
        >
          <Picture file={coverThumb} style={COVER} />
        </ListRow>
      ))}
      <ListRow
        label={isNewName ? `New collection “${sought}”` : 'New collection'}
        icon="add"
        tone="action"
        onPress={() => (isNewName ? pickNew(sought) : void askName())}
      />
    </Column>
  );
}
