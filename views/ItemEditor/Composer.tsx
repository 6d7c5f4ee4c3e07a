// The bar that rides on the keyboard: camera, library, microphone, "Add a detail" and the next item.
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FIELD_RULES } from '@/catalog/fields';
import { fieldsHolding } from '@/catalog/item/items';
import { fieldSpec } from '@/catalog/template/templates';
import type { FieldDef } from '@/catalog/types';
import { askForDetail } from '@/components/askForDetail';
import { Tool } from '@/components/BottomBar';
import { photographInto } from '@/components/camera/PhotoCamera';
import { KeyboardBar } from '@/components/KeyboardBar';
import { recordInto } from '@/components/media/Recorder';
import { choose, runOrTell } from '@/components/overlay';
import { Row } from '@/components/themed';
import { SPACE, TOUCH } from '@/constants/theme';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { EditorSession } from '@/services/editor/session';

import { BarcodeOffer } from './BarcodeOffer';
import type { FieldFocus } from './fieldFocus';

/** From this width the last tool has room for its words. */
const ROOM_FOR_WORDS = 360;

interface ComposerProps {
  session: EditorSession;
  focus: FieldFocus;
  /** Given for a new item. */
  onAddAnother?(): void;
}

type ToolsProps = Record<
  'onTakePhoto' | 'onChoosePhotos' | 'onRecord' | 'onAddDetail',
  () => void
> &
  Pick<ComposerProps, 'onAddAnother'>;

const Tools = memo(function Tools(props: ToolsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row gap={0}>
      <Tool label="Photo" aria-label="Take photo" icon="camera" onPress={props.onTakePhoto} />
      <Tool
        label="Choose"
        aria-label="Choose photos"
        icon="images"
        onPress={props.onChoosePhotos}
      />
      <Tool label="Record" aria-label="Record voice note" icon="mic" onPress={props.onRecord} />
      <Tool label="Detail" aria-label="Add a detail" icon="pricetag" onPress={props.onAddDetail} />
      {props.onAddAnother && (
        <Tool
          label={width / fontScale < ROOM_FOR_WORDS ? 'Another' : 'Save and add'}
          aria-label="Save and add another"
          icon="add-circle"
          tone="confirm"
          flex={0}
          flexBasis="auto"
          marginLeft={SPACE.hair}
          paddingHorizontal={SPACE.gap}
          onPress={props.onAddAnother}
        />
      )}
    </Row>
  );
});

export function Composer({ session, focus, onAddAnother }: ComposerProps): ReactNode {
  const { attachments } = session;
  // Like the later rows, they are drawn while the screen slides in.
  const hasTools = useAfterFrame(true, false);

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

  const handlers = {
    onTakePhoto: useStableCallback(() =>
      fill('photos', (field) => photographInto(attachments, field)),
    ),
    onChoosePhotos: useStableCallback(() =>
      fill('photos', (field) => attachments.pick(field, 'library')),
    ),
    onRecord: useStableCallback(() => fill('audio', (field) => recordInto(attachments, field))),
    onAddDetail: useStableCallback(addDetail),
  };
  return (
    <KeyboardBar>
      <BarcodeOffer session={session} />
      {hasTools ? (
        <Tools {...handlers} onAddAnother={onAddAnother} />
      ) : (
        <Row minHeight={TOUCH + 2 * SPACE.hair} />
      )}
    </KeyboardBar>
  );
}
