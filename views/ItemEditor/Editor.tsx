import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { titleOf } from '@/catalog/items';
import type { Values } from '@/catalog/types';
import { runOrTell, confirmLoss } from '@/components/overlay';
import { Problem } from '@/components/Problem';
import { READABLE, Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Button, Card, Column, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useSave, type EditorSession } from '@/hooks/useEditor';
import { useItemForm } from '@/hooks/useItemForm';
import { useObservable } from '@/hooks/useObservable';
import { useSubmit } from '@/hooks/useSubmit';
import { timeAgo } from '@/utils/time';

import { COMPOSER_HEIGHT, Composer } from './Composer';
import { FieldFocus } from './fieldFocus';
import { FieldRow } from './FieldRow';
import { useLeaveGuard } from './useLeaveGuard';

export interface EditorProps {
  session: EditorSession;
  /** The item saved just before this one. */
  previous: Values | undefined;
  onRestart(previous?: Values): void;
}

export function Editor({ session, previous, onRestart }: EditorProps): ReactNode {
  const navigation = useAppNavigation();
  const form = useItemForm(session);
  const save = useSave(session);
  const template = useObservable(session.template);
  const storageFailure = useObservable(session.storageFailure);
  const [focus] = useState(() => new FieldFocus(session));
  const { isNew } = session.draft.get();
  useLeaveGuard(session);

  const saving = useSubmit(async (then: (saved: Values) => void) => {
    if (!(await session.attachments.settledCleanly()))
      return focus.revealFirst((id) => id in session.attachments.problems.get());
    const { errors } = session.read();
    if (!Object.keys(errors).length) return then(await save());
    // Only when there is something to show: validating the form renders every field.
    await form.trigger();
    focus.revealFirst((id) => id in errors);
  });

  async function startOver(): Promise<void> {
    if (
      !(await confirmLoss(
        'Discard draft?',
        'What you entered and did not save will be lost.',
        'Discard',
      ))
    )
      return;
    await session.discard();
    onRestart();
  }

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
          onPress={() => saving.submit(() => navigation.goBack())}
        />
      }
    >
      {Boolean(failure) && (
        <Column padding={SPACE.inset} paddingBottom={0} style={READABLE}>
          <Problem error={failure} />
        </Column>
      )}
      <ScrollBody ref={(scroller) => focus.setScroller(scroller)} barHeight={COMPOSER_HEIGHT}>
        <View
          ref={(content) => focus.setContent(content)}
          collapsable={false}
          style={{ gap: SPACE.section }}
        >
          {session.restoredFrom && (
            <Card>
              <Row>
                <Text
                  small
                  flex={1}
                >{`Your draft from ${timeAgo(session.restoredFrom)} is back.`}</Text>
                <Button
                  small
                  label="Start over"
                  tone="neutral"
                  onPress={() => runOrTell('Could not discard the draft', startOver)}
                />
              </Row>
            </Card>
          )}
          {previous && (
            <Text small quiet role="status">{`Saved “${titleOf(previous, template)}”.`}</Text>
          )}
          {!template.fields.length && (
            <Text quiet>
              This collection has no fields yet. Use “Add a detail” below to add the first.
            </Text>
          )}
          {template.fields.map((field) => (
            <FieldRow
              key={field.id}
              field={field}
              session={session}
              control={form.control}
              focus={focus}
              previous={previous?.[field.id]}
            />
          ))}
          {isNew && (
            <Button
              label="Save and add another"
              icon="add"
              tone="confirm"
              onPress={() => saving.submit(onRestart)}
            />
          )}
        </View>
      </ScrollBody>
      <Composer session={session} focus={focus} />
    </Screen>
  );
}
