import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';

import { claimSpeaker, holdsSpeaker, setAudioMode } from './sound';

export interface SoundPlayer {
  isPlaying: boolean;
  positionMs: number;
  hasFailed: boolean;
  play(): Promise<void>;
  pause(): void;
  seek(positionMs: number): void;
}

/** The native player is made at the first Play: a field may list 30 recordings. */
export function useSoundPlayer(uri: string | undefined): SoundPlayer {
  const player = useRef<AudioPlayer | null>(null);
  const leaveSpeaker = useRef<() => void>(undefined);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const pause = useCallback(() => {
    player.current?.pause();
    setIsPlaying(false);
  }, []);

  useEffect(
    () => () => {
      leaveSpeaker.current?.();
      player.current?.pause();
      player.current?.remove();
      player.current?.release();
      player.current = null;
    },
    [uri],
  );

  function create(source: string): AudioPlayer {
    const created = createAudioPlayer({ uri: source }, { updateInterval: 200 });
    created.addListener('playbackStatusUpdate', (status) => {
      if (player.current !== created) return;
      if (status.error) setHasFailed(true);
      if (status.didJustFinish || status.error) {
        pause();
        setPositionMs(0);
      } else if (status.playing) setPositionMs(status.currentTime * 1000);
    });
    return created;
  }

  return {
    isPlaying,
    positionMs,
    hasFailed,
    pause,
    async play() {
      if (!uri) return;
      const current = (player.current ??= create(uri));
      leaveSpeaker.current = claimSpeaker(pause);
      setHasFailed(false);
      setIsPlaying(true);
      await setAudioMode('playback');
      // A finished player stays at its end.
      if (player.current === current && Math.abs(current.currentTime * 1000 - positionMs) > 100) {
        await current.seekTo(positionMs / 1000);
      }
      if (player.current === current && holdsSpeaker(pause)) current.play();
    },
    seek(to) {
      setPositionMs(to);
      if (isPlaying) void player.current?.seekTo(to / 1000);
    },
  };
}
