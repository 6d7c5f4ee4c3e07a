import { Refusal } from '@/utils/errors';

export type Permission = 'camera' | 'storage' | 'library' | 'microphone' | 'location';

const REASONS: Record<Permission, string> = {
  camera: 'Camera access is off. The app needs it to photograph, film or scan an item.',
  storage: 'Storage access is off. On this version of Android the camera needs it too.',
  library: 'Photo access is off. The app needs it to attach pictures from your library.',
  microphone: 'Microphone access is off. The app needs it to record sound.',
  location: 'Location access is off. The app needs it to fill in where you are now.',
};

export class PermissionDenied extends Refusal {
  constructor(permission: Permission) {
    super(REASONS[permission]);
  }
}

export async function requirePermission(
  permission: Permission,
  request: () => Promise<{ granted: boolean }>,
): Promise<void> {
  if (!(await request()).granted) throw new PermissionDenied(permission);
}
