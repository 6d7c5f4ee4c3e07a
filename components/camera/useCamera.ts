// The camera runs only while it is permitted, in front, and not under the lock.
import { useContext, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { mayUseCamera } from '@/device/camera/CameraPreview';
import type { Camera } from '@/device/camera/cameraTypes';
import { stayAwake } from '@/device/system/awake';
import { PermissionDenied } from '@/device/system/permissions';

import { Layer } from '../overlay/overlays';

export interface CameraState {
  /** Whether the preview should be drawn. */
  isOn: boolean;
  /** Null until it can take a picture. */
  camera: Camera | null;
  failure: unknown;
  isTorchOn: boolean;
  setCamera(camera: Camera | null): void;
  setFailure(error: unknown): void;
  setTorchOn(isOn: boolean): void;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS stops the camera while the app is merely inactive, as under Control Centre. */
const isAppAway = () => ['inactive', 'background'].includes(AppState.currentState ?? '');

/** For a component in an overlay. */
export function useCamera(isWanted = true): CameraState {
  const isOnTop = useContext(Layer)?.isOnTop ?? false;
  const isAway = useSyncExternalStore(onAppStateChange, isAppAway);
  const [camera, setCamera] = useState<Camera | null>(null);
  const [isPermitted, setIsPermitted] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const [isTorchOn, setTorchOn] = useState(false);
  const hasAsked = useRef(false);
  const isInFront = isWanted && isOnTop && !isAway;

  // Each return looks again, since the collector may have been to Settings.
  useEffect(() => {
    if (!isInFront) return;
    mayUseCamera(!hasAsked.current).then((isGranted) => {
      setIsPermitted(isGranted);
      setFailure(isGranted ? null : new PermissionDenied('camera'));
    }, setFailure);
    hasAsked.current = true;
    return stayAwake('camera');
  }, [isInFront]);

  const isOn = isInFront && isPermitted && !failure;
  return { isOn, camera, failure, isTorchOn, setCamera, setFailure, setTorchOn };
}
