import type { ReactNode } from 'react';

import { freeName } from '@/catalog/naming';
import { Picture } from '@/components/media/Picture';
import { NameDialog, confirmLoss, present, showMenu, withProgress } from '@/components/overlay';
import { READABLE, useAppNavigation } from '@/components/Screen';
import { Column, IconButton, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { tick } from '@/device/haptics';
import { useCollectionWrites, type CollectionOverview } from '@/hooks/useCatalog';
import { timeAgo } from '@/utils/time';
import { counted } from '@/utils/words';

const COVER = 56;

export function CollectionRow({ collection }: { collection: CollectionOverview }): ReactNode {
  const { id, name, itemCount, draftCount, coverThumb, updatedAt } = collection;
  const navigation = useAppNavigation();
  const writes = useCollectionWrites();
  const contents = [
    counted(itemCount, 'item'),
    ...(draftCount ? [counted(draftCount, 'draft')] : []),
  ];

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
    const message = `This deletes its ${contents.join(' and ')}, with every photo and recording. It cannot be undone.`;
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
          askName('Duplicate template', 'Create collection', freeName(name, [name]), (typed) =>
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
      style={READABLE}
    >
      <Touchable
        aria-label={`${name}, ${contents.join(', ')}, ${timeAgo(updatedAt)}`}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: SPACE.inset,
          padding: SPACE.inset,
          paddingRight: 0,
          borderRadius: RADIUS.card,
        }}
        onPress={() => navigation.navigate('Collection', { collectionId: id })}
        onLongPress={() => {
          tick();
          openMenu();
        }}
      >
        <Column flex={1} gap={SPACE.hair}>
          <Text bold numberOfLines={2}>
            {name}
          </Text>
          <Row wrap justifyContent="space-between" rowGap={0}>
            <Text small quiet>
              {contents.join(' · ')}
            </Text>
            <Text small quiet>
              {timeAgo(updatedAt)}
            </Text>
          </Row>
        </Column>
        <Picture
          file={coverThumb}
          style={{ width: COVER, height: COVER, borderRadius: RADIUS.tile }}
        />
      </Touchable>
      <IconButton label={`Actions for ${name}`} icon="ellipsis-vertical" onPress={openMenu} />
    </Row>
  );
}
