import type { ReactNode } from 'react';

import { ROLE_RULES, fieldWithRole, isSingleRole } from '@/catalog/template/roles';
import type { FieldSpec } from '@/catalog/template/templates';
import type { Role } from '@/catalog/types';

import { choose } from '../overlay';
import { Icon, Labelled, ListRow, Text } from '../themed';

interface RoleChoiceProps {
  role: Role | null;
  offered: Role[];
  others: FieldSpec[];
  onChange(role: Role | null): void;
}

const NO_ROLE = 'An ordinary field';

const EFFECTS: Record<Role, string> = {
  title: 'Heads each item, in lists and on its page.',
  series: 'Stands under the title, and tells namesakes apart.',
  boxNumber: 'Shows as #57, and is found by searching for #57.',
  boxCode: 'Shows in the number’s place, for codes like SE.',
  paid: 'Counts as what you paid, in Totals.',
  value: 'Counts as what it is worth, in Totals.',
  quantity: 'Counts copies. Amounts are for one copy.',
  condition: 'Stands near the top of the editor, and shows in rows.',
  boughtOn: 'Dates your spending, in Totals.',
  variant: 'Tells figures of one name apart.',
  barcode: 'Is found by scanning the box.',
  lentTo: 'Marks a lent figure in its row.',
  soldFor: 'Counts towards the profit of a Sold collection.',
  soldOn: 'Dates a sale.',
};

export function RoleChoice({ role, offered, others, onChange }: RoleChoiceProps): ReactNode {
  const labelOf = (value: Role | null) => (value ? ROLE_RULES[value].label : NO_ROLE);
  function helpFor(value: Role): string {
    const holder = isSingleRole(value) && fieldWithRole(value, others);
    return holder ? `${EFFECTS[value]} Takes over from “${holder.name}”.` : EFFECTS[value];
  }
  async function chooseRole(): Promise<void> {
    const entries = [null, ...offered].map((value) => ({
      label: labelOf(value),
      help: value ? helpFor(value) : undefined,
      selected: value === role,
      value,
    }));
    const chosen = await choose('Use as', entries);
    if (chosen !== undefined) onChange(chosen);
  }
  return (
    <Labelled label="Use as">
      <ListRow
        tone="neutral"
        aria-label={`Use as: ${labelOf(role)}`}
        label={labelOf(role)}
        onPress={() => void chooseRole()}
      >
        <Icon name="chevron-down" />
      </ListRow>
      {role && (
        <Text small quiet>
          {helpFor(role)}
        </Text>
      )}
    </Labelled>
  );
}
