import type { ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { BottomBar, Tool } from '@/components/BottomBar';
import { goThrough } from '@/components/goThrough/goThrough';
import { describeHidden, useItemActions } from '@/components/itemActions/useItemActions';
import { present, runOrTell } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { Row } from '@/components/themed';
import { useUndoOffer } from '@/components/useUndoOffer';
import { SPACE } from '@/constants/theme';
import { useListOrder } from '@/hooks/useListOrder';
import { endSelection, selectedSeqs, useSelectedCount } from '@/hooks/useSelection';
import { useLatestListing } from '@/views/Collection/Listed';
import { useIsHandful } from '@/views/Collection/useIsHandful';

import { SetFieldSheet } from './SetFieldSheet';

interface SelectionBarProps {
  template: Template;
  /** How many of the ticked items the search and filters hide. It is asked at a tap. */
  hiddenCount?(): number;
}

export function SelectionBar({ template, hiddenCount }: SelectionBarProps): ReactNode {
  const collectionId = template.collection.id;
  const navigation = useAppNavigation();
  const actions = useItemActions();
  const offerUndo = useUndoOffer();
  const inListOrder = useListOrder(template);
  const isHandful = useIsHandful(useLatestListing());
  const disabled = useSelectedCount(collectionId) === 0;
  // Five fit across the smallest phone only if each is as wide as its words.
  const shared = { tone: 'action', flex: undefined, flexGrow: 1, flexShrink: 1, disabled } as const;
  const target = () => ({
    template,
    seqs: selectedSeqs(collectionId),
    hiddenCount: hiddenCount?.(),
    onDone: endSelection,
  });

  async function goThroughTicked(): Promise<void> {
    goThrough({ template, seqs: await inListOrder(selectedSeqs(collectionId)) });
  }

  function setField(): void {
    const ticked = target();
    void present((close) => (
      <SetFieldSheet
        template={template}
        chosen={{ collectionId, seqs: ticked.seqs }}
        note={describeHidden(ticked)}
        onClose={close}
        onStored={() => {
          close();
          endSelection();
        }}
        onDone={offerUndo}
      />
    ));
  }

  return (
    <BottomBar>
      <Row alignItems="stretch" gap={SPACE.hair} paddingVertical={SPACE.hair}>
        <Tool {...shared} label="Set field" icon="create" onPress={setField} />
        {!isHandful && (
          <Tool
            {...shared}
            label="Go through"
            icon="walk"
            onPress={() => runOrTell('Could not go through the items', goThroughTicked)}
          />
        )}
        <Tool {...shared} label="Move" icon="arrow-redo" onPress={() => actions.move(target())} />
        <Tool
          {...shared}
          label="Export"
          icon="share"
          onPress={() => navigation.navigate('Export', { collectionId, isOfSelection: true })}
        />
        <Tool
          {...shared}
          label="Delete"
          icon="trash"
          tone="danger"
          onPress={() => actions.remove(target())}
        />
      </Row>
    </BottomBar>
  );
}
