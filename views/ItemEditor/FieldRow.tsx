// One field of the editor. It watches only its own input, so a keystroke renders nothing else.
import { memo, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputInstance, type ViewStyle } from 'react-native';

import { rulesOf } from '@/catalog/fields';
import { refusedCode } from '@/catalog/template/boxCodes';
import type { FieldDef } from '@/catalog/types';
import { viewsOf } from '@/components/fields';
import { ErrorText, type TextFieldProps } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useItemInput, type ItemInput } from '@/hooks/useItemInput';
import { useObservable } from '@/hooks/useObservable';
import type { EditorSession } from '@/services/editor/session';

import { CodeOffer } from './CodeOffer';
import type { FieldFocus } from './fieldFocus';
import { FieldHeading } from './FieldHeading';
import { TitleSuggestions } from './TitleSuggestions';

export interface FormProps {
  session: EditorSession;
  focus: FieldFocus;
  /** Another item has just been saved, so any field may be carried on to the next. */
  isInRun: boolean;
}

interface FieldRowProps extends FormProps {
  field: FieldDef;
  isLeading?: boolean;
  isPaired?: boolean;
  /** Shares its line with a neighbour, if its input is narrow. */
  isCompact?: boolean;
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  series: { flexGrow: 4, flexBasis: 140, minWidth: 0 },
  number: { flexGrow: 1, flexBasis: 130, minWidth: 0 },
  input: { gap: SPACE.tight },
});

function shareOfLine({ field, isPaired, isCompact }: FieldRowProps): ViewStyle {
  if (isPaired) return field.role === 'series' ? styles.series : styles.number;
  const flexBasis = isCompact ? viewsOf(field).leastWidth?.(field) : undefined;
  return flexBasis ? { flexGrow: 1, flexBasis, minWidth: 0 } : styles.whole;
}

const Drawn = memo(function Drawn(props: FieldRowProps & ItemInput): ReactNode {
  const { field, session, focus, isLeading, isPaired, isCompact, value, error, onChange } = props;
  const { id } = field;
  const { Input } = viewsOf(field);
  const isActive = useObservable(focus.activeId, (activeId) => activeId === id);
  const code = refusedCode(field, value, deviceLocale());

  const revealing = useObservable(focus.revealing, (request) =>
    request?.field.id === id ? request : null,
  );
  useLayoutEffect(() => {
    if (revealing) focus.bringIntoView(revealing);
  }, [revealing, focus]);

  const keyboard: Partial<TextFieldProps> = {
    ref: (box: TextInputInstance | null) => focus.setBox(id, box),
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
      style={error || code ? styles.whole : shareOfLine(props)}
    >
      {(!isLeading || field.required || session.isAdded(field)) && (
        <FieldHeading field={field} session={session} isInRun={props.isInRun} />
      )}
      <View style={styles.input}>
        <Input
          field={field}
          value={value}
          invalid={Boolean(error)}
          attachments={session.attachments}
          onAddOption={(typed) => session.addOption(field, typed)}
          keyboard={keyboard}
          // A paired series has its suggestions under the pair.
          isActive={isActive && !(isPaired && field.role === 'series')}
          isLeading={isLeading}
          isCompact={isCompact}
          onChange={onChange}
        />
        <ErrorText>{error}</ErrorText>
        {code && <CodeOffer session={session} focus={focus} field={field} code={code} />}
        {field.role === 'title' && session.hasChecklists && <TitleSuggestions session={session} />}
      </View>
    </View>
  );
});

/** Validation notifies every row, and only those whose error changed are drawn again. */
export const FieldRow = memo(function FieldRow(props: FieldRowProps): ReactNode {
  return <Drawn {...props} {...useItemInput(props.session, props.field)} />;
});
