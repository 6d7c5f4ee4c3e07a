import { useContext, useLayoutEffect } from 'react';

import { useBackPress } from '@/device/input/useBackPress';

import { Layer, removeOverlay } from './overlays';

/** For the frame of an overlay: routes Back to it, and removes it `exitMs` after its answer. */
export function useOverlayFrame(onBack: () => void, exitMs = 0): { isClosing: boolean } {
  const layer = useContext(Layer);
  const { id, isClosing = false } = layer?.overlay ?? {};
  useBackPress(layer?.isOnTop ?? false, onBack);
  useLayoutEffect(() => {
    if (!isClosing || !id) return;
    if (!exitMs) return removeOverlay(id);
    const timer = setTimeout(() => removeOverlay(id), exitMs);
    return () => clearTimeout(timer);
  }, [id, isClosing, exitMs]);
  return { isClosing };
}
