import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaFile, useMediaUri } from '@/hooks/useMediaUri';

import { Icon, usePalette } from '../themed';

/** `contain` shows the whole picture, and `cover` fills the frame. */
export type Fit = 'cover' | 'contain';

interface PictureProps {
  /** A name in the media folder. */
  file: string | null | undefined;
  /** A smaller version, shown while the file loads. */
  preview?: string | null;
  fit?: Fit;
  /** Otherwise a phone keeps only as many pixels as the frame has. */
  isZoomed?: boolean;
  style: StyleProp<ViewStyle>;
  /** Shown when there is no file, or it cannot be read. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});

/** Hidden from screen readers: the control around it carries the name. */
export const Picture = memo(function Picture({
  file,
  preview,
  fit = 'cover',
  isZoomed,
  style,
  children,
}: PictureProps): ReactNode {
  const { uri, isMissing } = useMediaFile(file);
  const previewUri = useMediaUri(preview);
  const [unreadable, setUnreadable] = useState<string>();
  const [loaded, setLoaded] = useState<string>();
  const { input } = usePalette();
  const hasNothing = !file || isMissing || unreadable === file;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: input }, style]}>
      {hasNothing && (children ?? <Icon name="cube" size={24} color="neutralPressed" />)}
      {previewUri && !hasNothing && loaded !== file && (
        // Not as the picture's placeholder, which phones copy to the disk cache whatever the policy.
        <Image
          source={{ uri: previewUri }}
          accessibilityLabel=""
          recyclingKey={preview}
          cachePolicy="memory"
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && !hasNothing && (
        // The file is already on disk, and a second copy in a cache would outlive its item.
        <Image
          testID="picture"
          source={{ uri }}
          recyclingKey={file}
          cachePolicy="memory"
          contentFit={fit}
          allowDownscaling={!isZoomed}
          style={StyleSheet.absoluteFill}
          onLoad={preview ? () => setLoaded(file) : undefined}
          onError={() => setUnreadable(file)}
        />
      )}
    </View>
  );
});
