import { useState, type ReactNode } from 'react';

import { KINDS, KIND_HELP, KIND_LABELS, kindProposedFor } from '@/catalog/collection/kinds';
import { FIGURE_DEFAULT, inCurrency } from '@/catalog/template/templates';
import type { CollectionKind } from '@/catalog/types';
import { NameDialog } from '@/components/overlay';
import { Chip, Column, Labelled, RadioRow, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceCurrency } from '@/device/system/locale';
import { useCreateCollection, useOverviews } from '@/hooks/useCatalog';

const STARTS = [
  {
    label: 'Figure default',
    help: 'Name, series, number, condition, price, date, photos and notes',
    fields: FIGURE_DEFAULT,
  },
  { label: 'Blank', help: 'Add your own fields', fields: [] },
];

interface NewCollectionProps {
  title: string;
  initial?: string;
  onSubmit(name: string, kind: CollectionKind): unknown;
  onClose(): void;
  children?: ReactNode;
}

/** Asks for a name and a kind. The kind follows the name until one is chosen. */
export function NewCollectionDialog({
  initial = '',
  onSubmit,
  children,
  ...rest
}: NewCollectionProps): ReactNode {
  const [proposed, setProposed] = useState(() => kindProposedFor(initial));
  const [chosen, setChosen] = useState<CollectionKind>();
  const kind = chosen ?? proposed;
  // Someone's first collection is nearly always their shelf.
  const [isFirst] = useState(useOverviews().data?.length === 0);
  return (
    <NameDialog
      {...rest}
      label="Collection name"
      action="Create collection"
      initial={initial}
      onChange={(name) => setProposed(kindProposedFor(name))}
      onSubmit={(name) => onSubmit(name, kind)}
    >
      {children}
      {(!isFirst || proposed !== 'owned' || chosen) && (
        <Labelled label="Kind">
          <Row wrap role="radiogroup" aria-label="Kind" gap={SPACE.hair}>
            {KINDS.map((option) => (
              <Chip
                key={option}
                role="radio"
                grow
                gap={2}
                paddingHorizontal={2}
                label={KIND_LABELS[option]}
                selected={option === kind}
                onPress={() => setChosen(option)}
              />
            ))}
          </Row>
          {kind !== 'owned' && (
            <Text small quiet>
              {KIND_HELP[kind]}
            </Text>
          )}
        </Labelled>
      )}
    </NameDialog>
  );
}

export function CreateDialog(props: { onClose(): void }): ReactNode {
  const create = useCreateCollection();
  const [chosen, setChosen] = useState(FIGURE_DEFAULT);
  return (
    <NewCollectionDialog
      {...props}
      title="New collection"
      onSubmit={(name, kind) =>
        create(
          name,
          chosen.map((spec) => inCurrency(spec, deviceCurrency())),
          kind,
        )
      }
    >
      <Labelled label="Starting template">
        <Column role="radiogroup" aria-label="Starting template">
          {STARTS.map(({ label, help, fields }) => (
            <RadioRow
              key={label}
              label={label}
              help={help}
              selected={fields === chosen}
              onPress={() => setChosen(fields)}
            />
          ))}
        </Column>
      </Labelled>
    </NewCollectionDialog>
  );
}
