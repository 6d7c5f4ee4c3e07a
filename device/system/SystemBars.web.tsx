import '@tamagui/core/reset.css';
import './web.css';

import { useEffect } from 'react';

import type { SystemBarsProps } from './SystemBars';

export function SystemBars({ scheme, canvas }: SystemBarsProps): null {
  useEffect(() => {
    Object.assign(document.documentElement.style, { colorScheme: scheme, backgroundColor: canvas });
  }, [scheme, canvas]);
  return null;
}
