// Release 1.0.0 stored videos with the position that the camera wrote.
import { withSql } from '@/db/connection';
import { readVideoFiles } from '@/db/ownedFiles';
import { readSetting, writeSetting } from '@/db/settings';
import { files } from '@/device/files/files';
import { asRunningJob } from '@/utils/runningJobs';

import { removeVideoPosition } from './videoPosition';

/** Until one run has reached the end, each launch starts again: a clean video stays as it is. */
export async function cleanOlderVideos(): Promise<void> {
  if (await withSql((sql) => readSetting(sql, 'videosHaveNoPosition'))) return;
  const stop = new AbortController();
  await asRunningJob(async () => {
    for (const name of await withSql(readVideoFiles)) {
      if (stop.signal.aborted) return;
      if (await files.hasMedia(name)) await removeVideoPosition(name);
    }
    await withSql((sql) => writeSetting(sql, 'videosHaveNoPosition', true));
  }, stop);
}
