import { difference } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { FIELD_RULES, FIELD_TYPES } from '@/catalog/fields';
import { ROLE_RULES, fieldWithRole, isSingleRole, rolesFor } from '@/catalog/template/roles';
import type { ColumnPlan } from '@/catalog/spreadsheet/columns';
import type { Destination } from '@/catalog/spreadsheet/matching';
import { meaningOf } from '@/catalog/spreadsheet/meanings';
import { likelyTypes } from '@/catalog/spreadsheet/proposal';
import { canBeImported } from '@/catalog/spreadsheet/readCell';
import type { FieldDef, FieldType } from '@/catalog/types';
import { Sheet, type Close } from '@/components/overlay';
import { RadioChips } from '@/components/RadioChips';
import { Labelled } from '@/components/themed';

interface Option {
  label: string;
  selected: boolean;
  destination: Destination;
}

export function DestinationSheet({
  plan,
  fields,
  onClose,
}: {
  plan: ColumnPlan;
  /** Those that the collection has already. */
  fields: FieldDef[];
  onClose: Close<Destination>;
}): ReactNode {
  const [chosen, setChosen] = useState(plan.destination);
  const made = chosen.kind === 'new' ? chosen : undefined;
  const wantedRole = made?.role ?? meaningOf(plan.column.heading)?.usual.role;
  const freeRoles = (type: FieldType) =>
    rolesFor(type).filter((role) => !isSingleRole(role) || !fieldWithRole(role, fields));

  const existing = fields
    .filter(({ type }) => canBeImported(type))
    .map(({ id, name }): Option => ({
      label: name,
      selected: chosen.kind === 'field' && chosen.fieldId === id,
      destination: { kind: 'field', fieldId: id },
    }));
  const likely = likelyTypes(plan.column);
  const asNew = (type: FieldType): Option => {
    const role = freeRoles(type).find((free) => free === wantedRole) ?? null;
    return {
      label: FIELD_RULES[type].label,
      selected: made?.type === type,
      destination: { kind: 'new', type, role },
    };
  };
  const roles =
    made && freeRoles(made.type).length
      ? [null, ...freeRoles(made.type)].map((role): Option => ({
          label: role ? ROLE_RULES[role].label : 'Nothing special',
          selected: made.role === role,
          destination: { ...made, role },
        }))
      : [];
  const others: Option[] = [
    { label: 'Skip this column', selected: chosen.kind === 'skip', destination: { kind: 'skip' } },
  ];
  if (plan.proposed.kind === 'label') {
    const selected = chosen.kind === 'label';
    others.unshift({ label: 'Label of the location', selected, destination: plan.proposed });
  }

  const groups = {
    'Into a field': existing,
    'As a new field': likely.map(asNew),
    'Use as': roles,
    Or: others,
    'Other types': difference(FIELD_TYPES.filter(canBeImported), likely).map(asNew),
  };
  return (
    <Sheet
      title={plan.column.name}
      onClose={() => onClose(chosen === plan.destination ? undefined : chosen)}
    >
      {Object.entries(groups)
        .filter(([, options]) => options.length)
        .map(([title, options]) => (
          <Labelled key={title} label={title}>
            <RadioChips
              label={title}
              options={options}
              nameOf={({ label }) => label}
              selected={options.find(({ selected }) => selected)}
              onChange={({ destination }) => setChosen(destination)}
            />
          </Labelled>
        ))}
    </Sheet>
  );
}
