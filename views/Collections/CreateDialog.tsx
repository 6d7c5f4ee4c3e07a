import { useState, type ReactNode } from 'react';

import { FIGURE_DEFAULT, inCurrency } from '@/catalog/template/templates';
import { NameDialog } from '@/components/overlay';
import { Column, Labelled, RadioRow } from '@/components/themed';
import { deviceCurrency } from '@/device/system/locale';
import { useCollectionWrites } from '@/hooks/useCatalog';

const STARTS = [
  {
    label: 'Figure default',
    help: 'Name, series, number, condition, price, date, photos and notes',
    fields: FIGURE_DEFAULT,
  },
  { label: 'Blank', help: 'Add your own fields', fields: [] },
];

export function CreateDialog({ onClose }: { onClose(): void }): ReactNode {
  const { create } = useCollectionWrites();
  const [chosen, setChosen] = useState(FIGURE_DEFAULT);
  return (
    <NameDialog
      title="New collection"
      label="Collection name"
      action="Create collection"
      onSubmit={(name) =>
        create(
          name,
          chosen.map((spec) => inCurrency(spec, deviceCurrency())),
        )
      }
      onClose={onClose}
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
    </NameDialog>
  );
}
