import { requestRecordingPermissionsAsync } from 'expo-audio';
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { messageOf } from '@/utils/errors';

import { PermissionDenied, requirePermission, type Permission } from '../system/permissions';

export type PickSource = 'camera' | 'library';

export interface PickedFile {
  uri: string;
  /** For messages only. Stored files get names of their own. */
  name: string | null;
  mime: string | null;
  durationMs: number | null;
}

function pickedFiles(result: ImagePicker.ImagePickerResult): PickedFile[] {
  const unitMs = Platform.OS === 'web' ? 1000 : 1;
  return (result.assets ?? []).map(({ uri, fileName, mimeType, duration }) => ({
    uri,
    name: fileName ?? null,
    mime: mimeType ?? null,
    durationMs: duration && Number.isFinite(duration) ? duration * unitMs : null,
  }));
}

function explainRefusal(permission: Permission) {
  return (error: unknown): never => {
    throw /permission/i.test(messageOf(error)) ? new PermissionDenied(permission) : error;
  };
}

/** The image picker's web build drops a whole selection for one file of another kind. */
async function pickInBrowser(kind: 'photo' | 'video'): Promise<PickedFile[]> {
  const type = kind === 'photo' ? 'image/*' : 'video/*';
  const { assets } = await DocumentPicker.getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || null,
    durationMs: null,
  }));
}

export async function pickMedia(
  kind: 'photo' | 'video',
  source: PickSource,
  most: number,
): Promise<PickedFile[]> {
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: kind === 'photo' ? ['images'] : ['videos'],
    quality: 1,
    videoMaxDuration: LIMITS.videoMs / 1000,
  };
  if (source === 'camera') {
    await requirePermission('camera', ImagePicker.requestCameraPermissionsAsync);
    // iOS films with sound inside the app. Android's camera app has its own permission.
    if (kind === 'video' && Platform.OS === 'ios') {
      await requirePermission('microphone', requestRecordingPermissionsAsync);
    }
    // Before Android 10 the launch asks for storage access as well.
    const refused = Platform.OS === 'android' ? 'storage' : 'camera';
    return ImagePicker.launchCameraAsync(options).then(pickedFiles, explainRefusal(refused));
  }
  if (Platform.OS === 'web') return pickInBrowser(kind);
  // The system picker needs no permission, so none is asked for in advance.
  return ImagePicker.launchImageLibraryAsync({
    ...options,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: most,
  }).then(pickedFiles, explainRefusal('library'));
}

/** What the camera returned after Android had killed the app behind it. It answers once. */
export async function takeInterruptedPick(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? pickedFiles(result) : [];
}
