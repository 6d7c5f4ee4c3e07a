import { useState, type ReactNode } from 'react';

import { rulesOf } from '@/catalog/fields';
import type { Template } from '@/catalog/types';
import { Sheet } from '@/components/overlay';
import { Button, Labelled, Text } from '@/components/themed';
import { useCriteria, useCriteriaActions } from '@/hooks/useStore';

import { FilterControl } from './FilterControl';

export function FilterSheet({
  template,
  onClose,
}: {
  template: Template;
  onClose(): void;
}): ReactNode {
  const { filters } = useCriteria(template.collection.id);
  const { setFilter, clearFilters } = useCriteriaActions(template.collection.id);
  // The controls hold half-typed bounds of their own, so clearing starts them afresh.
  const [clearings, setClearings] = useState(0);
  const filterable = template.fields.filter((field) => rulesOf(field).filter);
  // Chips first: they are the usual filters, and need no keyboard.
  const isTapped = ({ type }: (typeof filterable)[number]) =>
    Number(['choices', 'checkbox'].includes(rulesOf({ type }).filter ?? ''));
  filterable.sort((one, other) => isTapped(other) - isTapped(one));

  return (
    <Sheet title="Filter" onClose={onClose}>
      {filterable.map((field) => (
        <Labelled key={`${field.id}:${clearings}`} label={field.name}>
          <FilterControl
            field={field}
            filter={filters[field.id]}
            onChange={(filter) => setFilter(field.id, filter)}
          />
        </Labelled>
      ))}
      {filterable.length ? (
        <Button
          label="Clear all"
          icon="close"
          tone="neutral"
          onPress={() => {
            clearFilters();
            setClearings(clearings + 1);
          }}
        />
      ) : (
        <Text quiet>This template has no fields to filter by.</Text>
      )}
    </Sheet>
  );
}
