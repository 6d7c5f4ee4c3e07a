import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import {
  DOUBLES,
  NOT_OWNED,
  activeFilters,
  flagsOf,
  type Filters,
  type Flag,
} from '@/catalog/finding/filters';
import { marginFields } from '@/catalog/order/gain';
import type { FieldDef, Role, Template } from '@/catalog/types';
import { Sheet } from '@/components/overlay';
import { Button, Column, Row, SwitchRow, Text } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useItemQuery, useListing } from '@/hooks/useListing';
import { useObservable } from '@/hooks/useObservable';
import { useCriteriaActions, useFilter, useIsFiltered } from '@/hooks/useStore';
import type { Listing } from '@/services/finding/browsing';
import type { Observable } from '@/utils/observable';

import { FilterLine } from './FilterLine';
import { countOf } from './Listed';
import { useIsHandful } from './useIsHandful';

/** The usual filters lead. The fields with any other role follow them, and then the rest. */
const LEADING_ROLES: (Role | null)[] = ['condition', 'series', 'variant'];

const FLAG_HELP: Record<string, string> = {
  [DOUBLES]: 'Figures that are here more than once',
  [NOT_OWNED]: 'What is still missing from your shelves',
};

function rankOf({ role }: FieldDef): number {
  const place = LEADING_ROLES.indexOf(role);
  return place >= 0 ? place : LEADING_ROLES.length + Number(role === null);
}

function FlagSwitch({ collectionId, flag }: { collectionId: string; flag: Flag }): ReactNode {
  const { setFilter } = useCriteriaActions(collectionId);
  return (
    <SwitchRow
      label={flag.name}
      help={FLAG_HELP[flag.id]}
      isOn={useFilter(collectionId, flag.id) !== undefined}
      paddingHorizontal={SPACE.hair}
      onChange={(isOn) => setFilter(flag.id, isOn ? { kind: 'flag' } : null)}
    />
  );
}

/** A handful of items gets the switch only once two of them are the same figure. */
function IfAnyDoubles({
  template,
  children,
}: {
  template: Template;
  children: ReactNode;
}): ReactNode {
  const filters: Filters = { [DOUBLES]: { kind: 'flag' } };
  const { data } = useListing({ ...useItemQuery(template), search: '', filters });
  return Boolean(data?.seqs.length) && children;
}

interface FilterSheetProps {
  template: Template;
  /** As they were when it opened. Lines keep their places, so that none moves under a finger. */
  filters: Filters;
  listed: Observable<Listing | undefined>;
  onClose(): void;
}

function Outcome({
  template,
  listed,
  onClear,
}: Pick<FilterSheetProps, 'template' | 'listed'> & { onClear(): void }): ReactNode {
  const count = useObservable(listed, (listing) => listing && countOf(listing));
  return (
    <Row>
      <Text quiet flex={1} aria-live="polite">
        {count && `Showing ${count}`}
      </Text>
      <Button
        small
        label="Clear all"
        icon="close"
        tone="clear"
        disabled={!useIsFiltered(template)}
        onPress={onClear}
      />
    </Row>
  );
}

export function FilterSheet({ template, filters, listed, onClose }: FilterSheetProps): ReactNode {
  const { collection, fields } = template;
  const { clearFilters } = useCriteriaActions(collection.id);
  // The controls hold half-typed bounds of their own, so clearing starts them afresh.
  const [clearings, setClearings] = useState(0);
  const clear = () => {
    clearFilters();
    setClearings(clearings + 1);
  };

  const isHandful = useIsHandful(listed);
  const activeIds = activeFilters(filters, fields).map(({ field }) => field.id);
  const isActive = ({ id }: Flag) => activeIds.includes(id);
  const filterable = fields.concat(marginFields(fields, collection.kind));
  const lines = sortBy(filterable, [(field) => Number(!isActive(field)), rankOf]).map((field) => (
    <FilterLine
      key={`${field.id}:${clearings}`}
      template={template}
      field={field}
      startsOpen={isActive(field) || field.role === 'condition'}
    />
  ));
  const switches = (isLeading: boolean) =>
    flagsOf(collection)
      .filter((flag) => (flag.id === NOT_OWNED || isActive(flag)) === isLeading)
      .map((flag) => <FlagSwitch key={flag.id} collectionId={collection.id} flag={flag} />);

  return (
    <Sheet
      title="Filter"
      isTall
      header={<Outcome template={template} listed={listed} onClear={clear} />}
      onClose={onClose}
    >
      <Column>
        {switches(true)}
        {lines}
        {!fields.length ? (
          <Text quiet>This template has no fields to filter by.</Text>
        ) : isHandful ? (
          <IfAnyDoubles template={template}>{switches(false)}</IfAnyDoubles>
        ) : (
          switches(false)
        )}
      </Column>
    </Sheet>
  );
}
