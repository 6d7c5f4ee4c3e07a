import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';

import { claimSpeaker } from '../sound/playback';

export function VideoScreen({ uri, onFail }: { uri: string; onFail(): void }): ReactNode {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    const pause = () => player.pause();
    const leaveSpeaker = claimSpeaker(pause);
    const subscription = player.addListener(
      'playingChange',
      ({ isPlaying }) => isPlaying && claimSpeaker(pause),
    );
    player.play();
    return () => {
      subscription.remove();
      leaveSpeaker();
    };
  }, [player]);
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
