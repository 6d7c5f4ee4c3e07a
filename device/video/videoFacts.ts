import { withTimeout } from 'es-toolkit';
import { createVideoPlayer } from 'expo-video';

import { encodeJpeg } from '../pictures/images';
import type { JpegSpec, VideoFacts } from '../pictures/imageTypes';

const LOAD_TIMEOUT_MS = 10_000;

export async function inspectVideo(uri: string, spec: JpegSpec): Promise<VideoFacts> {
  const player = createVideoPlayer(uri);
  try {
    // iOS makes no thumbnails until the video has loaded.
    const loaded = new Promise<void>((resolve, reject) => {
      if (player.status === 'readyToPlay') resolve();
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        if (status === 'error') reject(new Error(error?.message));
      });
    });
    await withTimeout(() => loaded, LOAD_TIMEOUT_MS);
    const bounds = { maxWidth: spec.longestSide, maxHeight: spec.longestSide };
    const [frame] = await player.generateThumbnailsAsync([0], bounds).catch(() => []);
    try {
      return {
        durationMs: player.duration * 1000 || null,
        poster: frame ? await encodeJpeg(frame, spec) : null,
      };
    } finally {
      frame?.release();
    }
  } finally {
    player.release();
  }
}
