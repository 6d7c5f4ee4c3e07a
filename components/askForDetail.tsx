import { rulesOf } from '@/catalog/fields';
import {
  checkFieldCount,
  detailsOffered,
  inCurrency,
  type FieldSpec,
} from '@/catalog/template/templates';
import type { FieldDef } from '@/catalog/types';
import { deviceCurrency } from '@/device/system/locale';

import { FieldFormScreen } from './FieldFormScreen';
import { Sheet, present } from './overlay';
import { Button, Chip, Labelled, Row, Text } from './themed';

const NOTE = 'The whole collection gets this field when you save the item.';

/** A ready-made detail, or any name with any type. It takes no role from a field that has one. */
export async function askForDetail(
  fields: FieldDef[],
  note = NOTE,
): Promise<FieldSpec | undefined> {
  checkFieldCount(fields.length + 1);
  const picked = await present<FieldSpec | 'custom'>((close) => (
    <Sheet title="Add a detail" closeLabel="Close" onClose={() => close()}>
      {detailsOffered(fields).map(([topic, details]) => (
        <Labelled key={topic} label={topic}>
          <Row wrap>
            {details.map((spec) => (
              <Chip
                key={spec.name}
                label={spec.name}
                icon={rulesOf(spec).icon}
                onPress={() => close(inCurrency(spec, deviceCurrency()))}
              />
            ))}
          </Row>
        </Labelled>
      ))}
      <Button label="Something else" icon="add" onPress={() => close('custom')} />
      <Text small quiet centered>
        {note}
      </Text>
    </Sheet>
  ));
  if (picked !== 'custom') return picked;

  return present<FieldSpec>((close) => (
    <FieldFormScreen
      title="New detail"
      action="Add"
      note={note}
      others={fields}
      leavesRoles
      onSubmit={async ({ spec }) => {
        close(spec);
        return true;
      }}
      onClose={() => close()}
    />
  ));
}
