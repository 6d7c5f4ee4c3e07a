// expo-video, playing the files that `phone.video()` makes. Anything else fails to load.
import { useReleasingSharedObject } from 'expo-modules-core';

import { readVideo } from '../../standIns/mediaFormats';
import { SharedObject } from './SharedObject';

export const videoPlayers = new Set();

class VideoPlayer extends SharedObject {
  status = 'loading';
  duration = 0;
  playing = false;
  currentTime = 0;

  constructor(uri) {
    super();
    videoPlayers.add(this);
    void Promise.resolve(uri).then((source) => this.load(source));
  }

  load(uri) {
    let error;
    try {
      this.facts = readVideo(uri);
      this.duration = this.facts.durationMs / 1000;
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

  seekBy(seconds) {
    this.assertUsable();
    this.currentTime += seconds;
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  /** iOS answers with nothing until the video has loaded. */
  async generateThumbnailsAsync(times, { maxWidth, maxHeight }) {
    this.assertUsable();
    if (this.status !== 'readyToPlay') return [];
    const { width, height } = this.facts;
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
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
