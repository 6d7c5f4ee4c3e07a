// A photo as large as the room allows, for a tool to be laid over.
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { fitted, turnedSize, type Size } from '@/catalog/media/photoEdit';
import type { Media } from '@/catalog/types';
import { useMediaFile } from '@/hooks/useMediaUri';

import { Column } from '../themed';
import { MissingFile, turnedInto } from './SlidePicture';
import { useRoom } from './useRoom';

export interface PhotoMeasure {
  uri?: string;
  /** In pixels. A record without them has none until its file has loaded. */
  size?: Size;
  isLost: boolean;
  onLoad(result: Size | 'failed'): void;
}

export function usePhotoSize({ localUri, width, height }: Media): PhotoMeasure {
  const { uri, isMissing } = useMediaFile(localUri);
  const [loaded, onLoad] = useState<Size | 'failed'>();
  if (isMissing || loaded === 'failed') return { isLost: true, onLoad };
  return { uri, size: width && height ? { width, height } : loaded, isLost: false, onLoad };
}

interface WholePhotoProps {
  measure: PhotoMeasure;
  quarterTurns?: number;
  margin: number;
  /** Drawn over the photo, given the size at which it is shown. */
  children(size: Size): ReactNode;
  /** Drawn over the photo and its margin. */
  surface?(size: Size): ReactNode;
}

export function WholePhoto(props: WholePhotoProps): ReactNode {
  const { measure, quarterTurns = 0, margin, children, surface } = props;
  const { uri, size: pixels, isLost, onLoad } = measure;
  const [room, onLayout] = useRoom(({ width, height }) => ({ width, height: height * 0.7 }));
  const size = fitted(turnedSize(pixels ?? room, quarterTurns), {
    width: room.width - 2 * margin,
    height: room.height - 2 * margin,
  });
  return (
    <Column flex={1} overflow="hidden" onLayout={onLayout}>
      <Column covers centered>
        {isLost ? (
          <MissingFile />
        ) : (
          <Column padding={margin}>
            <Column {...size}>
              <Image
                source={uri && { uri }}
                accessibilityLabel=""
                cachePolicy="memory"
                contentFit="contain"
                style={turnedInto(size, quarterTurns)}
                onLoad={({ source: { width, height } }) => onLoad({ width, height })}
                onError={() => onLoad('failed')}
              />
              {pixels && children(size)}
            </Column>
            {pixels && surface?.(size)}
          </Column>
        )}
      </Column>
    </Column>
  );
}
