import type { ReactNode } from 'react';

import { Problem } from '@/components/Problem';
import { Section } from '@/components/Section';
import { Column, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useGaps } from '@/hooks/useTotals';
import type { ItemQuery } from '@/services/finding/browsing';

import { ShowingMore } from './ShowingMore';

export function Gaps({ query }: { query: ItemQuery }): ReactNode {
  const { data, error } = useGaps(query);
  if (!data?.length) return <Problem error={error} />;
  return (
    <Section
      flush
      title="Gaps in box numbers"
      help="Up to three in a row, between two that you own"
    >
      <ShowingMore entries={data}>
        {({ series, missing }) => (
          <Column key={series} paddingHorizontal={SPACE.gap} paddingVertical={SPACE.tight}>
            <Text>{series}</Text>
            <Text small quiet>
              {missing.map((number) => `#${number}`).join(', ')}
            </Text>
          </Column>
        )}
      </ShowingMore>
    </Section>
  );
}
