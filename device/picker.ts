import { requestRecordingPermissionsAsync } from 'expo-audio';
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { messageOf } from '@/utils/errors';

import { PermissionDenied, requirePermission, type Permission } from './permissions';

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

export async function pickBackupFile(): Promise<string | null> {
  // Any type: mail and cloud apps label ZIP files in many ways.
  const result = await DocumentPicker.getDocumentAsync({
    copyToCacheDirectory: true,
    base64: false,
  });
  return result.assets?.[0]?.uri ?? null;
}
