import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { showDayOf } from '@/catalog/values/calendar';
import { freeName } from '@/catalog/template/naming';
import { showWorth, type MoneyTotal } from '@/catalog/totals/totals';
import { Picture } from '@/components/media/Picture';
import { NameDialog, confirmLoss, present, showMenu, withProgress } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { Column, IconButton, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { tick } from '@/device/input/haptics';
import { deviceLocale } from '@/device/system/locale';
import { useCollectionWrites } from '@/hooks/useCatalog';
import type { CollectionOverview } from '@/services/collections';
import { counted } from '@/utils/words';

const styles = StyleSheet.create({ cover: { width: 60, height: 80, borderRadius: RADIUS.tile } });

interface CollectionRowProps {
  collection: CollectionOverview;
  value: MoneyTotal | undefined;
  takenNames: string[];
}

export function CollectionRow({ collection, value, takenNames }: CollectionRowProps): ReactNode {
  const { id, name, itemCount, draftCount, coverThumb, updatedAt } = collection;
  const navigation = useAppNavigation();
  const writes = useCollectionWrites();
  const items = counted(itemCount, 'item');
  const drafts = draftCount ? [counted(draftCount, 'draft')] : [];
  const facts = [items, ...drafts, ...(value ? [showWorth(value, itemCount, deviceLocale())] : [])];
  const updated = `Updated ${showDayOf(updatedAt, deviceLocale())}`;

  const askName = (
    title: string,
    action: string,
    initial: string,
    onSubmit: (typed: string) => unknown,
  ) =>
    present((close) => (
      <NameDialog
        title={title}
        label="Collection name"
        action={action}
        initial={initial}
        onSubmit={onSubmit}
        onClose={close}
      />
    ));

  async function remove(): Promise<void> {
    const contents = [...(itemCount ? [items] : []), ...drafts].join(' and ');
    const message = contents
      ? `This deletes its ${contents}, with every photo and recording. It cannot be undone.`
      : 'It is empty, so only its template is lost.';
    if (await confirmLoss(`Delete “${name}”?`, message, 'Delete collection')) {
      await withProgress('Deleting', (job) => writes.remove(id, job));
    }
  }

  const openMenu = () =>
    showMenu(name, [
      {
        label: 'Rename',
        icon: 'pencil',
        value: () =>
          askName('Rename collection', 'Rename', name, (typed) => writes.rename(id, typed)),
      },
      {
        label: 'Duplicate template',
        help: 'A new, empty collection with the same fields',
        icon: 'copy',
        value: () =>
          askName('Duplicate template', 'Create collection', freeName(name, takenNames), (typed) =>
            writes.duplicateTemplate(id, typed),
          ),
      },
      { label: 'Delete', icon: 'trash', destructive: true, value: remove },
    ]);

  return (
    <Row
      backgroundColor="card"
      borderRadius={RADIUS.card}
      marginBottom={SPACE.tight}
      gap={0}
      readable
    >
      <Touchable
        aria-label={[name, ...facts, updated].join(', ')}
        row
        flex={1}
        gap={SPACE.inset}
        padding={SPACE.gap}
        paddingLeft={SPACE.inset}
        paddingRight={0}
        borderRadius={RADIUS.card}
        onPress={() => navigation.navigate('Collection', { collectionId: id })}
        onLongPress={() => {
          tick();
          openMenu();
        }}
      >
        <Column flex={1} gap={2}>
          <Text bold large numberOfLines={2}>
            {name}
          </Text>
          <Text small>{facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')}</Text>
          <Text small quiet>
            {updated}
          </Text>
        </Column>
        <Picture file={coverThumb} style={styles.cover} />
      </Touchable>
      <IconButton label={`Actions for ${name}`} icon="ellipsis-vertical" onPress={openMenu} />
    </Row>
  );
}
