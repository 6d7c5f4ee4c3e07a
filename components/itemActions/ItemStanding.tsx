// On an item's page: that it is wanted, listed or lent, and the step that ends that.
import type { ReactNode } from 'react';

import { STANDINGS } from '@/catalog/collection/kinds';
import { mustHoldValue } from '@/catalog/fields/traits';
import { titleOf } from '@/catalog/item/items';
import { fieldWithRole } from '@/catalog/template/roles';
import type { FieldDef, Item, Template } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';
import type { TintName } from '@/constants/tints';
import { useBulkWrites } from '@/hooks/useBulkWrites';
import { useSubmit } from '@/hooks/useSubmit';

import { runOrTell } from '../overlay';
import { Problem } from '../Problem';
import { Button, Row, Text, useTint } from '../themed';
import { useUndoOffer } from '../useUndoOffer';
import { useAddFigure } from './useAddFigure';
import { useItemActions } from './useItemActions';

interface StandingProps {
  template: Template;
  item: Item & { seq: number };
  /** Called when the item has moved to another collection, before the screens show it. */
  onLeft(): void;
}

interface StripProps {
  label: string;
  tint: TintName;
  children?: ReactNode;
}

function Strip({ label, tint, children }: StripProps): ReactNode {
  const { fill } = useTint(tint);
  return (
    <Row
      testID="item-standing"
      backgroundColor={fill}
      borderRadius={RADIUS.chip}
      padding={SPACE.tight}
      paddingLeft={SPACE.inset}
    >
      <Text flex={1}>{label}</Text>
      {children}
    </Row>
  );
}

function Unowned({ template, item, onLeft }: StandingProps): ReactNode {
  const actions = useItemActions();
  const addFigure = useAddFigure();
  const { kind } = template.collection;
  // A checklist keeps its entry, so a new figure is filled in from it.
  const gotIt = () =>
    kind === 'wishlist'
      ? actions.buy({ template, item, onDone: onLeft })
      : runOrTell('Could not add', () => addFigure.toShelf({ entryId: item.id }));
  return (
    <Strip {...STANDINGS[kind]}>
      {kind !== 'sold' && <Button label="Got it" icon="bag-check" tone="card" onPress={gotIt} />}
    </Strip>
  );
}

function Lent({ template, item, field }: StandingProps & { field: FieldDef }): ReactNode {
  const writes = useBulkWrites();
  const offerUndo = useUndoOffer();
  const { submit, failure } = useSubmit(async () => {
    const undo = await writes.setField({
      collectionId: item.collectionId,
      seqs: [item.seq],
      field,
      setting: { kind: 'set', value: undefined },
    });
    offerUndo(`“${titleOf(item.values, template)}” is back`, undo);
  });
  return (
    <>
      <Strip label={`Lent to ${item.values[field.id] as string}`} tint="purple">
        {!mustHoldValue(field) && (
          <Button label="Returned" icon="arrow-undo" tone="card" onPress={() => submit()} />
        )}
      </Strip>
      <Problem error={failure} />
    </>
  );
}

/** Nothing for a figure that stands on its shelf. */
export function ItemStanding(props: StandingProps): ReactNode {
  const { collection, fields } = props.template;
  if (collection.kind !== 'owned') return <Unowned {...props} />;
  const lentTo = fieldWithRole('lentTo', fields);
  return lentTo && props.item.values[lentTo.id] ? <Lent {...props} field={lentTo} /> : null;
}
