import { withTimeout } from 'es-toolkit';

import { encodeJpeg } from '../pictures/images.web';
import type { JpegSpec, VideoFacts } from '../pictures/imageTypes';

const LOAD_TIMEOUT_MS = 10_000;

export async function inspectVideo(uri: string, spec: JpegSpec): Promise<VideoFacts> {
  const video = document.createElement('video');
  const reach = (event: string) =>
    withTimeout(
      () =>
        new Promise((resolve, reject) => {
          video.addEventListener(event, resolve, { once: true });
          video.onerror = () => reject(new Error(video.error?.message));
        }),
      LOAD_TIMEOUT_MS,
    );
  const seek = (seconds: number) => {
    video.currentTime = seconds;
    return reach('seeked');
  };
  try {
    video.muted = true;
    video.src = uri;
    await reach('loadeddata');
    // A video recorded in a browser states no length until its end has been found.
    if (video.duration === Infinity) await seek(Number.MAX_SAFE_INTEGER);
    await seek(0.01);
    return {
      durationMs: video.duration * 1000 || null,
      poster: await encodeJpeg(video, spec).catch(() => null),
    };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
