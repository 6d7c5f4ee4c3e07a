import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';

import { Microphone, type MicrophoneEvents } from './microphone';

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };

/** The first `events` are kept, so they must not depend on later renders. */
export function useMicrophone(events: MicrophoneEvents): Microphone {
  const recorder = useAudioRecorder(OPTIONS);
  const [microphone] = useState(() => new Microphone(recorder, events));
  useEffect(() => () => void microphone.abandon().catch(() => undefined), [microphone]);
  return microphone;
}
