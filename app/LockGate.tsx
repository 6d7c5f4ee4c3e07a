// The lock covers a navigator that stays mounted, so a draft survives a long visit to the camera.
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { Column } from '@/components/themed';
import { Veil } from '@/device/privacy/Veil';
import { useAppLock } from '@/hooks/useAppLock';
import { wipe, type Ready } from '@/hooks/useBoot';
import { LockView } from '@/views/Lock/LockView';
import { AfterDamage } from '@/views/Opening/AfterDamage';

import { Navigator } from './Navigator';

type LockGateProps = Pick<Ready, 'wasReplaced'>;

export function LockGate({ wasReplaced }: LockGateProps): ReactNode {
  const { state, unlock } = useAppLock();
  const [startedLocked] = useState(state === 'launch');
  const isCovered = state !== 'open';
  return (
    <Column flex={1} backgroundColor="canvas">
      {state !== 'launch' && (
        <Veil inert={isCovered} hidden={isCovered}>
          <OverlayHost isLocked={isCovered}>
            <Navigator ignoresLaunchLink={startedLocked || wasReplaced} isLocked={isCovered} />
            <AfterDamage />
          </OverlayHost>
        </Veil>
      )}
      {(state === 'launch' || state === 'locked') && (
        <Veil inert={false}>
          <LockView
            onWipe={wipe}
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
