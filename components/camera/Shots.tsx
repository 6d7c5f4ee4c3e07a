// A field's photos in a line under the viewfinder, with the newest in view.
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { counted } from '@/utils/words';

import { Picture } from '../media/Picture';
import { Icon, Text } from '../themed';

export interface Shot {
  id: string;
  /** Null while the shot is on its way in. */
  thumbUri: string | null;
}

const HEIGHT = 56;
const styles = StyleSheet.create({
  frame: { height: HEIGHT, justifyContent: 'center' },
  line: { flexGrow: 1, justifyContent: 'center', gap: SPACE.hair },
  shot: { width: HEIGHT * 0.75, height: HEIGHT, borderRadius: RADIUS.thumbnail },
});

export function Shots({ shots }: { shots: Shot[] }): ReactNode {
  const line = useRef<ScrollViewInstance>(null);
  return (
    <View style={styles.frame}>
      {shots.length ? (
        <ScrollView
          ref={line}
          testID="shots"
          role="img"
          aria-label={counted(shots.length, 'photo')}
          tabIndex={0}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.line}
          onContentSizeChange={() => line.current?.scrollToEnd()}
        >
          {shots.map(({ id, thumbUri }) => (
            <Picture key={id} file={thumbUri} style={styles.shot}>
              <Icon name="hourglass" size={16} color="quiet" />
            </Picture>
          ))}
        </ScrollView>
      ) : (
        <Text small quiet centered numberOfLines={2}>
          Take as many as you like. The first is the thumbnail.
        </Text>
      )}
    </View>
  );
}
