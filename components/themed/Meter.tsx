import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';

import { Column } from './Stacks';

/** A bar filled to `share`, from 0 to 1. Text beside it gives the figure. */
export function Meter({ share, testID }: { share: number; testID?: string }): ReactNode {
  return (
    <Column
      height={8}
      borderRadius={RADIUS.round}
      backgroundColor="neutral"
      overflow="hidden"
      aria-hidden
    >
      <Column
        testID={testID}
        height={8}
        backgroundColor="progress"
        width={`${Math.round(share * 100)}%`}
      />
    </Column>
  );
}
