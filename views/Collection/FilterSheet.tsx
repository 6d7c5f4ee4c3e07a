import { sortBy } from 'es-toolkit';
import { memo, useState, type ReactNode } from 'react';

import { rulesOf } from '@/catalog/fields';
import { activeFilters, type Filter } from '@/catalog/finding/filters';
import type { FieldDef, Template } from '@/catalog/types';
import { Sheet } from '@/components/overlay';
import { Button, Column, Icon, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { useItemQuery, useListing } from '@/hooks/useListing';
import { useCriteriaActions, useFilters } from '@/hooks/useStore';

import { FilterControl } from './FilterControl';
import { countOf } from './rowText';

const PRESENCES = [
  [true, 'Has a value'],
  [false, 'Is empty'],
] as const;

const FieldFilter = memo(function FieldFilter({
  template,
  field,
  filter,
}: {
  template: Template;
  field: FieldDef;
  filter: Filter | undefined;
}): ReactNode {
  const { setFilter } = useCriteriaActions(template.collection.id);
  // A field has one filter, so choosing its presence starts its control afresh.
  const [turn, setTurn] = useState(0);
  const presence = ([hasValue, label]: (typeof PRESENCES)[number]) => {
    const selected = filter?.kind === 'presence' && filter.hasValue === hasValue;
    return (
      <Touchable
        key={label}
        role="checkbox"
        aria-label={`${field.name} ${label.toLowerCase()}`}
        aria-checked={selected}
        fades
        centered
        onPress={() => {
          setFilter(field.id, selected ? null : { kind: 'presence', hasValue });
          setTurn(turn + 1);
        }}
      >
        <Row
          gap={2}
          paddingHorizontal={SPACE.gap}
          paddingVertical={SPACE.hair}
          borderRadius={RADIUS.chip}
          backgroundColor={selected ? 'confirm' : 'input'}
        >
          {selected && <Icon name="checkmark" size={14} />}
          <Text small>{label}</Text>
        </Row>
      </Touchable>
    );
  };
  return (
    <Column gap={SPACE.tight} paddingTop={SPACE.hair} borderTopWidth={1} borderColor="line">
      <Row wrap gap={SPACE.hair} minHeight={TOUCH}>
        <Text bold flexGrow={1} flexShrink={1}>
          {field.name}
        </Text>
        {!rulesOf(field).isYesOrNo && <Row gap={SPACE.hair}>{PRESENCES.map(presence)}</Row>}
      </Row>
      <FilterControl
        key={turn}
        template={template}
        field={field}
        filter={filter}
        onChange={(next) => setFilter(field.id, next)}
      />
    </Column>
  );
});

/** Chips first: they are the usual filters, and need no keyboard. */
function rankOf(field: FieldDef): number {
  const { filter } = rulesOf(field);
  if (filter === 'choices' || filter === 'checkbox') return 0;
  return field.role === 'series' ? 1 : 2;
}

function Outcome({ template, onClear }: { template: Template; onClear(): void }): ReactNode {
  const query = useItemQuery(template);
  const { data: listing } = useListing(query);
  return (
    <Row>
      <Text quiet flex={1} aria-live="polite">
        {listing && `Showing ${countOf(listing)}`}
      </Text>
      <Button
        small
        label="Clear all"
        icon="close"
        tone="clear"
        disabled={!activeFilters(query.filters, template.fields).length}
        onPress={onClear}
      />
    </Row>
  );
}

export function FilterSheet({
  template,
  onClose,
}: {
  template: Template;
  onClose(): void;
}): ReactNode {
  const filters = useFilters(template.collection.id);
  const { clearFilters } = useCriteriaActions(template.collection.id);
  // The controls hold half-typed bounds of their own, so clearing starts them afresh.
  const [clearings, setClearings] = useState(0);
  const clear = () => {
    clearFilters();
    setClearings(clearings + 1);
  };
  return (
    <Sheet
      title="Filter"
      header={<Outcome template={template} onClear={clear} />}
      onClose={onClose}
    >
      {sortBy(template.fields, [rankOf]).map((field) => (
        <FieldFilter
          key={`${field.id}:${clearings}`}
          template={template}
          field={field}
          filter={filters[field.id]}
        />
      ))}
      {!template.fields.length && <Text quiet>This template has no fields to filter by.</Text>}
    </Sheet>
  );
}
