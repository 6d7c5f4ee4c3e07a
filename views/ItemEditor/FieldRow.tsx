// One field of the editor. It watches only its own input, so a keystroke renders nothing else.
import { isEqual } from 'es-toolkit';
import { memo, useCallback, useLayoutEffect, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View, type TextInputInstance } from 'react-native';

import { displayValue, inputFor, rulesOf } from '@/catalog/fields';
import type { FieldDef, Value } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { confirmLoss } from '@/components/overlay';
import { Button, Chip, ErrorText, Row, Text, type TextFieldProps } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useAlreadyOwned, type EditorSession } from '@/hooks/useEditor';
import type { ItemForm } from '@/hooks/useItemForm';
import { useObservable } from '@/hooks/useObservable';

import type { FieldFocus } from './fieldFocus';

interface FieldRowProps {
  field: FieldDef;
  session: EditorSession;
  control: Control<ItemForm>;
  focus: FieldFocus;
  previous: Value | undefined;
}

function AlreadyOwned({ session, field }: { session: EditorSession; field: FieldDef }): ReactNode {
  const places = useAlreadyOwned(session, field).map(({ collectionName, count }) =>
    count > 1 ? `${collectionName} (${count})` : collectionName,
  );
  return (
    places.length > 0 && <Text small quiet role="status">{`Already in ${places.join(', ')}`}</Text>
  );
}

function RemoveDetail({
  session,
  field,
  isBlank,
}: {
  session: EditorSession;
  field: FieldDef;
  isBlank: boolean;
}): ReactNode {
  async function remove(): Promise<void> {
    if (
      isBlank ||
      (await confirmLoss(
        `Remove “${field.name}”?`,
        'What you entered in it will be lost.',
        'Remove',
      ))
    ) {
      session.removeAddedField(field);
    }
  }
  return (
    <Button
      small
      label="Remove"
      aria-label={`Remove the detail ${field.name}`}
      tone="clear"
      icon="close"
      onPress={() => void remove()}
    />
  );
}

export const FieldRow = memo(function FieldRow({
  field,
  session,
  control,
  focus,
  previous,
}: FieldRowProps): ReactNode {
  const { id } = field;
  const rules = rulesOf(field);
  const { Input: FieldInput } = viewsOf(field);
  const { error } = useController({ name: id, control }).fieldState;
  useObservable(session.draft, ({ inputs }) => inputs[id]);
  const input = session.inputOf(field);
  const isActive = useObservable(focus.activeId, (activeId) => activeId === id);
  const isTitle = field.role === 'title';
  const isAdded = session.draft.get().addedFields.some((added) => added.id === id);
  const isBlank = isEqual(input, rules.blank);
  const carried = rules.carriesOver && !isTitle && isBlank ? previous : undefined;

  const revealing = useObservable(focus.revealing, (request) =>
    request?.id === id ? request : null,
  );
  useLayoutEffect(() => {
    if (revealing) return focus.bringIntoView(id);
  }, [revealing, focus, id]);

  const keyboard: Partial<TextFieldProps> = {
    ref: useCallback((box: TextInputInstance | null) => focus.setBox(id, box), [focus, id]),
    autoFocus: focus.openingId === id,
    onFocus: () => focus.activeId.set(id),
    ...(rules.singleLine && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onSubmitEditing: () => focus.focusAfter(id),
    }),
  };

  return (
    <View
      ref={(row) => focus.setRow(id, row)}
      collapsable={false}
      testID="field-row"
      style={{ gap: SPACE.tight }}
    >
      <Row>
        <Text small quiet flex={1}>
          {field.name}
          {field.required && ' (required)'}
          {isAdded && ' · new detail'}
        </Text>
        {isAdded && <RemoveDetail session={session} field={field} isBlank={isBlank} />}
      </Row>
      <FieldInput
        field={field}
        value={input}
        invalid={Boolean(error)}
        attachments={session.attachments}
        onAddOption={(typed) => session.addOption(field, typed)}
        keyboard={keyboard}
        isActive={isActive}
        onChange={(next) => session.setInput(field, next)}
      />
      <ErrorText>{error?.message}</ErrorText>
      {carried !== undefined && (
        <Row>
          <Chip
            label={`Same as last: ${displayValue(field, carried, deviceLocale())}`}
            icon="repeat"
            tone="action"
            onPress={() => session.setInput(field, inputFor(field, carried, deviceLocale()))}
          />
        </Row>
      )}
      {isTitle && <AlreadyOwned session={session} field={field} />}
    </View>
  );
});
