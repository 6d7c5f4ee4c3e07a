// A field's line in the Filter sheet, which opens into its controls.
import { useState, type ReactNode } from 'react';

import { rulesOf } from '@/catalog/fields';
import { describeCondition, fieldFilters, type Filter } from '@/catalog/finding/filters';
import type { FieldDef, Template } from '@/catalog/types';
import { Chip, Column, Icon, Row, Text, Touchable } from '@/components/themed';
import { RADIUS, SPACE } from '@/constants/theme';
import { deviceLocale } from '@/device/system/locale';
import { useCriteriaActions, useFilter } from '@/hooks/useStore';

import { FilterControl, isOwnFilter } from './FilterControl';

const PRESENCES = [
  [true, 'Has a value'],
  [false, 'Is empty'],
] as const;

interface FilterLineProps {
  template: Template;
  field: FieldDef;
  startsOpen: boolean;
}

function Presence({
  field,
  chosen,
  onChange,
}: {
  field: FieldDef;
  chosen: boolean | undefined;
  onChange(filter: Filter | null): void;
}): ReactNode {
  return (
    <Row wrap>
      {PRESENCES.map(([hasValue, label]) => (
        <Chip
          key={label}
          role="checkbox"
          label={label}
          aria-label={`${field.name} ${label.toLowerCase()}`}
          selected={chosen === hasValue}
          tone={chosen === hasValue ? 'confirm' : 'action'}
          onPress={() => onChange(chosen === hasValue ? null : { kind: 'presence', hasValue })}
        />
      ))}
    </Row>
  );
}

export function FilterLine({ template, field, startsOpen }: FilterLineProps): ReactNode {
  const { setFilter } = useCriteriaActions(template.collection.id);
  const filter = useFilter(template.collection.id, field.id);
  const [isOpen, setIsOpen] = useState(startsOpen);
  // A field has one filter, so any that its control did not make starts that control afresh.
  const [turn, setTurn] = useState(0);
  function replace(next: Filter | null): void {
    setFilter(field.id, next);
    setTurn(turn + 1);
  }

  const isActive = filter && fieldFilters({ [field.id]: filter }, [field]).length > 0;
  const condition = isActive ? describeCondition(filter, deviceLocale(), field) : '';
  // A bar in Totals can set a filter that no control makes, such as a family of colours.
  const isForeign = isActive && filter.kind !== 'presence' && !isOwnFilter(filter, field);

  return (
    <Column>
      <Touchable
        aria-label={condition ? `${field.name}: ${condition}` : field.name}
        aria-expanded={isOpen}
        row
        gap={SPACE.gap}
        paddingHorizontal={SPACE.hair}
        borderRadius={RADIUS.control}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name={rulesOf(field).icon} size={16} color={condition ? 'on' : 'quiet'} />
        <Text bold={isOpen} numberOfLines={1} flexShrink={1}>
          {field.name}
        </Text>
        <Text
          small
          color="on"
          numberOfLines={1}
          textAlign="right"
          flex={1}
          minWidth={condition ? '35%' : 0}
        >
          {condition}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="quiet" />
      </Touchable>
      {isOpen && (
        <Column gap={SPACE.tight} paddingTop={SPACE.hair} paddingBottom={SPACE.inset}>
          {isForeign && (
            <Row>
              <Chip role="checkbox" label={condition} selected onPress={() => replace(null)} />
            </Row>
          )}
          <FilterControl
            key={turn}
            template={template}
            field={field}
            filter={filter}
            onChange={(next) => setFilter(field.id, next)}
          />
          {!rulesOf(field).isYesOrNo && (
            <Presence
              field={field}
              chosen={filter?.kind === 'presence' ? filter.hasValue : undefined}
              onChange={replace}
            />
          )}
        </Column>
      )}
    </Column>
  );
}
