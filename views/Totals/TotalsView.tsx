import { useState, type ReactNode } from 'react';

import { describeConditions } from '@/catalog/finding/describeQuery';
import { rulesOf } from '@/catalog/fields';
import { isDateField } from '@/catalog/fields/traits';
import { ROLE_RULES, fieldWithRole } from '@/catalog/template/roles';
import { CHART_ROLES, filterForBar, type Chart } from '@/catalog/totals/charts';
import type { Template } from '@/catalog/types';
import { EmptyState } from '@/components/EmptyState';
import { CollectionValueLine } from '@/components/history/CollectionValueLine';
import { LoadedScreen, Pending } from '@/components/Loaded';
import { showMenu } from '@/components/overlay';
import { Screen, ScrollBody, useAppNavigation } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Button, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useTemplate } from '@/hooks/useCatalog';
import { useItemQuery } from '@/hooks/useListing';
import { useCriteriaActions } from '@/hooks/useStore';
import { useTotals } from '@/hooks/useTotals';

import { BarList } from './BarList';
import type { OpenBar } from './barWords';
import { Gaps } from './Gaps';
import { Headline } from './Headline';
import { MostValuable } from './MostValuable';

const hasValues = (chart: Chart | null): chart is Chart =>
  Boolean(chart?.bars.some(({ isEmpties }) => !isEmpties));

function Body({ template }: { template: Template }): ReactNode {
  const { collection, fields } = template;
  const navigation = useAppNavigation();
  const { setFilter } = useCriteriaActions(collection.id);
  const [breakdownId, setBreakdownId] = useState<string>();
  const query = useItemQuery(template);
  const answer = useTotals(query, breakdownId);
  if (!answer.data) return <Pending query={answer} />;

  const { count, total, breakdown, years, condition, highest } = answer.data;
  if (!count) {
    const help = total ? 'Nothing matches the search and filters.' : 'Add an item to see totals.';
    return <EmptyState icon="stats-chart" title="Nothing to add up" help={help} />;
  }

  const yearly = CHART_ROLES[collection.kind].years;
  const lacksDateRole = yearly && !fieldWithRole(yearly.date, fields) && fields.some(isDateField);

  const open: OpenBar = (field, bar) => {
    setFilter(field.id, filterForBar(query.filters, field, bar));
    navigation.popTo('Collection', { collectionId: collection.id });
  };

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
        kind={collection.kind}
        conditions={describeConditions(query, deviceLocale())}
        onOpen={open}
      />
      {collection.kind === 'owned' && <CollectionValueLine query={query} />}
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
      {yearly && hasValues(years) && (
        <Section flush title={yearly.title} help={`${years.money?.name}, by ${years.field.name}`}>
          <BarList chart={years} measure="amount" onOpen={open} />
        </Section>
      )}
      {lacksDateRole && (
        <Text small quiet paddingHorizontal={SPACE.hair}>
          {`Use a date field as “${ROLE_RULES[yearly.date].label}” to see amounts by year.`}
        </Text>
      )}
      {hasValues(condition) && condition.field !== breakdown?.field && (
        <Section
          flush
          title={condition.field.name}
          help={condition.money && `Items, and the sum of ${condition.money.name}`}
        >
          <BarList chart={condition} measure="count" onOpen={open} />
        </Section>
      )}
      {highest && <MostValuable {...highest} fields={fields} />}
      <Gaps query={query} />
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
