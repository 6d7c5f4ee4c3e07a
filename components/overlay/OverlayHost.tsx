import { useContext, useEffect, useLayoutEffect, type ReactNode } from 'react';

import { useBackPress } from '@/device/useBackPress';
import { Veil } from '@/device/Veil';
import { useObservable } from '@/hooks/useObservable';

import { CrashGuard } from '../CrashGuard';
import { NoticeBar } from './NoticeBar';
import { Layer, overlays, removeOverlay } from './overlays';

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

export function OverlayHost({
  isLocked,
  children,
}: {
  isLocked: boolean;
  children: ReactNode;
}): ReactNode {
  const stack = useObservable(overlays);
  const top = stack.filter((overlay) => !overlay.isClosing).pop();
  useEffect(() => () => overlays.set([]), []);
  return (
    <>
      <Veil inert={Boolean(top)}>{children}</Veil>
      {stack.map((overlay) => (
        <Veil key={overlay.id} inert={overlay !== top}>
          <Layer value={{ overlay, isOnTop: overlay === top && !isLocked }}>
            <CrashGuard
              onLeave={() => {
                overlay.dismiss();
                removeOverlay(overlay.id);
              }}
            >
              {overlay.content}
            </CrashGuard>
          </Layer>
        </Veil>
      ))}
      <NoticeBar overlayId={top?.id} isLocked={isLocked} />
    </>
  );
}
