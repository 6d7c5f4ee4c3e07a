// The lock covers a navigator that stays mounted, so a draft survives a long visit to the camera.
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { Column } from '@/components/themed';
import { Veil } from '@/device/Veil';
import { useAppLock } from '@/hooks/useAppLock';
import { LockView } from '@/views/Lock/LockView';

import { Navigator } from './Navigator';

export interface LockGateProps {
  wasWiped: boolean;
  onWipe(): Promise<void>;
}

export function LockGate({ wasWiped, onWipe }: LockGateProps): ReactNode {
  const { state, unlock } = useAppLock();
  const [startedLocked] = useState(state === 'launch');
  const isCovered = state !== 'open';
  return (
    <Column flex={1} backgroundColor="canvas">
      {state !== 'launch' && (
        <Veil inert={isCovered} hidden={isCovered}>
          <OverlayHost isLocked={isCovered}>
            <Navigator ignoresLaunchLink={startedLocked || wasWiped} isLocked={isCovered} />
          </OverlayHost>
        </Veil>
      )}
      {(state === 'launch' || state === 'locked') && (
        <Veil inert={false}>
          <LockView
            onWipe={onWipe}
            onUnlock={() => {
              Keyboard.dismiss();
              unlock();
            }}
          />
        </Veil>
      )}
    </Column>
  );
}
