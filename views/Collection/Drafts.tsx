import { type ReactNode } from 'react';

import { runOrTell, confirmLoss, showMenu } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { IconButton, ListRow, Row } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useCollectionWrites, useDrafts } from '@/hooks/useCatalog';
import type { DraftSummary } from '@/services/collections';
import { timeAgo } from '@/utils/time';

/** One line however many there are, so that drafts never crowd out the shelf. */
export function Drafts({ collectionId }: { collectionId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { data: drafts = [] } = useDrafts(collectionId);
  const { discardDraft } = useCollectionWrites();
  const entries = drafts.map(({ draft, title }) => ({
    label: `Continue draft: ${title}`,
    help: `${draft.isNew ? 'New item' : 'Unsaved changes'}, ${timeAgo(draft.updatedAt)}`,
    icon: 'create' as const,
    value: () =>
      navigation.navigate('ItemEditor', {
        collectionId,
        ...(!draft.isNew && { itemId: draft.itemId }),
      }),
  }));
  const [[first], [entry]] = [drafts, entries];
  if (!first || !entry) return null;

  async function discard({ draft, title }: DraftSummary): Promise<void> {
    if (
      await confirmLoss(
        'Discard draft?',
        `What you entered for “${title}” and did not save will be lost.`,
        'Discard',
      )
    ) {
      await discardDraft(draft);
    }
  }

  return (
    <Row paddingHorizontal={SPACE.inset} paddingBottom={SPACE.tight} gap={0} readable>
      {drafts.length > 1 ? (
        <ListRow
          tone="action"
          icon="create"
          label={`${drafts.length} unsaved drafts`}
          flex={1}
          onPress={() => showMenu('Unsaved drafts', entries)}
        />
      ) : (
        <>
          <ListRow
            tone="action"
            icon={entry.icon}
            label={entry.label}
            help={entry.help}
            flex={1}
            onPress={entry.value}
          />
          <IconButton
            label="Discard draft"
            icon="trash"
            onPress={() => runOrTell('Could not discard the draft', () => discard(first))}
          />
        </>
      )}
    </Row>
  );
}
