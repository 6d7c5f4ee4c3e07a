// expo-camera's web build cannot ask for more than 640 by 480, and mirrors a laptop's picture.
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Refusal } from '@/utils/errors';

import { encodeJpeg } from '../pictures/images.web';
import { drawSmall } from '../pictures/pixels.web';
import { PermissionDenied } from '../system/permissions';
import { CAMERA_IS_UNAVAILABLE, type Camera, type CameraPreviewProps } from './cameraTypes';

const WANTED = { facingMode: 'environment', width: { ideal: 2560 }, height: { ideal: 1920 } };
const SHOT = { longestSide: Infinity, quality: 0.97 };
// A pinch on the preview would zoom the page, and take the controls out of view.
const FILL = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' } as const;

/** The browser asks by itself when the preview starts. */
export const mayUseCamera = async (): Promise<boolean> => true;

const cameraOf = (video: HTMLVideoElement, track: MediaStreamTrack): Camera => ({
  hasTorch: 'torch' in track.getCapabilities(),
  takePhoto: async () => (await encodeJpeg(video, SHOT)).uri,
  takeStill: async () => drawSmall(video, { width: video.videoWidth, height: video.videoHeight }),
});

const explained = (error: unknown) =>
  error instanceof DOMException && error.name === 'NotAllowedError'
    ? new PermissionDenied('camera')
    : new Refusal(CAMERA_IS_UNAVAILABLE, { cause: error });

export function CameraPreview(props: CameraPreviewProps): ReactNode {
  const { purpose, isTorchOn, onCamera, onFailure } = props;
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    let isWanted = true;
    // A page that is not served securely has no media devices.
    const opening = (async () => navigator.mediaDevices.getUserMedia({ video: WANTED }))();
    opening.then(
      (stream) => {
        if (!isWanted || !video.current) return;
        video.current.srcObject = stream;
        const [opened] = stream.getVideoTracks();
        opened?.addEventListener('ended', () => onFailure(new Refusal(CAMERA_IS_UNAVAILABLE)));
        setTrack(opened);
      },
      (error: unknown) => isWanted && onFailure(explained(error)),
    );
    return () => {
      isWanted = false;
      onCamera(null);
      opening.then(
        (stream) => stream.getTracks().forEach((each) => each.stop()),
        () => undefined,
      );
    };
  }, [onCamera, onFailure]);

  useEffect(() => {
    if (!track || !('torch' in track.getCapabilities())) return;
    const light = { torch: isTorchOn } as MediaTrackConstraintSet;
    track.applyConstraints({ ...WANTED, advanced: [light] }).catch(onFailure);
  }, [track, isTorchOn, onFailure]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ ...FILL, objectFit: purpose === 'photos' ? 'contain' : 'cover' }}
      onLoadedData={({ currentTarget }) => track && onCamera(cameraOf(currentTarget, track))}
    />
  );
}
