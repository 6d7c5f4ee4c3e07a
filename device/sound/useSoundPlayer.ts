import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { claimSpeaker, setAudioMode } from './playback';

export interface SoundPlayer {
  isPlaying: boolean;
  positionMs: number;
  hasFailed: boolean;
  play(): Promise<void>;
  pause(): void;
  seek(positionMs: number): void;
}

const END_SECONDS = 0.3;

/**
 * A native player exists only while it plays. One that iOS paused for the background or a call
 * would resume by itself even after `pause()`, behind the lock too.
 */
export function useSoundPlayer(uri: string | undefined): SoundPlayer {
  const player = useRef<AudioPlayer | null>(null);
  const leaveSpeaker = useRef<() => void>(undefined);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const pause = useCallback(() => {
    const ending = player.current;
    player.current = null;
    leaveSpeaker.current?.();
    ending?.pause();
    ending?.remove();
    ending?.release();
    setIsPlaying(false);
  }, []);

  useEffect(() => pause, [uri, pause]);

  function create(source: string): AudioPlayer {
    const created = createAudioPlayer({ uri: source }, { updateInterval: 200 });
    let hasStarted = false;
    created.addListener('playbackStatusUpdate', (status) => {
      if (player.current !== created) return;
      if (status.error) setHasFailed(true);
      // The last report before the end may already say that it has stopped.
      const isAtEnd = status.duration > 0 && status.currentTime > status.duration - END_SECONDS;
      // Browsers also report `playing: false` while they load or seek.
      const hasStopped =
        Platform.OS !== 'web' && hasStarted && !status.playing && !status.isBuffering;
      if (status.didJustFinish || status.error || (hasStopped && isAtEnd)) {
        pause();
        setPositionMs(0);
      } else if (hasStopped) {
        // A call came, or the headphones were pulled out.
        pause();
      } else if (status.playing) {
        hasStarted = true;
        setPositionMs(status.currentTime * 1000);
      }
    });
    return created;
  }

  return {
    isPlaying,
    positionMs,
    hasFailed,
    pause,
    async play() {
      if (!uri || player.current) return;
      const current = (player.current = create(uri));
      leaveSpeaker.current = claimSpeaker(pause);
      setHasFailed(false);
      setIsPlaying(true);
      try {
        await setAudioMode('playback');
        if (player.current === current && positionMs) await current.seekTo(positionMs / 1000);
        if (player.current === current) current.play();
      } catch (error) {
        if (player.current !== current) return;
        pause();
        throw error;
      }
    },
    seek(to) {
      setPositionMs(to);
      // It rejects only if the player is released meanwhile.
      player.current?.seekTo(to / 1000).catch(() => undefined);
    },
  };
}
