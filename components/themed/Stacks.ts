import { View, styled } from 'tamagui';

import { RADIUS, SPACE } from '@/constants/theme';

import { RAISED, READABLE } from './layout';

export const Column = styled(View, {
  flexDirection: 'column',
  position: 'relative',
  minWidth: 0,
  variants: {
    centered: { true: { alignItems: 'center', justifyContent: 'center' } },
    readable: { true: READABLE },
    raised: { true: RAISED },
    /** Lies over the whole of its parent. */
    covers: { true: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } },
  } as const,
});

export const Row = styled(Column, {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.tight,
  variants: { wrap: { true: { flexWrap: 'wrap' } } } as const,
});

export const Card = styled(Column, {
  backgroundColor: 'card',
  borderRadius: RADIUS.card,
  padding: SPACE.inset,
  gap: SPACE.gap,
});

export const Dot = styled(Column, { width: 10, height: 10, borderRadius: RADIUS.round });
