// Says beside the title that the figure being entered is stored already. It has a place of its own
// there, so nothing moves as it comes and goes, and it never stands in the way of Save.
import { useState, type ReactNode } from 'react';

import { filesWithId, leadingMediaId } from '@/catalog/item/items';
import { ItemFace } from '@/components/media/ItemFace';
import { runOrTell } from '@/components/overlay';
import { Presented } from '@/components/overlay/Presented';
import { useAppNavigation } from '@/components/Screen';
import { Icon, InBar, Row, Text, Touchable, useTint } from '@/components/themed';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { useMoveHere } from '@/hooks/useEditor';
import { useSameFigures } from '@/hooks/useSameFigures';
import type { EditorSession } from '@/services/editor/session';
import type { LikeFigure } from '@/services/shopping/figures';

import { MatchesSheet, verdictOn } from './MatchesSheet';

const FACE_SIZE = 28;

function Verdict({ session, matches }: { session: EditorSession; matches: LikeFigure[] }) {
  const navigation = useAppNavigation();
  const moveHere = useMoveHere();
  const [isOpen, setIsOpen] = useState(false);
  const best = matches[0]!;
  const { fill } = useTint(best.differences.length ? 'blue' : 'yellow');
  const { values, files } = best.item;
  const { fields } = best.template;
  const thumb = filesWithId(leadingMediaId(values, fields), files).thumbUri;
  const words = verdictOn(best);

  async function move({ item, template }: LikeFigure): Promise<void> {
    await moveHere(session, item);
    navigation.setParams({ itemId: item.id, movedFrom: template.collection.name });
  }
  const close = () => setIsOpen(false);
  // It follows the matches, since those of the last keystrokes may arrive after the tap.
  const sheet = isOpen && (
    <Presented onDismiss={close}>
      <MatchesSheet
        matches={matches}
        home={session.isNew ? session.template.get().collection : undefined}
        onLook={({ item }) =>
          navigation.push('ItemDetail', { collectionId: item.collectionId, itemId: item.id })
        }
        onMove={(match) => {
          close();
          runOrTell('Could not move it here', () => move(match));
        }}
        onClose={close}
      />
    </Presented>
  );

  return (
    <Touchable
      testID="already-owned"
      aria-label={words}
      accessibilityHint="Shows the figures like this one"
      height={TOUCH}
      maxWidth="66%"
      justifyContent="flex-end"
      fades
      onPress={() => setIsOpen(true)}
    >
      <Row
        backgroundColor={fill}
        borderRadius={RADIUS.control}
        minHeight={FACE_SIZE + 6}
        padding={3}
        paddingLeft={thumb ? 3 : SPACE.gap}
        marginBottom={SPACE.hair}
      >
        {thumb && <ItemFace values={undefined} fields={fields} file={thumb} size={FACE_SIZE} />}
        <InBar>
          <Text small bold flexShrink={1} numberOfLines={1} role="status" aria-live="polite">
            {words}
          </Text>
        </InBar>
        <Icon name="chevron-forward" size={16} />
      </Row>
      {sheet}
    </Touchable>
  );
}

export function AlreadyOwned({ session }: { session: EditorSession }): ReactNode {
  const matches = useSameFigures(session);
  return matches.length > 0 && <Verdict session={session} matches={matches} />;
}
