import { useEffect, useEffectEvent } from 'react';

/** Escape is the browser's back button. */
export function useBackPress(isEnabled: boolean, onPress: () => void): void {
  const press = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return;
    const onKey = (event: KeyboardEvent) => event.key === 'Escape' && press();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [isEnabled]);
}

/** A page has nowhere to leave to. */
export function leaveApp(): void {}
