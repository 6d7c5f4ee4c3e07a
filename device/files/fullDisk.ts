import { Paths } from 'expo-file-system';

import { StorageFull } from '@/utils/errors';

const NEARLY_FULL_BYTES = 50 * 1024 * 1024;

/** For a write that failed. iOS has no code for a full disk, and words it in the phone's language. */
export function explainedByFullDisk(error: unknown): unknown {
  return Paths.availableDiskSpace < NEARLY_FULL_BYTES ? new StorageFull(error) : error;
}
