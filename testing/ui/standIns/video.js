// expo-video. A test's video file is JSON, such as {"seconds": 30}. Anything else fails to load.
import { File } from 'expo-file-system';
import { useReleasingSharedObject } from 'expo-modules-core';

import { SharedObject } from './SharedObject';

export const videoPlayers = new Set();

class VideoPlayer extends SharedObject {
  status = 'loading';
  duration = 0;
  playing = false;

  constructor(uri) {
    super();
    videoPlayers.add(this);
    void this.load(uri);
  }

  async load(uri) {
    let error;
    try {
      this.duration = JSON.parse(await new File(uri).text()).seconds;
    } catch {
      error = { message: 'Failed to load the player item' };
    }
    this.status = error ? 'error' : 'readyToPlay';
    this.emit('statusChange', { status: this.status, error });
  }

  setPlaying(isPlaying) {
    this.assertUsable();
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  /** iOS answers with nothing until the video has loaded. */
  async generateThumbnailsAsync(times, { maxWidth }) {
    this.assertUsable();
    if (this.status !== 'readyToPlay') return [];
    const size = { width: maxWidth, height: Math.round((maxWidth * 9) / 16) };
    return times.map(() => Object.assign(new SharedObject(), size));
  }

  release() {
    videoPlayers.delete(this);
    super.release();
  }
}

export const createVideoPlayer = (uri) => new VideoPlayer(uri);
export const useVideoPlayer = (uri) => useReleasingSharedObject(() => new VideoPlayer(uri), [uri]);
export const VideoView = 'VideoView';
