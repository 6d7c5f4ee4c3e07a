import type { ViewInstance } from 'react-native';

/** On a phone the carousel tells a screen reader by itself which slide is on show. */
export function exposeSlide(_content: ViewInstance | null, _isShown: boolean): void {}
