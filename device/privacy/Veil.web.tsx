import type { ReactNode } from 'react';

import type { VeilProps } from './Veil';

export function Veil({ inert, hidden, children }: VeilProps): ReactNode {
  return (
    <div
      inert={inert}
      aria-hidden={inert}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        overflow: 'clip',
        isolation: 'isolate',
        ...(hidden && { opacity: 0, visibility: 'hidden' }),
      }}
    >
      {children}
    </div>
  );
}
