import type { ReactNode } from 'react';

import { fieldWithRole } from '@/catalog/template/roles';
import { useTotalValues } from '@/hooks/useHistory';
import type { ItemQuery } from '@/services/finding/browsing';

import { Section } from '../Section';
import { ValueLine } from './ValueLine';

/** Nothing, until the value of one of the query's items has changed. */
export function CollectionValueLine({ query }: { query: ItemQuery }): ReactNode {
  const field = fieldWithRole('value', query.template.fields);
  const points = useTotalValues(query);
  if (!field || !points) return null;
  return (
    <Section title="Value over time" help="These items, each from the day it was added">
      <ValueLine field={field} points={points} height={90} />
    </Section>
  );
}
