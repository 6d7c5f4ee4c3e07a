// One field of the editor. It watches only its own input, so a keystroke renders nothing else.
import { memo, useCallback, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import { refusedCode } from '@/catalog/template/boxCodes';
import { rulesOf } from '@/catalog/fields';
import type { FieldDef } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { Column, ErrorText, type TextFieldProps } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useItemInput, type ItemInput } from '@/hooks/useItemInput';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

import { AlreadyOwned } from './AlreadyOwned';
import { CodeOffer } from './CodeOffer';
import type { FieldFocus } from './fieldFocus';
import { FieldHeading } from './FieldHeading';

interface FieldRowProps {
  field: FieldDef;
  session: EditorSession;
  focus: FieldFocus;
  isLeading: boolean;
  isPaired: boolean;
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  wide: { flexGrow: 4, flexBasis: 140, minWidth: 0 },
  narrow: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
});

const Drawn = memo(function Drawn({
  field,
  session,
  focus,
  isLeading,
  isPaired,
  value,
  error,
  onChange,
}: FieldRowProps & ItemInput): ReactNode {
  const { id } = field;
  const { Input } = viewsOf(field);
  const isActive = useObservable(focus.activeId, (activeId) => activeId === id);
  const code = refusedCode(field, value, deviceLocale());
  // Its suggestions then stand under the pair.
  const sharesAsSeries = isPaired && field.role === 'series';
  const share = sharesAsSeries ? styles.wide : styles.narrow;

  const revealing = useObservable(focus.revealing, (request) =>
    request?.field.id === id ? request : null,
  );
  useLayoutEffect(() => {
    if (revealing) focus.bringIntoView(revealing);
  }, [revealing, focus]);

  const keyboard: Partial<TextFieldProps> = {
    ref: useCallback((box: TextInputInstance | null) => focus.setBox(id, box), [focus, id]),
    autoFocus: focus.openingId === id,
    onFocus: () => focus.activeId.set(id),
    ...(rulesOf(field).singleLine && {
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
      style={isPaired && !error && !code ? share : styles.whole}
    >
      {(!isLeading || field.required || session.isAdded(field)) && (
        <FieldHeading field={field} session={session} />
      )}
      <Column gap={SPACE.tight}>
        <Input
          field={field}
          value={value}
          invalid={Boolean(error)}
          attachments={session.attachments}
          onAddOption={(typed) => session.addOption(field, typed)}
          keyboard={keyboard}
          isActive={isActive && !sharesAsSeries}
          isLeading={isLeading}
          onChange={onChange}
        />
        <ErrorText>{error}</ErrorText>
        {code && <CodeOffer session={session} field={field} code={code} />}
        {field.role === 'title' && <AlreadyOwned session={session} />}
      </Column>
    </View>
  );
});

/** Validation notifies every row, and only those whose error changed are drawn again. */
export const FieldRow = memo(function FieldRow(props: FieldRowProps): ReactNode {
  return <Drawn {...props} {...useItemInput(props.session, props.field)} />;
});
