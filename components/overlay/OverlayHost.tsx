import { useEffect, type ReactNode } from 'react';

import { Veil } from '@/device/privacy/Veil';
import { useObservable } from '@/hooks/useObservable';

import { CrashGuard } from '../CrashGuard';
import { NoticeBar } from './NoticeBar';
import { Layer, overlays, removeOverlay } from './overlays';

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
