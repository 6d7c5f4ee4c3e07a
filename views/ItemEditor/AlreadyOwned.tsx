// Shows the stored items that are the figure being entered. It never stands in the way of Save.
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { filesWithId, leadingMediaId, subtitleOf, titleOf } from '@/catalog/item/items';
import type { Collection } from '@/catalog/types';
import { ItemFace } from '@/components/media/ItemFace';
import { useAppNavigation } from '@/components/Screen';
import { Button, Card, Column, Icon, Row, Text, Touchable, useTint } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useSameFigures } from '@/hooks/useSameFigures';
import type { SameFigure } from '@/services/editor/hints';
import type { EditorSession } from '@/services/editor/session';
import { thousands } from '@/utils/words';

import { useItemActions } from '../Selection/useItemActions';

const MOST_SHOWN = 3;
const FACE_SIZE = 56;

function Match({ template, item, home }: SameFigure & { home: Collection | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const actions = useItemActions();
  const { fields, collection } = template;
  const { values } = item;
  const title = titleOf(values, template);
  const facts = subtitleOf(values, fields, deviceLocale());
  const place = `In ${collection.name}`;
  const canMove = home && home.id !== collection.id;
  function look(): void {
    Keyboard.dismiss();
    navigation.push('ItemDetail', { collectionId: collection.id, itemId: item.id });
  }
  const moveHome = () =>
    actions.move({
      template,
      seqs: [item.seq],
      title,
      to: home,
      open: (route) => navigation.replace('ItemEditor', route),
    });
  return (
    <Row backgroundColor="card" borderRadius={RADIUS.control} gap={0}>
      <Touchable
        row
        flex={1}
        tone="card"
        gap={SPACE.gap}
        padding={SPACE.tight}
        borderRadius={RADIUS.control}
        aria-label={['Look at ' + title, facts, place].filter(Boolean).join(', ')}
        onPress={look}
      >
        <ItemFace
          values={values}
          fields={fields}
          file={filesWithId(leadingMediaId(values, fields), item.files).thumbUri}
          size={FACE_SIZE}
        />
        <Column flex={1}>
          <Text bold numberOfLines={1}>
            {title}
          </Text>
          {[facts, place].filter(Boolean).map((line) => (
            <Text key={line} small quiet numberOfLines={1}>
              {line}
            </Text>
          ))}
        </Column>
        {!canMove && <Icon name="chevron-forward" color="quiet" />}
      </Touchable>
      {canMove && (
        <Button
          small
          label="Move here"
          aria-label={`Move here: ${title}, from ${collection.name}`}
          marginRight={SPACE.tight}
          onPress={moveHome}
        />
      )}
    </Row>
  );
}

export const AlreadyOwned = memo(function AlreadyOwned({
  session,
}: {
  session: EditorSession;
}): ReactNode {
  const matches = useSameFigures(session, useIsFocused());
  const { fill } = useTint('yellow');
  if (!matches.length) return null;
  // A figure on the wishlist that has been bought is moved, not entered again.
  const home = session.draft.get().isNew ? session.template.get().collection : undefined;
  const unshown = matches.length - MOST_SHOWN;
  return (
    <Card testID="already-owned" backgroundColor={fill} padding={SPACE.tight} gap={SPACE.tight}>
      <Row role="status" aria-live="polite" paddingHorizontal={SPACE.tight}>
        <Icon name="copy" size={16} />
        <Text small bold flex={1}>
          Already owned
        </Text>
        {unshown > 0 && <Text small>{`and ${thousands(unshown)} more`}</Text>}
      </Row>
      {matches.slice(0, MOST_SHOWN).map((match) => (
        <Match key={match.item.id} {...match} home={home} />
      ))}
    </Card>
  );
});
