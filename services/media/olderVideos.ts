// Earlier releases left the place of filming in some of the videos that they stored.
import { withSql } from '@/db/connection';
import { readVideoFiles } from '@/db/ownedFiles';
import { readSetting, writeSetting } from '@/db/settings';
import { files } from '@/device/files/files';
import { asRunningJob } from '@/utils/runningJobs';

import { removeVideoPosition } from './videoPosition';

/** Raise it when more is found to remove. */
export const VIDEO_CLEANING = 2;

/** Until one run has reached the end, each launch starts again: a clean video stays as it is. */
export async function cleanOlderVideos(): Promise<void> {
  if ((await withSql((sql) => readSetting(sql, 'videoCleaning'))) === VIDEO_CLEANING) return;
  const stop = new AbortController();
  await asRunningJob(async () => {
    for (const name of await withSql(readVideoFiles)) {
      if (stop.signal.aborted) return;
      if (await files.hasMedia(name)) await removeVideoPosition(name);
    }
    await withSql((sql) => writeSetting(sql, 'videoCleaning', VIDEO_CLEANING));
  }, stop);
}
