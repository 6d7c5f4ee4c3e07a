import type { ReactNode } from 'react';

import type { Template } from '@/catalog/types';
import { BottomBar, Tool } from '@/components/BottomBar';
import { useAppNavigation } from '@/components/Screen';
import { Row } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { endSelection, selectedSeqs, useSelectedCount } from '@/hooks/useSelection';

import { useItemActions } from './useItemActions';

export function SelectionBar({ template }: { template: Template }): ReactNode {
  const collectionId = template.collection.id;
  const navigation = useAppNavigation();
  const actions = useItemActions();
  const shared = { tone: 'action', disabled: useSelectedCount(collectionId) === 0 } as const;
  const target = () => ({ template, seqs: selectedSeqs(collectionId), onDone: endSelection });

  return (
    <BottomBar>
      <Row alignItems="stretch" padding={SPACE.hair}>
        <Tool
          {...shared}
          label="Set field"
          icon="create"
          onPress={() => actions.setField(target())}
        />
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
