import type { ReactNode } from 'react';

import { rulesOf } from '@/catalog/fields';
import { ROLE_RULES } from '@/catalog/template/roles';
import { cellText } from '@/catalog/spreadsheet/cells';
import { withDestination, type ColumnPlan } from '@/catalog/spreadsheet/columns';
import { present } from '@/components/overlay';
import { Section } from '@/components/Section';
import { Column, Icon, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { oneLine } from '@/utils/words';

import { DestinationSheet } from './DestinationSheet';
import type { PartProps } from './parts';
import { SeparatorButton } from './Source';

const SAMPLES = 3;

function describe({ destination, field, column }: ColumnPlan): string {
  if (destination.kind === 'status') return 'Chooses the collection';
  if (!field) return destination.kind === 'label' ? 'Label of the location' : 'Skipped';
  if (destination.kind === 'field') return `Into ${field.name}`;
  const name = field.name === column.name ? '' : ` “${field.name}”`;
  const role = field.role ? `, used as ${ROLE_RULES[field.role].label}` : '';
  return `New ${rulesOf(field).label} field${name}${role}`;
}

export function Columns(props: PartProps): ReactNode {
  const { preview, choices, choose } = props;
  async function redirect(plan: ColumnPlan): Promise<void> {
    const destination = await present<ColumnPlan['destination']>((close) => (
      <DestinationSheet plan={plan} fields={preview.main.target.template.fields} onClose={close} />
    ));
    if (!destination) return;
    choose({
      columns: withDestination(choices.columns, preview.main.columns, plan.column, destination),
    });
  }

  return (
    <Section title="Columns" help="Tap one to change where it goes.">
      <Column marginHorizontal={-SPACE.tight}>
        {preview.main.columns.map((plan) => {
          const { column, field, remark } = plan;
          const samples = column.distinct.slice(0, SAMPLES).map(cellText).map(oneLine).join(' · ');
          return (
            <Touchable
              key={column.index}
              aria-label={[column.name, samples, describe(plan), remark].filter(Boolean).join(' ')}
              row
              gap={SPACE.tight}
              padding={SPACE.tight}
              borderRadius={RADIUS.control}
              onPress={() => void redirect(plan)}
            >
              <Column flex={1}>
                <Row>
                  <Text maxWidth="60%" numberOfLines={2}>
                    {column.name}
                  </Text>
                  <Text small quiet flex={1} numberOfLines={1}>
                    {samples}
                  </Text>
                </Row>
                <Row>
                  <Icon name={field ? rulesOf(field).icon : 'remove'} size={14} color="quiet" />
                  <Text small flex={1} quiet={plan.destination.kind === 'skip'}>
                    {describe(plan)}
                  </Text>
                </Row>
                {remark ? (
                  <Text small quiet>
                    {remark}
                  </Text>
                ) : null}
              </Column>
              <Icon name="chevron-forward" size={16} color="quiet" />
            </Touchable>
          );
        })}
      </Column>
      <SeparatorButton {...props} />
    </Section>
  );
}
