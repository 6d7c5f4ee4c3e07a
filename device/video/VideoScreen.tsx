import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import { claimSpeaker } from '../sound/playback';

/** Where each video was left, by its address. Turning the phone makes a new player. */
export type VideoPlaces = Map<string, { seconds: number; isPlaying: boolean }>;

interface VideoScreenProps {
  uri: string;
  places: VideoPlaces;
  onFail(): void;
}

export function VideoScreen({ uri, places, onFail }: VideoScreenProps): ReactNode {
  const player = useVideoPlayer(uri);
  // A layout effect ends before the player is released, and before the next one starts.
  useLayoutEffect(
    () => () => void places.set(uri, { seconds: player.currentTime, isPlaying: player.playing }),
    [player, places, uri],
  );
  useEffect(() => {
    const pause = () => player.pause();
    const leaveSpeaker = claimSpeaker(pause);
    const subscription = player.addListener(
      'playingChange',
      ({ isPlaying }) => isPlaying && claimSpeaker(pause),
    );
    const { seconds = 0, isPlaying = true } = places.get(uri) ?? {};
    if (seconds) player.seekBy(seconds);
    if (isPlaying || !seconds) player.play();
    return () => {
      subscription.remove();
      leaveSpeaker();
    };
  }, [player, places, uri]);
  useEffect(() => {
    const subscription = player.addListener(
      'statusChange',
      ({ status }) => status === 'error' && onFail(),
    );
    return () => subscription.remove();
  }, [player, onFail]);
  // The system's full-screen player would sit above the PIN lock.
  return (
    <VideoView
      testID="video"
      player={player}
      nativeControls
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      style={{ flex: 1, width: '100%', minHeight: 0 }}
    />
  );
}
