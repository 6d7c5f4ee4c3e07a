import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_LABELS, STANDINGS } from '@/catalog/collection/kinds';
import { sameName } from '@/catalog/template/naming';
import { showWorth } from '@/catalog/totals/totals';
import { showDayOf } from '@/catalog/values/calendar';
import { Pill } from '@/components/items/marks';
import { Picture } from '@/components/media/Picture';
import { useAppNavigation } from '@/components/Screen';
import { IconButton, Text, Touchable } from '@/components/themed';
import { READABLE } from '@/components/themed/layout';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { tick } from '@/device/input/haptics';
import { deviceLocale } from '@/device/system/locale';
import type { CollectionOverview } from '@/services/collections';
import type { CollectionGlance } from '@/services/totals/collectionGlances';
import { counted, thousands } from '@/utils/words';

import { Showcase, type ShowcaseSize } from './Showcase';

const styles = StyleSheet.create({
  card: { ...READABLE, marginBottom: SPACE.gap },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inset,
    paddingRight: TOUCH - SPACE.inset,
  },
  words: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  cover: { width: 60, height: 80, borderRadius: RADIUS.tile },
});

interface CollectionRowProps {
  collection: CollectionOverview;
  /** Absent until it has been read. */
  glance: CollectionGlance | undefined;
  /** Without it, only the cover shows. */
  showcase: ShowcaseSize | undefined;
  onMenu(collection: CollectionOverview): void;
}

export function CollectionRow({
  collection,
  glance,
  showcase,
  onMenu,
}: CollectionRowProps): ReactNode {
  const { id, name, kind, itemCount, draftCount, coverThumb, updatedAt } = collection;
  const navigation = useAppNavigation();
  const facts = [
    counted(itemCount, 'item'),
    draftCount > 0 && counted(draftCount, 'draft'),
    glance?.amount && showWorth(glance.amount, itemCount, deviceLocale()),
    Boolean(glance?.ownedCount) && `${thousands(glance!.ownedCount)} owned`,
  ].filter((fact) => typeof fact === 'string');
  const updated = `Updated ${showDayOf(updatedAt, deviceLocale())}`;
  const kindLabel = kind === 'owned' || sameName(name, KIND_LABELS[kind]) ? '' : KIND_LABELS[kind];

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[name, ...facts, kindLabel, updated].filter(Boolean).join(', ')}
        tone="card"
        gap={SPACE.gap}
        padding={SPACE.inset}
        borderRadius={RADIUS.card}
        onPress={() => navigation.navigate('Collection', { collectionId: id })}
        onLongPress={() => {
          tick();
          onMenu(collection);
        }}
      >
        <View style={styles.head}>
          <View style={styles.words}>
            <View style={styles.name}>
              <Text bold large numberOfLines={2} flexShrink={1}>
                {name}
              </Text>
              {kindLabel !== '' && <Pill label={kindLabel} tint={STANDINGS[kind].tint} />}
            </View>
            <Text small>{facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')}</Text>
            <Text small quiet>
              {updated}
            </Text>
          </View>
          {!showcase && <Picture file={coverThumb} style={styles.cover} />}
        </View>
        {showcase && <Showcase {...showcase} itemCount={itemCount} faces={glance?.faces} />}
      </Touchable>
      <IconButton
        label={`Actions for ${name}`}
        icon="ellipsis-vertical"
        position="absolute"
        top={SPACE.hair}
        right={0}
        onPress={() => onMenu(collection)}
      />
    </View>
  );
}
