import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
// On Android, React Native's own would scroll and let the page around it take the swipe as well.
import { ScrollView } from 'react-native-gesture-handler';

import { RADIUS, SPACE, TOUCH } from '@/constants/theme';

import { Column, Icon, Touchable, usePalette } from '../themed';
import { Picture } from './Picture';
import type { Slide } from './slides';

interface ThumbnailsProps {
  slides: Slide[];
  index: number;
  width: number;
  onIndex(index: number): void;
}

const STEP = TOUCH + SPACE.hair;
const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexGrow: 1, justifyContent: 'center', gap: SPACE.hair },
  frame: { padding: 1, borderWidth: 2, borderRadius: RADIUS.tile },
  picture: { flex: 1, borderRadius: RADIUS.thumbnail, pointerEvents: 'none' },
});

export function Thumbnails({ slides, index, width, onIndex }: ThumbnailsProps): ReactNode {
  const line = useRef<ScrollViewInstance>(null);
  const { text } = usePalette();
  useEffect(() => {
    line.current?.scrollTo({ x: Math.max(0, (index + 0.5) * STEP - width / 2) });
  }, [index, width]);

  const thumbnails = slides.map(({ media, name }, at) => (
    <Touchable
      key={at}
      aria-label={`Show ${name}`}
      aria-current={at === index}
      accessibilityState={{ selected: at === index }}
      fades
      style={{ ...styles.frame, borderColor: at === index ? text : 'transparent' }}
      onPress={() => onIndex(at)}
    >
      <Picture file={media.thumbUri} style={styles.picture}>
        <Icon name={media.kind === 'video' ? 'videocam' : 'image'} size={16} color="quiet" />
      </Picture>
      {media.kind === 'video' && media.thumbUri && (
        <Column covers centered>
          <Column padding={SPACE.hair} borderRadius={RADIUS.round} backgroundColor="header">
            <Icon name="play" size={12} />
          </Column>
        </Column>
      )}
    </Touchable>
  ));

  if (slides.length * STEP <= width) return <View style={styles.line}>{thumbnails}</View>;
  return (
    <ScrollView
      ref={line}
      testID="thumbnails"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      {thumbnails}
    </ScrollView>
  );
}
