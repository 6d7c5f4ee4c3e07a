import { useState, type ReactNode } from 'react';

import { describeConditions } from '@/catalog/template/conditions';
import { rulesOf } from '@/catalog/fields';
import type { Chart } from '@/catalog/totals/charts';
import type { Template } from '@/catalog/types';
import { EmptyState } from '@/components/EmptyState';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { runOrTell, showMenu } from '@/components/overlay';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Button } from '@/components/themed';
import { deviceLocale } from '@/device/system/locale';
import { useTemplate } from '@/hooks/useCatalog';
import { useItemQuery } from '@/hooks/useListing';
import { useCriteriaActions } from '@/hooks/useStore';
import { filterForBar, useTotals } from '@/hooks/useTotals';

import { BarList } from './BarList';
import type { OpenBar } from './barWords';
import { Headline } from './Headline';
import { MostValuable } from './MostValuable';
import { Spending } from './Spending';

const hasValues = ({ bars }: Chart) => bars.some(({ isEmpties }) => !isEmpties);

function Body({ template }: { template: Template }): ReactNode {
  const { collection, fields } = template;
  const navigation = useAppNavigation();
  const { setFilter } = useCriteriaActions(collection.id);
  const [breakdownId, setBreakdownId] = useState<string>();
  const query = useItemQuery(template);
  const answer = useTotals(query, breakdownId);
  if (!answer.data) return <Pending query={answer} />;

  const { count, total, breakdown, spending, choices, highest } = answer.data;
  if (!count) {
    const help = total ? 'Nothing matches the search and filters.' : 'Add an item to see totals.';
    return <EmptyState icon="stats-chart" title="Nothing to add up" help={help} />;
  }

  const open: OpenBar = (field, bar) =>
    runOrTell('The items could not be shown', async () => {
      setFilter(field.id, await filterForBar(query, field, bar));
      navigation.popTo('Collection', { collectionId: collection.id });
    });

  const chooseBreakdown = () =>
    showMenu(
      'Break down by',
      fields.map((field) => ({
        label: field.name,
        icon: rulesOf(field).icon,
        selected: field.id === breakdown?.field.id,
        value: () => setBreakdownId(field.id),
      })),
    );

  return (
    <ScrollBody>
      <Headline
        totals={answer.data}
        conditions={describeConditions(query, deviceLocale())}
        onOpen={open}
      />
      {breakdown && (
        <Section
          flush
          title={`By ${breakdown.field.name}`}
          help={breakdown.money?.name}
          action={
            <Button
              small
              label="Change"
              aria-label="Change the breakdown"
              onPress={chooseBreakdown}
            />
          }
        >
          <BarList key={breakdown.field.id} chart={breakdown} measure="amount" onOpen={open} />
        </Section>
      )}
      {spending && <Spending chart={spending} onOpen={open} />}
      {choices.filter(hasValues).map((chart) => (
        <Section
          flush
          key={chart.field.id}
          title={chart.field.name}
          help={chart.money && `Items, with their ${chart.money.name}`}
        >
          <BarList chart={chart} measure="count" onOpen={open} />
        </Section>
      ))}
      {highest && <MostValuable {...highest} fields={fields} />}
    </ScrollBody>
  );
}

export function TotalsView({ collectionId }: { collectionId: string }): ReactNode {
  return (
    <LoadedScreen query={useTemplate(collectionId)}>
      {(template) => (
        <Screen title="Totals">
          <Body template={template} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
