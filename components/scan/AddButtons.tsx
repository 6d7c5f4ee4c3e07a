import type { ReactNode } from 'react';

import { templatesOfKind } from '@/catalog/collection/kinds';
import type { Template } from '@/catalog/types';

import type { Start } from '../itemActions/useAddFigure';
import { runOrTell } from '../overlay';
import { Button, Row } from '../themed';
import type { ScanActions } from './scanActions';

interface AddButtonsProps {
  templates: Template[];
  start: Start;
  actions: ScanActions;
  /** Makes it one quiet button, which asks where to. */
  label?: string;
}

/** The likeliest collection is one tap away: the one that the scan began in, or the latest shelf. */
export function AddButtons({ templates, start, actions, label }: AddButtonsProps): ReactNode {
  const { add, collectionId } = actions;
  const shelves = templatesOfKind('owned', templates);
  const all = [...shelves, ...templatesOfKind('wishlist', templates)];
  const first = all.find(({ collection }) => collection.id === collectionId) ?? shelves[0];
  const others = all.filter((template) => template !== first);
  const addingTo = (some: Template[]) => () =>
    runOrTell('Could not add', () => (some.length ? add.toOneOf(some, start) : add.toShelf(start)));

  if (label) return <Button small tone="clear" icon="add" label={label} onPress={addingTo(all)} />;
  return (
    <Row wrap>
      <Button
        grow
        small
        tone="confirm"
        label={`Add to ${first?.collection.name ?? 'a new shelf'}`}
        onPress={addingTo(first ? [first] : [])}
      />
      {others.length > 0 && (
        <Button
          grow
          small
          label={others.length > 1 ? 'Add elsewhere' : `Add to ${others[0]!.collection.name}`}
          onPress={addingTo(others)}
        />
      )}
    </Row>
  );
}
