import type { Pixels } from '@/catalog/media/pixels';

/** A camera that is running. Whatever is still under way when it stops is refused. */
export interface Camera {
  hasTorch: boolean;
  /** Resolves with the address of a temporary file. */
  takePhoto(): Promise<string>;
  /** A small, silent picture that leaves no file behind. */
  takeStill(): Promise<Pixels>;
}

export interface CameraPreviewProps {
  /** Scanning asks for smaller pictures, which come sooner. */
  purpose: 'photos' | 'scanning';
  isTorchOn: boolean;
  /** Called with null when the camera stops. */
  onCamera(camera: Camera | null): void;
  onFailure(error: unknown): void;
}

export const CAMERA_IS_UNAVAILABLE =
  'The camera could not be started. There may be none, or another app may be using it.';
