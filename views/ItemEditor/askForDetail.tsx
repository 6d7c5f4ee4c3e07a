import { rulesOf } from '@/catalog/fields';
import { sameName } from '@/catalog/naming';
import { READY_MADE_DETAILS, checkFieldCount, type FieldSpec } from '@/catalog/templates';
import type { FieldDef } from '@/catalog/types';
import { FieldFormScreen } from '@/components/FieldFormScreen';
import { Sheet, present } from '@/components/overlay';
import { Button, Chip, Row, Text } from '@/components/themed';

const NOTE = 'The whole collection gets this field when you save the item.';

/** A ready-made detail, or any name with any type. */
export async function askForDetail(fields: FieldDef[]): Promise<FieldSpec | undefined> {
  checkFieldCount(fields.length + 1);
  const names = fields.map((field) => field.name);
  const offered = READY_MADE_DETAILS.filter(
    (spec) => !names.some((name) => sameName(name, spec.name)),
  );

  const picked = await present<FieldSpec | 'custom'>((close) => (
    <Sheet title="Add a detail" closeLabel="Close" onClose={() => close()}>
      <Text quiet>{NOTE}</Text>
      <Row wrap>
        {offered.map((spec) => (
          <Chip
            key={spec.name}
            label={spec.name}
            icon={rulesOf(spec).icon}
            onPress={() => close(spec)}
          />
        ))}
      </Row>
      <Button label="Something else" icon="add" onPress={() => close('custom')} />
    </Sheet>
  ));
  if (picked !== 'custom') return picked;

  return present<FieldSpec>((close) => (
    <FieldFormScreen
      title="New detail"
      action="Add"
      note={NOTE}
      otherNames={names}
      onSubmit={async ({ spec }) => {
        close(spec);
        return true;
      }}
      onClose={() => close()}
    />
  ));
}
