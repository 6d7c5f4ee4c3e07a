import { View, styled } from 'tamagui';

import { RADIUS, SPACE } from '@/constants/theme';

export const Column = styled(View, { flexDirection: 'column', position: 'relative', minWidth: 0 });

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
