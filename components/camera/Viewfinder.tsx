import type { ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { CameraPreview } from '@/device/camera/CameraPreview';
import type { CameraPreviewProps } from '@/device/camera/cameraTypes';
import { PermissionDenied } from '@/device/system/permissions';

import { Problem } from '../Problem';
import { Button, Column, IconButton } from '../themed';
import type { CameraState } from './useCamera';

interface ViewfinderProps {
  state: CameraState;
  purpose: CameraPreviewProps['purpose'];
  /** Drawn over the preview. */
  children?: ReactNode;
}

/** Fills its parent with the preview, or says why there is none. */
export function Viewfinder({ state, purpose, children }: ViewfinderProps): ReactNode {
  const { isOn, isTorchOn, failure, setCamera, setFailure } = state;
  if (failure) {
    return (
      <Column flexGrow={1} justifyContent="center" gap={SPACE.tight}>
        <Problem error={failure} />
        {!(failure instanceof PermissionDenied) && (
          <Button label="Try again" icon="refresh" onPress={() => setFailure(null)} />
        )}
      </Column>
    );
  }
  return (
    <Column
      testID="viewfinder"
      flex={1}
      overflow="hidden"
      borderRadius={RADIUS.card}
      backgroundColor="neutral"
    >
      {isOn && (
        <CameraPreview
          purpose={purpose}
          isTorchOn={isTorchOn}
          onCamera={setCamera}
          onFailure={setFailure}
        />
      )}
      {children}
    </Column>
  );
}

export function TorchButton({ state }: { state: CameraState }): ReactNode {
  const { camera, isTorchOn, setTorchOn } = state;
  if (!camera?.hasTorch) return null;
  return (
    <IconButton
      label="Torch"
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? 'flash' : 'flash-off'}
      tone={isTorchOn ? 'confirm' : 'neutral'}
      onPress={() => setTorchOn(!isTorchOn)}
    />
  );
}
