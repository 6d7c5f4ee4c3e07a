import type { ReactNode } from 'react';

import { showDecimal } from '@/catalog/numbers';
import type { Template } from '@/catalog/types';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { Screen, ScrollBody } from '@/components/Screen';
import { Column, Labelled, Meter, Row, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/locale';
import { useTemplate } from '@/hooks/useCatalog';
import { useTotals, type Totals } from '@/hooks/useItems';
import { useItemQuery } from '@/hooks/useListing';
import { counted, thousands } from '@/utils/words';

function Lacking({ count }: { count: number }): ReactNode {
  return count > 0 && <Text small quiet>{`${counted(count, 'item')} without one`}</Text>;
}

function Figures({ count, total, amounts, choices }: Totals): ReactNode {
  return (
    <Column gap={SPACE.section}>
      <Labelled label={count === total ? 'In this collection' : 'Matching the search and filters'}>
        <Text heading>{counted(count, 'item')}</Text>
      </Labelled>
      {amounts.map(({ field, sum, lacking }) => (
        <Labelled key={field.id} label={field.name}>
          <Text heading>{showDecimal(sum, deviceLocale())}</Text>
          <Lacking count={lacking} />
        </Labelled>
      ))}
      {choices.map(({ field, options, lacking }) => (
        <Labelled key={field.id} label={field.name}>
          {options.map(({ option, count: holders }) => (
            <Column key={option} gap={2} paddingBottom={SPACE.hair}>
              <Row>
                <Text flex={1}>{option}</Text>
                <Text>{thousands(holders)}</Text>
              </Row>
              <Meter share={count && holders / count} />
            </Column>
          ))}
          <Lacking count={lacking} />
        </Labelled>
      ))}
    </Column>
  );
}

function Summary({ template }: { template: Template }): ReactNode {
  const totals = useTotals(useItemQuery(template));
  return (
    <Screen title="Totals">
      <ScrollBody>
        {totals.data ? <Figures {...totals.data} /> : <Pending query={totals} />}
      </ScrollBody>
    </Screen>
  );
}

export function TotalsView({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => <Summary template={template} />}
    </LoadedScreen>
  );
}
