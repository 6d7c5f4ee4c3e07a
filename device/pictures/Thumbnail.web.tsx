// In a browser expo-image is five components and two renders, which a screenful of rows cannot afford.
import type { CSSProperties, ReactNode } from 'react';

import type { ThumbnailProps } from './Thumbnail';

const FILLING: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  // A hold on it selects its row, and does not open the browser's menu for pictures.
  pointerEvents: 'none',
};

export function Thumbnail({ uri, onError }: ThumbnailProps): ReactNode {
  // With a key, a recycled row does not show its old picture while the new one loads.
  return <img key={uri} data-testid="picture" src={uri} alt="" style={FILLING} onError={onError} />;
}
