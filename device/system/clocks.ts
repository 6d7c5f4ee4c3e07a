import { Platform } from 'react-native';

import type { Moment } from '@/catalog/lock/pinRules';

export function thisMoment(): Moment {
  return { wall: Date.now(), steady: performance.now(), countsFromBoot: Platform.OS !== 'web' };
}
