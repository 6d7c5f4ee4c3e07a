import { Fragment, memo, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import type { Values } from '@/catalog/types';
import { Problem } from '@/components/Problem';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Button, Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useSave } from '@/hooks/useEditor';
import { useObservable } from '@/hooks/useObservable';
import { useSubmit } from '@/hooks/useSubmit';
import type { EditorSession } from '@/services/editor/session';

import { COMPOSER_HEIGHT, Composer } from './Composer';
import { DraftCard } from './DraftCard';
import { FieldFocus } from './fieldFocus';
import { inEditorOrder, leadingField, pairedFields } from './fieldOrder';
import { FieldRow } from './FieldRow';
import { HaulSoFar, type Haul } from './HaulSoFar';
import { PairSuggestions } from './PairSuggestions';
import { useCloseSaved } from './savedNotice';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorProps {
  session: EditorSession;
  /** The field to open at. */
  fieldId: string | undefined;
  haul: Haul | undefined;
  onAddAnother(saved: Values): void;
  onStartOver(): void;
}

/** A screenful. The other rows are drawn once these are up. */
const FIRST_ROWS = 6;
/** Beyond this scale two fields do not fit side by side. */
const LARGE_TEXT = 1.15;

const Rows = memo(function Rows({
  session,
  focus,
}: {
  session: EditorSession;
  focus: FieldFocus;
}): ReactNode {
  const { fields } = useObservable(session.template);
  const most = useDeferredValue(Infinity, FIRST_ROWS);
  const { fontScale } = useWindowDimensions();
  const leading = leadingField(fields);
  if (!fields.length) {
    return <Text quiet>This collection has no fields yet. Add the first detail below.</Text>;
  }
  const ordered = inEditorOrder(fields);
  const pair =
    fontScale > LARGE_TEXT ? [] : pairedFields(ordered.filter((field) => !session.isAdded(field)));
  return (
    <Row wrap alignItems="flex-start" gap={0} columnGap={SPACE.section}>
      {ordered.slice(0, most).map((field) => (
        <Fragment key={field.id}>
          <FieldRow
            field={field}
            session={session}
            focus={focus}
            isLeading={field === leading}
            isPaired={pair.includes(field)}
          />
          {field === pair[1] && (
            <PairSuggestions series={pair[0]!} session={session} focus={focus} />
          )}
        </Fragment>
      ))}
    </Row>
  );
});

/** A file may be refused while its field is out of sight. */
function useRefusalsShown({ attachments: { problems } }: EditorSession, focus: FieldFocus): void {
  useEffect(() => {
    let known = problems.get();
    return problems.subscribe(() => {
      const before = known;
      known = problems.get();
      focus.revealFirst(({ id }) => id in known && known[id] !== before[id]);
    });
  }, [problems, focus]);
}

export function Editor({
  session,
  fieldId,
  haul,
  onAddAnother,
  onStartOver,
}: EditorProps): ReactNode {
  const navigation = useAppNavigation();
  const save = useSave(session);
  const storageFailure = useObservable(session.storageFailure);
  const [focus] = useState(() => new FieldFocus(session, fieldId));
  const { isNew } = session.draft.get();
  const closeSaved = useCloseSaved(session);
  useLeaveGuard(session);
  useRefusalsShown(session, focus);

  const saving = useSubmit(async (addsAnother: boolean) => {
    const { attachments, form } = session;
    if (!(await attachments.settledCleanly()))
      return focus.revealFirst(({ id }) => id in attachments.problems.get());
    const refused = await form.validate();
    if (refused.length) return focus.revealFirst((field) => refused.includes(field), 'end');
    const saved = await save(addsAnother);
    if (addsAnother) onAddAnother(saved);
    else closeSaved(saved);
  });

  const failure = saving.failure ?? storageFailure;
  return (
    <Screen
      title={isNew ? 'New item' : 'Edit item'}
      left={<Button label="Cancel" tone="neutral" onPress={() => navigation.goBack()} />}
      right={
        <Button
          label={saving.isBusy ? 'Saving…' : 'Save'}
          aria-label="Save"
          aria-busy={saving.isBusy}
          tone="confirm"
          onPress={() => saving.submit(false)}
        />
      }
    >
      {Boolean(failure) && (
        <Column padding={SPACE.inset} paddingBottom={0} readable>
          <Problem error={failure} />
        </Column>
      )}
      <ScrollBody ref={(scroller) => focus.setScroller(scroller)} barHeight={COMPOSER_HEIGHT}>
        <View
          ref={(content) => focus.setContent(content)}
          collapsable={false}
          onLayout={() => focus.follow()}
        >
          <DraftCard session={session} onDiscarded={onStartOver} />
          {haul && (
            <HaulSoFar haul={haul} hasPins={Object.keys(session.carried.get()).length > 0} />
          )}
          <Rows session={session} focus={focus} />
        </View>
      </ScrollBody>
      <Composer
        session={session}
        focus={focus}
        onAddAnother={isNew ? () => saving.submit(true) : undefined}
      />
    </Screen>
  );
}
