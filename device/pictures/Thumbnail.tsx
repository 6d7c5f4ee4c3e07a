import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface ThumbnailProps {
  uri: string;
  onError(): void;
}

/** Fills its parent, cropped. A copy in the disk cache would outlive its item. */
export function Thumbnail({ uri, onError }: ThumbnailProps): ReactNode {
  return (
    <Image
      testID="picture"
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
