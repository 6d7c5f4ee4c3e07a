// The editor's previews. Hold one to drag it; the first is the item's thumbnail.
import type { ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { IconName } from '@/catalog/fields/rules';
import type { Media } from '@/catalog/types';
import { RADIUS, SPACE } from '@/constants/theme';
import { moved } from '@/utils/lists';

import { Column, Icon, Touchable } from '../themed';
import { useDragging } from '../useDragging';
import { viewMedia } from './MediaViewer';
import { Picture } from './Picture';
import { VideoBadge, tileLabel } from './VideoBadge';

interface MediaStripProps {
  name: string;
  media: Media[];
  onReorder(media: Media[]): void;
  onRemove(media: Media): void;
  onRotate(media: Media): void;
}

const TILE = 128;
const MOVES = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

function CornerButton({
  label,
  icon,
  corner,
  onPress,
}: {
  label: string;
  icon: IconName;
  corner: ViewStyle;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={{
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
        ...corner,
      }}
    >
      <Column padding={6} borderRadius={RADIUS.round} backgroundColor="neutral">
        <Icon name={icon} size={18} />
      </Column>
    </Touchable>
  );
}

export function MediaStrip({
  name,
  media,
  onReorder,
  onRemove,
  onRotate,
}: MediaStripProps): ReactNode {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const dragging = useDragging();
  const moveTo = (from: number, to: number) => onReorder(moved(media, from, Math.max(0, to)));
  const makeFirst =
    media.length > 1
      ? { label: 'Make first', run: (chosen: Media) => moveTo(media.indexOf(chosen), 0) }
      : undefined;

  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Sortable.Grid
        data={media}
        keyExtractor={({ id }) => id}
        rows={1}
        rowHeight={TILE}
        columnGap={SPACE.tight}
        scrollableRef={scroller}
        autoScrollDirection="horizontal"
        overDrag="horizontal"
        activeItemScale={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={dragging.lift}
        onOrderChange={dragging.noteMovement}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          dragging.drop(fromIndex !== toIndex);
          onReorder(data);
        }}
        renderItem={({ item, index }) => (
          <Column width={TILE} height={TILE}>
            <Pressable
              role="button"
              aria-label={tileLabel(name, media, index)}
              accessibilityActions={MOVES}
              onAccessibilityAction={({ nativeEvent }) =>
                moveTo(index, index + (nativeEvent.actionName === 'later' ? 1 : -1))
              }
              onPress={dragging.unlessDragged(() =>
                viewMedia({ name, media, start: index, action: makeFirst }),
              )}
              style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.85 : 1 })}
            >
              <Picture
                file={item.thumbUri}
                style={{ flex: 1, borderRadius: RADIUS.chip, pointerEvents: 'none' }}
              />
              <VideoBadge media={item} />
            </Pressable>
            <CornerButton
              label={`Remove ${name} ${index + 1}`}
              icon="close"
              corner={{ top: 0, right: 0 }}
              onPress={() => onRemove(item)}
            />
            {item.kind === 'photo' && (
              <CornerButton
                label={`Rotate ${name} ${index + 1}`}
                icon="refresh"
                corner={{ bottom: 0, right: 0 }}
                onPress={() => onRotate(item)}
              />
            )}
          </Column>
        )}
      />
    </Animated.ScrollView>
  );
}
