import { useState, type ReactNode } from 'react';

import { rulesOf } from '@/catalog/fields';
import { holdsFiles } from '@/catalog/fields/traits';
import type { FieldDef, Template } from '@/catalog/types';
import { askForDetail } from '@/components/askForDetail';
import { Sheet, runOrTell } from '@/components/overlay';
import { Button, Chip, Row, Text } from '@/components/themed';
import { newId } from '@/device/privacy/crypto';
import type { Chosen } from '@/services/bulk/chosen';
import { Refusal } from '@/utils/errors';

import { SettingForm, type SettingHandlers } from './SettingForm';

interface SetFieldSheetProps extends SettingHandlers {
  template: Template;
  chosen: Chosen;
  /** Said above the fields. */
  note: string;
  onClose(): void;
}

export function SetFieldSheet({
  template,
  chosen,
  note,
  onClose,
  ...handlers
}: SetFieldSheetProps): ReactNode {
  const [field, setField] = useState<FieldDef>();
  const { fields } = template;

  async function addDetail(): Promise<void> {
    const spec = await askForDetail(fields, 'The whole collection gets this field when you apply.');
    if (!spec) return;
    if (holdsFiles(spec))
      throw new Refusal('Pictures and recordings are added one item at a time, in its editor.');
    setField({ ...spec, id: newId(), collectionId: chosen.collectionId, order: fields.length });
  }

  return (
    <Sheet title="Set field" closeLabel="Cancel" isPinned={Boolean(field)} onClose={onClose}>
      {note !== '' && <Text quiet>{note}</Text>}
      <Row wrap role="radiogroup" aria-label="Field">
        {/* The others make way, so that the input and Apply fit above the keyboard. */}
        {(field ? [field] : fields.filter((one) => !holdsFiles(one))).map((one) => (
          <Chip
            key={one.id}
            role="radio"
            label={one.name}
            icon={rulesOf(one).icon}
            selected={one === field}
            onPress={() => setField(one)}
          />
        ))}
        {field && <Chip label="Another field" tone="action" onPress={() => setField(undefined)} />}
      </Row>
      {field ? (
        <SettingForm key={field.id} chosen={chosen} field={field} {...handlers} />
      ) : (
        <Button
          label="Add a detail"
          icon="add"
          onPress={() => runOrTell('Could not add a detail', addDetail)}
        />
      )}
    </Sheet>
  );
}
