import type { ReactNode } from 'react';

import { inputFor, rulesOf } from '@/catalog/fields';
import { deviceLocale } from '@/device/system/locale';
import { useObservable } from '@/hooks/useObservable';
import type { FieldEdit } from '@/services/editor/fieldEdit';

import { ErrorText } from '../themed';
import { viewsOf } from '.';

interface LoneInputProps {
  edit: FieldEdit;
  showsError: boolean;
  submitKey: 'done' | 'next';
  onSubmit(): void;
}

/** A field's own input away from the editor. Its text starts selected, so typing replaces it. */
export function LoneInput({ edit, showsError, submitKey, onSubmit }: LoneInputProps): ReactNode {
  const { session, fieldId } = edit;
  const field = useObservable(session.template, () => edit.field);
  const changed = useObservable(session.draft, ({ inputs }) => inputs[fieldId]);
  const error = useObservable(session.draft, (draft) =>
    showsError ? session.read([field], draft).errors[fieldId] : undefined,
  );
  const { Input } = viewsOf(field);
  return (
    <>
      <Input
        field={field}
        value={
          changed === undefined
            ? inputFor(field, session.stored.values[fieldId], deviceLocale())
            : changed
        }
        invalid={Boolean(error)}
        isActive
        keyboard={{
          autoFocus: true,
          ...(rulesOf(field).singleLine && {
            selectTextOnFocus: true,
            returnKeyType: submitKey,
            submitBehavior: 'submit',
            blurOnSubmit: false,
            onSubmitEditing: onSubmit,
          }),
        }}
        onAddOption={(typed) => session.addOption(field, typed)}
        onChange={(input) => session.setInput(field, input)}
      />
      <ErrorText>{error}</ErrorText>
    </>
  );
}
