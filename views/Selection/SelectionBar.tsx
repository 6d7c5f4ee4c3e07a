import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IconName } from '@/catalog/fields/rules';
import type { Template } from '@/catalog/types';
import { useBottomBar } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { Column, Icon, Row, Text, Touchable, type TouchableProps } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { endSelection, selectedSeqs, useSelectedCount } from '@/hooks/useSelection';

import { useItemActions } from './useItemActions';

const ACTION_HEIGHT = 54;

function Action({
  label,
  icon,
  ...rest
}: TouchableProps & { label: string; icon: IconName }): ReactNode {
  return (
    <Touchable
      aria-label={label}
      tone="action"
      flex={1}
      minHeight={ACTION_HEIGHT}
      centered
      borderRadius={RADIUS.control}
      {...rest}
    >
      <Icon name={icon} size={20} />
      <Text small numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Stands below the list, and covers the bottom safe area. */
export function SelectionBar({ template }: { template: Template }): ReactNode {
  const collectionId = template.collection.id;
  const navigation = useAppNavigation();
  const actions = useItemActions();
  const { bottom } = useSafeAreaInsets();
  const disabled = useSelectedCount(collectionId) === 0;
  useBottomBar(ACTION_HEIGHT + 2 * SPACE.tight);
  const target = () => ({ template, seqs: selectedSeqs(collectionId), onDone: endSelection });

  return (
    <Column backgroundColor="header" paddingBottom={bottom}>
      <Row padding={SPACE.tight} paddingHorizontal={SPACE.gap} readable>
        <Action
          label="Set field"
          icon="create"
          disabled={disabled}
          onPress={() => actions.setField(target())}
        />
        <Action
          label="Move"
          icon="arrow-redo"
          disabled={disabled}
          onPress={() => actions.move(target())}
        />
        <Action
          label="Export"
          icon="share"
          disabled={disabled}
          onPress={() => navigation.navigate('Export', { collectionId, isOfSelection: true })}
        />
        <Action
          label="Delete"
          icon="trash"
          tone="danger"
          disabled={disabled}
          onPress={() => actions.remove(target())}
        />
      </Row>
    </Column>
  );
}
