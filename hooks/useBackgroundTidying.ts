import { useEffect } from 'react';
import { AppState } from 'react-native';

import { tidySpaceUnseen } from '@/services/space';

/** Erases what is left of deleted text in a large catalogue, while nobody waits for it. */
export function useBackgroundTidying(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void tidySpaceUnseen();
    });
    return () => subscription.remove();
  }, []);
}
