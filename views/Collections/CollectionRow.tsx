import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_LABELS, STANDINGS, kindProposedFor } from '@/catalog/collection/kinds';
import { showWorth } from '@/catalog/totals/totals';
import { showDayOf } from '@/catalog/values/calendar';
import { Pill } from '@/components/items/marks';
import { Picture } from '@/components/media/Picture';
import { useAppNavigation } from '@/components/Screen';
import { IconButton, Text, Touchable, usePalette } from '@/components/themed';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { tick } from '@/device/input/haptics';
import { deviceLocale } from '@/device/system/locale';
import type { CollectionOverview } from '@/services/collections';
import type { CollectionGlance } from '@/services/totals/collectionGlances';
import { counted, thousands } from '@/utils/words';

import { Showcase, type ShowcaseSize } from './Showcase';

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.gap, borderRadius: RADIUS.card, overflow: 'hidden' },
  words: { flex: 1, gap: 2 },
  // A line breaks between two facts before it breaks inside one.
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.hair },
  foot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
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
  const { card } = usePalette();
  const facts = [
    counted(itemCount, 'item'),
    draftCount > 0 && counted(draftCount, 'draft'),
    glance?.amount && showWorth(glance.amount, itemCount, deviceLocale()),
    glance?.ownedCount && `${thousands(glance.ownedCount)} owned`,
  ].filter((fact) => typeof fact === 'string');
  const updated = `Updated ${showDayOf(updatedAt, deviceLocale())}`;
  const kindLabel = kind === 'owned' || kind === kindProposedFor(name) ? '' : KIND_LABELS[kind];

  const presses = {
    onPress: () => navigation.navigate('Collection', { collectionId: id }),
    onLongPress() {
      tick();
      onMenu(collection);
    },
  };

  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <Touchable
        {...presses}
        aria-label={[name, ...facts, kindLabel, updated].filter(Boolean).join(', ')}
        row
        gap={SPACE.inset}
        padding={SPACE.inset}
        paddingRight={TOUCH}
      >
        <View style={styles.words}>
          <Text bold large numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.facts}>
            {facts.map((fact, at) => (
              <Text key={at} small>
                {at < facts.length - 1 ? `${fact} ·` : fact}
              </Text>
            ))}
          </View>
          <View style={styles.foot}>
            {kindLabel !== '' && <Pill label={kindLabel} tint={STANDINGS[kind].tint} />}
            <Text small quiet flexShrink={1}>
              {updated}
            </Text>
          </View>
        </View>
        {!showcase && <Picture file={coverThumb} style={styles.cover} />}
      </Touchable>
      {showcase && (
        // It adds nothing to what the row says, so only a finger can reach it.
        <Touchable
          {...presses}
          aria-hidden
          role={undefined}
          tabIndex={-1}
          fades
          padding={SPACE.inset}
          paddingTop={0}
        >
          <Showcase {...showcase} itemCount={itemCount} faces={glance?.faces} />
        </Touchable>
      )}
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
