import type { Observable } from './observable';

/** Resolves as soon as the value passes the test, which may be at once. */
export function until<T>(source: Observable<T>, test: (value: T) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const check = () => {
      if (!test(source.get())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = source.subscribe(check);
    check();
  });
}
