import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import { useMediaUri } from '@/hooks/useMediaUri';

import { Icon, usePalette } from '../themed';

interface PictureProps {
  /** A name in the media folder. */
  file: string | null | undefined;
  fit?: 'cover' | 'contain';
  standIn?: IconName;
  style: ViewStyle;
}

/** Hidden from screen readers: the control around it carries the name. */
export const Picture = memo(function Picture({
  file,
  fit = 'cover',
  standIn = 'cube',
  style,
}: PictureProps): ReactNode {
  const uri = useMediaUri(file);
  const { input } = usePalette();
  return (
    <View
      aria-hidden
      style={[
        {
          backgroundColor: input,
          overflow: 'hidden',
          alignItems: 'center',
          justifyContent: 'center',
        },
        style,
      ]}
    >
      {!file && <Icon name={standIn} size={24} color="neutralPressed" />}
      {uri && (
        // The file is already on disk, and a second copy in a cache would outlive its item.
        <Image
          testID="picture"
          source={{ uri }}
          recyclingKey={file}
          cachePolicy="memory"
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
