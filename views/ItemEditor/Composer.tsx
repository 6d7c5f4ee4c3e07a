// The bar that rides on the keyboard: camera, library, microphone, "Add a detail" and the next item.
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIELD_RULES } from '@/catalog/fields';
import { fieldsHolding } from '@/catalog/item/items';
import { fieldSpec } from '@/catalog/template/templates';
import type { FieldDef } from '@/catalog/types';
import { askForDetail } from '@/components/askForDetail';
import { recordInto } from '@/components/media/Recorder';
import { runOrTell, choose, useBottomBar } from '@/components/overlay';
import { Button, Column, IconButton, InBar, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import type { EditorSession } from '@/services/editor/session';

import type { FieldFocus } from './fieldFocus';

export const COMPOSER_HEIGHT = TOUCH + 2 * SPACE.tight;
/** From this width both of the bar's last buttons have room for words. */
const ROOM_FOR_WORDS = 375;

export function Composer({
  session,
  focus,
  onAddAnother,
}: {
  session: EditorSession;
  focus: FieldFocus;
  /** Given for a new item. */
  onAddAnother?(): void;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isCramped = onAddAnother && width / fontScale < ROOM_FOR_WORDS;
  const { attachments } = session;
  useBottomBar(COMPOSER_HEIGHT);

  /** Uses the one field of this type, asks among several, and adds one that stays only if it is used. */
  function fill(type: 'photos' | 'audio', action: (field: FieldDef) => Promise<void>): void {
    const { label, icon, mediaKind } = FIELD_RULES[type];
    runOrTell(`There is no field for ${label.toLowerCase()}`, async () => {
      const candidates = mediaKind ? fieldsHolding(mediaKind, session.fields) : [];
      const field =
        candidates.length > 1
          ? await choose(
              'Add to which field?',
              candidates.map((value) => ({ label: value.name, icon, value })),
            )
          : (candidates[0] ?? session.addField(fieldSpec(label, type)));
      if (!field) return;
      focus.reveal(field);
      await action(field);
      await attachments.settled();
      const isUnused = !attachments.idsIn(field).length && !attachments.problems.get()[field.id];
      if (isUnused && !candidates.length) session.removeAddedField(field);
    });
  }

  const addDetail = () =>
    runOrTell('Could not add a detail', async () => {
      const spec = await askForDetail(session.fields);
      if (spec) focus.reveal(session.addField(spec));
    });

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Column backgroundColor="header" paddingBottom={bottom}>
        <Row padding={SPACE.tight} paddingHorizontal={SPACE.gap} gap={0} readable>
          <IconButton
            label="Take photo"
            icon="camera"
            onPress={() => fill('photos', (field) => attachments.pick(field, 'camera'))}
          />
          <IconButton
            label="Choose photos"
            icon="images"
            onPress={() => fill('photos', (field) => attachments.pick(field, 'library'))}
          />
          <IconButton
            label="Record voice note"
            icon="mic"
            onPress={() => fill('audio', (field) => recordInto(attachments, field))}
          />
          <Row flex={1} justifyContent="flex-end">
            <InBar>
              {isCramped ? (
                <IconButton label="Add a detail" icon="add" tone="action" onPress={addDetail} />
              ) : (
                <Button
                  small={Boolean(onAddAnother)}
                  label={onAddAnother ? 'Detail' : 'Add a detail'}
                  aria-label="Add a detail"
                  icon="add"
                  onPress={addDetail}
                />
              )}
              {onAddAnother && (
                <Touchable
                  centered
                  tone="confirm"
                  aria-label="Save and add another"
                  flexShrink={1}
                  paddingHorizontal={SPACE.gap}
                  borderRadius={RADIUS.control}
                  onPress={onAddAnother}
                >
                  <Text small centered numberOfLines={2}>
                    Save and add another
                  </Text>
                </Touchable>
              )}
            </InBar>
          </Row>
        </Row>
      </Column>
    </KeyboardStickyView>
  );
}
