// expo-camera's view. Its own scanners are left out of the build, since Android's report to Google.
import { Camera as Permissions, CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Refusal } from '@/utils/errors';
import { oneAtATime } from '@/utils/queue';

import { explainedByFullDisk } from '../files/fullDisk';
import { decodeSmall } from '../pictures/pixels';
import { CAMERA_IS_UNAVAILABLE, type Camera, type CameraPreviewProps } from './cameraTypes';

/** One of the few sizes that iOS knows by name. Android takes the nearest that it has. */
const STILL_SIZE = '1920x1080';

/** Android's prompt sends the app to the background, so a return from there must not ask again. */
export async function mayUseCamera(shouldAsk: boolean): Promise<boolean> {
  const { granted } = await Permissions.getCameraPermissionsAsync();
  return granted || (shouldAsk && (await Permissions.requestCameraPermissionsAsync()).granted);
}

function explain(error: unknown): never {
  throw explainedByFullDisk(error);
}

function cameraOf(view: CameraView): Camera & { stop(): void } {
  // iOS refuses a picture while it is taking another.
  const enqueue = oneAtATime();
  const waiting = new Set<(error: Error) => void>();
  const stopped = () => new Refusal('The camera stopped before the photo was taken.');
  let isStopped = false;

  // Android never answers for a picture whose view has gone.
  const inTurn = <T,>(take: () => Promise<T>) =>
    enqueue(
      () =>
        new Promise<T>((resolve, reject) => {
          if (isStopped) return reject(stopped());
          waiting.add(reject);
          take()
            .finally(() => waiting.delete(reject))
            .then(resolve, reject);
        }),
    );

  return {
    hasTorch: true,
    async takePhoto() {
      // The import turns it upright and encodes it, so Android need not do that first.
      const { uri } = await inTurn(() =>
        view.takePictureAsync({ skipProcessing: true }).catch(explain),
      );
      // iOS answers without an address when it could not write the file.
      if (!uri) explain(new Error('The photo could not be written.'));
      return uri;
    },
    async takeStill() {
      const still = await inTurn(() =>
        view.takePictureAsync({ pictureRef: true, shutterSound: false }),
      );
      return decodeSmall(still).finally(() => still.release());
    },
    stop() {
      isStopped = true;
      waiting.forEach((refuse) => refuse(stopped()));
    },
  };
}

export function CameraPreview(props: CameraPreviewProps): ReactNode {
  const { purpose, isTorchOn, onCamera, onFailure } = props;
  const view = useRef<CameraView>(null);
  const camera = useRef<ReturnType<typeof cameraOf>>(undefined);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(
    () => () => {
      camera.current?.stop();
      camera.current = undefined;
      onCamera(null);
    },
    [onCamera],
  );

  // Android says so again each time it reopens the camera.
  function onReady(): void {
    if (!view.current) return;
    camera.current ??= cameraOf(view.current);
    setIsRunning(true);
    onCamera(camera.current);
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      // iOS would set it before the camera runs, and the light would stay off.
      enableTorch={isTorchOn && isRunning}
      // Upright as the phone is held, even with the screen's rotation locked. Android's always is.
      responsiveOrientationWhenOrientationLocked={purpose === 'photos'}
      animateShutter={purpose === 'photos'}
      pictureSize={purpose === 'scanning' ? STILL_SIZE : undefined}
      onCameraReady={onReady}
      onMountError={({ message }) =>
        onFailure(new Refusal(CAMERA_IS_UNAVAILABLE, { cause: message }))
      }
    />
  );
}
