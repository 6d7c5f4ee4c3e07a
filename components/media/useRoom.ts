import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/catalog/media/photoEdit';

/** A view's size, guessed from the window's until its `onLayout` has been called. */
export function useRoom(
  guess: (window: Size) => Size,
): [room: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another may report no size.
    if (layout.width) setMeasured({ width: layout.width, height: layout.height });
  };
  return [measured ?? guess(window), onLayout];
}
