import { startTransition, useEffect, useState } from 'react';

/**
 * The value as it was, until a frame has been painted. React's own deferred value starts on the rest
 * at once, and so holds up that frame and every answer from the database.
 */
export function useAfterFrame<T>(value: T, initial: T = value): T {
  const [late, setLate] = useState(() => initial);
  useEffect(() => {
    if (late === value) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setLate(() => value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [late, value]);
  return late;
}
